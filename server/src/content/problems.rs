//! Problems found in content files.

use std::fmt;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Severity {
    /// Prevents publishing.
    Error,
    Warning,
}

#[derive(Debug)]
pub struct Problem {
    pub severity: Severity,
    pub file_name: String,
    /// The field, such as `places[bayon].sources[1].url`. Empty for the file as a whole.
    pub path: String,
    pub message: String,
}

/// Displays as one line per problem, followed by the totals.
#[derive(Debug, Default)]
pub struct Problems(Vec<Problem>);

/// Adds problems of one file to a `Problems`.
pub(super) struct FileReporter<'a> {
    problems: &'a mut Problems,
    file_name: &'a str,
}

impl Problems {
    pub fn iter(&self) -> impl Iterator<Item = &Problem> {
        self.0.iter()
    }

    pub fn has_errors(&self) -> bool {
        self.count_problems(Severity::Error) > 0
    }

    pub(super) fn count_problems(&self, severity: Severity) -> usize {
        self.iter().filter(|problem| problem.severity == severity).count()
    }

    pub(super) fn create_reporter<'a>(&'a mut self, file_name: &'a str) -> FileReporter<'a> {
        FileReporter { problems: self, file_name }
    }
}

impl FileReporter<'_> {
    pub fn add_error(&mut self, path: &str, message: impl Into<String>) {
        self.add_problem(Severity::Error, path, message.into());
    }

    pub fn add_warning(&mut self, path: &str, message: impl Into<String>) {
        self.add_problem(Severity::Warning, path, message.into());
    }

    fn add_problem(&mut self, severity: Severity, path: &str, message: String) {
        self.problems.0.push(Problem { severity, file_name: self.file_name.into(), path: path.into(), message });
    }
}

impl fmt::Display for Problem {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        let severity = match self.severity {
            Severity::Error => "error",
            Severity::Warning => "warning",
        };
        let separator = if self.path.is_empty() { "" } else { ": " };
        write!(formatter, "{severity}: {}: {}{separator}{}", self.file_name, self.path, self.message)
    }
}

impl fmt::Display for Problems {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        if self.0.is_empty() {
            return write!(formatter, "No problems found.");
        }
        for problem in self.iter() {
            writeln!(formatter, "{problem}")?;
        }
        let error_count = self.count_problems(Severity::Error);
        write!(formatter, "Errors: {error_count}. Warnings: {}.", self.count_problems(Severity::Warning))
    }
}
