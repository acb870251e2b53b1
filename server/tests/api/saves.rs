use serde_json::json;
use vikha_server::tokens::generate_token;

use crate::support::client::{Client, TestResponse, assert_fields};
use crate::test_app::TestApp;

async fn save_forum(user: &Client, query: &str) -> TestResponse {
    user.post(&format!("/saves?{query}"), &json!({ "placeId": "forum" })).await
}

#[tokio::test]
async fn locked_place_can_be_saved() {
    let (_app, user) = TestApp::start_with_user().await;
    let save = user.post("/saves", &json!({ "placeId": "ravenna" })).await.expect_json(200);
    assert_fields(&save, json!({ "placeId": "ravenna", "version": 1, "deleted": false }));
}

#[tokio::test]
async fn repeated_save_changes_nothing() {
    let (_app, user) = TestApp::start_with_user().await;
    let expected = save_forum(&user, "version=0").await.expect_json(200);
    assert_eq!(save_forum(&user, "version=0").await.expect_json(200), expected);
}

#[tokio::test]
async fn repeated_removal_changes_nothing() {
    let (_app, user) = TestApp::start_with_user().await;
    save_forum(&user, "").await.expect_status(200);
    for _ in 0..2 {
        let save = user.delete("/saves/forum?version=1").await.expect_json(200);
        assert_fields(&save, json!({ "version": 2, "deleted": true }));
    }
}

#[tokio::test]
async fn removing_a_place_that_was_never_saved_stores_nothing() {
    let (_app, user) = TestApp::start_with_user().await;
    assert_fields(&user.delete("/saves/forum").await.expect_json(200), json!({ "version": 0, "deleted": true }));
    assert_fields(&user.get_json("/sync").await, json!({ "saves": [], "cursor": 0 }));
}

#[tokio::test]
async fn stale_save_does_not_undo_a_newer_removal() {
    let (_app, user) = TestApp::start_with_user().await;
    save_forum(&user, "").await.expect_status(200);
    let removed = user.delete("/saves/forum").await.expect_json(200);
    assert_eq!(save_forum(&user, "version=0").await.expect_problem(409, "version_conflict")["save"], removed);
}

#[tokio::test]
async fn stale_removal_does_not_undo_a_newer_save() {
    let (_app, user) = TestApp::start_with_user().await;
    save_forum(&user, "").await.expect_status(200);
    user.delete("/saves/forum").await.expect_status(200);
    let saved_again = save_forum(&user, "version=2").await.expect_json(200);
    assert_eq!(
        user.delete("/saves/forum?version=1").await.expect_problem(409, "version_conflict")["save"],
        saved_again
    );
}

#[tokio::test]
async fn unknown_place_is_refused_whatever_the_length_of_its_id() {
    let (_app, user) = TestApp::start_with_user().await;
    for length in [0, 10, 10_000] {
        user.post("/saves", &json!({ "placeId": generate_token(length) })).await.expect_problem(404, "place_not_found");
    }
}
