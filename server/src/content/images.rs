//! Resizes content images and uploads them under their content hashes.

use std::collections::{BTreeSet, HashMap, HashSet};
use std::path::Path;
use std::{fs, thread};

use anyhow::Context;
use base64::Engine;
use base64::engine::general_purpose::STANDARD;
use futures_util::{StreamExt, TryStreamExt, stream};
use indicatif::{ProgressBar, ProgressStyle};
use serde::Serialize;
use sqlx::{PgConnection, PgPool};

use super::document::CollectionDocument;
use super::hash::compute_hash;
use super::image_codec::{decode_upright_image, downscale_image, encode_jpeg};
use crate::storage::Bucket;

const MAX_PIXEL_COUNT: u64 = 50_000_000;
const FULL_MAX_EDGE: u32 = 1280;
const THUMBNAIL_MAX_EDGE: u32 = 400;
/// ThumbHash accepts at most 100 × 100 pixels and keeps far less detail than this.
const PLACEHOLDER_MAX_EDGE: u32 = 32;
const JPEG_QUALITY: u8 = 80;

/// A row of `image_files`.
#[derive(Serialize)]
pub struct ImageFile {
    file_name: String,
    original_hash: String,
    hash: String,
    thumbnail_hash: String,
    placeholder: String,
    width: i32,
    height: i32,
    byte_size: i32,
}

pub struct ImageUploads {
    pub uploaded: Vec<ImageFile>,
    /// Files that are neither in the directory nor published.
    pub missing_count: usize,
}

struct ResizedImage {
    row: ImageFile,
    full_jpeg: Vec<u8>,
    thumbnail_jpeg: Vec<u8>,
}

/// Uploads each file of `directory` that `documents` name, unless `bucket` already has its current version.
pub async fn upload_images(
    pool: &PgPool,
    bucket: &Bucket,
    documents: &[CollectionDocument],
    directory: &Path,
) -> anyhow::Result<ImageUploads> {
    let mut published = load_image_files(pool).await?;
    let (present_names, absent_names) = partition_file_names(documents, directory);
    let missing_count = absent_names.iter().filter(|name| !published.contains_key(*name)).count();
    if present_names.is_empty() {
        return Ok(ImageUploads { uploaded: Vec::new(), missing_count });
    }
    let keys: HashSet<_> = bucket.list_keys("").await?.into_iter().collect();
    published.retain(|_, row| keys.contains(&row.hash) && keys.contains(&row.thumbnail_hash));

    let style = ProgressStyle::with_template("Photos {wide_bar} {pos}/{len}")?;
    let progress = ProgressBar::new(present_names.len() as u64).with_style(style);
    let results: Vec<_> = stream::iter(present_names)
        .map(|file_name| {
            let published_hash = published.remove(&file_name).map(|row| row.original_hash);
            upload_image(bucket, directory, file_name, published_hash)
        })
        .buffer_unordered(thread::available_parallelism()?.get())
        .inspect(|_| progress.inc(1))
        .try_collect()
        .await?;
    Ok(ImageUploads { uploaded: results.into_iter().flatten().collect(), missing_count })
}

/// Returns the names of the files in `directory` that are unpublished or differ from their published version.
pub async fn find_changed_images(
    pool: &PgPool,
    documents: &[CollectionDocument],
    directory: &Path,
) -> anyhow::Result<Vec<String>> {
    let published = load_image_files(pool).await?;
    let (present_names, _) = partition_file_names(documents, directory);
    let mut changed_names = Vec::new();
    for name in present_names {
        let hash = compute_hash(&read_image_file(&directory.join(&name))?);
        if published.get(&name).is_none_or(|row| row.original_hash != hash) {
            changed_names.push(name);
        }
    }
    Ok(changed_names)
}

pub async fn save_image_files(connection: &mut PgConnection, rows: &[ImageFile]) -> sqlx::Result<()> {
    if rows.is_empty() {
        return Ok(());
    }
    sqlx::query!(
        "INSERT INTO image_files SELECT * FROM jsonb_populate_recordset(NULL::image_files, $1)
         ON CONFLICT (file_name) DO UPDATE SET
             original_hash = excluded.original_hash, hash = excluded.hash, thumbnail_hash = excluded.thumbnail_hash,
             placeholder = excluded.placeholder, width = excluded.width, height = excluded.height,
             byte_size = excluded.byte_size",
        serde_json::json!(rows)
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn load_image_files(pool: &PgPool) -> sqlx::Result<HashMap<String, ImageFile>> {
    let rows = sqlx::query_as!(ImageFile, "SELECT * FROM image_files").fetch_all(pool).await?;
    Ok(rows.into_iter().map(|row| (row.file_name.clone(), row)).collect())
}

/// Splits the image file names in `documents` into those present in `directory` and those absent.
fn partition_file_names(documents: &[CollectionDocument], directory: &Path) -> (BTreeSet<String>, BTreeSet<String>) {
    let images = documents.iter().flat_map(|document| &document.places).flat_map(|place| &place.images);
    images.map(|image| image.file.clone()).partition(|name| directory.join(name).exists())
}

/// Returns `None` when the file's hash equals `published_hash`.
async fn upload_image(
    bucket: &Bucket,
    directory: &Path,
    file_name: String,
    published_hash: Option<String>,
) -> anyhow::Result<Option<ImageFile>> {
    let path = directory.join(&file_name);
    let task = tokio::task::spawn_blocking(move || {
        let original = read_image_file(&path)?;
        if published_hash == Some(compute_hash(&original)) {
            return Ok(None);
        }
        resize_image(file_name, &original).map(Some).with_context(|| {
            format!("{} is not a JPEG, PNG or WebP image of at most {MAX_PIXEL_COUNT} pixels", path.display())
        })
    });
    let Some(ResizedImage { row, full_jpeg, thumbnail_jpeg }) = task.await?? else { return Ok(None) };
    tokio::try_join!(
        bucket.put_object(&row.hash, full_jpeg.into(), "image/jpeg"),
        bucket.put_object(&row.thumbnail_hash, thumbnail_jpeg.into(), "image/jpeg"),
    )?;
    Ok(Some(row))
}

fn read_image_file(path: &Path) -> anyhow::Result<Vec<u8>> {
    fs::read(path).with_context(|| format!("cannot read {}", path.display()))
}

fn resize_image(file_name: String, original: &[u8]) -> anyhow::Result<ResizedImage> {
    let full = downscale_image(decode_upright_image(original, MAX_PIXEL_COUNT)?, FULL_MAX_EDGE);
    let (width, height) = (full.width().try_into()?, full.height().try_into()?);
    let full_jpeg = encode_jpeg(&full, JPEG_QUALITY)?;
    let thumbnail = downscale_image(full, THUMBNAIL_MAX_EDGE);
    let thumbnail_jpeg = encode_jpeg(&thumbnail, JPEG_QUALITY)?;
    let sample = downscale_image(thumbnail, PLACEHOLDER_MAX_EDGE).into_rgba8();
    let placeholder = thumbhash::rgba_to_thumb_hash(sample.width() as usize, sample.height() as usize, &sample);
    let row = ImageFile {
        file_name,
        original_hash: compute_hash(original),
        hash: compute_hash(&full_jpeg),
        thumbnail_hash: compute_hash(&thumbnail_jpeg),
        placeholder: STANDARD.encode(placeholder),
        width,
        height,
        byte_size: (full_jpeg.len() + thumbnail_jpeg.len()).try_into()?,
    };
    Ok(ResizedImage { row, full_jpeg, thumbnail_jpeg })
}
