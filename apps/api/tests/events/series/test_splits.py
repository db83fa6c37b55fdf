from tests.support.changes import build_instant
from tests.support.series import TUESDAYS, WEDNESDAYS, build_times, create_series, list_occurrences

RESTORE_19_JANUARY = {"occurrenceExclusions": {build_times("01-19")["start"]: False}}


async def list_days(account):
    return [occurrence[:5] for occurrence in await list_occurrences(account)]


async def test_split_row_copies_the_current_values_of_the_series(account):
    phone, laptop = await create_series(account)
    await phone.update(title="Review")

    await laptop.split_occurrence("01-19")

    assert (await list_occurrences(account))[1] == "01-19 09:00 Review"


async def test_occurrence_is_split_from_the_concurrent_row_that_contains_it(account):
    phone, laptop = await create_series(account)
    await phone.split_following("01-19", count=3)

    occurrence = await laptop.split_occurrence("01-26")
    await account.delete("events", occurrence.id)

    assert await list_days(account) == ["01-12", "01-19", "02-02"]


async def test_following_occurrences_are_split_from_a_moved_series(account):
    phone, laptop = await create_series(account)
    await phone.update(**WEDNESDAYS)

    later_row = await laptop.split_following("01-26", count=2)
    await later_row.update(deletedAt=build_instant())

    assert await list_days(account) == ["01-13", "01-20"]


async def test_occurrence_that_a_new_rule_omits_keeps_its_date(account):
    phone, laptop = await create_series(account)
    await phone.update(recurrenceRule="FREQ=DAILY;COUNT=2")

    await laptop.split_occurrence("01-26")

    assert await list_days(account) == ["01-12", "01-13", "01-26"]


async def test_two_splits_at_one_date_share_a_row(account):
    phone, laptop = await create_series(account)
    phone_row = await phone.split_following("02-02", count=1)
    await phone_row.update(title="Demo")

    laptop_row = await laptop.split_following("02-02", count=1)
    await laptop_row.update(location="Lyon")

    assert (await list_occurrences(account))[3:] == ["02-02 09:00 Demo Lyon"]


async def test_undo_of_a_split_restores_the_occurrence_in_a_moved_series(account):
    phone, laptop = await create_series(account)
    occurrence = await phone.split_occurrence("01-19")
    await laptop.update(**WEDNESDAYS)

    await phone.undo_split(occurrence, **RESTORE_19_JANUARY)

    assert await list_days(account) == ["01-13", "01-20", "01-27", "02-03"]


async def test_undo_of_a_split_keeps_a_concurrent_deletion(account):
    phone, laptop = await create_series(account)
    later_row = await phone.split_following("01-19", count=3)
    occurrence = await laptop.split_occurrence("01-26")
    await account.delete("events", occurrence.id)

    await phone.undo_split(later_row, recurrenceRule=TUESDAYS["recurrenceRule"])

    assert await list_days(account) == ["01-12", "01-19", "02-02"]


async def test_undo_of_a_split_promotes_its_alias(account):
    phone, laptop = await create_series(account)
    phone_row = await phone.split_occurrence("01-19")
    laptop_row = await laptop.split_occurrence("01-19")
    await laptop_row.update(title="Demo")

    await phone.undo_split(phone_row, **RESTORE_19_JANUARY)

    assert (await list_occurrences(account))[1:3] == ["01-19 09:00 Demo", "01-26 09:00 Standup"]
