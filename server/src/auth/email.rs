//! Sign-in by e-mail: the request, the job that sends the message, and the page that its link opens.

use axum::extract::State;
use axum::http::StatusCode;
use axum::response::Response;
use chrono::{TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::code::generate_code;
use super::email_address::parse_email_address;
use super::pkce::validate_challenge;
use super::redirect::{build_app_url, resolve_redirect_uri};
use super::{SIGN_IN_LIFETIME, limit_client_sign_ins};
use crate::content::types::Language;
use crate::error::ApiResult;
use crate::http::client_address::ClientAddress;
use crate::http::extract::{Json, Query};
use crate::jobs::{Job, enqueue_job};
use crate::mail::{Email, MailError};
use crate::pages::{
    PageLanguage, SignInEmail, render_expired_link_page, render_sign_in_email, render_sign_in_link_page,
};
use crate::rate_limit::RateLimit;
use crate::state::AppState;
use crate::tokens::{SECRET_TOKEN_LENGTH, generate_token, hash_token};

pub(super) const ADDRESS_LIMITS: [RateLimit; 2] = [
    RateLimit { name: "address_emails", max_hits: 5, window: TimeDelta::minutes(15) },
    RateLimit { name: "daily_address_emails", max_hits: 20, window: TimeDelta::days(1) },
];

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignInLinkRequest {
    email: String,
    /// The SHA-256 of the `codeVerifier` that the app keeps, in unpadded base64url.
    #[schema(pattern = "^[A-Za-z0-9_-]{43}$")]
    code_challenge: String,
    /// The language of the e-mail, and of the account if this sign-in creates it.
    language: Language,
    /// One of the configured addresses; by default the first.
    #[schema(nullable = false)]
    redirect_uri: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignInLinkResponse {
    expires_in_seconds: i64,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct LinkQuery {
    #[serde(default)]
    token: String,
}

/// Send a sign-in link and code.
///
/// The reply is the same whether or not the address has an account.
#[utoipa::path(
    post, path = "/auth/request-link", tag = "auth",
    responses((status = ACCEPTED, body = SignInLinkResponse)),
)]
pub async fn request_link(
    State(state): State<AppState>,
    client_address: ClientAddress,
    Json(body): Json<SignInLinkRequest>,
) -> ApiResult<(StatusCode, Json<SignInLinkResponse>)> {
    let email = parse_email_address(&body.email)?.to_string();
    validate_challenge(&body.code_challenge)?;
    let redirect_uri = resolve_redirect_uri(&state.config, body.redirect_uri.as_deref())?;
    limit_client_sign_ins(&state, client_address).await?;

    let mut transaction = state.pool.begin().await?;
    for limit in &ADDRESS_LIMITS {
        limit.record_hit(&mut *transaction, &email).await?;
    }
    let request_id = sqlx::query_scalar!(
        "INSERT INTO sign_in_requests (email, code_challenge, redirect_uri, language, expires_at)
         VALUES ($1, $2, $3, $4, $5) RETURNING id",
        email,
        body.code_challenge,
        redirect_uri,
        body.language as Language,
        Utc::now() + SIGN_IN_LIFETIME,
    )
    .fetch_one(&mut *transaction)
    .await?;
    enqueue_job(&mut transaction, Job::SendSignInEmail { request_id }).await?;
    transaction.commit().await?;
    Ok((StatusCode::ACCEPTED, Json(SignInLinkResponse { expires_in_seconds: SIGN_IN_LIFETIME.num_seconds() })))
}

/// Each attempt generates new secrets, so the database never holds more than their hashes.
pub async fn send_sign_in_email(state: &AppState, request_id: Uuid) -> anyhow::Result<()> {
    let link_token = generate_token(SECRET_TOKEN_LENGTH);
    let code = generate_code();
    let request = sqlx::query!(
        r#"UPDATE sign_in_requests SET link_token_hash = $2, code_hash = $3 WHERE id = $1 AND expires_at > now()
           RETURNING email AS "email!", language AS "language: Language", expires_at"#,
        request_id,
        hash_token(&link_token),
        hash_token(&code),
    )
    .fetch_optional(&state.pool)
    .await?;
    // The request has expired, or the user has signed in with an earlier message.
    let Some(request) = request else { return Ok(()) };

    let link = state.config.build_public_url(&format!("/auth/link?token={link_token}"));
    let lifetime_minutes = ((request.expires_at - Utc::now()).as_seconds_f64() / 60.0).round().max(1.0) as usize;
    let content = render_sign_in_email(request.language, &SignInEmail { link: &link, code: &code, lifetime_minutes });
    match state.mailer.send_email(Email { to: request.email.parse()?, content }).await {
        Err(error @ MailError::Permanent(_)) => tracing::warn!("{error}"),
        result => result?,
    }
    Ok(())
}

/// Show the page that hands a link's token to the app.
///
/// It consumes nothing, because mail scanners open links.
#[utoipa::path(
    get, path = "/auth/link", tag = "pages", params(LinkQuery),
    responses(
        (status = OK, body = String, content_type = "text/html"),
        (status = NOT_FOUND, body = String, content_type = "text/html"),
    ),
)]
pub async fn get_link_page(
    State(state): State<AppState>,
    PageLanguage(browser_language): PageLanguage,
    Query(query): Query<LinkQuery>,
) -> ApiResult<Response> {
    let request = sqlx::query!(
        r#"SELECT redirect_uri, language AS "language: Language" FROM sign_in_requests
           WHERE link_token_hash = $1 AND expires_at > now()"#,
        hash_token(&query.token),
    )
    .fetch_optional(&state.pool)
    .await?;
    let Some(request) = request else { return Ok(render_expired_link_page(browser_language)) };
    let app_url = build_app_url(&request.redirect_uri, "linkToken", &query.token)?;
    Ok(render_sign_in_link_page(request.language, app_url.as_str()))
}
