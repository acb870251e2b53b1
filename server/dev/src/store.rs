//! A fake app store: `POST /dev/receipts` issues receipts, and its `ReceiptVerifier` accepts them.

use std::collections::HashMap;
use std::sync::Arc;

use axum::Router;
use axum::extract::State;
use axum::routing::post;
use chrono::{DateTime, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use tokio::sync::Mutex;
use uuid::Uuid;
use vikha_server::entitlements::verifier::{
    ReceiptVerifier, Subscription, SubscriptionStatus, Verification, VerificationError,
};
use vikha_server::error::{ApiError, ApiResult};
use vikha_server::http::extract::Json;

const PLAN_IDS: [&str; 2] = ["monthly", "yearly"];

#[derive(Clone, Copy, Deserialize)]
#[serde(rename_all = "lowercase")]
enum ReceiptStatus {
    Active,
    Grace,
    Expired,
    Refunded,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ReceiptRequest {
    plan_id: String,
    status: ReceiptStatus,
    expires_at: DateTime<Utc>,
    /// Without it, the receipt starts a new subscription.
    subscription_id: Option<String>,
    will_renew: Option<bool>,
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
struct IssuedReceipt {
    receipt: String,
    subscription_id: String,
}

/// A receipt is its subscription's state, signed, so it stays valid across restarts of the dev server.
pub struct FakeStore {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    subscriptions: Mutex<HashMap<String, Subscription>>,
}

impl FakeStore {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            subscriptions: Mutex::default(),
        })
    }
}

impl ReceiptVerifier for FakeStore {
    fn verify_receipt<'a>(&'a self, receipt: &'a str) -> Verification<'a> {
        let mut validation = Validation::new(Algorithm::HS256);
        validation.required_spec_claims.clear();
        let decoded = jsonwebtoken::decode(receipt, &self.decoding_key, &validation);
        Box::pin(async { decoded.map(|token| token.claims).map_err(|_| VerificationError::Invalid) })
    }

    fn fetch_subscription<'a>(&'a self, subscription_id: &'a str) -> Verification<'a> {
        Box::pin(async {
            self.subscriptions.lock().await.get(subscription_id).cloned().ok_or(VerificationError::Invalid)
        })
    }
}

pub fn build_router(store: Arc<FakeStore>) -> Router {
    Router::new().route("/dev/receipts", post(issue_receipt)).with_state(store)
}

async fn issue_receipt(
    State(store): State<Arc<FakeStore>>,
    Json(body): Json<ReceiptRequest>,
) -> ApiResult<Json<IssuedReceipt>> {
    if !PLAN_IDS.contains(&body.plan_id.as_str()) {
        return Err(ApiError::invalid_request(format!("planId must be one of {PLAN_IDS:?}")));
    }
    let now = Utc::now();
    let (status, expires_at) = match body.status {
        ReceiptStatus::Active => (SubscriptionStatus::Active, body.expires_at),
        ReceiptStatus::Grace => (SubscriptionStatus::Grace, body.expires_at),
        ReceiptStatus::Expired | ReceiptStatus::Refunded => (SubscriptionStatus::Expired, body.expires_at.min(now)),
    };
    let subscription_id = body.subscription_id.unwrap_or_else(|| Uuid::new_v4().to_string());
    let subscription = Subscription {
        id: subscription_id.clone(),
        product_id: body.plan_id,
        status,
        expires_at,
        will_renew: body.will_renew.unwrap_or(true),
        issued_at: now,
    };
    let receipt = jsonwebtoken::encode(&Header::new(Algorithm::HS256), &subscription, &store.encoding_key)
        .map_err(ApiError::internal)?;
    store.subscriptions.lock().await.insert(subscription_id.clone(), subscription);
    Ok(Json(IssuedReceipt { receipt, subscription_id }))
}
