//! Sign-in by e-mail and with Google, and sessions.
//!
//! Both methods end in a row of `sign_in_requests`, which `redemption` exchanges for a session.

mod code;
pub mod email;
pub mod email_address;
pub mod extract;
mod google;
pub mod google_client;
pub mod pkce;
mod redemption;
mod redirect;
pub mod session;
pub mod session_loader;

use chrono::TimeDelta;
use utoipa_axum::routes;

use crate::error::ApiResult;
use crate::http::client_address::ClientAddress;
use crate::http::router::ApiRouter;
use crate::rate_limit::RateLimit;
use crate::state::AppState;

const SIGN_IN_LIFETIME: TimeDelta = TimeDelta::minutes(15);

pub fn build_routes() -> ApiRouter {
    ApiRouter::default()
        .routes(routes!(email::request_link))
        .routes(routes!(email::get_link_page))
        .routes(routes!(redemption::verify_link))
        .routes(routes!(google::get_providers))
        .routes(routes!(google::start_google_sign_in))
        .routes(routes!(google::finish_google_sign_in))
        .routes(routes!(session::refresh_session))
        .routes(routes!(session::sign_out))
}

async fn limit_client_sign_ins(state: &AppState, ClientAddress(address): ClientAddress) -> ApiResult<()> {
    let max_hits = state.config.client_sign_ins_per_hour;
    let limit = RateLimit { name: "client_sign_ins", max_hits, window: TimeDelta::hours(1) };
    limit.record_hit(&state.pool, &address.to_string()).await
}
