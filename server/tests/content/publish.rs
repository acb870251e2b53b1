use serde_json::{Value, json};
use vikha_server::content::PublishError;

use crate::fixtures::{ContentDirectory, build_byzantium, build_detailed_rome, build_rome, set_field};
use crate::workspace::Workspace;

#[tokio::test]
async fn stores_labels_with_their_notes() {
    let workspace = Workspace::with_content(&[build_detailed_rome()]).await;

    let sql = "SELECT id, uncertainty, uncertainty_note_en, reconstructed, reconstruction_note_en
               FROM catalog_places ORDER BY id";
    assert_eq!(workspace.select_rows(sql).await, ["(forum,disputed,Doubt,t,Rebuilt)", "(pantheon,none,,f,)"]);
}

#[tokio::test]
async fn lists_cited_works_after_a_places_own_sources() {
    let workspace = Workspace::with_content(&[build_detailed_rome()]).await;

    let sql = "SELECT citation FROM sources WHERE place_id = 'forum' ORDER BY position";
    assert_eq!(workspace.select_rows(sql).await, ["(Article)", "(Inscription)", "(Livy)"]);
}

#[tokio::test]
async fn reorders_the_places_of_a_chapter() {
    let workspace = Workspace::with_content(&[build_rome()]).await;

    workspace.publish_collections(&[set_field(build_rome(), "/chapters/0/places", json!(["pantheon", "forum"]))]).await;

    let sql = "SELECT chapter_id, place_id FROM chapter_places ORDER BY position";
    assert_eq!(workspace.select_rows(sql).await, ["(rome.first,pantheon)", "(rome.first,forum)"]);
}

#[tokio::test]
async fn clears_optional_fields_that_the_file_no_longer_has() {
    let workspace = Workspace::with_content(&[build_detailed_rome()]).await;

    workspace.publish_collections(&[build_rome()]).await;

    assert_eq!(workspace.diff_collections(&[build_rome()]).await.changes, []);
}

#[tokio::test]
async fn publishes_a_missing_translation_as_null() {
    let workspace = Workspace::with_content(&[set_field(build_rome(), "/title/uk", Value::Null)]).await;

    assert_eq!(workspace.select_rows("SELECT id FROM collections WHERE title_uk IS NULL").await, ["(rome)"]);
}

#[tokio::test]
async fn notifies_servers_once() {
    let workspace = Workspace::new().await;

    assert_eq!(workspace.count_notifications(workspace.publish_collections(&[build_rome()])).await, 1);
}

#[tokio::test]
async fn a_repeated_publish_writes_no_content() {
    let collections = [build_detailed_rome(), build_byzantium()];
    let workspace = Workspace::with_content(&collections).await;

    assert_eq!(workspace.count_notifications(workspace.publish_collections(&collections)).await, 0);
}

#[tokio::test]
async fn concurrent_publishes_apply_the_changes_once() {
    let workspace = Workspace::new().await;
    let collections = [build_rome()];

    let (first, second) =
        tokio::join!(workspace.publish_collections(&collections), workspace.publish_collections(&collections));

    assert_eq!(first.changes.len() + second.changes.len(), 3);
}

#[tokio::test]
async fn one_invalid_file_prevents_every_change() {
    let workspace = Workspace::new().await;
    let directory = ContentDirectory::new(&[build_rome(), set_field(build_byzantium(), "/hue", 360)]);

    let result = workspace.publish_directory(&directory).await;

    assert!(matches!(result, Err(PublishError::InvalidContent(_))));
    assert_eq!(workspace.select_rows("SELECT count(*) FROM collections").await, ["(0)"]);
}

#[tokio::test]
async fn a_failed_statement_rolls_back_the_earlier_ones() {
    let workspace = Workspace::new().await;
    workspace.execute_sql("ALTER TABLE chapter_places ADD CHECK (place_id <> 'pantheon')").await;

    let result = workspace.publish_directory(&ContentDirectory::new(&[build_rome()])).await;

    assert!(matches!(result, Err(PublishError::Database(_))));
    assert_eq!(workspace.select_rows("SELECT count(*) FROM collections").await, ["(0)"]);
}
