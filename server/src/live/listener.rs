//! Turns PostgreSQL notifications into socket events and content reloads.

use std::convert::Infallible;
use std::time::Duration;

use anyhow::Context;
use sqlx::postgres::PgListener;
use sqlx::{Executor, PgPool};
use tokio::sync::Notify;
use tokio::time::{sleep, timeout};
use uuid::Uuid;

use super::hub::Event;
use crate::catalog::load::load_snapshot;
use crate::state::AppState;

const CONTENT_CHANNEL: &str = "content_changed";
const USER_CHANNEL: &str = "user_changed";
const RETRY_DELAY: Duration = Duration::from_millis(500);
/// A connection that is cut without a reset looks idle, so an idle one is probed.
const PROBE_INTERVAL: Duration = Duration::from_secs(10);

pub async fn connect_listener(pool: &PgPool) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect_with(pool).await?;
    listener.eager_reconnect(false);
    listener.listen_all([CONTENT_CHANNEL, USER_CHANNEL]).await?;
    Ok(listener)
}

pub async fn relay_notifications(state: AppState, listener: PgListener) {
    // Reloads run beside the listener, so they delay no user's event, and a burst of edits causes few of them.
    let reload_signal = Notify::new();
    tokio::join!(supervise_listener(&state, listener, &reload_signal), reload_on_signal(&state, &reload_signal));
}

async fn supervise_listener(state: &AppState, mut listener: PgListener, reload_signal: &Notify) {
    loop {
        let Err(error) = receive_notifications(state, listener, reload_signal).await;
        tracing::warn!("notification listener reconnects: {error:#}");
        listener = loop {
            match connect_listener(&state.pool).await {
                Ok(listener) => break listener,
                Err(_) => sleep(RETRY_DELAY).await,
            }
        };
        // PostgreSQL keeps no notifications for a disconnected listener, so anything may have changed.
        reload_signal.notify_one();
        for event in Event::ALL {
            state.event_hub.notify_all_users(event);
        }
    }
}

async fn receive_notifications(
    state: &AppState,
    mut listener: PgListener,
    reload_signal: &Notify,
) -> anyhow::Result<Infallible> {
    loop {
        let Ok(received) = timeout(PROBE_INTERVAL, listener.try_recv()).await else {
            timeout(PROBE_INTERVAL, listener.execute("SELECT 1")).await??;
            continue;
        };
        let notification = received?.context("connection was closed")?;
        if notification.channel() == CONTENT_CHANNEL {
            reload_signal.notify_one();
        } else if let Some((user_id, event)) = parse_user_event(notification.payload()) {
            state.event_hub.notify_user(user_id, event);
        }
    }
}

fn parse_user_event(payload: &str) -> Option<(Uuid, Event)> {
    let (user_id, name) = payload.split_once(' ')?;
    Some((user_id.parse().ok()?, Event::ALL.into_iter().find(|event| event.as_str() == name)?))
}

async fn reload_on_signal(state: &AppState, reload_signal: &Notify) {
    loop {
        reload_signal.notified().await;
        match load_snapshot(&state.pool).await {
            Ok(snapshot) => {
                state.snapshot.store(snapshot.into());
                state.event_hub.notify_all_users(Event::Catalog);
                tracing::info!("content reloaded");
            }
            Err(error) => {
                tracing::warn!("content reload failed and is retried: {error}");
                sleep(RETRY_DELAY).await;
                reload_signal.notify_one();
            }
        }
    }
}
