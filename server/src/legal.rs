//! The routes of the pages that app stores require.

use axum::extract::State;
use axum::response::Response;
use utoipa_axum::routes;

use crate::content::types::Language;
use crate::http::router::ApiRouter;
use crate::pages::{LegalDocument, PageLanguage, render_legal_page};
use crate::state::AppState;

pub fn build_routes() -> ApiRouter {
    ApiRouter::default()
        .routes(routes!(get_privacy_page))
        .routes(routes!(get_terms_page))
        .routes(routes!(get_account_deletion_page))
}

/// Show the privacy policy.
#[utoipa::path(
    get, path = "/privacy", tag = "pages", params(("lang" = Option<Language>, Query)),
    responses((status = OK, body = String, content_type = "text/html")),
)]
async fn get_privacy_page(State(state): State<AppState>, PageLanguage(language): PageLanguage) -> Response {
    render_legal_page(language, LegalDocument::Privacy, state.config.contact_email.as_ref())
}

/// Show the terms of use.
#[utoipa::path(
    get, path = "/terms", tag = "pages", params(("lang" = Option<Language>, Query)),
    responses((status = OK, body = String, content_type = "text/html")),
)]
async fn get_terms_page(State(state): State<AppState>, PageLanguage(language): PageLanguage) -> Response {
    render_legal_page(language, LegalDocument::Terms, state.config.contact_email.as_ref())
}

/// Show how to delete an account.
#[utoipa::path(
    get, path = "/account-deletion", tag = "pages", params(("lang" = Option<Language>, Query)),
    responses((status = OK, body = String, content_type = "text/html")),
)]
async fn get_account_deletion_page(State(state): State<AppState>, PageLanguage(language): PageLanguage) -> Response {
    render_legal_page(language, LegalDocument::AccountDeletion, state.config.contact_email.as_ref())
}
