from datetime import date

import pytest
from hypothesis import given, settings, strategies

from daybranch.core.recurrence import has_occurrence, parse_rule
from tests.support.changes import build_create, build_update, list_invalid_fields

MONDAY = date(2027, 1, 11)


@pytest.mark.parametrize(
    "rule",
    [
        "FREQ=DAILY",
        "FREQ=DAILY;UNTIL=20270111",
        "FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,FR;WKST=SU;UNTIL=20270301T120000Z",
        "FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1",
        "FREQ=MONTHLY;BYMONTHDAY=-1;COUNT=12",
        "FREQ=MONTHLY;BYDAY=-1FR",
        "FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=29;BYDAY=MO",
        "FREQ=YEARLY;BYWEEKNO=53;BYDAY=MO;BYHOUR=9",
    ],
)
def test_possible_rule_has_an_occurrence(rule):
    assert has_occurrence(rule, MONDAY)


@pytest.mark.parametrize(
    "rule",
    [
        "FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30",
        "FREQ=WEEKLY;BYMONTH=2;BYMONTHDAY=30;UNTIL=20280101",
        "FREQ=DAILY;INTERVAL=7;BYDAY=TU",
        "FREQ=WEEKLY;BYDAY=MO;BYSETPOS=2",
        "FREQ=MONTHLY;INTERVAL=12;BYMONTH=6",
        "FREQ=MONTHLY;BYDAY=20MO",
        "FREQ=YEARLY;BYMONTH=4;BYMONTHDAY=31",
        "FREQ=DAILY;UNTIL=20261231",
    ],
)
def test_impossible_rule_has_no_occurrence(rule):
    assert not has_occurrence(rule, MONDAY)


@pytest.mark.parametrize(
    "rule",
    [
        "",
        "INTERVAL=2",
        "RRULE:FREQ=DAILY",
        "FREQ=HOURLY",
        "FREQ=DAILY;BYSETPOS=2",
        "FREQ=WEEKLY;BYSETPOS=1,2,3,4,5,6,7,8,9,10,11",
        "FREQ=DAILY;BYHOUR=9,17",
        "FREQ=DAILY;FREQ=WEEKLY",
        "FREQ=DAILY;INTERVAL=0",
        "FREQ=DAILY;COUNT=0",
        "FREQ=DAILY;COUNT=2;UNTIL=20280101",
        "FREQ=WEEKLY;BYDAY=XX",
        "FREQ=MONTHLY;BYMONTHDAY=32",
    ],
)
def test_malformed_or_more_than_daily_rule_is_rejected(rule):
    with pytest.raises(ValueError, match="recurrence rule"):
        parse_rule(rule)


@settings(derandomize=True, deadline=None)
@given(strategies.dates(date(1000, 1, 1), date(9998, 12, 31)))
def test_rule_that_describes_its_start_date_has_an_occurrence(start_date):
    weekday = ["MO", "TU", "WE", "TH", "FR", "SA", "SU"][start_date.weekday()]
    day_filter = f"BYMONTH={start_date.month};BYMONTHDAY={start_date.day};BYDAY={weekday}"

    assert has_occurrence(f"FREQ=YEARLY;INTERVAL=99;{day_filter}", start_date)


@pytest.mark.parametrize("table", ["tasks", "events"])
@pytest.mark.parametrize(
    "rule", ["FREQ=MINUTELY", "FREQ=DAILY;UNTIL=20271301", "FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30"]
)
async def test_push_rejects_an_unusable_rule(account, table, rule):
    rejections = await account.push(build_create(table, recurrenceRule=rule))

    assert list_invalid_fields(rejections) == ["recurrenceRule"]


async def test_move_that_makes_a_rule_impossible_is_rejected(account):
    task_id = await account.create(
        "tasks", dueDate="2027-01-15", recurrenceRule="FREQ=YEARLY;BYMONTH=2"
    )

    rejections = await account.push(build_update("tasks", task_id, dueDate="2027-01-30"))

    assert list_invalid_fields(rejections) == ["recurrenceRule"]


async def test_task_can_be_postponed_past_the_end_of_its_rule(account):
    task_id = await account.create(
        "tasks", dueDate="2027-01-15", recurrenceRule="FREQ=DAILY;UNTIL=20270115"
    )

    assert await account.push(build_update("tasks", task_id, dueDate="2027-02-01")) == []


async def test_rule_is_checked_in_the_time_zone_of_the_row(account):
    # START is a Tuesday in UTC and still a Monday in Honolulu.
    change = build_create(
        "events", timeZone="Pacific/Honolulu", recurrenceRule="FREQ=DAILY;INTERVAL=7;BYDAY=MO"
    )

    assert await account.push(change) == []


async def test_repeating_task_cannot_be_assigned(account, teammate):
    task_id = await account.create("tasks", recurrenceRule="FREQ=DAILY")

    rejections = await account.push(build_update("tasks", task_id, assigneeId=teammate.id))

    assert list_invalid_fields(rejections) == ["assigneeId"]


async def test_two_devices_completing_one_occurrence_advance_it_once(account):
    task_id = await account.create("tasks", dueDate="2027-01-12", recurrenceRule="FREQ=DAILY")

    for _ in range(2):
        await account.update("tasks", task_id, dueDate="2027-01-13", percentDone=0)

    assert (await account.pull_row("tasks", task_id))["dueDate"] == "2027-01-13"
