//! Decoding and encoding for content images and visit photos. All of it is CPU-bound: call it in `spawn_blocking`.

use std::io::Cursor;

use image::codecs::jpeg::JpegEncoder;
use image::error::{LimitError, LimitErrorKind};
use image::imageops::FilterType;
use image::{DynamicImage, ImageDecoder, ImageError, ImageReader, ImageResult, Rgba, RgbaImage};

/// Decodes a JPEG, PNG or WebP file, detected by its signature, and applies its EXIF orientation.
///
/// Returns `ImageError::Limits`, before allocating the pixels, when width × height exceeds `max_pixel_count`.
pub fn decode_upright_image(bytes: &[u8], max_pixel_count: u64) -> ImageResult<DynamicImage> {
    let mut decoder = ImageReader::new(Cursor::new(bytes)).with_guessed_format()?.into_decoder()?;
    let (width, height) = decoder.dimensions();
    if u64::from(width) * u64::from(height) > max_pixel_count {
        return Err(ImageError::Limits(LimitError::from_kind(LimitErrorKind::DimensionError)));
    }
    let orientation = decoder.orientation()?;
    let mut image = DynamicImage::from_decoder(decoder)?;
    image.apply_orientation(orientation);
    Ok(image)
}

/// Scales `image` down until its longest edge is at most `max_edge` pixels. Never scales up.
pub fn downscale_image(image: DynamicImage, max_edge: u32) -> DynamicImage {
    if image.width().max(image.height()) <= max_edge {
        return image;
    }
    image.resize(max_edge, max_edge, FilterType::CatmullRom)
}

/// Encodes `image` as a JPEG without metadata, at `quality` from 1 to 100. Transparent pixels become white.
pub fn encode_jpeg(image: &DynamicImage, quality: u8) -> ImageResult<Vec<u8>> {
    let mut bytes = Vec::new();
    let encoder = JpegEncoder::new_with_quality(&mut bytes, quality);
    if image.has_alpha() {
        let mut canvas = RgbaImage::from_pixel(image.width(), image.height(), Rgba([u8::MAX; 4]));
        image::imageops::overlay(&mut canvas, image, 0, 0);
        DynamicImage::from(canvas).into_rgb8().write_with_encoder(encoder)?;
    } else {
        image.write_with_encoder(encoder)?;
    }
    Ok(bytes)
}
