//! The address at which a sign-in returns to the app.

use url::Url;

use crate::config::Config;
use crate::error::{ApiError, ApiResult};

/// Returns the configured address equal to `requested`, or the first one when none is requested.
pub fn resolve_redirect_uri<'a>(config: &'a Config, requested: Option<&str>) -> ApiResult<&'a str> {
    let mut configured = config.redirect_uris.iter().map(Url::as_str);
    configured
        .find(|uri| requested.is_none_or(|requested| requested == *uri))
        .ok_or_else(|| ApiError::invalid_request("redirectUri is not one of the configured addresses"))
}

pub fn build_app_url(redirect_uri: &str, parameter: &str, value: &str) -> ApiResult<Url> {
    Url::parse_with_params(redirect_uri, [(parameter, value)]).map_err(ApiError::internal)
}
