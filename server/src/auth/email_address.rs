use lettre::Address;

use crate::error::{ApiError, ApiResult, ProblemCode};

const MAX_ADDRESS_BYTES: usize = 254;

/// Returns the one form under which an address identifies an account.
pub fn parse_email_address(input: &str) -> ApiResult<Address> {
    let normalized = input.trim_matches(is_invisible).to_lowercase();
    match normalized.parse::<Address>() {
        Ok(address) if normalized.len() <= MAX_ADDRESS_BYTES && is_public_mailbox(&address) => Ok(address),
        _ => Err(ApiError::new(ProblemCode::InvalidEmail, "email is not a valid address")),
    }
}

/// Whitespace, and the zero-width and direction marks that come along when an address is pasted.
fn is_invisible(character: char) -> bool {
    character.is_whitespace() || matches!(character, '\u{200b}'..='\u{200f}' | '\u{202a}'..='\u{202e}' | '\u{feff}')
}

/// The address grammar also allows quoted names, IP literals and single-label hosts.
fn is_public_mailbox(address: &Address) -> bool {
    let top_level_domain = address.domain().rsplit_once('.').map_or("", |(_, label)| label);
    top_level_domain.starts_with(char::is_alphabetic)
        && !address.domain().starts_with('[')
        && !address.user().starts_with('"')
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn normalizes_a_pasted_address() {
        let address = parse_email_address("\u{202a} Traveller+Trips@Example.COM\u{a0}\u{202c}\n").unwrap();
        assert_eq!(address.to_string(), "traveller+trips@example.com");
    }

    #[test]
    fn rejects_malformed_addresses() {
        let inputs =
            ["", "a", "a@", "a@example", "a@[127.0.0.1]", "a b@example.com", "a@example.com\r\nBcc: b@example.com"];
        for input in inputs {
            assert_eq!(parse_email_address(input).unwrap_err().code(), ProblemCode::InvalidEmail, "{input:?}");
        }
    }
}
