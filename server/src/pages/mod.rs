//! Public HTML pages and the sign-in e-mail, rendered from plain view structs.

mod email;
mod language;
mod legal;
mod messages;
mod response;
mod share;
mod sign_in_link;
#[cfg(test)]
mod tests;

pub use email::{EmailContent, SignInEmail, render_sign_in_email};
pub use language::PageLanguage;
pub use legal::{LegalDocument, render_legal_page};
pub use share::{SharePage, SharedCollection, render_not_found_page, render_share_page};
pub use sign_in_link::{render_expired_link_page, render_sign_in_link_page};
