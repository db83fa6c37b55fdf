"""Downloads a calendar from an address that a user has supplied."""

import asyncio
import errno
import socket
from collections.abc import Sequence
from dataclasses import dataclass
from http import HTTPStatus
from importlib.metadata import version
from ipaddress import IPv4Network, IPv6Network, ip_address

import aiohttp
from aiohttp.abc import AbstractResolver

from daybranch.schemas.limits import MAX_IMPORT_BYTES
from daybranch.subscriptions import errors
from daybranch.subscriptions.addresses import is_public_address

TIMEOUT_SECONDS = 20
MAX_REDIRECTS = 5

_HEADERS = {
    "Accept": "text/calendar, */*;q=0.5",
    # Some providers refuse a client whose name does not start with "Mozilla".
    "User-Agent": f"Mozilla/5.0 (compatible; Daybranch/{version('daybranch')})",
}
_ERRORS_BY_STATUS: dict[int, type[errors.CalendarError]] = {
    HTTPStatus.UNAUTHORIZED: errors.AccessDeniedError,
    HTTPStatus.FORBIDDEN: errors.AccessDeniedError,
    HTTPStatus.NOT_FOUND: errors.CalendarNotFoundError,
    HTTPStatus.GONE: errors.CalendarNotFoundError,
}


@dataclass(frozen=True)
class Download:
    content: bytes
    etag: str | None


@dataclass(frozen=True)
class CalendarFetcher:
    allowed_networks: Sequence[IPv4Network | IPv6Network]
    """The networks that may be contacted in addition to public addresses."""
    resolver: AbstractResolver | None = None
    """By default, the system's resolver."""

    async def download_calendar(self, url: str, *, etag: str | None) -> Download | None:
        """Returns `None` if the calendar still has `etag`. Raises `CalendarError`."""
        connector = aiohttp.TCPConnector(resolver=self.resolver, socket_factory=self._create_socket)
        headers = _HEADERS | ({"If-None-Match": etag} if etag else {})
        try:
            async with (
                asyncio.timeout(TIMEOUT_SECONDS),
                aiohttp.ClientSession(connector=connector) as client,
                # aiohttp fails at the redirect that reaches `max_redirects`.
                client.get(url, headers=headers, max_redirects=MAX_REDIRECTS + 1) as response,
            ):
                if etag and response.status == HTTPStatus.NOT_MODIFIED:
                    return None
                return Download(await _read_content(response), _get_etag(response))
        except (aiohttp.ClientError, TimeoutError, ValueError) as error:
            # Without the cause, whose message contains the URL.
            raise _convert_error(error) from None

    def _create_socket(self, address_info: aiohttp.AddrInfoType) -> socket.socket:
        """Checks the resolved address of each connection, so DNS and redirects cannot evade it."""
        family, socket_type, protocol, _, socket_address = address_info
        address = ip_address(socket_address[0])
        is_listed = any(address in network for network in self.allowed_networks)
        if not (is_listed or is_public_address(address)):
            # Only `errno` survives when aiohttp combines the errors of several addresses.
            raise OSError(errno.EACCES, "the address is not public")
        return socket.socket(family, socket_type, protocol)


async def _read_content(response: aiohttp.ClientResponse) -> bytes:
    if response.status != HTTPStatus.OK:
        error_type = _ERRORS_BY_STATUS.get(response.status, errors.SourceServerError)
        raise error_type(f"the calendar's server answered with status {response.status}")
    content = bytearray()
    # The chunks are decompressed, and aiohttp bounds the size of each.
    async for chunk in response.content.iter_any():
        content += chunk
        if len(content) > MAX_IMPORT_BYTES:
            raise errors.CalendarTooLargeError(f"the calendar exceeds {MAX_IMPORT_BYTES} bytes")
    return bytes(content)


def _get_etag(response: aiohttp.ClientResponse) -> str | None:
    etag = response.headers.get("ETag", "")
    return etag if etag and etag.isascii() and etag.isprintable() else None


def _convert_error(error: Exception) -> errors.CalendarError:
    match error:
        case TimeoutError():
            return errors.CalendarTimeoutError(f"the download took over {TIMEOUT_SECONDS} s")
        case aiohttp.TooManyRedirects():
            return errors.RedirectError(f"the address redirects over {MAX_REDIRECTS} times")
        case aiohttp.RedirectClientError():
            return errors.RedirectError("the address redirects to an invalid location")
        case aiohttp.ClientSSLError():
            return errors.TlsError("the TLS handshake or the certificate check failed")
        case aiohttp.ClientConnectorError(errno=errno.EACCES):
            return errors.BlockedAddressError("the host has no public or allowed IP address")
        case aiohttp.ClientPayloadError():
            return errors.DamagedCalendarError("the response ended before it was complete")
        case ValueError():
            return errors.InvalidAddressError("url is not a valid HTTP address")
        case _:
            return errors.UnreachableError(f"the request failed with {type(error).__name__}")
