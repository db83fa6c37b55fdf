import asyncio
from dataclasses import replace

from aiohttp import web

from daybranch.schemas import limits
from daybranch.subscriptions.jobs import refresh_due_subscriptions
from tests.support.clock import get_time_after
from tests.support.import_files import build_calendar, build_event
from tests.support.polling import wait_until
from tests.support.subscriptions import (
    build_meeting,
    create_subscription,
    refresh_subscription,
    run_calendar_server,
)


async def pull_starts(account, since=None):
    return sorted(event["start"] for event in (await account.pull_rows("events", since)).values())


def delay_responses(calendar_server, *events):
    """Makes the server answer with `events` once the returned event is set."""
    release = asyncio.Event()

    async def send_delayed_response(_request):
        await release.wait()
        return web.Response(text=build_calendar(*events))

    calendar_server.handler = send_delayed_response
    calendar_server.requests.clear()
    return release


async def test_a_refresh_writes_only_the_changed_event(account, calendar_server):
    lunch = build_meeting(title="Lunch", uid="lunch", hour=11)
    calendar_server.set_events(lunch, build_meeting())
    subscription_id = await create_subscription(account, calendar_server.url)
    cursor = await account.pull_cursor()
    calendar_server.set_events(lunch, build_meeting(hour=15))

    await refresh_subscription(account, subscription_id)

    assert await pull_starts(account, cursor) == ["2027-01-12T15:00:00.000Z"]


async def test_new_timestamps_and_a_new_order_publish_nothing(account, calendar_server):
    lunch = build_meeting(title="Lunch", uid="lunch", hour=11)
    calendar_server.set_events(lunch, build_meeting("DTSTAMP:20270101T000000Z"))
    subscription_id = await create_subscription(account, calendar_server.url)
    cursor = await account.pull_cursor()
    calendar_server.set_events(build_meeting("DTSTAMP:20270102T000000Z"), lunch)

    await refresh_subscription(account, subscription_id)

    assert await account.pull_cursor() == cursor


async def test_a_refresh_sends_the_stored_etag(account, calendar_server):
    calendar_server.set_response(text=build_calendar(build_meeting()), headers={"ETag": '"v1"'})
    subscription_id = await create_subscription(account, calendar_server.url)
    calendar_server.set_response(status=304)

    subscription = await refresh_subscription(account, subscription_id)

    assert calendar_server.requests[-1].headers["If-None-Match"] == '"v1"'
    assert subscription["errorCode"] is None


async def test_an_event_with_a_new_uid_keeps_its_row(account, calendar_server, subscription_id):
    events = await account.pull_rows("events")
    calendar_server.set_events(build_meeting(uid="generated-again"))

    await refresh_subscription(account, subscription_id)

    assert await account.pull_rows("events") == events


async def test_a_removed_event_can_return(account, calendar_server, subscription_id):
    calendar_server.set_events()
    await refresh_subscription(account, subscription_id)
    cursor = await account.pull_cursor()
    calendar_server.set_events(build_meeting())

    await refresh_subscription(account, subscription_id)

    assert await pull_starts(account, cursor) == ["2027-01-12T13:00:00.000Z"]


async def test_times_without_a_zone_follow_the_users_zone(account, calendar_server):
    calendar_server.set_events(build_event("DTSTART:20270112T130000"))
    subscription_id = await create_subscription(account, calendar_server.url)
    await account.update("users", account.id, timeZone="Asia/Tokyo")

    await refresh_subscription(account, subscription_id)

    assert await pull_starts(account) == ["2027-01-12T04:00:00.000Z"]


async def test_new_events_leave_space_for_the_users_own_rows(
    account, calendar_server, subscription_id, monkeypatch
):
    monkeypatch.setattr(limits, "FREE_LIMITS", replace(limits.FREE_LIMITS, row_limit=10))
    calendar_server.set_events(*(build_meeting(uid=f"meeting-{index}") for index in range(10)))

    subscription = await refresh_subscription(account, subscription_id)

    assert subscription["errorCode"] == "row_limit"
    assert len(await account.pull_rows("events")) == 1


async def test_a_download_occupies_no_connection(
    account, calendar_server, subscription_id, session_factory
):
    release = delay_responses(calendar_server)
    refresh = asyncio.create_task(refresh_subscription(account, subscription_id))
    await wait_until(lambda: calendar_server.requests)

    connection_count = session_factory.kw["bind"].pool.checkedout()
    release.set()
    await refresh

    assert connection_count == 0


async def test_a_late_response_does_not_replace_a_newer_one(
    account, calendar_server, subscription_id
):
    release = delay_responses(calendar_server, build_meeting(hour=14))
    earlier_refresh = asyncio.create_task(refresh_subscription(account, subscription_id))
    await wait_until(lambda: calendar_server.requests)
    calendar_server.set_events(build_meeting(hour=15))
    await refresh_subscription(account, subscription_id)

    release.set()
    await earlier_refresh

    assert await pull_starts(account) == ["2027-01-12T15:00:00.000Z"]


async def test_the_job_reads_a_calendar_every_15_minutes(
    calendar_server, subscription_id, job_context
):
    calendar_server.requests.clear()
    request_counts = []

    for minutes in 14, 15, 16, 30:
        await refresh_due_subscriptions(job_context, get_time_after(minutes=minutes))
        request_counts.append(len(calendar_server.requests))

    assert request_counts == [0, 1, 1, 2]


async def test_a_slow_source_delays_no_other(
    account, calendar_server, subscription_id, job_context
):
    async def has_moved_event():
        return "2027-01-12T15:00:00.000Z" in await pull_starts(account)

    release = delay_responses(calendar_server, build_meeting())
    async with run_calendar_server() as fast_server:
        await create_subscription(account, fast_server.url)
        fast_server.set_events(build_meeting(hour=15))

        job = asyncio.create_task(refresh_due_subscriptions(job_context, get_time_after(hours=1)))
        await wait_until(has_moved_event)

    assert not job.done()
    release.set()
    await job
