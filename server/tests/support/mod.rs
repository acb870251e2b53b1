//! What the API tests and the integration tests share.

pub mod client;
pub mod fixtures;

use std::time::Duration;

/// Reached only by a failing test.
pub const WAIT_TIMEOUT: Duration = Duration::from_secs(60);
const POLL_INTERVAL: Duration = Duration::from_millis(25);

/// Polls until `probe` returns a value.
pub async fn wait_for<T>(mut probe: impl AsyncFnMut() -> Option<T>) -> T {
    let polling = async {
        loop {
            if let Some(value) = probe().await {
                return value;
            }
            tokio::time::sleep(POLL_INTERVAL).await;
        }
    };
    tokio::time::timeout(WAIT_TIMEOUT, polling).await.expect("condition was not met within WAIT_TIMEOUT")
}

pub async fn wait_until(mut condition: impl AsyncFnMut() -> bool) {
    wait_for(async || condition().await.then_some(())).await;
}
