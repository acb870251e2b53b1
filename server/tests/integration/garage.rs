//! A single-node Garage cluster with both buckets.

use std::process::Command;

use tempfile::TempDir;

use crate::process::{ServerProcess, find_free_address, run_command};

pub const ACCESS_KEY_ID: &str = "GK0123456789abcdef01234567";
pub const SECRET: &str = "0123456789abcdef0123456789abcdef0123456789abcdef0123456789abcdef";

pub struct Garage {
    pub endpoint: String,
    _process: ServerProcess,
    _directory: TempDir,
}

impl Garage {
    pub async fn start() -> Self {
        let directory = TempDir::new().unwrap();
        let (s3_address, rpc_address) = (find_free_address(), find_free_address());
        let config_path = directory.path().join("garage.toml");
        let config = format!(
            r#"
            metadata_dir = "{root}/metadata"
            data_dir = "{root}/data"
            db_engine = "sqlite"
            replication_factor = 1
            rpc_bind_addr = "{rpc_address}"
            rpc_public_addr = "{rpc_address}"
            rpc_secret = "{SECRET}"
            [s3_api]
            s3_region = "us-east-1"
            api_bind_addr = "{s3_address}"
            "#,
            root = directory.path().display(),
        );
        std::fs::write(&config_path, config).unwrap();
        let build_command = |arguments: &str| {
            let mut command = Command::new("garage");
            command.env("GARAGE_CONFIG_FILE", &config_path).env("RUST_LOG", "error").args(arguments.split(' '));
            command
        };
        let process = ServerProcess::start(&mut build_command("server"), s3_address).await;

        let node_address = run_command(&mut build_command("node id --quiet"));
        let (node_id, _) = node_address.split_once('@').unwrap();
        run_command(&mut build_command(&format!("layout assign --zone test --capacity 1G {node_id}")));
        run_command(&mut build_command("layout apply --version 1"));
        run_command(&mut build_command(&format!("key import --yes {ACCESS_KEY_ID} {SECRET}")));
        for bucket in ["vikha-content", "vikha-photos"] {
            run_command(&mut build_command(&format!("bucket create {bucket}")));
            run_command(&mut build_command(&format!("bucket allow --read --write --key {ACCESS_KEY_ID} {bucket}")));
        }
        Self { endpoint: format!("http://{s3_address}"), _process: process, _directory: directory }
    }
}
