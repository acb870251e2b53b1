use image::GenericImageView;
use serde_json::json;

use crate::deployment::Deployment;
use crate::support::client::get_string;
use crate::support::wait_until;

#[tokio::test]
async fn published_content_image_is_served() {
    let deployment = Deployment::create().await;
    let instance = deployment.start_instance().await;
    let place = instance.guest.get_json("/places/forum").await;

    let response = instance.guest.get(&format!("/images/{}", get_string(&place["images"][0], "hash"))).await;
    assert_eq!(image::load_from_memory(&response.body).unwrap().dimensions(), (64, 48));
}

#[tokio::test]
async fn photo_is_readable_only_through_its_unaltered_signed_url() {
    let deployment = Deployment::create().await;
    let instance = deployment.start_instance().await;
    let user = deployment.sign_in(&instance).await;
    let url = user.get_photo_url(&user.create_visit_with_photo(json!({})).await).await;

    let response = instance.guest.get(&url).await.expect_status(200);
    assert_eq!(response.get_header("content-type"), "image/jpeg");
    assert_eq!(image::load_from_memory(&response.body).unwrap().dimensions(), (16, 8));
    instance.guest.get(url.split_once('?').unwrap().0).await.expect_status(403);
    instance.guest.get(&url.replace("X-Amz-Expires=300", "X-Amz-Expires=3000")).await.expect_status(403);
}

#[tokio::test]
async fn export_contains_the_stored_photo() {
    let deployment = Deployment::create().await;
    let instance = deployment.start_instance().await;
    let user = deployment.sign_in(&instance).await;
    let visit = user.create_visit_with_photo(json!({})).await;
    let photo = instance.guest.get(&user.get_photo_url(&visit).await).await.expect_status(200).body;

    let archive = user.get("/me/export").await.expect_status(200).body;
    assert!(archive.windows(photo.len()).any(|window| window == photo));
}

#[tokio::test]
async fn account_deletion_removes_the_photo_object() {
    let deployment = Deployment::create().await;
    let instance = deployment.start_instance().await;
    let user = deployment.sign_in(&instance).await;
    let url = user.get_photo_url(&user.create_visit_with_photo(json!({})).await).await;

    user.delete("/me").await.expect_status(204);
    wait_until(async || instance.guest.get(&url).await.status == 404).await;
}
