//! Settings of a running server. Each is a flag and an environment variable, and is validated at start.

use std::net::IpAddr;
use std::num::NonZeroU32;

use anyhow::ensure;
use ipnet::IpNet;
use lettre::Address;
use url::Url;

#[derive(clap::Args, Clone)]
pub struct Config {
    /// The address at which phones and browsers reach this server
    #[arg(long, env, value_parser = parse_http_url)]
    pub public_url: Url,
    /// The key that signs session tokens: at least 32 characters, the same on every instance
    #[arg(long, env, hide_env_values = true)]
    pub session_secret: String,
    /// The operator's address, shown on the privacy, terms and account deletion pages
    #[arg(long, env)]
    pub contact_email: Address,
    /// The addresses to which sign-in may return; the first is the default
    #[arg(long, env, value_delimiter = ',', default_value = "vikha://auth/callback")]
    pub redirect_uris: Vec<Url>,
    /// The addresses or networks of proxies whose X-Forwarded-For header is trusted
    #[arg(long, env, value_delimiter = ',', value_parser = parse_network)]
    pub trusted_proxies: Vec<IpNet>,
    /// Requests a minute from one client address to one instance
    #[arg(long, env, default_value = "3000")]
    pub client_requests_per_minute: NonZeroU32,
    /// Sign-ins that one client address may start in an hour, across instances
    #[arg(long, env, default_value_t = 30, value_parser = clap::value_parser!(i32).range(1..))]
    pub client_sign_ins_per_hour: i32,
}

impl Config {
    /// `path` starts with a slash.
    pub fn build_public_url(&self, path: &str) -> String {
        format!("{}{path}", self.public_url.as_str().trim_end_matches('/'))
    }
}

fn parse_http_url(value: &str) -> anyhow::Result<Url> {
    let url = Url::parse(value)?;
    ensure!(matches!(url.scheme(), "http" | "https"), "must start with http:// or https://");
    ensure!(url.query().is_none() && url.fragment().is_none(), "must have no query or fragment");
    Ok(url)
}

fn parse_network(value: &str) -> anyhow::Result<IpNet> {
    let value = value.trim();
    Ok(if value.contains('/') { value.parse()? } else { value.parse::<IpAddr>()?.into() })
}
