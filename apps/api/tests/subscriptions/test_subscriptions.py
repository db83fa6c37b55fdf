from dataclasses import replace

import pytest

from daybranch.subscriptions import service
from tests.support.changes import build_delete, build_update, list_reasons
from tests.support.exports import read_export
from tests.support.import_files import build_calendar, build_component
from tests.support.imports import import_file
from tests.support.responses import get_error
from tests.support.subscriptions import (
    SECRET,
    build_meeting,
    create_subscription,
    post_refresh,
    post_subscription,
)


async def subscribe_to_event(account, calendar_server, *components):
    """Returns the only event of a new subscription to `components`."""
    calendar_server.set_events(*components)
    await create_subscription(account, calendar_server.url)
    [event] = (await account.pull_rows("events")).values()
    return event


async def test_subscribing_stores_the_events(account, subscription_id):
    [event] = (await account.pull_rows("events")).values()

    assert (event["title"], event["subscriptionId"]) == ("Design review", subscription_id)


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("TRANSP:OPAQUE", False),
        ("TRANSP:TRANSPARENT", True),
        ("X-MICROSOFT-CDO-BUSYSTATUS:BUSY", False),
        ("X-MICROSOFT-CDO-BUSYSTATUS:FREE", True),
    ],
)
async def test_an_event_is_free_if_its_calendar_says_so(account, calendar_server, line, expected):
    event = await subscribe_to_event(account, calendar_server, build_meeting(line))

    assert event["isFree"] is expected


async def test_an_event_has_no_reminder(account, calendar_server):
    alarm = build_component("VALARM", "ACTION:DISPLAY", "TRIGGER:-PT10M")

    event = await subscribe_to_event(account, calendar_server, build_meeting(alarm))

    assert (event["reminderAt"], event["reminderMinutesBefore"]) == (None, None)


async def test_to_dos_are_not_copied(account, calendar_server):
    todo = build_component("VTODO", "UID:todo-1", "SUMMARY:Buy milk")

    await subscribe_to_event(account, calendar_server, build_meeting(), todo)

    assert await account.pull_rows("tasks") == {}


async def test_subscribing_needs_a_confirmed_address(create_account, calendar_server):
    account = await create_account(email_confirmed=False)

    response = await post_subscription(account, calendar_server.url)

    assert get_error(response) == (403, "email_not_confirmed")
    assert calendar_server.requests == []


async def test_subscriptions_are_limited(account, calendar_server, subscription_id, monkeypatch):
    monkeypatch.setattr(service, "MAX_SUBSCRIPTIONS", 1)

    response = await post_subscription(account, calendar_server.url)

    assert get_error(response) == (409, "calendar_limit")


async def test_manual_refreshes_are_limited(account, subscription_id, monkeypatch):
    monkeypatch.setattr(service, "REFRESH_LIMIT", replace(service.REFRESH_LIMIT, max_attempts=1))
    await post_refresh(account, subscription_id)

    assert get_error(await post_refresh(account, subscription_id)) == (429, "rate_limited")


async def test_an_event_cannot_be_changed_or_deleted(account, subscription_id):
    [event_id] = await account.pull_rows("events")

    for change in build_update("events", event_id, title="Mine"), build_delete("events", event_id):
        assert list_reasons(await account.push(change)) == ["forbidden"]


async def test_removing_a_subscription_removes_its_events(account, subscription_id):
    [event_id] = await account.pull_rows("events")
    cursor = await account.pull_cursor()

    await account.client.delete(f"/calendar-subscriptions/{subscription_id}")

    assert await account.pull_removed_ids(cursor) == {subscription_id, event_id}


async def test_another_user_cannot_refresh_or_remove_it(teammate, subscription_id):
    responses = [
        await post_refresh(teammate, subscription_id),
        await teammate.client.delete(f"/calendar-subscriptions/{subscription_id}"),
    ]

    assert list(map(get_error, responses)) == [(404, "not_found")] * 2


async def test_another_users_context_is_not_stored(account, teammate, calendar_server):
    context_id = await teammate.create("contexts")

    response = await post_subscription(account, calendar_server.url, contextId=context_id)

    assert response.json()["contextId"] is None


async def test_deleting_its_context_clears_the_reference(account, calendar_server):
    context_id = await account.create("contexts")
    subscription_id = await create_subscription(account, calendar_server.url, contextId=context_id)

    await account.delete("contexts", context_id)

    assert (await account.pull_row("calendarSubscriptions", subscription_id))["contextId"] is None


async def test_only_the_host_is_synced_and_exported(account, subscription_id):
    subscription = await account.pull_row("calendarSubscriptions", subscription_id)

    assert subscription["host"] == "calendar.test"
    assert SECRET not in f"{await account.pull_pages()} {await read_export(account)}"


async def test_its_events_are_in_neither_the_feed_nor_calendar_ics(account, subscription_id):
    await account.create("events", title="Dentist")
    feed_path = (await account.client.post("/calendar-feed")).json()["path"]

    feed = (await account.client.get(feed_path)).content
    exported_calendar = (await read_export(account))["calendar.ics"]

    for content in feed, exported_calendar:
        assert b"Dentist" in content
        assert b"Design review" not in content


async def test_an_import_with_the_same_uid_leaves_its_events_alone(account, subscription_id):
    [event] = (await account.pull_rows("events")).values()

    await import_file(account, build_calendar(build_meeting(hour=15)))

    assert await account.pull_row("events", event["id"]) == event
