from dataclasses import dataclass

import pytest

from daybranch.schemas.rows import MAX_CONFLICTING_NOTES
from daybranch.sync.notes import hash_notes
from tests.support.account import Account
from tests.support.changes import build_instant

NOTES_FIELDS = {"tasks": "notes", "events": "notes", "contacts": "notes", "diaryEntries": "note"}


@dataclass
class NotesRow:
    account: Account
    table: str
    id: str

    async def edit(self, text, *, base, minute):
        """Writes `text` as an edit of `base` that was made in `minute` of the past hour."""
        fields = {NOTES_FIELDS[self.table]: text, "updatedAt": build_instant(minutes=minute - 60)}
        await self.update(**fields, baseNotesHash=None if base is None else hash_notes(base))

    async def update(self, **fields):
        await self.account.update(self.table, self.id, **fields)

    async def pull_texts(self):
        row = await self.account.pull_row(self.table, self.id)
        return row[NOTES_FIELDS[self.table]], row["conflictingNotes"]


@pytest.fixture
def table():
    return "tasks"


@pytest.fixture
async def row(account, table):
    return NotesRow(account, table, await account.create(table, updatedAt=build_instant(days=-1)))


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


async def test_edits_without_a_base_do_not_conflict_in_order(row):
    await row.edit("Phone", base=None, minute=1)
    await row.edit("Laptop", base=None, minute=2)

    assert await row.pull_texts() == ("Laptop", [])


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
