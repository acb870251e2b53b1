use std::process::{Command, Output};

use serde_json::Value;

use crate::fixtures::{ContentDirectory, build_rome, set_field};

/// Runs without environment variables, so with no database or storage.
fn run_validate(collection: Value) -> Output {
    let directory = ContentDirectory::new(&[collection]);
    let mut command = Command::new(env!("CARGO_BIN_EXE_vikha-server"));
    command.env_clear().args(["content", "validate"]).arg(directory.path()).output().unwrap()
}

#[test]
fn validate_prints_a_warning_and_succeeds() {
    let output = run_validate(set_field(build_rome(), "/title/uk", Value::Null));

    assert!(output.status.success());
    assert!(String::from_utf8_lossy(&output.stdout).contains("warning: rome.yaml: title:"));
}

#[test]
fn validate_prints_an_error_and_fails() {
    let output = run_validate(set_field(build_rome(), "/hue", 360));

    assert_eq!(output.status.code(), Some(1));
    assert!(String::from_utf8_lossy(&output.stderr).contains("error: rome.yaml: hue:"));
}
