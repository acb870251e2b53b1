//! The signed-in user's account: profile, export and deletion.

pub mod command;
pub(crate) mod export;
pub mod user;

use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Deserializer};
use utoipa::ToSchema;
use utoipa_axum::routes;

use self::user::{User, delete_user, load_user, normalize_display_name};
use crate::auth::extract::CurrentUser;
use crate::content::types::Language;
use crate::error::ApiResult;
use crate::http::extract::Json;
use crate::http::router::ApiRouter;
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::default().routes(routes!(get_user, update_user, delete_account)).routes(routes!(export::export_account))
}

/// An absent field keeps its value.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UpdateUserRequest {
    /// Trimmed, then at most 50 code points. `null` or blank removes the name.
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(value_type = Option<String>)]
    display_name: Option<Option<String>>,
    #[schema(nullable = false)]
    language: Option<Language>,
}

/// Tells `null` (`Some(None)`) from an absent field (`None`).
fn deserialize_present<'de, D: Deserializer<'de>>(deserializer: D) -> Result<Option<Option<String>>, D::Error> {
    Option::deserialize(deserializer).map(Some)
}

/// Get the profile, entitlement and share link.
#[utoipa::path(get, path = "/me", tag = "account", security(("session" = [])), responses((status = OK, body = User)))]
async fn get_user(State(state): State<AppState>, user: CurrentUser) -> ApiResult<Json<User>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(load_user(&mut connection, &state.config, user.id).await?))
}

/// Change the display name or language.
#[utoipa::path(patch, path = "/me", tag = "account", security(("session" = [])), responses((status = OK, body = User)))]
async fn update_user(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(body): Json<UpdateUserRequest>,
) -> ApiResult<Json<User>> {
    let has_display_name = body.display_name.is_some();
    let display_name = normalize_display_name(&body.display_name.flatten().unwrap_or_default())?;
    let mut connection = state.pool.acquire().await?;
    sqlx::query!(
        "UPDATE users SET display_name = CASE WHEN $2 THEN $3 ELSE display_name END, language = coalesce($4, language)
         WHERE id = $1",
        user.id,
        has_display_name,
        display_name,
        body.language as Option<Language>,
    )
    .execute(&mut *connection)
    .await?;
    Ok(Json(load_user(&mut connection, &state.config, user.id).await?))
}

/// Delete the account with its sessions, visits, photos, saved places and share links.
///
/// A store subscription is not cancelled, and can afterwards be restored to another account.
#[utoipa::path(delete, path = "/me", tag = "account", security(("session" = [])), responses((status = NO_CONTENT)))]
async fn delete_account(State(state): State<AppState>, user: CurrentUser) -> ApiResult<StatusCode> {
    delete_user(&state.pool, user.id).await?;
    Ok(StatusCode::NO_CONTENT)
}
