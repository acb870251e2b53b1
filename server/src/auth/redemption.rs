//! Exchanges a link token or a typed code for a session.

use axum::extract::State;
use chrono::TimeDelta;
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::code::normalize_code;
use super::email::ADDRESS_LIMITS;
use super::pkce::derive_challenge;
use super::session::{Session, create_session};
use crate::account::user::{Identity, find_or_create_user};
use crate::content::types::Language;
use crate::error::{ApiError, ApiResult, ProblemCode};
use crate::http::extract::Json;
use crate::rate_limit::RateLimit;
use crate::state::AppState;
use crate::tokens::hash_token;

const MAX_ATTEMPTS_PER_CODE: i32 = 5;
/// Bounds guessing across new requests. It blocks only codes, so the address's owner can still use a link.
const ADDRESS_ATTEMPT_LIMIT: RateLimit = RateLimit { name: "code_attempts", max_hits: 20, window: TimeDelta::days(1) };

/// Has either `linkToken` or `code`.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VerifyLinkRequest {
    #[schema(nullable = false)]
    link_token: Option<String>,
    #[schema(nullable = false)]
    code: Option<String>,
    code_verifier: String,
}

/// Exchange a link token or an e-mailed code for a session.
#[utoipa::path(post, path = "/auth/verify-link", tag = "auth", responses((status = OK, body = Session)))]
pub async fn verify_link(
    State(state): State<AppState>,
    Json(body): Json<VerifyLinkRequest>,
) -> ApiResult<Json<Session>> {
    let code_challenge = derive_challenge(&body.code_verifier);
    let (request_id, rejection) = match (body.link_token, body.code) {
        (Some(link_token), None) => (
            find_request_by_link(&state.pool, &code_challenge, &link_token).await?,
            ApiError::new(ProblemCode::LinkInvalid, "linkToken is unknown, expired, used or not for this codeVerifier"),
        ),
        (None, Some(code)) => (
            find_request_by_code(&state.pool, &code_challenge, &code).await?,
            ApiError::new(ProblemCode::CodeInvalid, "code is wrong, expired, used or not for this codeVerifier"),
        ),
        _ => return Err(ApiError::invalid_request("exactly one of linkToken and code is required")),
    };
    let Some(request_id) = request_id else { return Err(rejection) };
    redeem_request(&state, &code_challenge, request_id).await?.map(Json).ok_or(rejection)
}

async fn find_request_by_link(pool: &PgPool, code_challenge: &str, link_token: &str) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM sign_in_requests WHERE link_token_hash = $1 AND code_challenge = $2 AND expires_at > now()",
        hash_token(link_token),
        code_challenge,
    )
    .fetch_optional(pool)
    .await
}

/// Counts the attempt before it compares the code, so parallel guesses cannot exceed the limits.
async fn find_request_by_code(pool: &PgPool, code_challenge: &str, code: &str) -> ApiResult<Option<Uuid>> {
    let requests = sqlx::query!(
        r#"UPDATE sign_in_requests SET code_attempts = code_attempts + 1
           WHERE code_challenge = $1 AND code_hash IS NOT NULL AND expires_at > now()
           RETURNING id, email AS "email!", code_hash AS "code_hash!", code_attempts"#,
        code_challenge,
    )
    .fetch_all(pool)
    .await?;

    let mut candidates = Vec::new();
    for request in requests.iter().filter(|request| request.code_attempts <= MAX_ATTEMPTS_PER_CODE) {
        match ADDRESS_ATTEMPT_LIMIT.record_hit(pool, &request.email).await {
            Ok(()) => candidates.push(request),
            Err(error) if error.code() == ProblemCode::RateLimited => {}
            Err(error) => return Err(error),
        }
    }
    if candidates.is_empty() && !requests.is_empty() {
        return Err(ApiError::new(ProblemCode::TooManyAttempts, "code attempts are exhausted; the link still works"));
    }
    let code_hash = hash_token(&normalize_code(code));
    Ok(candidates.into_iter().find(|request| request.code_hash == code_hash).map(|request| request.id))
}

/// Consumes every request of the challenge. Returns `None` if a parallel call has already done so.
async fn redeem_request(state: &AppState, code_challenge: &str, request_id: Uuid) -> ApiResult<Option<Session>> {
    let mut transaction = state.pool.begin().await?;
    let identity = sqlx::query_as!(
        Identity,
        r#"WITH consumed AS (DELETE FROM sign_in_requests WHERE code_challenge = $1 RETURNING *)
           SELECT email, google_subject, language AS "language: Language" FROM consumed WHERE id = $2"#,
        code_challenge,
        request_id,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    let Some(identity) = identity else { return Ok(None) };

    // The address's owner made these requests, so they do not count against a sign-in on the next device.
    if let Some(email) = &identity.email {
        for limit in ADDRESS_LIMITS.iter().chain([&ADDRESS_ATTEMPT_LIMIT]) {
            limit.reset_hits(&mut *transaction, email).await?;
        }
    }
    let user_id = find_or_create_user(&mut transaction, &identity).await?;
    let session = create_session(state, &mut transaction, user_id).await?;
    transaction.commit().await?;
    Ok(Some(session))
}
