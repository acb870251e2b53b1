//! Visit photos: private objects that only their owner can read, through short-lived signed URLs.

pub mod cleanup;
mod jpeg;

use std::time::Duration;

use axum::extract::{Request, State};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{PgExecutor, PgTransaction};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use self::cleanup::schedule_photo_deletion;
use self::jpeg::receive_photo;
use crate::auth::extract::CurrentUser;
use crate::error::{ApiError, ApiResult, ProblemCode};
use crate::http::extract::{Json, Path, Query};
use crate::http::router::ApiRouter;
use crate::state::AppState;
use crate::sync::version::{BaseVersionQuery, allocate_version, begin_user_transaction};
use crate::visits::load_visit;
use crate::visits::model::{Visit, VisitRecord, VisitRow};
use crate::visits::precondition::{IdempotencyKey, WriteDecision, check_write};

pub const UPLOAD_ROUTE: &str = "/visits/{id}/photo";
pub const UPLOAD_TIMEOUT: Duration = Duration::from_secs(120);
/// Each running upload holds up to 3 MB. The others wait with their bodies unread.
pub const MAX_PARALLEL_UPLOADS: usize = 24;
pub const UPLOAD_QUEUE_TIMEOUT: Duration = Duration::from_secs(30);
const SIGNED_URL_LIFETIME: Duration = Duration::from_secs(5 * 60);
const MAX_PHOTO_BYTES_PER_ACCOUNT: i64 = 2 * 1024 * 1024 * 1024;

pub fn build_routes() -> ApiRouter {
    ApiRouter::default().routes(routes!(upload_photo, delete_photo)).routes(routes!(get_photo_url))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
struct PhotoKeyQuery {
    /// Becomes the visit's `photoKey`. Sending the current one again changes nothing.
    photo_key: Option<Uuid>,
}

#[derive(ToSchema)]
pub struct PhotoUpload {
    /// A JPEG of at most 3 MB and 2048 pixels on its longest edge.
    #[schema(value_type = String, format = Binary)]
    pub photo: Vec<u8>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PhotoUrl {
    url: String,
    expires_at: DateTime<Utc>,
}

struct StoredPhoto {
    key: Uuid,
    object_key: String,
    byte_size: i32,
}

/// Add or replace a visit's photo.
#[utoipa::path(
    post, path = UPLOAD_ROUTE, tag = "photos", security(("session" = [])),
    params(("id" = Uuid, Path), BaseVersionQuery, PhotoKeyQuery, IdempotencyKey),
    request_body(content = PhotoUpload, content_type = "multipart/form-data"),
    responses((status = OK, body = Visit)),
)]
async fn upload_photo(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
    Query(base): Query<BaseVersionQuery>,
    Query(query): Query<PhotoKeyQuery>,
    idempotency_key: IdempotencyKey,
    request: Request,
) -> ApiResult<Json<VisitRecord>> {
    let check_upload = |row: VisitRow| {
        if query.photo_key.is_some() && query.photo_key == row.photo_key {
            return Ok(WriteDecision::Replay(row));
        }
        check_write(row, base.version, &idempotency_key)
    };

    let _permit = state.upload_limit.acquire_permit(user.id).await?;
    // The body is read before any verdict on the visit: a client that is still sending may never see the reply.
    let jpeg = receive_photo(request).await?;
    let visit = match check_upload(load_visit(&state.pool, user.id, id).await?)? {
        WriteDecision::Replay(row) => return Ok(Json(row.into())),
        WriteDecision::Apply(row) => row,
    };

    let photo = StoredPhoto {
        key: query.photo_key.unwrap_or_else(Uuid::new_v4),
        object_key: format!("{}.jpg", Uuid::new_v4()),
        byte_size: jpeg.len().try_into().map_err(ApiError::internal)?,
    };
    check_quota(&state.pool, &visit, &photo).await?;
    sqlx::query!("INSERT INTO orphaned_photos VALUES ($1, now() + interval '10 minutes')", photo.object_key)
        .execute(&state.pool)
        .await?;
    state.storage.photos.put_object(&photo.object_key, jpeg, "image/jpeg").await?;

    // No lock is held while the object is stored, so the visit and the quota are checked again.
    let mut transaction = begin_user_transaction(&state.pool, user.id).await?;
    match check_upload(load_visit(&mut *transaction, user.id, id).await?)? {
        WriteDecision::Replay(row) => Ok(Json(row.into())),
        WriteDecision::Apply(row) => {
            check_quota(&mut *transaction, &row, &photo).await?;
            commit_photo(transaction, &row, Some(&photo), &idempotency_key).await.map(Json)
        }
    }
}

/// Remove a visit's photo.
#[utoipa::path(
    delete, path = UPLOAD_ROUTE, tag = "photos", security(("session" = [])),
    params(("id" = Uuid, Path), BaseVersionQuery, IdempotencyKey),
    responses((status = OK, body = Visit)),
)]
async fn delete_photo(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
    Query(base): Query<BaseVersionQuery>,
    idempotency_key: IdempotencyKey,
) -> ApiResult<Json<VisitRecord>> {
    let mut transaction = begin_user_transaction(&state.pool, user.id).await?;
    match check_write(load_visit(&mut *transaction, user.id, id).await?, base.version, &idempotency_key)? {
        // Raises the version even without a photo, so that an upload still in transit conflicts instead of applying.
        WriteDecision::Apply(row) => commit_photo(transaction, &row, None, &idempotency_key).await.map(Json),
        WriteDecision::Replay(row) => Ok(Json(row.into())),
    }
}

/// Get a URL that reads one of the user's photos for five minutes.
#[utoipa::path(
    get, path = "/photos/{key}", tag = "photos", security(("session" = [])), params(("key" = Uuid, Path)),
    responses((status = OK, body = PhotoUrl)),
)]
async fn get_photo_url(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(key): Path<Uuid>,
) -> ApiResult<Json<PhotoUrl>> {
    let object_key =
        sqlx::query_scalar!("SELECT photo_object_key FROM visits WHERE user_id = $1 AND photo_key = $2", user.id, key)
            .fetch_optional(&state.pool)
            .await?
            .flatten()
            .ok_or_else(|| ApiError::not_found("photo"))?;
    let expires_at = Utc::now() + SIGNED_URL_LIFETIME;
    let url = state.storage.photos.presign_url(&object_key, SIGNED_URL_LIFETIME).await?;
    Ok(Json(PhotoUrl { url, expires_at }))
}

async fn check_quota(executor: impl PgExecutor<'_>, visit: &VisitRow, photo: &StoredPhoto) -> ApiResult<()> {
    let other_photo_bytes = sqlx::query_scalar!(
        "SELECT sum(photo_byte_size) FROM visits WHERE user_id = $1 AND id <> $2 AND photo_key IS NOT NULL",
        visit.user_id,
        visit.id,
    )
    .fetch_one(executor)
    .await?;
    if other_photo_bytes.unwrap_or(0) + i64::from(photo.byte_size) > MAX_PHOTO_BYTES_PER_ACCOUNT {
        let detail = format!("account's photos would exceed {MAX_PHOTO_BYTES_PER_ACCOUNT} bytes");
        return Err(ApiError::new(ProblemCode::PhotoQuotaReached, detail));
    }
    Ok(())
}

async fn commit_photo(
    mut transaction: PgTransaction<'_>,
    visit: &VisitRow,
    photo: Option<&StoredPhoto>,
    idempotency_key: &IdempotencyKey,
) -> ApiResult<VisitRecord> {
    let version = allocate_version(&mut transaction, visit.user_id).await?;
    let row = sqlx::query_as!(
        VisitRow,
        "WITH referenced AS (DELETE FROM orphaned_photos WHERE object_key = $6)
         UPDATE visits SET version = $3, idempotency_key = $4, updated_at = now(),
             photo_key = $5, photo_object_key = $6, photo_byte_size = $7
         WHERE user_id = $1 AND id = $2
         RETURNING *",
        visit.user_id,
        visit.id,
        version,
        idempotency_key.0,
        photo.map(|photo| photo.key),
        photo.map(|photo| &photo.object_key),
        photo.map(|photo| photo.byte_size),
    )
    .fetch_one(&mut *transaction)
    .await?;
    schedule_photo_deletion(&mut transaction, visit).await?;
    transaction.commit().await?;
    Ok(row.into())
}
