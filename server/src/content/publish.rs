//! Publishes content files to the database in one transaction.

use std::fmt;
use std::path::Path;

use sqlx::PgPool;

use super::baseline::{find_unexported_edits, hash_documents, load_baselines, lock_content, save_baselines};
use super::diff::{Change, compare_documents};
use super::images::{save_image_files, upload_images};
use super::load::load_documents;
use super::problems::Problems;
use super::save::save_documents;
use super::validation::read_valid_documents;
use crate::storage::Bucket;

#[derive(Debug, thiserror::Error)]
pub enum PublishError {
    #[error("the content files are invalid\n{0}")]
    InvalidContent(Problems),
    /// Holds the ids of the edited collections.
    #[error("publishing would overwrite database edits to {}; run `content export` first", .0.join(", "))]
    UnexportedEdits(Vec<String>),
    #[error(transparent)]
    Database(#[from] sqlx::Error),
    #[error(transparent)]
    Image(anyhow::Error),
}

/// Displays as a one-line summary.
#[derive(Debug)]
pub struct PublishReport {
    pub changes: Vec<Change>,
    pub warnings: Problems,
    pub uploaded_image_count: usize,
    /// Image files that the content names and that are neither published nor in the image directory.
    pub missing_image_count: usize,
}

/// Makes the database match the files in `content_directory`, and uploads the new and changed photos in
/// `image_directory`, which need not exist, to `bucket`. On any error the database is unchanged.
pub async fn publish_content(
    pool: &PgPool,
    bucket: &Bucket,
    content_directory: &Path,
    image_directory: &Path,
) -> Result<PublishReport, PublishError> {
    let (documents, warnings) = read_valid_documents(content_directory).map_err(PublishError::InvalidContent)?;
    // Uploads come first, so that no committed row names a missing object and no lock is held while resizing.
    let images = upload_images(pool, bucket, &documents, image_directory).await.map_err(PublishError::Image)?;

    let mut transaction = pool.begin().await?;
    lock_content(&mut transaction).await?;
    let stored = load_documents(&mut transaction).await?;
    let baselines = load_baselines(&mut transaction).await?;
    let file_hashes = hash_documents(&documents);
    let edited_ids = find_unexported_edits(&baselines, &hash_documents(&stored), &file_hashes);
    if !edited_ids.is_empty() {
        return Err(PublishError::UnexportedEdits(edited_ids));
    }
    save_documents(&mut transaction, &stored, &documents).await?;
    save_image_files(&mut transaction, &images.uploaded).await?;
    save_baselines(&mut transaction, file_hashes).await?;
    transaction.commit().await?;

    Ok(PublishReport {
        changes: compare_documents(&stored, &documents),
        warnings,
        uploaded_image_count: images.uploaded.len(),
        missing_image_count: images.missing_count,
    })
}

impl fmt::Display for PublishReport {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(
            formatter,
            "Published. Changes: {}. Photos uploaded: {}. Photos without a file: {}.",
            self.changes.len(),
            self.uploaded_image_count,
            self.missing_image_count
        )
    }
}
