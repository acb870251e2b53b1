//! Tests of the production binary with a real S3 server (Garage) and a real SMTP server (Mailpit).

#[path = "../support/mod.rs"]
pub mod support;

mod commands;
mod deployment;
mod garage;
mod mail;
mod mailpit;
mod process;
mod storage;
