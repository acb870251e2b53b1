//! The `content` subcommands.

use std::path::PathBuf;
use std::time::Duration;

use anyhow::Context;
use sqlx::PgPool;
use sqlx::postgres::PgPoolOptions;

use super::{PublishError, diff_content, export_content, generate_json_schema, publish_content, validate_content};
use crate::storage::{Storage, StorageConfig};

const CONNECT_TIMEOUT: Duration = Duration::from_secs(5);

#[derive(clap::Subcommand)]
pub enum Command {
    /// Report every problem in the content files
    Validate(DirectoryArgs),
    /// Show what `publish` would change
    Diff(ComparisonArgs),
    /// Write the content files to the database, and their photos to object storage
    Publish(Box<PublishArgs>),
    /// Write the database's content to files
    Export(DatabaseArgs),
    /// Print the JSON Schema of a content file
    Schema,
}

#[derive(clap::Args)]
pub struct DirectoryArgs {
    /// Directory with one YAML file per collection
    #[arg(env = "CONTENT_DIR", default_value = "content")]
    directory: PathBuf,
}

#[derive(clap::Args)]
pub struct DatabaseArgs {
    #[command(flatten)]
    content: DirectoryArgs,
    /// PostgreSQL's address
    #[arg(long, env = "DATABASE_URL", hide_env_values = true)]
    database_url: String,
}

#[derive(clap::Args)]
pub struct ComparisonArgs {
    #[command(flatten)]
    database: DatabaseArgs,
    /// Directory with the photo files that the content names [default: DIRECTORY/images]
    #[arg(long, env = "CONTENT_IMAGE_DIR")]
    image_directory: Option<PathBuf>,
}

#[derive(clap::Args)]
pub struct PublishArgs {
    #[command(flatten)]
    comparison: ComparisonArgs,
    #[command(flatten)]
    storage: StorageConfig,
}

impl DatabaseArgs {
    async fn connect(&self) -> anyhow::Result<PgPool> {
        let options = PgPoolOptions::new().acquire_timeout(CONNECT_TIMEOUT);
        options.connect(&self.database_url).await.context("cannot connect to PostgreSQL at DATABASE_URL")
    }
}

impl ComparisonArgs {
    /// Returns the content directory and the image directory.
    fn into_directories(self) -> (PathBuf, PathBuf) {
        let directory = self.database.content.directory;
        let image_directory = self.image_directory.unwrap_or_else(|| directory.join("images"));
        (directory, image_directory)
    }
}

/// Runs `command` and prints its report. Each subcommand carries the settings that it needs.
pub async fn run_command(command: Command) -> anyhow::Result<()> {
    match command {
        Command::Validate(args) => {
            let problems = validate_content(&args.directory);
            if problems.has_errors() {
                return Err(PublishError::InvalidContent(problems).into());
            }
            println!("{problems}");
        }
        Command::Diff(args) => {
            let pool = args.database.connect().await?;
            let (directory, image_directory) = args.into_directories();
            println!("{}", diff_content(&pool, &directory, &image_directory).await?);
        }
        Command::Publish(args) => {
            let pool = args.comparison.database.connect().await?;
            let bucket = Storage::new(&args.storage).content;
            let (directory, image_directory) = args.comparison.into_directories();
            let report = publish_content(&pool, &bucket, &directory, &image_directory).await?;
            report.warnings.iter().for_each(|warning| println!("{warning}"));
            report.changes.iter().for_each(|change| println!("{change}"));
            println!("{report}");
        }
        Command::Export(args) => println!("{}", export_content(&args.connect().await?, &args.content.directory).await?),
        Command::Schema => print!("{}", generate_json_schema()),
    }
    Ok(())
}
