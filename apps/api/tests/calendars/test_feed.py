import asyncio
from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest
from icalendar import Calendar

from daybranch.calendars import feed_content
from tests.support.auth import get_link_token, request_password_reset, reset_password
from tests.support.changes import build_anchor
from tests.support.responses import get_error, list_status_codes

BLOCK = {"scheduledStart": "2027-03-01T09:00:00Z", "scheduledEnd": "2027-03-01T10:00:00Z"}


def build_block(day):
    return {"scheduledStart": f"{day}T14:00:00Z", "scheduledEnd": f"{day}T15:00:00Z"}


async def create_feed(account):
    return (await account.client.post("/calendar-feed")).json()["path"]


async def read_feed(client, account):
    response = await client.get(await create_feed(account))
    return Calendar.from_ical(response.raise_for_status().content)


async def read_titles(client, account):
    return {event["SUMMARY"] for event in (await read_feed(client, account)).events}


async def test_the_feed_is_off_until_it_is_created(account):
    assert (await account.client.get("/calendar-feed")).json() == {"path": None}


async def test_creating_the_feed_again_keeps_its_address(account):
    assert await create_feed(account) == await create_feed(account)


async def test_the_feed_shows_events_and_scheduled_tasks_without_a_session(account, client):
    await account.create("events", title="Concert")
    await account.create("tasks", title="Scheduled", **BLOCK)
    await account.create("tasks", title="Unscheduled")

    assert await read_titles(client, account) == {"Concert", "Scheduled"}


async def test_the_feed_of_an_assignee_omits_the_block_of_the_owner(account, teammate, client):
    await account.create("tasks", assigneeId=teammate.id, **BLOCK)

    assert await read_titles(client, teammate) == set()


async def test_a_personal_block_has_the_current_title_of_its_task(account, teammate, client):
    task_id = await account.create("tasks", assigneeId=teammate.id)
    await teammate.create("events", taskId=task_id)

    await account.update("tasks", task_id, title="Renamed")

    assert await read_titles(client, teammate) == {"Renamed"}


async def test_the_later_blocks_of_a_moved_task_repeat_from_its_anchor(account, client):
    await account.create(
        "tasks",
        recurrenceRule="FREQ=WEEKLY",
        repeatAnchor=build_anchor(**BLOCK),
        scheduledStart="2027-03-02T14:00:00Z",
        scheduledEnd="2027-03-02T15:00:00Z",
    )

    block, later_blocks = (await read_feed(client, account)).events

    anchor_start = datetime.fromisoformat(BLOCK["scheduledStart"])
    assert block.start == datetime.fromisoformat("2027-03-02T14:00:00Z")
    assert later_blocks.start == anchor_start
    assert later_blocks["RRULE"].to_ical() == b"FREQ=WEEKLY"


@pytest.mark.parametrize(
    ("fields", "expected_days"),
    [
        (BLOCK, [1]),
        (build_block("2027-02-27"), [1]),
        (build_block("2027-03-03"), [1, 2, 3]),
        ({"dueDate": "2027-03-02"}, [1, 2]),
    ],
)
async def test_the_later_blocks_exclude_the_days_through_the_current_occurrence(
    account, client, fields, expected_days
):
    anchor = build_anchor(**BLOCK)
    await account.create("tasks", recurrenceRule="FREQ=DAILY", repeatAnchor=anchor, **fields)

    later_blocks = (await read_feed(client, account)).events[-1]

    assert later_blocks.exdates == [datetime(2027, 3, day, 9, tzinfo=UTC) for day in expected_days]


async def test_a_task_that_is_postponed_by_years_has_one_block(account, client):
    anchor = build_anchor(**BLOCK)
    block = build_block("2030-03-01")
    await account.create("tasks", recurrenceRule="FREQ=DAILY", repeatAnchor=anchor, **block)

    assert len((await read_feed(client, account)).events) == 1


async def test_a_task_without_a_zone_repeats_in_the_zone_of_its_user(account, client):
    await account.update("users", account.id, timeZone="America/New_York")
    await account.create("tasks", recurrenceRule="FREQ=DAILY", **BLOCK)

    _, later_blocks = (await read_feed(client, account)).events

    assert later_blocks["DTSTART"].params["TZID"] == "America/New_York"


@pytest.mark.parametrize(
    "fields", [{"repeatFrom": "completion"}, {"isSomeday": True}, {"dueDate": "2027-03-05"}]
)
async def test_a_task_whose_rule_does_not_give_its_blocks_has_one_block(account, client, fields):
    await account.create("tasks", recurrenceRule="FREQ=WEEKLY", **BLOCK, **fields)

    assert len((await read_feed(client, account)).events) == 1


async def test_the_feed_omits_deleted_rows(account, client):
    await account.delete("events", await account.create("events"))
    await account.delete("tasks", await account.create("tasks", **BLOCK))

    assert await read_titles(client, account) == set()


async def test_the_feed_omits_the_rows_of_other_users(account, create_account, client):
    await (await create_account()).create("events")

    assert await read_titles(client, account) == set()


async def test_a_timed_series_ends_at_a_utc_time_and_defines_its_zone(account, client):
    await account.create(
        "events", recurrenceRule="FREQ=DAILY;UNTIL=20400301", timeZone="Europe/Berlin"
    )

    calendar = await read_feed(client, account)

    assert calendar.events[0]["RRULE"].to_ical() == b"FREQ=DAILY;UNTIL=20400301T225959Z"
    assert [zone.tz_name for zone in calendar.timezones] == ["Europe/Berlin"]


async def test_an_all_day_alarm_counts_from_midnight(account, client):
    times = {"start": "2027-06-10T00:00:00Z", "end": "2027-06-11T00:00:00Z"}
    await account.create("events", allDay=True, reminderMinutesBefore=60, **times)

    [alarm] = (await read_feed(client, account)).walk("VALARM")

    assert alarm["TRIGGER"].dt == timedelta(hours=8)


async def test_a_revoked_address_stays_invalid_after_a_new_one_is_created(account, client):
    revoked_path = await create_feed(account)

    await account.client.delete("/calendar-feed")
    await create_feed(account)

    assert (await client.get(revoked_path)).status_code == 404


@pytest.mark.parametrize(("email_confirmed", "expected_status"), [(False, 404), (True, 200)])
async def test_a_password_reset_revokes_the_feed_only_of_an_unconfirmed_account(
    create_account, client, mailer, email_confirmed, expected_status
):
    account = await create_account(email_confirmed=email_confirmed)
    path = await create_feed(account)

    await request_password_reset(client, account.email)
    (await reset_password(client, get_link_token(mailer.sent[-1]))).raise_for_status()

    assert (await client.get(path)).status_code == expected_status


@pytest.mark.parametrize("signature", ["", "0" * 32, "é"])
async def test_a_token_with_a_wrong_signature_is_not_found(account, client, signature):
    path = await create_feed(account)

    assert (await client.get(path[:-32] + signature)).status_code == 404


async def test_the_feed_token_is_not_a_session_token(account, client):
    _, _, token = (await create_feed(account)).partition("token=")

    response = await client.get("/sync", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401


async def test_an_exclusion_has_the_current_time_of_its_series(account, client):
    await account.create(
        "events",
        start="2027-03-01T15:00:00Z",
        end="2027-03-01T16:00:00Z",
        recurrenceRule="FREQ=DAILY",
        timeZone="Europe/Berlin",
        excludedOccurrenceStarts=["2027-03-02T09:00:00Z"],
    )

    [event] = (await read_feed(client, account)).events

    assert [start.isoformat() for start in event.exdates] == ["2027-03-02T16:00:00+01:00"]


async def poll_again(client, response):
    return await client.get(response.url, headers={"If-None-Match": response.headers["ETag"]})


async def test_an_unchanged_feed_is_answered_with_304(account, create_account, client):
    first_response = await client.get(await create_feed(account))
    await (await create_account()).create("events")

    response = await poll_again(client, first_response)

    assert (response.status_code, response.content) == (304, b"")


async def test_a_subscriber_may_store_the_feed_to_revalidate_it(account, client):
    response = await client.get(await create_feed(account))

    assert response.headers["Cache-Control"] == "private, no-cache"


async def test_a_changed_feed_is_downloaded_again(account, client):
    first_response = await client.get(await create_feed(account))
    await account.create("events", title="Concert")

    assert b"Concert" in (await poll_again(client, first_response)).content


@pytest.fixture
def limit_of_one_download(monkeypatch):
    limit = replace(feed_content.DOWNLOAD_LIMIT, max_attempts=1)
    monkeypatch.setattr(feed_content, "DOWNLOAD_LIMIT", limit)


@pytest.mark.usefixtures("limit_of_one_download")
async def test_a_download_over_the_rate_limit_is_rejected(account, client):
    path = await create_feed(account)
    await client.get(path)

    assert get_error(await client.get(path)) == (429, "rate_limited")


@pytest.mark.usefixtures("limit_of_one_download")
async def test_the_rate_limit_does_not_apply_to_an_unchanged_feed(account, client):
    first_response = await client.get(await create_feed(account))

    assert (await poll_again(client, first_response)).status_code == 304


async def test_the_polls_of_one_feed_leave_room_for_an_export(
    account, create_account, client, monkeypatch
):
    path, other_account = await create_feed(account), await create_account()
    render_started, export_finished = asyncio.Event(), asyncio.Event()

    async def render_after_export(*_arguments, now):
        render_started.set()
        await export_finished.wait()
        return []

    monkeypatch.setattr(feed_content, "render_feed", render_after_export)
    polls = asyncio.gather(*(client.get(path) for _ in range(16)))
    await render_started.wait()

    response = await other_account.client.get("/export")
    export_finished.set()

    assert list_status_codes([response, *await polls]) == [200] * 17
