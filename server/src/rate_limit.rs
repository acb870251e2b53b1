//! Rate limits that hold across instances, as fixed windows in PostgreSQL.

use chrono::{TimeDelta, Utc};
use sqlx::PgExecutor;

use crate::error::{ApiError, ApiResult};
use crate::tokens::hash_token;

pub struct RateLimit {
    pub name: &'static str,
    pub max_hits: i32,
    pub window: TimeDelta,
}

impl RateLimit {
    /// Counts one hit by `subject`, and fails with `rate_limited` if it exceeds the limit.
    pub async fn record_hit(&self, executor: impl PgExecutor<'_>, subject: &str) -> ApiResult<()> {
        let window = sqlx::query!(
            "INSERT INTO rate_limit_windows AS stored (key_hash, hit_count, expires_at) VALUES ($1, 1, $2)
             ON CONFLICT (key_hash) DO UPDATE SET
                 hit_count = CASE WHEN stored.expires_at > now() THEN stored.hit_count + 1 ELSE 1 END,
                 expires_at = CASE WHEN stored.expires_at > now() THEN stored.expires_at ELSE $2 END
             RETURNING hit_count, expires_at",
            self.hash_key(subject),
            Utc::now() + self.window,
        )
        .fetch_one(executor)
        .await?;
        if window.hit_count > self.max_hits {
            return Err(ApiError::rate_limited((window.expires_at - Utc::now()).to_std().unwrap_or_default()));
        }
        Ok(())
    }

    pub async fn reset_hits(&self, executor: impl PgExecutor<'_>, subject: &str) -> sqlx::Result<()> {
        sqlx::query!("DELETE FROM rate_limit_windows WHERE key_hash = $1", self.hash_key(subject))
            .execute(executor)
            .await?;
        Ok(())
    }

    fn hash_key(&self, subject: &str) -> Vec<u8> {
        hash_token(&format!("{} {subject}", self.name))
    }
}
