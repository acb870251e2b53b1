//! Periodic maintenance. Every step is idempotent, so all instances run it without coordination.

use std::time::Duration;

use sqlx::PgPool;

use crate::entitlements::subscriptions::schedule_reverifications;
use crate::photos::cleanup::delete_orphaned_photos;
use crate::state::AppState;

const SWEEP_INTERVAL: Duration = Duration::from_secs(60);

pub async fn run_periodic_sweeps(state: AppState) {
    loop {
        tokio::time::sleep(SWEEP_INTERVAL).await;
        if let Err(error) = run_sweep(&state).await {
            tracing::warn!("sweep failed: {error:#}");
        }
    }
}

pub async fn run_sweep(state: &AppState) -> anyhow::Result<()> {
    state.request_limiter.retain_recent();
    state.event_hub.remove_idle_channels();
    delete_expired_rows(&state.pool).await?;
    schedule_reverifications(&state.pool).await?;
    // Finds abandoned uploads, and what a job left behind during a storage outage longer than its retries.
    delete_orphaned_photos(state).await
}

async fn delete_expired_rows(pool: &PgPool) -> sqlx::Result<()> {
    let statements = [
        sqlx::query!("DELETE FROM sessions WHERE expires_at < now()"),
        sqlx::query!("DELETE FROM sign_in_requests WHERE expires_at < now()"),
        sqlx::query!("DELETE FROM google_authorizations WHERE expires_at < now()"),
        sqlx::query!("DELETE FROM rate_limit_windows WHERE expires_at < now()"),
        sqlx::query!("DELETE FROM share_links WHERE revoked_at < now() - interval '30 days'"),
        // A worker's heartbeat fails if a job that it still tracks has been deleted, hence the delay.
        sqlx::query!(
            "DELETE FROM apalis.jobs
             WHERE done_at < now() - interval '1 minute'
                 AND (status IN ('Done', 'Killed') OR (status = 'Failed' AND attempts >= max_attempts))"
        ),
        sqlx::query!(
            "DELETE FROM apalis.workers
             WHERE last_seen < now() - interval '1 hour'
                 AND NOT EXISTS (SELECT FROM apalis.jobs WHERE lock_by = workers.id)"
        ),
    ];
    for statement in statements {
        statement.execute(pool).await?;
    }
    Ok(())
}
