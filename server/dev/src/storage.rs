//! An S3 server that keeps its objects in a directory.

use std::net::{Ipv4Addr, SocketAddr};
use std::path::Path;

use anyhow::anyhow;
use axum::Router;
use axum::error_handling::HandleError;
use axum::http::StatusCode;
use s3s::auth::SimpleAuth;
use s3s::service::S3ServiceBuilder;
use s3s_fs::FileSystem;
use tokio::net::TcpListener;
use url::Url;
use vikha_server::storage::StorageConfig;

pub const PHOTO_BUCKET: &str = "vikha-photos";
const CONTENT_BUCKET: &str = "vikha-content";
const ACCESS_KEY_ID: &str = "vikha-dev";

/// Refuses every request that is not signed with `secret`.
pub fn build_s3_router(directory: &Path, secret: &str) -> anyhow::Result<Router> {
    for bucket in [CONTENT_BUCKET, PHOTO_BUCKET] {
        std::fs::create_dir_all(directory.join(bucket))?;
    }
    let file_system = FileSystem::new(directory).map_err(|error| anyhow!("cannot open {directory:?}: {error:?}"))?;
    let mut builder = S3ServiceBuilder::new(file_system);
    builder.set_auth(SimpleAuth::from_single(ACCESS_KEY_ID, secret));
    let service = HandleError::new(builder.build(), async |_: s3s::HttpError| StatusCode::INTERNAL_SERVER_ERROR);
    Ok(Router::new().fallback_service(service))
}

/// Serves `s3_router` on a free loopback port, and returns the settings that reach it.
pub async fn start_s3_server(s3_router: Router, secret: &str) -> anyhow::Result<StorageConfig> {
    let listener = TcpListener::bind(SocketAddr::from((Ipv4Addr::LOCALHOST, 0))).await?;
    let endpoint = Url::parse(&format!("http://{}", listener.local_addr()?))?;
    tokio::spawn(axum::serve(listener, s3_router).into_future());
    Ok(StorageConfig {
        endpoint,
        public_endpoint: None,
        region: "us-east-1".to_owned(),
        access_key_id: ACCESS_KEY_ID.to_owned(),
        secret_access_key: secret.to_owned(),
        content_bucket: CONTENT_BUCKET.to_owned(),
        photo_bucket: PHOTO_BUCKET.to_owned(),
    })
}
