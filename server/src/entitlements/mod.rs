//! Premium access, from store subscriptions and from an operator's grants.

pub mod grants;
pub mod model;
pub mod subscriptions;
pub mod verifier;

use axum::extract::State;
use chrono::TimeDelta;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::routes;

use self::model::{Entitlement, load_entitlement};
use self::subscriptions::record_subscription;
use crate::auth::extract::CurrentUser;
use crate::error::ApiResult;
use crate::http::extract::Json;
use crate::http::router::ApiRouter;
use crate::rate_limit::RateLimit;
use crate::state::AppState;

/// Each verification is a call to the store, which has quotas of its own.
const VERIFICATION_LIMIT: RateLimit = RateLimit { name: "receipts", max_hits: 60, window: TimeDelta::minutes(10) };

pub fn build_routes() -> ApiRouter {
    ApiRouter::default().routes(routes!(verify_receipt))
}

#[derive(Deserialize, ToSchema)]
struct VerifyReceiptRequest {
    receipt: String,
}

/// Verify a store receipt and attach its subscription to the account.
#[utoipa::path(
    post, path = "/entitlement/verify", tag = "entitlements", security(("session" = [])),
    responses((status = OK, body = Entitlement)),
)]
async fn verify_receipt(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(body): Json<VerifyReceiptRequest>,
) -> ApiResult<Json<Entitlement>> {
    VERIFICATION_LIMIT.record_hit(&state.pool, &user.id.to_string()).await?;
    let subscription = state.receipt_verifier.verify_receipt(&body.receipt).await?;
    let mut connection = state.pool.acquire().await?;
    record_subscription(&mut connection, user.id, &subscription).await?;
    Ok(Json(load_entitlement(&mut connection, user.id).await?))
}
