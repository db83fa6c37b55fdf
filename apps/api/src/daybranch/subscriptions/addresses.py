"""Decides which URLs and IP addresses a subscription may use."""

from ipaddress import IPv4Address, IPv6Address, IPv6Network

from yarl import URL

from daybranch.subscriptions.errors import InvalidAddressError

_HTTP_SCHEMES = {"http": "http", "https": "https", "webcal": "https", "webcals": "https"}
_GLOBAL_UNICAST_NETWORK = IPv6Network("2000::/3")
_NAT64_NETWORK = IPv6Network("64:ff9b::/96")


def parse_calendar_url(text: str) -> URL:
    """Returns the HTTP URL that `text` stands for."""
    try:
        url = URL(text)
        if url.scheme in _HTTP_SCHEMES and url.host:
            return url.with_scheme(_HTTP_SCHEMES[url.scheme])
    except ValueError as error:
        raise InvalidAddressError("url cannot be parsed") from error
    raise InvalidAddressError("url must have a host and the scheme http, https or webcal")


def is_public_address(address: IPv4Address | IPv6Address) -> bool:
    if isinstance(address, IPv4Address):
        return address.is_global and not address.is_multicast
    # NAT64 and 6to4 deliver a packet to the IPv4 address inside the IPv6 address.
    if address in _NAT64_NETWORK:
        return is_public_address(IPv4Address(address.packed[-4:]))
    if address.sixtofour:
        return is_public_address(address.sixtofour)
    return address.is_global and address in _GLOBAL_UNICAST_NETWORK
