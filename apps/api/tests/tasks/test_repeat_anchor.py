import pytest

from tests.support.changes import END, START, build_anchor, build_create, list_invalid_fields


async def test_anchor_is_pulled_with_utc_instants(account):
    anchor = build_anchor(reminderAt="2027-01-12T10:00:00+01:00")

    task_id = await account.create("tasks", repeatAnchor=anchor)

    task = await account.pull_row("tasks", task_id)
    assert task["repeatAnchor"] == build_anchor(reminderAt=START)


@pytest.mark.parametrize(
    "anchor",
    [
        {"dueDate": "2027-01-12"},
        build_anchor(scheduledStart=START),
        build_anchor(scheduledStart=END, scheduledEnd=START),
    ],
)
async def test_malformed_anchor_is_invalid(account, anchor):
    rejections = await account.push(build_create("tasks", repeatAnchor=anchor))

    assert list_invalid_fields(rejections) == ["repeatAnchor"]
