//! The server's calls to Google: the authorization code flow with PKCE, then the user's profile.

use std::time::Duration;

use oauth2::basic::BasicClient;
use oauth2::{
    AuthType, AuthUrl, AuthorizationCode, ClientId, ClientSecret, CsrfToken, EndpointNotSet, EndpointSet,
    PkceCodeChallenge, PkceCodeVerifier, RedirectUrl, Scope, TokenResponse, TokenUrl, reqwest,
};
use serde::Deserialize;
use url::Url;

const PROVIDER_TIMEOUT: Duration = Duration::from_secs(5);

#[derive(Clone)]
pub struct GoogleProvider {
    pub client_id: String,
    pub client_secret: String,
    pub authorization_url: String,
    pub token_url: String,
    pub userinfo_url: String,
}

impl GoogleProvider {
    pub fn new(client_id: String, client_secret: String) -> Self {
        Self {
            client_id,
            client_secret,
            authorization_url: "https://accounts.google.com/o/oauth2/v2/auth".to_owned(),
            token_url: "https://oauth2.googleapis.com/token".to_owned(),
            userinfo_url: "https://openidconnect.googleapis.com/v1/userinfo".to_owned(),
        }
    }
}

#[derive(Deserialize)]
pub struct GoogleProfile {
    #[serde(rename = "sub")]
    pub subject: String,
    email: Option<String>,
    #[serde(default)]
    email_verified: bool,
    #[serde(rename = "hd")]
    hosted_domain: Option<String>,
}

impl GoogleProfile {
    /// Google is authoritative only for Gmail and Workspace addresses. Any other address may have changed owner since
    /// Google verified it.
    pub fn get_authoritative_email(&self) -> Option<String> {
        let email = self.email.as_ref()?.to_lowercase();
        let is_hosted_by_google = email.ends_with("@gmail.com") || self.hosted_domain.is_some();
        (self.email_verified && is_hosted_by_google).then_some(email)
    }
}

pub struct Authorization {
    pub url: Url,
    pub state: String,
    pub verifier: String,
}

pub struct GoogleClient {
    oauth_client: BasicClient<EndpointSet, EndpointNotSet, EndpointNotSet, EndpointNotSet, EndpointSet>,
    http_client: reqwest::Client,
    userinfo_url: String,
}

impl GoogleClient {
    pub fn new(provider: GoogleProvider, callback_url: String) -> anyhow::Result<Self> {
        let oauth_client = BasicClient::new(ClientId::new(provider.client_id))
            .set_client_secret(ClientSecret::new(provider.client_secret))
            .set_auth_type(AuthType::RequestBody)
            .set_auth_uri(AuthUrl::new(provider.authorization_url)?)
            .set_token_uri(TokenUrl::new(provider.token_url)?)
            .set_redirect_uri(RedirectUrl::new(callback_url)?);
        // Following a redirect would send the client secret to another host.
        let http_client =
            reqwest::Client::builder().redirect(reqwest::redirect::Policy::none()).timeout(PROVIDER_TIMEOUT).build()?;
        Ok(Self { oauth_client, http_client, userinfo_url: provider.userinfo_url })
    }

    pub fn start_authorization(&self) -> Authorization {
        let (challenge, verifier) = PkceCodeChallenge::new_random_sha256();
        let (url, state) = self
            .oauth_client
            .authorize_url(CsrfToken::new_random)
            .add_scopes(["openid", "email"].map(|scope| Scope::new(scope.to_owned())))
            .add_extra_param("prompt", "select_account")
            .set_pkce_challenge(challenge)
            .url();
        Authorization { url, state: state.into_secret(), verifier: verifier.into_secret() }
    }

    pub async fn fetch_profile(&self, code: String, verifier: String) -> anyhow::Result<GoogleProfile> {
        let token = self
            .oauth_client
            .exchange_code(AuthorizationCode::new(code))
            .set_pkce_verifier(PkceCodeVerifier::new(verifier))
            .request_async(&self.http_client)
            .await?;
        let request = self.http_client.get(&self.userinfo_url).bearer_auth(token.access_token().secret());
        let body = request.send().await?.error_for_status()?.bytes().await?;
        Ok(serde_json::from_slice(&body)?)
    }
}
