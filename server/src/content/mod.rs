//! The editor's tools: they validate content files, publish them to the database and export them back.

mod baseline;
mod command;
mod diff;
mod document;
mod export;
mod files;
mod formats;
pub(crate) mod hash;
pub mod image_codec;
mod images;
mod load;
mod problems;
mod publish;
mod save;
mod schema;
pub mod types;
mod validation;

pub use command::{Command, run_command};
pub use diff::{Change, ContentDiff, diff_content};
pub use export::{ExportReport, export_content};
pub use problems::{Problem, Problems, Severity};
pub use publish::{PublishError, PublishReport, publish_content};
pub use schema::generate_json_schema;
pub use validation::validate_content;
