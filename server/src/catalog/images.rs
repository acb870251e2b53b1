//! Content images, served from object storage after the same access check as their place.

use axum::extract::State;
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};
use bytes::Bytes;
use quick_cache::Weighter;
use quick_cache::sync::Cache;

use super::access::Access;
use super::response_cache::Negotiation;
use crate::content::types::Tier;
use crate::error::{ApiError, ApiResult, ProblemCode};
use crate::http::extract::Path;
use crate::http::openapi::Binary;
use crate::state::AppState;
use crate::storage::Bucket;

const CACHE_CAPACITY_BYTES: u64 = 16 * 1024 * 1024;
const ESTIMATED_CACHED_IMAGE_COUNT: usize = 256;

/// The most requested images by hash. A hash identifies its content, so no entry becomes stale.
pub struct ImageCache(Cache<String, Bytes, ByteSizeWeighter>);

#[derive(Clone)]
struct ByteSizeWeighter;

impl Weighter<String, Bytes> for ByteSizeWeighter {
    fn weight(&self, _: &String, jpeg: &Bytes) -> u64 {
        jpeg.len() as u64
    }
}

impl ImageCache {
    pub fn new() -> Self {
        Self(Cache::with_weighter(ESTIMATED_CACHED_IMAGE_COUNT, CACHE_CAPACITY_BYTES, ByteSizeWeighter))
    }

    async fn load_image(&self, bucket: &Bucket, hash: String) -> ApiResult<Bytes> {
        if let Some(jpeg) = self.0.get(&hash) {
            return Ok(jpeg);
        }
        let jpeg = bucket.get_object(&hash).await?.ok_or_else(|| ApiError::not_found("image"))?;
        // Copied, because `jpeg` can be a slice of a much larger receive buffer.
        self.0.insert(hash, Bytes::copy_from_slice(&jpeg));
        Ok(jpeg)
    }
}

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

    let jpeg = state.image_cache.load_image(&state.storage.content, hash).await?;
    Ok((cache_headers, [(header::CONTENT_TYPE, "image/jpeg")], jpeg).into_response())
}
