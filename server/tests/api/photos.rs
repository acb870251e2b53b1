use futures_util::future::join_all;
use image::{GenericImageView, ImageFormat};
use serde_json::{Value, json};
use uuid::Uuid;
use vikha_server::jobs::sweep::run_sweep;
use vikha_server::photos::MAX_PARALLEL_UPLOADS;

use crate::support::client::{Client, TestResponse, assert_fields, get_query_parameter, get_string};
use crate::support::fixtures::{build_image, build_jpeg, build_rotated_jpeg};
use crate::support::wait_until;
use crate::test_app::TestApp;

const MAX_PHOTO_BYTES: usize = 3 * 1024 * 1024;

async fn delete_photo(user: &Client, visit: &Value) -> TestResponse {
    user.delete(&format!("/visits/{}/photo?version={}", get_string(visit, "id"), visit["version"])).await
}

fn build_padded_jpeg(byte_size: usize) -> Vec<u8> {
    let mut file = build_jpeg(8, 8);
    file.resize(byte_size, 0);
    file
}

#[tokio::test]
async fn stored_photo_is_upright_and_has_no_metadata() {
    let (app, user) = TestApp::start_with_user().await;
    let file = build_rotated_jpeg(32, 16, "GPS position");
    let visit = user.upload_photo(&user.create_visit(json!({})).await, "", &file).await.expect_json(200);

    let photo = app.guest.get(&user.get_photo_url(&visit).await).await.expect_status(200);
    assert_eq!(image::load_from_memory(&photo.body).unwrap().dimensions(), (16, 32));
    assert!(!photo.to_text().contains("GPS position") && !photo.to_text().contains("Exif"));
}

#[tokio::test]
async fn url_is_signed_for_five_minutes() {
    let (app, user) = TestApp::start_with_user().await;
    let url = user.get_photo_url(&user.create_visit_with_photo(json!({})).await).await;
    assert_eq!(get_query_parameter(&url, "X-Amz-Expires"), "300");
    app.guest.get(url.split_once('?').unwrap().0).await.expect_status(403);
}

#[tokio::test]
async fn file_that_is_not_a_jpeg_is_refused() {
    let (_app, user) = TestApp::start_with_user().await;
    let visit = user.create_visit(json!({})).await;
    for file in [Vec::new(), b"<html>".to_vec(), build_image(8, 8, ImageFormat::Png), build_jpeg(8, 8)[..40].to_vec()] {
        user.upload_photo(&visit, "", &file).await.expect_problem(422, "photo_invalid");
    }
}

#[tokio::test]
async fn longest_edge_is_limited_to_2048_pixels() {
    let (_app, user) = TestApp::start_with_user().await;
    let visit = user.create_visit(json!({})).await;
    user.upload_photo(&visit, "", &build_jpeg(8, 2048)).await.expect_status(200);
    user.upload_photo(&visit, "", &build_jpeg(8, 2049)).await.expect_problem(413, "photo_too_large");
}

#[tokio::test]
async fn file_size_is_limited_to_3_mb() {
    let (_app, user) = TestApp::start_with_user().await;
    let visit = user.create_visit(json!({})).await;
    user.upload_photo(&visit, "", &build_padded_jpeg(MAX_PHOTO_BYTES)).await.expect_status(200);
    for byte_size in [MAX_PHOTO_BYTES + 1, MAX_PHOTO_BYTES + 17_000] {
        user.upload_photo(&visit, "", &build_padded_jpeg(byte_size)).await.expect_problem(413, "photo_too_large");
    }
}

#[tokio::test]
async fn upload_repeated_with_its_photo_key_changes_nothing() {
    let (app, user) = TestApp::start_with_user().await;
    let visit = user.create_visit(json!({})).await;
    let photo_key = Uuid::new_v4();
    for _ in 0..2 {
        let response = user.upload_photo(&visit, &format!("version=1&photoKey={photo_key}"), &build_jpeg(8, 8)).await;
        assert_fields(&response.expect_json(200), json!({ "photoKey": photo_key, "version": 2 }));
    }
    assert_eq!(app.count_photo_objects().await, 1);
}

#[tokio::test]
async fn photo_keys_are_scoped_by_user() {
    let (app, user) = TestApp::start_with_user().await;
    let visit = user.create_visit_with_photo(json!({})).await;
    let expected = app.guest.get(&user.get_photo_url(&visit).await).await.body;

    let other_user = app.sign_in("other@example.com").await;
    let other_visit = other_user.create_visit(json!({ "id": visit["id"] })).await;
    let query = format!("photoKey={}", get_string(&visit, "photoKey"));
    other_user.upload_photo(&other_visit, &query, &build_jpeg(24, 24)).await.expect_status(200);

    assert_eq!(app.guest.get(&user.get_photo_url(&visit).await).await.body, expected);
    assert_ne!(app.guest.get(&other_user.get_photo_url(&visit).await).await.body, expected);
}

#[tokio::test]
async fn stale_photo_changes_conflict() {
    let (_app, user) = TestApp::start_with_user().await;
    let stale = user.create_visit(json!({})).await;
    let current = user.upload_photo(&stale, "version=1", &build_jpeg(8, 8)).await.expect_json(200);

    for response in [user.upload_photo(&stale, "version=1", &build_jpeg(8, 8)).await, delete_photo(&user, &stale).await]
    {
        assert_eq!(response.expect_problem(409, "version_conflict")["visit"], current);
    }
}

#[tokio::test]
async fn upload_does_not_revive_a_deleted_visit() {
    let (_app, user) = TestApp::start_with_user().await;
    let tombstone = user.delete_visit(&user.create_visit(json!({})).await).await.expect_json(200);
    let response = user.upload_photo(&tombstone, "", &build_jpeg(8, 8)).await;
    assert_eq!(response.expect_problem(409, "version_conflict")["visit"], tombstone);
}

#[tokio::test]
async fn upload_that_arrives_after_its_removal_conflicts() {
    let (_app, user) = TestApp::start_with_user().await;
    let visit = user.create_visit(json!({})).await;
    delete_photo(&user, &visit).await.expect_status(200);
    user.upload_photo(&visit, "version=1", &build_jpeg(8, 8)).await.expect_problem(409, "version_conflict");
}

#[tokio::test]
async fn editing_a_visit_keeps_its_photo() {
    let (_app, user) = TestApp::start_with_user().await;
    let visit = user.create_visit_with_photo(json!({})).await;
    assert_eq!(
        user.update_visit(&visit, json!({ "note": "edited" })).await.expect_json(200)["photoKey"],
        visit["photoKey"]
    );
}

#[tokio::test]
async fn replacing_a_photo_deletes_the_old_object() {
    let (app, user) = TestApp::start_with_user().await;
    let visit = user.create_visit_with_photo(json!({})).await;
    let old_url = user.get_photo_url(&visit).await;
    let visit = user.upload_photo(&visit, "", &build_jpeg(8, 8)).await.expect_json(200);

    wait_until(async || app.guest.get(&old_url).await.status == 404).await;
    app.guest.get(&user.get_photo_url(&visit).await).await.expect_status(200);
}

#[tokio::test]
async fn removing_a_photo_or_its_visit_deletes_the_object() {
    let (app, user) = TestApp::start_with_user().await;
    delete_photo(&user, &user.create_visit_with_photo(json!({})).await).await.expect_status(200);
    wait_until(async || app.count_photo_objects().await == 0).await;

    user.delete_visit(&user.create_visit_with_photo(json!({})).await).await.expect_status(200);
    wait_until(async || app.count_photo_objects().await == 0).await;
}

#[tokio::test]
async fn removal_repeated_with_its_idempotency_key_does_not_conflict() {
    let (_app, user) = TestApp::start_with_user().await;
    let visit = user.create_visit_with_photo(json!({})).await;
    for _ in 0..2 {
        let response = delete_photo(&user.with_header("idempotency-key", "key"), &visit).await;
        assert_fields(&response.expect_json(200), json!({ "photoKey": null, "version": 3 }));
    }
}

#[tokio::test]
async fn full_quota_refuses_a_new_photo_but_not_a_replacement() {
    let (app, user) = TestApp::start_with_user().await;
    let visit = user.create_visit_with_photo(json!({})).await;
    app.execute_sql("UPDATE visits SET photo_byte_size = 2147483647").await;

    let new_visit = user.create_visit(json!({})).await;
    user.upload_photo(&new_visit, "", &build_jpeg(8, 8)).await.expect_problem(422, "photo_quota_reached");
    user.upload_photo(&visit, "", &build_jpeg(8, 8)).await.expect_status(200);
}

#[tokio::test]
async fn sweep_deletes_the_object_of_an_upload_that_never_committed() {
    let (app, user) = TestApp::start_with_user().await;
    let visit = user.create_visit_with_photo(json!({})).await;
    let duplicate_key_query = format!("photoKey={}", get_string(&visit, "photoKey"));
    let new_visit = user.create_visit(json!({})).await;
    user.upload_photo(&new_visit, &duplicate_key_query, &build_jpeg(8, 8)).await.expect_problem(400, "invalid_request");
    assert_eq!(app.count_photo_objects().await, 2);

    app.execute_sql("UPDATE orphaned_photos SET delete_after = delete_after - interval '10 minutes'").await;
    run_sweep(&app.state).await.unwrap();
    assert_eq!(app.count_photo_objects().await, 1);
    app.guest.get(&user.get_photo_url(&visit).await).await.expect_status(200);
}

#[tokio::test]
async fn storage_outage_fails_the_upload_and_keeps_the_visit() {
    let (app, user) = TestApp::start_with_user().await;
    app.backend.storage_outage.start();
    let visit = user.create_visit(json!({})).await;
    user.upload_photo(&visit, "", &build_jpeg(8, 8)).await.expect_problem(503, "unavailable");
    assert_eq!(user.get_json("/sync").await["visits"], json!([visit]));
}

#[tokio::test]
async fn upload_beyond_the_quota_stores_no_object() {
    let (app, user) = TestApp::start_with_user().await;
    user.create_visit_with_photo(json!({})).await;
    app.execute_sql("UPDATE visits SET photo_byte_size = 2147483647").await;

    let new_visit = user.create_visit(json!({})).await;
    user.upload_photo(&new_visit, "", &build_jpeg(8, 8)).await.expect_problem(422, "photo_quota_reached");
    assert_eq!(app.count_photo_objects().await, 1);
}

#[tokio::test]
async fn stalled_uploads_of_one_account_do_not_block_another() {
    let (app, user) = TestApp::start_with_user().await;
    let path = format!("/visits/{}/photo", get_string(&user.create_visit(json!({})).await, "id"));
    let uploads = (0..MAX_PARALLEL_UPLOADS).map(|_| user.send_request_head(&path, "multipart/form-data; boundary=b"));
    let _streams = join_all(uploads).await;

    let other_user = app.sign_in("other@example.com").await;
    let visit = other_user.create_visit(json!({})).await;
    other_user.upload_photo(&visit, "", &build_jpeg(8, 8)).await.expect_status(200);
}
