"""Decides which IP addresses a feed may be fetched from."""

from ipaddress import IPv6Address, ip_address, ip_network

IPV6_GLOBAL_UNICAST_NETWORK = ip_network("2000::/3")
# Protocol assignments and IPv4 tunnels, which `is_global` accepts in some Python 3.11 releases.
BLOCKED_NETWORKS = [ip_network(name) for name in ("192.0.0.0/24", "2001::/23", "2002::/16")]


def is_public_address(host: str) -> bool:
    address = ip_address(host)
    # This excludes IPv4-mapped and NAT64 addresses, which can embed a private IPv4 address.
    if isinstance(address, IPv6Address) and address not in IPV6_GLOBAL_UNICAST_NETWORK:
        return False
    is_blocked = address.is_multicast or any(address in network for network in BLOCKED_NETWORKS)
    return address.is_global and not is_blocked
