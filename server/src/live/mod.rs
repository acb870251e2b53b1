//! Live updates: PostgreSQL notifications reach every instance, which relays them to its WebSockets.

pub mod hub;
pub mod listener;
mod socket;

use utoipa_axum::routes;

use crate::http::router::ApiRouter;

pub fn build_routes() -> ApiRouter {
    ApiRouter::default().routes(routes!(socket::open_socket))
}
