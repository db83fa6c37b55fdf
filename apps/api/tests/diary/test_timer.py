"""Each helper builds the changes that the app queues for one action at `minute`."""

from datetime import UTC, datetime, timedelta
from itertools import permutations
from uuid import UUID

import pytest

from daybranch.diary.timer import get_run_entry_id
from daybranch.schemas.base import format_instant
from tests.support.changes import build_delete, build_update
from tests.support.clock import get_time_after

FIRST_MINUTE = get_time_after(days=-5).replace(second=0, microsecond=0)


def format_minute(minute):
    return format_instant(FIRST_MINUTE + timedelta(minutes=minute))


def parse_minute(instant):
    return instant and (datetime.fromisoformat(instant) - FIRST_MINUTE) / timedelta(minutes=1)


def get_entry_id(account, start):
    return str(get_run_entry_id(UUID(account.id), FIRST_MINUTE + timedelta(minutes=start)))


def build_timer_update(account, start, minute, task_id=None, **fields):
    started_at = None if start is None else format_minute(start)
    fields |= {"timerStartedAt": started_at, "timerTaskId": task_id}
    return build_update("users", account.id, **fields, updatedAt=format_minute(minute))


def build_start(account, minute, task_id=None, **fields):
    return [build_timer_update(account, minute, minute, task_id, **fields)]


def build_entry_update(account, start, end, minute, **fields):
    times = {"start": format_minute(start), "end": format_minute(end)}
    entry_id = get_entry_id(account, start)
    return build_update(
        "diaryEntries", entry_id, **times, **fields, updatedAt=format_minute(minute)
    )


def build_stop(account, start, minute):
    entry = build_entry_update(account, start, minute, minute, source="manual", deletedAt=None)
    return [entry, build_timer_update(account, None, minute)]


def build_undo(account, start, minute):
    entry_id = get_entry_id(account, start)
    deletion = build_delete("diaryEntries", entry_id, updatedAt=format_minute(minute))
    return [build_timer_update(account, start, minute), deletion]


async def pull_entries(account):
    entries = (await account.pull_rows("diaryEntries")).values()
    return [entry for entry in entries if entry["deletedAt"] is None]


async def pull_runs(account):
    """Returns (start, end) for each run, with `None` as the end of the current one."""
    entries = await pull_entries(account)
    runs = sorted((parse_minute(entry["start"]), parse_minute(entry["end"])) for entry in entries)
    started_at = (await account.pull_row("users", account.id))["timerStartedAt"]
    return [*runs, (parse_minute(started_at), None)] if started_at else runs


def test_the_entry_id_of_a_run_is_the_one_that_the_app_derives():
    user_id = UUID("11111111-2222-4333-8444-555555555555")

    entry_id = get_run_entry_id(user_id, datetime(2027, 1, 12, 11, tzinfo=UTC))

    assert str(entry_id) == "01a3098e-0780-4333-8444-555555555555"


async def test_a_start_on_an_offline_device_logs_the_running_timer(account):
    task_id = await account.create("tasks")
    await account.apply(*build_start(account, 0, task_id))

    await account.apply(*build_start(account, 180))

    assert await pull_runs(account) == [(0, 180), (180, None)]
    assert [entry["taskId"] for entry in await pull_entries(account)] == [task_id]


async def test_a_replaced_run_copies_the_entry_that_it_continues(account):
    context_id = await account.create("contexts")
    source_id = await account.create("diaryEntries", note="Workshop", contextId=context_id)
    await account.apply(*build_start(account, 0, timerSourceEntryId=source_id))

    await account.apply(*build_start(account, 60))

    entry = await account.pull_row("diaryEntries", get_entry_id(account, 0))
    assert (entry["note"], entry["contextId"]) == ("Workshop", context_id)


async def test_a_run_copies_nothing_from_the_entry_of_another_user(account, teammate):
    source_id = await teammate.create("diaryEntries", note="Private")
    await account.apply(*build_start(account, 0, timerSourceEntryId=source_id))

    await account.apply(*build_start(account, 60))

    assert [entry["note"] for entry in await pull_entries(account)] == [""]


async def test_an_earlier_start_that_arrives_later_ends_at_the_running_timer(account):
    await account.apply(*build_start(account, 180))

    await account.apply(*build_start(account, 0))

    assert await pull_runs(account) == [(0, 180), (180, None)]


async def test_a_late_stop_keeps_a_corrected_entry(account):
    await account.apply(*build_start(account, 0), *build_stop(account, 0, 180))
    await account.apply(build_entry_update(account, 0, 60, 181))

    await account.apply(*build_stop(account, 0, 342))

    assert await pull_runs(account) == [(0, 60)]


async def test_an_earlier_stop_keeps_a_corrected_entry(account):
    await account.apply(*build_start(account, 0), *build_stop(account, 0, 180))
    await account.apply(build_entry_update(account, 0, 120, 181))

    await account.apply(*build_stop(account, 0, 30))

    assert await pull_runs(account) == [(0, 120)]


async def test_a_late_stop_does_not_restore_a_deleted_entry(account):
    await account.apply(*build_start(account, 0), *build_stop(account, 0, 60))
    await account.delete("diaryEntries", get_entry_id(account, 0), updatedAt=format_minute(61))

    await account.apply(*build_stop(account, 0, 120))

    assert await pull_runs(account) == []


async def test_a_late_stop_leaves_the_next_run_running(account):
    await account.apply(*build_start(account, 0), *build_stop(account, 0, 60))
    await account.apply(*build_start(account, 70))

    await account.apply(*build_stop(account, 0, 120))

    assert await pull_runs(account) == [(0, 60), (70, None)]


@pytest.mark.parametrize("device_order", list(permutations(range(3))))
async def test_runs_do_not_depend_on_the_order_of_arrival(account, device_order):
    await account.apply(*build_start(account, 0))
    queues = [
        [*build_stop(account, 0, 90), *build_start(account, 200)],
        [*build_stop(account, 0, 30), *build_start(account, 40), *build_stop(account, 40, 150)],
        [*build_start(account, 100), *build_stop(account, 100, 120)],
    ]

    for device_index in device_order:
        await account.apply(*queues[device_index])

    assert await pull_runs(account) == [(0, 30), (40, 100), (100, 120), (200, None)]


async def test_a_stop_after_an_undo_logs_the_whole_run(account):
    await account.apply(*build_start(account, 0), *build_stop(account, 0, 60))

    await account.apply(*build_undo(account, 0, 60.1), *build_stop(account, 0, 90))

    assert await pull_runs(account) == [(0, 90)]


async def test_undoing_a_second_start_resumes_the_first_run(account):
    [entry, _] = build_stop(account, 0, 60)
    await account.apply(*build_start(account, 0), entry, *build_start(account, 60))

    await account.apply(*build_undo(account, 0, 60.1))

    assert await pull_runs(account) == [(0, None)]


async def test_a_resumed_run_ends_at_the_start_of_another_device(account):
    await account.apply(*build_start(account, 0), *build_start(account, 120))

    await account.apply(*build_stop(account, 0, 60), *build_undo(account, 0, 60.1))

    assert await pull_runs(account) == [(0, 120), (120, None)]


async def test_an_offline_double_tap_logs_nothing(account):
    await account.apply(*build_start(account, 120))

    await account.apply(*build_start(account, 0), build_timer_update(account, None, 0.01))

    assert await pull_runs(account) == [(120, None)]


async def test_a_start_that_is_undone_in_the_next_minute_logs_nothing(account):
    await account.apply(*build_start(account, 0.95), build_timer_update(account, None, 1.05))

    assert await pull_runs(account) == []


async def test_a_replaced_run_of_three_days_is_estimated(account):
    await account.apply(*build_start(account, 0), *build_start(account, 3 * 24 * 60))

    assert [entry["isEstimated"] for entry in await pull_entries(account)] == [True]


async def test_a_start_replaces_a_run_that_starts_in_the_future(account):
    await account.apply(*build_start(account, 6 * 24 * 60))

    await account.apply(*build_start(account, 0))

    assert await pull_runs(account) == [(0, None)]
