//! Reads the database's content as documents.

use std::collections::{BTreeMap, HashMap};

use sqlx::PgConnection;

use super::document::{CollectionDocument, Place, Source};
use super::problems::Problems;
use super::schema::{normalize_document, normalize_text};
use super::types::SourceKind;

struct StoredSource {
    bibliography_key: Option<String>,
    source: Source,
}

/// Returns every collection that is not retired, with the places that some chapter lists.
pub async fn load_documents(connection: &mut PgConnection) -> sqlx::Result<Vec<CollectionDocument>> {
    let values = sqlx::query_file_scalar!("src/content/load.sql").fetch_all(&mut *connection).await?;
    let mut sources_by_place_id = load_sources(connection).await?;
    let mut documents = Vec::new();
    for mut value in values {
        // Problems are discarded: an edit that breaks a file rule is still exported, and `validate` then reports it.
        normalize_document(&mut value, &mut Problems::default().create_reporter(""));
        let mut document: CollectionDocument = serde_json::from_value(value).map_err(sqlx::Error::decode)?;
        for place in &mut document.places {
            for stored in sources_by_place_id.remove(&place.id).unwrap_or_default() {
                attach_source(place, &mut document.bibliography, stored);
            }
        }
        documents.push(document);
    }
    Ok(documents)
}

async fn load_sources(connection: &mut PgConnection) -> sqlx::Result<HashMap<String, Vec<StoredSource>>> {
    let rows = sqlx::query!(
        r#"SELECT place_id, bibliography_key, kind AS "kind: SourceKind", citation, url FROM sources ORDER BY position"#
    )
    .fetch_all(connection)
    .await?;
    let mut sources_by_place_id: HashMap<_, Vec<_>> = HashMap::new();
    for row in rows {
        let source = Source { kind: row.kind, citation: normalize_text(&row.citation), url: row.url };
        let stored = StoredSource { bibliography_key: row.bibliography_key, source };
        sources_by_place_id.entry(row.place_id).or_default().push(stored);
    }
    Ok(sources_by_place_id)
}

/// A row that no longer matches the other rows with its bibliography key becomes a source of its place alone.
fn attach_source(place: &mut Place, bibliography: &mut BTreeMap<String, Source>, stored: StoredSource) {
    let StoredSource { bibliography_key, source } = stored;
    match bibliography_key.filter(|key| *bibliography.entry(key.clone()).or_insert_with(|| source.clone()) == source) {
        Some(key) => place.works.push(key),
        None => place.sources.push(source),
    }
}
