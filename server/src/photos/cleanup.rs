//! Deletes the objects listed in `orphaned_photos`, where a trigger puts every photo that a visit loses.

use sqlx::PgTransaction;

use crate::error::ApiResult;
use crate::jobs::{Job, enqueue_job};
use crate::state::AppState;
use crate::visits::model::VisitRow;

/// `previous` is the visit as it was before `transaction` removed or replaced its photo, if it had one.
pub async fn schedule_photo_deletion(transaction: &mut PgTransaction<'_>, previous: &VisitRow) -> ApiResult<()> {
    if previous.photo_object_key.is_some() {
        enqueue_job(transaction, Job::DeleteOrphanedPhotos).await?;
    }
    Ok(())
}

pub async fn delete_orphaned_photos(state: &AppState) -> anyhow::Result<()> {
    while let Some(object_key) =
        sqlx::query_scalar!("SELECT object_key FROM orphaned_photos WHERE delete_after <= now() LIMIT 1")
            .fetch_optional(&state.pool)
            .await?
    {
        state.storage.photos.delete_object(&object_key).await?;
        sqlx::query!("DELETE FROM orphaned_photos WHERE object_key = $1", object_key).execute(&state.pool).await?;
    }
    Ok(())
}
