//! Behaviour that every route shares.

use reqwest::Method;
use serde_json::json;
use tokio::io::{AsyncReadExt, AsyncWriteExt};

use crate::support::client::get_string;
use crate::support::fixtures::build_visit;
use crate::test_app::TestApp;

#[tokio::test]
async fn unknown_route_and_method_are_problems() {
    let app = TestApp::start().await;
    app.guest.get("/unknown").await.expect_problem(404, "not_found");
    app.guest.delete("/catalog").await.expect_problem(405, "method_not_allowed");
}

#[tokio::test]
async fn extractor_rejections_are_problems_that_name_the_cause() {
    let (_app, user) = TestApp::start_with_user().await;
    let cases = [
        (user.send_body(Method::POST, "/visits", "application/json", "{").await, "JSON"),
        (user.send_body(Method::POST, "/visits", "text/plain", "{}").await, "Content-Type"),
        (user.post("/visits", &build_visit(json!({ "visitDate": "17.05.2024" }))).await, "visitDate"),
        (user.with_header("idempotency-key", &"k".repeat(129)).post("/visits", &json!({})).await, "Idempotency-Key"),
        (user.get("/photos/not-a-uuid").await, "key"),
        (user.get("/sync?cursor=first").await, "cursor"),
        (user.get("/ws").await, "upgrade"),
    ];
    for (response, cause) in cases {
        let problem = response.expect_problem(400, "invalid_request");
        assert!(get_string(&problem, "detail").contains(cause), "{problem}");
    }
}

#[tokio::test]
async fn json_body_is_limited_to_64_kb() {
    let (_app, user) = TestApp::start_with_user().await;
    let body = build_visit(json!({ "note": "a".repeat(64 * 1024) }));
    user.post("/visits", &body).await.expect_problem(413, "payload_too_large");
}

#[tokio::test]
async fn requests_beyond_the_client_limit_are_refused_with_retry_after() {
    let app = TestApp::start_with(|config, _| config.client_requests_per_minute = 1.try_into().unwrap()).await;
    app.guest.get("/catalog").await.expect_status(200);

    let response = app.guest.get("/catalog").await;
    assert!((1..=60).contains(&response.get_header("retry-after").parse::<u32>().unwrap()));
    response.expect_problem(429, "rate_limited");
}

#[tokio::test]
async fn personal_responses_are_not_cacheable() {
    let (_app, user) = TestApp::start_with_user().await;
    for path in ["/me", "/me/export", "/sync"] {
        assert_eq!(user.get(path).await.get_header("cache-control"), "no-store", "{path}");
    }
}

#[tokio::test]
async fn without_the_database_guests_keep_reading_and_other_calls_are_unavailable() {
    let (app, user) = TestApp::start_with_user().await;
    assert_eq!(app.guest.get_json("/health").await, json!({ "status": "ok" }));
    // The call closes the pool at once. Its future would wait for the worker to return its connection.
    drop(app.state.pool.close());

    app.guest.get("/places/forum").await.expect_status(200);
    app.guest.get("/health").await.expect_problem(503, "unavailable");
    user.post("/visits", &build_visit(json!({}))).await.expect_problem(503, "unavailable");
}

#[tokio::test]
async fn interrupted_json_body_is_a_retryable_error() {
    let (_app, user) = TestApp::start_with_user().await;
    let mut stream = user.send_request_head("/visits", "application/json").await;
    stream.shutdown().await.unwrap();

    let mut response = String::new();
    stream.read_to_string(&mut response).await.unwrap();
    assert!(response.starts_with("HTTP/1.1 408"), "{response}");
}

#[tokio::test]
async fn write_to_a_read_only_database_is_unavailable() {
    let (app, user) = TestApp::start_with_user().await;
    // A standby raises this error until a failover has promoted it.
    app.execute_sql(
        "CREATE FUNCTION reject_write() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE read_only_sql_transaction; END';
         CREATE TRIGGER reject_write BEFORE INSERT ON visits EXECUTE FUNCTION reject_write()",
    )
    .await;
    user.post("/visits", &build_visit(json!({}))).await.expect_problem(503, "unavailable");
}
