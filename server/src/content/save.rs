//! Writes documents to the database, with a fixed number of statements.

use std::collections::HashMap;

use serde_json::{Value, json};
use sqlx::PgConnection;

use super::document::CollectionDocument;

/// Rewrites the `documents` that differ from `stored`, and retires the stored collections that have no document.
pub async fn save_documents(
    connection: &mut PgConnection,
    stored: &[CollectionDocument],
    documents: &[CollectionDocument],
) -> sqlx::Result<()> {
    let mut unmatched: HashMap<_, _> = stored.iter().map(|document| (&document.id, document)).collect();
    let changed: Vec<_> =
        documents.iter().filter(|document| unmatched.remove(&document.id) != Some(document)).collect();
    let retired_ids: Vec<_> = unmatched.into_keys().cloned().collect();
    let affected_ids: Vec<_> = changed.iter().map(|document| &document.id).chain(&retired_ids).cloned().collect();
    // Even a statement that changes no row notifies the servers to reload.
    if affected_ids.is_empty() {
        return Ok(());
    }

    // Chapters are deleted first and inserted last, because triggers mark a place as published as soon as a published
    // collection lists it. In another order, publishing a draft would also expose the places just removed from it.
    sqlx::query!("DELETE FROM chapters WHERE collection_id = ANY($1)", &affected_ids).execute(&mut *connection).await?;
    sqlx::query!("UPDATE collections SET status = 'retired' WHERE id = ANY($1)", &retired_ids)
        .execute(&mut *connection)
        .await?;
    let rows = Rows::from_documents(&changed);
    upsert_collections(connection, &rows.collections).await?;
    upsert_places(connection, &rows.places).await?;
    replace_sources(connection, &rows.place_ids, &rows.sources).await?;
    replace_images(connection, &rows.place_ids, &rows.images).await?;
    insert_chapters(connection, &rows.chapters).await
}

/// The parts of several documents, grouped by table, as JSON with the field names of the file format.
#[derive(Default)]
struct Rows {
    collections: Vec<Value>,
    chapters: ChildRows,
    places: ChildRows,
    place_ids: Vec<String>,
    sources: ChildRows,
    images: ChildRows,
}

/// Parallel arrays for `unnest`.
#[derive(Default)]
struct ChildRows {
    parent_ids: Vec<String>,
    positions: Vec<i32>,
    values: Vec<Value>,
}

impl Rows {
    fn from_documents(documents: &[&CollectionDocument]) -> Self {
        let mut rows = Self::default();
        for document in documents {
            rows.collections.push(document.serialize_own_fields());
            rows.chapters.add_children(&document.id, &document.chapters);
            rows.places.add_children(&document.id, &document.places);
            for place in &document.places {
                let sources = place.sources.iter().map(|source| json!({ "source": source }));
                let works = place.works.iter().map(|key| json!({ "source": document.bibliography[key], "key": key }));
                rows.sources.add_children(&place.id, sources.chain(works));
                rows.images.add_children(&place.id, &place.images);
                rows.place_ids.push(place.id.clone());
            }
        }
        rows
    }
}

impl ChildRows {
    fn add_children(&mut self, parent_id: &str, children: impl IntoIterator<Item = impl serde::Serialize>) {
        for (position, child) in (1..).zip(children) {
            self.parent_ids.push(parent_id.to_owned());
            self.positions.push(position);
            self.values.push(json!(child));
        }
    }
}

async fn upsert_collections(connection: &mut PgConnection, collections: &[Value]) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO collections (
             id, position, tier, hue, cover_place_id, status,
             title_en, title_uk, era_en, era_uk, region_en, region_uk, intro_en, intro_uk
         )
         SELECT
             item ->> 'id', (item ->> 'order')::integer, (item ->> 'tier')::tier, (item ->> 'hue')::integer,
             item ->> 'cover', CASE WHEN item -> 'draft' = 'true' THEN 'draft' ELSE 'published' END::collection_status,
             item #>> '{title,en}', item #>> '{title,uk}', item #>> '{era,en}', item #>> '{era,uk}',
             item #>> '{region,en}', item #>> '{region,uk}', item #>> '{intro,en}', item #>> '{intro,uk}'
         FROM unnest($1::jsonb[]) AS item
         ON CONFLICT (id) DO UPDATE SET
             position = excluded.position, tier = excluded.tier, hue = excluded.hue,
             cover_place_id = excluded.cover_place_id, status = excluded.status,
             title_en = excluded.title_en, title_uk = excluded.title_uk,
             era_en = excluded.era_en, era_uk = excluded.era_uk,
             region_en = excluded.region_en, region_uk = excluded.region_uk,
             intro_en = excluded.intro_en, intro_uk = excluded.intro_uk",
        collections
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn upsert_places(connection: &mut PgConnection, places: &ChildRows) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO places (
             collection_id, position, id, country, kind, backdrop, lat, lng,
             title_en, title_uk, locality_en, locality_uk, date_en, date_uk, role_en, role_uk, look_for_en, look_for_uk,
             uncertainty, uncertainty_note_en, uncertainty_note_uk, reconstruction_note_en, reconstruction_note_uk,
             access_as_of, access_note_en, access_note_uk
         )
         SELECT
             parent_id, position, item ->> 'id', item ->> 'country', (item ->> 'kind')::place_kind,
             (item ->> 'backdrop')::backdrop, (item ->> 'lat')::float8, (item ->> 'lng')::float8,
             item #>> '{title,en}', item #>> '{title,uk}', item #>> '{locality,en}', item #>> '{locality,uk}',
             item #>> '{date,en}', item #>> '{date,uk}', item #>> '{role,en}', item #>> '{role,uk}',
             item #>> '{lookFor,en}', item #>> '{lookFor,uk}',
             coalesce(item #>> '{uncertainty,level}', 'none')::uncertainty,
             item #>> '{uncertainty,note,en}', item #>> '{uncertainty,note,uk}',
             item #>> '{reconstruction,en}', item #>> '{reconstruction,uk}',
             item #>> '{access,asOf}', item #>> '{access,note,en}', item #>> '{access,note,uk}'
         FROM unnest($1::text[], $2::integer[], $3::jsonb[]) AS input (parent_id, position, item)
         ON CONFLICT (id) DO UPDATE SET
             collection_id = excluded.collection_id, position = excluded.position, country = excluded.country,
             kind = excluded.kind, backdrop = excluded.backdrop, lat = excluded.lat, lng = excluded.lng,
             title_en = excluded.title_en, title_uk = excluded.title_uk,
             locality_en = excluded.locality_en, locality_uk = excluded.locality_uk,
             date_en = excluded.date_en, date_uk = excluded.date_uk,
             role_en = excluded.role_en, role_uk = excluded.role_uk,
             look_for_en = excluded.look_for_en, look_for_uk = excluded.look_for_uk,
             uncertainty = excluded.uncertainty,
             uncertainty_note_en = excluded.uncertainty_note_en, uncertainty_note_uk = excluded.uncertainty_note_uk,
             reconstruction_note_en = excluded.reconstruction_note_en,
             reconstruction_note_uk = excluded.reconstruction_note_uk,
             access_as_of = excluded.access_as_of,
             access_note_en = excluded.access_note_en, access_note_uk = excluded.access_note_uk",
        &places.parent_ids,
        &places.positions,
        &places.values
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn replace_sources(connection: &mut PgConnection, place_ids: &[String], sources: &ChildRows) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sources WHERE place_id = ANY($1)", place_ids).execute(&mut *connection).await?;
    sqlx::query!(
        "INSERT INTO sources (place_id, position, bibliography_key, kind, citation, url)
         SELECT
             parent_id, position, item ->> 'key',
             (item #>> '{source,kind}')::source_kind, item #>> '{source,citation}', item #>> '{source,url}'
         FROM unnest($1::text[], $2::integer[], $3::jsonb[]) AS input (parent_id, position, item)",
        &sources.parent_ids,
        &sources.positions,
        &sources.values
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn replace_images(connection: &mut PgConnection, place_ids: &[String], images: &ChildRows) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM images WHERE place_id = ANY($1)", place_ids).execute(&mut *connection).await?;
    sqlx::query!(
        "INSERT INTO images (place_id, position, file_name, credit_text, license, source_url, download_url)
         SELECT
             parent_id, position, item ->> 'file', item ->> 'credit', item ->> 'license',
             item ->> 'sourceUrl', item ->> 'downloadUrl'
         FROM unnest($1::text[], $2::integer[], $3::jsonb[]) AS input (parent_id, position, item)",
        &images.parent_ids,
        &images.positions,
        &images.values
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn insert_chapters(connection: &mut PgConnection, chapters: &ChildRows) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH input (collection_id, position, item) AS (
             SELECT * FROM unnest($1::text[], $2::integer[], $3::jsonb[])
         ),
         inserted AS (
             INSERT INTO chapters (collection_id, position, slug, title_en, title_uk, summary_en, summary_uk)
             SELECT
                 collection_id, position, item ->> 'id',
                 item #>> '{title,en}', item #>> '{title,uk}', item #>> '{summary,en}', item #>> '{summary,uk}'
             FROM input
             RETURNING id, collection_id, position
         )
         INSERT INTO chapter_places (chapter_id, place_id, position)
         SELECT inserted.id, listed.place_id, listed.position
         FROM inserted
         JOIN input USING (collection_id, position)
         CROSS JOIN jsonb_array_elements_text(item -> 'places') WITH ORDINALITY AS listed (place_id, position)",
        &chapters.parent_ids,
        &chapters.positions,
        &chapters.values
    )
    .execute(connection)
    .await?;
    Ok(())
}
