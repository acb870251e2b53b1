use std::sync::Arc;

use futures_util::future::{BoxFuture, join_all};
use serde_json::json;
use vikha_dev::mail::SentEmail;
use vikha_server::jobs::sweep::run_sweep;
use vikha_server::mail::{Email, MailError, Mailer};

use crate::support::client::{assert_fields, get_query_parameter, get_string};
use crate::support::fixtures::{build_link_request, merge_fields};
use crate::support::wait_until;
use crate::test_app::{Outage, TestApp, USER_EMAIL};

pub fn get_link_token(email: &SentEmail) -> String {
    get_query_parameter(&email.link, "token")
}

#[tokio::test]
async fn link_creates_an_account_and_a_session() {
    let app = TestApp::start().await;
    let email = app.request_email(USER_EMAIL).await;
    let session = app.guest.verify_link(&get_link_token(&email)).await.expect_json(200);

    assert_eq!(email.to, USER_EMAIL);
    assert_fields(&session["user"], json!({ "email": USER_EMAIL, "displayName": null, "shareLink": null }));
    assert_eq!(app.guest.with_session(get_string(&session, "sessionToken")).get_json("/me").await, session["user"]);
}

#[tokio::test]
async fn code_is_accepted_in_lower_case_with_separators() {
    let app = TestApp::start().await;
    let code = app.request_email(USER_EMAIL).await.code.to_lowercase();
    app.guest.verify_code(&format!(" {}-{} ", &code[..4], &code[4..])).await.expect_status(200);
}

#[tokio::test]
async fn message_and_new_account_use_the_requested_language() {
    let app = TestApp::start().await;
    let email =
        app.request_email_with(&merge_fields(&build_link_request(USER_EMAIL), json!({ "language": "uk" }))).await;
    assert!(email.html.contains(r#"lang="uk""#));
    assert_eq!(app.guest.verify_code(&email.code).await.expect_json(200)["user"]["language"], "uk");
}

#[tokio::test]
async fn case_and_surrounding_spaces_do_not_make_a_second_account() {
    let (app, user) = TestApp::start_with_user().await;
    let email = app.request_email("  User@Example.COM ").await;
    assert_eq!(app.guest.verify_code(&email.code).await.expect_json(200)["user"], user.get_json("/me").await);
}

#[tokio::test]
async fn reply_does_not_reveal_whether_the_account_exists() {
    let (app, _user) = TestApp::start_with_user().await;
    for address in [USER_EMAIL, "unknown@example.com"] {
        let reply = app.guest.post("/auth/request-link", &build_link_request(address)).await.expect_json(202);
        assert_eq!(reply, json!({ "expiresInSeconds": 900 }));
    }
}

#[tokio::test]
async fn invalid_fields_are_refused_by_name() {
    let app = TestApp::start().await;
    let cases = [
        ("email", "user@example", "invalid_email"),
        ("codeChallenge", "too-short", "invalid_request"),
        ("redirectUri", "vikha://auth/callback/other", "invalid_request"),
    ];
    for (field, value, code) in cases {
        let body = merge_fields(&build_link_request(USER_EMAIL), json!({ field: value }));
        let problem = app.guest.post("/auth/request-link", &body).await.expect_problem(400, code);
        assert!(get_string(&problem, "detail").contains(field), "{problem}");
    }
}

#[tokio::test]
async fn link_page_leads_to_the_requested_redirect_address() {
    let app = TestApp::start().await;
    let body = merge_fields(&build_link_request(USER_EMAIL), json!({ "redirectUri": "vikha-beta://auth/callback" }));
    let email = app.request_email_with(&body).await;

    let page = app.guest.get(&email.link).await.to_text();
    assert!(page.contains(&format!("vikha-beta://auth/callback?linkToken={}", get_link_token(&email))));
}

#[tokio::test]
async fn opening_the_link_consumes_nothing() {
    let app = TestApp::start().await;
    let email = app.request_email(USER_EMAIL).await;
    app.guest.get(&email.link).await.expect_status(200);
    app.guest.verify_link(&get_link_token(&email)).await.expect_status(200);
}

#[tokio::test]
async fn link_and_code_need_the_verifier() {
    let app = TestApp::start().await;
    let email = app.request_email(USER_EMAIL).await;
    for (field, value, code) in
        [("linkToken", get_link_token(&email), "link_invalid"), ("code", email.code, "code_invalid")]
    {
        let body = json!({ field: value, "codeVerifier": "the-verifier-of-another-app" });
        app.guest.post("/auth/verify-link", &body).await.expect_problem(400, code);
    }
}

#[tokio::test]
async fn signing_in_consumes_both_link_and_code() {
    let app = TestApp::start().await;
    let email = app.request_email(USER_EMAIL).await;
    app.guest.verify_code(&email.code).await.expect_status(200);

    app.guest.verify_code(&email.code).await.expect_problem(400, "code_invalid");
    app.guest.verify_link(&get_link_token(&email)).await.expect_problem(400, "link_invalid");
}

#[tokio::test]
async fn parallel_redemptions_create_one_session() {
    let app = TestApp::start().await;
    let link_token = get_link_token(&app.request_email(USER_EMAIL).await);
    let responses = join_all((0..4).map(|_| app.guest.verify_link(&link_token))).await;

    let mut statuses: Vec<_> = responses.iter().map(|response| response.status).collect();
    statuses.sort_unstable();
    assert_eq!(statuses, [200, 400, 400, 400]);
}

#[tokio::test]
async fn expired_link_and_code_are_refused() {
    let app = TestApp::start().await;
    let email = app.request_email(USER_EMAIL).await;
    app.execute_sql("UPDATE sign_in_requests SET expires_at = expires_at - interval '15 minutes'").await;

    app.guest.get(&email.link).await.expect_status(404);
    app.guest.verify_link(&get_link_token(&email)).await.expect_problem(400, "link_invalid");
    app.guest.verify_code(&email.code).await.expect_problem(400, "code_invalid");
}

#[tokio::test]
async fn earlier_message_works_after_a_resend() {
    let app = TestApp::start().await;
    let first_email = app.request_email(USER_EMAIL).await;
    app.request_email(USER_EMAIL).await;
    app.guest.verify_code(&first_email.code).await.expect_status(200);
}

#[tokio::test]
async fn code_signs_in_only_the_address_that_received_it() {
    let app = TestApp::start().await;
    app.request_email("earlier@example.com").await;
    let email = app.request_email(USER_EMAIL).await;
    app.request_email("later@example.com").await;
    assert_eq!(app.guest.verify_code(&email.code).await.expect_json(200)["user"]["email"], USER_EMAIL);
}

#[tokio::test]
async fn request_row_holds_neither_token_nor_code() {
    let app = TestApp::start().await;
    let email = app.request_email(USER_EMAIL).await;
    let sql = "SELECT concat(request, encode(link_token_hash || code_hash, 'escape')) FROM sign_in_requests AS request";
    let row = app.query_strings(sql).await.remove(0);
    assert!(!row.contains(&get_link_token(&email)) && !row.contains(&email.code), "{row}");
}

#[tokio::test]
async fn job_table_holds_no_token_code_or_address() {
    let app = TestApp::start().await;
    let email = app.request_email(USER_EMAIL).await;
    wait_until(async || app.query_strings("SELECT status FROM apalis.jobs").await == ["Done"]).await;

    let row = app.query_strings("SELECT concat(jobs, encode(job, 'escape')) FROM apalis.jobs").await.remove(0);
    assert!(row.contains("SendSignInEmail"), "{row}");
    for secret in [get_link_token(&email), email.code, email.to] {
        assert!(!row.contains(&secret), "{row}");
    }
}

#[tokio::test]
async fn sweep_deletes_expired_requests_and_finished_jobs() {
    let app = TestApp::start().await;
    app.request_email(USER_EMAIL).await;
    wait_until(async || app.query_strings("SELECT status FROM apalis.jobs").await == ["Done"]).await;
    app.execute_sql("UPDATE sign_in_requests SET expires_at = now()").await;
    app.execute_sql("UPDATE apalis.jobs SET done_at = now() - interval '15 minutes'").await;

    run_sweep(&app.state).await.unwrap();
    let rows = app.query_strings("SELECT email FROM sign_in_requests UNION SELECT id FROM apalis.jobs").await;
    assert!(rows.is_empty(), "{rows:?}");
}

struct UnreliableMailer {
    inner: Arc<dyn Mailer>,
    outage: Arc<Outage>,
}

impl Mailer for UnreliableMailer {
    fn send_email(&self, email: Email) -> BoxFuture<'_, Result<(), MailError>> {
        if self.outage.should_fail() {
            return Box::pin(async { Err(MailError::Transient("connection refused".to_owned())) });
        }
        self.inner.send_email(email)
    }
}

#[tokio::test]
async fn message_arrives_after_a_short_smtp_outage() {
    let outage = Arc::<Outage>::default();
    let app = TestApp::start_with(|_, services| {
        services.mailer = Arc::new(UnreliableMailer { inner: services.mailer.clone(), outage: outage.clone() });
    })
    .await;

    outage.start();
    let (email, ()) = tokio::join!(app.request_email(USER_EMAIL), outage.end_after_failures(2));
    app.guest.verify_code(&email.code).await.expect_status(200);
}
