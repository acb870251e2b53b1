//! Sessions: a signed token names a row of `sessions`, and deleting that row revokes the token.

use anyhow::ensure;
use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, TimeDelta, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::extract::CurrentUser;
use crate::account::user::{User, load_user};
use crate::error::{ApiError, ApiResult};
use crate::http::extract::Json;
use crate::state::AppState;

const SESSION_LIFETIME: TimeDelta = TimeDelta::days(60);
const MIN_SECRET_LENGTH: usize = 32;
const ALGORITHM: Algorithm = Algorithm::HS256;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Session {
    pub session_token: String,
    pub user: User,
}

#[derive(Deserialize, Serialize)]
pub struct Claims {
    #[serde(rename = "sub")]
    pub user_id: Uuid,
    #[serde(rename = "sid")]
    pub session_id: Uuid,
    #[serde(rename = "exp", with = "chrono::serde::ts_seconds")]
    pub expires_at: DateTime<Utc>,
}

pub struct SessionKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl SessionKeys {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        ensure!(secret.len() >= MIN_SECRET_LENGTH, "SESSION_SECRET must have at least {MIN_SECRET_LENGTH} characters");
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation: Validation::new(ALGORITHM),
        })
    }

    pub fn encode_token(&self, claims: &Claims) -> ApiResult<String> {
        jsonwebtoken::encode(&Header::new(ALGORITHM), claims, &self.encoding_key).map_err(ApiError::internal)
    }

    pub fn decode_token(&self, token: &str) -> ApiResult<Claims> {
        let decoded = jsonwebtoken::decode(token, &self.decoding_key, &self.validation);
        decoded.map(|token| token.claims).map_err(|_| ApiError::unauthorized())
    }
}

pub async fn create_session(state: &AppState, connection: &mut PgConnection, user_id: Uuid) -> ApiResult<Session> {
    let expires_at = Utc::now() + SESSION_LIFETIME;
    let session_id = sqlx::query_scalar!(
        "INSERT INTO sessions (user_id, expires_at) VALUES ($1, $2) RETURNING id",
        user_id,
        expires_at
    )
    .fetch_one(&mut *connection)
    .await?;
    build_session(state, connection, Claims { user_id, session_id, expires_at }).await
}

async fn build_session(state: &AppState, connection: &mut PgConnection, claims: Claims) -> ApiResult<Session> {
    let user = load_user(connection, &state.config, claims.user_id).await?;
    Ok(Session { session_token: state.session_keys.encode_token(&claims)?, user })
}

/// Extend the session to 60 days from now.
///
/// The old token stays valid until its own expiry, so a lost reply signs nobody out.
#[utoipa::path(
    post, path = "/auth/refresh", tag = "auth", security(("session" = [])),
    responses((status = OK, body = Session)),
)]
pub async fn refresh_session(State(state): State<AppState>, user: CurrentUser) -> ApiResult<Json<Session>> {
    let claims = Claims { user_id: user.id, session_id: user.session_id, expires_at: Utc::now() + SESSION_LIFETIME };
    let mut connection = state.pool.acquire().await?;
    sqlx::query!("UPDATE sessions SET expires_at = $2 WHERE id = $1", claims.session_id, claims.expires_at)
        .execute(&mut *connection)
        .await?;
    Ok(Json(build_session(&state, &mut connection, claims).await?))
}

/// Revoke the session and all its tokens.
#[utoipa::path(
    post, path = "/auth/sign-out", tag = "auth", security(("session" = [])),
    responses((status = NO_CONTENT)),
)]
pub async fn sign_out(State(state): State<AppState>, user: CurrentUser) -> ApiResult<StatusCode> {
    sqlx::query!("DELETE FROM sessions WHERE id = $1", user.session_id).execute(&state.pool).await?;
    Ok(StatusCode::NO_CONTENT)
}
