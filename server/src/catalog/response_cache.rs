//! Serialized and compressed response bodies. Each is built by the first request that needs it, so a new snapshot is
//! ready at once and holds only the bodies that clients ask for.

use std::convert::Infallible;
use std::sync::Arc;

use axum::body::Body;
use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use axum::http::{HeaderMap, HeaderValue, StatusCode, header};
use axum::response::Response;
use bytes::Bytes;
use serde::Serialize;
use tokio::sync::OnceCell;

use super::access::Access;
use super::encoding::{BrotliQuality, Encoding};
use super::snapshot::Snapshot;
use crate::blocking::BlockingPool;
use crate::content::hash::compute_hash;
use crate::error::{ApiError, ApiResult};

/// Bounds the compressors' memory when many bodies are requested right after a reload.
static COMPRESSION_POOL: BlockingPool = BlockingPool::new();
/// Includes those that the middleware and axum add, so that the header map never grows.
const RESPONSE_HEADER_COUNT: usize = 7;

/// The request headers that select a representation.
pub struct Negotiation {
    encoding: Encoding,
    if_none_match: Option<HeaderValue>,
}

impl<S: Sync> FromRequestParts<S> for Negotiation {
    type Rejection = Infallible;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> Result<Self, Infallible> {
        let if_none_match = parts.headers.get(header::IF_NONE_MATCH).cloned();
        Ok(Self { encoding: Encoding::from_headers(&parts.headers), if_none_match })
    }
}

impl Negotiation {
    /// Whether the client already has the content with this hash.
    pub fn matches_hash(&self, hash: &str) -> bool {
        self.if_none_match.as_ref().and_then(|value| value.to_str().ok()).is_some_and(|etags| etags.contains(hash))
    }
}

struct Representation {
    hash: String,
    etag: HeaderValue,
    body: Bytes,
}

impl Representation {
    fn new(value: &impl Serialize, encoding: Encoding, quality: BrotliQuality) -> anyhow::Result<Self> {
        let json = serde_json::to_vec(value)?;
        // The hash covers only what this viewer receives, so it reveals nothing about locked text.
        let hash = compute_hash(&json);
        // Weak, because all codings of a body share it.
        let etag = format!("W/\"{hash}\"").parse()?;
        Ok(Self { hash, etag, body: encoding.encode_body(json, quality)?.into_boxed_slice().into() })
    }

    fn build_response(&self, negotiation: &Negotiation, cache_control: HeaderValue) -> Response {
        let mut headers = HeaderMap::with_capacity(RESPONSE_HEADER_COUNT);
        headers.insert(header::ETAG, self.etag.clone());
        headers.insert(header::CACHE_CONTROL, cache_control);
        headers.insert(header::VARY, const { HeaderValue::from_static("accept-encoding, authorization") });

        let mut response = Response::new(Body::empty());
        if negotiation.matches_hash(&self.hash) {
            *response.status_mut() = StatusCode::NOT_MODIFIED;
        } else {
            *response.body_mut() = self.body.clone().into();
            headers.insert(header::CONTENT_TYPE, const { HeaderValue::from_static("application/json") });
            if let Some(content_encoding) = negotiation.encoding.to_header_value() {
                headers.insert(header::CONTENT_ENCODING, content_encoding);
            }
        }
        *response.headers_mut() = headers;
        response
    }
}

/// The bodies of one resource, by access level and coding.
#[derive(Default)]
pub struct ResponseCache {
    brotli_quality: BrotliQuality,
    free: [OnceCell<Box<Representation>>; Encoding::COUNT],
    premium: [OnceCell<Box<Representation>>; Encoding::COUNT],
}

impl ResponseCache {
    pub fn new(brotli_quality: BrotliQuality) -> Self {
        Self { brotli_quality, ..Self::default() }
    }

    /// Calls `build_value` only if the body for `access` in the negotiated coding is not cached yet.
    pub async fn get_response<T: Serialize>(
        &self,
        snapshot: &Arc<Snapshot>,
        access: Access,
        negotiation: Negotiation,
        build_value: impl FnOnce(&Snapshot) -> T + Send + 'static,
    ) -> ApiResult<Response> {
        let (encoding, quality) = (negotiation.encoding, self.brotli_quality);
        let (cells, cache_control) = match access {
            Access::Free => (&self.free, const { HeaderValue::from_static("no-cache") }),
            Access::Premium => (&self.premium, const { HeaderValue::from_static("private, no-cache") }),
        };
        let build_representation = || {
            let snapshot = snapshot.clone();
            let task = move || Representation::new(&build_value(&snapshot), encoding, quality).map(Box::new);
            async move { COMPRESSION_POOL.run_task(task).await?.map_err(ApiError::internal) }
        };
        let representation = cells[encoding as usize].get_or_try_init(build_representation).await?;
        Ok(representation.build_response(&negotiation, cache_control))
    }
}
