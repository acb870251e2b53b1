use std::io::read_to_string;

use flate2::read::GzDecoder;
use serde_json::json;

use crate::support::client::{assert_fields, collect_field, get_string};
use crate::test_app::TestApp;

#[tokio::test]
async fn catalog_lists_collections_and_places_in_story_order() {
    let app = TestApp::start().await;
    let catalog = app.guest.get_json("/catalog").await;
    assert_eq!(collect_field(&catalog["collections"], "id"), json!(["rome", "byzantium"]));
    assert_eq!(
        collect_field(&catalog["collections"][0]["chapters"], "placeIds"),
        json!([["forum", "pantheon"], ["ostia"]])
    );
    assert_eq!(
        collect_field(&catalog["places"], "id"),
        json!(["forum", "pantheon", "ostia", "hagia-sophia", "ravenna"])
    );
}

#[tokio::test]
async fn guest_reads_a_free_place_in_full() {
    let app = TestApp::start().await;
    let expected = json!({
        "id": "forum",
        "title": { "en": "Forum", "uk": "Форум" },
        "locality": null,
        "date": { "en": "6th century", "uk": "VI ст." },
        "country": "IT",
        "kind": "ruins",
        "backdrop": "hills",
        "lat": 41.8925,
        "lng": 12.4853,
        "tier": "free",
        "locked": false,
        "retired": false,
        "uncertainty": "disputed",
        "reconstructed": true,
        "collectionId": "rome",
        "thumbnail": null,
        "role": { "en": "Role of forum", "uk": "Роль" },
        "lookFor": { "en": "Detail", "uk": "Деталь" },
        "uncertaintyNote": { "en": "Doubt", "uk": "Сумнів" },
        "reconstructionNote": { "en": "Rebuilt", "uk": null },
        "access": { "asOf": "2025-06", "note": { "en": "Closed", "uk": "Зачинено" } },
        "sources": [
            { "kind": "secondary", "citation": "Article", "url": "https://example.com/article" },
            { "kind": "primary", "citation": "Inscription", "url": null },
        ],
        "images": [],
    });
    assert_eq!(app.guest.get_json("/places/forum").await, expected);
}

#[tokio::test]
async fn collection_includes_its_places_in_full() {
    let app = TestApp::start().await;
    let collection = app.guest.get_json("/collections/rome").await;
    assert_eq!(collection["chapters"][0]["summary"]["en"], "Summary");
    assert_eq!(collect_field(&collection["places"], "id"), json!(["forum", "pantheon", "ostia"]));
    assert_eq!(collection["places"][0], app.guest.get_json("/places/forum").await);
}

#[tokio::test]
async fn unknown_ids_are_not_found() {
    let app = TestApp::start().await;
    for path in ["/collections/unknown", "/places/unknown", "/images/unknown"] {
        app.guest.get(path).await.expect_problem(404, "not_found");
    }
}

#[tokio::test]
async fn matching_etag_gives_not_modified() {
    let app = TestApp::start().await;
    for path in ["/catalog", "/collections/rome", "/places/forum"] {
        let response = app.guest.get(path).await;
        app.guest.with_header("if-none-match", response.get_header("etag")).get(path).await.expect_status(304);
    }
}

#[tokio::test]
async fn compressed_bodies_decode_to_the_plain_one() {
    let app = TestApp::start().await;
    let expected = app.guest.get("/catalog").await.to_text();
    let gzip = app.guest.with_header("accept-encoding", "gzip").get("/catalog").await;
    let brotli = app.guest.with_header("accept-encoding", "gzip, br").get("/catalog").await;

    assert_eq!([gzip.get_header("content-encoding"), brotli.get_header("content-encoding")], ["gzip", "br"]);
    assert_eq!(read_to_string(GzDecoder::new(&*gzip.body)).unwrap(), expected);
    assert_eq!(read_to_string(brotli::Decompressor::new(&*brotli.body, 4096)).unwrap(), expected);
}

#[tokio::test]
async fn database_edit_replaces_the_cached_body() {
    let app = TestApp::start().await;
    let response = app.guest.get("/catalog").await;
    app.edit_content("UPDATE places SET title_en = 'Forum Romanum' WHERE id = 'forum'").await;

    let catalog = app.guest.with_header("if-none-match", response.get_header("etag")).get_json("/catalog").await;
    assert_eq!(catalog["places"][0]["title"]["en"], "Forum Romanum");
}

#[tokio::test]
async fn retired_place_stays_in_the_catalog_outside_every_chapter() {
    let app = TestApp::start().await;
    app.edit_content("DELETE FROM chapter_places WHERE place_id = 'pantheon'").await;

    let catalog = app.guest.get_json("/catalog").await;
    assert_fields(&catalog["places"][4], json!({ "id": "pantheon", "retired": true, "collectionId": "rome" }));
    assert!(!catalog["collections"].to_string().contains("pantheon"));
}

#[tokio::test]
async fn draft_collection_is_not_served() {
    let app = TestApp::start().await;
    app.edit_content("UPDATE collections SET status = 'draft' WHERE id = 'byzantium'").await;

    assert_eq!(collect_field(&app.guest.get_json("/catalog").await["collections"], "id"), json!(["rome"]));
    app.guest.get("/collections/byzantium").await.expect_problem(404, "not_found");
}

#[tokio::test]
async fn free_image_is_a_publicly_cacheable_jpeg() {
    let app = TestApp::start().await;
    app.publish_images().await;
    let place = app.guest.get_json("/places/forum").await;

    let response = app.guest.get(&format!("/images/{}", get_string(&place["images"][0], "hash"))).await;
    assert_eq!(response.get_header("content-type"), "image/jpeg");
    assert!(response.get_header("cache-control").starts_with("public"));
    assert_eq!(image::load_from_memory(&response.body).unwrap().width(), place["images"][0]["width"]);
}

#[tokio::test]
async fn repeated_image_request_needs_no_storage() {
    let app = TestApp::start().await;
    app.publish_images().await;
    let path = format!("/images/{}", get_string(&app.guest.get_json("/places/forum").await["images"][0], "hash"));
    let first_response = app.guest.get(&path).await.expect_status(200);

    app.backend.storage_outage.start();
    assert_eq!(app.guest.get(&path).await.expect_status(200).body, first_response.body);
}
