use serde_json::json;

use crate::support::client::{Client, assert_fields, collect_field, get_string};
use crate::test_app::TestApp;

/// The fixture content has this in every text that needs Premium.
const LOCKED_MARKER: &str = "LOCKED";
const CACHED_PATHS: [&str; 3] = ["/catalog", "/collections/byzantium", "/places/ravenna"];
const NEARBY_PATH: &str = "/nearby?lat=44.42&lng=12.2&radius=5";

async fn get_premium_image_hash(subscriber: &Client) -> String {
    get_string(&subscriber.get_json("/places/ravenna").await["thumbnail"], "hash").to_owned()
}

#[tokio::test]
async fn no_response_has_locked_text_or_image_hashes_without_premium() {
    let (app, user) = TestApp::start_with_user().await;
    app.publish_images().await;
    let subscriber = app.sign_in_persona("subscriber").await;
    let lapsed_subscriber = app.sign_in_persona("lapsed").await;
    let image_hash = get_premium_image_hash(&subscriber).await;

    for path in CACHED_PATHS.into_iter().chain([NEARBY_PATH]) {
        // The subscriber asks first, so that the unlocked body is already in the server's cache.
        assert!(subscriber.get_json(path).await.to_string().contains(&image_hash), "{path}");
        for client in [&app.guest, &user, &lapsed_subscriber] {
            let body = client.get_json(path).await.to_string();
            assert!(body.contains("Ravenna") && !body.contains(LOCKED_MARKER) && !body.contains(&image_hash), "{body}");
        }
    }
}

#[tokio::test]
async fn subscriber_reads_a_premium_place() {
    let app = TestApp::start().await;
    let place = app.sign_in_persona("subscriber").await.get_json("/places/ravenna").await;
    assert_fields(&place, json!({ "tier": "premium", "locked": false }));
    assert_eq!(place["role"]["en"], "LOCKED Role of ravenna");
}

#[tokio::test]
async fn locked_collection_shows_its_intro_and_chapter_titles() {
    let app = TestApp::start().await;
    let collection = app.guest.get_json("/collections/byzantium").await;
    assert_eq!(collection["locked"], true);
    assert_eq!(collection["intro"]["en"], "Intro of byzantium");
    assert_eq!(collection["chapters"][0]["title"]["en"], "Chapter");
}

#[tokio::test]
async fn place_of_a_free_collection_is_unlocked_inside_a_locked_one() {
    let app = TestApp::start().await;
    let collection = app.guest.get_json("/collections/byzantium").await;
    assert_eq!(collect_field(&collection["places"], "locked"), json!([true, true, false]));
    assert_eq!(collection["places"][2]["role"]["en"], "Role of pantheon");
}

#[tokio::test]
async fn guest_etag_does_not_depend_on_locked_text() {
    let app = TestApp::start().await;
    for path in CACHED_PATHS {
        let response = app.guest.get(path).await;
        app.edit_content("UPDATE places SET role_en = role_en || '!' WHERE id = 'ravenna'").await;
        assert_eq!(app.guest.get(path).await.get_header("etag"), response.get_header("etag"), "{path}");
    }
}

#[tokio::test]
async fn etag_of_an_unlocked_body_does_not_revalidate_after_a_lapse() {
    let app = TestApp::start().await;
    let subscriber = app.sign_in_persona("subscriber").await;
    let response = subscriber.get("/places/ravenna").await;
    app.execute_sql("UPDATE entitlements SET expires_at = now()").await;

    let place = subscriber.with_header("if-none-match", response.get_header("etag")).get_json("/places/ravenna").await;
    assert_fields(&place, json!({ "locked": true, "role": null }));
}

#[tokio::test]
async fn shared_caches_may_not_store_a_subscribers_responses() {
    let app = TestApp::start().await;
    app.publish_images().await;
    let subscriber = app.sign_in_persona("subscriber").await;
    let image_path = format!("/images/{}", get_premium_image_hash(&subscriber).await);

    for path in CACHED_PATHS.into_iter().chain([image_path.as_str()]) {
        let response = subscriber.get(path).await.expect_status(200);
        assert_eq!(response.get_header("cache-control"), "private, no-cache", "{path}");
    }
    assert_eq!(subscriber.get(NEARBY_PATH).await.get_header("cache-control"), "no-store");
}

#[tokio::test]
async fn premium_image_is_refused_to_someone_who_knows_its_hash() {
    let (app, user) = TestApp::start_with_user().await;
    app.publish_images().await;
    let subscriber = app.sign_in_persona("subscriber").await;
    let hash = get_premium_image_hash(&subscriber).await;
    // Puts the image in the server's cache.
    subscriber.get(&format!("/images/{hash}")).await.expect_status(200);

    for client in [&app.guest, &user, &user.with_header("if-none-match", &format!("\"{hash}\""))] {
        client.get(&format!("/images/{hash}")).await.expect_problem(403, "premium_required");
    }
}

#[tokio::test]
async fn cover_of_a_locked_collection_is_public() {
    let app = TestApp::start().await;
    app.publish_images().await;
    let collection = app.guest.get_json("/collections/byzantium").await;
    app.guest.get(&format!("/images/{}", get_string(&collection["coverImage"], "hash"))).await.expect_status(200);
}

#[tokio::test]
async fn collection_published_during_a_subscription_is_unlocked() {
    let app = TestApp::start().await;
    app.edit_content("UPDATE collections SET status = 'draft' WHERE id = 'byzantium'").await;
    let subscriber = app.sign_in_persona("subscriber").await;
    app.edit_content("UPDATE collections SET status = 'published' WHERE id = 'byzantium'").await;

    assert_eq!(subscriber.get_json("/collections/byzantium").await["locked"], false);
}
