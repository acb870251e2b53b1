//! `vikha-server entitlement`: Premium for support cases and promotions, independent of any store.

use anyhow::ensure;
use chrono::{TimeDelta, Utc};
use sqlx::PgPool;

use crate::account::command::find_user_id;

#[derive(clap::Subcommand)]
pub enum EntitlementCommand {
    /// Give an account Premium, replacing its earlier grant
    Grant {
        /// The account's e-mail address or id
        account: String,
        /// The length of the grant, from now
        #[arg(long, value_parser = clap::value_parser!(u16).range(1..))]
        days: u16,
    },
    /// Remove an account's grant; its store subscriptions stay
    Revoke {
        /// The account's e-mail address or id
        account: String,
    },
}

/// Returns the line to show the operator.
pub async fn run_entitlement_command(pool: &PgPool, command: EntitlementCommand) -> anyhow::Result<String> {
    match command {
        EntitlementCommand::Grant { account, days } => {
            let user_id = find_user_id(pool, &account).await?;
            let expires_at = Utc::now() + TimeDelta::days(days.into());
            sqlx::query!(
                "INSERT INTO entitlements (user_id, status, expires_at) VALUES ($1, 'active', $2)
                 ON CONFLICT (user_id) WHERE subscription_id IS NULL
                 DO UPDATE SET status = 'active', expires_at = $2, issued_at = now()",
                user_id,
                expires_at,
            )
            .execute(pool)
            .await?;
            Ok(format!("Granted Premium to {account} until {}", expires_at.format("%F %R UTC")))
        }
        EntitlementCommand::Revoke { account } => {
            let user_id = find_user_id(pool, &account).await?;
            let result =
                sqlx::query!("DELETE FROM entitlements WHERE user_id = $1 AND subscription_id IS NULL", user_id)
                    .execute(pool)
                    .await?;
            ensure!(result.rows_affected() > 0, "account {account} has no grant");
            Ok(format!("Revoked the grant of {account}"))
        }
    }
}
