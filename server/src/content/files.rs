//! Reads and writes content files.

use std::path::Path;
use std::{fs, io};

use anyhow::Context;
use serde_json::Value;

use super::document::CollectionDocument;
use super::problems::{Problems, Severity};
use super::schema::normalize_document;

const SCHEMA_COMMENT: &str = "# yaml-language-server: $schema=./collection.schema.json";

pub struct ContentFile {
    pub name: String,
    /// `None` when the file cannot be deserialized.
    pub document: Option<CollectionDocument>,
}

/// Reads every YAML file in `directory`, in name order, and adds the problems of individual fields to `problems`.
pub fn read_files(directory: &Path, problems: &mut Problems) -> io::Result<Vec<ContentFile>> {
    let mut names = Vec::new();
    for entry in fs::read_dir(directory)? {
        names.push(entry?.file_name().to_string_lossy().into_owned());
    }
    names.retain(|name| is_yaml_file(name));
    names.sort();
    Ok(names
        .into_iter()
        .map(|name| ContentFile { document: read_document(directory, &name, problems), name })
        .collect())
}

/// Replaces the file at `path` atomically.
pub fn write_document(path: &Path, document: &CollectionDocument) -> anyhow::Result<()> {
    let options = serde_saphyr::ser_options! { compact_list_indent: false, folded_wrap_chars: 110 };
    let yaml = serde_saphyr::to_string_with_options(document, options)?;
    let temporary_path = path.with_extension("tmp");
    fs::write(&temporary_path, format!("{SCHEMA_COMMENT}\n{yaml}"))
        .and_then(|()| fs::rename(&temporary_path, path))
        .with_context(|| format!("cannot write {}", path.display()))
}

/// Includes `.yml` and uppercase extensions: validation rejects them, whereas skipping one would retire its collection.
fn is_yaml_file(name: &str) -> bool {
    !name.starts_with('.') && matches!(name.to_lowercase().rsplit_once('.'), Some((_, "yaml" | "yml")))
}

fn read_document(directory: &Path, name: &str, problems: &mut Problems) -> Option<CollectionDocument> {
    let previous_error_count = problems.count_problems(Severity::Error);
    let result = read_yaml(&directory.join(name)).and_then(|mut value| {
        normalize_document(&mut value, &mut problems.create_reporter(name));
        Ok(serde_json::from_value(value)?)
    });
    // After a schema violation, the deserialization error only repeats it without a path.
    if let Err(error) = &result
        && problems.count_problems(Severity::Error) == previous_error_count
    {
        problems.create_reporter(name).add_error("", error.to_string());
    }
    result.ok()
}

fn read_yaml(path: &Path) -> anyhow::Result<Value> {
    let text = String::from_utf8(fs::read(path)?).context("the file is not UTF-8; save it with the UTF-8 encoding")?;
    // Pasting from a web page or a word processor brings no-break spaces, which YAML does not treat as whitespace.
    let text = text.replace('\u{a0}', " ");
    // Without `strict_booleans`, the country code NO is read as false.
    let options = serde_saphyr::options! {
        strict_booleans: true,
        leading_zero_numbers_as_strings: true,
        allow_numeric_underscores: false,
        with_snippet: false,
    };
    serde_saphyr::from_str_with_options(&text, options)
        .map_err(|error| anyhow::anyhow!(error.render_with_formatter(&serde_saphyr::UserMessageFormatter)))
}
