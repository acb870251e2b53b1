//! `POST /dev/sessions`: a test login for any address.

use axum::Router;
use axum::extract::State;
use axum::routing::post;
use serde::Deserialize;
use vikha_server::account::user::{Identity, find_or_create_user};
use vikha_server::auth::email_address::parse_email_address;
use vikha_server::auth::session::{Session, create_session};
use vikha_server::content::types::Language;
use vikha_server::error::ApiResult;
use vikha_server::http::extract::Json;
use vikha_server::state::AppState;

use crate::personas::{Persona, populate_account};

#[derive(Deserialize)]
struct SessionRequest {
    email: String,
    /// Applies only if this call creates the account.
    persona: Option<Persona>,
}

pub fn build_router(state: AppState) -> Router {
    Router::new().route("/dev/sessions", post(create_test_session)).with_state(state)
}

async fn create_test_session(
    State(state): State<AppState>,
    Json(body): Json<SessionRequest>,
) -> ApiResult<Json<Session>> {
    let identity = Identity {
        email: Some(parse_email_address(&body.email)?.to_string()),
        google_subject: None,
        language: Language::En,
    };
    let mut transaction = state.pool.begin().await?;
    let user_id = find_or_create_user(&mut transaction, &identity).await?;
    // `now()` is the start of this transaction.
    let is_new_account: bool = sqlx::query_scalar("SELECT created_at = now() FROM users WHERE id = $1")
        .bind(user_id)
        .fetch_one(&mut *transaction)
        .await?;
    if is_new_account && let Some(persona) = body.persona {
        populate_account(&mut transaction, &state.snapshot.load_full(), user_id, persona).await?;
    }
    let session = create_session(&state, &mut transaction, user_id).await?;
    transaction.commit().await?;
    Ok(Json(session))
}
