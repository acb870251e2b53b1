use serde_json::{Value, json};
use vikha_server::content::validate_content;

use crate::fixtures::{
    ContentDirectory, build_byzantium, build_collection, build_detailed_rome, build_rome, set_field,
};

#[track_caller]
fn assert_single_error(pointer: &str, value: impl Into<Value>, expected_prefix: &str) {
    let problems = ContentDirectory::new(&[set_field(build_detailed_rome(), pointer, value)]).list_problems();
    assert_eq!(problems.len(), 1, "{problems:?}");
    assert!(problems[0].starts_with(&format!("error: rome.yaml: {expected_prefix}")), "{problems:?}");
}

#[test]
fn accepts_valid_files() {
    assert_eq!(ContentDirectory::new(&[build_detailed_rome(), build_byzantium()]).list_problems(), [""; 0]);
}

#[test]
fn reports_every_invalid_field_of_every_file() {
    let rome = set_field(set_field(build_rome(), "/places/0/role", Value::Null), "/places/1/lng", 200);
    let byzantium = set_field(build_byzantium(), "/tier", "gold");

    assert_eq!(
        ContentDirectory::new(&[rome, byzantium]).list_problems(),
        [
            r#"error: byzantium.yaml: tier: "gold" is not one of free, premium"#,
            "error: rome.yaml: places[forum]: missing field `role`",
            "error: rome.yaml: places[pantheon].lng: 200.0 is outside the range -180 to 180",
        ]
    );
}

#[test]
fn warns_about_a_missing_translation() {
    let directory = ContentDirectory::new(&[set_field(build_rome(), "/places/0/role/uk", " ")]);

    assert_eq!(directory.list_problems(), ["warning: rome.yaml: places[forum].role: missing translation `uk`"]);
}

#[test]
fn rejects_a_text_in_neither_language() {
    assert_single_error("/intro", json!({ "en": "" }), "intro: no text in `en` or `uk`");
}

#[test]
fn rejects_an_unknown_field() {
    assert_single_error("/places/0/latitude", 41, r#"places[forum]: unknown field "latitude""#);
    assert_single_error("/title/ua", "Рим", r#"title: unknown field "ua"; expected en, uk"#);
}

#[test]
fn rejects_a_value_of_another_type() {
    assert_single_error("/title", "Rome", r#"title: found "Rome", expected a map with en, uk"#);
    assert_single_error("/hue", 8.5, "hue: found 8.5, expected an integer");
    assert_single_error("/draft", "yes", r#"draft: found "yes", expected true or false"#);
}

#[test]
fn rejects_bad_coordinates() {
    assert_single_error("/places/0/lat", 90.5, "places[forum].lat: 90.5 is outside the range -90 to 90");
    assert_single_error("/places/0/lat", "41,89", r#"places[forum].lat: found "41,89", expected a decimal number"#);
    assert_single_error("/places/0/lng", "NaN", r#"places[forum].lng: found "NaN", expected a decimal number"#);
}

#[test]
fn rejects_a_link_that_is_not_http() {
    for url in ["javascript:alert(1)", "ftp://example.com/a", "example.com", "https://", "https://example.com/a b"] {
        assert_single_error("/places/0/sources/0/url", url, &format!("places[forum].sources[1].url: {url:?} is not"));
    }
}

#[test]
fn rejects_a_string_outside_its_format() {
    assert_single_error("/chapters/0/id", "First", r#"chapters[First].id: "First" is not an id"#);
    assert_single_error("/places/0/country", "Italy", r#"places[forum].country: "Italy" is not"#);
    assert_single_error("/places/0/access/asOf", "2025-13", r#"places[forum].access.asOf: "2025-13" is not a month"#);
    assert_single_error("/places/0/images/0/file", "../a.png", r#"places[forum].images[1].file: "../a.png" is not"#);
}

#[test]
fn rejects_corrupt_text() {
    assert_single_error("/title/en", "Ro\0me", "title.en: contains the unprintable character U+0000");
}

#[test]
fn rejects_an_image_without_a_credit() {
    assert_single_error("/places/0/images/0/credit", "", "places[forum].images[1]: missing field `credit`");
}

#[test]
fn rejects_a_label_without_a_note() {
    assert_single_error("/places/0/uncertainty/note", Value::Null, "places[forum].uncertainty: missing field `note`");
    assert_single_error("/places/0/reconstruction", json!({}), "places[forum].reconstruction: no text");
}

#[test]
fn rejects_a_place_with_one_source() {
    let sources = json!([{ "kind": "primary", "citation": "Livy", "url": "https://example.com" }]);

    assert_eq!(
        ContentDirectory::new(&[set_field(build_rome(), "/places/0/sources", sources)]).list_problems(),
        ["error: rome.yaml: places[forum]: `sources` and `works` need at least 2 entries in total"]
    );
}

#[test]
fn rejects_a_place_without_a_linked_source() {
    assert_single_error("/places/0/sources/0/url", Value::Null, "places[forum].sources: no source has a `url`");
}

#[test]
fn rejects_an_empty_chapter() {
    let problems = ContentDirectory::new(&[set_field(build_rome(), "/chapters/0/places", json!([]))]).list_problems();

    assert_eq!(problems[0], "error: rome.yaml: chapters[first].places: the list is empty");
}

#[test]
fn rejects_a_reference_without_a_target() {
    let place_ids = json!(["forum", "pantheon", "ostia"]);
    assert_single_error(
        "/chapters/0/places",
        place_ids,
        r#"chapters[first].places: no file defines the place "ostia""#,
    );
    assert_single_error("/cover", "ostia", r#"cover: "ostia" is in no chapter"#);
    assert_single_error("/places/0/works", json!(["pliny"]), r#"places[forum].works: "pliny" is not in"#);
}

#[test]
fn rejects_an_unused_definition() {
    assert_single_error("/chapters/0/places", json!(["forum"]), "places[pantheon]: no chapter lists the place");
    let work = json!({ "kind": "primary", "citation": "Pliny" });
    assert_single_error("/bibliography/pliny", work, "bibliography.pliny: no place in this file cites");
}

#[test]
fn rejects_a_duplicate_within_a_file() {
    let chapter = &build_rome()["chapters"][0];
    assert_single_error("/chapters", json!([chapter, chapter]), "chapters[first]: duplicate id");
    let place_ids = json!(["forum", "pantheon", "forum"]);
    assert_single_error("/chapters/0/places", place_ids, r#"chapters[first].places: "forum" is listed twice"#);
    assert_single_error("/places/0/works", json!(["livy", "livy"]), r#"places[forum].works: "livy" is listed twice"#);
}

#[test]
fn rejects_a_duplicate_across_files() {
    assert_eq!(
        ContentDirectory::new(&[build_rome(), build_collection("latium", 1, &["forum"])]).list_problems(),
        [
            "error: rome.yaml: order: duplicate order 1, also in latium.yaml",
            "error: rome.yaml: places[forum]: duplicate id, also in latium.yaml",
        ]
    );
}

#[test]
fn rejects_a_file_that_is_not_named_after_its_collection() {
    let directory = ContentDirectory::new(&[]);
    directory.write_file("rome.yml", build_rome().to_string());

    assert_eq!(
        directory.list_problems(),
        [r#"error: rome.yml: id: the file of this collection must be named "rome.yaml""#]
    );
}

#[test]
fn rejects_an_empty_or_missing_directory() {
    let directory = ContentDirectory::new(&[]);

    assert!(directory.list_problems()[0].ends_with("the directory has no .yaml files"));
    assert!(validate_content(&directory.path().join("missing")).has_errors());
}
