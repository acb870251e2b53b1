//! Creating, editing and deleting visits. Every write is safe to repeat.

pub mod model;
pub mod precondition;
mod validation;

use axum::extract::State;
use axum::http::StatusCode;
use chrono::{NaiveDate, Utc};
use serde::Deserialize;
use sqlx::PgExecutor;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use self::model::{DatePrecision, DeletedVisit, Visit, VisitRecord, VisitRow};
use self::precondition::{IdempotencyKey, WriteDecision, check_write};
use self::validation::{validate_date, validate_note};
use crate::auth::extract::CurrentUser;
use crate::error::{ApiError, ApiResult, ProblemCode};
use crate::http::extract::{Json, Path, Query};
use crate::http::router::ApiRouter;
use crate::photos::cleanup::schedule_photo_deletion;
use crate::state::AppState;
use crate::sync::version::{allocate_version, begin_user_transaction};

pub fn build_routes() -> ApiRouter {
    ApiRouter::default().routes(routes!(create_visit)).routes(routes!(update_visit, delete_visit))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateVisitRequest {
    /// Chosen by the client, and unique within the account.
    pub id: Uuid,
    pub place_id: String,
    pub visit_date: NaiveDate,
    #[serde(default)]
    pub date_precision: DatePrecision,
    #[schema(max_length = 1000)]
    pub note: Option<String>,
    #[serde(default)]
    pub verified_by_location: bool,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UpdateVisitRequest {
    visit_date: NaiveDate,
    #[serde(default)]
    date_precision: DatePrecision,
    #[schema(max_length = 1000)]
    note: Option<String>,
    #[serde(default)]
    verified_by_location: bool,
    /// The version on which this edit is based.
    version: i64,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct DeleteVisitQuery {
    /// The version on which this deletion is based.
    version: i64,
}

/// Log a visit.
#[utoipa::path(
    post, path = "/visits", tag = "visits", security(("session" = [])), params(IdempotencyKey),
    responses(
        (status = CREATED, body = Visit),
        (status = OK, body = Visit, description = "The account already has this id; its visit is unchanged."),
    ),
)]
async fn create_visit(
    State(state): State<AppState>,
    user: CurrentUser,
    idempotency_key: IdempotencyKey,
    Json(body): Json<CreateVisitRequest>,
) -> ApiResult<(StatusCode, Json<VisitRecord>)> {
    let error = match insert_visit(&state.pool, user.id, &body, &idempotency_key).await {
        Ok(row) => return Ok((StatusCode::CREATED, Json(row.into()))),
        Err(error) if error.code() == ProblemCode::Unavailable => return Err(error),
        Err(error) => error,
    };
    // A replay fails on the primary key, or before it on the visit limit.
    match find_visit(&state.pool, user.id, body.id).await? {
        Some(row) if row.deleted => Err(ApiError::visit_conflict(row.into())),
        Some(row) => Ok((StatusCode::OK, Json(row.into()))),
        None => Err(error),
    }
}

/// The most frequent write, so one statement locks the user, allocates the version and inserts the row.
pub async fn insert_visit(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    visit: &CreateVisitRequest,
    idempotency_key: &IdempotencyKey,
) -> ApiResult<VisitRow> {
    let visit_date = validate_date(visit.visit_date, visit.date_precision, Utc::now())?;
    let note = validate_note(visit.note.as_deref())?;
    sqlx::query_file_as!(
        VisitRow,
        "src/visits/insert_visit.sql",
        user_id,
        visit.id,
        visit.place_id,
        visit_date,
        visit.date_precision as DatePrecision,
        note,
        visit.verified_by_location,
        idempotency_key.0,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(ApiError::unauthorized)
}

/// Replace a visit's date, note and location flag.
#[utoipa::path(
    put, path = "/visits/{id}", tag = "visits", security(("session" = [])),
    params(("id" = Uuid, Path), IdempotencyKey),
    responses((status = OK, body = Visit)),
)]
async fn update_visit(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
    idempotency_key: IdempotencyKey,
    Json(body): Json<UpdateVisitRequest>,
) -> ApiResult<Json<VisitRecord>> {
    let visit_date = validate_date(body.visit_date, body.date_precision, Utc::now())?;
    let note = validate_note(body.note.as_deref())?;

    let mut transaction = begin_user_transaction(&state.pool, user.id).await?;
    let current = load_visit(&mut *transaction, user.id, id).await?;
    if let WriteDecision::Replay(row) = check_write(current, Some(body.version), &idempotency_key)? {
        return Ok(Json(row.into()));
    }
    let version = allocate_version(&mut transaction, user.id).await?;
    let row = sqlx::query_as!(
        VisitRow,
        "UPDATE visits SET version = $3, idempotency_key = $4, updated_at = now(),
             visit_date = $5, date_precision = $6, note = $7, verified_by_location = $8
         WHERE user_id = $1 AND id = $2
         RETURNING *",
        user.id,
        id,
        version,
        idempotency_key.0,
        visit_date,
        body.date_precision as DatePrecision,
        note,
        body.verified_by_location,
    )
    .fetch_one(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(Json(row.into()))
}

/// Delete a visit with its note and photo.
#[utoipa::path(
    delete, path = "/visits/{id}", tag = "visits", security(("session" = [])),
    params(("id" = Uuid, Path), DeleteVisitQuery, IdempotencyKey),
    responses((status = OK, body = DeletedVisit)),
)]
async fn delete_visit(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
    Query(query): Query<DeleteVisitQuery>,
) -> ApiResult<Json<VisitRecord>> {
    let mut transaction = begin_user_transaction(&state.pool, user.id).await?;
    let current = load_visit(&mut *transaction, user.id, id).await?;
    if current.deleted {
        return Ok(Json(current.into()));
    }
    if current.version != query.version {
        return Err(ApiError::visit_conflict(current.into()));
    }
    let version = allocate_version(&mut transaction, user.id).await?;
    let tombstone = sqlx::query_as!(
        VisitRow,
        "WITH account AS (
             UPDATE users SET visit_count = visit_count - 1, deleted_visit_count = deleted_visit_count + 1 WHERE id = $1
         )
         UPDATE visits SET version = $3, idempotency_key = NULL, updated_at = now(), deleted = true,
             place_id = NULL, visit_date = NULL, date_precision = NULL, note = NULL, verified_by_location = false,
             photo_key = NULL, photo_object_key = NULL, photo_byte_size = NULL
         WHERE user_id = $1 AND id = $2
         RETURNING *",
        user.id,
        id,
        version,
    )
    .fetch_one(&mut *transaction)
    .await?;
    schedule_photo_deletion(&mut transaction, &current).await?;
    transaction.commit().await?;
    Ok(Json(tombstone.into()))
}

async fn find_visit(executor: impl PgExecutor<'_>, user_id: Uuid, id: Uuid) -> sqlx::Result<Option<VisitRow>> {
    sqlx::query_as!(VisitRow, "SELECT * FROM visits WHERE user_id = $1 AND id = $2", user_id, id)
        .fetch_optional(executor)
        .await
}

pub async fn load_visit(executor: impl PgExecutor<'_>, user_id: Uuid, id: Uuid) -> ApiResult<VisitRow> {
    find_visit(executor, user_id, id).await?.ok_or_else(|| ApiError::not_found("visit"))
}
