//! The production binary, set up as an operator would: migrate, publish, serve.

use std::net::SocketAddr;
use std::process::Command;

use sqlx::PgPool;
use tempfile::TempDir;
use vikha_dev::mail::find_code;
use vikha_dev::test_database::TestDatabase;
use vikha_server::database::{DatabaseConfig, connect_database};

use crate::garage::{self, Garage};
use crate::mailpit::Mailpit;
use crate::process::{ServerProcess, find_free_address, run_command};
use crate::support::client::{Client, get_string};
use crate::support::fixtures::{CONTENT_DIRECTORY, build_jpeg, build_link_request};

pub const USER_EMAIL: &str = "user@example.com";

pub struct Deployment {
    /// Nothing listens here until a test starts Mailpit.
    pub smtp_address: SocketAddr,
    pub database: TestDatabase,
    pub garage: Garage,
}

pub struct Instance {
    pub guest: Client,
    process: ServerProcess,
}

impl Instance {
    pub async fn start(serve_command: &mut Command) -> Self {
        let address = find_free_address();
        let process = ServerProcess::start(serve_command.env("LISTEN_ADDRESS", address.to_string()), address).await;
        Self { guest: Client::new(&format!("http://{address}")), process }
    }

    /// Sends SIGKILL, so nothing that is running gets to finish.
    pub fn kill_process(self) {
        drop(self.process);
    }

    pub async fn request_link(&self, email: &str) {
        self.guest.post("/auth/request-link", &build_link_request(email)).await.expect_status(202);
    }
}

impl Deployment {
    /// Publishes the fixture content, with a photo for `forum`.
    pub async fn create() -> Self {
        let deployment = Self::create_unmigrated().await;
        let image_directory = TempDir::new().unwrap();
        std::fs::write(image_directory.path().join("forum.jpg"), build_jpeg(64, 48)).unwrap();
        run_command(&mut deployment.build_command(&["migrate"]));
        let mut publish_command = deployment.build_command(&["content", "publish", CONTENT_DIRECTORY]);
        run_command(publish_command.env("CONTENT_IMAGE_DIR", image_directory.path()));
        deployment
    }

    pub async fn create_unmigrated() -> Self {
        Self {
            garage: Garage::start().await,
            database: TestDatabase::create().await,
            smtp_address: find_free_address(),
        }
    }

    pub fn build_command(&self, arguments: &[&str]) -> Command {
        let mut command = Command::new(env!("CARGO_BIN_EXE_vikha-server"));
        command.args(arguments).envs([
            ("RUST_LOG", "error"),
            ("DATABASE_URL", &self.database.url),
            ("DATABASE_MAX_CONNECTIONS", "6"),
            ("PUBLIC_URL", "https://vikha.example"),
            ("SESSION_SECRET", "a-secret-that-only-the-tests-use"),
            ("CONTACT_EMAIL", "contact@vikha.example"),
            ("SMTP_URL", &format!("smtp://{}", self.smtp_address)),
            ("MAIL_FROM", "Vikha <sign-in@vikha.example>"),
            ("S3_ENDPOINT", &format!("http://{}", self.garage.s3_address)),
            ("S3_ACCESS_KEY_ID", garage::ACCESS_KEY_ID),
            ("S3_SECRET_ACCESS_KEY", garage::SECRET),
        ]);
        command
    }

    pub async fn start_instance(&self) -> Instance {
        Instance::start(&mut self.build_command(&["serve"])).await
    }

    /// Connects with the same session settings as an instance.
    pub async fn connect_pool(&self) -> PgPool {
        let config = DatabaseConfig { database_url: self.database.url.clone(), database_max_connections: 1 };
        connect_database(&config).await.unwrap()
    }

    /// Signs in as `USER_EMAIL` with the code from a real e-mail.
    pub async fn sign_in(&self, instance: &Instance) -> Client {
        instance.request_link(USER_EMAIL).await;
        self.finish_sign_in(instance).await
    }

    /// Runs the SMTP server until the requested message has arrived, and redeems its code.
    pub async fn finish_sign_in(&self, instance: &Instance) -> Client {
        let mailpit = Mailpit::start(self.smtp_address).await;
        let message = mailpit.receive_message().await;
        let session =
            instance.guest.verify_code(find_code(get_string(&message, "Text")).unwrap()).await.expect_json(200);
        instance.guest.with_session(get_string(&session, "sessionToken"))
    }
}
