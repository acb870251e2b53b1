//! The feed of changes from which each device updates its copy of the user's visits and saved places.

pub mod version;

use axum::extract::State;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use tower_http::compression::CompressionLayer;
use tower_http::compression::predicate::SizeAbove;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;

use crate::auth::extract::CurrentUser;
use crate::error::{ApiError, ApiResult};
use crate::http::extract::{Json, Query};
use crate::http::router::ApiRouter;
use crate::saves::SavedPlace;
use crate::state::AppState;
use crate::visits::model::{VisitRecord, VisitRow};

const PAGE_SIZE: usize = 500;

pub fn build_routes() -> ApiRouter {
    ApiRouter::default()
        .routes(routes!(get_changes))
        .route_layer(CompressionLayer::new().compress_when(SizeAbove::new(1024)))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct SyncQuery {
    /// The `cursor` of the last page that the client applied, or 0.
    #[serde(default)]
    #[param(minimum = 0)]
    cursor: i64,
}

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SyncPage {
    visits: Vec<VisitRecord>,
    saves: Vec<SavedPlace>,
    cursor: i64,
    has_more: bool,
    /// The sent cursor was ahead of the server, as after a restore from backup, and this page starts from 0.
    reset: bool,
}

/// List the visits and saved places that changed after `cursor`, 500 a page.
#[utoipa::path(
    get, path = "/sync", tag = "sync", security(("session" = [])), params(SyncQuery),
    responses((status = OK, body = SyncPage)),
)]
async fn get_changes(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(query): Query<SyncQuery>,
) -> ApiResult<Json<SyncPage>> {
    if query.cursor < 0 {
        return Err(ApiError::invalid_request("cursor must not be negative"));
    }
    if query.cursor == user.sync_version {
        return Ok(Json(SyncPage { cursor: query.cursor, ..SyncPage::default() }));
    }
    let reset = query.cursor > user.sync_version;
    let page = load_page(&state.pool, &user, if reset { 0 } else { query.cursor }).await?;
    Ok(Json(SyncPage { reset, ..page }))
}

/// Both queries stop at the version read during authentication. A write that commits between them has a higher
/// version than the returned cursor, so the next request finds it.
async fn load_page(pool: &PgPool, user: &CurrentUser, after_version: i64) -> sqlx::Result<SyncPage> {
    let row_limit = PAGE_SIZE as i64 + 1;
    let visits = sqlx::query_as!(
        VisitRow,
        "SELECT * FROM visits WHERE user_id = $1 AND version > $2 AND version <= $3 ORDER BY version LIMIT $4",
        user.id,
        after_version,
        user.sync_version,
        row_limit,
    )
    .fetch_all(pool)
    .await?;
    let saves = sqlx::query_as!(
        SavedPlace,
        "SELECT place_id, saved_at, version, deleted FROM saved_places
         WHERE user_id = $1 AND version > $2 AND version <= $3 ORDER BY version LIMIT $4",
        user.id,
        after_version,
        user.sync_version,
        row_limit,
    )
    .fetch_all(pool)
    .await?;

    let mut versions: Vec<i64> =
        visits.iter().map(|row| row.version).chain(saves.iter().map(|row| row.version)).collect();
    versions.sort_unstable();
    let has_more = versions.len() > PAGE_SIZE;
    let cursor = if has_more { versions[PAGE_SIZE - 1] } else { user.sync_version };
    Ok(SyncPage {
        visits: visits.into_iter().filter(|row| row.version <= cursor).map(VisitRecord::from).collect(),
        saves: saves.into_iter().filter(|row| row.version <= cursor).collect(),
        cursor,
        has_more,
        reset: false,
    })
}
