//! A single-node Garage cluster with both buckets.

use std::net::SocketAddr;
use std::process::Command;

use tempfile::TempDir;

use crate::process::{ServerProcess, find_free_address, run_command};

pub const ACCESS_KEY_ID: &str = "GK0123456789abcdef01234567";
pub const SECRET: &str = "0123456789abcdef0123456789abcdef0123456789abcdef0123456789abcdef";
const CONFIG_FILE_NAME: &str = "garage.toml";

pub struct Garage {
    pub s3_address: SocketAddr,
    process: Option<ServerProcess>,
    directory: TempDir,
}

impl Garage {
    pub async fn start() -> Self {
        let directory = TempDir::new().unwrap();
        let (s3_address, rpc_address) = (find_free_address(), find_free_address());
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
        std::fs::write(directory.path().join(CONFIG_FILE_NAME), config).unwrap();
        let mut garage = Self { s3_address, process: None, directory };
        garage.start_server().await;
        garage.create_buckets();
        garage
    }

    pub async fn start_server(&mut self) {
        self.process = Some(ServerProcess::start(&mut self.build_command("server"), self.s3_address).await);
    }

    /// Keeps the stored objects for the next `start_server`.
    pub fn stop_server(&mut self) {
        self.process = None;
    }

    fn create_buckets(&self) {
        let run_garage = |arguments: &str| run_command(&mut self.build_command(arguments));
        let node_address = run_garage("node id --quiet");
        let (node_id, _) = node_address.split_once('@').unwrap();
        run_garage(&format!("layout assign --zone test --capacity 1G {node_id}"));
        run_garage("layout apply --version 1");
        run_garage(&format!("key import --yes {ACCESS_KEY_ID} {SECRET}"));
        for bucket in ["vikha-content", "vikha-photos"] {
            run_garage(&format!("bucket create {bucket}"));
            run_garage(&format!("bucket allow --read --write --key {ACCESS_KEY_ID} {bucket}"));
        }
    }

    fn build_command(&self, arguments: &str) -> Command {
        let mut command = Command::new("garage");
        command.env("GARAGE_CONFIG_FILE", self.directory.path().join(CONFIG_FILE_NAME)).env("RUST_LOG", "error");
        command.args(arguments.split(' '));
        command
    }
}
