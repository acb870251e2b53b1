use crate::fixtures::{build_collection, build_rome, set_field};
use crate::workspace::Workspace;

#[tokio::test]
async fn shows_the_old_and_new_value_of_a_field() {
    let workspace = Workspace::with_content(&[build_rome()]).await;

    let diff = workspace.diff_collections(&[set_field(build_rome(), "/places/0/sources/1/citation", "Coin")]).await;

    assert_eq!(
        diff.to_string().lines().collect::<Vec<_>>(),
        [
            "update place forum: sources[2].citation",
            r#"  - sources[2].citation: "Inscription""#,
            r#"  + sources[2].citation: "Coin""#,
            "Changes: 1. Photos to upload: 0.",
        ]
    );
}

#[tokio::test]
async fn lists_the_changes_that_publish_then_makes() {
    let workspace = Workspace::with_content(&[build_rome()]).await;
    let collections = [build_collection("rome", 1, &["forum", "ostia"])];

    let changes = workspace.diff_collections(&collections).await.changes;

    assert_eq!(
        changes.iter().map(ToString::to_string).collect::<Vec<_>>(),
        ["update collection rome: chapters[1].places, places", "add place ostia", "retire place pantheon"]
    );
    assert_eq!(workspace.publish_collections(&collections).await.changes, changes);
}

#[tokio::test]
async fn reports_unexported_database_edits() {
    let workspace = Workspace::with_content(&[build_rome()]).await;
    workspace.execute_sql("UPDATE collections SET hue = 100").await;

    assert_eq!(workspace.diff_collections(&[build_rome()]).await.unexported_edits, ["rome"]);
}
