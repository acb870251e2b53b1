use axum::extract::FromRequestParts;
use axum::http::request::Parts;

use crate::auth::extract::CurrentUser;
use crate::content::types::Tier;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// Which content the viewer, a guest or a user, may read.
#[derive(Clone, Copy, PartialEq)]
pub enum Access {
    Free,
    Premium,
}

impl Access {
    pub fn allows_tier(self, tier: Tier) -> bool {
        self == Self::Premium || tier == Tier::Free
    }
}

impl FromRequestParts<AppState> for Access {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let user = Option::<CurrentUser>::from_request_parts(parts, state).await?;
        Ok(if user.is_some_and(|user| user.has_premium) { Self::Premium } else { Self::Free })
    }
}
