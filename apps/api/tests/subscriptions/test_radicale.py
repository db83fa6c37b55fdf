"""Changes a calendar on a real CalDAV server and follows it with an open socket."""

from threading import Thread
from wsgiref.simple_server import make_server

import pytest
import radicale
from httpx import AsyncClient

from tests.support.import_files import build_calendar
from tests.support.sockets import open_authenticated_socket, receive_frame
from tests.support.subscriptions import (
    ALLOWED_ADDRESS,
    build_meeting,
    create_subscription,
    refresh_subscription,
)

WEEKLY = "RRULE:FREQ=WEEKLY"


@pytest.fixture
def calendar_url(tmp_path):
    configuration = radicale.config.load()
    storage = {"filesystem_folder": str(tmp_path)}
    configuration.update({"auth": {"type": "none"}, "storage": storage}, "test")
    with make_server(ALLOWED_ADDRESS, 0, radicale.Application(configuration)) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield f"http://anna:password@{ALLOWED_ADDRESS}:{server.server_port}/anna/work/"
        server.shutdown()


@pytest.fixture
async def caldav(calendar_url):
    """A client of a calendar that has one weekly meeting."""
    async with AsyncClient(base_url=calendar_url, trust_env=False) as client:
        (await client.request("MKCALENDAR", "")).raise_for_status()
        await put_meeting(client, build_meeting(WEEKLY))
        yield client


@pytest.fixture
async def pull_after_refresh(account, caldav, calendar_url, server_address):
    subscription_id = await create_subscription(account, calendar_url)

    async def refresh_and_pull():
        async with open_authenticated_socket(f"ws://{server_address}/ws", account) as websocket:
            cursor = await account.pull_cursor()
            await refresh_subscription(account, subscription_id)
            assert (await receive_frame(websocket))["type"] == "row_changed"
        return await account.pull(cursor)

    return refresh_and_pull


async def put_meeting(caldav, *components):
    (await caldav.put("meeting.ics", content=build_calendar(*components))).raise_for_status()


async def test_a_moved_meeting_reaches_the_device(account, caldav, pull_after_refresh):
    [event_id] = await account.pull_rows("events")
    await put_meeting(caldav, build_meeting(WEEKLY, hour=15))

    [event] = (await pull_after_refresh())["rows"]["events"]

    assert (event["id"], event["start"]) == (event_id, "2027-01-12T15:00:00.000Z")


async def test_a_cancelled_occurrence_reaches_the_device(caldav, pull_after_refresh):
    cancellation = build_meeting("RECURRENCE-ID:20270119T130000Z", "STATUS:CANCELLED")
    await put_meeting(caldav, build_meeting(WEEKLY), cancellation)

    [event] = (await pull_after_refresh())["rows"]["events"]

    assert event["excludedOccurrenceStarts"] == ["2027-01-19T13:00:00.000Z"]


async def test_a_deleted_meeting_leaves_the_device(account, caldav, pull_after_refresh):
    [event_id] = await account.pull_rows("events")
    (await caldav.delete("meeting.ics")).raise_for_status()

    assert (await pull_after_refresh())["removedRows"] == [{"table": "events", "rowId": event_id}]
