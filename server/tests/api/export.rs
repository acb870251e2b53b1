use async_zip::base::read1::seek::ZipArchiveReader;
use futures_util::AsyncReadExt;
use futures_util::io::Cursor;
use serde_json::{Value, json};

use crate::support::client::{Client, collect_field, get_string};
use crate::support::fixtures::merge_fields;
use crate::test_app::TestApp;

/// Downloads the archive and returns one of its files.
async fn download_file(user: &Client, file_name: &str) -> Vec<u8> {
    let response = user.get("/me/export").await.expect_status(200);
    let mut archive = ZipArchiveReader::open(Cursor::new(response.body)).await.unwrap();
    let index = archive.find(file_name.as_bytes()).unwrap().next().expect(file_name);
    let mut contents = Vec::new();
    archive.file(index).await.unwrap().read_to_end(&mut contents).await.unwrap();
    contents
}

async fn download_document(user: &Client, file_name: &str) -> Value {
    serde_json::from_slice(&download_file(user, file_name).await).unwrap()
}

#[tokio::test]
async fn archive_has_the_profile() {
    let (_app, user) = TestApp::start_with_user().await;
    assert_eq!(download_document(&user, "account.json").await, user.get_json("/me").await);
}

#[tokio::test]
async fn archive_has_the_users_current_visits_with_their_places() {
    let (app, user) = TestApp::start_with_user().await;
    let visit = user.create_visit(json!({ "note": "Нотатка \"one\"\n" })).await;
    user.delete_visit(&user.create_visit(json!({})).await).await.expect_status(200);
    app.sign_in("other@example.com").await.create_visit(json!({})).await;

    let place = json!({ "title": { "en": "Forum", "uk": "Форум" }, "country": "IT", "lat": 41.8925, "lng": 12.4853 });
    assert_eq!(download_document(&user, "visits.json").await, json!([merge_fields(&visit, json!({ "place": place }))]));
}

#[tokio::test]
async fn archive_has_saved_places() {
    let (_app, user) = TestApp::start_with_user().await;
    user.post("/saves", &json!({ "placeId": "ostia" })).await.expect_status(200);
    assert_eq!(collect_field(&download_document(&user, "saved-places.json").await, "placeId"), json!(["ostia"]));
}

#[tokio::test]
async fn archive_has_photos_under_their_keys() {
    let (app, user) = TestApp::start_with_user().await;
    let visit = user.create_visit_with_photo(json!({})).await;
    let expected = app.guest.get(&user.get_photo_url(&visit).await).await.body;
    assert_eq!(download_file(&user, &format!("photos/{}.jpg", get_string(&visit, "photoKey"))).await, expected);
}

#[tokio::test]
async fn storage_outage_gives_an_error_and_no_archive() {
    let (app, user) = TestApp::start_with_user().await;
    user.create_visit_with_photo(json!({})).await;
    app.backend.storage_outage.start();
    user.get("/me/export").await.expect_problem(503, "unavailable");
}
