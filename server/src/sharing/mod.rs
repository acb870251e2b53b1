//! Share links and the public progress page behind them.

pub mod progress;

use axum::extract::State;
use axum::http::StatusCode;
use axum::response::Response;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::routes;

use self::progress::{Progress, compute_progress};
use crate::auth::extract::CurrentUser;
use crate::config::Config;
use crate::content::types::Language;
use crate::error::{ApiError, ApiResult};
use crate::http::extract::{Json, Path};
use crate::http::router::ApiRouter;
use crate::pages::{PageLanguage, SharePage, render_not_found_page, render_share_page};
use crate::state::AppState;
use crate::tokens::generate_token;

const SHARE_TOKEN_LENGTH: usize = 22;

pub fn build_routes() -> ApiRouter {
    ApiRouter::default()
        .routes(routes!(create_share_link))
        .routes(routes!(revoke_share_link))
        .routes(routes!(get_share_page))
}

#[derive(Serialize, ToSchema)]
pub struct ShareLink {
    token: String,
    url: String,
}

impl ShareLink {
    pub fn new(config: &Config, token: String) -> Self {
        Self { url: config.build_public_url(&format!("/s/{token}")), token }
    }
}

/// Create the account's share link, or get the active one.
#[utoipa::path(
    post, path = "/share-links", tag = "sharing", security(("session" = [])),
    responses((status = OK, body = ShareLink)),
)]
async fn create_share_link(State(state): State<AppState>, user: CurrentUser) -> ApiResult<Json<ShareLink>> {
    let token = sqlx::query_scalar!(
        "INSERT INTO share_links (user_id, token) VALUES ($1, $2)
         ON CONFLICT (user_id) WHERE revoked_at IS NULL DO UPDATE SET token = share_links.token
         RETURNING token",
        user.id,
        generate_token(SHARE_TOKEN_LENGTH),
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Json(ShareLink::new(&state.config, token)))
}

/// Revoke a share link.
#[utoipa::path(
    delete, path = "/share-links/{token}", tag = "sharing", security(("session" = [])),
    params(("token" = String, Path)),
    responses((status = NO_CONTENT)),
)]
async fn revoke_share_link(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(token): Path<String>,
) -> ApiResult<StatusCode> {
    let result = sqlx::query!(
        "UPDATE share_links SET revoked_at = coalesce(revoked_at, now()) WHERE user_id = $1 AND token = $2",
        user.id,
        token,
    )
    .execute(&state.pool)
    .await?;
    if result.rows_affected() == 0 {
        return Err(ApiError::not_found("share link"));
    }
    Ok(StatusCode::NO_CONTENT)
}

/// Show a user's display name, collection titles and counts.
#[utoipa::path(
    get, path = "/s/{token}", tag = "pages", params(("token" = String, Path), ("lang" = Option<Language>, Query)),
    responses(
        (status = OK, body = String, content_type = "text/html"),
        (status = NOT_FOUND, body = String, content_type = "text/html"),
    ),
)]
async fn get_share_page(
    State(state): State<AppState>,
    PageLanguage(language): PageLanguage,
    Path(token): Path<String>,
) -> ApiResult<Response> {
    let owner = sqlx::query!(
        r#"SELECT display_name,
               ARRAY(SELECT DISTINCT place_id FROM visits WHERE user_id = users.id AND NOT deleted) AS "place_ids!"
           FROM share_links JOIN users ON users.id = user_id
           WHERE token = $1 AND revoked_at IS NULL"#,
        token,
    )
    .fetch_optional(&state.pool)
    .await?;
    let Some(owner) = owner else { return Ok(render_not_found_page(language)) };

    let Progress { visited_place_count, collections } = compute_progress(&state.snapshot.load(), &owner.place_ids);
    let url = ShareLink::new(&state.config, token).url;
    let page = SharePage { url, display_name: owner.display_name, visited_place_count, collections };
    Ok(render_share_page(language, &page))
}
