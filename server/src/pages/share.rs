//! The public progress page behind a share link.

use std::cmp::Reverse;

use askama::Template;
use axum::http::StatusCode;
use axum::response::Response;

use super::messages::{Messages, get_messages};
use super::response::build_private_response;
use crate::content::types::{Language, LocalizedText};

/// Everything that a share link exposes.
pub struct SharePage {
    /// The page's own absolute URL.
    pub url: String,
    pub display_name: Option<String>,
    /// Unique places, so less than the sum over `collections` when a place is in several.
    pub visited_place_count: usize,
    /// In catalog order. The page omits those without a visit and puts the most visited first.
    pub collections: Vec<SharedCollection>,
}

pub struct SharedCollection {
    pub title: LocalizedText,
    pub visited_count: usize,
    pub place_count: usize,
}

#[derive(Template)]
#[template(path = "share.html")]
struct ShareTemplate<'a> {
    messages: &'a Messages,
    page: &'a SharePage,
    started_collections: Vec<&'a SharedCollection>,
}

#[derive(Template)]
#[template(path = "not_found.html")]
struct NotFoundTemplate<'a> {
    messages: &'a Messages,
}

pub fn render_share_page(language: Language, page: &SharePage) -> Response {
    let mut started_collections: Vec<_> = page.collections.iter().filter(|item| item.visited_count > 0).collect();
    started_collections.sort_by_key(|collection| Reverse(collection.visited_count));
    let template = ShareTemplate { messages: get_messages(language), page, started_collections };
    build_private_response(StatusCode::OK, &template)
}

/// The 404 page for a share link that is unknown, revoked or of a deleted account.
pub fn render_not_found_page(language: Language) -> Response {
    build_private_response(StatusCode::NOT_FOUND, &NotFoundTemplate { messages: get_messages(language) })
}
