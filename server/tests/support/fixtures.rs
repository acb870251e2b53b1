//! Request bodies and files.

use std::io::Cursor;

use image::codecs::jpeg::JpegEncoder;
use image::{ImageEncoder, ImageFormat, RgbImage};
use serde_json::{Value, json};
use uuid::Uuid;

/// The free `rome` (forum, pantheon, ostia) and the premium `byzantium` (hagia-sophia, ravenna, pantheon).
pub const CONTENT_DIRECTORY: &str = "tests/support/content";

/// The example pair of RFC 7636.
pub const CODE_VERIFIER: &str = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk";
pub const CODE_CHALLENGE: &str = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM";

/// Returns the object `base` with the fields of `overrides`.
pub fn merge_fields(base: &Value, overrides: Value) -> Value {
    let mut merged = base.clone();
    for (name, value) in overrides.as_object().unwrap() {
        merged[name] = value.clone();
    }
    merged
}

pub fn build_visit(overrides: Value) -> Value {
    let visit = json!({
        "id": Uuid::new_v4(),
        "placeId": "forum",
        "visitDate": "2024-05-17",
        "note": null,
        "verifiedByLocation": false,
    });
    merge_fields(&visit, overrides)
}

pub fn build_link_request(email: &str) -> Value {
    json!({ "email": email, "codeChallenge": CODE_CHALLENGE, "language": "en" })
}

pub fn build_image(width: u32, height: u32, format: ImageFormat) -> Vec<u8> {
    let mut file = Cursor::new(Vec::new());
    RgbImage::new(width, height).write_to(&mut file, format).unwrap();
    file.into_inner()
}

pub fn build_jpeg(width: u32, height: u32) -> Vec<u8> {
    build_image(width, height, ImageFormat::Jpeg)
}

/// Builds a JPEG whose EXIF data asks for a quarter turn and also holds `metadata_text`.
pub fn build_rotated_jpeg(width: u32, height: u32, metadata_text: &str) -> Vec<u8> {
    // A little-endian TIFF header and one entry: tag 0x0112 (Orientation), one SHORT, value 6.
    let orientation = b"II*\0\x08\0\0\0\x01\0\x12\x01\x03\0\x01\0\0\0\x06\0\0\0\0\0\0\0";
    let mut file = Vec::new();
    let mut encoder = JpegEncoder::new(&mut file);
    encoder.set_exif_metadata([orientation, metadata_text.as_bytes()].concat()).unwrap();
    RgbImage::new(width, height).write_with_encoder(encoder).unwrap();
    file
}
