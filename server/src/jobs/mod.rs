//! Background jobs. They are stored in PostgreSQL, and any instance's worker runs them.

pub mod sweep;
pub mod worker;

use apalis::prelude::TaskBuilder;
use apalis_postgres::queries::push_tasks;
use serde::{Deserialize, Serialize};
use sqlx::PgTransaction;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

const QUEUE_NAME: &str = "vikha";
/// With the worker's backoff, the attempts span the 15 minutes for which a sign-in e-mail is useful.
const MAX_ATTEMPTS: usize = 100;

/// A payload holds only ids, because it stays in the job table for a while after the job has finished.
#[derive(Clone, Deserialize, Serialize)]
pub enum Job {
    SendSignInEmail { request_id: Uuid },
    DeleteOrphanedPhotos,
    ReverifySubscription { subscription_id: String },
}

/// The job exists if and only if `transaction` commits.
pub async fn enqueue_job(transaction: &mut PgTransaction<'_>, job: Job) -> ApiResult<()> {
    let payload = serde_json::to_vec(&job).map_err(ApiError::internal)?;
    // A job wakes the workers only if it is due by the database's clock at the start of the transaction. The default,
    // this process's current time, can be later than that.
    let task = TaskBuilder::new(payload).max_attempts(MAX_ATTEMPTS).run_at_timestamp(0).build();
    push_tasks(&mut **transaction, QUEUE_NAME, vec![task]).await.map_err(ApiError::unavailable)
}
