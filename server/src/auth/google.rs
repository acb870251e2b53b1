//! The routes of Google sign-in, which a browser opened by the app follows.

use axum::extract::State;
use axum::response::Redirect;
use chrono::Utc;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::google_client::{GoogleClient, GoogleProfile};
use super::pkce::validate_challenge;
use super::redirect::{build_app_url, resolve_redirect_uri};
use super::{SIGN_IN_LIFETIME, limit_client_sign_ins};
use crate::content::types::Language;
use crate::error::{ApiError, ApiResult};
use crate::http::client_address::ClientAddress;
use crate::http::extract::{Json, Query};
use crate::state::AppState;
use crate::tokens::{SECRET_TOKEN_LENGTH, generate_token, hash_token};

const ACCESS_DENIED: &str = "access_denied";
const PROVIDER_FAILED: &str = "provider_failed";

#[derive(Serialize, ToSchema)]
pub struct Providers {
    google: bool,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct StartQuery {
    code_challenge: String,
    redirect_uri: Option<String>,
    /// The language of the account, if this sign-in creates it.
    language: Option<Language>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct CallbackQuery {
    state: String,
    code: Option<String>,
    error: Option<String>,
}

struct PendingAuthorization {
    provider_verifier: String,
    code_challenge: String,
    redirect_uri: String,
    language: Language,
}

/// List the optional sign-in methods that this server offers.
#[utoipa::path(get, path = "/auth/providers", tag = "auth", responses((status = OK, body = Providers)))]
pub async fn get_providers(State(state): State<AppState>) -> Json<Providers> {
    Json(Providers { google: state.google.is_some() })
}

/// Start Google sign-in.
#[utoipa::path(
    get, path = "/auth/google/start", tag = "auth", params(StartQuery),
    responses((status = SEE_OTHER, description = "Redirects to Google's consent page.")),
)]
pub async fn start_google_sign_in(
    State(state): State<AppState>,
    client_address: ClientAddress,
    Query(query): Query<StartQuery>,
) -> ApiResult<Redirect> {
    let google = get_google_client(&state)?;
    validate_challenge(&query.code_challenge)?;
    let redirect_uri = resolve_redirect_uri(&state.config, query.redirect_uri.as_deref())?;
    limit_client_sign_ins(&state, client_address).await?;

    let authorization = google.start_authorization();
    sqlx::query!(
        "INSERT INTO google_authorizations
             (state_hash, provider_verifier, code_challenge, redirect_uri, language, expires_at)
         VALUES ($1, $2, $3, $4, $5, $6)",
        hash_token(&authorization.state),
        authorization.verifier,
        query.code_challenge,
        redirect_uri,
        query.language.unwrap_or_default() as Language,
        Utc::now() + SIGN_IN_LIFETIME,
    )
    .execute(&state.pool)
    .await?;
    Ok(Redirect::to(authorization.url.as_str()))
}

/// Receive Google's answer and return to the app.
#[utoipa::path(
    get, path = "/auth/google/callback", tag = "auth", params(CallbackQuery),
    responses((
        status = SEE_OTHER,
        description = "Redirects to the app with `linkToken`, or with `error` (`access_denied` or `provider_failed`).",
    )),
)]
pub async fn finish_google_sign_in(
    State(state): State<AppState>,
    Query(query): Query<CallbackQuery>,
) -> ApiResult<Redirect> {
    let google = get_google_client(&state)?;
    let authorization = sqlx::query_as!(
        PendingAuthorization,
        r#"DELETE FROM google_authorizations WHERE state_hash = $1 AND expires_at > now()
           RETURNING provider_verifier, code_challenge, redirect_uri, language AS "language: Language""#,
        hash_token(&query.state),
    )
    .fetch_optional(&state.pool)
    .await?;
    let Some(authorization) = authorization else {
        return redirect_to_app(resolve_redirect_uri(&state.config, None)?, "error", PROVIDER_FAILED);
    };
    let Some(code) = query.code else {
        let error = if query.error.as_deref() == Some(ACCESS_DENIED) { ACCESS_DENIED } else { PROVIDER_FAILED };
        return redirect_to_app(&authorization.redirect_uri, "error", error);
    };

    match google.fetch_profile(code, authorization.provider_verifier.clone()).await {
        Ok(profile) => {
            let link_token = create_link_token(&state, &authorization, &profile).await?;
            redirect_to_app(&authorization.redirect_uri, "linkToken", &link_token)
        }
        Err(error) => {
            tracing::warn!("Google code exchange failed: {error:#}");
            redirect_to_app(&authorization.redirect_uri, "error", PROVIDER_FAILED)
        }
    }
}

async fn create_link_token(
    state: &AppState,
    authorization: &PendingAuthorization,
    profile: &GoogleProfile,
) -> sqlx::Result<String> {
    let link_token = generate_token(SECRET_TOKEN_LENGTH);
    sqlx::query!(
        "INSERT INTO sign_in_requests
             (link_token_hash, code_challenge, redirect_uri, language, google_subject, email, expires_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)",
        hash_token(&link_token),
        authorization.code_challenge,
        authorization.redirect_uri,
        authorization.language as Language,
        profile.subject,
        profile.get_authoritative_email(),
        Utc::now() + SIGN_IN_LIFETIME,
    )
    .execute(&state.pool)
    .await?;
    Ok(link_token)
}

fn get_google_client(state: &AppState) -> ApiResult<&GoogleClient> {
    state.google.as_ref().ok_or_else(|| ApiError::not_found("Google sign-in"))
}

fn redirect_to_app(redirect_uri: &str, parameter: &str, value: &str) -> ApiResult<Redirect> {
    Ok(Redirect::to(build_app_url(redirect_uri, parameter, value)?.as_str()))
}
