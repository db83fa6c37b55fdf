"""Every request here goes to a server that the test starts on loopback."""

import ssl
from ipaddress import ip_address

import pytest
import trustme
from aiohttp import web

from daybranch.core.settings import Settings
from daybranch.subscriptions.addresses import is_public_address, parse_calendar_url
from daybranch.subscriptions.errors import InvalidAddressError
from tests.support.import_files import build_calendar
from tests.support.responses import get_error
from tests.support.subscriptions import (
    ADDRESSES_BY_HOST,
    UNLISTED_ADDRESS,
    post_subscription,
    refresh_subscription,
    run_calendar_server,
)


@pytest.fixture
async def unlisted_server():
    async with run_calendar_server(UNLISTED_ADDRESS) as server:
        yield server


@pytest.mark.parametrize("text", ["11.0.0.1", "2a00::1", "64:ff9b::11.0.0.1"])
def test_a_global_unicast_address_is_public(text):
    assert is_public_address(ip_address(text))


@pytest.mark.parametrize(
    "text",
    [
        *("0.0.0.0", "127.0.0.1", "10.0.0.1", "172.16.0.1", "192.168.0.1", "169.254.0.1"),
        *("100.64.0.1", "224.0.0.1", "::", "::1", "fe80::1", "fd00::1", "fec0::1", "ff0e::1"),
        *("::ffff:127.0.0.1", "::127.0.0.1", "64:ff9b::10.0.0.1", "2002:7f00:1::"),
    ],
)
def test_a_local_or_special_address_is_not_public(text):
    assert not is_public_address(ip_address(text))


def test_webcal_stands_for_https():
    url = parse_calendar_url("WEBCAL://calendar.test/a%2Fb%23c/basic.ics?key=1")

    assert str(url) == "https://calendar.test/a%2Fb%23c/basic.ics?key=1"


@pytest.mark.parametrize("text", ["", "Work", "https://", "ftp://calendar.test/", "http://[::1"])
def test_other_urls_are_invalid(text):
    with pytest.raises(InvalidAddressError):
        parse_calendar_url(text)


def test_allowed_networks_are_separated_by_commas(settings, monkeypatch):
    monkeypatch.setenv("SUBSCRIPTION_ALLOWED_NETWORKS", "10.0.0.0/8, fd00::/8")
    other_values = settings.model_dump(exclude={"subscription_allowed_networks"})

    networks = Settings(**other_values).subscription_allowed_networks

    assert list(map(str, networks)) == ["10.0.0.0/8", "fd00::/8"]


@pytest.mark.parametrize("host", [UNLISTED_ADDRESS, "unlisted.test"])
async def test_an_unlisted_address_is_not_contacted(account, unlisted_server, host):
    response = await post_subscription(account, unlisted_server.build_url(host))

    assert get_error(response) == (422, "calendar_address_blocked")
    assert unlisted_server.requests == []


async def test_a_redirect_is_checked_too(account, calendar_server, unlisted_server):
    location = unlisted_server.build_url(UNLISTED_ADDRESS)
    calendar_server.set_response(status=302, headers={"Location": location})

    response = await post_subscription(account, calendar_server.url)

    assert get_error(response) == (422, "calendar_address_blocked")
    assert unlisted_server.requests == []


async def test_a_host_is_checked_again_at_each_refresh(
    account, calendar_server, subscription_id, monkeypatch
):
    monkeypatch.setitem(ADDRESSES_BY_HOST, "calendar.test", [UNLISTED_ADDRESS])

    async with run_calendar_server(UNLISTED_ADDRESS, port=calendar_server.port) as unlisted_server:
        subscription = await refresh_subscription(account, subscription_id)

    assert subscription["errorCode"] == "calendar_address_blocked"
    assert unlisted_server.requests == []


@pytest.mark.parametrize(("redirect_count", "expected_status"), [(5, 201), (6, 422)])
async def test_five_redirects_are_followed(
    account, calendar_server, redirect_count, expected_status
):
    async def send_redirect_or_calendar(_request):
        if len(calendar_server.requests) <= redirect_count:
            return web.Response(status=302, headers={"Location": "/next"})
        return web.Response(text=build_calendar())

    calendar_server.handler = send_redirect_or_calendar

    assert (await post_subscription(account, calendar_server.url)).status_code == expected_status


async def test_an_untrusted_certificate_is_refused(account):
    ssl_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    trustme.CA().issue_cert("calendar.test").configure_cert(ssl_context)

    async with run_calendar_server(ssl_context=ssl_context) as server:
        response = await post_subscription(account, server.build_url("calendar.test", "webcal"))

    assert get_error(response) == (422, "calendar_tls_failed")
