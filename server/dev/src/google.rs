//! A fake of Google's OAuth endpoints. Like Google, it checks the client secret and PKCE, and accepts a code once.

use std::collections::HashMap;
use std::sync::Arc;

use askama::Template;
use axum::extract::State;
use axum::http::StatusCode;
use axum::response::{Html, Redirect};
use axum::routing::{get, post};
use axum::{Form, Router};
use axum_extra::TypedHeader;
use axum_extra::headers::Authorization;
use axum_extra::headers::authorization::Bearer;
use serde::Deserialize;
use serde_json::{Value, json};
use tokio::sync::Mutex;
use url::Url;
use vikha_server::auth::google_client::GoogleProvider;
use vikha_server::auth::pkce::derive_challenge;
use vikha_server::error::{ApiError, ApiResult};
use vikha_server::http::extract::{Json, Query};
use vikha_server::tokens::{SECRET_TOKEN_LENGTH, generate_token};

const CLIENT_SECRET: &str = "fake-client-secret";
const WORKSPACE_DOMAIN: &str = "workspace.example";

/// A browser opens the consent page at `public_url`; the server calls the other endpoints at `internal_url`.
pub fn build_provider(public_url: &str, internal_url: &str) -> GoogleProvider {
    GoogleProvider {
        client_id: "fake-client-id".to_owned(),
        client_secret: CLIENT_SECRET.to_owned(),
        authorization_url: format!("{public_url}/dev/google/authorize"),
        token_url: format!("{internal_url}/dev/google/token"),
        userinfo_url: format!("{internal_url}/dev/google/userinfo"),
    }
}

pub fn build_router() -> Router {
    Router::new()
        .route("/dev/google/authorize", get(show_consent_page).post(submit_consent))
        .route("/dev/google/token", post(exchange_code))
        .route("/dev/google/userinfo", get(get_userinfo))
        .with_state(SharedGrants::default())
}

type SharedGrants = Arc<Mutex<Grants>>;

#[derive(Default)]
struct Grants {
    consents_by_code: HashMap<String, Consent>,
    emails_by_access_token: HashMap<String, String>,
}

struct Consent {
    email: String,
    code_challenge: String,
}

#[derive(Template)]
#[template(path = "consent.html")]
struct ConsentTemplate {
    workspace_domain: &'static str,
}

#[derive(Deserialize)]
struct AuthorizeQuery {
    redirect_uri: Url,
    state: String,
    code_challenge: String,
}

#[derive(Deserialize)]
#[serde(rename_all = "lowercase", tag = "decision")]
enum ConsentForm {
    Continue { email: String },
    Deny,
    Fail,
}

#[derive(Deserialize)]
struct TokenForm {
    code: String,
    code_verifier: String,
    client_secret: String,
}

async fn show_consent_page() -> ApiResult<Html<String>> {
    ConsentTemplate { workspace_domain: WORKSPACE_DOMAIN }.render().map(Html).map_err(ApiError::internal)
}

async fn submit_consent(
    State(grants): State<SharedGrants>,
    Query(query): Query<AuthorizeQuery>,
    Form(form): Form<ConsentForm>,
) -> Redirect {
    let code = generate_token(SECRET_TOKEN_LENGTH);
    let (parameter, value) = match form {
        ConsentForm::Continue { email } => {
            let consent = Consent { email: email.trim().to_lowercase(), code_challenge: query.code_challenge };
            grants.lock().await.consents_by_code.insert(code.clone(), consent);
            ("code", code.as_str())
        }
        ConsentForm::Deny => ("error", "access_denied"),
        // The code is not recorded, so its exchange fails.
        ConsentForm::Fail => ("code", code.as_str()),
    };
    let mut callback_url = query.redirect_uri;
    callback_url.query_pairs_mut().append_pair("state", &query.state).append_pair(parameter, value);
    Redirect::to(callback_url.as_str())
}

async fn exchange_code(State(grants): State<SharedGrants>, Form(form): Form<TokenForm>) -> (StatusCode, Json<Value>) {
    let mut grants = grants.lock().await;
    let code_challenge = derive_challenge(&form.code_verifier);
    match grants.consents_by_code.remove(&form.code) {
        Some(consent) if consent.code_challenge == code_challenge && form.client_secret == CLIENT_SECRET => {
            let access_token = generate_token(SECRET_TOKEN_LENGTH);
            grants.emails_by_access_token.insert(access_token.clone(), consent.email);
            (StatusCode::OK, Json(json!({ "access_token": access_token, "token_type": "Bearer" })))
        }
        _ => (StatusCode::BAD_REQUEST, Json(json!({ "error": "invalid_grant" }))),
    }
}

async fn get_userinfo(
    State(grants): State<SharedGrants>,
    TypedHeader(bearer): TypedHeader<Authorization<Bearer>>,
) -> Result<Json<Value>, StatusCode> {
    let email = grants.lock().await.emails_by_access_token.remove(bearer.token()).ok_or(StatusCode::UNAUTHORIZED)?;
    let hosted_domain = email.ends_with(WORKSPACE_DOMAIN).then_some(WORKSPACE_DOMAIN);
    Ok(Json(json!({
        "sub": format!("subject-of-{email}"),
        "email": email,
        "email_verified": true,
        "hd": hosted_domain,
    })))
}
