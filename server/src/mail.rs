//! Outgoing e-mail.

use std::time::Duration;

use anyhow::Context;
use futures_util::future::BoxFuture;
use lettre::message::{Mailbox, MultiPart};
use lettre::{Address, AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use uuid::Uuid;

use crate::pages::EmailContent;

const SMTP_TIMEOUT: Duration = Duration::from_secs(20);

pub struct Email {
    pub to: Address,
    pub content: EmailContent,
}

/// Its message is logged, so it must not name the recipient.
#[derive(Debug, thiserror::Error)]
pub enum MailError {
    #[error("e-mail was rejected: {0}")]
    Permanent(String),
    #[error("e-mail could not be sent: {0}")]
    Transient(String),
}

pub trait Mailer: Send + Sync {
    fn send_email(&self, email: Email) -> BoxFuture<'_, Result<(), MailError>>;
}

#[derive(clap::Args)]
pub struct SmtpConfig {
    /// The mail server, such as smtps://user:password@mail.example.com
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: String,
    /// The sender of sign-in e-mail, such as "Vikha <hello@example.com>"
    #[arg(long, env)]
    pub mail_from: Mailbox,
}

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    from: Mailbox,
}

impl SmtpMailer {
    pub fn new(config: SmtpConfig) -> anyhow::Result<Self> {
        let builder = AsyncSmtpTransport::<Tokio1Executor>::from_url(&config.smtp_url).context("invalid SMTP_URL")?;
        Ok(Self { transport: builder.build(), from: config.mail_from })
    }
}

impl Mailer for SmtpMailer {
    fn send_email(&self, email: Email) -> BoxFuture<'_, Result<(), MailError>> {
        Box::pin(async move {
            let message = Message::builder()
                .message_id(Some(format!("<{}@{}>", Uuid::new_v4(), self.from.email.domain())))
                .from(self.from.clone())
                .to(email.to.into())
                .subject(email.content.subject)
                .multipart(MultiPart::alternative_plain_html(email.content.text, email.content.html))
                .map_err(|error| MailError::Permanent(error.to_string()))?;
            tokio::time::timeout(SMTP_TIMEOUT, self.transport.send(message))
                .await
                .map_err(|_| MailError::Transient(format!("no SMTP reply within {SMTP_TIMEOUT:?}")))??;
            Ok(())
        })
    }
}

impl From<lettre::transport::smtp::Error> for MailError {
    fn from(error: lettre::transport::smtp::Error) -> Self {
        // The text of an SMTP reply often repeats the recipient's address, so only its code is kept.
        let cause = error.status().map_or_else(|| error.to_string(), |code| format!("SMTP status {code}"));
        if error.is_permanent() { Self::Permanent(cause) } else { Self::Transient(cause) }
    }
}
