//! `vikha-server account`: what an operator does to an account at its owner's request.

use anyhow::Context;
use sqlx::PgPool;
use uuid::Uuid;

use super::user::delete_user;

#[derive(clap::Subcommand)]
pub enum AccountCommand {
    /// Delete an account with its sessions, visits, photos, saved places and share links
    Delete {
        /// The account's e-mail address
        #[arg(long)]
        email: String,
    },
}

/// Returns the line to show the operator.
pub async fn run_account_command(pool: &PgPool, command: AccountCommand) -> anyhow::Result<String> {
    let AccountCommand::Delete { email } = command;
    delete_user(pool, find_user_id(pool, &email).await?).await?;
    Ok(format!("Deleted the account of {email}"))
}

/// `account` is an e-mail address or an id, as an operator types it.
pub async fn find_user_id(pool: &PgPool, account: &str) -> anyhow::Result<Uuid> {
    let account = account.trim().to_lowercase();
    sqlx::query_scalar!("SELECT id FROM users WHERE email = $1 OR id = $2", account, account.parse::<Uuid>().ok())
        .fetch_optional(pool)
        .await?
        .with_context(|| format!("no account has the e-mail address or id {account}"))
}
