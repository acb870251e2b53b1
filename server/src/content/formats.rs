//! String formats of content files.

use chrono::NaiveDate;
use url::Url;

pub struct Format {
    /// The regular expression in the JSON Schema, for text editors.
    pub pattern: &'static str,
    pub description: &'static str,
    pub is_match: fn(&str) -> bool,
}

pub const SLUG: Format = Format {
    pattern: "^[a-z0-9]+(-[a-z0-9]+)*$",
    description: "an id of lowercase Latin letters, digits and single hyphens",
    is_match: is_slug,
};

pub const COUNTRY: Format = Format {
    pattern: "^[A-Z]{2}$",
    description: "an uppercase two-letter country code",
    is_match: |text| text.len() == 2 && text.bytes().all(|byte| byte.is_ascii_uppercase()),
};

pub const MONTH: Format = Format {
    pattern: "^[0-9]{4}-(0[1-9]|1[0-2])$",
    description: "a month written as YYYY-MM",
    is_match: |text| {
        let first_day = format!("{text}-01");
        text.len() == 7 && first_day.parse::<NaiveDate>().is_ok_and(|date| date.to_string() == first_day)
    },
};

pub const HTTP_URL: Format = Format {
    pattern: r"^https?://\S+$",
    description: "an http:// or https:// link without spaces",
    is_match: |text| {
        matches!(text.split_once("://"), Some(("http" | "https", _)))
            && !text.contains(char::is_whitespace)
            && Url::parse(text).is_ok()
    },
};

pub const IMAGE_FILE: Format = Format {
    pattern: r"^[a-z0-9]+(-[a-z0-9]+)*\.(jpg|jpeg|png|webp)$",
    description: "a file name of lowercase Latin letters, digits and hyphens that ends in .jpg, .jpeg, .png or .webp",
    is_match: |text| matches!(text.split_once('.'), Some((stem, "jpg" | "jpeg" | "png" | "webp")) if is_slug(stem)),
};

pub fn find_format(pattern: &str) -> Option<Format> {
    [SLUG, COUNTRY, MONTH, HTTP_URL, IMAGE_FILE].into_iter().find(|format| format.pattern == pattern)
}

fn is_slug(text: &str) -> bool {
    text.split('-').all(|word| !word.is_empty() && word.bytes().all(|byte| matches!(byte, b'a'..=b'z' | b'0'..=b'9')))
}
