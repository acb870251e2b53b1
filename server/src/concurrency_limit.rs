//! Limits on long requests that hold memory, such that one account cannot take all of an instance's capacity.

use std::collections::HashMap;
use std::sync::{Arc, Mutex, PoisonError};
use std::time::Duration;

use anyhow::Context;
use tokio::sync::{AcquireError, OwnedSemaphorePermit, Semaphore};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

const MAX_PERMITS_PER_USER: usize = 3;

pub struct ConcurrencyLimit {
    queue_timeout: Duration,
    instance_semaphore: Arc<Semaphore>,
    user_semaphores: Mutex<HashMap<Uuid, Arc<Semaphore>>>,
}

/// Released when dropped.
pub struct Permit {
    _user_permit: OwnedSemaphorePermit,
    _instance_permit: OwnedSemaphorePermit,
}

impl ConcurrencyLimit {
    pub fn new(permit_count: usize, queue_timeout: Duration) -> Self {
        Self {
            queue_timeout,
            instance_semaphore: Semaphore::new(permit_count).into(),
            user_semaphores: Mutex::default(),
        }
    }

    /// Fails with `unavailable` if no permit is free within `queue_timeout`.
    pub async fn acquire_permit(&self, user_id: Uuid) -> ApiResult<Permit> {
        let result = tokio::time::timeout(self.queue_timeout, self.wait_for_permit(user_id)).await;
        result.context("concurrency limit reached").map_err(ApiError::unavailable)?.map_err(ApiError::internal)
    }

    async fn wait_for_permit(&self, user_id: Uuid) -> Result<Permit, AcquireError> {
        Ok(Permit {
            _user_permit: self.get_user_semaphore(user_id).acquire_owned().await?,
            _instance_permit: self.instance_semaphore.clone().acquire_owned().await?,
        })
    }

    fn get_user_semaphore(&self, user_id: Uuid) -> Arc<Semaphore> {
        let mut semaphores = self.user_semaphores.lock().unwrap_or_else(PoisonError::into_inner);
        // Each running or waiting request holds a reference.
        semaphores.retain(|_, semaphore| Arc::strong_count(semaphore) > 1);
        semaphores.entry(user_id).or_insert_with(|| Semaphore::new(MAX_PERMITS_PER_USER).into()).clone()
    }
}

#[cfg(test)]
mod tests {
    use futures_util::future::try_join_all;

    use super::*;
    use crate::error::ProblemCode;

    async fn get_error_code(limit: &ConcurrencyLimit, user_id: Uuid) -> Option<ProblemCode> {
        limit.acquire_permit(user_id).await.err().map(|error| error.code())
    }

    #[tokio::test]
    async fn one_user_cannot_take_every_permit() {
        let (limit, user_id) = (ConcurrencyLimit::new(MAX_PERMITS_PER_USER + 1, Duration::ZERO), Uuid::new_v4());
        let _permits = try_join_all((0..MAX_PERMITS_PER_USER).map(|_| limit.acquire_permit(user_id))).await.unwrap();

        assert_eq!(get_error_code(&limit, user_id).await, Some(ProblemCode::Unavailable));
        assert_eq!(get_error_code(&limit, Uuid::new_v4()).await, None);
    }

    #[tokio::test]
    async fn full_instance_refuses_every_user_until_a_permit_is_dropped() {
        let limit = ConcurrencyLimit::new(1, Duration::ZERO);
        let permit = limit.acquire_permit(Uuid::new_v4()).await.unwrap();
        assert_eq!(get_error_code(&limit, Uuid::new_v4()).await, Some(ProblemCode::Unavailable));

        drop(permit);
        assert_eq!(get_error_code(&limit, Uuid::new_v4()).await, None);
    }
}
