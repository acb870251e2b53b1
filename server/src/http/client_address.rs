//! The address by which a client is rate-limited.

use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use anyhow::anyhow;
use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::HeaderMap;
use axum::http::request::Parts;
use ipnet::IpNet;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// One IPv6 subscriber controls a whole /64 network.
const IPV6_NETWORK_MASK: Ipv6Addr = Ipv6Addr::from_bits(u128::MAX << 64);

pub struct ClientAddress(pub IpAddr);

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let Some(ConnectInfo(peer)) = parts.extensions.get::<ConnectInfo<SocketAddr>>() else {
            return Err(ApiError::internal(anyhow!("router is served without ConnectInfo")));
        };
        Ok(Self(resolve_client_address(peer.ip(), &parts.headers, &state.config.trusted_proxies)))
    }
}

/// Follows `X-Forwarded-For` from its end for as long as a trusted proxy wrote the entry.
fn resolve_client_address(peer: IpAddr, headers: &HeaderMap, trusted_proxies: &[IpNet]) -> IpAddr {
    let mut entries =
        headers.get_all("x-forwarded-for").iter().flat_map(|value| value.as_bytes().split(|&byte| byte == b','));
    let mut address = peer.to_canonical();
    while trusted_proxies.iter().any(|network| network.contains(&address))
        && let Some(forwarded_address) = entries.next_back().and_then(parse_address)
    {
        address = forwarded_address.to_canonical();
    }
    match address {
        IpAddr::V4(_) => address,
        IpAddr::V6(address) => (address & IPV6_NETWORK_MASK).into(),
    }
}

fn parse_address(entry: &[u8]) -> Option<IpAddr> {
    str::from_utf8(entry).ok()?.trim().parse().ok()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn resolve_address(peer: &str, forwarded_for: &str) -> String {
        let mut headers = HeaderMap::new();
        headers.insert("x-forwarded-for", forwarded_for.as_bytes().try_into().unwrap());
        resolve_client_address(peer.parse().unwrap(), &headers, &["10.0.0.0/8".parse().unwrap()]).to_string()
    }

    #[test]
    fn ignores_the_header_from_an_untrusted_peer() {
        assert_eq!(resolve_address("192.0.2.1", "198.51.100.7"), "192.0.2.1");
    }

    #[test]
    fn ignores_entries_that_the_client_wrote() {
        assert_eq!(resolve_address("10.0.0.1", "é, 203.0.113.9, 198.51.100.7, 10.0.0.2"), "198.51.100.7");
    }

    #[test]
    fn trusts_a_proxy_at_an_ipv4_mapped_address() {
        assert_eq!(resolve_address("::ffff:10.0.0.1", "198.51.100.7"), "198.51.100.7");
    }

    #[test]
    fn groups_ipv6_clients_by_network() {
        assert_eq!(resolve_address("2001:db8:1:2:3:4:5:6", ""), "2001:db8:1:2::");
    }
}
