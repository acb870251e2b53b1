use tokio::sync::Semaphore;

use crate::error::{ApiError, ApiResult};

/// Runs CPU-bound `work` off the async threads, once one of `permits` is free.
pub async fn run_blocking<T: Send + 'static>(
    permits: &'static Semaphore,
    work: impl FnOnce() -> T + Send + 'static,
) -> ApiResult<T> {
    let permit = permits.acquire().await.map_err(ApiError::internal)?;
    let task = tokio::task::spawn_blocking(move || {
        // The work continues if the request is dropped, so the permit belongs to it.
        let _permit = permit;
        work()
    });
    task.await.map_err(ApiError::internal)
}
