//! The sign-in e-mail.

use askama::Template;

use super::messages::{Messages, get_messages};
use super::response::render_template;
use crate::content::types::Language;

pub struct SignInEmail<'a> {
    pub link: &'a str,
    /// Shown exactly as given.
    pub code: &'a str,
    pub lifetime_minutes: usize,
}

pub struct EmailContent {
    pub subject: String,
    pub html: String,
    pub text: String,
}

#[derive(Template)]
#[template(path = "email/sign_in.html")]
struct HtmlTemplate<'a> {
    messages: &'a Messages,
    email: &'a SignInEmail<'a>,
}

#[derive(Template)]
#[template(path = "email/sign_in.txt")]
struct TextTemplate<'a> {
    messages: &'a Messages,
    email: &'a SignInEmail<'a>,
}

pub fn render_sign_in_email(language: Language, email: &SignInEmail) -> EmailContent {
    let messages = get_messages(language);
    EmailContent {
        subject: messages.sign_in_title.to_owned(),
        html: render_template(&HtmlTemplate { messages, email }),
        text: render_template(&TextTemplate { messages, email }),
    }
}
