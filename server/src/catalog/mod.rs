//! Reading the published content. Guests and users alike may call every route.

pub mod access;
mod encoding;
pub(crate) mod images;
pub mod load;
pub mod model;
pub mod nearby;
mod response_cache;
pub mod snapshot;

use axum::extract::State;
use axum::response::Response;
use utoipa_axum::routes;

use self::access::Access;
use self::model::{Catalog, Collection, Place};
use self::response_cache::Negotiation;
use crate::error::{ApiError, ApiResult};
use crate::http::extract::Path;
use crate::http::router::ApiRouter;
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::default()
        .routes(routes!(get_catalog))
        .routes(routes!(get_collection))
        .routes(routes!(get_place))
        .routes(routes!(images::get_image))
        .routes(routes!(nearby::list_nearby_places))
}

/// List every collection and place, without their long texts.
#[utoipa::path(
    get, path = "/catalog", tag = "catalog", security((), ("session" = [])),
    responses((status = OK, body = Catalog), (status = NOT_MODIFIED)),
)]
async fn get_catalog(State(state): State<AppState>, access: Access, negotiation: Negotiation) -> ApiResult<Response> {
    let snapshot = state.snapshot.load();
    snapshot
        .catalog_responses
        .get_response(&snapshot, access, negotiation, move |source| source.build_catalog(access))
        .await
}

/// Get a collection with its chapters and all its places.
#[utoipa::path(
    get, path = "/collections/{id}", tag = "catalog", security((), ("session" = [])), params(("id" = String, Path)),
    responses((status = OK, body = Collection), (status = NOT_MODIFIED)),
)]
async fn get_collection(
    State(state): State<AppState>,
    access: Access,
    negotiation: Negotiation,
    Path(id): Path<String>,
) -> ApiResult<Response> {
    let snapshot = state.snapshot.load();
    let entry = snapshot.collection_entries.get(&id).ok_or_else(|| ApiError::not_found("collection"))?;
    let index = entry.index;
    entry
        .responses
        .get_response(&snapshot, access, negotiation, move |source| source.build_collection(index, access))
        .await
}

/// Get a place with its texts, sources and images.
#[utoipa::path(
    get, path = "/places/{id}", tag = "catalog", security((), ("session" = [])), params(("id" = String, Path)),
    responses((status = OK, body = Place), (status = NOT_MODIFIED)),
)]
async fn get_place(
    State(state): State<AppState>,
    access: Access,
    negotiation: Negotiation,
    Path(id): Path<String>,
) -> ApiResult<Response> {
    let snapshot = state.snapshot.load();
    let entry = snapshot.place_entries.get(&id).ok_or_else(|| ApiError::not_found("place"))?;
    let index = entry.index;
    entry
        .responses
        .get_response(&snapshot, access, negotiation, move |source| source.places[index].restrict_to(access))
        .await
}
