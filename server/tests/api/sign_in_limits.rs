use futures_util::future::join_all;

use crate::email_sign_in::get_link_token;
use crate::support::client::{Client, TestResponse};
use crate::support::fixtures::build_link_request;
use crate::test_app::{TestApp, USER_EMAIL};

/// U is outside the alphabet of codes.
const WRONG_CODE: &str = "UUUUUUUU";

async fn request_link(client: &Client, address: &str) -> TestResponse {
    client.post("/auth/request-link", &build_link_request(address)).await
}

async fn submit_wrong_codes(app: &TestApp, attempt_count: usize) {
    for _ in 0..attempt_count {
        app.guest.verify_code(WRONG_CODE).await.expect_problem(400, "code_invalid");
    }
}

#[tokio::test]
async fn fifth_attempt_can_succeed() {
    let app = TestApp::start().await;
    let email = app.request_email(USER_EMAIL).await;
    submit_wrong_codes(&app, 4).await;
    app.guest.verify_code(&email.code).await.expect_status(200);
}

#[tokio::test]
async fn five_wrong_attempts_block_the_code_but_not_the_link() {
    let app = TestApp::start().await;
    let email = app.request_email(USER_EMAIL).await;
    submit_wrong_codes(&app, 5).await;

    app.guest.verify_code(&email.code).await.expect_problem(429, "too_many_attempts");
    app.guest.verify_link(&get_link_token(&email)).await.expect_status(200);
}

#[tokio::test]
async fn resent_code_has_new_attempts() {
    let app = TestApp::start().await;
    app.request_email(USER_EMAIL).await;
    submit_wrong_codes(&app, 5).await;
    app.guest.verify_code(&app.request_email(USER_EMAIL).await.code).await.expect_status(200);
}

#[tokio::test]
async fn parallel_attempts_do_not_exceed_the_limit() {
    let app = TestApp::start().await;
    app.request_email(USER_EMAIL).await;
    let responses = join_all((0..12).map(|_| app.guest.verify_code(WRONG_CODE))).await;
    assert_eq!(responses.iter().filter(|response| response.status == 429).count(), 7);
}

#[tokio::test]
async fn address_has_20_code_attempts_a_day() {
    let app = TestApp::start().await;
    for _ in 0..4 {
        app.request_email(USER_EMAIL).await;
        submit_wrong_codes(&app, 5).await;
    }
    app.guest.verify_code(&app.request_email(USER_EMAIL).await.code).await.expect_problem(429, "too_many_attempts");
}

#[tokio::test]
async fn requests_per_address_are_limited_across_instances() {
    let app = TestApp::start().await;
    let second_instance = app.start_second_instance().await;
    for _ in 0..5 {
        request_link(&app.guest, USER_EMAIL).await.expect_status(202);
    }

    let response = request_link(&second_instance.guest, "USER@example.com").await;
    assert!((1..=900).contains(&response.get_header("retry-after").parse::<u32>().unwrap()));
    response.expect_problem(429, "rate_limited");
    request_link(&second_instance.guest, "other@example.com").await.expect_status(202);
}

#[tokio::test]
async fn completed_sign_ins_do_not_count_against_the_address() {
    let app = TestApp::start().await;
    for _ in 0..21 {
        app.guest.verify_code(&app.request_email(USER_EMAIL).await.code).await.expect_status(200);
    }
}

#[tokio::test]
async fn client_limit_ends_with_its_window() {
    let app = TestApp::start_with(|config, _| config.client_sign_ins_per_hour = 1).await;
    request_link(&app.guest, "first@example.com").await.expect_status(202);
    request_link(&app.guest, "second@example.com").await.expect_problem(429, "rate_limited");

    app.execute_sql("UPDATE rate_limit_windows SET expires_at = expires_at - interval '1 hour'").await;
    request_link(&app.guest, "second@example.com").await.expect_status(202);
}

#[tokio::test]
async fn forwarding_header_identifies_the_client_only_behind_a_trusted_proxy() {
    for (trusted_network, expected_status) in [("127.0.0.1/32", 202), ("10.0.0.0/8", 429)] {
        let app = TestApp::start_with(|config, _| {
            config.client_sign_ins_per_hour = 1;
            config.trusted_proxies = vec![trusted_network.parse().unwrap()];
        })
        .await;
        let [first_client, second_client] =
            ["192.0.2.1", "192.0.2.2"].map(|address| app.guest.with_header("x-forwarded-for", address));
        request_link(&first_client, USER_EMAIL).await.expect_status(202);
        request_link(&second_client, USER_EMAIL).await.expect_status(expected_status);
    }
}
