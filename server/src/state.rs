//! What handlers and background tasks share.

use std::net::IpAddr;
use std::sync::Arc;

use arc_swap::ArcSwap;
use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter};
use sqlx::PgPool;
use tokio_util::sync::CancellationToken;

use crate::account::export::{EXPORT_QUEUE_TIMEOUT, MAX_PARALLEL_EXPORTS};
use crate::auth::google_client::{GoogleClient, GoogleProvider};
use crate::auth::session::SessionKeys;
use crate::auth::session_loader::SessionLoader;
use crate::catalog::images::ImageCache;
use crate::catalog::load::load_snapshot;
use crate::catalog::snapshot::Snapshot;
use crate::concurrency_limit::ConcurrencyLimit;
use crate::config::Config;
use crate::entitlements::verifier::ReceiptVerifier;
use crate::live::hub::EventHub;
use crate::mail::Mailer;
use crate::photos::{MAX_PARALLEL_UPLOADS, UPLOAD_QUEUE_TIMEOUT};
use crate::storage::Storage;

/// The external systems that a binary hands to the server.
pub struct Services {
    pub pool: PgPool,
    pub storage: Storage,
    pub mailer: Arc<dyn Mailer>,
    pub receipt_verifier: Arc<dyn ReceiptVerifier>,
    pub google: Option<GoogleProvider>,
}

pub type AppState = Arc<App>;

pub struct App {
    pub config: Config,
    pub pool: PgPool,
    pub storage: Storage,
    pub snapshot: ArcSwap<Snapshot>,
    pub session_keys: SessionKeys,
    pub session_loader: SessionLoader,
    /// Cancelling it shuts the server down.
    pub shutdown: CancellationToken,
    pub(crate) mailer: Arc<dyn Mailer>,
    pub(crate) receipt_verifier: Arc<dyn ReceiptVerifier>,
    pub(crate) google: Option<GoogleClient>,
    pub(crate) image_cache: ImageCache,
    pub(crate) event_hub: EventHub,
    pub(crate) request_limiter: DefaultKeyedRateLimiter<IpAddr>,
    pub(crate) upload_limit: ConcurrencyLimit,
    pub(crate) export_limit: ConcurrencyLimit,
}

impl App {
    pub(crate) async fn new(config: Config, services: Services) -> anyhow::Result<Self> {
        let callback_url = config.build_public_url("/auth/google/callback");
        Ok(Self {
            snapshot: ArcSwap::from_pointee(load_snapshot(&services.pool).await?),
            session_keys: SessionKeys::new(&config.session_secret)?,
            session_loader: SessionLoader::new(services.pool.clone()),
            shutdown: CancellationToken::new(),
            google: services.google.map(|provider| GoogleClient::new(provider, callback_url)).transpose()?,
            image_cache: ImageCache::new(),
            event_hub: EventHub::default(),
            request_limiter: RateLimiter::keyed(Quota::per_minute(config.client_requests_per_minute)),
            upload_limit: ConcurrencyLimit::new(MAX_PARALLEL_UPLOADS, UPLOAD_QUEUE_TIMEOUT),
            export_limit: ConcurrencyLimit::new(MAX_PARALLEL_EXPORTS, EXPORT_QUEUE_TIMEOUT),
            pool: services.pool,
            storage: services.storage,
            mailer: services.mailer,
            receipt_verifier: services.receipt_verifier,
            config,
        })
    }
}
