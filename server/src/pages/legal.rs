//! The privacy, terms and account deletion pages.

use askama::Template;
use axum::response::Response;

use super::messages::{Messages, get_messages};
use super::response::build_public_response;
use crate::content::types::Language;

#[derive(Clone, Copy, Debug)]
pub enum LegalDocument {
    Privacy,
    Terms,
    AccountDeletion,
}

#[derive(Template)]
#[template(path = "legal.html")]
struct LegalTemplate<'a> {
    messages: &'a Messages,
    document: LegalDocument,
    title: &'a str,
    contact_email: &'a str,
}

/// `contact_email` is the operator's address.
pub fn render_legal_page(language: Language, document: LegalDocument, contact_email: &str) -> Response {
    let messages = get_messages(language);
    let title = match document {
        LegalDocument::Privacy => messages.privacy,
        LegalDocument::Terms => messages.terms,
        LegalDocument::AccountDeletion => messages.account_deletion,
    };
    build_public_response(&LegalTemplate { messages, document, title, contact_email })
}
