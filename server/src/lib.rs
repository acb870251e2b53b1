//! Vikha's server: the content catalog, accounts and the visit passport, behind one HTTP API.

pub mod account;
pub mod auth;
mod blocking;
pub mod catalog;
mod concurrency_limit;
pub mod config;
pub mod content;
pub mod database;
pub mod entitlements;
pub mod error;
pub mod http;
pub mod jobs;
mod legal;
mod live;
pub mod mail;
pub mod pages;
pub mod photos;
mod rate_limit;
pub mod saves;
pub mod server;
pub mod sharing;
pub mod state;
pub mod storage;
mod sync;
pub mod tokens;
pub mod visits;
