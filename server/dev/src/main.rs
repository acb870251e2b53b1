//! The development server: the production router with fake external systems, test logins and CORS.

use std::fs;
use std::net::{IpAddr, Ipv4Addr, SocketAddr};
use std::num::NonZeroU32;
use std::path::{Path, PathBuf};
use std::sync::Arc;

use anyhow::Context;
use axum::http::header;
use clap::Parser;
use sqlx::migrate::MigrateDatabase;
use sqlx::{PgPool, Postgres};
use tokio::net::TcpListener;
use tower_http::cors::CorsLayer;
use url::Url;
use vikha_dev::mail::MemoryMailer;
use vikha_dev::storage::{PHOTO_BUCKET, build_s3_router, start_s3_server};
use vikha_dev::store::FakeStore;
use vikha_dev::{google, mail, sessions, store};
use vikha_server::config::Config;
use vikha_server::content::{PublishError, publish_content};
use vikha_server::database::{DatabaseConfig, connect_database, run_migrations};
use vikha_server::http::router::build_router;
use vikha_server::server::{Server, cancel_on_signal, initialize_logging};
use vikha_server::state::Services;
use vikha_server::storage::{Storage, StorageConfig};
use vikha_server::tokens::{SECRET_TOKEN_LENGTH, generate_token};

/// Vikha's development server
#[derive(Parser)]
struct Args {
    #[arg(long, default_value = "127.0.0.1")]
    host: IpAddr,
    #[arg(long, default_value_t = 8080)]
    port: u16,
    /// The address at which the app reaches this server [default: http://localhost:PORT]
    #[arg(long)]
    public_url: Option<Url>,
    /// The address of the app's browser preview
    #[arg(long, default_value = "http://localhost:8081")]
    app_url: Url,
    #[arg(long, default_value = "content")]
    content_directory: PathBuf,
    #[arg(long, env = "CONTENT_IMAGE_DIR", default_value = "content/images")]
    image_directory: PathBuf,
    /// Holds stored objects and the generated secret
    #[arg(long, default_value = ".data")]
    data_directory: PathBuf,
    /// Created and migrated if missing
    #[arg(long, env, default_value = "postgres://localhost/vikha_dev", hide_env_values = true)]
    database_url: String,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    initialize_logging();
    let args = Args::parse();
    let secret = load_or_create_secret(&args.data_directory)?;
    let pool = prepare_database(&args.database_url).await?;
    let s3_router = build_s3_router(&args.data_directory.join("objects"), &secret)?;
    let storage_config = start_s3_server(s3_router.clone(), &secret).await?;
    publish_files(&args, &pool, &storage_config).await?;

    let address = SocketAddr::new(args.host, args.port);
    let tcp_listener = TcpListener::bind(address).await.with_context(|| format!("cannot listen on {address}"))?;
    let port = tcp_listener.local_addr()?.port();
    let config = build_config(&args, port, &secret)?;
    let public_url = config.build_public_url("");
    let internal_host = if args.host.is_unspecified() { Ipv4Addr::LOCALHOST.into() } else { args.host };
    let internal_url = format!("http://{}", SocketAddr::new(internal_host, port));

    let mailer = Arc::new(MemoryMailer::default());
    let fake_store = Arc::new(FakeStore::new(&secret)?);
    let services = Services {
        pool,
        storage: Storage::new(&StorageConfig { public_endpoint: Some(config.public_url.clone()), ..storage_config }),
        mailer: mailer.clone(),
        receipt_verifier: fake_store.clone(),
        google: Some(google::build_provider(&public_url, &internal_url)),
    };
    let server = Server::new(config, services).await?;
    let exposed_headers = [header::RETRY_AFTER, header::ETAG, header::CONTENT_DISPOSITION];
    let router = build_router(server.state.clone())
        .merge(sessions::build_router(server.state.clone()))
        .merge(mail::build_router(mailer))
        .merge(store::build_router(fake_store))
        .merge(google::build_router())
        .route_service(&format!("/{PHOTO_BUCKET}/{{*key}}"), axum::routing::get_service(s3_router))
        .layer(CorsLayer::very_permissive().expose_headers(exposed_headers));

    cancel_on_signal(server.state.shutdown.clone())?;
    println!("API listening on {public_url}");
    server.run(tcp_listener, router).await
}

fn build_config(args: &Args, port: u16, secret: &str) -> anyhow::Result<Config> {
    Ok(Config {
        public_url: args.public_url.clone().unwrap_or(format!("http://localhost:{port}").parse()?),
        session_secret: secret.to_owned(),
        contact_email: "contact@vikha.example".parse()?,
        redirect_uris: vec![args.app_url.join("/auth/callback")?, "vikha://auth/callback".parse()?],
        trusted_proxies: Vec::new(),
        // A whole test suite calls from one address.
        client_requests_per_minute: NonZeroU32::MAX,
        client_sign_ins_per_hour: i32::MAX,
    })
}

/// Sessions, receipts and signed URLs stay valid across restarts because the secret does.
fn load_or_create_secret(data_directory: &Path) -> anyhow::Result<String> {
    let path = data_directory.join("session-secret");
    if !path.exists() {
        fs::create_dir_all(data_directory)?;
        fs::write(&path, generate_token(SECRET_TOKEN_LENGTH))?;
    }
    Ok(fs::read_to_string(path)?)
}

async fn prepare_database(database_url: &str) -> anyhow::Result<PgPool> {
    if !Postgres::database_exists(database_url).await.context("cannot connect to PostgreSQL at DATABASE_URL")? {
        Postgres::create_database(database_url).await.context("cannot create the database of DATABASE_URL")?;
    }
    let config = DatabaseConfig { database_url: database_url.to_owned(), database_max_connections: 12 };
    let pool = connect_database(&config).await?;
    run_migrations(&pool).await?;
    Ok(pool)
}

async fn publish_files(args: &Args, pool: &PgPool, storage_config: &StorageConfig) -> anyhow::Result<()> {
    let bucket = Storage::new(storage_config).content;
    match publish_content(pool, &bucket, &args.content_directory, &args.image_directory).await {
        Ok(report) => println!("{report}"),
        Err(error @ PublishError::UnexportedEdits(_)) => tracing::warn!("serving the database's content: {error}"),
        Err(error) => return Err(error.into()),
    }
    Ok(())
}
