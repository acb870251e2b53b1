//! Tests of the production binary with a real S3 server (Garage), a real SMTP server (Mailpit) and Schemathesis.

#[path = "../support/mod.rs"]
pub mod support;

mod commands;
mod deployment;
mod faults;
mod fuzzing;
mod garage;
mod mail;
mod mailpit;
mod process;
mod proxy;
mod storage;
