//! Decides whether a write to an existing visit applies, repeats an earlier one, or conflicts.

use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use utoipa::IntoParams;

use super::model::VisitRow;
use crate::error::{ApiError, ApiResult};

const MAX_IDEMPOTENCY_KEY_LENGTH: usize = 128;

#[derive(IntoParams)]
#[into_params(names("Idempotency-Key"), parameter_in = Header)]
pub struct IdempotencyKey(
    /// Identifies a write, so that repeating it after a lost reply does not conflict with its own result.
    #[param(nullable = false, min_length = 1, max_length = 128)]
    pub Option<String>,
);

impl<S: Sync> FromRequestParts<S> for IdempotencyKey {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> ApiResult<Self> {
        let Some(value) = parts.headers.get("idempotency-key") else { return Ok(Self(None)) };
        match value.to_str() {
            Ok(key) if (1..=MAX_IDEMPOTENCY_KEY_LENGTH).contains(&key.len()) => Ok(Self(Some(key.to_owned()))),
            _ => Err(ApiError::invalid_request(format!(
                "Idempotency-Key must have 1 to {MAX_IDEMPOTENCY_KEY_LENGTH} ASCII characters"
            ))),
        }
    }
}

pub enum WriteDecision {
    Apply(VisitRow),
    /// The row already holds this write's result.
    Replay(VisitRow),
}

/// `base_version` is the version that the client last saw; without it the write applies to any version.
pub fn check_write(row: VisitRow, base_version: Option<i64>, key: &IdempotencyKey) -> ApiResult<WriteDecision> {
    if row.deleted {
        return Err(ApiError::visit_conflict(row.into()));
    }
    if key.0.is_some() && key.0 == row.idempotency_key && base_version != Some(row.version) {
        return Ok(WriteDecision::Replay(row));
    }
    if base_version.is_some_and(|version| version != row.version) {
        return Err(ApiError::visit_conflict(row.into()));
    }
    Ok(WriteDecision::Apply(row))
}
