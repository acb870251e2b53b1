//! Drafts, retirement, and places that several collections share.

use serde_json::Value;

use crate::fixtures::{build_byzantium, build_collection, build_rome, set_field};
use crate::workspace::Workspace;

fn set_draft(collection: Value) -> Value {
    set_field(collection, "/draft", true)
}

async fn list_served_places(workspace: &Workspace) -> Vec<String> {
    let sql = "SELECT id, collection_id, CASE WHEN retired THEN 'retired' ELSE tier::text END
               FROM catalog_places ORDER BY id";
    workspace.select_rows(sql).await
}

#[tokio::test]
async fn a_draft_and_its_places_are_not_served() {
    let workspace = Workspace::with_content(&[build_rome(), set_draft(build_byzantium())]).await;

    assert_eq!(workspace.select_rows("SELECT id FROM catalog_collections").await, ["(rome)"]);
    assert_eq!(list_served_places(&workspace).await, ["(forum,rome,free)", "(pantheon,rome,free)"]);
}

#[tokio::test]
async fn a_place_removed_as_its_draft_is_published_is_never_served() {
    let workspace = Workspace::with_content(&[set_draft(build_rome())]).await;

    workspace.publish_collections(&[build_collection("rome", 1, &["forum"])]).await;

    assert_eq!(list_served_places(&workspace).await, ["(forum,rome,free)"]);
}

#[tokio::test]
async fn a_place_in_any_published_free_collection_is_free() {
    let collections = [set_field(build_rome(), "/tier", "premium"), set_field(build_byzantium(), "/tier", "free")];
    let workspace = Workspace::with_content(&collections).await;

    assert_eq!(
        list_served_places(&workspace).await,
        ["(forum,rome,premium)", "(pantheon,rome,free)", "(ravenna,byzantium,free)"]
    );
}

#[tokio::test]
async fn a_place_defined_in_a_free_draft_follows_the_published_collection_that_lists_it() {
    let workspace = Workspace::with_content(&[set_draft(build_rome()), build_byzantium()]).await;

    assert_eq!(list_served_places(&workspace).await, ["(pantheon,byzantium,premium)", "(ravenna,byzantium,premium)"]);
}

#[tokio::test]
async fn a_removed_place_is_retired() {
    let workspace = Workspace::with_content(&[build_rome()]).await;

    workspace.publish_collections(&[build_collection("rome", 1, &["forum"])]).await;

    assert_eq!(list_served_places(&workspace).await, ["(forum,rome,free)", "(pantheon,rome,retired)"]);
}

#[tokio::test]
async fn a_removed_file_retires_its_collection_and_places() {
    let egypt = build_collection("egypt", 2, &["giza"]);
    let workspace = Workspace::with_content(&[build_rome(), egypt]).await;

    workspace.publish_collections(&[build_rome()]).await;

    assert_eq!(workspace.select_rows("SELECT id FROM catalog_collections").await, ["(rome)"]);
    assert_eq!(workspace.select_rows("SELECT id FROM catalog_places WHERE retired").await, ["(giza)"]);
}

#[tokio::test]
async fn a_restored_file_serves_its_places_again() {
    let workspace = Workspace::with_content(&[build_rome()]).await;
    workspace.publish_collections(&[set_draft(build_collection("egypt", 2, &["giza"]))]).await;

    workspace.publish_collections(&[build_rome()]).await;

    assert_eq!(list_served_places(&workspace).await, ["(forum,rome,free)", "(pantheon,rome,free)"]);
}

#[tokio::test]
async fn returning_a_collection_to_draft_retires_its_places() {
    let workspace = Workspace::with_content(&[build_rome()]).await;

    workspace.publish_collections(&[set_draft(build_rome())]).await;

    assert_eq!(list_served_places(&workspace).await, ["(forum,rome,retired)", "(pantheon,rome,retired)"]);
}

#[tokio::test]
async fn a_place_moved_to_another_file_changes_collection() {
    let workspace = Workspace::with_content(&[build_rome()]).await;

    let collections = [build_collection("rome", 1, &["forum"]), build_collection("domes", 2, &["pantheon"])];
    workspace.publish_collections(&collections).await;

    assert_eq!(list_served_places(&workspace).await, ["(forum,rome,free)", "(pantheon,domes,free)"]);
}

#[tokio::test]
async fn published_at_is_the_time_of_the_first_publish() {
    let workspace = Workspace::with_content(&[build_rome()]).await;
    let sql = "SELECT published_at FROM collections WHERE published_at IS NOT NULL";
    let expected = workspace.select_rows(sql).await.remove(0);

    workspace.publish_collections(&[set_draft(build_rome())]).await;
    workspace.publish_collections(&[build_rome()]).await;

    assert_eq!(workspace.select_rows(sql).await, [expected]);
}
