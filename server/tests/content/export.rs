use proptest::prelude::*;
use proptest::strategy::ValueTree;
use proptest::test_runner::TestRunner;

use crate::fixtures::{
    ContentDirectory, build_byzantium, build_collection, build_detailed_rome, build_rome, set_field,
};
use crate::workspace::Workspace;

async fn export_to_new_directory(workspace: &Workspace) -> ContentDirectory {
    let directory = ContentDirectory::new(&[]);
    workspace.export_files(&directory).await.unwrap();
    directory
}

#[tokio::test]
async fn publishing_an_export_changes_nothing() {
    let collections = [build_detailed_rome(), set_field(build_byzantium(), "/draft", true)];
    let workspace = Workspace::with_content(&collections).await;

    let directory = export_to_new_directory(&workspace).await;

    assert_eq!(workspace.publish_directory(&directory).await.unwrap().changes, []);
}

#[tokio::test]
async fn any_text_and_coordinate_survive_an_export() {
    let word = "[ -~]{1,6}|[а-яії’«»—]{1,9}|null|true|NO|~|0x1F|1e3|007|1\\.50|\\.inf|---|: | #|\n|\t|\u{a0}";
    let text = prop_oneof![prop::collection::vec(word, 1), prop::collection::vec(word, 1..80)]
        .prop_map(|words| words.concat())
        .prop_filter("blank text", |text| !text.trim().is_empty());
    let strategy = (text, -90.0..90.0_f64);
    let mut runner = TestRunner::deterministic();
    let workspace = Workspace::with_content(&[build_rome()]).await;

    for _ in 0..60 {
        let (text, lat) = strategy.new_tree(&mut runner).unwrap().current();
        let sql = "WITH edited AS (UPDATE sources SET citation = $1)
                   UPDATE places SET title_en = $1, role_uk = $1, lat = $2";
        sqlx::query(sql).bind(&text).bind(lat).execute(&workspace.pool).await.unwrap();

        let directory = export_to_new_directory(&workspace).await;

        assert_eq!(workspace.publish_directory(&directory).await.expect(&text).changes, [], "{text:?}");
    }
}

#[tokio::test]
async fn rewrites_only_the_files_of_edited_collections() {
    let collections = [build_rome(), build_byzantium()];
    let workspace = Workspace::with_content(&collections).await;
    let directory = ContentDirectory::new(&collections);
    let original_rome = directory.read_file("rome.yaml");
    workspace.execute_sql("UPDATE places SET role_en = 'Mosaics' WHERE id = 'ravenna'").await;

    workspace.export_files(&directory).await.unwrap();

    assert!(directory.read_file("byzantium.yaml").contains("en: Mosaics"));
    assert_eq!(directory.read_file("rome.yaml"), original_rome);
}

#[tokio::test]
async fn keeps_unpublished_changes_in_other_files() {
    let workspace = Workspace::with_content(&[build_rome(), build_byzantium()]).await;
    let directory = ContentDirectory::new(&[set_field(build_rome(), "/hue", 100), build_byzantium()]);
    workspace.execute_sql("UPDATE collections SET hue = 200 WHERE id = 'byzantium'").await;

    workspace.export_files(&directory).await.unwrap();
    workspace.publish_directory(&directory).await.unwrap();

    assert_eq!(workspace.select_rows("SELECT hue FROM collections ORDER BY position").await, ["(100)", "(200)"]);
}

#[tokio::test]
async fn overwrites_neither_side_when_both_have_changed() {
    let workspace = Workspace::with_content(&[build_rome()]).await;
    let directory = ContentDirectory::new(&[set_field(build_rome(), "/hue", 100)]);
    workspace.execute_sql("UPDATE collections SET hue = 200").await;

    let error = workspace.export_files(&directory).await.unwrap_err();

    assert!(error.to_string().starts_with("rome changed both in the files and in the database"));
    assert!(directory.read_file("rome.yaml").contains("hue: 100"));
    assert!(workspace.publish_directory(&directory).await.is_err());
}

#[tokio::test]
async fn an_export_to_another_directory_allows_publishing_a_merged_file() {
    let workspace = Workspace::with_content(&[build_rome()]).await;
    workspace.execute_sql("UPDATE collections SET hue = 200").await;

    export_to_new_directory(&workspace).await;
    workspace.publish_collections(&[set_field(build_rome(), "/hue", 150)]).await;

    assert_eq!(workspace.select_rows("SELECT hue FROM collections").await, ["(150)"]);
}

#[tokio::test]
async fn omits_retired_places() {
    let workspace = Workspace::with_content(&[build_rome()]).await;
    workspace.publish_collections(&[build_collection("rome", 1, &["forum"])]).await;

    assert!(!export_to_new_directory(&workspace).await.read_file("rome.yaml").contains("pantheon"));
}

#[tokio::test]
async fn deletes_a_retired_collections_file_and_moves_its_shared_place() {
    let collections = [build_detailed_rome(), build_byzantium()];
    let workspace = Workspace::with_content(&collections).await;
    let directory = ContentDirectory::new(&collections);
    workspace.execute_sql("UPDATE collections SET status = 'retired' WHERE id = 'rome'").await;

    workspace.export_files(&directory).await.unwrap();

    assert!(!directory.path().join("rome.yaml").exists());
    assert!(directory.read_file("byzantium.yaml").contains("id: pantheon"));
    assert_eq!(workspace.publish_directory(&directory).await.unwrap().changes, []);
}

#[tokio::test]
async fn keeps_both_citations_of_a_work_that_was_edited_for_one_place() {
    let workspace = Workspace::with_content(&[build_detailed_rome()]).await;
    workspace.execute_sql("UPDATE sources SET citation = 'Livy I' WHERE place_id = 'pantheon' AND position = 3").await;

    let file = export_to_new_directory(&workspace).await.read_file("rome.yaml");

    assert!(file.contains("citation: Livy\n") && file.contains("citation: Livy I\n"), "{file}");
}
