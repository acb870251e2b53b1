//! PKCE (RFC 7636) binds a sign-in to the app that started it, so an intercepted link is useless.

use base64::Engine;
use base64::engine::general_purpose::URL_SAFE_NO_PAD;

use crate::error::{ApiError, ApiResult};
use crate::tokens::hash_token;

const SHA256_BYTES: usize = 32;

pub fn validate_challenge(code_challenge: &str) -> ApiResult<()> {
    match URL_SAFE_NO_PAD.decode(code_challenge) {
        Ok(hash) if hash.len() == SHA256_BYTES => Ok(()),
        _ => Err(ApiError::invalid_request("codeChallenge must be a SHA-256 hash in unpadded base64url")),
    }
}

pub fn derive_challenge(code_verifier: &str) -> String {
    URL_SAFE_NO_PAD.encode(hash_token(code_verifier))
}
