//! Content codings and their negotiation.

use std::io::{self, Write};

use axum::http::{HeaderMap, HeaderValue, header};
use brotli::enc::BrotliEncoderParams;
use flate2::Compression;
use flate2::write::GzEncoder;

/// Below this, Brotli switches to a different match finder.
const MIN_WINDOW_BITS: u32 = 17;
const MAX_WINDOW_BITS: u32 = 22;

#[derive(Clone, Copy, Default)]
pub enum BrotliQuality {
    #[default]
    Fast = 6,
    /// A tenth smaller, and twenty times slower.
    Compact = 10,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Encoding {
    Identity,
    Gzip,
    Brotli,
}

impl Encoding {
    pub const COUNT: usize = 3;

    /// Picks the most compact coding that `Accept-Encoding` allows.
    pub fn from_headers(headers: &HeaderMap) -> Self {
        let header_text =
            headers.get(header::ACCEPT_ENCODING).and_then(|value| value.to_str().ok()).unwrap_or_default();
        let is_accepted = |name: &str| {
            header_text.split(',').any(|entry| {
                let (coding, weight) = entry.split_once(';').unwrap_or((entry, ""));
                coding.trim().eq_ignore_ascii_case(name) && weight.trim().trim_start_matches("q=").parse() != Ok(0.0)
            })
        };
        if is_accepted("br") {
            Self::Brotli
        } else if is_accepted("gzip") {
            Self::Gzip
        } else {
            Self::Identity
        }
    }

    pub fn to_header_value(self) -> Option<HeaderValue> {
        match self {
            Self::Identity => None,
            Self::Gzip => Some(HeaderValue::from_static("gzip")),
            Self::Brotli => Some(HeaderValue::from_static("br")),
        }
    }

    pub fn encode_body(self, body: Vec<u8>, brotli_quality: BrotliQuality) -> io::Result<Vec<u8>> {
        match self {
            Self::Identity => Ok(body),
            Self::Gzip => {
                let mut encoder = GzEncoder::new(Vec::new(), Compression::best());
                encoder.write_all(&body)?;
                encoder.finish()
            }
            Self::Brotli => {
                // The compressor's memory grows with the window, and a window beyond the body's length gains nothing.
                let window_bits = body.len().next_power_of_two().ilog2().clamp(MIN_WINDOW_BITS, MAX_WINDOW_BITS);
                let parameters = BrotliEncoderParams {
                    quality: brotli_quality as i32,
                    size_hint: body.len(),
                    lgwin: window_bits as i32,
                    ..Default::default()
                };
                let mut output = Vec::new();
                brotli::BrotliCompress(&mut body.as_slice(), &mut output, &parameters)?;
                Ok(output)
            }
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn picks_the_most_compact_accepted_coding() {
        let cases = [
            ("", Encoding::Identity),
            ("gzip", Encoding::Gzip),
            ("gzip, deflate, br", Encoding::Brotli),
            ("BR;q=0.8", Encoding::Brotli),
            ("br; q=0, gzip", Encoding::Gzip),
            ("gzip;q=0.0, zstd", Encoding::Identity),
        ];
        for (header_text, expected) in cases {
            let headers = HeaderMap::from_iter([(header::ACCEPT_ENCODING, HeaderValue::from_static(header_text))]);
            assert_eq!(Encoding::from_headers(&headers), expected, "{header_text}");
        }
    }
}
