//! Edits made with a database tool.

use vikha_server::content::PublishError;

use crate::fixtures::{ContentDirectory, build_detailed_rome, build_rome, set_field};
use crate::workspace::Workspace;

const EDIT_PER_TABLE: [&str; 6] = [
    "UPDATE collections SET tier = 'premium'",
    "UPDATE chapters SET slug = 'renamed'",
    "UPDATE chapter_places SET position = 3 - position",
    "UPDATE places SET role_en = 'Edited' WHERE id = 'forum'",
    "INSERT INTO sources (place_id, position, kind, citation) VALUES ('forum', 9, 'primary', 'Coin')",
    "DELETE FROM images",
];

#[tokio::test]
async fn an_edit_to_any_table_notifies_servers() {
    let workspace = Workspace::with_content(&[build_detailed_rome()]).await;

    for sql in EDIT_PER_TABLE {
        assert_eq!(workspace.count_notifications(workspace.execute_sql(sql)).await, 1, "{sql}");
    }
}

#[tokio::test]
async fn an_edit_to_any_table_blocks_publishing_until_it_is_exported() {
    let workspace = Workspace::with_content(&[build_detailed_rome()]).await;
    let directory = ContentDirectory::new(&[build_detailed_rome()]);

    for sql in EDIT_PER_TABLE {
        workspace.execute_sql(sql).await;
        let result = workspace.publish_directory(&directory).await;
        assert!(matches!(result, Err(PublishError::UnexportedEdits(ids)) if ids == ["rome"]), "{sql}");

        workspace.export_files(&directory).await.unwrap();
        assert_eq!(workspace.publish_directory(&directory).await.unwrap().changes, [], "{sql}");
    }
}

#[tokio::test]
async fn an_edit_that_the_file_also_has_does_not_block_publishing() {
    let workspace = Workspace::with_content(&[build_rome()]).await;
    workspace.execute_sql("UPDATE collections SET hue = 100").await;

    assert_eq!(workspace.publish_collections(&[set_field(build_rome(), "/hue", 100)]).await.changes, []);
}

#[tokio::test]
async fn setting_a_draft_to_published_serves_its_places() {
    let workspace = Workspace::with_content(&[set_field(build_rome(), "/draft", true)]).await;

    workspace.execute_sql("UPDATE collections SET status = 'published'").await;

    assert_eq!(workspace.select_rows("SELECT count(*) FROM catalog_places WHERE NOT retired").await, ["(2)"]);
}

#[tokio::test]
async fn constraints_reject_invalid_edits() {
    let workspace = Workspace::with_content(&[build_detailed_rome()]).await;

    for (sql, expected) in [
        ("UPDATE places SET lat = 91", "places_lat_check"),
        ("UPDATE places SET title_en = NULL, title_uk = NULL", "title_required"),
        ("UPDATE places SET uncertainty = 'uncertain'", "uncertainty_has_note"),
        ("UPDATE places SET access_as_of = NULL", "access_note_has_date"),
        ("UPDATE sources SET url = 'javascript:alert(1)'", "http_url"),
        ("UPDATE images SET credit_text = ' '", "nonblank_text"),
        ("UPDATE places SET id = 'renamed' WHERE id = 'pantheon'", "has been published"),
        ("DELETE FROM places WHERE id = 'pantheon'", "has been published"),
    ] {
        let error = sqlx::query(sql).execute(&workspace.pool).await.unwrap_err();
        assert!(error.to_string().contains(expected), "{sql}: {error}");
    }
}
