//! Content images, streamed from object storage after the same access check as their place.

use axum::body::Body;
use axum::extract::State;
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};

use super::access::Access;
use super::response_cache::Negotiation;
use crate::content::types::Tier;
use crate::error::{ApiError, ApiResult, ProblemCode};
use crate::http::extract::Path;
use crate::http::openapi::Binary;
use crate::state::AppState;

/// Get a content image or thumbnail by its hash.
#[utoipa::path(
    get, path = "/images/{hash}", tag = "catalog", security((), ("session" = [])), params(("hash" = String, Path)),
    responses((status = OK, body = inline(Binary), content_type = "image/jpeg"), (status = NOT_MODIFIED)),
)]
pub async fn get_image(
    State(state): State<AppState>,
    access: Access,
    negotiation: Negotiation,
    Path(hash): Path<String>,
) -> ApiResult<Response> {
    let tier = state.snapshot.load().image_tiers.get(&hash).copied().ok_or_else(|| ApiError::not_found("image"))?;
    if !access.allows_tier(tier) {
        return Err(ApiError::new(ProblemCode::PremiumRequired, "image belongs to a locked place"));
    }
    let cache_control = match tier {
        Tier::Free => "public, max-age=604800, immutable",
        // Revalidation repeats the access check, so a cached copy locks when Premium ends.
        Tier::Premium => "private, no-cache",
    };
    let cache_headers = [(header::CACHE_CONTROL, cache_control.to_owned()), (header::ETAG, format!("\"{hash}\""))];
    if negotiation.matches_hash(&hash) {
        return Ok((StatusCode::NOT_MODIFIED, cache_headers).into_response());
    }

    let object = state.storage.content.get_object(&hash).await?.ok_or_else(|| ApiError::not_found("image"))?;
    let content_length = object.byte_size.map(|byte_size| [(header::CONTENT_LENGTH, byte_size)]);
    let content_type = [(header::CONTENT_TYPE, "image/jpeg")];
    Ok((cache_headers, content_type, content_length, Body::new(object.body.into_inner())).into_response())
}
