//! The account's data as one zip archive, written while it downloads.

use std::time::Duration;

use async_zip::tokio::write::ZipFileWriter;
use async_zip::{Compression, ZipEntryBuilder};
use axum::body::Body;
use axum::extract::State;
use axum::http::header;
use axum::response::{IntoResponse, Response};
use bytes::Bytes;
use chrono::{TimeDelta, Utc};
use futures_util::{StreamExt, TryStreamExt, stream};
use serde::Serialize;
use tokio::io::DuplexStream;
use tokio_util::io::ReaderStream;
use uuid::Uuid;

use super::user::load_user;
use crate::auth::extract::CurrentUser;
use crate::catalog::snapshot::Snapshot;
use crate::content::types::LocalizedText;
use crate::error::{ApiError, ApiResult};
use crate::http::openapi::Binary;
use crate::rate_limit::RateLimit;
use crate::saves::SavedPlace;
use crate::state::AppState;
use crate::storage::Bucket;
use crate::visits::model::{VisitRecord, VisitRow};

/// Each running export holds all the account's notes and one photo.
pub const MAX_PARALLEL_EXPORTS: usize = 12;
pub const EXPORT_QUEUE_TIMEOUT: Duration = Duration::from_secs(3);
const EXPORT_RATE_LIMIT: RateLimit = RateLimit { name: "exports", max_hits: 10, window: TimeDelta::hours(1) };
const EXPORT_TIMEOUT: Duration = Duration::from_secs(60 * 60);
const BUFFER_BYTES: usize = 64 * 1024;
const FILE_MODE: u16 = 0o100_644;

struct ArchiveContents {
    /// File names and their JSON.
    documents: [(&'static str, Vec<u8>); 3],
    /// Photo keys and their object keys.
    photos: Vec<(Uuid, String)>,
}

/// A visit or saved place with enough about its place to be useful without the catalog.
#[derive(Serialize)]
struct ExportedRecord<'a, T> {
    #[serde(flatten)]
    record: T,
    place: Option<ExportedPlace<'a>>,
}

#[derive(Serialize)]
struct ExportedPlace<'a> {
    title: &'a LocalizedText,
    country: &'a str,
    lat: f64,
    lng: f64,
}

/// Download the account's data.
///
/// The archive has `account.json`, `visits.json`, `saved-places.json` and `photos/<photoKey>.jpg`.
#[utoipa::path(
    get, path = "/me/export", tag = "account", security(("session" = [])),
    responses((status = OK, body = inline(Binary), content_type = "application/zip")),
)]
pub async fn export_account(State(state): State<AppState>, user: CurrentUser) -> ApiResult<Response> {
    let permit = state.export_limit.acquire_permit(user.id).await?;
    EXPORT_RATE_LIMIT.record_hit(&state.pool, &user.id.to_string()).await?;
    let contents = load_contents(&state, user.id).await?;
    // A storage outage can be reported as a 503 only before the response has begun.
    if let Some((_, object_key)) = contents.photos.first() {
        state.storage.photos.has_object(object_key).await?;
    }

    let (reader, writer) = tokio::io::duplex(BUFFER_BYTES);
    let writing = write_archive(writer, contents, state.storage.photos.clone());
    let writer_task = tokio::spawn(async move {
        let _permit = permit;
        tokio::time::timeout(EXPORT_TIMEOUT, writing).await
    });
    // An error in the body aborts the connection, so that a partial archive does not pass for a complete one.
    let outcome = stream::once(async { writer_task.await??.map(|()| Bytes::new()) })
        .inspect_err(|error| tracing::warn!("export failed: {error:#}"));
    let body = Body::from_stream(ReaderStream::with_capacity(reader, BUFFER_BYTES).err_into().chain(outcome));

    let disposition = format!("attachment; filename=\"vikha-{}.zip\"", Utc::now().date_naive());
    Ok(([(header::CONTENT_TYPE, "application/zip")], [(header::CONTENT_DISPOSITION, disposition)], body)
        .into_response())
}

async fn load_contents(state: &AppState, user_id: Uuid) -> ApiResult<ArchiveContents> {
    let mut connection = state.pool.acquire().await?;
    let user = load_user(&mut connection, &state.config, user_id).await?;
    let visits = sqlx::query_as!(
        VisitRow,
        "SELECT * FROM visits WHERE user_id = $1 AND NOT deleted ORDER BY visit_date, created_at",
        user_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    let saves = sqlx::query_as!(
        SavedPlace,
        "SELECT place_id, saved_at, version, deleted FROM saved_places
         WHERE user_id = $1 AND NOT deleted ORDER BY saved_at",
        user_id,
    )
    .fetch_all(&mut *connection)
    .await?;

    let snapshot = state.snapshot.load();
    let photos = visits.iter().filter_map(|row| row.photo_key.zip(row.photo_object_key.clone())).collect();
    let visits = visits.into_iter().map(|row| ExportedRecord {
        place: row.place_id.as_ref().and_then(|place_id| describe_place(&snapshot, place_id)),
        record: VisitRecord::from(row),
    });
    let saves =
        saves.into_iter().map(|save| ExportedRecord { place: describe_place(&snapshot, &save.place_id), record: save });
    let documents = [
        ("account.json", serialize_document(&user)?),
        ("visits.json", serialize_document(&Vec::from_iter(visits))?),
        ("saved-places.json", serialize_document(&Vec::from_iter(saves))?),
    ];
    Ok(ArchiveContents { documents, photos })
}

fn describe_place<'a>(snapshot: &'a Snapshot, place_id: &str) -> Option<ExportedPlace<'a>> {
    let place = &snapshot.find_place(place_id)?.header;
    Some(ExportedPlace { title: &place.title, country: &place.country, lat: place.lat, lng: place.lng })
}

fn serialize_document(value: &impl Serialize) -> ApiResult<Vec<u8>> {
    serde_json::to_vec_pretty(value).map_err(ApiError::internal)
}

/// Holds one photo in memory at a time.
async fn write_archive(writer: DuplexStream, contents: ArchiveContents, bucket: Bucket) -> anyhow::Result<()> {
    let mut archive = ZipFileWriter::with_tokio(writer);
    for (file_name, json) in contents.documents {
        archive.write_entry_whole(build_entry(file_name), &json).await?;
    }
    for (photo_key, object_key) in contents.photos {
        // The object is missing if the user has removed the photo since the export began.
        if let Some(jpeg) = bucket.get_object(&object_key).await? {
            archive.write_entry_whole(build_entry(&format!("photos/{photo_key}.jpg")), &jpeg).await?;
        }
    }
    archive.close().await?;
    Ok(())
}

fn build_entry(file_name: &str) -> ZipEntryBuilder {
    ZipEntryBuilder::new(file_name.into(), Compression::Stored)
        .last_modification_date(Utc::now().into())
        .unix_permissions(FILE_MODE)
}
