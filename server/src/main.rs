use std::net::SocketAddr;
use std::sync::Arc;

use anyhow::Context;
use clap::Parser;
use tokio::net::TcpListener;
use vikha_server::account::command::{AccountCommand, run_account_command};
use vikha_server::auth::google_client::GoogleProvider;
use vikha_server::config::Config;
use vikha_server::content;
use vikha_server::database::{DatabaseConfig, connect_database, run_migrations};
use vikha_server::entitlements::grants::{EntitlementCommand, run_entitlement_command};
use vikha_server::entitlements::verifier::RejectingVerifier;
use vikha_server::http::openapi::build_openapi_document;
use vikha_server::http::router::build_router;
use vikha_server::mail::{SmtpConfig, SmtpMailer};
use vikha_server::server::{Server, cancel_on_signal, initialize_logging};
use vikha_server::state::Services;
use vikha_server::storage::{Storage, StorageConfig};

/// Vikha's API server and operator tools
#[derive(Parser)]
#[command(version)]
enum Command {
    /// Run the API server and its background jobs
    Serve(Box<ServeArgs>),
    /// Bring the database schema up to date
    Migrate(DatabaseConfig),
    /// Validate, publish and export the catalog
    #[command(subcommand)]
    Content(content::Command),
    /// Delete an account
    Account {
        #[command(flatten)]
        database: DatabaseConfig,
        #[command(subcommand)]
        command: AccountCommand,
    },
    /// Grant or revoke Premium
    Entitlement {
        #[command(flatten)]
        database: DatabaseConfig,
        #[command(subcommand)]
        command: EntitlementCommand,
    },
    /// Print the OpenAPI document
    Openapi,
}

#[derive(clap::Args)]
struct ServeArgs {
    /// The address and port to listen on
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    listen_address: SocketAddr,
    /// The OAuth client that enables Google sign-in
    #[arg(long, env, requires = "google_client_secret")]
    google_client_id: Option<String>,
    /// The secret of the OAuth client
    #[arg(long, env, requires = "google_client_id", hide_env_values = true)]
    google_client_secret: Option<String>,
    #[command(flatten)]
    config: Config,
    #[command(flatten)]
    database: DatabaseConfig,
    #[command(flatten)]
    smtp: SmtpConfig,
    #[command(flatten)]
    storage: StorageConfig,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    initialize_logging();
    match Command::parse() {
        Command::Serve(args) => serve_api(*args).await?,
        Command::Migrate(database) => run_migrations(&connect_database(&database).await?).await?,
        Command::Content(command) => content::run_command(command).await?,
        Command::Account { database, command } => {
            println!("{}", run_account_command(&connect_database(&database).await?, command).await?);
        }
        Command::Entitlement { database, command } => {
            println!("{}", run_entitlement_command(&connect_database(&database).await?, command).await?);
        }
        Command::Openapi => println!("{}", build_openapi_document().to_pretty_json()?),
    }
    Ok(())
}

async fn serve_api(args: ServeArgs) -> anyhow::Result<()> {
    // An empty value, as an environment file's `GOOGLE_CLIENT_ID=` gives, leaves Google sign-in off.
    let google_credentials = args.google_client_id.filter(|id| !id.is_empty()).zip(args.google_client_secret);
    let services = Services {
        mailer: Arc::new(SmtpMailer::new(args.smtp)?),
        pool: connect_database(&args.database).await?,
        storage: Storage::new(&args.storage),
        receipt_verifier: Arc::new(RejectingVerifier),
        google: google_credentials.map(|(client_id, client_secret)| GoogleProvider::new(client_id, client_secret)),
    };
    let server = Server::new(args.config, services).await?;
    let router = build_router(server.state.clone());
    cancel_on_signal(server.state.shutdown.clone())?;

    let address = args.listen_address;
    let tcp_listener = TcpListener::bind(address).await.with_context(|| format!("cannot listen on {address}"))?;
    tracing::info!("listening on {}", tcp_listener.local_addr()?);
    server.run(tcp_listener, router).await
}
