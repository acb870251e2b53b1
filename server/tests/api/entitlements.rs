use std::sync::Arc;

use anyhow::anyhow;
use chrono::{TimeDelta, Utc};
use serde_json::{Value, json};
use vikha_server::entitlements::grants::{EntitlementCommand, run_entitlement_command};
use vikha_server::entitlements::verifier::{ReceiptVerifier, RejectingVerifier, Verification, VerificationError};
use vikha_server::jobs::sweep::run_sweep;

use crate::support::client::{Client, TestResponse, assert_fields};
use crate::support::fixtures::merge_fields;
use crate::support::wait_until;
use crate::test_app::{TestApp, USER_EMAIL};

const EXPIRY: &str = "2100-01-01T00:00:00Z";
const LATER_EXPIRY: &str = "2101-01-01T00:00:00Z";

/// Has the fake store issue a receipt, by default for the same active yearly subscription.
pub async fn issue_receipt(client: &Client, overrides: Value) -> Value {
    let purchase = json!({ "planId": "yearly", "status": "active", "expiresAt": EXPIRY, "subscriptionId": "first" });
    client.post("/dev/receipts", &merge_fields(&purchase, overrides)).await.expect_json(200)
}

pub async fn verify_new_receipt(user: &Client, overrides: Value) -> TestResponse {
    user.post("/entitlement/verify", &issue_receipt(user, overrides).await).await
}

async fn get_entitlement(user: &Client) -> Value {
    user.get_json("/me").await["entitlement"].take()
}

async fn grant_premium(app: &TestApp, account: &str) -> anyhow::Result<String> {
    run_entitlement_command(&app.state.pool, EntitlementCommand::Grant { account: account.to_owned(), days: 30 }).await
}

async fn revoke_grant(app: &TestApp) {
    run_entitlement_command(&app.state.pool, EntitlementCommand::Revoke { account: USER_EMAIL.to_owned() })
        .await
        .unwrap();
}

/// Sweeps as if an hour had passed since the last check, and returns the number of checks once all have finished.
async fn run_reverification(app: &TestApp) -> usize {
    app.execute_sql("UPDATE entitlements SET checked_at = checked_at - interval '1 hour'").await;
    run_sweep(&app.state).await.unwrap();
    wait_until(async || app.query_strings("SELECT id FROM apalis.jobs WHERE status <> 'Done'").await.is_empty()).await;
    app.query_strings("SELECT id FROM apalis.jobs").await.len()
}

#[tokio::test]
async fn new_account_has_no_entitlement() {
    let (_app, user) = TestApp::start_with_user().await;
    let expected =
        json!({ "premium": false, "status": "none", "productId": null, "expiresAt": null, "willRenew": false });
    assert_eq!(get_entitlement(&user).await, expected);
}

#[tokio::test]
async fn verifying_a_receipt_grants_premium_idempotently() {
    let (_app, user) = TestApp::start_with_user().await;
    let receipt = issue_receipt(&user, json!({})).await;
    let expected =
        json!({ "premium": true, "status": "active", "productId": "yearly", "expiresAt": EXPIRY, "willRenew": true });
    for _ in 0..2 {
        assert_eq!(user.post("/entitlement/verify", &receipt).await.expect_json(200), expected);
    }
    assert_eq!(get_entitlement(&user).await, expected);
}

#[tokio::test]
async fn content_is_unlocked_only_while_active_or_in_grace_and_unexpired() {
    let (_app, user) = TestApp::start_with_user().await;
    let cases = [
        (json!({ "status": "active" }), "active", true),
        (json!({ "status": "active", "expiresAt": "2020-01-01T00:00:00Z" }), "expired", false),
        (json!({ "status": "grace" }), "grace", true),
        (json!({ "status": "grace", "expiresAt": "2020-01-01T00:00:00Z" }), "expired", false),
        (json!({ "status": "active", "willRenew": false }), "active", true),
        (json!({ "status": "refunded" }), "expired", false),
    ];
    for (purchase, status, premium) in cases {
        let entitlement = verify_new_receipt(&user, purchase).await.expect_json(200);
        assert_fields(&entitlement, json!({ "status": status, "premium": premium }));
        assert_eq!(user.get_json("/places/ravenna").await["locked"], !premium);
    }
}

#[tokio::test]
async fn older_receipt_does_not_shorten_a_renewed_period() {
    let (_app, user) = TestApp::start_with_user().await;
    let older_receipt = issue_receipt(&user, json!({})).await;
    verify_new_receipt(&user, json!({ "expiresAt": LATER_EXPIRY })).await.expect_status(200);
    assert_eq!(user.post("/entitlement/verify", &older_receipt).await.expect_json(200)["expiresAt"], LATER_EXPIRY);
}

#[tokio::test]
async fn older_receipt_does_not_undo_a_refund() {
    let (_app, user) = TestApp::start_with_user().await;
    let older_receipt = issue_receipt(&user, json!({})).await;
    verify_new_receipt(&user, json!({ "status": "refunded" })).await.expect_status(200);
    assert_eq!(user.post("/entitlement/verify", &older_receipt).await.expect_json(200)["premium"], false);
}

#[tokio::test]
async fn expired_subscription_does_not_hide_an_active_one() {
    let (_app, user) = TestApp::start_with_user().await;
    let expected = verify_new_receipt(&user, json!({})).await.expect_json(200);
    let expired_purchase = json!({ "subscriptionId": "second", "planId": "monthly", "status": "expired" });
    assert_eq!(verify_new_receipt(&user, expired_purchase).await.expect_json(200), expected);
}

#[tokio::test]
async fn subscription_belongs_to_one_account_until_that_is_deleted() {
    let (app, user) = TestApp::start_with_user().await;
    let other_user = app.sign_in("other@example.com").await;
    verify_new_receipt(&user, json!({})).await.expect_status(200);
    verify_new_receipt(&other_user, json!({})).await.expect_problem(409, "subscription_in_use");

    user.delete("/me").await.expect_status(204);
    assert_eq!(verify_new_receipt(&other_user, json!({})).await.expect_json(200)["premium"], true);
}

#[tokio::test]
async fn invalid_receipt_leaves_the_entitlement_unchanged() {
    let (_app, user) = TestApp::start_with_user().await;
    let expected = verify_new_receipt(&user, json!({})).await.expect_json(200);
    user.post("/entitlement/verify", &json!({ "receipt": "invalid" })).await.expect_problem(422, "receipt_invalid");
    assert_eq!(get_entitlement(&user).await, expected);
}

#[tokio::test]
async fn production_verifier_refuses_fake_receipts() {
    let app = TestApp::start_with(|_, services| services.receipt_verifier = Arc::new(RejectingVerifier)).await;
    verify_new_receipt(&app.sign_in(USER_EMAIL).await, json!({})).await.expect_problem(422, "receipt_invalid");
}

#[tokio::test]
async fn renewal_is_picked_up_around_expiry_without_the_app() {
    let (app, user) = TestApp::start_with_user().await;
    verify_new_receipt(&user, json!({ "expiresAt": Utc::now() + TimeDelta::minutes(30) })).await.expect_status(200);
    issue_receipt(&user, json!({ "expiresAt": LATER_EXPIRY })).await;

    run_reverification(&app).await;
    assert_eq!(get_entitlement(&user).await["expiresAt"], LATER_EXPIRY);
}

#[tokio::test]
async fn subscription_far_from_expiry_is_not_reverified() {
    let app = TestApp::start().await;
    app.sign_in_persona("subscriber").await;
    assert_eq!(run_reverification(&app).await, 0);
}

struct UnavailableVerifier;

impl ReceiptVerifier for UnavailableVerifier {
    fn verify_receipt<'a>(&'a self, _: &'a str) -> Verification<'a> {
        Box::pin(async { Err(VerificationError::Unavailable(anyhow!("connection refused"))) })
    }

    fn fetch_subscription<'a>(&'a self, subscription_id: &'a str) -> Verification<'a> {
        self.verify_receipt(subscription_id)
    }
}

#[tokio::test]
async fn verifier_outage_changes_nothing() {
    let app = TestApp::start_with(|_, services| services.receipt_verifier = Arc::new(UnavailableVerifier)).await;
    let subscriber = app.sign_in_persona("subscriber").await;
    app.execute_sql("UPDATE entitlements SET expires_at = now() + interval '30 minutes'").await;
    let expected = get_entitlement(&subscriber).await;

    verify_new_receipt(&subscriber, json!({})).await.expect_problem(503, "unavailable");
    assert_eq!(run_reverification(&app).await, 1);
    assert_eq!(get_entitlement(&subscriber).await, expected);
}

#[tokio::test]
async fn grant_gives_premium_until_it_is_revoked() {
    let (app, user) = TestApp::start_with_user().await;
    grant_premium(&app, " User@Example.com").await.unwrap();
    assert_fields(&get_entitlement(&user).await, json!({ "premium": true, "productId": null, "willRenew": false }));

    revoke_grant(&app).await;
    assert_eq!(get_entitlement(&user).await["premium"], false);
}

#[tokio::test]
async fn revoking_a_grant_keeps_a_paid_subscription() {
    let (app, user) = TestApp::start_with_user().await;
    let expected = verify_new_receipt(&user, json!({})).await.expect_json(200);
    grant_premium(&app, USER_EMAIL).await.unwrap();
    revoke_grant(&app).await;
    assert_eq!(get_entitlement(&user).await, expected);
}

#[tokio::test]
async fn grant_to_an_unknown_account_names_the_cause() {
    let app = TestApp::start().await;
    let error = grant_premium(&app, USER_EMAIL).await.unwrap_err();
    assert_eq!(error.to_string(), "no account has the e-mail address or id user@example.com");
}
