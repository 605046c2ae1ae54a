"""Identifies the client that a rate limit applies to."""

from ipaddress import IPv6Address, IPv6Network, ip_address

from flask import request

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_address() -> str:
    """Return the peer's address, or for IPv6 its /64 network, which one subscriber controls.

    ProxyFix has already applied X-Forwarded-For as far as TRUSTED_PROXY_COUNT allows.
    """
    remote_address = request.remote_addr or ""
    try:
        address = ip_address(remote_address)
    except ValueError:
        # A Unix socket has no address, and a proxy may send an opaque identifier.
        return remote_address
    if isinstance(address, IPv6Address):
        network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
        return str(address.ipv4_mapped or network)
    return str(address)
