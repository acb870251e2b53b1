//! Tests of the editor's tools, against PostgreSQL and an S3 server.

#[path = "../support/fixtures.rs"]
pub mod api_fixtures;

mod command;
mod database_edits;
mod diff;
mod export;
mod file_encoding;
mod fixtures;
mod image_codec;
mod images;
mod lifecycle;
mod publish;
mod repository;
mod validation;
mod workspace;
