//! The `content` subcommands.

use std::path::PathBuf;

use sqlx::PgPool;

use super::{PublishError, diff_content, export_content, generate_json_schema, publish_content, validate_content};
use crate::database::{DatabaseConfig, connect_database, ensure_migrated};
use crate::storage::{Storage, StorageConfig};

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
    #[command(flatten)]
    config: DatabaseConfig,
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
        let pool = connect_database(&self.config).await?;
        ensure_migrated(&pool).await?;
        Ok(pool)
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
