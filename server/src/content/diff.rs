//! Compares content files with the database.

use std::collections::{BTreeMap, BTreeSet};
use std::fmt;
use std::path::Path;

use serde_json::{Map, Value, json};
use sqlx::PgPool;

use super::baseline::{find_unexported_edits, hash_documents, load_baselines};
use super::document::CollectionDocument;
use super::images::find_changed_images;
use super::load::load_documents;
use super::publish::PublishError;
use super::validation::read_valid_documents;

/// `subject` is `collection <id>` or `place <id>`.
#[derive(Debug, PartialEq, Eq)]
pub enum Change {
    Add { subject: String },
    Update { subject: String, fields: Vec<FieldChange> },
    Retire { subject: String },
}

#[derive(Debug, PartialEq, Eq)]
pub struct FieldChange {
    path: String,
    old_value: Value,
    new_value: Value,
}

#[derive(Debug)]
pub struct ContentDiff {
    pub changes: Vec<Change>,
    /// Names of the image files that are new or differ from their published version.
    pub changed_images: Vec<String>,
    /// Ids of the collections whose database edits prevent publishing.
    pub unexported_edits: Vec<String>,
}

/// Returns what `publish_content` would change. Writes nothing.
pub async fn diff_content(
    pool: &PgPool,
    content_directory: &Path,
    image_directory: &Path,
) -> Result<ContentDiff, PublishError> {
    let (documents, _) = read_valid_documents(content_directory).map_err(PublishError::InvalidContent)?;
    let mut transaction = pool.begin_with("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY").await?;
    let stored = load_documents(&mut transaction).await?;
    let baselines = load_baselines(&mut transaction).await?;
    transaction.commit().await?;
    Ok(ContentDiff {
        changes: compare_documents(&stored, &documents),
        changed_images: find_changed_images(pool, &documents, image_directory).await.map_err(PublishError::Image)?,
        unexported_edits: find_unexported_edits(&baselines, &hash_documents(&stored), &hash_documents(&documents)),
    })
}

pub fn compare_documents(stored: &[CollectionDocument], documents: &[CollectionDocument]) -> Vec<Change> {
    let mut unmatched = index_by_subject(stored);
    let mut changes = Vec::new();
    for (subject, new_value) in index_by_subject(documents) {
        match unmatched.remove(&subject) {
            None => changes.push(Change::Add { subject }),
            Some(old_value) if old_value == new_value => {}
            Some(old_value) => {
                changes.push(Change::Update { subject, fields: compare_values("", &old_value, &new_value) })
            }
        }
    }
    changes.extend(unmatched.into_keys().map(|subject| Change::Retire { subject }));
    changes
}

fn index_by_subject(documents: &[CollectionDocument]) -> BTreeMap<String, Value> {
    let mut subjects = BTreeMap::new();
    for document in documents {
        subjects.insert(format!("collection {}", document.id), document.serialize_own_fields());
        for place in &document.places {
            let mut fields = json!(place);
            fields["collection"] = json!(document.id);
            subjects.insert(format!("place {}", place.id), fields);
        }
    }
    subjects
}

/// Descends into maps and into lists of maps. A list of ids is compared as one value.
fn compare_values(path: &str, old_value: &Value, new_value: &Value) -> Vec<FieldChange> {
    match (old_value, new_value) {
        _ if old_value == new_value => Vec::new(),
        (Value::Object(old_fields), Value::Object(new_fields)) => {
            let names: BTreeSet<_> = [old_fields, new_fields].into_iter().flat_map(Map::keys).collect();
            let compare_field = |name| compare_values(&format!("{path}.{name}"), &old_value[name], &new_value[name]);
            names.into_iter().flat_map(compare_field).collect()
        }
        (Value::Array(old_items), Value::Array(new_items)) if new_value[0].is_object() => {
            let compare_item =
                |index: usize| compare_values(&format!("{path}[{}]", index + 1), &old_value[index], &new_value[index]);
            (0..old_items.len().max(new_items.len())).flat_map(compare_item).collect()
        }
        _ => {
            let path = path.trim_start_matches('.').to_owned();
            vec![FieldChange { path, old_value: old_value.clone(), new_value: new_value.clone() }]
        }
    }
}

impl fmt::Display for Change {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        match self {
            Self::Add { subject } => write!(formatter, "add {subject}"),
            Self::Retire { subject } => write!(formatter, "retire {subject}"),
            Self::Update { subject, fields } => {
                let paths: Vec<_> = fields.iter().map(|field| field.path.as_str()).collect();
                write!(formatter, "update {subject}: {}", paths.join(", "))
            }
        }
    }
}

impl fmt::Display for ContentDiff {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        for change in &self.changes {
            writeln!(formatter, "{change}")?;
            if let Change::Update { fields, .. } = change {
                for FieldChange { path, old_value, new_value } in fields {
                    writeln!(formatter, "  - {path}: {old_value}\n  + {path}: {new_value}")?;
                }
            }
        }
        for file_name in &self.changed_images {
            writeln!(formatter, "upload photo {file_name}")?;
        }
        if !self.unexported_edits.is_empty() {
            writeln!(formatter, "warning: {}", PublishError::UnexportedEdits(self.unexported_edits.clone()))?;
        }
        write!(formatter, "Changes: {}. Photos to upload: {}.", self.changes.len(), self.changed_images.len())
    }
}
