import pytest

from daybranch.changes import expansion_budget
from tests.support.changes import END, START, build_create, build_update, list_invalid_fields

SPARSE_RULE = "FREQ=DAILY;BYMONTH=2;BYMONTHDAY=29;BYDAY=MO;UNTIL=20900101"
IMPOSSIBLE_RULE = "FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30"
SCHEDULE = {
    "start": START,
    "end": END,
    "allDay": False,
    "timeZone": "UTC",
    "recurrenceRule": SPARSE_RULE,
    "movedDays": 0,
    "splitIds": [],
}


@pytest.fixture
def small_push_budget(monkeypatch):
    monkeypatch.setattr(expansion_budget, "MAX_PUSH_CPU_SECONDS", 0.001)


@pytest.fixture
async def expensive_move(account):
    event_id = await account.create("events", **SCHEDULE)
    return build_update("events", event_id, movedDays=1, base=SCHEDULE)


@pytest.mark.usefixtures("small_push_budget")
async def test_changes_after_the_one_that_exhausts_the_budget_are_blocked(account, expensive_move):
    create = build_create("tasks")

    rejections = await account.push(expensive_move, create)

    assert rejections == [{"id": create["id"], "rowId": create["rowId"], "reason": "blocked"}]


@pytest.mark.usefixtures("small_push_budget")
async def test_next_push_applies_a_blocked_change(account, expensive_move):
    create = build_create("tasks")
    await account.push(expensive_move, create)

    await account.apply(create)

    assert create["rowId"] in await account.pull_rows("tasks")


@pytest.mark.usefixtures("small_push_budget")
@pytest.mark.parametrize(
    ("table", "fields"), [("events", {}), ("tasks", {"dueDate": "2027-01-12"})]
)
async def test_validating_an_impossible_rule_counts_against_the_budget(account, table, fields):
    creates = [build_create(table, recurrenceRule=IMPOSSIBLE_RULE, **fields) for _ in range(10)]

    reasons = list_invalid_fields(await account.push(*creates))

    assert (reasons[0], reasons[-1]) == ("recurrenceRule", "blocked")


async def test_single_change_over_its_cpu_limit_is_invalid(account, expensive_move, monkeypatch):
    monkeypatch.setattr(expansion_budget, "MAX_CHANGE_CPU_SECONDS", 0.001)

    rejections = await account.push(expensive_move)

    assert list_invalid_fields(rejections) == ["recurrenceRule"]
