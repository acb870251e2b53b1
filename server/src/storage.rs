//! S3 object storage.

use std::time::Duration;

use aws_sdk_s3::Client;
use aws_sdk_s3::config::retry::RetryConfig;
use aws_sdk_s3::config::timeout::TimeoutConfig;
use aws_sdk_s3::config::{Credentials, Region, RequestChecksumCalculation, ResponseChecksumValidation};
use aws_sdk_s3::presigning::PresigningConfig;
use bytes::Bytes;
use url::Url;

const CONNECT_TIMEOUT: Duration = Duration::from_secs(2);
const OPERATION_TIMEOUT: Duration = Duration::from_secs(5);
const MAX_ATTEMPTS: u32 = 2;
const RETRY_BACKOFF: Duration = Duration::from_millis(100);

// Not `Debug`, so that the secret key cannot reach a log.
#[derive(Clone, clap::Args)]
#[command(next_help_heading = "Object storage")]
pub struct StorageConfig {
    /// Address at which this server reaches the S3 server
    #[arg(long = "s3-endpoint", env = "S3_ENDPOINT")]
    pub endpoint: Url,
    /// Address at which phones reach the S3 server, for presigned URLs [default: S3_ENDPOINT]
    #[arg(long = "s3-public-endpoint", env = "S3_PUBLIC_ENDPOINT")]
    pub public_endpoint: Option<Url>,
    /// Region name that the S3 server expects in signatures
    #[arg(long = "s3-region", env = "S3_REGION", default_value = "us-east-1")]
    pub region: String,
    /// Access key with read and write permission on both buckets
    #[arg(long = "s3-access-key-id", env = "S3_ACCESS_KEY_ID", hide_env_values = true)]
    pub access_key_id: String,
    /// Secret of the access key
    #[arg(long = "s3-secret-access-key", env = "S3_SECRET_ACCESS_KEY", hide_env_values = true)]
    pub secret_access_key: String,
    /// Private bucket for content images
    #[arg(long = "s3-content-bucket", env = "S3_CONTENT_BUCKET", default_value = "vikha-content")]
    pub content_bucket: String,
    /// Private bucket for visit photos
    #[arg(long = "s3-photo-bucket", env = "S3_PHOTO_BUCKET", default_value = "vikha-photos")]
    pub photo_bucket: String,
}

impl StorageConfig {
    fn create_client(&self, endpoint: &Url) -> Client {
        let timeouts = TimeoutConfig::builder().connect_timeout(CONNECT_TIMEOUT).operation_timeout(OPERATION_TIMEOUT);
        let config = aws_sdk_s3::Config::builder()
            .endpoint_url(endpoint.as_str().trim_end_matches('/'))
            .region(Region::new(self.region.clone()))
            .credentials_provider(Credentials::new(&self.access_key_id, &self.secret_access_key, None, None, "config"))
            .timeout_config(timeouts.build())
            .retry_config(RetryConfig::standard().with_max_attempts(MAX_ATTEMPTS).with_initial_backoff(RETRY_BACKOFF))
            // Self-hosted S3 servers have no DNS name per bucket, and not all accept the SDK's trailing checksums.
            .force_path_style(true)
            .request_checksum_calculation(RequestChecksumCalculation::WhenRequired)
            .response_checksum_validation(ResponseChecksumValidation::WhenRequired);
        Client::from_conf(config.build())
    }
}

#[derive(Clone)]
pub struct Storage {
    /// Content images, as JPEG, keyed by their hash.
    pub content: Bucket,
    /// Visit photos.
    pub photos: Bucket,
}

impl Storage {
    /// Sends no request: both buckets must already exist when they are first used.
    pub fn new(config: &StorageConfig) -> Self {
        let client = config.create_client(&config.endpoint);
        let public_client = config.public_endpoint.as_ref().map_or(client.clone(), |url| config.create_client(url));
        let content = Bucket { name: config.content_bucket.clone(), client, public_client };
        let photos = Bucket { name: config.photo_bucket.clone(), ..content.clone() };
        Self { content, photos }
    }
}

#[derive(Debug, thiserror::Error)]
#[error("S3 {operation} failed for bucket {bucket}")]
pub struct StorageError {
    operation: &'static str,
    bucket: String,
    source: Box<dyn std::error::Error + Send + Sync>,
}

#[derive(Clone)]
pub struct Bucket {
    name: String,
    client: Client,
    /// The host is part of a signature, so presigning needs a client for the public endpoint.
    public_client: Client,
}

impl Bucket {
    pub async fn put_object(&self, key: &str, body: Bytes, content_type: &str) -> Result<(), StorageError> {
        let request = self.client.put_object().bucket(&self.name).key(key).content_type(content_type).body(body.into());
        request.send().await.map_err(|error| self.wrap_error("PutObject", error))?;
        Ok(())
    }

    /// Returns `None` when no object has `key`.
    pub async fn get_object(&self, key: &str) -> Result<Option<Bytes>, StorageError> {
        let output = match self.client.get_object().bucket(&self.name).key(key).send().await {
            Ok(output) => output,
            Err(error) if error.as_service_error().is_some_and(|error| error.is_no_such_key()) => return Ok(None),
            Err(error) => return Err(self.wrap_error("GetObject", error)),
        };
        let body = output.body.collect().await.map_err(|error| self.wrap_error("GetObject", error))?;
        Ok(Some(body.into_bytes()))
    }

    pub async fn has_object(&self, key: &str) -> Result<bool, StorageError> {
        match self.client.head_object().bucket(&self.name).key(key).send().await {
            Ok(_) => Ok(true),
            Err(error) if error.as_service_error().is_some_and(|error| error.is_not_found()) => Ok(false),
            Err(error) => Err(self.wrap_error("HeadObject", error)),
        }
    }

    /// Succeeds when no object has `key`.
    pub async fn delete_object(&self, key: &str) -> Result<(), StorageError> {
        let request = self.client.delete_object().bucket(&self.name).key(key);
        request.send().await.map_err(|error| self.wrap_error("DeleteObject", error))?;
        Ok(())
    }

    /// Returns every key that starts with `prefix`.
    pub async fn list_keys(&self, prefix: &str) -> Result<Vec<String>, StorageError> {
        let paginator = self.client.list_objects_v2().bucket(&self.name).prefix(prefix).into_paginator();
        let pages = paginator.send().try_collect().await.map_err(|error| self.wrap_error("ListObjectsV2", error))?;
        let objects = pages.into_iter().flat_map(|page| page.contents.unwrap_or_default());
        Ok(objects.filter_map(|object| object.key).collect())
    }

    /// Returns a URL on the public endpoint that reads `key` for `lifetime`. Sends no request.
    pub async fn presign_url(&self, key: &str, lifetime: Duration) -> Result<String, StorageError> {
        let config = PresigningConfig::expires_in(lifetime).map_err(|error| self.wrap_error("presigning", error))?;
        let request = self.public_client.get_object().bucket(&self.name).key(key);
        let presigned = request.presigned(config).await.map_err(|error| self.wrap_error("presigning", error))?;
        Ok(presigned.uri().to_owned())
    }

    fn wrap_error(
        &self,
        operation: &'static str,
        error: impl std::error::Error + Send + Sync + 'static,
    ) -> StorageError {
        StorageError { operation, bucket: self.name.clone(), source: Box::new(error) }
    }
}
