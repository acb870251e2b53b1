//! The worker that runs jobs, and restarts after a database failure.

use std::time::Duration;

use apalis::layers::retry::HasherRng;
use apalis::layers::retry::backoff::{ExponentialBackoffMaker, MakeBackoff};
use apalis::prelude::{BackendExt, BoxDynError, Data, RetryPolicy, WorkerBuilder, WorkerBuilderExt, WorkerError};
use apalis_postgres::{Config, PostgresStorage};
use futures_util::FutureExt;
use uuid::Uuid;

use super::{Job, MAX_ATTEMPTS, QUEUE_NAME};
use crate::auth::email::send_sign_in_email;
use crate::entitlements::subscriptions::reverify_subscription;
use crate::photos::cleanup::delete_orphaned_photos;
use crate::state::AppState;

const RESTART_DELAY: Duration = Duration::from_secs(1);
/// A notification starts a new job at once; polling finds those whose notification was missed.
const POLL_INTERVAL: Duration = Duration::from_secs(2);
/// Another worker takes over a dead worker's jobs after `MISSED_HEARTBEATS` of these.
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(5);
const MISSED_HEARTBEATS: usize = 3;
const MIN_BACKOFF: Duration = Duration::from_millis(500);
const MAX_BACKOFF: Duration = Duration::from_secs(10);
const BACKOFF_JITTER: f64 = 0.5;

/// Returns after `state.shutdown` is cancelled and the running jobs have finished.
pub async fn supervise_worker(state: AppState) {
    while !state.shutdown.is_cancelled() {
        if let Err(error) = run_worker(&state).await {
            tracing::warn!("job worker stopped and restarts in {RESTART_DELAY:?}: {error:#}");
            tokio::time::sleep(RESTART_DELAY).await;
        }
    }
}

async fn run_worker(state: &AppState) -> anyhow::Result<()> {
    let config =
        Config::default().queue(QUEUE_NAME).heartbeat_interval(HEARTBEAT_INTERVAL).missed_heartbeats(MISSED_HEARTBEATS);
    let backend =
        PostgresStorage::<Job>::new(&state.pool).with_config(config).with_pubsub().poll_with_interval(POLL_INTERVAL);
    let backoff =
        ExponentialBackoffMaker::new(MIN_BACKOFF, MAX_BACKOFF, BACKOFF_JITTER, HasherRng::new())?.make_backoff();
    // A new name on every start, so that the previous worker counts as dead and its jobs are released.
    let worker = WorkerBuilder::new(format!("{QUEUE_NAME}-{}", Uuid::new_v4()))
        .backend(backend)
        .retry(RetryPolicy::retries(MAX_ATTEMPTS).with_backoff(backoff))
        .data(state.clone())
        .build(run_job);
    let shutdown = state.shutdown.clone().cancelled_owned().map(Ok::<(), WorkerError>);
    Ok(tokio::spawn(worker.run_until(shutdown)).await??)
}

async fn run_job(job: Job, state: Data<AppState>) -> Result<(), BoxDynError> {
    let result = match job {
        Job::SendSignInEmail { request_id } => send_sign_in_email(&state, request_id).await,
        Job::DeleteOrphanedPhotos => delete_orphaned_photos(&state).await,
        Job::ReverifySubscription { subscription_id } => reverify_subscription(&state, &subscription_id).await,
    };
    Ok(result.inspect_err(|error| tracing::warn!("job failed: {error:#}"))?)
}
