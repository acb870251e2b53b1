//! A database, a bucket and an image directory for one test.

use serde_json::Value;
use sqlx::postgres::PgListener;
use sqlx::{AssertSqlSafe, PgPool};
use tempfile::TempDir;
use vikha_dev::storage::{build_s3_router, start_s3_server};
use vikha_dev::test_database::TestDatabase;
use vikha_server::content::{
    ContentDiff, ExportReport, PublishError, PublishReport, diff_content, export_content, publish_content,
};
use vikha_server::database::run_migrations;
use vikha_server::storage::{Bucket, Storage};

use crate::fixtures::ContentDirectory;

const S3_SECRET: &str = "test-secret";

pub struct Workspace {
    pub pool: PgPool,
    pub bucket: Bucket,
    pub image_directory: TempDir,
    _storage_directory: TempDir,
    _database: TestDatabase,
}

impl Workspace {
    pub async fn new() -> Self {
        let database = TestDatabase::create().await;
        let pool = PgPool::connect(&database.url).await.unwrap();
        run_migrations(&pool).await.unwrap();
        let storage_directory = TempDir::new().unwrap();
        let s3_router = build_s3_router(storage_directory.path(), S3_SECRET).unwrap();
        Self {
            pool,
            bucket: Storage::new(&start_s3_server(s3_router, S3_SECRET).await.unwrap()).content,
            image_directory: TempDir::new().unwrap(),
            _storage_directory: storage_directory,
            _database: database,
        }
    }

    pub async fn with_content(collections: &[Value]) -> Self {
        let workspace = Self::new().await;
        workspace.publish_collections(collections).await;
        workspace
    }

    pub async fn publish_collections(&self, collections: &[Value]) -> PublishReport {
        self.publish_directory(&ContentDirectory::new(collections)).await.unwrap()
    }

    pub async fn publish_directory(&self, directory: &ContentDirectory) -> Result<PublishReport, PublishError> {
        publish_content(&self.pool, &self.bucket, directory.path(), self.image_directory.path()).await
    }

    pub async fn diff_collections(&self, collections: &[Value]) -> ContentDiff {
        diff_content(&self.pool, ContentDirectory::new(collections).path(), self.image_directory.path()).await.unwrap()
    }

    pub async fn export_files(&self, directory: &ContentDirectory) -> anyhow::Result<ExportReport> {
        export_content(&self.pool, directory.path()).await
    }

    pub async fn execute_sql(&self, sql: &'static str) {
        sqlx::query(sql).execute(&self.pool).await.unwrap();
    }

    /// Returns each row in PostgreSQL's text form, such as `(forum,free)`.
    pub async fn select_rows(&self, sql: &'static str) -> Vec<String> {
        let query = AssertSqlSafe(format!("SELECT result::text FROM ({sql}) AS result"));
        sqlx::query_scalar(query).fetch_all(&self.pool).await.unwrap()
    }

    /// Returns the number of `content_changed` notifications that `action` causes.
    pub async fn count_notifications(&self, action: impl Future) -> usize {
        let mut listener = PgListener::connect_with(&self.pool).await.unwrap();
        listener.listen_all(["content_changed", "action_finished"]).await.unwrap();
        action.await;
        self.execute_sql("NOTIFY action_finished").await;
        let mut count = 0;
        while listener.recv().await.unwrap().channel() == "content_changed" {
            count += 1;
        }
        count
    }
}
