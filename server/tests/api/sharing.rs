use serde_json::{Value, json};

use crate::support::client::{Client, get_string};
use crate::test_app::{TestApp, USER_EMAIL};

async fn get_share_page(reader: &Client, owner: &Client) -> String {
    reader.get(get_string(&owner.create_share_link().await, "url")).await.expect_status(200).to_text()
}

async fn revoke_link(user: &Client, link: &Value) {
    user.delete(&format!("/share-links/{}", get_string(link, "token"))).await.expect_status(204);
}

#[tokio::test]
async fn account_has_one_active_link_of_22_characters() {
    let (_app, user) = TestApp::start_with_user().await;
    let (link, parallel_link) = tokio::join!(user.create_share_link(), user.create_share_link());
    assert_eq!(get_string(&link, "token").len(), 22);
    assert_eq!(parallel_link, link);
    assert_eq!(user.get_json("/me").await["shareLink"], link);
}

#[tokio::test]
async fn page_shows_the_name_and_counts_of_current_visits() {
    let (app, user) = TestApp::start_with_user().await;
    user.patch("/me", &json!({ "displayName": "Test Name" })).await.expect_status(200);
    for place_id in ["forum", "forum", "pantheon"] {
        user.create_visit(json!({ "placeId": place_id })).await;
    }
    user.delete_visit(&user.create_visit(json!({ "placeId": "ostia" })).await).await.expect_status(200);

    let page = get_share_page(&app.guest, &user).await;
    for expected in ["Test Name", "2 places visited", "Ancient Rome", "2/3", "Byzantium", "1/3"] {
        assert!(page.contains(expected), "{expected}");
    }
}

#[tokio::test]
async fn page_has_no_address_place_date_note_or_photo() {
    let (app, user) = TestApp::start_with_user().await;
    let visit = user.create_visit_with_photo(json!({ "note": "a private note" })).await;
    let page = get_share_page(&app.guest, &user).await.to_lowercase();
    for private_text in [USER_EMAIL, "forum", "2024-05", "a private note", get_string(&visit, "photoKey")] {
        assert!(!page.contains(private_text), "{private_text}");
    }
}

#[tokio::test]
async fn page_is_in_the_readers_language() {
    let (app, user) = TestApp::start_with_user().await;
    user.create_visit(json!({})).await;
    let reader = app.guest.with_header("accept-language", "uk-UA,uk;q=0.9,en;q=0.8");
    assert!(get_share_page(&reader, &user).await.contains("Давній Рим"));
}

#[tokio::test]
async fn revoked_deleted_and_unknown_links_give_the_same_page() {
    let (app, user) = TestApp::start_with_user().await;
    let expected = app.guest.get("/s/unknown").await.expect_status(404).body;

    let revoked_link = user.create_share_link().await;
    revoke_link(&user, &revoked_link).await;
    let deleted_link = user.create_share_link().await;
    assert_eq!(app.guest.get(get_string(&revoked_link, "url")).await.expect_status(404).body, expected);

    user.delete("/me").await.expect_status(204);
    assert_eq!(app.guest.get(get_string(&deleted_link, "url")).await.expect_status(404).body, expected);
}

#[tokio::test]
async fn revocation_is_idempotent() {
    let (_app, user) = TestApp::start_with_user().await;
    let link = user.create_share_link().await;
    revoke_link(&user, &link).await;
    revoke_link(&user, &link).await;
    assert_eq!(user.get_json("/me").await["shareLink"], Value::Null);
}
