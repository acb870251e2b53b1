//! The API's one error type and its `application/problem+json` response.

use std::time::Duration;

use axum::Json;
use axum::http::{HeaderValue, StatusCode, header};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

use crate::saves::SavedPlace;
use crate::storage::StorageError;
use crate::visits::model::VisitRecord;

pub const PROBLEM_CONTENT_TYPE: &str = "application/problem+json";
const UNAVAILABLE_RETRY_AFTER: Duration = Duration::from_secs(5);

pub type ApiResult<T> = Result<T, ApiError>;

/// The stable cause of an error, which clients translate.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ProblemCode {
    InvalidRequest,
    InvalidEmail,
    Unauthorized,
    PremiumRequired,
    NotFound,
    MethodNotAllowed,
    PlaceNotFound,
    VersionConflict,
    DateInFuture,
    DateTooEarly,
    NoteTooLong,
    VisitLimitReached,
    PhotoInvalid,
    PhotoTooLarge,
    PhotoQuotaReached,
    PayloadTooLarge,
    LinkInvalid,
    CodeInvalid,
    TooManyAttempts,
    RateLimited,
    ReceiptInvalid,
    SubscriptionInUse,
    Unavailable,
    RequestTimeout,
    Internal,
}

impl From<ProblemCode> for StatusCode {
    fn from(code: ProblemCode) -> Self {
        use ProblemCode::*;
        match code {
            InvalidRequest | InvalidEmail | LinkInvalid | CodeInvalid => Self::BAD_REQUEST,
            Unauthorized => Self::UNAUTHORIZED,
            PremiumRequired => Self::FORBIDDEN,
            NotFound | PlaceNotFound => Self::NOT_FOUND,
            MethodNotAllowed => Self::METHOD_NOT_ALLOWED,
            RequestTimeout => Self::REQUEST_TIMEOUT,
            VersionConflict | SubscriptionInUse => Self::CONFLICT,
            PhotoTooLarge | PayloadTooLarge => Self::PAYLOAD_TOO_LARGE,
            DateInFuture | DateTooEarly | NoteTooLong | VisitLimitReached | PhotoInvalid | PhotoQuotaReached
            | ReceiptInvalid => Self::UNPROCESSABLE_ENTITY,
            TooManyAttempts | RateLimited => Self::TOO_MANY_REQUESTS,
            Internal => Self::INTERNAL_SERVER_ERROR,
            Unavailable => Self::SERVICE_UNAVAILABLE,
        }
    }
}

/// The body of every error (RFC 9457).
#[derive(Debug, Serialize, ToSchema)]
pub struct Problem {
    r#type: &'static str,
    title: &'static str,
    status: u16,
    code: ProblemCode,
    detail: String,
    /// The server's copy, on a `version_conflict` about a visit.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    visit: Option<VisitRecord>,
    /// The server's copy, on a `version_conflict` about a saved place.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    save: Option<SavedPlace>,
}

#[derive(Debug, thiserror::Error)]
#[error("{}", problem.detail)]
pub struct ApiError {
    problem: Box<Problem>,
    retry_after: Option<Duration>,
    /// Logged, and never sent to the client.
    source: Option<anyhow::Error>,
}

impl ApiError {
    pub fn new(code: ProblemCode, detail: impl Into<String>) -> Self {
        let status = StatusCode::from(code);
        let problem = Problem {
            r#type: "about:blank",
            title: status.canonical_reason().unwrap_or_default(),
            status: status.as_u16(),
            code,
            detail: detail.into(),
            visit: None,
            save: None,
        };
        Self { problem: Box::new(problem), retry_after: None, source: None }
    }

    pub fn invalid_request(detail: impl Into<String>) -> Self {
        Self::new(ProblemCode::InvalidRequest, detail)
    }

    /// The connection failed, which says nothing about the request, so the client must retry and not drop it.
    pub fn incomplete_body() -> Self {
        Self::new(ProblemCode::RequestTimeout, "request body ended early")
    }

    pub fn unauthorized() -> Self {
        Self::new(ProblemCode::Unauthorized, "session token is missing, invalid, expired or revoked")
    }

    pub fn not_found(resource: &str) -> Self {
        Self::new(ProblemCode::NotFound, format!("{resource} not found"))
    }

    pub fn visit_conflict(current: VisitRecord) -> Self {
        let mut error = Self::new(ProblemCode::VersionConflict, "visit was changed or deleted by another write");
        error.problem.visit = Some(current);
        error
    }

    pub fn save_conflict(current: SavedPlace) -> Self {
        let mut error = Self::new(ProblemCode::VersionConflict, "saved place was changed by another write");
        error.problem.save = Some(current);
        error
    }

    pub fn rate_limited(retry_after: Duration) -> Self {
        Self { retry_after: Some(retry_after), ..Self::new(ProblemCode::RateLimited, "rate limit exceeded") }
    }

    /// The database, object storage or another dependency failed, and the same request may succeed later.
    pub fn unavailable(source: impl Into<anyhow::Error>) -> Self {
        Self {
            retry_after: Some(UNAVAILABLE_RETRY_AFTER),
            source: Some(source.into()),
            ..Self::new(ProblemCode::Unavailable, "service is temporarily unavailable")
        }
    }

    pub fn internal(source: impl Into<anyhow::Error>) -> Self {
        Self { source: Some(source.into()), ..Self::new(ProblemCode::Internal, "internal server error") }
    }

    pub fn code(&self) -> ProblemCode {
        self.problem.code
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        use sqlx::Error::{Database, Io, PoolClosed, PoolTimedOut, Protocol, Tls};
        let database_error = match &error {
            Database(database_error) => database_error,
            Io(_) | Tls(_) | Protocol(_) | PoolTimedOut | PoolClosed => return Self::unavailable(error),
            _ => return Self::internal(error),
        };
        let sql_state = database_error.code().unwrap_or_default();
        // The SQLSTATE classes of connection failures, read-only or timed-out transactions, rollbacks, exhausted
        // resources, lock timeouts and shutdowns.
        let is_transient = ["08", "25", "40", "53", "55", "57"].iter().any(|class| sql_state.starts_with(class));
        match database_error.constraint() {
            Some("place_is_published") => Self::new(ProblemCode::PlaceNotFound, "placeId is unknown"),
            Some("visit_limit") => {
                Self::new(ProblemCode::VisitLimitReached, "account has 20000 visits, or 100000 with the deleted ones")
            }
            Some("unique_photo_key") => Self::invalid_request("photoKey already belongs to another visit"),
            // The account was deleted after the request was authenticated.
            Some(constraint) if constraint.ends_with("_user_id_fkey") => Self::unauthorized(),
            _ if sql_state == "22021" => Self::invalid_request("text must not contain the character U+0000"),
            _ if is_transient => Self::unavailable(error),
            _ => Self::internal(error),
        }
    }
}

impl From<StorageError> for ApiError {
    fn from(error: StorageError) -> Self {
        Self::unavailable(error)
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let code = self.code();
        if let Some(source) = &self.source {
            // Display, because the Debug form of a database error includes the failing row's values.
            tracing::error!(?code, "{source:#}");
        }
        let content_type = [(header::CONTENT_TYPE, PROBLEM_CONTENT_TYPE)];
        let mut response = (StatusCode::from(code), content_type, Json(self.problem)).into_response();
        if let Some(retry_after) = self.retry_after {
            let seconds = retry_after.as_secs_f64().ceil().max(1.0) as u64;
            response.headers_mut().insert(header::RETRY_AFTER, seconds.into());
        }
        if code == ProblemCode::Unauthorized {
            response.headers_mut().insert(header::WWW_AUTHENTICATE, HeaderValue::from_static("Bearer"));
        }
        response
    }
}
