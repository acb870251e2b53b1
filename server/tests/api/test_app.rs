//! A running server with published fixture content.

use std::num::NonZeroU32;
use std::path::Path;
use std::sync::Arc;
use std::sync::atomic::{AtomicBool, AtomicUsize, Ordering};

use axum::extract::{Request, State};
use axum::http::StatusCode;
use axum::middleware::map_request_with_state;
use serde_json::{Value, json};
use sqlx::PgPool;
use tempfile::TempDir;
use tokio::net::TcpListener;
use vikha_dev::mail::{MemoryMailer, SentEmail};
use vikha_dev::storage::{build_s3_router, start_s3_server};
use vikha_dev::store::FakeStore;
use vikha_dev::test_database::TestDatabase;
use vikha_dev::{google, sessions, store};
use vikha_server::config::Config;
use vikha_server::content::publish_content;
use vikha_server::database::{DatabaseConfig, connect_database, run_migrations};
use vikha_server::http::router::build_router;
use vikha_server::server::Server;
use vikha_server::state::{AppState, Services};
use vikha_server::storage::Storage;

use crate::support::client::{Client, get_string};
use crate::support::fixtures::{CONTENT_DIRECTORY, build_jpeg, build_link_request};
use crate::support::{wait_for, wait_until};

pub const USER_EMAIL: &str = "user@example.com";
const SECRET: &str = "a-secret-that-only-the-tests-use";

pub struct TestApp {
    pub guest: Client,
    pub state: AppState,
    pub backend: Arc<Backend>,
}

/// What the instances of one test share.
pub struct Backend {
    pub mailer: Arc<MemoryMailer>,
    pub storage_outage: Arc<Outage>,
    storage: Storage,
    database: TestDatabase,
    directory: TempDir,
}

/// Makes a fake fail while it is active.
#[derive(Default)]
pub struct Outage {
    is_active: AtomicBool,
    failure_count: AtomicUsize,
}

impl Outage {
    pub fn start(&self) {
        self.is_active.store(true, Ordering::SeqCst);
    }

    pub async fn end_after_failures(&self, failure_count: usize) {
        wait_until(async || self.failure_count.load(Ordering::SeqCst) >= failure_count).await;
        self.is_active.store(false, Ordering::SeqCst);
    }

    pub fn should_fail(&self) -> bool {
        let is_active = self.is_active.load(Ordering::SeqCst);
        self.failure_count.fetch_add(is_active.into(), Ordering::SeqCst);
        is_active
    }
}

async fn reject_during_outage(State(outage): State<Arc<Outage>>, request: Request) -> Result<Request, StatusCode> {
    if outage.should_fail() { Err(StatusCode::SERVICE_UNAVAILABLE) } else { Ok(request) }
}

impl Backend {
    async fn start() -> Self {
        let directory = TempDir::new().unwrap();
        let storage_outage = Arc::<Outage>::default();
        let s3_router = build_s3_router(&directory.path().join("objects"), SECRET)
            .unwrap()
            .layer(map_request_with_state(storage_outage.clone(), reject_during_outage));
        let storage = Storage::new(&start_s3_server(s3_router, SECRET).await.unwrap());
        let database = TestDatabase::create().await;
        let backend = Self { mailer: Arc::default(), storage_outage, storage, database, directory };

        let pool = backend.connect_pool().await;
        run_migrations(&pool).await.unwrap();
        backend.publish_fixtures(&pool).await;
        pool.close().await;
        backend
    }

    async fn connect_pool(&self) -> PgPool {
        let config = DatabaseConfig { database_url: self.database.url.clone(), database_max_connections: 6 };
        connect_database(&config).await.unwrap()
    }

    async fn publish_fixtures(&self, pool: &PgPool) {
        publish_content(pool, &self.storage.content, Path::new(CONTENT_DIRECTORY), self.directory.path())
            .await
            .unwrap();
    }
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with(|_, _| {}).await
    }

    pub async fn start_with(configure: impl FnOnce(&mut Config, &mut Services)) -> Self {
        Self::start_instance(Backend::start().await.into(), configure).await
    }

    /// Starts a server, and signs in as `USER_EMAIL`.
    pub async fn start_with_user() -> (Self, Client) {
        let app = Self::start().await;
        let user = app.sign_in(USER_EMAIL).await;
        (app, user)
    }

    pub async fn start_second_instance(&self) -> Self {
        Self::start_instance(self.backend.clone(), |_, _| {}).await
    }

    async fn start_instance(backend: Arc<Backend>, configure: impl FnOnce(&mut Config, &mut Services)) -> Self {
        let tcp_listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("http://{}", tcp_listener.local_addr().unwrap());
        let fake_store = Arc::new(FakeStore::new(SECRET).unwrap());
        let mut config = Config {
            public_url: url.parse().unwrap(),
            session_secret: SECRET.to_owned(),
            contact_email: "contact@example.com".parse().unwrap(),
            redirect_uris: vec![
                "vikha://auth/callback".parse().unwrap(),
                "vikha-beta://auth/callback".parse().unwrap(),
            ],
            trusted_proxies: Vec::new(),
            client_requests_per_minute: NonZeroU32::MAX,
            client_sign_ins_per_hour: i32::MAX,
        };
        let mut services = Services {
            pool: backend.connect_pool().await,
            storage: backend.storage.clone(),
            mailer: backend.mailer.clone(),
            receipt_verifier: fake_store.clone(),
            google: Some(google::build_provider(&url, &url)),
        };
        configure(&mut config, &mut services);

        let server = Server::new(config, services).await.unwrap();
        let state = server.state.clone();
        let router = build_router(state.clone())
            .merge(sessions::build_router(state.clone()))
            .merge(store::build_router(fake_store))
            .merge(google::build_router());
        tokio::spawn(server.run(tcp_listener, router));
        Self { guest: Client::new(&url), state, backend }
    }

    pub async fn sign_in(&self, email: &str) -> Client {
        self.create_session(json!({ "email": email })).await
    }

    pub async fn sign_in_persona(&self, persona: &str) -> Client {
        self.create_session(json!({ "email": format!("{persona}@example.com"), "persona": persona })).await
    }

    async fn create_session(&self, body: Value) -> Client {
        let session = self.guest.post("/dev/sessions", &body).await.expect_json(200);
        self.guest.with_session(get_string(&session, "sessionToken"))
    }

    pub async fn request_email(&self, address: &str) -> SentEmail {
        self.request_email_with(&build_link_request(address)).await
    }

    /// Sends `body` to `/auth/request-link`, and returns the message that it causes.
    pub async fn request_email_with(&self, body: &Value) -> SentEmail {
        let earlier_count = self.backend.mailer.list_emails(None).await.len();
        self.guest.post("/auth/request-link", body).await.expect_status(202);
        wait_for(async || self.backend.mailer.list_emails(None).await.into_iter().nth_back(earlier_count)).await
    }

    /// Gives each fixture place a distinct photo.
    pub async fn publish_images(&self) {
        for (width, place_id) in (8..).zip(["forum", "pantheon", "ostia", "hagia-sophia", "ravenna"]) {
            std::fs::write(self.backend.directory.path().join(format!("{place_id}.jpg")), build_jpeg(width, 8))
                .unwrap();
        }
        self.wait_for_reload(self.backend.publish_fixtures(&self.state.pool)).await;
    }

    /// Runs `sql` as an editor would in psql, and returns once this instance serves the result.
    pub async fn edit_content(&self, sql: &'static str) {
        self.wait_for_reload(self.execute_sql(sql)).await;
    }

    async fn wait_for_reload(&self, change: impl Future<Output = ()>) {
        let previous_snapshot = self.state.snapshot.load_full();
        change.await;
        wait_until(async || !Arc::ptr_eq(&previous_snapshot, &self.state.snapshot.load_full())).await;
    }

    pub async fn execute_sql(&self, sql: &'static str) {
        sqlx::raw_sql(sql).execute(&self.state.pool).await.unwrap();
    }

    /// `sql` selects one text column.
    pub async fn query_strings(&self, sql: &'static str) -> Vec<String> {
        sqlx::query_scalar(sql).fetch_all(&self.state.pool).await.unwrap()
    }

    pub async fn count_photo_objects(&self) -> usize {
        self.state.storage.photos.list_keys("").await.unwrap().len()
    }
}
