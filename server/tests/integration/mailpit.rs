//! An SMTP server whose inbox is read over HTTP.

use std::net::SocketAddr;
use std::process::Command;

use serde_json::Value;
use tempfile::TempDir;

use crate::process::{ServerProcess, find_free_address};
use crate::support::client::Client;
use crate::support::wait_until;

pub struct Mailpit {
    client: Client,
    _process: ServerProcess,
    _directory: TempDir,
}

impl Mailpit {
    pub async fn start(smtp_address: SocketAddr) -> Self {
        let directory = TempDir::new().unwrap();
        let http_address = find_free_address();
        let mut command = Command::new("mailpit");
        command
            .args(["--smtp", &smtp_address.to_string(), "--listen", &http_address.to_string()])
            .args(["--disable-version-check", "--smtp-disable-rdns", "--quiet", "--database"])
            .arg(directory.path().join("mailpit.db"));
        let process = ServerProcess::start(&mut command, http_address).await;
        Self { client: Client::new(&format!("http://{http_address}")), _process: process, _directory: directory }
    }

    /// Returns the first message, once it has arrived.
    pub async fn receive_message(&self) -> Value {
        wait_until(async || self.client.get_json("/api/v1/messages").await["total"] == 1).await;
        self.client.get_json("/api/v1/message/latest").await
    }
}
