//! The pages that the sign-in e-mail links to.

use askama::Template;
use axum::http::StatusCode;
use axum::response::Response;

use super::messages::{Messages, get_messages};
use super::response::build_private_response;
use crate::content::types::Language;

#[derive(Template)]
#[template(path = "sign_in_link.html")]
struct SignInLinkTemplate<'a> {
    messages: &'a Messages,
    app_url: &'a str,
}

#[derive(Template)]
#[template(path = "expired_link.html")]
struct ExpiredLinkTemplate<'a> {
    messages: &'a Messages,
}

/// `app_url` is the target of "Open Vikha": a configured redirect address with its `linkToken`.
pub fn render_sign_in_link_page(language: Language, app_url: &str) -> Response {
    build_private_response(StatusCode::OK, &SignInLinkTemplate { messages: get_messages(language), app_url })
}

/// The 404 page for a sign-in link that is unknown, used or expired.
pub fn render_expired_link_page(language: Language) -> Response {
    build_private_response(StatusCode::NOT_FOUND, &ExpiredLinkTemplate { messages: get_messages(language) })
}
