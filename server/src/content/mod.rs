//! The editor's tools: content files in, database rows out.
