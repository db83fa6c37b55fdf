"""The steps of the example in docs/repeating-events.md."""

from datetime import date

from daybranch.models.event import Event
from tests.support.series import WEDNESDAYS, create_series, list_occurrences

OCCURRENCES_AFTER_STEP_4 = [
    "01-13 09:00 Standup Paris",
    "01-20 09:00 Standup Paris",
    "01-27 09:00 Standup Lyon",
    "02-03 09:00 Demo Lyon Slides",
]


async def run_steps(account, step_count):
    """Runs the first `step_count` steps, and returns the ids of the rows A to D that exist."""
    phone, laptop = await create_series(account)
    rows = {"A": phone, "B": await phone.split_following("01-26", count=2)}
    await rows["B"].update(location="Lyon")
    if step_count >= 2:
        await laptop.update(**WEDNESDAYS, location="Paris")
    if step_count >= 3:
        rows["C"] = await rows["B"].split_occurrence("02-02")
        await rows["C"].update(title="Demo")
    if step_count >= 4:
        rows["D"] = await laptop.split_occurrence("02-03")
        await rows["D"].update(notes="Slides")
    if step_count >= 5:
        await laptop.update(recurrenceRule="FREQ=WEEKLY;BYDAY=WE;UNTIL=20270113")
    if step_count >= 6:
        await laptop.update(recurrenceRule=WEDNESDAYS["recurrenceRule"])
    return {name: row.id for name, row in rows.items()}


async def load_event(session_factory, event_id):
    async with session_factory() as session:
        return await session.get_one(Event, event_id)


async def test_concurrent_row_inherits_the_move_and_keeps_its_own_location(account):
    await run_steps(account, 2)

    assert await list_occurrences(account) == [
        "01-13 09:00 Standup Paris",
        "01-20 09:00 Standup Paris",
        "01-27 09:00 Standup Lyon",
        "02-03 09:00 Standup Lyon",
    ]


async def test_split_date_is_translated_by_the_moved_days(account, session_factory):
    row_ids = await run_steps(account, 3)

    event = await load_event(session_factory, row_ids["C"])
    assert (event.original_date, event.start.date()) == (date(2027, 2, 2), date(2027, 2, 3))


async def test_change_to_an_alias_is_applied_to_its_target(account):
    await run_steps(account, 4)

    assert await list_occurrences(account) == OCCURRENCES_AFTER_STEP_4


async def test_earlier_end_keeps_the_period_of_the_shortened_row(account, session_factory):
    row_ids = await run_steps(account, 5)

    assert (await load_event(session_factory, row_ids["A"])).period_end_date == date(2027, 1, 26)


async def test_earlier_end_removes_later_repeating_rows_only(account):
    await run_steps(account, 5)

    assert await list_occurrences(account) == [
        "01-13 09:00 Standup Paris",
        "02-03 09:00 Demo Lyon Slides",
    ]


async def test_undo_of_the_earlier_end_restores_every_occurrence(account):
    await run_steps(account, 6)

    assert await list_occurrences(account) == OCCURRENCES_AFTER_STEP_4
