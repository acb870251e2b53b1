use axum::extract::State;
use serde::Serialize;
use sqlx::Connection;
use utoipa::ToSchema;

use super::extract::Json;
use crate::error::ApiResult;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
pub struct Health {
    status: &'static str,
}

/// Check that this instance reaches its database.
#[utoipa::path(get, path = "/health", tag = "operations", responses((status = OK, body = Health)))]
pub async fn get_health(State(state): State<AppState>) -> ApiResult<Json<Health>> {
    state.pool.acquire().await?.ping().await?;
    Ok(Json(Health { status: "ok" }))
}
