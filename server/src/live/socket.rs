//! `GET /ws`: tells a device what changed, without the data.

use std::convert::Infallible;
use std::time::Duration;

use anyhow::Context;
use axum::extract::State;
use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::ws::{CloseCode, CloseFrame, Message, WebSocket, WebSocketUpgrade, close_code};
use axum::response::Response;
use serde::Deserialize;
use serde_json::json;
use tokio::sync::Semaphore;
use tokio::time::{Instant, interval_at, timeout};

use super::hub::Event;
use crate::error::{ApiError, ApiResult, ProblemCode};
use crate::state::AppState;

const MAX_MESSAGE_BYTES: usize = 1024;
const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(10);
const SEND_TIMEOUT: Duration = Duration::from_secs(10);
/// Under the 60 s after which proxies close a silent connection.
const PING_INTERVAL: Duration = Duration::from_secs(30);

static SOCKET_PERMITS: Semaphore = Semaphore::const_new(10_000);

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct AuthenticationMessage {
    session_token: String,
}

enum CloseReason {
    Unauthorized,
    AuthenticationTimeout,
    TooManySockets,
    Unavailable,
    Disconnected,
    Shutdown,
}

impl From<CloseReason> for CloseCode {
    fn from(reason: CloseReason) -> Self {
        match reason {
            CloseReason::Unauthorized => 4401,
            CloseReason::AuthenticationTimeout => 4408,
            CloseReason::TooManySockets => 4429,
            CloseReason::Unavailable => close_code::AGAIN,
            CloseReason::Disconnected => close_code::NORMAL,
            CloseReason::Shutdown => close_code::RESTART,
        }
    }
}

impl From<ApiError> for CloseReason {
    fn from(error: ApiError) -> Self {
        if error.code() == ProblemCode::Unauthorized { Self::Unauthorized } else { Self::Unavailable }
    }
}

/// Open a WebSocket for live updates.
///
/// The client's first text message is `{"sessionToken": "…"}`. The server answers `{"type": "ready"}`, and later sends
/// the types `visits`, `entitlement`, `profile` and `catalog`. A bad or revoked session closes with code 4401.
#[utoipa::path(get, path = "/ws", tag = "sync", responses((status = SWITCHING_PROTOCOLS)))]
pub async fn open_socket(
    State(state): State<AppState>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let upgrade = upgrade
        .map_err(|rejection| ApiError::invalid_request(rejection.body_text()))?
        .read_buffer_size(MAX_MESSAGE_BYTES)
        .max_frame_size(MAX_MESSAGE_BYTES)
        .max_message_size(MAX_MESSAGE_BYTES);
    let permit = SOCKET_PERMITS.try_acquire().context("socket limit reached").map_err(ApiError::unavailable)?;

    Ok(upgrade.on_upgrade(async move |mut socket| {
        let reason = tokio::select! {
            Err(reason) = relay_events(&state, &mut socket) => reason,
            () = state.shutdown.cancelled() => CloseReason::Shutdown,
        };
        let frame = CloseFrame { code: reason.into(), reason: Default::default() };
        // Fails if the client has already gone.
        send_message(&mut socket, Message::Close(Some(frame))).await.ok();
        drop(permit);
    }))
}

async fn relay_events(state: &AppState, socket: &mut WebSocket) -> Result<Infallible, CloseReason> {
    let token = timeout(AUTHENTICATION_TIMEOUT, receive_token(socket))
        .await
        .map_err(|_| CloseReason::AuthenticationTimeout)??;
    let claims = state.session_keys.decode_token(&token)?;
    // Subscribing comes first, so that a revocation right after the check is not missed.
    let mut receiver = state.event_hub.subscribe(claims.user_id).ok_or(CloseReason::TooManySockets)?;
    state.session_loader.load_user(claims.session_id).await?;
    send_message(socket, build_message("ready")).await?;

    let mut ping_timer = interval_at(Instant::now() + PING_INTERVAL, PING_INTERVAL);
    let mut is_awaiting_pong = false;
    loop {
        tokio::select! {
            events = receiver.receive_events() => {
                for event in events {
                    if event == Event::Sessions {
                        state.session_loader.load_user(claims.session_id).await?;
                    } else {
                        send_message(socket, build_message(event.as_str())).await?;
                    }
                }
            }
            message = socket.recv() => match message {
                Some(Ok(_)) => is_awaiting_pong = false,
                Some(Err(_)) | None => return Err(CloseReason::Disconnected),
            },
            _ = ping_timer.tick() => {
                if is_awaiting_pong {
                    return Err(CloseReason::Disconnected);
                }
                is_awaiting_pong = true;
                send_message(socket, Message::Ping(Default::default())).await?;
            }
        }
    }
}

async fn receive_token(socket: &mut WebSocket) -> Result<String, CloseReason> {
    while let Some(Ok(message)) = socket.recv().await {
        if let Message::Text(text) = message {
            let message: AuthenticationMessage = serde_json::from_str(&text).map_err(|_| CloseReason::Unauthorized)?;
            return Ok(message.session_token);
        }
    }
    Err(CloseReason::Disconnected)
}

fn build_message(message_type: &str) -> Message {
    Message::text(json!({ "type": message_type }).to_string())
}

async fn send_message(socket: &mut WebSocket, message: Message) -> Result<(), CloseReason> {
    match timeout(SEND_TIMEOUT, socket.send(message)).await {
        Ok(Ok(())) => Ok(()),
        Ok(Err(_)) | Err(_) => Err(CloseReason::Disconnected),
    }
}
