//! Every route of the server. A route and its OpenAPI entry are declared together, beside the handler.

use axum::Router;
use axum::middleware::from_fn_with_state;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::{health, middleware};
use crate::error::{ApiError, ProblemCode};
use crate::state::AppState;
use crate::{account, auth, catalog, entitlements, legal, live, photos, saves, sharing, sync, visits};

pub type ApiRouter = OpenApiRouter<AppState>;

pub(super) fn build_routes() -> ApiRouter {
    ApiRouter::default()
        .merge(catalog::build_routes())
        .merge(auth::build_routes())
        .merge(account::build_routes())
        .merge(visits::build_routes())
        .merge(photos::build_routes())
        .merge(saves::build_routes())
        .merge(sync::build_routes())
        .merge(live::build_routes())
        .merge(sharing::build_routes())
        .merge(entitlements::build_routes())
        .merge(legal::build_routes())
        .routes(routes!(health::get_health))
}

pub fn build_router(state: AppState) -> Router {
    Router::from(build_routes())
        .fallback(async || ApiError::not_found("route"))
        .method_not_allowed_fallback(async || ApiError::new(ProblemCode::MethodNotAllowed, "method not allowed"))
        .layer(from_fn_with_state(state.clone(), middleware::handle_request))
        .with_state(state)
}
