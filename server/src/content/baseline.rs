//! Tracks the state on which files and database last agreed, so that neither overwrites the other's edits.

use std::collections::{BTreeMap, BTreeSet};

use sqlx::PgConnection;

use super::document::CollectionDocument;

/// Document hashes by collection id.
pub type DocumentHashes = BTreeMap<String, String>;

pub fn hash_documents(documents: &[CollectionDocument]) -> DocumentHashes {
    documents.iter().map(|document| (document.id.clone(), document.compute_hash())).collect()
}

/// Blocks other writers of content until the transaction ends. Reads and foreign key checks continue.
pub async fn lock_content(connection: &mut PgConnection) -> sqlx::Result<()> {
    sqlx::query!("SET LOCAL lock_timeout = '30s'").execute(&mut *connection).await?;
    sqlx::query!(
        "LOCK TABLE content_baselines, collections, chapters, places, chapter_places, sources, images, image_files
         IN SHARE ROW EXCLUSIVE MODE"
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn load_baselines(connection: &mut PgConnection) -> sqlx::Result<DocumentHashes> {
    let rows = sqlx::query!("SELECT collection_id, hash FROM content_baselines").fetch_all(connection).await?;
    Ok(rows.into_iter().map(|row| (row.collection_id, row.hash)).collect())
}

pub async fn save_baselines(connection: &mut PgConnection, hashes: DocumentHashes) -> sqlx::Result<()> {
    let (ids, hashes): (Vec<_>, Vec<_>) = hashes.into_iter().unzip();
    sqlx::query!("DELETE FROM content_baselines").execute(&mut *connection).await?;
    sqlx::query!("INSERT INTO content_baselines SELECT * FROM unnest($1::text[], $2::text[])", &ids, &hashes)
        .execute(connection)
        .await?;
    Ok(())
}

/// Returns the ids of collections whose `stored` state matches neither their baseline nor their file.
pub fn find_unexported_edits(
    baselines: &DocumentHashes,
    stored: &DocumentHashes,
    files: &DocumentHashes,
) -> Vec<String> {
    let ids: BTreeSet<_> = baselines.keys().chain(stored.keys()).cloned().collect();
    ids.into_iter().filter(|id| stored.get(id) != baselines.get(id) && stored.get(id) != files.get(id)).collect()
}
