//! Schemathesis generates requests from `openapi.json` and checks each response against it.

use std::path::absolute;
use std::process::Command;

use serde_json::{Value, json};
use tempfile::{NamedTempFile, TempDir};

use crate::deployment::{Deployment, Instance};
use crate::process::run_command;
use crate::support::client::get_string;

/// These succeed only with what a schema cannot describe: an e-mailed secret, Google, a store, a JPEG or a WebSocket.
const ALWAYS_REFUSED_OPERATION_IDS: [&str; 7] = [
    "get_link_page",
    "verify_link",
    "start_google_sign_in",
    "finish_google_sign_in",
    "verify_receipt",
    "upload_photo",
    "open_socket",
];

/// Returns the ids of the operations for which `request_log` has no 2xx response.
fn list_operations_without_success(request_log: &str) -> Vec<String> {
    let document: Value = serde_json::from_str(include_str!("../../openapi.json")).unwrap();
    let mut operation_ids = Vec::new();
    for (route, operations) in document["paths"].as_object().unwrap() {
        for (method, operation) in operations.as_object().unwrap() {
            if !request_log.contains(&format!("method={} route={route:?} status=2", method.to_uppercase())) {
                operation_ids.push(get_string(operation, "operationId").to_owned());
            }
        }
    }
    operation_ids
}

#[tokio::test]
async fn generated_requests_cause_no_server_error_and_no_response_outside_the_schema() {
    let deployment = Deployment::create().await;
    let setup_instance = deployment.start_instance().await;
    let mut command = Command::new("schemathesis");
    for variable in ["SIGN_OUT_SESSION_TOKEN", "DELETION_SESSION_TOKEN"] {
        setup_instance.request_link(&format!("{variable}@example.com")).await;
        command.env(variable, deployment.finish_sign_in(&setup_instance).await.session_token.unwrap());
    }
    let user = deployment.sign_in(&setup_instance).await;
    command
        .env("FIRST_VISIT_ID", get_string(&user.create_visit(json!({})).await, "id"))
        .env("SECOND_VISIT_ID", get_string(&user.create_visit(json!({})).await, "id"))
        .env("SHARE_TOKEN", get_string(&user.create_share_link().await, "token"))
        .env("PHOTO_KEY", get_string(&user.create_visit_with_photo(json!({})).await, "photoKey"))
        .env("IMAGE_HASH", get_string(&user.get_json("/places/forum").await["images"][0], "hash"))
        .env("SESSION_TOKEN", user.session_token.unwrap());

    let (log_file, working_directory) = (NamedTempFile::new().unwrap(), TempDir::new().unwrap());
    let mut serve_command = deployment.build_command(&["serve"]);
    serve_command.envs([("RUST_LOG", "vikha_server=debug"), ("CLIENT_REQUESTS_PER_MINUTE", "1000000")]);
    let instance = Instance::start(serve_command.stderr(log_file.reopen().unwrap())).await;
    command
        .current_dir(&working_directory)
        .env("no_proxy", "*")
        .arg("--config-file")
        .arg(absolute("tests/integration/schemathesis.toml").unwrap())
        .args(["run", "--url", instance.guest.base_url.as_str()])
        .arg(absolute("openapi.json").unwrap());
    println!("{}", run_command(&mut command));

    let mut unreached_ids = list_operations_without_success(&std::fs::read_to_string(&log_file).unwrap());
    unreached_ids.retain(|id| !ALWAYS_REFUSED_OPERATION_IDS.contains(&id.as_str()));
    assert!(unreached_ids.is_empty(), "no generated request succeeded for {unreached_ids:?}");
}
