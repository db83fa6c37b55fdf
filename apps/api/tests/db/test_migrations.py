import asyncio
from pathlib import Path
from unittest.mock import patch
from uuid import UUID

import asyncpg
import pytest
from alembic import command
from httpx import ASGITransport, AsyncClient

from daybranch.auth.sessions import create_auth_session
from daybranch.core.clock import get_current_time
from daybranch.core.settings import Settings
from daybranch.main import create_app
from dev.databases import build_alembic_config, create_temporary_database, migrate_database
from dev.server import LOG_RENDERER
from tests.support.account import Account
from tests.support.auth import EMAIL
from tests.support.mailer import RecordingMailer

ROWS_AT_0004 = (Path(__file__).parents[1] / "support" / "rows_at_0004.sql").read_text()
DIARY_AT_0004 = (Path(__file__).parents[1] / "support" / "diary_at_0004.sql").read_text()
USER_ID = "00000000-0000-4000-8000-000000000001"
TASK_ID = "00000000-0000-4000-8000-000000000002"
EVENT_ID = "00000000-0000-4000-8000-000000000003"


@pytest.fixture
async def upgraded_database_url():
    """A database that was filled at revision 0004 and then upgraded to the head revision."""
    async with create_temporary_database(revision="0004") as database_url:
        connection = await asyncpg.connect(database_url)
        await connection.execute(ROWS_AT_0004 + DIARY_AT_0004)
        await connection.close()
        await migrate_database(database_url)
        yield database_url


@pytest.fixture
async def upgraded_account(upgraded_database_url, settings):
    upgraded_settings = Settings(**dict(settings) | {"database_url": upgraded_database_url})
    app = create_app(upgraded_settings, RecordingMailer(), LOG_RENDERER)
    secret_key = settings.secret_key.get_secret_value()
    with patch("daybranch.main.SCHEDULED_JOBS", []):
        async with app.router.lifespan_context(app):
            async with app.state.session_factory.begin() as session:
                token = create_auth_session(
                    session, UUID(USER_ID), secret_key=secret_key, now=get_current_time()
                )
            headers = {"Authorization": f"Bearer {token}"}
            client = AsyncClient(
                transport=ASGITransport(app), base_url="http://api", headers=headers
            )
            yield Account(USER_ID, EMAIL, token, client)


async def test_migrations_match_the_models(database_url):
    await asyncio.to_thread(command.check, build_alembic_config(database_url))


async def test_migrations_can_be_reverted_and_applied_again():
    async with create_temporary_database() as database_url:
        await asyncio.to_thread(command.downgrade, build_alembic_config(database_url), "base")

        await migrate_database(database_url)


async def test_downgrade_removes_the_index_entries_of_subscriptions(upgraded_database_url):
    connection = await asyncpg.connect(upgraded_database_url)
    await connection.execute("UPDATE sync_index SET table_name = 'calendarSubscriptions'")

    await asyncio.to_thread(command.downgrade, build_alembic_config(upgraded_database_url), "0008")

    entry_count = await connection.fetchval("SELECT count(*) FROM sync_index")
    await connection.close()
    assert entry_count == 0


async def test_upgrade_keeps_the_rows_of_a_populated_database(upgraded_account):
    rows = (await upgraded_account.pull())["rows"]

    [user], [task], [event] = rows["users"], rows["tasks"], rows["events"]
    expected_user = {"id": USER_ID, "email": EMAIL, "displayName": "Ana", "theme": "dark"}
    expected_task = {"id": TASK_ID, "dueDate": "2027-02-01", "recurrenceRule": "FREQ=MONTHLY"}
    assert user.items() >= expected_user.items()
    assert task.items() >= expected_task.items()
    assert event == {
        "id": EVENT_ID,
        "ownerId": USER_ID,
        "updatedAt": "2025-01-02T00:00:00.000Z",
        "deletedAt": None,
        "title": "Standup",
        "start": "2027-01-12T09:00:00.000Z",
        "end": "2027-01-12T10:00:00.000Z",
        "allDay": False,
        "contextId": None,
        "contactId": None,
        "taskId": TASK_ID,
        "subscriptionId": None,
        "isFree": False,
        "location": "Lyon",
        "notes": "Agenda",
        "conflictingNotes": [],
        "recurrenceRule": "FREQ=WEEKLY;BYDAY=TU;COUNT=6",
        "timeZone": "Europe/Berlin",
        "excludedOccurrenceStarts": ["2027-01-19T09:00:00.000Z", "2027-02-02T09:00:00.000Z"],
        "reminderAt": None,
        "reminderMinutesBefore": 10,
        "seriesId": EVENT_ID,
        "movedDays": 0,
        "splitIds": [],
    }


async def test_upgrade_marks_the_completion_entries_whose_times_are_unedited(upgraded_account):
    entries = (await upgraded_account.pull_rows("diaryEntries")).values()

    assert [entry["note"] for entry in entries if entry["isEstimated"]] == ["completed"]


async def test_upgrade_gives_an_entry_the_context_of_its_deleted_task(upgraded_account):
    entries = (await upgraded_account.pull_rows("diaryEntries")).values()

    assert [entry["note"] for entry in entries if entry["contextId"]] == ["unlinked"]


async def test_upgrade_publishes_the_entries_that_it_changes(upgraded_account):
    cursor_before_upgrade = "2025-01-04T00:00:00.000000Z"

    entries = await upgraded_account.pull_rows("diaryEntries", cursor_before_upgrade)

    assert {entry["note"] for entry in entries.values()} == {"completed", "unlinked"}


async def test_upgrade_counts_the_stored_rows_toward_the_limit(upgraded_account):
    rows = (await upgraded_account.pull())["rows"]

    plan = (await upgraded_account.client.get("/billing/plan")).json()

    assert plan["rowCount"] == sum(len(rows[table]) for table in rows.keys() - {"users"})
