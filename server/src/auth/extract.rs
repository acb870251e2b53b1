//! Authentication of requests. `CurrentUser` requires a session; `Option<CurrentUser>` also admits guests.

use axum::extract::{FromRequestParts, OptionalFromRequestParts};
use axum::http::header;
use axum::http::request::Parts;
use axum_extra::headers::authorization::Bearer;
use axum_extra::headers::{Authorization, HeaderMapExt};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// Carries what the most frequent requests need, so that authentication is their only query.
#[derive(Clone)]
pub struct CurrentUser {
    pub id: Uuid,
    pub session_id: Uuid,
    pub has_premium: bool,
    pub sync_version: i64,
}

impl FromRequestParts<AppState> for CurrentUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let bearer = parts.headers.typed_get::<Authorization<Bearer>>().ok_or_else(ApiError::unauthorized)?;
        let claims = state.session_keys.decode_token(bearer.token())?;
        state.session_loader.load_user(claims.session_id).await
    }
}

impl OptionalFromRequestParts<AppState> for CurrentUser {
    type Rejection = ApiError;

    /// A bad token is rejected, so that a subscriber whose session ended is not silently shown locked content.
    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Option<Self>> {
        if !parts.headers.contains_key(header::AUTHORIZATION) {
            return Ok(None);
        }
        <Self as FromRequestParts<AppState>>::from_request_parts(parts, state).await.map(Some)
    }
}
