//! Rules that span several fields or files. Rules of a single field are in the schema.

use std::collections::{HashMap, HashSet};
use std::path::Path;

use super::document::{CollectionDocument, Place, format_file_name};
use super::files::{ContentFile, read_files};
use super::problems::{FileReporter, Problems};

const MIN_SOURCE_COUNT: usize = 2;

/// Returns every problem in the content files of `directory`.
pub fn validate_content(directory: &Path) -> Problems {
    match read_valid_documents(directory) {
        Ok((_, problems)) | Err(problems) => problems,
    }
}

/// Returns the documents in `directory` with their warnings, or every problem if any is an error.
pub fn read_valid_documents(directory: &Path) -> Result<(Vec<CollectionDocument>, Problems), Problems> {
    let mut problems = Problems::default();
    let directory_error = match read_files(directory, &mut problems) {
        Err(error) => format!("cannot read the directory: {error}"),
        // Publishing an empty directory would retire the whole catalog.
        Ok(files) if files.is_empty() => "the directory has no .yaml files".to_owned(),
        Ok(files) => {
            check_files(&files, &mut problems);
            let documents = files.into_iter().filter_map(|file| file.document).collect();
            return if problems.has_errors() { Err(problems) } else { Ok((documents, problems)) };
        }
    };
    problems.create_reporter(&directory.to_string_lossy()).add_error("", directory_error);
    Err(problems)
}

fn check_files(files: &[ContentFile], problems: &mut Problems) {
    let documents: Vec<_> = files.iter().filter_map(|file| file.document.as_ref()).collect();
    let defined_ids = documents.iter().flat_map(|document| &document.places).map(|place| &place.id).collect();
    let chapters = documents.iter().flat_map(|document| &document.chapters);
    let listed_ids = chapters.flat_map(|chapter| &chapter.places).collect();
    let mut file_by_order = HashMap::new();
    let mut file_by_place_id = HashMap::new();

    for file in files {
        let Some(document) = &file.document else { continue };
        let reporter = &mut problems.create_reporter(&file.name);
        let expected_name = format_file_name(&document.id);
        if file.name != expected_name {
            reporter.add_error("id", format!("the file of this collection must be named {expected_name:?}"));
        }
        if let Some(other_file) = file_by_order.insert(document.order, &file.name) {
            reporter.add_error("order", format!("duplicate order {}, also in {other_file}", document.order));
        }
        for place in &document.places {
            if let Some(other_file) = file_by_place_id.insert(&place.id, &file.name) {
                reporter.add_error(&format_place_path(place), format!("duplicate id, also in {other_file}"));
            }
        }
        check_chapters(document, reporter);
        check_sources(document, reporter);
        // An unreadable file may define or list any place.
        if documents.len() == files.len() {
            check_place_references(document, &defined_ids, &listed_ids, reporter);
        }
    }
}

fn check_chapters(document: &CollectionDocument, reporter: &mut FileReporter) {
    for id in find_duplicates(document.chapters.iter().map(|chapter| &chapter.id)) {
        reporter.add_error(&format!("chapters[{id}]"), "duplicate id");
    }
    for chapter in &document.chapters {
        for id in find_duplicates(&chapter.places) {
            reporter.add_error(&format!("chapters[{}].places", chapter.id), format!("{id:?} is listed twice"));
        }
    }
    if !document.chapters.iter().any(|chapter| chapter.places.contains(&document.cover)) {
        reporter.add_error("cover", format!("{:?} is in no chapter of this collection", document.cover));
    }
}

fn check_sources(document: &CollectionDocument, reporter: &mut FileReporter) {
    for place in &document.places {
        let path = format_place_path(place);
        if place.sources.len() + place.works.len() < MIN_SOURCE_COUNT {
            reporter
                .add_error(&path, format!("`sources` and `works` need at least {MIN_SOURCE_COUNT} entries in total"));
        }
        if place.sources.iter().all(|source| source.url.is_none()) {
            reporter.add_error(&format!("{path}.sources"), "no source has a `url`");
        }
        for key in place.works.iter().filter(|key| !document.bibliography.contains_key(*key)) {
            reporter.add_error(&format!("{path}.works"), format!("{key:?} is not in this file's bibliography"));
        }
        for key in find_duplicates(&place.works) {
            reporter.add_error(&format!("{path}.works"), format!("{key:?} is listed twice"));
        }
    }
    let cited_keys: HashSet<_> = document.places.iter().flat_map(|place| &place.works).collect();
    for key in document.bibliography.keys().filter(|key| !cited_keys.contains(key)) {
        reporter.add_error(&format!("bibliography.{key}"), "no place in this file cites the work");
    }
}

fn check_place_references(
    document: &CollectionDocument,
    defined_ids: &HashSet<&String>,
    listed_ids: &HashSet<&String>,
    reporter: &mut FileReporter,
) {
    for chapter in &document.chapters {
        for id in chapter.places.iter().filter(|id| !defined_ids.contains(id)) {
            reporter
                .add_error(&format!("chapters[{}].places", chapter.id), format!("no file defines the place {id:?}"));
        }
    }
    for place in document.places.iter().filter(|place| !listed_ids.contains(&place.id)) {
        reporter.add_error(&format_place_path(place), "no chapter lists the place; list it, or delete it to retire it");
    }
}

fn format_place_path(place: &Place) -> String {
    format!("places[{}]", place.id)
}

fn find_duplicates<'a>(values: impl IntoIterator<Item = &'a String>) -> impl Iterator<Item = &'a String> {
    let mut seen = HashSet::new();
    values.into_iter().filter(move |value| !seen.insert(*value))
}
