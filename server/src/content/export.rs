//! Writes the database's content back to files.

use std::collections::{BTreeSet, HashMap};
use std::path::Path;
use std::{fmt, fs};

use anyhow::{Context, ensure};
use sqlx::PgPool;

use super::baseline::{hash_documents, load_baselines, lock_content, save_baselines};
use super::document::{CollectionDocument, format_file_name};
use super::files::{read_files, write_document};
use super::load::load_documents;
use super::problems::Problems;

/// Collection ids, by what the export does with their file.
#[derive(Debug, Default)]
pub struct ExportReport {
    pub written_ids: Vec<String>,
    /// Collections that were retired in the database.
    pub deleted_ids: Vec<String>,
    /// Collections whose file has unpublished changes and whose rows have none.
    pub skipped_ids: Vec<String>,
}

/// Writes each collection that has no file in `directory`, or that was edited in the database.
///
/// Fails without writing when a collection has changed both in its file and in the database.
pub async fn export_content(pool: &PgPool, directory: &Path) -> anyhow::Result<ExportReport> {
    let file_hashes = hash_files(directory).with_context(|| format!("cannot open {}", directory.display()))?;
    let mut transaction = pool.begin().await?;
    lock_content(&mut transaction).await?;
    let stored = load_documents(&mut transaction).await?;
    let stored_hashes = hash_documents(&stored);
    let baselines = load_baselines(&mut transaction).await?;

    let mut report = ExportReport::default();
    let mut conflicting_ids = Vec::new();
    for id in baselines.keys().chain(stored_hashes.keys()).cloned().collect::<BTreeSet<_>>() {
        let (baseline, stored_hash) = (baselines.get(&id), stored_hashes.get(&id));
        match file_hashes.get(&format_file_name(&id)) {
            file_hash if file_hash == stored_hash => {}
            file_hash if file_hash == baseline && stored_hash.is_none() => report.deleted_ids.push(id),
            file_hash if file_hash == baseline || file_hash.is_none() => report.written_ids.push(id),
            _ if stored_hash == baseline => report.skipped_ids.push(id),
            _ => conflicting_ids.push(id),
        }
    }
    ensure!(
        conflicting_ids.is_empty(),
        "{} changed both in the files and in the database; export to an empty directory, merge the two versions, \
         then publish",
        conflicting_ids.join(", ")
    );

    for document in stored.iter().filter(|document| report.written_ids.contains(&document.id)) {
        write_document(&directory.join(format_file_name(&document.id)), document)?;
    }
    for path in report.deleted_ids.iter().map(|id| directory.join(format_file_name(id))) {
        fs::remove_file(&path).with_context(|| format!("cannot delete {}", path.display()))?;
    }
    save_baselines(&mut transaction, stored_hashes).await?;
    transaction.commit().await?;
    Ok(report)
}

/// Returns document hashes by file name, creating `directory` if needed. An unreadable file has an empty hash.
fn hash_files(directory: &Path) -> std::io::Result<HashMap<String, String>> {
    fs::create_dir_all(directory)?;
    let files = read_files(directory, &mut Problems::default())?.into_iter();
    Ok(files
        .map(|file| (file.name, file.document.as_ref().map(CollectionDocument::compute_hash).unwrap_or_default()))
        .collect())
}

impl fmt::Display for ExportReport {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        for id in &self.written_ids {
            writeln!(formatter, "write {}", format_file_name(id))?;
        }
        for id in &self.deleted_ids {
            writeln!(formatter, "delete {}: the collection is retired", format_file_name(id))?;
        }
        for id in &self.skipped_ids {
            writeln!(formatter, "skip {}: the file has unpublished changes", format_file_name(id))?;
        }
        write!(formatter, "Exported. Files written: {}.", self.written_ids.len())
    }
}
