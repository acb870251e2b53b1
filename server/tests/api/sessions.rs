use chrono::{TimeDelta, Utc};
use futures_util::future::join_all;
use serde_json::json;
use uuid::Uuid;
use vikha_server::auth::session::{Claims, SessionKeys};
use vikha_server::error::ProblemCode;

use crate::support::client::{Client, get_string};
use crate::test_app::{TestApp, USER_EMAIL};

fn decode_claims(app: &TestApp, user: &Client) -> Claims {
    app.state.session_keys.decode_token(user.session_token.as_ref().unwrap()).unwrap()
}

async fn refresh_session(user: &Client) -> Client {
    user.with_session(get_string(&user.post("/auth/refresh", &json!({})).await.expect_json(200), "sessionToken"))
}

#[tokio::test]
async fn session_expires_after_60_days() {
    let (app, user) = TestApp::start_with_user().await;
    app.execute_sql("UPDATE sessions SET expires_at = expires_at - interval '60 days'").await;
    user.get("/me").await.expect_problem(401, "unauthorized");
}

#[tokio::test]
async fn refresh_extends_the_session_and_keeps_the_old_token_valid() {
    let (app, user) = TestApp::start_with_user().await;
    app.execute_sql("UPDATE sessions SET expires_at = expires_at - interval '59 days'").await;
    let refreshed = refresh_session(&user).await;
    app.execute_sql("UPDATE sessions SET expires_at = expires_at - interval '59 days'").await;

    refreshed.get("/me").await.expect_status(200);
    user.get("/me").await.expect_status(200);
}

#[tokio::test]
async fn sign_out_revokes_every_token_of_the_session() {
    let (_app, user) = TestApp::start_with_user().await;
    let refreshed = refresh_session(&user).await;
    refreshed.post("/auth/sign-out", &json!({})).await.expect_status(204);

    refreshed.get("/me").await.expect_problem(401, "unauthorized");
    user.get("/me").await.expect_problem(401, "unauthorized");
}

#[tokio::test]
async fn sign_out_keeps_other_devices_signed_in() {
    let (app, user) = TestApp::start_with_user().await;
    app.sign_in(USER_EMAIL).await.post("/auth/sign-out", &json!({})).await.expect_status(204);
    user.get("/me").await.expect_status(200);
}

#[tokio::test]
async fn token_signed_with_another_secret_is_refused() {
    let (app, user) = TestApp::start_with_user().await;
    let other_keys = SessionKeys::new("the-secret-of-a-different-server").unwrap();
    let token = other_keys.encode_token(&decode_claims(&app, &user)).unwrap();
    user.with_session(&token).get("/me").await.expect_problem(401, "unauthorized");
}

#[tokio::test]
async fn expired_token_of_a_live_session_is_refused() {
    let (app, user) = TestApp::start_with_user().await;
    let claims = Claims { expires_at: Utc::now() - TimeDelta::hours(1), ..decode_claims(&app, &user) };
    let token = app.state.session_keys.encode_token(&claims).unwrap();
    user.with_session(&token).get("/me").await.expect_problem(401, "unauthorized");
}

#[tokio::test]
async fn each_lookup_in_a_shared_query_gets_its_own_result() {
    let (app, user) = TestApp::start_with_user().await;
    let (first, second) = (decode_claims(&app, &user), decode_claims(&app, &app.sign_in("other@example.com").await));
    let session_ids = [second.session_id, Uuid::new_v4(), first.session_id, second.session_id];

    // The test's runtime has one thread, so all lookups are queued before the loader's task runs.
    let results = join_all(session_ids.map(|session_id| app.state.session_loader.load_user(session_id))).await;
    let user_ids = results.into_iter().map(|result| result.map(|user| user.id).map_err(|error| error.code()));
    let expected = [Ok(second.user_id), Err(ProblemCode::Unauthorized), Ok(first.user_id), Ok(second.user_id)];
    assert_eq!(Vec::from_iter(user_ids), expected);
}
