//! The rate limit, timeout, panic recovery, default headers and log line of every request.
//!
//! They share one middleware function because each additional layer costs allocations on every content read.

use std::panic::AssertUnwindSafe;
use std::time::{Duration, Instant};

use anyhow::anyhow;
use axum::extract::{MatchedPath, Request, State};
use axum::http::{HeaderValue, Method, header};
use axum::middleware::Next;
use axum::response::{IntoResponse, Response};
use futures_util::FutureExt;
use governor::clock::Clock;

use super::client_address::ClientAddress;
use crate::error::{ApiError, ApiResult, ProblemCode};
use crate::photos::{UPLOAD_ROUTE, UPLOAD_TIMEOUT};
use crate::state::AppState;

/// Shorter than the app's own 15 s, so that the app receives a reply.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(12);

pub async fn handle_request(
    State(state): State<AppState>,
    ClientAddress(client_address): ClientAddress,
    matched_path: Option<MatchedPath>,
    request: Request,
    next: Next,
) -> Response {
    let started_at = Instant::now();
    let method = request.method().clone();
    // The route's template, never the URI: paths and queries hold tokens and coordinates.
    let route = matched_path.as_ref().map_or("unmatched", MatchedPath::as_str);
    let timeout = if method == Method::POST && route == UPLOAD_ROUTE { UPLOAD_TIMEOUT } else { REQUEST_TIMEOUT };

    let limiter = &state.request_limiter;
    let mut response = match limiter.check_key(&client_address) {
        Ok(()) => run_handler(request, next, timeout).await.into_response(),
        Err(denial) => ApiError::rate_limited(denial.wait_time_from(limiter.clock().now())).into_response(),
    };

    let headers = response.headers_mut();
    headers.entry(header::CACHE_CONTROL).or_insert(const { HeaderValue::from_static("no-store") });
    headers.insert(header::X_CONTENT_TYPE_OPTIONS, const { HeaderValue::from_static("nosniff") });

    let status = response.status().as_u16();
    if response.status().is_server_error() {
        tracing::warn!(%method, route, status, elapsed = ?started_at.elapsed(), "request failed");
    } else {
        tracing::debug!(%method, route, status, elapsed = ?started_at.elapsed(), "request completed");
    }
    response
}

async fn run_handler(request: Request, next: Next, timeout: Duration) -> ApiResult<Response> {
    tokio::time::timeout(timeout, AssertUnwindSafe(next.run(request)).catch_unwind())
        .await
        .map_err(|_| ApiError::new(ProblemCode::RequestTimeout, format!("request exceeded {timeout:?}")))?
        .map_err(|_| ApiError::internal(anyhow!("handler panicked")))
}
