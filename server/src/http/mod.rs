//! What all routes share: the router, middleware, extractors and the OpenAPI document.

pub mod client_address;
pub mod extract;
mod health;
mod middleware;
pub mod openapi;
pub mod router;
