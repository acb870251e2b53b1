//! Language negotiation.

use std::convert::Infallible;

use axum::extract::FromRequestParts;
use axum::http::header::ACCEPT_LANGUAGE;
use axum::http::request::Parts;

use crate::content::types::Language;

/// Extracts the language from `?lang=`, else from `Accept-Language`, else English.
pub struct PageLanguage(pub Language);

impl<S: Sync> FromRequestParts<S> for PageLanguage {
    type Rejection = Infallible;

    async fn from_request_parts(parts: &mut Parts, _state: &S) -> Result<Self, Infallible> {
        let from_query = parts.uri.query().and_then(parse_query);
        let from_header = || parse_accept_language(parts.headers.get(ACCEPT_LANGUAGE)?.to_str().ok()?);
        Ok(Self(from_query.or_else(from_header).unwrap_or_default()))
    }
}

fn parse_query(query: &str) -> Option<Language> {
    let (_, tag) = url::form_urlencoded::parse(query.as_bytes()).find(|(name, _)| name == "lang")?;
    parse_language_tag(&tag)
}

/// Returns the supported language with the highest quality value; of equals, the first.
fn parse_accept_language(header: &str) -> Option<Language> {
    let candidates = header.split(',').filter_map(|entry| {
        let (tag, parameter) = entry.split_once(';').unwrap_or((entry, "q=1"));
        let quality: f32 = parameter.split_once('=')?.1.trim().parse().ok()?;
        (quality > 0.0).then_some((parse_language_tag(tag)?, quality))
    });
    candidates.min_by(|(_, left), (_, right)| right.total_cmp(left)).map(|(language, _)| language)
}

fn parse_language_tag(tag: &str) -> Option<Language> {
    let primary_subtag = tag.trim().split('-').next()?;
    [Language::En, Language::Uk].into_iter().find(|language| primary_subtag.eq_ignore_ascii_case(language.as_str()))
}
