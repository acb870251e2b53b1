//! Tests of the HTTP API. Each runs a whole server on its own PostgreSQL database, with the dev crate's fakes.

#[path = "../support/mod.rs"]
pub mod support;

mod account;
mod authorization;
mod catalog;
mod email_sign_in;
mod entitlements;
mod export;
mod google_sign_in;
mod live_updates;
mod locked_content;
mod logging;
mod nearby;
mod photos;
mod requests;
mod saves;
mod sessions;
mod sharing;
mod sign_in_limits;
mod sync;
mod test_app;
mod test_logins;
mod test_vectors;
mod visits;
