from dataclasses import dataclass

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


async def create_notes_row(account, table="tasks"):
    return NotesRow(account, table, await account.create(table, updatedAt=build_instant(days=-1)))
