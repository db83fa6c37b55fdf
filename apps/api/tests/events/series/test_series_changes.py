from uuid import uuid4

import pytest

from tests.support.changes import build_create, build_update, list_invalid_fields

SCHEDULE = {
    "start": "2027-01-12T09:00:00.000Z",
    "end": "2027-01-12T10:00:00.000Z",
    "allDay": False,
    "timeZone": "UTC",
    "recurrenceRule": "FREQ=WEEKLY;BYDAY=TU;COUNT=6",
    "movedDays": 0,
}
BASE = SCHEDULE | {"splitIds": []}
EARLIER_RULE = "FREQ=WEEKLY;BYDAY=TU;UNTIL=20270125"
SHORTENED_RULE = "FREQ=WEEKLY;BYDAY=TU;UNTIL=20270113"
SHORTENED_BASE = BASE | {"recurrenceRule": SHORTENED_RULE}


async def split_series(account, event_id):
    """Splits the occurrences from 26 January on into a new row, and returns its id."""
    later_id = await account.create("events", **SCHEDULE)
    await account.update(
        "events", event_id, recurrenceRule=EARLIER_RULE, splitIds=[later_id], base=BASE
    )
    return later_id


async def test_undoing_a_split_restores_the_rule_as_it_was_written(account):
    event_id = await account.create("events", **SCHEDULE)
    later_id = await split_series(account, event_id)
    base = BASE | {"recurrenceRule": EARLIER_RULE, "splitIds": [later_id]}

    await account.update(
        "events", event_id, recurrenceRule=SCHEDULE["recurrenceRule"], splitIds=[], base=base
    )

    event = await account.pull_row("events", event_id)
    assert event["recurrenceRule"] == SCHEDULE["recurrenceRule"]


async def test_change_does_not_apply_to_a_split_row_that_the_base_lists(account):
    event_id = await account.create("events", title="Old", **SCHEDULE)
    later_id = await split_series(account, event_id)
    base = BASE | {"recurrenceRule": EARLIER_RULE, "splitIds": [later_id]}

    await account.update("events", event_id, title="New", base=base)

    assert (await account.pull_row("events", later_id))["title"] == "Old"


async def test_change_does_not_apply_to_the_row_that_replaced_the_device_s_own_split(account):
    event_id = await account.create("events", title="Old", **SCHEDULE)
    first_id = await split_series(account, event_id)
    second_id = await split_series(account, event_id)
    base = BASE | {"recurrenceRule": EARLIER_RULE, "splitIds": [second_id]}

    await account.update("events", event_id, title="New", base=base)

    assert (await account.pull_row("events", first_id))["title"] == "Old"


async def test_change_to_an_unchanged_series_stores_the_sent_exclusions(account):
    former_start, moved_start = "2027-02-09T09:00:00.000Z", "2027-02-10T09:00:00.000Z"
    event_id = await account.create("events", excludedOccurrenceStarts=[former_start], **SCHEDULE)

    await account.update(
        "events",
        event_id,
        start="2027-01-13T09:00:00.000Z",
        end="2027-01-13T10:00:00.000Z",
        recurrenceRule="FREQ=MONTHLY",
        movedDays=1,
        occurrenceExclusions={former_start: False, moved_start: True},
        base=BASE,
    )

    event = await account.pull_row("events", event_id)
    assert event["excludedOccurrenceStarts"] == [moved_start]


async def test_new_days_that_begin_after_a_split_leave_the_earlier_row_empty(account):
    event_id = await account.create("events", **SCHEDULE)
    await split_series(account, event_id)
    times = {"start": "2027-02-01T09:00:00.000Z", "end": "2027-02-01T10:00:00.000Z"}

    await account.update("events", event_id, recurrenceRule="FREQ=MONTHLY", base=BASE, **times)

    event = await account.pull_row("events", event_id)
    assert event["excludedOccurrenceStarts"] == [event["start"]]


async def test_split_into_the_event_of_another_user_is_not_found(account, teammate):
    event_id = await account.create("events", **SCHEDULE)
    other_id = await teammate.create("events", **SCHEDULE)
    fields = {"recurrenceRule": EARLIER_RULE, "splitIds": [other_id], "base": BASE}

    [rejection] = await account.push(build_update("events", event_id, **fields))

    assert rejection["reason"] == "not_found"


async def test_split_into_the_series_itself_is_invalid(account):
    event_id = await account.create("events", **SCHEDULE)
    fields = {"recurrenceRule": EARLIER_RULE, "splitIds": [event_id], "base": BASE}

    rejections = await account.push(build_update("events", event_id, **fields))

    assert list_invalid_fields(rejections) == ["splitIds"]


async def test_base_in_a_create_is_invalid(account):
    rejections = await account.push(build_create("events", base=BASE))

    assert list_invalid_fields(rejections) == ["base"]


async def test_split_too_far_from_the_start_to_expand_is_invalid(account):
    schedule = SCHEDULE | {"recurrenceRule": "FREQ=DAILY"}
    event_id = await account.create("events", **schedule)
    later_id = await account.create("events", **schedule)
    fields = {"recurrenceRule": "FREQ=DAILY;UNTIL=90000101", "splitIds": [later_id]}

    rejections = await account.push(
        build_update("events", event_id, base=BASE | schedule, **fields)
    )

    assert list_invalid_fields(rejections) == ["recurrenceRule"]


async def test_monthly_series_with_a_distant_end_can_move(account):
    schedule = SCHEDULE | {"recurrenceRule": "FREQ=MONTHLY;UNTIL=45000112"}
    event_id = await account.create("events", **schedule)
    moved_fields = {
        "start": "2027-01-13T09:00:00.000Z",
        "end": "2027-01-13T10:00:00.000Z",
        "recurrenceRule": "FREQ=MONTHLY;BYMONTHDAY=13;UNTIL=45000113",
        "movedDays": 1,
    }

    await account.update("events", event_id, base=BASE | schedule, **moved_fields)

    assert moved_fields.items() <= (await account.pull_row("events", event_id)).items()


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        pytest.param({"splitIds": [str(uuid4())]}, "base", id="split without base"),
        pytest.param({"splitIds": [], "base": BASE}, "splitIds", id="split of no row"),
        pytest.param({"end": "2027-01-12T08:00:00Z", "base": BASE}, "end", id="end before start"),
        pytest.param(
            {"excludedOccurrenceStarts": [], "base": BASE},
            "excludedOccurrenceStarts",
            id="whole list",
        ),
        pytest.param(
            {"occurrenceExclusions": {SCHEDULE["start"]: True}, "base": BASE},
            "occurrenceExclusions",
            id="exclusion without a split",
        ),
        pytest.param({"recurrenceRule": None, "base": BASE}, "recurrenceRule", id="no rule"),
        pytest.param(
            {"base": BASE | {"recurrenceRule": "FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30"}},
            "recurrenceRule",
            id="impossible base rule",
        ),
        pytest.param({"movedDays": -1_000_000, "base": BASE}, "recurrenceRule", id="before year 1"),
    ],
)
async def test_malformed_series_change_is_invalid(account, fields, expected):
    event_id = await account.create("events", **SCHEDULE)

    rejections = await account.push(build_update("events", event_id, **fields))

    assert list_invalid_fields(rejections) == [expected]


@pytest.mark.parametrize(
    ("rule", "day", "moved_days"),
    [
        ("FREQ=WEEKLY;BYDAY=TH;COUNT=6", 14, 0),
        ("FREQ=MONTHLY;BYMONTHDAY=19;COUNT=6", 19, 0),
        ("FREQ=WEEKLY;INTERVAL=3;BYDAY=WE;COUNT=6", 13, 1),
        ("FREQ=MONTHLY;BYMONTHDAY=13;COUNT=6", 13, 1),
    ],
)
async def test_undoing_a_new_rule_restores_the_start_of_a_concurrent_row(
    account, rule, day, moved_days
):
    event_id = await account.create("events", **SCHEDULE)
    later_id = await split_series(account, event_id)
    fields = {
        "start": f"2027-01-{day}T09:00:00.000Z",
        "end": f"2027-01-{day}T10:00:00.000Z",
        "recurrenceRule": rule,
        "movedDays": moved_days,
    }
    await account.update("events", event_id, base=BASE, **fields)

    await account.update("events", event_id, base=BASE | fields, **SCHEDULE)

    assert (await account.pull_row("events", later_id))["start"] == "2027-01-26T09:00:00.000Z"


async def shorten_series(account, event_id):
    await account.update("events", event_id, recurrenceRule=SHORTENED_RULE, base=BASE)


async def undo_shortening(account, event_id):
    await account.update(
        "events", event_id, recurrenceRule=SCHEDULE["recurrenceRule"], base=SHORTENED_BASE
    )


async def test_restoring_a_row_past_the_end_of_its_series_leaves_it_deleted(account):
    event_id = await account.create("events", **SCHEDULE)
    later_id = await split_series(account, event_id)
    await shorten_series(account, event_id)

    await account.update("events", later_id, deletedAt=None)

    assert (await account.pull_row("events", later_id))["deletedAt"] is not None


async def test_undoing_an_earlier_end_keeps_a_deletion_of_the_whole_series(account):
    event_id = await account.create("events", **SCHEDULE)
    later_id = await split_series(account, event_id)
    await shorten_series(account, event_id)
    await account.update("events", event_id, deletedAt=SCHEDULE["start"], base=BASE)

    await undo_shortening(account, event_id)

    assert (await account.pull_row("events", later_id))["deletedAt"] is not None


async def test_undoing_an_earlier_end_after_another_edit_restores_the_period(account):
    event_id = await account.create("events", **SCHEDULE)
    await split_series(account, event_id)
    await shorten_series(account, event_id)
    await account.update("events", event_id, title="New", base=SHORTENED_BASE)

    await undo_shortening(account, event_id)

    assert (await account.pull_row("events", event_id))["recurrenceRule"] == EARLIER_RULE
