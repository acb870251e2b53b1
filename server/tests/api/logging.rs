use serde_json::json;
use tempfile::NamedTempFile;

use crate::email_sign_in::get_link_token;
use crate::google_sign_in::run_google_flow;
use crate::live_updates::Socket;
use crate::support::client::{get_query_parameter, get_string};
use crate::support::fixtures::{CODE_CHALLENGE, CODE_VERIFIER, build_visit};
use crate::test_app::{TestApp, USER_EMAIL};

const NOTE: &str = "a note that must not be logged";
const LATITUDE: &str = "41.890123";

#[tokio::test]
async fn logs_hold_no_token_note_address_or_coordinate() {
    let log_file = NamedTempFile::new().unwrap();
    let subscriber = tracing_subscriber::fmt().with_env_filter("info,vikha_server=trace");
    subscriber.with_writer(log_file.reopen().unwrap()).init();
    let app = TestApp::start().await;

    let email = app.request_email(USER_EMAIL).await;
    app.guest.get(&email.link).await.expect_status(200);
    let session = app.guest.verify_code(&email.code).await.expect_json(200);
    let google_redirect = run_google_flow(&app, "continue", USER_EMAIL).await;
    let user = app.guest.with_session(get_string(&session, "sessionToken"));
    Socket::connect_until_ready(&user).await;
    let share_link = user.create_share_link().await;
    app.guest.get(get_string(&share_link, "url")).await.expect_status(200);
    user.get(&format!("/nearby?lat={LATITUDE}&lng=12&radius=5")).await.expect_status(200);
    user.get(&format!("/nearby?lat={LATITUDE}x")).await.expect_status(400);
    user.get(&format!("/nearby/{LATITUDE}")).await.expect_status(404);
    user.create_visit(json!({ "note": NOTE })).await;
    // PostgreSQL's error for a violated constraint carries the whole row.
    app.execute_sql("ALTER TABLE visits ADD CONSTRAINT injected_failure CHECK (false) NOT VALID").await;
    user.post("/visits", &build_visit(json!({ "note": NOTE }))).await.expect_problem(500, "internal");

    let logs = std::fs::read_to_string(log_file.path()).unwrap();
    for expected in ["/nearby", "/s/{token}", "/auth/link", "injected_failure"] {
        assert!(logs.contains(expected), "logs lack {expected}");
    }
    let secrets = [
        USER_EMAIL,
        NOTE,
        LATITUDE,
        CODE_CHALLENGE,
        CODE_VERIFIER,
        &email.code,
        &get_link_token(&email),
        &get_query_parameter(&google_redirect, "linkToken"),
        get_string(&session, "sessionToken"),
        get_string(&share_link, "token"),
    ];
    for secret in secrets {
        assert!(!logs.contains(secret), "logs contain {secret}");
    }
}
