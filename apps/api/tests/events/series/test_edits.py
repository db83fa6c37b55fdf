import pytest

from tests.support.changes import build_instant
from tests.support.series import WEDNESDAYS, build_times, create_series, list_occurrences


async def test_time_of_day_days_and_end_merge_separately(account):
    phone, laptop = await create_series(account)
    await phone.update(**WEDNESDAYS)

    await laptop.update(
        **build_times("01-12", hour=14), recurrenceRule="FREQ=WEEKLY;BYDAY=TU;COUNT=2"
    )

    assert await list_occurrences(account) == ["01-13 14:00 Standup", "01-20 14:00 Standup"]


async def test_older_edit_of_the_same_field_group_loses(account):
    phone, laptop = await create_series(account)
    await phone.update(**build_times("01-12", hour=11))

    await laptop.update(**build_times("01-12", hour=14), updatedAt=build_instant(minutes=-1))

    assert (await list_occurrences(account))[0] == "01-12 11:00 Standup"


async def test_concurrent_occurrence_inherits_a_new_time_of_day(account):
    phone, laptop = await create_series(account)
    occurrence = await phone.split_occurrence("01-19")
    await occurrence.update(title="Demo")

    await laptop.update(**build_times("01-12", hour=14))

    assert (await list_occurrences(account))[1] == "01-19 14:00 Demo"


async def test_concurrent_occurrence_keeps_its_own_start(account):
    phone, laptop = await create_series(account)
    occurrence = await phone.split_occurrence("01-19")
    await occurrence.update(**build_times("01-19", hour=11))

    await laptop.update(**WEDNESDAYS)

    assert (await list_occurrences(account))[1] == "01-19 11:00 Standup"


async def test_value_inherited_from_a_narrower_edit_wins(account):
    phone, laptop = await create_series(account)
    later_row = await phone.split_following("01-26", count=2)
    await later_row.update(title="Demo")
    await later_row.split_occurrence("02-02")

    await laptop.update(title="Review")

    assert (await list_occurrences(account))[-1] == "02-02 09:00 Demo"


async def test_deletion_applies_to_concurrent_rows(account):
    phone, laptop = await create_series(account)
    await phone.split_occurrence("01-19")
    await phone.split_following("01-26", count=2)

    await laptop.update(deletedAt=build_instant())

    assert await list_occurrences(account) == []


@pytest.mark.parametrize("count", [1, 3, 6])
async def test_new_end_applies_across_concurrent_rows(account, count):
    phone, laptop = await create_series(account)
    await phone.split_following("01-26", count=2)

    await laptop.update(recurrenceRule=f"FREQ=WEEKLY;BYDAY=TU;COUNT={count}")

    assert len(await list_occurrences(account)) == count
