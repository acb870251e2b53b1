//! The per-user counter that orders every change to visits and saved places.

use serde::Deserialize;
use sqlx::{PgPool, PgTransaction};
use utoipa::IntoParams;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct BaseVersionQuery {
    /// The version on which this write is based. Without it the write applies to any version.
    pub version: Option<i64>,
}

/// Begins a transaction that holds the user's row lock, so that the user's rows cannot change under it.
pub async fn begin_user_transaction(pool: &PgPool, user_id: Uuid) -> ApiResult<PgTransaction<'static>> {
    let mut transaction = pool.begin().await?;
    sqlx::query_scalar!("SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE", user_id)
        .fetch_optional(&mut *transaction)
        .await?
        .ok_or_else(ApiError::unauthorized)?;
    Ok(transaction)
}

pub async fn allocate_version(transaction: &mut PgTransaction<'_>, user_id: Uuid) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        "UPDATE users SET sync_version = sync_version + 1 WHERE id = $1 RETURNING sync_version",
        user_id
    )
    .fetch_one(&mut **transaction)
    .await
}
