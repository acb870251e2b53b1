//! Runs the HTTP server and its background tasks until shutdown.

use std::io::{IsTerminal, stderr};
use std::net::SocketAddr;
use std::time::Duration;

use axum::Router;
use axum::serve::ListenerExt;
use sqlx::postgres::PgListener;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tokio::task::JoinSet;
use tokio_util::sync::CancellationToken;
use tracing_subscriber::EnvFilter;

use crate::config::Config;
use crate::database::ensure_migrated;
use crate::jobs::sweep::run_periodic_sweeps;
use crate::jobs::worker::supervise_worker;
use crate::live::listener::{connect_listener, relay_notifications};
use crate::state::{App, AppState, Services};

const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(15);
const DEFAULT_LOG_FILTER: &str = "warn,vikha_server=info";

pub struct Server {
    pub state: AppState,
    notification_listener: PgListener,
}

impl Server {
    pub async fn new(config: Config, services: Services) -> anyhow::Result<Self> {
        ensure_migrated(&services.pool).await?;
        // Listening starts before the content is loaded, so that no change falls between the two.
        let notification_listener = connect_listener(&services.pool).await?;
        Ok(Self { state: App::new(config, services).await?.into(), notification_listener })
    }

    /// Serves `router` until `state.shutdown` is cancelled, then lets running requests and jobs finish.
    pub async fn run(self, tcp_listener: TcpListener, router: Router) -> anyhow::Result<()> {
        let state = self.state;
        // Dropping the set aborts these tasks, which have no work to finish.
        let mut background_tasks = JoinSet::new();
        background_tasks.spawn(relay_notifications(state.clone(), self.notification_listener));
        background_tasks.spawn(run_periodic_sweeps(state.clone()));

        let tcp_listener = tcp_listener.tap_io(|stream| {
            // Fails only for a connection that is already closed.
            stream.set_nodelay(true).ok();
        });
        let http_server = axum::serve(tcp_listener, router.into_make_service_with_connect_info::<SocketAddr>())
            .with_graceful_shutdown(state.shutdown.clone().cancelled_owned());
        let completion = async { tokio::join!(http_server, supervise_worker(state.clone())) };
        let deadline = async {
            state.shutdown.cancelled().await;
            tokio::time::sleep(SHUTDOWN_TIMEOUT).await;
        };
        tokio::select! {
            (result, ()) = completion => result?,
            () = deadline => tracing::warn!("requests or jobs were still running {SHUTDOWN_TIMEOUT:?} after shutdown"),
        }
        Ok(())
    }
}

/// Logs to standard error, filtered by `RUST_LOG`.
pub fn initialize_logging() {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| DEFAULT_LOG_FILTER.into());
    tracing_subscriber::fmt().with_env_filter(filter).with_writer(stderr).with_ansi(stderr().is_terminal()).init();
}

/// Cancels `shutdown` on SIGINT or SIGTERM.
pub fn cancel_on_signal(shutdown: CancellationToken) -> std::io::Result<()> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    tokio::spawn(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
        shutdown.cancel();
    });
    Ok(())
}
