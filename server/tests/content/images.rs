use std::fs;

use base64::Engine;
use base64::engine::general_purpose::STANDARD;
use image::{GenericImageView, ImageFormat, Rgb, RgbImage};

use crate::fixtures::{ContentDirectory, build_detailed_rome, build_rome, set_field};
use crate::workspace::Workspace;

const RED: Rgb<u8> = Rgb([255, 0, 0]);
const BLUE: Rgb<u8> = Rgb([0, 0, 255]);

#[derive(Debug, PartialEq, sqlx::FromRow)]
struct ServedImage {
    hash: String,
    thumbnail_hash: String,
    placeholder: String,
    width: i32,
    height: i32,
}

fn write_image(workspace: &Workspace, color: Rgb<u8>) {
    RgbImage::from_pixel(1600, 400, color).save(workspace.image_directory.path().join("forum.png")).unwrap();
}

async fn publish_red_image() -> (Workspace, ServedImage) {
    let workspace = Workspace::new().await;
    write_image(&workspace, RED);
    workspace.publish_collections(&[build_detailed_rome()]).await;
    let image = find_served_image(&workspace).await.unwrap();
    (workspace, image)
}

async fn find_served_image(workspace: &Workspace) -> Option<ServedImage> {
    sqlx::query_as("SELECT * FROM catalog_images").fetch_optional(&workspace.pool).await.unwrap()
}

async fn read_jpeg_dimensions(workspace: &Workspace, key: &str) -> (u32, u32) {
    let bytes = workspace.bucket.get_object(key).await.unwrap().unwrap();
    image::load_from_memory_with_format(&bytes, ImageFormat::Jpeg).unwrap().dimensions()
}

#[tokio::test]
async fn uploads_a_full_size_and_a_thumbnail() {
    let (workspace, image) = publish_red_image().await;

    assert_eq!((image.width, image.height), (1280, 320));
    assert_eq!(read_jpeg_dimensions(&workspace, &image.hash).await, (1280, 320));
    assert_eq!(read_jpeg_dimensions(&workspace, &image.thumbnail_hash).await, (400, 100));
}

#[tokio::test]
async fn the_placeholder_has_the_color_of_the_image() {
    let (_workspace, image) = publish_red_image().await;

    let (red, green, blue, _) =
        thumbhash::thumb_hash_to_average_rgba(&STANDARD.decode(image.placeholder).unwrap()).unwrap();

    assert!(red > 0.9 && green < 0.1 && blue < 0.1);
}

#[tokio::test]
async fn skips_an_unchanged_file() {
    let (workspace, _) = publish_red_image().await;

    assert_eq!(workspace.diff_collections(&[build_detailed_rome()]).await.changed_images, [""; 0]);
    assert_eq!(workspace.publish_collections(&[build_detailed_rome()]).await.uploaded_image_count, 0);
}

#[tokio::test]
async fn a_changed_file_gets_a_new_hash() {
    let (workspace, red_image) = publish_red_image().await;
    write_image(&workspace, BLUE);
    assert_eq!(workspace.diff_collections(&[build_detailed_rome()]).await.changed_images, ["forum.png"]);

    workspace.publish_collections(&[build_detailed_rome()]).await;

    assert_ne!(find_served_image(&workspace).await.unwrap().hash, red_image.hash);
}

#[tokio::test]
async fn a_missing_file_keeps_its_published_image() {
    let (workspace, image) = publish_red_image().await;
    fs::remove_dir_all(workspace.image_directory.path()).unwrap();

    workspace.publish_collections(&[set_field(build_detailed_rome(), "/hue", 100)]).await;

    assert_eq!(find_served_image(&workspace).await, Some(image));
}

#[tokio::test]
async fn an_image_that_never_had_a_file_is_counted_and_not_served() {
    let workspace = Workspace::new().await;

    let report = workspace.publish_collections(&[build_detailed_rome()]).await;

    assert_eq!(report.missing_image_count, 1);
    assert_eq!(find_served_image(&workspace).await, None);
}

#[tokio::test]
async fn an_image_removed_from_the_content_is_not_served() {
    let (workspace, _) = publish_red_image().await;

    workspace.publish_collections(&[build_rome()]).await;

    assert_eq!(find_served_image(&workspace).await, None);
}

#[tokio::test]
async fn restores_an_object_that_the_bucket_lost() {
    let (workspace, image) = publish_red_image().await;
    workspace.bucket.delete_object(&image.thumbnail_hash).await.unwrap();
    assert!(!workspace.bucket.has_object(&image.thumbnail_hash).await.unwrap());

    workspace.publish_collections(&[build_detailed_rome()]).await;

    assert!(workspace.bucket.has_object(&image.thumbnail_hash).await.unwrap());
}

#[tokio::test]
async fn a_corrupt_file_is_named_and_prevents_publishing() {
    let workspace = Workspace::new().await;
    fs::write(workspace.image_directory.path().join("forum.png"), "<html>").unwrap();

    let error = workspace.publish_directory(&ContentDirectory::new(&[build_detailed_rome()])).await.unwrap_err();

    assert!(error.to_string().contains("forum.png is not a JPEG, PNG or WebP image"), "{error}");
    assert_eq!(workspace.select_rows("SELECT count(*) FROM collections").await, ["(0)"]);
}
