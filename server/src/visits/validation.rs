//! The rules of a visit's date and note.

use chrono::{DateTime, Datelike, Days, NaiveDate, TimeDelta, Utc};

use super::model::DatePrecision;
use crate::error::{ApiError, ApiResult, ProblemCode};

const EARLIEST_DATE: NaiveDate = NaiveDate::from_ymd_opt(1900, 1, 1).unwrap();
/// The server does not know the device's time zone, so it accepts a date that has begun in any zone.
const MAX_UTC_OFFSET: TimeDelta = TimeDelta::hours(14);
const MAX_NOTE_LENGTH: usize = 1000;

/// Returns the first day of the period that `date` and `precision` name.
pub fn validate_date(date: NaiveDate, precision: DatePrecision, now: DateTime<Utc>) -> ApiResult<NaiveDate> {
    if date < EARLIEST_DATE {
        return Err(ApiError::new(ProblemCode::DateTooEarly, format!("visitDate is before {EARLIEST_DATE}")));
    }
    let days_into_period = match precision {
        DatePrecision::Day => 0,
        DatePrecision::Month => date.day0(),
        DatePrecision::Year => date.ordinal0(),
    };
    let first_day = date - Days::new(days_into_period.into());
    let latest_date = (now + MAX_UTC_OFFSET).date_naive();
    if first_day > latest_date {
        return Err(ApiError::new(ProblemCode::DateInFuture, format!("visitDate is after {latest_date}")));
    }
    Ok(first_day)
}

/// Returns the note exactly as sent, or `None` for an empty one.
pub fn validate_note(note: Option<&str>) -> ApiResult<Option<&str>> {
    if note.is_some_and(|note| note.chars().count() > MAX_NOTE_LENGTH) {
        return Err(ApiError::new(ProblemCode::NoteTooLong, format!("note exceeds {MAX_NOTE_LENGTH} code points")));
    }
    Ok(note.filter(|note| !note.is_empty()))
}

#[cfg(test)]
mod tests {
    use super::*;

    fn validate_day_at(date: &str, now: &str) -> Result<String, ProblemCode> {
        let result = validate_date(date.parse().unwrap(), DatePrecision::Day, now.parse().unwrap());
        result.map(|date| date.to_string()).map_err(|error| error.code())
    }

    #[test]
    fn accepts_a_date_once_it_begins_in_utc_plus_14() {
        assert_eq!(validate_day_at("2026-03-02", "2026-03-01T09:59:59Z"), Err(ProblemCode::DateInFuture));
        assert_eq!(validate_day_at("2026-03-02", "2026-03-01T10:00:00Z"), Ok("2026-03-02".to_owned()));
    }

    #[test]
    fn accepts_dates_from_1900() {
        assert_eq!(validate_day_at("1899-12-31", "2026-03-01T00:00:00Z"), Err(ProblemCode::DateTooEarly));
        assert_eq!(validate_day_at("1900-01-01", "2026-03-01T00:00:00Z"), Ok("1900-01-01".to_owned()));
    }
}
