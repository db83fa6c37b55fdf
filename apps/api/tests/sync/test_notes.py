import pytest

from daybranch.schemas.base import MAX_NOTES_LENGTH
from daybranch.schemas.rows import MAX_CONFLICTING_NOTES
from daybranch.sync.notes import hash_notes
from tests.support.auth import sign_in
from tests.support.changes import build_update, list_invalid_fields
from tests.support.notes import NOTES_FIELDS, create_notes_row


async def switch_session(account):
    token = (await sign_in(account.client)).json()["token"]
    account.client.headers["Authorization"] = f"Bearer {token}"


@pytest.fixture
def table():
    return "tasks"


@pytest.fixture
async def row(account, table):
    return await create_notes_row(account, table)


@pytest.fixture
async def conflicted_row(row):
    await row.edit("Phone", base="", minute=1)
    await row.edit("Laptop", base="", minute=2)
    return row


@pytest.mark.parametrize("table", NOTES_FIELDS)
async def test_overwritten_text_is_kept(conflicted_row):
    assert await conflicted_row.pull_texts() == ("Laptop", ["Phone"])


@pytest.mark.parametrize("table", NOTES_FIELDS)
async def test_earlier_text_that_arrives_last_is_kept(row):
    await row.edit("Laptop", base="", minute=2)
    await row.edit("Phone", base="", minute=1)

    assert await row.pull_texts() == ("Laptop", ["Phone"])


async def test_sequential_edits_do_not_conflict(row):
    await row.edit("März 🌱", base="", minute=1)
    await row.edit("April", base="März 🌱", minute=2)

    assert await row.pull_texts() == ("April", [])


@pytest.mark.parametrize(
    ("earlier_text", "later_text"), [("Same", "Same"), ("Milk", "Milk\nEggs"), ("", "Milk")]
)
async def test_text_that_the_winner_contains_is_not_kept(row, earlier_text, later_text):
    await row.edit(earlier_text, base="Old", minute=1)
    await row.edit(later_text, base="Old", minute=2)

    assert await row.pull_texts() == (later_text, [])


async def test_part_of_a_line_of_the_winner_is_kept(row):
    await row.edit("Buy 2", base="", minute=1)
    await row.edit("Buy 20", base="", minute=2)

    assert await row.pull_texts() == ("Buy 20", ["Buy 2"])


async def test_only_the_last_of_several_losing_saves_is_kept(row):
    await row.edit("Laptop", base="", minute=3)
    await row.edit("Phne", base="", minute=1)
    await row.edit("Phone", base="Phne", minute=2)

    assert await row.pull_texts() == ("Laptop", ["Phone"])


async def test_device_that_types_on_wins_and_the_other_text_is_kept(conflicted_row):
    await conflicted_row.edit("Phone call", base="Phone", minute=3)

    assert await conflicted_row.pull_texts() == ("Phone call", ["Laptop"])


async def test_later_edit_of_the_winner_keeps_the_conflict(conflicted_row):
    await conflicted_row.edit("Laptop bag", base="Laptop", minute=3)

    assert await conflicted_row.pull_texts() == ("Laptop bag", ["Phone"])


async def test_dismissal_keeps_a_text_that_the_device_has_not_seen(conflicted_row):
    await conflicted_row.edit("Tablet", base="", minute=0)

    await conflicted_row.update(dismissedNotesHash=hash_notes("Phone"))

    assert await conflicted_row.pull_texts() == ("Laptop", ["Tablet"])


async def test_sent_texts_are_added_to_the_stored_ones(conflicted_row):
    await conflicted_row.update(conflictingNotes=["Tablet"])

    assert await conflicted_row.pull_texts() == ("Laptop", ["Phone", "Tablet"])


async def test_edits_of_one_session_without_a_base_do_not_conflict(row):
    await row.edit("Phone", base=None, minute=1)
    await row.edit("Laptop", base=None, minute=2)

    assert await row.pull_texts() == ("Laptop", [])


@pytest.mark.parametrize("table", NOTES_FIELDS)
async def test_winner_without_a_base_keeps_the_text_of_another_session(row):
    await row.edit("Laptop", base=None, minute=1)
    await switch_session(row.account)

    await row.edit("Phne", base=None, minute=2)
    await row.edit("Phone", base=None, minute=3)

    assert await row.pull_texts() == ("Phone", ["Laptop"])


async def test_winner_without_a_base_may_continue_the_text_of_another_session(row):
    await row.edit("Call", base="", minute=1)
    await switch_session(row.account)

    await row.edit("Call Marta", base=None, minute=2)

    assert await row.pull_texts() == ("Call Marta", [])


async def test_assignee_does_not_receive_conflicting_texts(conflicted_row, teammate):
    await conflicted_row.update(assigneeId=teammate.id)

    assert (await teammate.pull_row("tasks", conflicted_row.id))["conflictingNotes"] == []


async def test_last_losing_save_without_a_base_is_kept(row):
    await row.edit("Laptop", base="", minute=3)
    await row.edit("Pho", base=None, minute=1)
    await row.edit("Phone", base=None, minute=2)

    assert await row.pull_texts() == ("Laptop", ["Phone"])


async def test_number_of_kept_texts_is_bounded(row):
    for minute in range(MAX_CONFLICTING_NOTES + 2):
        await row.edit(f"Device {minute}", base="", minute=minute)

    _, conflicting_notes = await row.pull_texts()

    assert len(conflicting_notes) == MAX_CONFLICTING_NOTES


async def test_texts_past_the_limit_are_joined(row):
    texts = [f"Device {minute}" for minute in range(MAX_CONFLICTING_NOTES + 3)]
    for minute, text in enumerate(texts):
        await row.edit(text, base="", minute=minute)

    notes, conflicting_notes = await row.pull_texts()

    assert "\n\n".join([*conflicting_notes, notes]) == "\n\n".join(texts)


async def test_edit_is_rejected_if_the_kept_texts_are_too_long_to_join(row):
    await row.edit("Laptop", base="", minute=1)
    long_texts = [str(index) * MAX_NOTES_LENGTH for index in range(MAX_CONFLICTING_NOTES)]
    await row.update(conflictingNotes=long_texts)

    change = build_update("tasks", row.id, notes="Phone", baseNotesHash=hash_notes(""))

    assert list_invalid_fields(await row.account.push(change)) == ["notes"]
