//! CPU-bound work, kept off the async threads.

use std::sync::LazyLock;

use tokio::runtime::{Builder, Runtime};
use tokio::sync::Semaphore;

use crate::error::{ApiError, ApiResult};

const THREAD_COUNT: usize = 2;

/// A fixed set of threads. The allocator retains freed memory per thread, so work with large buffers takes several
/// times as much memory on the growing pool behind `spawn_blocking`.
pub struct BlockingPool {
    runtime: LazyLock<Runtime>,
    /// Work waits here and not in the runtime's queue, so that it is dropped with its request.
    permits: Semaphore,
}

impl BlockingPool {
    pub const fn new() -> Self {
        Self { runtime: LazyLock::new(build_runtime), permits: Semaphore::const_new(THREAD_COUNT) }
    }

    pub async fn run_task<T: Send + 'static>(&'static self, task: impl FnOnce() -> T + Send + 'static) -> ApiResult<T> {
        let permit = self.permits.acquire().await.map_err(ApiError::internal)?;
        let handle = self.runtime.spawn(async move {
            // The task continues if the request is dropped, so the permit belongs to it.
            let _permit = permit;
            task()
        });
        handle.await.map_err(ApiError::internal)
    }
}

fn build_runtime() -> Runtime {
    Builder::new_multi_thread().worker_threads(THREAD_COUNT).build().expect("a runtime without I/O opens no resource")
}
