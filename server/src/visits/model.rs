//! A visit as it is stored and as clients see it.

use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa::openapi::{Object, ObjectBuilder, Type};
use uuid::Uuid;

/// How much of `visitDate` the user remembers. A month or a year is stored as its first day.
#[derive(Clone, Copy, Debug, Default, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
pub enum DatePrecision {
    #[default]
    Day,
    Month,
    Year,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Visit {
    pub id: Uuid,
    pub place_id: String,
    pub visit_date: NaiveDate,
    #[schema(value_type = DatePrecision)]
    date_precision: String,
    #[schema(required)]
    note: Option<String>,
    #[schema(required)]
    photo_key: Option<Uuid>,
    verified_by_location: bool,
    created_at: DateTime<Utc>,
    updated_at: DateTime<Utc>,
    version: i64,
    #[schema(schema_with = build_constant_schema::<false>)]
    deleted: bool,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct DeletedVisit {
    id: Uuid,
    version: i64,
    #[schema(schema_with = build_constant_schema::<true>)]
    deleted: bool,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(untagged)]
pub enum VisitRecord {
    Present(Visit),
    Deleted(DeletedVisit),
}

fn build_constant_schema<const VALUE: bool>() -> Object {
    ObjectBuilder::new().schema_type(Type::Boolean).enum_values(Some([VALUE])).build()
}

/// A row of `visits`. The content columns of a tombstone are NULL.
pub struct VisitRow {
    pub user_id: Uuid,
    pub id: Uuid,
    pub version: i64,
    pub deleted: bool,
    pub place_id: Option<String>,
    pub visit_date: Option<NaiveDate>,
    pub date_precision: Option<String>,
    pub note: Option<String>,
    pub verified_by_location: bool,
    pub photo_key: Option<Uuid>,
    pub photo_object_key: Option<String>,
    pub photo_byte_size: Option<i32>,
    pub idempotency_key: Option<String>,
    pub created_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
}

impl From<VisitRow> for VisitRecord {
    fn from(row: VisitRow) -> Self {
        let VisitRow { id, version, deleted, .. } = row;
        match (row.place_id, row.visit_date, row.date_precision) {
            (Some(place_id), Some(visit_date), Some(date_precision)) => Self::Present(Visit {
                id,
                place_id,
                visit_date,
                date_precision,
                note: row.note,
                photo_key: row.photo_key,
                verified_by_location: row.verified_by_location,
                created_at: row.created_at,
                updated_at: row.updated_at,
                version,
                deleted,
            }),
            _ => Self::Deleted(DeletedVisit { id, version, deleted }),
        }
    }
}
