//! A mailer that keeps messages in memory, and `GET /dev/mail`, which lists them.

use std::sync::Arc;

use askama::Template;
use axum::Router;
use axum::extract::State;
use axum::http::{HeaderMap, header};
use axum::response::{Html, IntoResponse, Response};
use axum::routing::get;
use chrono::{DateTime, Utc};
use futures_util::future::BoxFuture;
use serde::{Deserialize, Serialize};
use tokio::sync::Mutex;
use vikha_server::error::{ApiError, ApiResult};
use vikha_server::http::extract::{Json, Query};
use vikha_server::mail::{Email, MailError, Mailer};

#[derive(Clone, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct SentEmail {
    pub to: String,
    pub subject: String,
    pub text: String,
    pub html: String,
    pub link: String,
    pub code: String,
    sent_at: DateTime<Utc>,
}

#[derive(Default)]
pub struct MemoryMailer {
    emails: Mutex<Vec<SentEmail>>,
}

impl MemoryMailer {
    /// Newest first.
    pub async fn list_emails(&self, recipient: Option<&str>) -> Vec<SentEmail> {
        let is_match = |email: &&SentEmail| recipient.is_none_or(|to| email.to == to.trim().to_lowercase());
        self.emails.lock().await.iter().rev().filter(is_match).cloned().collect()
    }
}

impl Mailer for MemoryMailer {
    fn send_email(&self, Email { to, content }: Email) -> BoxFuture<'_, Result<(), MailError>> {
        Box::pin(async move {
            self.emails.lock().await.push(SentEmail {
                to: to.to_string(),
                link: find_link(&content.text).unwrap_or_default().to_owned(),
                code: find_code(&content.text).unwrap_or_default().to_owned(),
                subject: content.subject,
                text: content.text,
                html: content.html,
                sent_at: Utc::now(),
            });
            Ok(())
        })
    }
}

fn find_link(text: &str) -> Option<&str> {
    text.split_whitespace().find(|word| word.contains("/auth/link?"))
}

pub fn find_code(text: &str) -> Option<&str> {
    let is_code = |word: &&str| word.len() == 8 && word.bytes().all(|byte| matches!(byte, b'0'..=b'9' | b'A'..=b'Z'));
    text.split_whitespace().find(is_code)
}

pub fn build_router(mailer: Arc<MemoryMailer>) -> Router {
    Router::new().route("/dev/mail", get(list_mail)).with_state(mailer)
}

#[derive(Deserialize)]
struct MailQuery {
    to: Option<String>,
}

#[derive(Template)]
#[template(path = "inbox.html")]
struct InboxTemplate {
    emails: Vec<SentEmail>,
}

async fn list_mail(
    State(mailer): State<Arc<MemoryMailer>>,
    Query(query): Query<MailQuery>,
    headers: HeaderMap,
) -> ApiResult<Response> {
    let emails = mailer.list_emails(query.to.as_deref()).await;
    if headers.get(header::ACCEPT).is_some_and(|accept| accept.as_bytes().starts_with(b"text/html")) {
        return Ok(Html(InboxTemplate { emails }.render().map_err(ApiError::internal)?).into_response());
    }
    Ok(Json(emails).into_response())
}
