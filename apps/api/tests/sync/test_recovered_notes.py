from uuid import uuid4

import pytest
from sqlalchemy import update

from daybranch.models.unsynced.database_epoch import DatabaseEpoch
from daybranch.sync.notes import hash_notes
from tests.support.changes import build_instant, build_update
from tests.support.notes import create_notes_row


@pytest.fixture
async def row(account, session_factory):
    """A task whose notes a restore has reset to "Backup"."""
    row = await create_notes_row(account)
    await row.edit("Backup", base="", minute=1)
    async with session_factory.begin() as session:
        await session.execute(update(DatabaseEpoch).values(id=uuid4()))
    return row


async def recover_notes(row, text, *, minute):
    change = build_update("tasks", row.id, notes=text, updatedAt=build_instant(minutes=minute - 60))
    await row.account.apply(change | {"recovery": {}})


async def is_offered(row, text, *, minute):
    version = {
        "table": "tasks",
        "rowId": row.id,
        "updatedAt": build_instant(minutes=minute - 60),
        "notesHash": hash_notes(text),
    }
    response = await row.account.client.post("/sync/newer-fields", json={"rows": [version]})
    return "notes" not in response.raise_for_status().json()["fieldsByRowId"][row.id]


async def test_recovered_text_replaces_the_backups_without_a_conflict(row):
    await recover_notes(row, "Lost", minute=2)

    assert await row.pull_texts() == ("Lost", [])


async def test_recovered_text_replaces_its_earlier_version_without_a_conflict(row):
    await recover_notes(row, "Draft", minute=2)
    await recover_notes(row, "Lost", minute=3)

    assert await row.pull_texts() == ("Lost", [])


async def test_winning_recovery_keeps_an_edit_that_arrived_after_the_restore(row):
    await row.edit("Tablet", base="Backup", minute=2)

    await recover_notes(row, "Lost", minute=3)

    assert await row.pull_texts() == ("Lost", ["Tablet"])


async def test_losing_recovery_is_kept(row):
    await row.edit("Tablet", base="Backup", minute=3)

    await recover_notes(row, "Lost", minute=2)

    assert await row.pull_texts() == ("Tablet", ["Lost"])


@pytest.mark.parametrize(("text", "expected"), [("Lost", True), ("Backup", False), ("", False)])
async def test_only_a_lost_text_is_offered_after_later_edits(row, text, expected):
    await row.edit("Tab", base="Backup", minute=3)
    await row.edit("Tablet", base="Tab", minute=4)

    assert await is_offered(row, text, minute=2) == expected


async def test_text_that_another_device_has_recovered_is_not_offered(row):
    await row.edit("Tablet", base="Backup", minute=3)
    await recover_notes(row, "Lost", minute=2)

    assert not await is_offered(row, "Lost", minute=2)


async def test_earlier_version_of_a_recovered_text_is_not_offered(row):
    await recover_notes(row, "Lost", minute=3)

    assert not await is_offered(row, "Draft", minute=2)
