//! The PostgreSQL pool and migrations.

use std::time::Duration;

use anyhow::{Context, ensure};
use apalis_postgres::PostgresStorage;
use sqlx::migrate::Migrator;
use sqlx::postgres::PgPoolOptions;
use sqlx::{Connection, Executor, PgConnection, PgPool};

/// With PostgreSQL unreachable, a request gets its 503 after this long.
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(3);
const PING_AFTER_IDLE: Duration = Duration::from_millis(500);
/// An instance that loses power or its network keeps its locks until PostgreSQL ends the transaction. Without these
/// timeouts that takes hours, and the requests that wait for such a lock exhaust the other instances' pools.
const SESSION_SETTINGS: &str = "SET lock_timeout = '5s'; SET idle_in_transaction_session_timeout = '30s'";

static MIGRATOR: Migrator = sqlx::migrate!();

#[derive(clap::Args, Clone)]
pub struct DatabaseConfig {
    /// PostgreSQL's address, such as postgres://vikha:password@localhost/vikha
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,
    /// Connections per instance, two of which listen for notifications
    #[arg(long, env, default_value_t = 20, value_parser = clap::value_parser!(u32).range(4..))]
    pub database_max_connections: u32,
}

pub async fn connect_database(config: &DatabaseConfig) -> anyhow::Result<PgPool> {
    // A pool reports every connection failure as a timeout; a single connection reports the cause.
    PgConnection::connect(&config.database_url).await.context("cannot connect to DATABASE_URL")?.close().await?;

    let options = PgPoolOptions::new()
        .max_connections(config.database_max_connections)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .after_connect(|connection, _| Box::pin(async move { connection.execute(SESSION_SETTINGS).await.map(drop) }))
        // The default pings before every query. Only a connection that was idle is worth that round trip.
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > PING_AFTER_IDLE {
                    connection.ping().await?;
                }
                Ok(true)
            })
        });
    Ok(options.connect_lazy(&config.database_url)?)
}

pub async fn run_migrations(pool: &PgPool) -> anyhow::Result<()> {
    PostgresStorage::setup(pool).await.context("job queue migration failed")?;
    MIGRATOR.run(pool).await.context("migration failed")
}

pub async fn ensure_migrated(pool: &PgPool) -> anyhow::Result<()> {
    const MESSAGE: &str = "database schema is out of date: run `vikha-server migrate`";
    let applied_versions =
        sqlx::query_scalar!("SELECT version FROM _sqlx_migrations").fetch_all(pool).await.context(MESSAGE)?;
    ensure!(MIGRATOR.iter().all(|migration| applied_versions.contains(&migration.version)), MESSAGE);
    Ok(())
}
