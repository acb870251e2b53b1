//! An empty database for one test, on the PostgreSQL server of `DATABASE_URL`.

use sqlx::Postgres;
use sqlx::migrate::MigrateDatabase;
use tokio::runtime::Builder;
use url::Url;
use uuid::Uuid;

pub struct TestDatabase {
    pub url: String,
}

impl TestDatabase {
    /// The database that `DATABASE_URL` names is never opened.
    pub async fn create() -> Self {
        let server_url = std::env::var("DATABASE_URL").unwrap_or_else(|_| "postgres://localhost/postgres".to_owned());
        let mut url = Url::parse(&server_url).expect("DATABASE_URL is not a URL");
        url.set_path(&format!("vikha_test_{}", Uuid::new_v4().simple()));
        Postgres::create_database(url.as_str()).await.expect("cannot create a database on DATABASE_URL's server");
        Self { url: url.into() }
    }
}

impl Drop for TestDatabase {
    /// Uses its own thread, because the test's runtime cannot be blocked on from within.
    fn drop(&mut self) {
        std::thread::scope(|scope| {
            scope.spawn(|| {
                let runtime = Builder::new_current_thread().enable_all().build().expect("cannot start a runtime");
                if let Err(error) = runtime.block_on(Postgres::force_drop_database(&self.url)) {
                    eprintln!("cannot drop the test database: {error}");
                }
            });
        });
    }
}
