//! The response headers and stylesheet that all pages share.

use std::sync::LazyLock;

use askama::Template;
use axum::http::{HeaderName, StatusCode, header};
use axum::response::{Html, IntoResponse, Response};
use base64::Engine;
use base64::engine::general_purpose::STANDARD;
use sha2::{Digest, Sha256};

pub const STYLESHEET: &str = include_str!("../../templates/page.css");

/// Allows the inlined `STYLESHEET` and the inlined icon, and nothing else.
static CONTENT_SECURITY_POLICY: LazyLock<String> = LazyLock::new(|| {
    format!(
        "default-src 'none'; style-src 'sha256-{}'; img-src data:; base-uri 'none'; form-action 'none'; \
         frame-ancestors 'none'",
        STANDARD.encode(Sha256::digest(STYLESHEET))
    )
});

/// For a page that anyone may cache and index.
pub fn build_public_response(template: &impl Template) -> Response {
    ([(header::CACHE_CONTROL, "public, max-age=3600")], build_html_response(template)).into_response()
}

/// For a page whose URL holds a token.
pub fn build_private_response(status: StatusCode, template: &impl Template) -> Response {
    let headers = [(header::CACHE_CONTROL, "no-store"), (HeaderName::from_static("x-robots-tag"), "noindex")];
    (status, headers, build_html_response(template)).into_response()
}

pub fn render_template(template: &impl Template) -> String {
    template.render().expect("templates format only strings and integers")
}

fn build_html_response(template: &impl Template) -> Response {
    let headers = [
        (header::CONTENT_SECURITY_POLICY, CONTENT_SECURITY_POLICY.as_str()),
        (header::REFERRER_POLICY, "no-referrer"),
        (header::VARY, "Accept-Language"),
    ];
    (headers, Html(render_template(template))).into_response()
}
