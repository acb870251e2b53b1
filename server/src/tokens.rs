//! Random tokens, and the hashes under which secret ones are stored.

use rand::distr::{Alphanumeric, SampleString};
use sha2::{Digest, Sha256};

/// 43 alphanumeric characters carry 256 bits.
pub const SECRET_TOKEN_LENGTH: usize = 43;

/// Alphanumeric only, so that no messenger or mail client cuts punctuation off the end of a link.
pub fn generate_token(length: usize) -> String {
    Alphanumeric.sample_string(&mut rand::rng(), length)
}

pub fn hash_token(token: &str) -> Vec<u8> {
    Sha256::digest(token).to_vec()
}
