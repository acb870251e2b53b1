//! What the server needs from an app store.

use chrono::{DateTime, Utc};
use futures_util::future::BoxFuture;
use serde::{Deserialize, Serialize};

use crate::error::{ApiError, ProblemCode};

#[derive(Clone, Copy, Deserialize, Serialize, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
pub enum SubscriptionStatus {
    Active,
    /// A renewal payment failed and the store is retrying it.
    Grace,
    /// Ended, refunded or revoked.
    Expired,
}

/// A subscription's state, as the store reported it at `issued_at`.
#[derive(Clone, Deserialize, Serialize)]
pub struct Subscription {
    /// Stays the same across renewals and plan changes.
    pub id: String,
    pub product_id: String,
    pub status: SubscriptionStatus,
    /// The end of the paid period, or of the grace period.
    pub expires_at: DateTime<Utc>,
    pub will_renew: bool,
    pub issued_at: DateTime<Utc>,
}

#[derive(Debug, thiserror::Error)]
pub enum VerificationError {
    /// The store's final answer; the app discards the receipt.
    #[error("store does not recognize the receipt or subscription")]
    Invalid,
    /// No answer; the app keeps the receipt and retries.
    #[error("store is unavailable: {0:#}")]
    Unavailable(anyhow::Error),
}

pub type Verification<'a> = BoxFuture<'a, Result<Subscription, VerificationError>>;

pub trait ReceiptVerifier: Send + Sync {
    fn verify_receipt<'a>(&'a self, receipt: &'a str) -> Verification<'a>;

    /// Returns the latest state of a subscription that `verify_receipt` returned earlier.
    fn fetch_subscription<'a>(&'a self, subscription_id: &'a str) -> Verification<'a>;
}

/// The verifier of a server that is connected to no store: it refuses every receipt.
pub struct RejectingVerifier;

impl ReceiptVerifier for RejectingVerifier {
    fn verify_receipt<'a>(&'a self, _: &'a str) -> Verification<'a> {
        Box::pin(async { Err(VerificationError::Invalid) })
    }

    fn fetch_subscription<'a>(&'a self, _: &'a str) -> Verification<'a> {
        Box::pin(async { Err(VerificationError::Invalid) })
    }
}

impl From<VerificationError> for ApiError {
    fn from(error: VerificationError) -> Self {
        match error {
            VerificationError::Invalid => Self::new(ProblemCode::ReceiptInvalid, "store does not recognize receipt"),
            VerificationError::Unavailable(_) => Self::unavailable(error),
        }
    }
}
