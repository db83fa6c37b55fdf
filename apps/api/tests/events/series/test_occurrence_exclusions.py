from itertools import permutations

import pytest

from daybranch.schemas.events import MAX_EXCLUDED_OCCURRENCES
from tests.support.changes import build_create, build_instant, build_update, list_invalid_fields

WEDNESDAY = "2027-01-13T09:00:00.000Z"
THURSDAY = "2027-01-14T09:00:00.000Z"
FRIDAY = "2027-01-15T09:00:00.000Z"


async def create_series(account, **fields):
    return await account.create(
        "events", recurrenceRule="FREQ=DAILY", updatedAt=build_instant(days=-10), **fields
    )


def build_patch(start, *, is_excluded=True):
    return {"occurrenceExclusions": {start: is_excluded}}


def build_list(*starts):
    return {"excludedOccurrenceStarts": list(starts)}


@pytest.mark.parametrize(
    ("payloads", "expected"),
    [
        pytest.param(
            [build_patch(WEDNESDAY), build_patch(THURSDAY)],
            [WEDNESDAY, THURSDAY],
            id="different occurrences",
        ),
        pytest.param(
            [build_patch(FRIDAY), build_patch(THURSDAY), build_patch(FRIDAY, is_excluded=False)],
            [THURSDAY],
            id="undo of one occurrence",
        ),
        pytest.param([build_list(WEDNESDAY), build_list(FRIDAY)], [FRIDAY], id="whole lists"),
        pytest.param(
            [build_patch(WEDNESDAY), build_list(THURSDAY), build_patch(FRIDAY)],
            [THURSDAY, FRIDAY],
            id="whole list between patches",
        ),
        pytest.param(
            [build_list(THURSDAY, FRIDAY), build_patch(FRIDAY, is_excluded=False)],
            [THURSDAY],
            id="restore after a whole list",
        ),
    ],
)
async def test_exclusions_converge_in_any_arrival_order(account, payloads, expected):
    stamped_payloads = [
        payload | {"updatedAt": build_instant(days=-1, minutes=index)}
        for index, payload in enumerate(payloads)
    ]
    for arrivals in permutations(stamped_payloads):
        event_id = await create_series(account)

        for payload in arrivals:
            await account.update("events", event_id, **payload)

        event = await account.pull_row("events", event_id)
        assert sorted(event["excludedOccurrenceStarts"]) == expected, arrivals


async def test_patch_reaches_the_next_pull(account):
    event_id = await create_series(account)
    cursor = await account.pull_cursor()

    await account.update("events", event_id, **build_patch(FRIDAY))

    events = await account.pull_rows("events", cursor)
    assert events[event_id]["excludedOccurrenceStarts"] == [FRIDAY]


async def test_patch_applies_to_an_event_created_in_the_same_batch(account):
    create = build_create("events", recurrenceRule="FREQ=DAILY")

    await account.apply(create, build_update("events", create["rowId"], **build_patch(FRIDAY)))

    event = await account.pull_row("events", create["rowId"])
    assert event["excludedOccurrenceStarts"] == [FRIDAY]


async def test_patch_in_a_create_is_invalid(account):
    rejections = await account.push(build_create("events", **build_patch(FRIDAY)))

    assert list_invalid_fields(rejections) == ["occurrenceExclusions"]


async def test_patch_past_the_list_limit_is_invalid(account):
    starts = [build_instant(days=index) for index in range(MAX_EXCLUDED_OCCURRENCES)]
    event_id = await create_series(account, **build_list(*starts))

    rejections = await account.push(build_update("events", event_id, **build_patch(FRIDAY)))

    assert list_invalid_fields(rejections) == ["excludedOccurrenceStarts"]
