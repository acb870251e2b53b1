//! Looks up the session of every authenticated request. Lookups that wait for a connection together share one query.
//!
//! Nothing is cached: a lookup's query starts after the lookup does, so it sees every earlier revocation and write.

use std::collections::HashMap;
use std::iter;
use std::sync::Arc;

use sqlx::pool::PoolConnection;
use sqlx::{PgPool, Postgres};
use tokio::sync::{mpsc, oneshot};
use uuid::Uuid;

use super::extract::CurrentUser;
use crate::error::{ApiError, ApiResult, ProblemCode};

struct Lookup {
    session_id: Uuid,
    result_sender: oneshot::Sender<ApiResult<CurrentUser>>,
}

pub struct SessionLoader(mpsc::UnboundedSender<Lookup>);

impl SessionLoader {
    /// Spawns a task that ends when the loader is dropped.
    pub fn new(pool: PgPool) -> Self {
        let (sender, receiver) = mpsc::unbounded_channel();
        tokio::spawn(dispatch_lookups(pool, receiver));
        Self(sender)
    }

    /// Fails with `unauthorized` if the session has expired or been revoked.
    pub async fn load_user(&self, session_id: Uuid) -> ApiResult<CurrentUser> {
        let (result_sender, result_receiver) = oneshot::channel();
        self.0.send(Lookup { session_id, result_sender }).map_err(ApiError::internal)?;
        result_receiver.await.map_err(ApiError::internal)?
    }
}

async fn dispatch_lookups(pool: PgPool, mut receiver: mpsc::UnboundedReceiver<Lookup>) {
    while let Some(first_lookup) = receiver.recv().await {
        let connection = pool.acquire().await;
        let lookups = iter::once(first_lookup).chain(iter::from_fn(|| receiver.try_recv().ok())).collect();
        tokio::spawn(resolve_lookups(connection, lookups));
    }
}

async fn resolve_lookups(connection: sqlx::Result<PoolConnection<Postgres>>, lookups: Vec<Lookup>) {
    let users = async { query_users(connection?, &lookups).await }.await.map_err(Arc::new);
    for lookup in lookups {
        let result = match &users {
            Ok(users) => users.get(&lookup.session_id).cloned().ok_or_else(ApiError::unauthorized),
            Err(error) if error.code() == ProblemCode::Unavailable => Err(ApiError::unavailable(error.clone())),
            Err(error) => Err(ApiError::internal(error.clone())),
        };
        // Fails only if the request has been dropped.
        lookup.result_sender.send(result).ok();
    }
}

/// Returns the users by session id.
async fn query_users(
    mut connection: PoolConnection<Postgres>,
    lookups: &[Lookup],
) -> ApiResult<HashMap<Uuid, CurrentUser>> {
    let session_ids: Vec<_> = lookups.iter().map(|lookup| lookup.session_id).collect();
    let users = sqlx::query_file_as!(CurrentUser, "src/auth/load_sessions.sql", &session_ids)
        .fetch_all(&mut *connection)
        .await?;
    Ok(users.into_iter().map(|user| (user.session_id, user)).collect())
}
