//! The repository's own content and schema.

use std::collections::BTreeSet;
use std::fs;
use std::path::Path;

use serde_json::Value;
use vikha_server::content::{generate_json_schema, publish_content, validate_content};

use crate::fixtures::ContentDirectory;
use crate::workspace::Workspace;

const CONTENT_DIRECTORY: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/../content");

#[test]
fn the_content_has_no_errors_or_warnings() {
    let problems = validate_content(Path::new(CONTENT_DIRECTORY));

    assert_eq!(problems.iter().count(), 0, "{problems}");
}

#[tokio::test]
async fn the_content_survives_an_export() {
    let workspace = Workspace::new().await;
    let image_directory = workspace.image_directory.path();
    publish_content(&workspace.pool, &workspace.bucket, Path::new(CONTENT_DIRECTORY), image_directory).await.unwrap();
    let directory = ContentDirectory::new(&[]);

    workspace.export_files(&directory).await.unwrap();

    assert_eq!(workspace.publish_directory(&directory).await.unwrap().changes, []);
}

#[test]
fn the_json_schema_file_is_current() {
    let file = fs::read_to_string(Path::new(CONTENT_DIRECTORY).join("collection.schema.json")).unwrap();

    assert!(
        file.lines().eq(generate_json_schema().lines()),
        "run `vikha-server content schema > content/collection.schema.json`"
    );
}

#[tokio::test]
async fn the_database_and_the_json_schema_have_the_same_place_kinds() {
    let workspace = Workspace::new().await;
    let schema: Value = serde_json::from_str(&generate_json_schema()).unwrap();

    let sql = "SELECT enum_range(NULL::place_kind)::text[]";
    let kinds: Vec<String> = sqlx::query_scalar(sql).fetch_one(&workspace.pool).await.unwrap();

    let expected: BTreeSet<String> =
        serde_json::from_value(schema["definitions"]["PlaceKind"]["enum"].clone()).unwrap();
    assert_eq!(BTreeSet::from_iter(kinds), expected);
}
