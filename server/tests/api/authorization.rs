//! Walks every operation of `openapi.json`, so that a new route cannot be added without a decision about access.

use reqwest::Method;
use serde_json::{Value, json};
use uuid::Uuid;
use vikha_server::http::openapi::build_openapi_document;

use crate::entitlements::issue_receipt;
use crate::support::client::{Client, TestResponse, get_string};
use crate::support::fixtures::{build_jpeg, merge_fields};
use crate::test_app::{TestApp, USER_EMAIL};

const PUBLIC_OPERATIONS: [&str; 17] = [
    "GET /account-deletion",
    "GET /auth/google/callback",
    "GET /auth/google/start",
    "GET /auth/link",
    "GET /auth/providers",
    "GET /catalog",
    "GET /collections/{id}",
    "GET /health",
    "GET /images/{hash}",
    "GET /nearby",
    "GET /places/{id}",
    "GET /privacy",
    "GET /s/{token}",
    "GET /terms",
    "GET /ws",
    "POST /auth/request-link",
    "POST /auth/verify-link",
];
const PRIVATE_NOTE: &str = "the owner's note";

struct Operation {
    method: Method,
    path: String,
    security: Value,
}

impl Operation {
    fn get_name(&self) -> String {
        format!("{} {}", self.method, self.path)
    }

    fn requires_session(&self) -> bool {
        self.security == json!([{ "session": [] }])
    }
}

/// An account with one of everything, whose ids other clients try to use.
struct Owner {
    client: Client,
    visit: Value,
    share_link: Value,
    receipt: Value,
}

impl Owner {
    async fn create(app: &TestApp) -> Self {
        let client = app.sign_in(USER_EMAIL).await;
        let receipt = issue_receipt(&client, json!({})).await;
        client.post("/entitlement/verify", &receipt).await.expect_status(200);
        client.post("/saves", &json!({ "placeId": "forum" })).await.expect_status(200);
        let visit = client.create_visit_with_photo(json!({ "note": PRIVATE_NOTE })).await;
        Self { share_link: client.create_share_link().await, client, visit, receipt }
    }

    /// Sends a well-formed request that refers to this owner's resources.
    async fn call_as(&self, caller: &Client, operation: &Operation) -> TestResponse {
        if operation.get_name() == "POST /visits/{id}/photo" {
            return caller.upload_photo(&self.visit, "", &build_jpeg(8, 8)).await;
        }
        let path = format!("{}?version={}", operation.path, self.visit["version"])
            .replace("{id}", get_string(&self.visit, "id"))
            .replace("{key}", get_string(&self.visit, "photoKey"))
            .replace("{token}", get_string(&self.share_link, "token"))
            .replace("{placeId}", "forum");
        let fields = json!({ "note": "changed", "displayName": "changed", "receipt": self.receipt["receipt"] });
        caller.send_json(operation.method.clone(), &path, &merge_fields(&self.visit, fields)).await
    }

    async fn get_state(&self) -> [Value; 2] {
        [self.client.get_json("/me").await, self.client.get_json("/sync").await]
    }
}

fn read_openapi_file() -> Value {
    serde_json::from_slice(&std::fs::read("openapi.json").unwrap()).unwrap()
}

fn list_operations() -> Vec<Operation> {
    let mut operations = Vec::new();
    for (path, item) in read_openapi_file()["paths"].as_object().unwrap() {
        for (method, operation) in item.as_object().unwrap() {
            let method = method.to_uppercase().parse().unwrap();
            operations.push(Operation { method, path: path.clone(), security: operation["security"].clone() });
        }
    }
    operations
}

#[test]
fn openapi_file_matches_the_router() {
    let expected = serde_json::to_value(build_openapi_document()).unwrap();
    assert!(read_openapi_file() == expected, "openapi.json is out of date: run `npm run api:generate`");
}

#[test]
fn only_the_listed_operations_admit_guests() {
    let operations = list_operations().into_iter().filter(|operation| !operation.requires_session());
    let mut names: Vec<_> = operations.map(|operation| operation.get_name()).collect();
    names.sort();
    assert_eq!(names, PUBLIC_OPERATIONS);
}

#[tokio::test]
async fn guest_is_refused_exactly_where_a_session_is_required() {
    let app = TestApp::start().await;
    let owner = Owner::create(&app).await;
    for operation in list_operations() {
        let response = owner.call_as(&app.guest, &operation).await;
        assert_eq!(response.status == 401, operation.requires_session(), "{}", operation.get_name());
    }
}

#[tokio::test]
async fn bad_or_revoked_token_is_never_treated_as_a_guest() {
    let (app, signed_out_user) = TestApp::start_with_user().await;
    signed_out_user.post("/auth/sign-out", &json!({})).await.expect_status(204);
    let owner = Owner::create(&app).await;
    let callers = [signed_out_user, app.guest.with_session("invalid"), app.guest.with_header("authorization", "Basic")];
    for operation in list_operations().iter().filter(|operation| !operation.security.is_null()) {
        for caller in &callers {
            assert_eq!(owner.call_as(caller, operation).await.status, 401, "{}", operation.get_name());
        }
    }
}

#[tokio::test]
async fn another_user_can_neither_read_nor_change_the_owners_data() {
    let app = TestApp::start().await;
    let owner = Owner::create(&app).await;
    let expected_state = owner.get_state().await;
    let private_texts =
        [USER_EMAIL, PRIVATE_NOTE, get_string(&owner.visit, "photoKey"), get_string(&owner.share_link, "token")];

    for operation in list_operations().iter().filter(|operation| operation.requires_session()) {
        let other_user = app.sign_in(&format!("{}@example.org", Uuid::new_v4())).await;
        let response = owner.call_as(&other_user, operation).await;

        let name = operation.get_name();
        let names_owned_resource = ["{id}", "{key}", "{token}"].iter().any(|parameter| name.contains(parameter));
        assert_eq!(response.status == 404, names_owned_resource, "{name}: {}", response.status);
        assert!(private_texts.iter().all(|text| !response.to_text().contains(text)), "{name}");
        assert_eq!(owner.get_state().await, expected_state, "{name}");
    }
}
