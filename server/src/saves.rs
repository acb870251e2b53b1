//! Saved places. A removed one stays as a row with `deleted`, so that other devices learn of the removal.

use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{PgPool, PgTransaction};
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::extract::CurrentUser;
use crate::error::{ApiError, ApiResult};
use crate::http::extract::{Json, Path, Query};
use crate::http::router::ApiRouter;
use crate::state::AppState;
use crate::sync::version::{BaseVersionQuery, allocate_version, begin_user_transaction};
use crate::visits::precondition::IdempotencyKey;

pub fn build_routes() -> ApiRouter {
    ApiRouter::default().routes(routes!(save_place)).routes(routes!(remove_saved_place))
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SavedPlace {
    pub place_id: String,
    pub saved_at: DateTime<Utc>,
    /// 0 for a place that the account has never saved.
    pub version: i64,
    pub deleted: bool,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SavePlaceRequest {
    place_id: String,
}

pub struct SaveChange {
    pub user_id: Uuid,
    pub place_id: String,
    pub deleted: bool,
}

/// Save a place.
#[utoipa::path(
    post, path = "/saves", tag = "saves", security(("session" = [])), params(BaseVersionQuery, IdempotencyKey),
    responses((status = OK, body = SavedPlace)),
)]
async fn save_place(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(query): Query<BaseVersionQuery>,
    Json(body): Json<SavePlaceRequest>,
) -> ApiResult<Json<SavedPlace>> {
    let change = SaveChange { user_id: user.id, place_id: body.place_id, deleted: false };
    apply_change(&state.pool, change, query.version).await.map(Json)
}

/// Remove a saved place.
#[utoipa::path(
    delete, path = "/saves/{placeId}", tag = "saves", security(("session" = [])),
    params(("placeId" = String, Path), BaseVersionQuery, IdempotencyKey),
    responses((status = OK, body = SavedPlace)),
)]
async fn remove_saved_place(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(place_id): Path<String>,
    Query(query): Query<BaseVersionQuery>,
) -> ApiResult<Json<SavedPlace>> {
    apply_change(&state.pool, SaveChange { user_id: user.id, place_id, deleted: true }, query.version).await.map(Json)
}

async fn apply_change(pool: &PgPool, change: SaveChange, base_version: Option<i64>) -> ApiResult<SavedPlace> {
    let mut transaction = begin_user_transaction(pool, change.user_id).await?;
    let current = sqlx::query_as!(
        SavedPlace,
        "SELECT place_id, saved_at, version, deleted FROM saved_places WHERE user_id = $1 AND place_id = $2",
        change.user_id,
        change.place_id,
    )
    .fetch_optional(&mut *transaction)
    .await?;

    match current {
        Some(save) if save.deleted == change.deleted => Ok(save),
        Some(save) if base_version.is_some_and(|version| version != save.version) => Err(ApiError::save_conflict(save)),
        None if change.deleted => {
            Ok(SavedPlace { place_id: change.place_id, saved_at: Utc::now(), version: 0, deleted: true })
        }
        _ => {
            let save = upsert_save(&mut transaction, &change).await?;
            transaction.commit().await?;
            Ok(save)
        }
    }
}

pub async fn upsert_save(transaction: &mut PgTransaction<'_>, change: &SaveChange) -> sqlx::Result<SavedPlace> {
    let version = allocate_version(transaction, change.user_id).await?;
    sqlx::query_as!(
        SavedPlace,
        "INSERT INTO saved_places (user_id, place_id, version, deleted) VALUES ($1, $2, $3, $4)
         ON CONFLICT (user_id, place_id) DO UPDATE SET
             version = $3, deleted = $4, saved_at = CASE WHEN $4 THEN saved_places.saved_at ELSE now() END
         RETURNING place_id, saved_at, version, deleted",
        change.user_id,
        change.place_id,
        version,
        change.deleted,
    )
    .fetch_one(&mut **transaction)
    .await
}
