use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::config::Config;
use crate::content::types::Language;
use crate::entitlements::model::{Entitlement, load_entitlement};
use crate::error::{ApiError, ApiResult};
use crate::jobs::{Job, enqueue_job};
use crate::sharing::ShareLink;

const MAX_DISPLAY_NAME_LENGTH: usize = 50;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    #[schema(required)]
    email: Option<String>,
    #[schema(required)]
    display_name: Option<String>,
    language: Language,
    created_at: DateTime<Utc>,
    entitlement: Entitlement,
    #[schema(required)]
    share_link: Option<ShareLink>,
}

/// What a sign-in has proven. `language` applies only to a new account.
pub struct Identity {
    pub email: Option<String>,
    pub google_subject: Option<String>,
    pub language: Language,
}

/// Matches the Google subject first, because a Google account's address can change, and then the address.
pub async fn find_or_create_user(connection: &mut PgConnection, identity: &Identity) -> sqlx::Result<Uuid> {
    let known_user_id = sqlx::query_scalar!("SELECT id FROM users WHERE google_subject = $1", identity.google_subject)
        .fetch_optional(&mut *connection)
        .await?;
    if let Some(user_id) = known_user_id {
        return Ok(user_id);
    }
    sqlx::query_scalar!(
        "INSERT INTO users (email, google_subject, language) VALUES ($1, $2, $3)
         ON CONFLICT (email) DO UPDATE SET google_subject = coalesce(excluded.google_subject, users.google_subject)
         RETURNING id",
        identity.email,
        identity.google_subject,
        identity.language as Language,
    )
    .fetch_one(connection)
    .await
}

pub async fn load_user(connection: &mut PgConnection, config: &Config, user_id: Uuid) -> ApiResult<User> {
    let row = sqlx::query!(
        r#"SELECT email, display_name, language AS "language: Language", created_at,
               (SELECT token FROM share_links WHERE user_id = $1 AND revoked_at IS NULL) AS share_token
           FROM users WHERE id = $1"#,
        user_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(ApiError::unauthorized)?;
    Ok(User {
        id: user_id,
        email: row.email,
        display_name: row.display_name,
        language: row.language,
        created_at: row.created_at,
        entitlement: load_entitlement(connection, user_id).await?,
        share_link: row.share_token.map(|token| ShareLink::new(config, token)),
    })
}

pub async fn delete_user(pool: &PgPool, user_id: Uuid) -> ApiResult<()> {
    let mut transaction = pool.begin().await?;
    sqlx::query!(
        "WITH account AS (DELETE FROM users WHERE id = $1 RETURNING email, google_subject)
         DELETE FROM sign_in_requests AS request USING account
         WHERE request.email = account.email OR request.google_subject = account.google_subject",
        user_id,
    )
    .execute(&mut *transaction)
    .await?;
    enqueue_job(&mut transaction, Job::DeleteOrphanedPhotos).await?;
    transaction.commit().await?;
    Ok(())
}

/// Returns `None` for a blank name.
pub fn normalize_display_name(input: &str) -> ApiResult<Option<String>> {
    let name = input.trim();
    if name.chars().count() > MAX_DISPLAY_NAME_LENGTH {
        return Err(ApiError::invalid_request(format!("displayName exceeds {MAX_DISPLAY_NAME_LENGTH} code points")));
    }
    if name.contains(char::is_control) {
        return Err(ApiError::invalid_request("displayName must not contain line breaks or other control characters"));
    }
    Ok((!name.is_empty()).then(|| name.to_owned()))
}
