//! Reads the published content into a snapshot.
//!
//! PostgreSQL reports every column of a view as nullable, hence the `!` overrides.

use std::collections::HashMap;

use sqlx::{PgConnection, PgPool};

use super::model::{
    AccessNote, CatalogChapter, CatalogPlace, Chapter, CollectionHeader, Image, Place, PlaceDetails, Source, Thumbnail,
};
use super::snapshot::{CollectionContent, Snapshot};
use crate::content::types::{Backdrop, LocalizedText, PlaceKind, SourceKind, Tier, Uncertainty};

/// Ordered lists, by the id of the place or collection that they belong to.
type Groups<T> = HashMap<String, Vec<T>>;

pub async fn load_snapshot(pool: &PgPool) -> sqlx::Result<Snapshot> {
    // All queries see the same state, even if a publish commits between them.
    let mut transaction = pool.begin_with("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY").await?;
    let images = load_images(&mut transaction).await?;
    let collections = load_collections(&mut transaction, &images).await?;
    let places = load_places(&mut transaction, images).await?;
    transaction.commit().await?;
    Ok(Snapshot::new(collections, places))
}

async fn load_collections(
    connection: &mut PgConnection,
    images: &Groups<Image>,
) -> sqlx::Result<Vec<CollectionContent>> {
    let mut chapters = load_chapters(connection).await?;
    let rows = sqlx::query!(
        r#"SELECT id AS "id!", tier AS "tier!: Tier", hue AS "hue!", cover_place_id AS "cover_place_id!",
               published_at AS "published_at!",
               title_en, title_uk, era_en, era_uk, region_en, region_uk, intro_en, intro_uk
           FROM catalog_collections ORDER BY position, id"#,
    )
    .fetch_all(connection)
    .await?;
    let collections = rows.into_iter().map(|row| CollectionContent {
        intro: LocalizedText::new(row.intro_en, row.intro_uk),
        chapters: chapters.remove(&row.id).unwrap_or_default(),
        header: CollectionHeader {
            id: row.id,
            tier: row.tier,
            locked: false,
            title: LocalizedText::new(row.title_en, row.title_uk),
            era: LocalizedText::new(row.era_en, row.era_uk),
            region: LocalizedText::new(row.region_en, row.region_uk),
            hue: row.hue,
            cover_image: images.get(&row.cover_place_id).and_then(|images| images.first()).cloned(),
            cover_place_id: row.cover_place_id,
            published_at: row.published_at,
        },
    });
    Ok(collections.collect())
}

async fn load_chapters(connection: &mut PgConnection) -> sqlx::Result<Groups<Chapter>> {
    let rows = sqlx::query!(
        r#"SELECT id, collection_id, title_en, title_uk, summary_en, summary_uk,
               ARRAY(SELECT place_id FROM chapter_places WHERE chapter_id = id ORDER BY position) AS "place_ids!"
           FROM chapters ORDER BY position"#,
    )
    .fetch_all(connection)
    .await?;
    Ok(group_by_id(rows.into_iter().map(|row| {
        let title = LocalizedText::new(row.title_en, row.title_uk);
        let header = CatalogChapter { id: row.id, title, place_ids: row.place_ids };
        (row.collection_id, Chapter { header, summary: LocalizedText::new(row.summary_en, row.summary_uk) })
    })))
}

async fn load_places(connection: &mut PgConnection, mut images: Groups<Image>) -> sqlx::Result<Vec<Place>> {
    let mut sources = load_sources(connection).await?;
    let rows = sqlx::query!(
        r#"SELECT id AS "id!", collection_id AS "collection_id!", tier AS "tier!: Tier", retired AS "retired!",
               country AS "country!", kind AS "kind!: PlaceKind", backdrop AS "backdrop!: Backdrop",
               lat AS "lat!", lng AS "lng!", uncertainty AS "uncertainty!: Uncertainty",
               reconstructed AS "reconstructed!",
               title_en, title_uk, locality_en, locality_uk, date_en, date_uk, role_en, role_uk,
               look_for_en, look_for_uk, uncertainty_note_en, uncertainty_note_uk,
               reconstruction_note_en, reconstruction_note_uk, access_as_of, access_note_en, access_note_uk
           FROM catalog_places
           LEFT JOIN (
               SELECT place_id AS id, collection_id,
                   min(ARRAY[collections.position, chapters.position, chapter_places.position]) AS story_position
               FROM chapter_places
               JOIN chapters ON chapters.id = chapter_id
               JOIN collections ON collections.id = collection_id
               GROUP BY place_id, collection_id
           ) AS listing USING (id, collection_id)
           ORDER BY retired, story_position, id"#,
    )
    .fetch_all(connection)
    .await?;
    let places = rows.into_iter().map(|row| {
        let access_note = LocalizedText::new(row.access_note_en, row.access_note_uk);
        let details = PlaceDetails {
            role: LocalizedText::new_optional(row.role_en, row.role_uk),
            look_for: LocalizedText::new_optional(row.look_for_en, row.look_for_uk),
            uncertainty_note: LocalizedText::new_optional(row.uncertainty_note_en, row.uncertainty_note_uk),
            reconstruction_note: LocalizedText::new_optional(row.reconstruction_note_en, row.reconstruction_note_uk),
            access: row.access_as_of.map(|as_of| AccessNote { as_of, note: access_note }),
            sources: sources.remove(&row.id).unwrap_or_default(),
            images: images.remove(&row.id).unwrap_or_default(),
        };
        let header = CatalogPlace {
            id: row.id,
            title: LocalizedText::new(row.title_en, row.title_uk),
            locality: LocalizedText::new_optional(row.locality_en, row.locality_uk),
            date: LocalizedText::new(row.date_en, row.date_uk),
            country: row.country,
            kind: row.kind,
            backdrop: row.backdrop,
            lat: row.lat,
            lng: row.lng,
            tier: row.tier,
            locked: false,
            retired: row.retired,
            uncertainty: row.uncertainty,
            reconstructed: row.reconstructed,
            collection_id: row.collection_id,
            thumbnail: details.images.first().map(Thumbnail::from),
        };
        Place { header, details }
    });
    Ok(places.collect())
}

async fn load_sources(connection: &mut PgConnection) -> sqlx::Result<Groups<Source>> {
    let rows =
        sqlx::query!(r#"SELECT place_id, kind AS "kind: SourceKind", citation, url FROM sources ORDER BY position"#)
            .fetch_all(connection)
            .await?;
    let sources =
        rows.into_iter().map(|row| (row.place_id, Source { kind: row.kind, citation: row.citation, url: row.url }));
    Ok(group_by_id(sources))
}

async fn load_images(connection: &mut PgConnection) -> sqlx::Result<Groups<Image>> {
    let rows = sqlx::query!(
        r#"SELECT place_id AS "place_id!", hash AS "hash!", thumbnail_hash AS "thumbnail_hash!",
               placeholder AS "placeholder!", width AS "width!", height AS "height!", byte_size AS "byte_size!",
               credit_text AS "credit_text!", license AS "license!", source_url
           FROM catalog_images ORDER BY position"#,
    )
    .fetch_all(connection)
    .await?;
    Ok(group_by_id(rows.into_iter().map(|row| {
        let image = Image {
            hash: row.hash,
            thumbnail_hash: row.thumbnail_hash,
            placeholder: row.placeholder,
            width: row.width,
            height: row.height,
            byte_size: row.byte_size,
            credit_text: row.credit_text,
            license: row.license,
            source_url: row.source_url,
        };
        (row.place_id, image)
    })))
}

fn group_by_id<T>(items: impl Iterator<Item = (String, T)>) -> Groups<T> {
    let mut groups = Groups::new();
    for (id, item) in items {
        groups.entry(id).or_default().push(item);
    }
    groups
}
