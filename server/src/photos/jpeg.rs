//! Reads an uploaded photo, and rewrites it so that only its pixels are stored.

use axum::extract::multipart::{Field, MultipartError};
use axum::extract::{DefaultBodyLimit, FromRequest, Multipart, Request};
use axum::http::StatusCode;
use bytes::Bytes;
use image::{ImageError, ImageFormat};

use crate::blocking::BlockingPool;
use crate::content::image_codec::{decode_upright_image, encode_jpeg};
use crate::error::{ApiError, ApiResult, ProblemCode};

const MAX_PHOTO_BYTES: usize = 3 * 1024 * 1024;
const MAX_MULTIPART_OVERHEAD_BYTES: usize = 16 * 1024;
const MAX_EDGE_PIXELS: u32 = 2048;
/// Tried in order until the result is within `MAX_PHOTO_BYTES`.
const JPEG_QUALITIES: [u8; 3] = [85, 60, 30];

/// A decoded photo takes up to 12 MB, and twice that while it is rotated.
static DECODING_POOL: BlockingPool = BlockingPool::new();

/// Returns the multipart field `photo` as an upright JPEG without metadata.
pub async fn receive_photo(request: Request) -> ApiResult<Bytes> {
    let upload = read_photo_field(request).await?;
    DECODING_POOL.run_task(move || reencode_jpeg(&upload)).await?
}

async fn read_photo_field(mut request: Request) -> ApiResult<Vec<u8>> {
    DefaultBodyLimit::max(MAX_PHOTO_BYTES + MAX_MULTIPART_OVERHEAD_BYTES).apply(&mut request);
    let mut multipart =
        Multipart::from_request(request, &()).await.map_err(|error| ApiError::invalid_request(error.body_text()))?;
    while let Some(field) = multipart.next_field().await.map_err(convert_multipart_error)? {
        if field.name() == Some("photo") {
            return read_field(field).await.map_err(convert_multipart_error);
        }
    }
    Err(ApiError::invalid_request("multipart field photo is missing"))
}

/// Allocates once. The growing buffer of `Field::bytes` fragments the heap under parallel uploads.
async fn read_field(mut field: Field<'_>) -> Result<Vec<u8>, MultipartError> {
    let mut bytes = Vec::with_capacity(MAX_PHOTO_BYTES);
    while let Some(chunk) = field.chunk().await? {
        bytes.extend_from_slice(&chunk);
    }
    Ok(bytes)
}

fn reencode_jpeg(upload: &[u8]) -> ApiResult<Bytes> {
    if upload.len() > MAX_PHOTO_BYTES {
        return Err(build_too_large_error());
    }
    if image::guess_format(upload).ok() != Some(ImageFormat::Jpeg) {
        return Err(ApiError::new(ProblemCode::PhotoInvalid, "photo is not a JPEG file"));
    }
    let image = match decode_upright_image(upload, u64::from(MAX_EDGE_PIXELS).pow(2)) {
        Ok(image) if image.width().max(image.height()) <= MAX_EDGE_PIXELS => image,
        Ok(_) | Err(ImageError::Limits(_)) => return Err(build_too_large_error()),
        Err(_) => return Err(ApiError::new(ProblemCode::PhotoInvalid, "photo cannot be decoded")),
    };
    for quality in JPEG_QUALITIES {
        let jpeg = encode_jpeg(&image, quality).map_err(ApiError::internal)?;
        if jpeg.len() <= MAX_PHOTO_BYTES {
            return Ok(jpeg.into());
        }
    }
    Err(build_too_large_error())
}

fn convert_multipart_error(error: MultipartError) -> ApiError {
    match error.status() {
        StatusCode::PAYLOAD_TOO_LARGE => build_too_large_error(),
        StatusCode::BAD_REQUEST => ApiError::invalid_request(error.body_text()),
        _ => ApiError::incomplete_body(),
    }
}

fn build_too_large_error() -> ApiError {
    let detail = format!("photo exceeds {MAX_PHOTO_BYTES} bytes or {MAX_EDGE_PIXELS} pixels on its longest edge");
    ApiError::new(ProblemCode::PhotoTooLarge, detail)
}
