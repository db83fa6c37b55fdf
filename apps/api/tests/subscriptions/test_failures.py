import asyncio
import gzip
import logging

import pytest
from aiohttp import web

from daybranch.schemas.limits import MAX_IMPORT_BYTES
from daybranch.subscriptions import fetcher
from tests.support.changes import build_instant
from tests.support.clock import set_clock_offset
from tests.support.import_files import build_calendar, build_event
from tests.support.responses import get_error
from tests.support.subscriptions import (
    ADDRESSES_BY_HOST,
    SECRET,
    build_meeting,
    create_subscription,
    post_subscription,
    refresh_subscription,
)

CALENDAR = build_calendar(build_meeting(title="Café", uid="other"), build_meeting())
FAILURES = {
    "unauthorized": ({"status": 401}, "calendar_access_denied"),
    "not found": ({"status": 404}, "calendar_not_found"),
    "server error": ({"status": 503, "text": build_calendar()}, "calendar_server_error"),
    "login page": ({"text": "<!doctype html><h1>Sign in</h1>"}, "calendar_unrecognized"),
    "empty body": ({"text": ""}, "calendar_unrecognized"),
    "cut-off file": ({"text": CALENDAR.rpartition("BEGIN:VEVENT")[0]}, "calendar_damaged"),
    "Latin-1": ({"body": CALENDAR.encode("latin-1")}, "calendar_not_utf8"),
    "redirect loop": ({"status": 302, "headers": {"Location": "/"}}, "calendar_redirect_failed"),
    "too large after decompression": (
        {
            "body": gzip.compress(bytes(MAX_IMPORT_BYTES + 1), compresslevel=1),
            "headers": {"Content-Encoding": "gzip"},
        },
        "calendar_too_large",
    ),
}


async def assert_refresh_fails(account, subscription_id, error_code):
    events = await account.pull_rows("events")

    subscription = await refresh_subscription(account, subscription_id)

    assert subscription["errorCode"] == error_code
    assert await account.pull_rows("events") == events


@pytest.mark.parametrize(("response", "error_code"), FAILURES.values(), ids=FAILURES)
async def test_a_bad_response_keeps_the_events(
    account, calendar_server, subscription_id, response, error_code
):
    calendar_server.set_response(**response)

    await assert_refresh_fails(account, subscription_id, error_code)


@pytest.mark.parametrize("failure", ["unauthorized", "login page", "redirect loop"])
async def test_a_failure_logs_no_address(
    account, calendar_server, subscription_id, caplog, failure
):
    caplog.set_level(logging.DEBUG)
    caplog.set_level(logging.DEBUG, "daybranch")
    response, _ = FAILURES[failure]
    calendar_server.set_response(**response)

    await refresh_subscription(account, subscription_id)
    await post_subscription(account, calendar_server.url)

    assert "request_finished" in caplog.text
    assert SECRET not in caplog.text


@pytest.mark.parametrize("lines", [(), ("RDATE:20270119T130000Z",)], ids=["single", "series"])
async def test_an_event_with_an_unreadable_start_keeps_its_rows(account, calendar_server, lines):
    calendar_server.set_events(build_meeting(*lines, uid="review"))
    subscription_id = await create_subscription(account, calendar_server.url)
    events = await account.pull_rows("events")
    calendar_server.set_events(build_event("DTSTART:Invalid date", *lines, uid="review"))

    await refresh_subscription(account, subscription_id)

    assert await account.pull_rows("events") == events


async def test_a_timeout_keeps_the_events(account, calendar_server, subscription_id, monkeypatch):
    monkeypatch.setattr(fetcher, "TIMEOUT_SECONDS", 0.05)
    calendar_server.handler = lambda _request: asyncio.Event().wait()

    await assert_refresh_fails(account, subscription_id, "calendar_timeout")


async def test_a_closed_connection_keeps_the_events(account, calendar_server, subscription_id):
    async def send_partial_body(request):
        response = web.StreamResponse(headers={"Content-Length": "1000"})
        await response.prepare(request)
        await response.write(build_calendar().encode())
        request.transport.close()
        return response

    calendar_server.handler = send_partial_body

    await assert_refresh_fails(account, subscription_id, "calendar_damaged")


async def test_an_unknown_host_keeps_the_events(account, subscription_id, monkeypatch):
    monkeypatch.delitem(ADDRESSES_BY_HOST, "calendar.test")

    await assert_refresh_fails(account, subscription_id, "calendar_unreachable")


async def test_a_failure_shows_the_latest_success(app, account, calendar_server, subscription_id):
    set_clock_offset(app, hours=2)
    await refresh_subscription(account, subscription_id)
    calendar_server.set_response(status=500)
    set_clock_offset(app, hours=4)

    subscription = await refresh_subscription(account, subscription_id)

    assert build_instant(hours=1) < subscription["lastSuccessAt"] < build_instant(hours=3)


async def test_a_success_without_changes_clears_the_failure(
    account, calendar_server, subscription_id
):
    calendar_server.set_response(status=500)
    await refresh_subscription(account, subscription_id)
    calendar_server.set_events(build_meeting())

    assert (await refresh_subscription(account, subscription_id))["errorCode"] is None


async def test_a_calendar_that_cannot_be_read_is_not_added(account, calendar_server):
    calendar_server.set_response(status=404)

    response = await post_subscription(account, calendar_server.url)

    assert get_error(response) == (422, "calendar_not_found")
    assert SECRET not in response.text
    assert await account.pull_rows("calendarSubscriptions") == {}
