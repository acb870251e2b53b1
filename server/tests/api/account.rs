use serde_json::json;
use vikha_server::account::command::{AccountCommand, run_account_command};

use crate::support::client::assert_fields;
use crate::support::wait_until;
use crate::test_app::{TestApp, USER_EMAIL};

async fn run_delete_command(app: &TestApp, email: &str) -> anyhow::Result<String> {
    run_account_command(&app.state.pool, AccountCommand::Delete { email: email.to_owned() }).await
}

#[tokio::test]
async fn update_changes_only_the_sent_fields() {
    let (_app, user) = TestApp::start_with_user().await;
    user.patch("/me", &json!({ "displayName": "  Мандрівник " })).await.expect_status(200);
    user.patch("/me", &json!({ "language": "uk" })).await.expect_status(200);
    assert_fields(&user.get_json("/me").await, json!({ "displayName": "Мандрівник", "language": "uk" }));
}

#[tokio::test]
async fn null_or_blank_removes_the_display_name() {
    let (_app, user) = TestApp::start_with_user().await;
    for display_name in [json!(null), json!(" ")] {
        user.patch("/me", &json!({ "displayName": "Traveller" })).await.expect_status(200);
        let profile = user.patch("/me", &json!({ "displayName": display_name })).await.expect_json(200);
        assert_fields(&profile, json!({ "displayName": null }));
    }
}

#[tokio::test]
async fn display_name_is_limited_to_50_code_points() {
    let (_app, user) = TestApp::start_with_user().await;
    user.patch("/me", &json!({ "displayName": "🏰".repeat(50) })).await.expect_status(200);
    user.patch("/me", &json!({ "displayName": "a".repeat(51) })).await.expect_problem(400, "invalid_request");
}

#[tokio::test]
async fn deletion_ends_every_session_at_once() {
    let (app, user) = TestApp::start_with_user().await;
    let second_device = app.sign_in(USER_EMAIL).await;
    user.delete("/me").await.expect_status(204);
    second_device.get("/me").await.expect_problem(401, "unauthorized");
}

#[tokio::test]
async fn deletion_leaves_no_row_about_the_user() {
    let app = TestApp::start().await;
    let user = app.sign_in_persona("lapsed").await;
    user.post("/saves", &json!({ "placeId": "ostia" })).await.expect_status(200);
    user.create_share_link().await;
    app.request_email("lapsed@example.com").await;
    let populated_tables_sql = "SELECT 'users' FROM users UNION SELECT 'sessions' FROM sessions
        UNION SELECT 'visits' FROM visits UNION SELECT 'saved_places' FROM saved_places
        UNION SELECT 'share_links' FROM share_links UNION SELECT 'entitlements' FROM entitlements
        UNION SELECT 'sign_in_requests' FROM sign_in_requests";
    assert_eq!(app.query_strings(populated_tables_sql).await.len(), 7);

    user.delete("/me").await.expect_status(204);
    assert_eq!(app.query_strings(populated_tables_sql).await, Vec::<String>::new());
}

#[tokio::test]
async fn deletion_removes_only_that_accounts_photos() {
    let (app, user) = TestApp::start_with_user().await;
    let other_user = app.sign_in("other@example.com").await;
    user.create_visit_with_photo(json!({})).await;
    let other_visit = other_user.create_visit_with_photo(json!({})).await;

    user.delete("/me").await.expect_status(204);
    wait_until(async || app.query_strings("SELECT object_key FROM orphaned_photos").await.is_empty()).await;
    assert_eq!(app.count_photo_objects().await, 1);
    app.guest.get(&other_user.get_photo_url(&other_visit).await).await.expect_status(200);
}

#[tokio::test]
async fn delete_command_removes_only_the_named_account_and_its_photos() {
    let (app, user) = TestApp::start_with_user().await;
    app.sign_in("other@example.com").await;
    user.create_visit_with_photo(json!({})).await;

    run_delete_command(&app, &format!(" {} ", USER_EMAIL.to_uppercase())).await.unwrap();
    assert_eq!(app.query_strings("SELECT email FROM users").await, ["other@example.com"]);
    wait_until(async || app.count_photo_objects().await == 0).await;
}

#[tokio::test]
async fn delete_command_rejects_an_unknown_address() {
    let app = TestApp::start().await;
    let error = run_delete_command(&app, "nobody@example.com").await.unwrap_err();
    assert!(error.to_string().contains("no account has the e-mail address"), "{error}");
}

#[tokio::test]
async fn photo_removal_is_retried_while_storage_is_down() {
    let (app, user) = TestApp::start_with_user().await;
    user.create_visit_with_photo(json!({})).await;

    app.backend.storage_outage.start();
    user.delete("/me").await.expect_status(204);
    app.backend.storage_outage.end_after_failures(4).await;
    wait_until(async || app.count_photo_objects().await == 0).await;
}

#[tokio::test]
async fn legal_pages_are_served_in_the_requested_language() {
    let app = TestApp::start().await;
    for path in ["/privacy", "/terms", "/account-deletion"] {
        let page = app.guest.get(&format!("{path}?lang=uk")).await.expect_status(200).to_text();
        assert!(page.contains(r#"<html lang="uk""#) && page.contains("contact@example.com"), "{path}");
    }
}
