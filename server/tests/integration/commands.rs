use std::process::Command;

use serde_json::json;

use crate::deployment::{Deployment, USER_EMAIL};
use crate::process::run_command;

#[track_caller]
fn assert_fails_with(command: &mut Command, expected_message: &str) {
    let output = command.output().unwrap();
    let stderr = String::from_utf8_lossy(&output.stderr);
    assert!(!output.status.success() && stderr.contains(expected_message), "{stderr}");
}

#[tokio::test]
async fn production_server_has_no_dev_routes() {
    let deployment = Deployment::create().await;
    let instance = deployment.start_instance().await;
    for path in ["/dev/sessions", "/dev/receipts", "/dev/mail", "/dev/google/token"] {
        instance.guest.post(path, &json!({ "email": USER_EMAIL })).await.expect_problem(404, "not_found");
    }
}

#[tokio::test]
async fn grant_and_revoke_take_effect_on_a_running_server() {
    let deployment = Deployment::create().await;
    let instance = deployment.start_instance().await;
    let user = deployment.sign_in(&instance).await;

    run_command(&mut deployment.build_command(&["entitlement", "grant", USER_EMAIL, "--days", "30"]));
    assert_eq!(user.get_json("/places/ravenna").await["locked"], false);
    run_command(&mut deployment.build_command(&["entitlement", "revoke", USER_EMAIL]));
    assert_eq!(user.get_json("/places/ravenna").await["locked"], true);
}

#[tokio::test]
async fn account_delete_takes_effect_on_a_running_server() {
    let deployment = Deployment::create().await;
    let instance = deployment.start_instance().await;
    let user = deployment.sign_in(&instance).await;

    run_command(&mut deployment.build_command(&["account", "delete", "--email", USER_EMAIL]));
    user.get("/me").await.expect_problem(401, "unauthorized");
}

#[tokio::test]
async fn serve_refuses_an_unmigrated_database() {
    let deployment = Deployment::create_unmigrated().await;
    assert_fails_with(&mut deployment.build_command(&["serve"]), "run `vikha-server migrate`");
}

#[tokio::test]
async fn serve_refuses_a_missing_or_short_session_secret() {
    let deployment = Deployment::create().await;
    assert_fails_with(deployment.build_command(&["serve"]).env_remove("SESSION_SECRET"), "SESSION_SECRET");
    assert_fails_with(deployment.build_command(&["serve"]).env("SESSION_SECRET", "short"), "at least 32 characters");
}
