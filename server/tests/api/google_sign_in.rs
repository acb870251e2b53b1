use reqwest::Method;
use serde_json::{Value, json};
use vikha_server::auth::google_client::GoogleProfile;

use crate::support::client::{assert_fields, get_query_parameter};
use crate::support::fixtures::CODE_CHALLENGE;
use crate::test_app::{TestApp, USER_EMAIL};

const GMAIL_ADDRESS: &str = "user@gmail.com";

/// Starts a sign-in, submits the consent page, and returns the callback URL that the provider redirects to.
async fn submit_consent(app: &TestApp, decision: &str, email: &str) -> String {
    let start = app.guest.get(&format!("/auth/google/start?codeChallenge={CODE_CHALLENGE}&language=uk")).await;
    let form = format!("decision={decision}&email={email}");
    let content_type = "application/x-www-form-urlencoded";
    let consent = app.guest.send_body(Method::POST, start.get_header("location"), content_type, form).await;
    consent.get_header("location").to_owned()
}

async fn get_redirect_target(app: &TestApp, url: &str) -> String {
    app.guest.get(url).await.expect_status(303).get_header("location").to_owned()
}

/// Returns the URL at which the browser returns to the app.
pub async fn run_google_flow(app: &TestApp, decision: &str, email: &str) -> String {
    get_redirect_target(app, &submit_consent(app, decision, email).await).await
}

/// Returns the signed-in user.
async fn sign_in_with_google(app: &TestApp, email: &str) -> Value {
    let link_token = get_query_parameter(&run_google_flow(app, "continue", email).await, "linkToken");
    app.guest.verify_link(&link_token).await.expect_json(200)["user"].take()
}

#[tokio::test]
async fn first_sign_in_creates_an_account() {
    let app = TestApp::start().await;
    let user = sign_in_with_google(&app, GMAIL_ADDRESS).await;
    assert_fields(&user, json!({ "email": GMAIL_ADDRESS, "language": "uk", "displayName": null }));
}

#[tokio::test]
async fn gmail_and_workspace_addresses_join_the_existing_account() {
    let app = TestApp::start().await;
    for address in [GMAIL_ADDRESS, "user@workspace.example"] {
        let expected = app.sign_in(address).await.get_json("/me").await;
        assert_eq!(sign_in_with_google(&app, address).await, expected);
    }
}

#[tokio::test]
async fn address_hosted_elsewhere_is_not_an_identity() {
    let (app, email_user) = TestApp::start_with_user().await;
    let google_user = sign_in_with_google(&app, USER_EMAIL).await;
    assert_eq!(google_user["email"], Value::Null);
    assert_ne!(google_user["id"], email_user.get_json("/me").await["id"]);
}

#[test]
fn unverified_workspace_address_is_not_an_identity() {
    let claims = json!({ "sub": "1", "email": USER_EMAIL, "email_verified": false, "hd": "example.com" });
    assert_eq!(serde_json::from_value::<GoogleProfile>(claims).unwrap().get_authoritative_email(), None);
}

#[tokio::test]
async fn returning_user_is_identified_by_subject() {
    let app = TestApp::start().await;
    let expected = sign_in_with_google(&app, USER_EMAIL).await;
    assert_eq!(sign_in_with_google(&app, USER_EMAIL).await, expected);
}

#[tokio::test]
async fn refusal_and_provider_failure_return_to_the_app_with_an_error() {
    let app = TestApp::start().await;
    assert_eq!(run_google_flow(&app, "deny", "").await, "vikha://auth/callback?error=access_denied");
    assert_eq!(run_google_flow(&app, "fail", "").await, "vikha://auth/callback?error=provider_failed");
}

#[tokio::test]
async fn callback_with_a_wrong_state_gives_no_token() {
    let app = TestApp::start().await;
    let callback_url = submit_consent(&app, "continue", GMAIL_ADDRESS).await.replace("state=", "state=x");
    assert_eq!(get_redirect_target(&app, &callback_url).await, "vikha://auth/callback?error=provider_failed");
}

#[tokio::test]
async fn unconfigured_redirect_address_is_refused() {
    let app = TestApp::start().await;
    let path = format!("/auth/google/start?codeChallenge={CODE_CHALLENGE}&redirectUri=other-app://auth/callback");
    app.guest.get(&path).await.expect_problem(400, "invalid_request");
}

#[tokio::test]
async fn provider_is_listed_when_configured() {
    let app = TestApp::start().await;
    assert_eq!(app.guest.get_json("/auth/providers").await, json!({ "google": true }));
}

#[tokio::test]
async fn provider_is_absent_when_not_configured() {
    let app = TestApp::start_with(|_, services| services.google = None).await;
    assert_eq!(app.guest.get_json("/auth/providers").await, json!({ "google": false }));
    app.guest.get(&format!("/auth/google/start?codeChallenge={CODE_CHALLENGE}")).await.expect_problem(404, "not_found");
}
