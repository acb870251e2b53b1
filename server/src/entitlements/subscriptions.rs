//! Keeps the stored state of store subscriptions current.

use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use super::verifier::{Subscription, SubscriptionStatus};
use crate::error::{ApiError, ApiResult, ProblemCode};
use crate::jobs::{Job, enqueue_job};
use crate::state::AppState;

/// Attaches the subscription to the first account that presents it, and updates it afterwards.
pub async fn record_subscription(
    connection: &mut PgConnection,
    user_id: Uuid,
    subscription: &Subscription,
) -> ApiResult<()> {
    let owner_id = sqlx::query_scalar!(
        "INSERT INTO entitlements (user_id, subscription_id, product_id, status, expires_at, will_renew, issued_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (subscription_id) DO UPDATE SET user_id = entitlements.user_id
         RETURNING user_id",
        user_id,
        subscription.id,
        subscription.product_id,
        subscription.status as SubscriptionStatus,
        subscription.expires_at,
        subscription.will_renew,
        subscription.issued_at,
    )
    .fetch_one(&mut *connection)
    .await?;
    if owner_id != user_id {
        return Err(ApiError::new(ProblemCode::SubscriptionInUse, "subscription belongs to another account"));
    }
    Ok(update_subscription(connection, subscription).await?)
}

/// Ignores a state older than the stored one, which could shorten a renewed period or undo a refund.
async fn update_subscription(executor: impl PgExecutor<'_>, subscription: &Subscription) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE entitlements SET issued_at = $2, product_id = $3, status = $4, expires_at = $5, will_renew = $6
         WHERE subscription_id = $1 AND issued_at < $2",
        subscription.id,
        subscription.issued_at,
        subscription.product_id,
        subscription.status as SubscriptionStatus,
        subscription.expires_at,
        subscription.will_renew,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Enqueues a check every 10 minutes from an hour before expiry, then at growing intervals for the 60 days during
/// which stores retry a failed payment.
pub async fn schedule_reverifications(pool: &PgPool) -> ApiResult<()> {
    let mut transaction = pool.begin().await?;
    let subscription_ids = sqlx::query_scalar!(
        r#"UPDATE entitlements SET checked_at = now()
           WHERE subscription_id IS NOT NULL
               AND expires_at BETWEEN now() - interval '60 days' AND now() + interval '1 hour'
               AND checked_at < now() - greatest(interval '10 minutes', (now() - expires_at) / 4)
           RETURNING subscription_id AS "subscription_id!""#,
    )
    .fetch_all(&mut *transaction)
    .await?;
    for subscription_id in subscription_ids {
        enqueue_job(&mut transaction, Job::ReverifySubscription { subscription_id }).await?;
    }
    Ok(transaction.commit().await?)
}

pub async fn reverify_subscription(state: &AppState, subscription_id: &str) -> anyhow::Result<()> {
    match state.receipt_verifier.fetch_subscription(subscription_id).await {
        Ok(subscription) => update_subscription(&state.pool, &subscription).await?,
        // The stored state stays as it is, and `schedule_reverifications` enqueues the next check.
        Err(error) => tracing::warn!("subscription re-verification failed: {error}"),
    }
    Ok(())
}
