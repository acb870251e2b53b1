//! Fakes of the server's external systems, and test logins. The dev binary and the API tests use them.

pub mod google;
pub mod mail;
mod personas;
pub mod sessions;
pub mod storage;
pub mod store;
pub mod test_database;
