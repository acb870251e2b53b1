use chrono::{TimeDelta, Utc};
use futures_util::future::join_all;
use serde_json::json;

use crate::support::client::{assert_fields, collect_field};
use crate::support::fixtures::{build_visit, merge_fields};
use crate::test_app::TestApp;

#[tokio::test]
async fn created_visit_has_the_sent_fields_and_the_first_version() {
    let (_app, user) = TestApp::start_with_user().await;
    let body = build_visit(json!({ "note": " <b>Кам’яні</b> 'steps';\r\n", "verifiedByLocation": true }));
    let visit = user.post("/visits", &body).await.expect_json(201);
    assert_fields(&visit, body);
    assert_fields(&visit, json!({ "version": 1, "datePrecision": "day", "photoKey": null, "deleted": false }));
}

#[tokio::test]
async fn empty_note_becomes_null() {
    let (_app, user) = TestApp::start_with_user().await;
    assert_fields(&user.create_visit(json!({ "note": "" })).await, json!({ "note": null }));
}

#[tokio::test]
async fn note_may_have_1000_code_points() {
    let (_app, user) = TestApp::start_with_user().await;
    let note = "🏰".repeat(1000);
    assert_eq!(user.create_visit(json!({ "note": note })).await["note"], note);
}

#[tokio::test]
async fn month_and_year_are_stored_as_their_first_day() {
    let (_app, user) = TestApp::start_with_user().await;
    for (precision, expected) in [("month", "2024-12-01"), ("year", "2024-01-01")] {
        let visit = user.create_visit(json!({ "visitDate": "2024-12-31", "datePrecision": precision })).await;
        assert_fields(&visit, json!({ "visitDate": expected, "datePrecision": precision }));
    }
}

#[tokio::test]
async fn creation_and_update_refuse_the_same_invalid_fields() {
    let (_app, user) = TestApp::start_with_user().await;
    let visit = user.create_visit(json!({})).await;
    let cases = [
        (json!({ "visitDate": Utc::now().date_naive() + TimeDelta::days(2) }), 422, "date_in_future"),
        (json!({ "visitDate": "1899-12-31" }), 422, "date_too_early"),
        (json!({ "visitDate": "2023-02-29" }), 400, "invalid_request"),
        (json!({ "note": "a".repeat(1001) }), 422, "note_too_long"),
        (json!({ "note": "a\0b" }), 400, "invalid_request"),
    ];
    for (fields, status, code) in cases {
        user.post("/visits", &build_visit(fields.clone())).await.expect_problem(status, code);
        user.update_visit(&visit, fields).await.expect_problem(status, code);
    }
}

#[tokio::test]
async fn unknown_place_is_refused() {
    let (_app, user) = TestApp::start_with_user().await;
    user.post("/visits", &build_visit(json!({ "placeId": "unknown" }))).await.expect_problem(404, "place_not_found");
}

#[tokio::test]
async fn place_that_was_never_published_can_be_neither_visited_nor_saved() {
    let (app, user) = TestApp::start_with_user().await;
    app.edit_content("UPDATE places SET published_at = NULL WHERE id = 'ostia'").await;

    user.post("/visits", &build_visit(json!({ "placeId": "ostia" }))).await.expect_problem(404, "place_not_found");
    user.post("/saves", &json!({ "placeId": "ostia" })).await.expect_problem(404, "place_not_found");
}

#[tokio::test]
async fn locked_and_retired_places_accept_visits() {
    let (app, user) = TestApp::start_with_user().await;
    app.edit_content("DELETE FROM chapter_places WHERE place_id = 'pantheon'").await;
    for place_id in ["ravenna", "pantheon"] {
        assert_eq!(user.create_visit(json!({ "placeId": place_id })).await["placeId"], place_id);
    }
}

#[tokio::test]
async fn repeated_creation_returns_the_current_copy() {
    let (_app, user) = TestApp::start_with_user().await;
    let visit = user.create_visit(json!({ "note": "first" })).await;
    let edited = user.update_visit(&visit, json!({ "note": "second" })).await.expect_json(200);
    assert_eq!(user.post("/visits", &visit).await.expect_json(200), edited);
}

#[tokio::test]
async fn parallel_creations_with_one_id_store_one_visit() {
    let (_app, user) = TestApp::start_with_user().await;
    let body = build_visit(json!({}));
    let responses = join_all((0..4).map(|_| user.post("/visits", &body))).await;
    assert_eq!(responses.iter().filter(|response| response.status == 200).count(), 3);
    assert_eq!(collect_field(&user.get_json("/sync").await["visits"], "version"), json!([1]));
}

#[tokio::test]
async fn ids_are_scoped_by_user() {
    let (app, user) = TestApp::start_with_user().await;
    let visit = user.create_visit(json!({ "note": "first user" })).await;
    let other_user = app.sign_in("other@example.com").await;

    assert_eq!(
        other_user.create_visit(json!({ "id": visit["id"], "note": "second user" })).await["note"],
        "second user"
    );
    assert_eq!(user.get_json("/sync").await["visits"], json!([visit]));
}

#[tokio::test]
async fn update_replaces_the_fields_but_not_the_place() {
    let (_app, user) = TestApp::start_with_user().await;
    let visit = user.create_visit(json!({ "note": "first", "verifiedByLocation": true })).await;
    let changes = json!({ "placeId": "ostia", "visitDate": "2001-02-03", "note": null, "verifiedByLocation": false });
    let expected = merge_fields(&changes, json!({ "placeId": "forum", "version": 2 }));
    assert_fields(&user.update_visit(&visit, changes).await.expect_json(200), expected);
}

#[tokio::test]
async fn stale_writes_conflict_and_return_the_server_copy() {
    let (_app, user) = TestApp::start_with_user().await;
    let stale = user.create_visit(json!({})).await;
    let current = user.update_visit(&stale, json!({ "note": "newer" })).await.expect_json(200);

    for response in [user.update_visit(&stale, json!({ "note": "older" })).await, user.delete_visit(&stale).await] {
        assert_eq!(response.expect_problem(409, "version_conflict")["visit"], current);
    }
}

#[tokio::test]
async fn one_of_parallel_updates_from_the_same_version_succeeds() {
    let (_app, user) = TestApp::start_with_user().await;
    let visit = user.create_visit(json!({})).await;
    let responses = join_all((0..4).map(|index| user.update_visit(&visit, json!({ "note": index.to_string() })))).await;
    assert_eq!(responses.iter().filter(|response| response.status == 409).count(), 3);
}

#[tokio::test]
async fn update_repeated_with_its_idempotency_key_does_not_conflict() {
    let (_app, user) = TestApp::start_with_user().await;
    let visit = user.create_visit(json!({})).await;
    let send_update = async |key| user.with_header("idempotency-key", key).update_visit(&visit, json!({})).await;
    let expected = send_update("first-key").await.expect_json(200);

    assert_eq!(send_update("first-key").await.expect_json(200), expected);
    send_update("second-key").await.expect_problem(409, "version_conflict");
}

#[tokio::test]
async fn deletion_is_idempotent() {
    let (_app, user) = TestApp::start_with_user().await;
    let visit = user.create_visit(json!({})).await;
    let expected = json!({ "id": visit["id"], "version": 2, "deleted": true });
    assert_eq!(user.delete_visit(&visit).await.expect_json(200), expected);
    assert_eq!(user.delete_visit(&visit).await.expect_json(200), expected);
}

#[tokio::test]
async fn tombstone_keeps_no_content() {
    let (app, user) = TestApp::start_with_user().await;
    user.delete_visit(&user.create_visit(json!({ "note": "private" })).await).await.expect_status(200);
    let row = app.query_strings("SELECT visits::text FROM visits").await.remove(0);
    assert!(["private", "forum", "2024-05-17"].iter().all(|content| !row.contains(content)), "{row}");
}

#[tokio::test]
async fn deleted_visit_is_never_revived() {
    let (_app, user) = TestApp::start_with_user().await;
    let visit = user.create_visit(json!({})).await;
    let tombstone = user.delete_visit(&visit).await.expect_json(200);

    let update = user.update_visit(&visit, json!({ "version": tombstone["version"] })).await;
    for response in [user.post("/visits", &visit).await, update] {
        assert_eq!(response.expect_problem(409, "version_conflict")["visit"], tombstone);
    }
}

#[tokio::test]
async fn visit_limit_counts_visits_that_are_not_deleted() {
    let (app, user) = TestApp::start_with_user().await;
    app.execute_sql("UPDATE users SET visit_count = 19999").await;
    let last_visit = user.create_visit(json!({})).await;
    user.post("/visits", &build_visit(json!({}))).await.expect_problem(422, "visit_limit_reached");

    user.delete_visit(&last_visit).await.expect_status(200);
    user.post("/visits", &build_visit(json!({}))).await.expect_status(201);
}

#[tokio::test]
async fn repeated_creation_succeeds_at_the_visit_limit() {
    let (app, user) = TestApp::start_with_user().await;
    app.execute_sql("UPDATE users SET visit_count = 19999").await;
    let last_visit = user.create_visit(json!({})).await;
    assert_eq!(user.post("/visits", &last_visit).await.expect_json(200), last_visit);
}

#[tokio::test]
async fn account_is_limited_to_100000_visits_with_the_deleted_ones() {
    let (app, user) = TestApp::start_with_user().await;
    app.execute_sql("UPDATE users SET deleted_visit_count = 99999").await;
    user.delete_visit(&user.create_visit(json!({})).await).await.expect_status(200);

    user.post("/visits", &build_visit(json!({}))).await.expect_problem(422, "visit_limit_reached");
}
