"""Imports a newer export of a calendar that was imported before."""

import pytest

from tests.support.import_files import build_calendar, build_event
from tests.support.imports import import_file, pull_live_rows
from tests.support.series import BASE_FIELDS, DeviceRow, build_times, list_occurrences

SERIES = build_event("DTSTART:20270503T100000Z", "DURATION:PT1H", "RRULE:FREQ=WEEKLY;COUNT=3")
SECOND_START = "2027-05-10T10:00:00.000Z"
THIRD_START = "2027-05-17T10:00:00.000Z"


def build_override(day, *lines):
    return build_event("RECURRENCE-ID:20270510T100000Z", f"DTSTART:202705{day}T100000Z", *lines)


async def import_events(account, *events):
    return await import_file(account, build_calendar(*events))


async def pull_exclusions_by_date(account):
    events = await pull_live_rows(account, "events")
    return {event["start"][:10]: event["excludedOccurrenceStarts"] for event in events}


async def list_days(account):
    return [occurrence[:5] for occurrence in await list_occurrences(account)]


async def import_series(account):
    """Imports `SERIES`, and returns a device's copy of it."""
    await import_events(account, SERIES)
    [event] = await pull_live_rows(account, "events")
    return DeviceRow(account, event["id"], {name: event[name] for name in ("title", *BASE_FIELDS)})


async def test_an_event_is_updated_by_its_uid(account):
    await import_events(account, build_event("DTSTART:20270503T100000Z"))

    await import_events(account, build_event("DTSTART:20270504T100000Z", title="Concert"))

    [event] = await pull_live_rows(account, "events")
    assert (event["title"], event["start"]) == ("Concert", "2027-05-04T10:00:00.000Z")


@pytest.mark.parametrize("other_events", [[SERIES], []])
async def test_a_moved_occurrence_shows_only_on_its_new_day(account, other_events):
    await import_events(account, SERIES)

    await import_events(account, *other_events, build_override(11))

    exclusions = await pull_exclusions_by_date(account)
    assert exclusions == {"2027-05-03": [SECOND_START], "2027-05-11": []}


async def test_an_occurrence_that_moves_again_keeps_its_row(account):
    await import_events(account, SERIES, build_override(11))

    await import_events(account, SERIES, build_override(12))

    assert (await pull_exclusions_by_date(account)).keys() == {"2027-05-03", "2027-05-12"}


async def test_an_occurrence_that_moves_back_rejoins_its_series(account):
    await import_events(account, SERIES, build_override(11))

    await import_events(account, SERIES)

    assert await pull_exclusions_by_date(account) == {"2027-05-03": []}


async def test_a_file_with_one_occurrence_keeps_the_other_moved_ones(account):
    await import_events(account, SERIES, build_override(11))

    await import_events(
        account, build_event("RECURRENCE-ID:20270517T100000Z", "DTSTART:20270518T100000Z")
    )

    assert await list_days(account) == ["05-03", "05-11", "05-18"]


async def test_the_rows_of_one_uid_share_a_series_id(account):
    await import_events(account, SERIES)

    await import_events(account, SERIES, build_override(11))

    first, second = await pull_live_rows(account, "events")
    assert first["seriesId"] == second["seriesId"] is not None


async def test_a_cancelled_occurrence_is_removed(account):
    await import_events(account, SERIES, build_override(11))

    result = await import_events(account, SERIES, build_override(11, "STATUS:CANCELLED"))

    assert result["removedEventCount"] == 1
    assert await pull_exclusions_by_date(account) == {"2027-05-03": [SECOND_START]}


async def test_a_cancelled_event_that_the_user_has_edited_stays(account):
    await import_events(account, build_event("DTSTART:20270503T100000Z"))
    [event_id] = await account.pull_rows("events")
    await account.update("events", event_id, notes="Bring the score")

    await import_events(account, build_event("DTSTART:20270503T100000Z", "STATUS:CANCELLED"))

    assert len(await pull_live_rows(account, "events")) == 1


@pytest.mark.parametrize(
    "event", [build_event("DTSTART:20270601T100000Z", uid="other"), build_event("DTSTART:soon")]
)
async def test_an_event_that_is_missing_or_unreadable_in_the_file_stays(account, event):
    await import_events(account, SERIES)

    assert (await import_events(account, event))["removedEventCount"] == 0


async def test_an_occurrence_that_the_user_has_deleted_stays_deleted(account):
    await import_events(account, SERIES)
    [event_id] = await account.pull_rows("events")
    await account.update("events", event_id, occurrenceExclusions={THIRD_START: True})

    await import_events(account, SERIES, build_override(11))

    assert (await pull_exclusions_by_date(account))["2027-05-03"] == [SECOND_START, THIRD_START]


async def test_an_event_that_the_user_has_moved_keeps_its_time(account):
    await import_events(account, build_event("DTSTART:20270503T100000Z"))
    [event_id] = await account.pull_rows("events")
    await account.update("events", event_id, start=THIRD_START, end=THIRD_START)

    await import_events(account, build_event("DTSTART;VALUE=DATE:20270504", "LOCATION:Hall"))

    event = await account.pull_row("events", event_id)
    assert (event["start"], event["allDay"], event["location"]) == (THIRD_START, False, "Hall")


async def test_an_occurrence_that_the_user_has_split_off_stays(account):
    await (await import_series(account)).split_occurrence("05-17")

    await import_events(account, SERIES)

    assert await list_days(account) == ["05-03", "05-10", "05-17"]


async def test_an_occurrence_moves_out_of_the_part_that_the_user_has_split_off(account):
    await (await import_series(account)).split_following("05-10", count=2)

    await import_events(account, SERIES, build_override(11))

    assert await list_days(account) == ["05-03", "05-11", "05-17"]


async def test_an_occurrence_moves_out_of_a_series_that_the_user_has_moved(account):
    await (await import_series(account)).update(**build_times("05-05"), movedDays=2)

    await import_events(account, SERIES, build_override(11))

    assert await list_days(account) == ["05-05", "05-11", "05-19"]


async def test_a_series_takes_a_new_time_except_for_the_occurrence_that_was_split_off(account):
    await (await import_series(account)).split_occurrence("05-17")

    await import_events(account, SERIES.replace("T100000Z", "T140000Z"))

    times = [occurrence[6:11] for occurrence in await list_occurrences(account)]
    assert times == ["14:00", "14:00", "10:00"]
