use image::{DynamicImage, GenericImageView, ImageError};
use vikha_server::content::image_codec::{decode_upright_image, downscale_image, encode_jpeg};

use crate::api_fixtures::{build_jpeg, build_rotated_jpeg};

#[test]
fn decoding_applies_the_exif_orientation() {
    assert_eq!(decode_upright_image(&build_rotated_jpeg(40, 20, ""), 800).unwrap().dimensions(), (20, 40));
}

#[test]
fn decoding_rejects_an_image_above_the_pixel_limit() {
    assert!(matches!(decode_upright_image(&build_jpeg(40, 20), 799), Err(ImageError::Limits(_))));
}

#[test]
fn downscaling_keeps_a_small_image() {
    assert_eq!(downscale_image(DynamicImage::new_rgb8(40, 20), 100).dimensions(), (40, 20));
}

#[test]
fn encoding_writes_no_exif() {
    let jpeg = encode_jpeg(&decode_upright_image(&build_rotated_jpeg(40, 20, ""), 800).unwrap(), 80).unwrap();

    assert!(!jpeg.windows(4).any(|window| window == b"Exif"));
}

#[test]
fn encoding_turns_transparent_pixels_white() {
    let jpeg = encode_jpeg(&DynamicImage::new_rgba8(8, 8), 80).unwrap();

    assert_eq!(image::load_from_memory(&jpeg).unwrap().get_pixel(0, 0).0, [255; 4]);
}

#[test]
fn encoding_accepts_grayscale_and_16_bit_images() {
    for image in [DynamicImage::new_luma8(8, 8), DynamicImage::new_luma_a16(8, 8), DynamicImage::new_rgb16(8, 8)] {
        assert!(encode_jpeg(&image, 80).is_ok(), "{:?}", image.color());
    }
}
