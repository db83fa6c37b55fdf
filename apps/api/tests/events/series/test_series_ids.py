"""`DeviceRow` sends no `seriesId`, like release 1.0.0, so the server must derive each one."""

from tests.support.series import create_series


async def test_split_rows_get_the_id_of_their_series(account):
    phone, _ = await create_series(account)
    later_row = await phone.split_following("01-26", count=2)
    await later_row.split_occurrence("02-02")

    events = (await account.pull_rows("events")).values()

    assert [event["seriesId"] for event in events] == [phone.id] * 3


async def test_occurrence_that_is_given_a_rule_starts_a_series(account):
    phone, _ = await create_series(account)
    occurrence = await phone.split_occurrence("01-19")

    await occurrence.update(recurrenceRule="FREQ=DAILY")

    assert (await account.pull_row("events", occurrence.id))["seriesId"] == occurrence.id


async def test_event_without_a_rule_has_no_series(account):
    event_id = await account.create("events")

    assert (await account.pull_row("events", event_id))["seriesId"] is None
