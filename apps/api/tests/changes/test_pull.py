import asyncio
from datetime import timedelta
from unittest.mock import patch
from uuid import UUID

import pytest
from sqlalchemy import update

from daybranch.changes import pull
from daybranch.changes.pull import PAGE_TEXT_BYTES
from daybranch.changes.write_context import begin_write
from daybranch.core.clock import get_current_time
from daybranch.models.task import Task
from daybranch.models.unsynced.sync_index_entry import SyncIndexEntry
from daybranch.schemas.sync import PullResponse, TableName
from tests.support.changes import END, START, build_create, build_instant
from tests.support.responses import get_error


async def test_first_pull_contains_every_table_and_only_the_caller(account, create_account):
    await create_account()

    rows = (await account.pull())["rows"]

    assert rows.keys() == set(TableName)
    assert [user["id"] for user in rows["users"]] == [account.id]


async def test_rendered_page_equals_the_serialization_of_its_schema(account):
    task_id = await account.create("tasks", title='"Größe" \\ 🌳', dueDate="2027-01-15")
    await account.create("events", excludedOccurrenceStarts=[END, START])
    await account.create("events")
    await account.create("contacts", phones=["+49 30 1234"])
    await account.create("contexts")
    await account.create("diaryEntries", taskId=task_id)
    await account.create("comments", taskId=task_id)
    await account.client.post("/teams", json={"name": "Studio"})

    page = await account.pull()

    assert page == PullResponse.model_validate(page).model_dump(mode="json")


async def test_instants_are_returned_in_utc_with_milliseconds(account):
    event_id = await account.create("events", start="2027-01-12T10:00:00+01:00")

    assert (await account.pull_row("events", event_id))["start"] == "2027-01-12T09:00:00.000Z"


async def test_each_event_has_its_own_excluded_occurrences(account):
    first_id = await account.create("events", excludedOccurrenceStarts=[END, START])
    second_id = await account.create("events")

    events = await account.pull_rows("events")

    assert events[first_id]["excludedOccurrenceStarts"] == [END, START]
    assert events[second_id]["excludedOccurrenceStarts"] == []


async def test_due_date_does_not_shift_for_a_user_west_of_utc(create_account):
    account = await create_account(time_zone="America/Los_Angeles")
    task_id = await account.create("tasks", dueDate="2027-01-15")

    assert (await account.pull_row("tasks", task_id))["dueDate"] == "2027-01-15"


async def test_pull_with_nothing_new_keeps_the_cursor(account):
    cursor = await account.pull_cursor()

    page = await account.pull(cursor)

    assert page["cursor"] == cursor
    assert not any(page["rows"].values())


async def test_pull_includes_an_offline_edit_with_an_old_timestamp(account):
    await account.create("tasks")
    cursor = await account.pull_cursor()

    task_id = await account.create("tasks", updatedAt=build_instant(days=-3))

    assert (await account.pull_rows("tasks", cursor)).keys() == {task_id}


async def test_pages_cover_each_row_once_and_count_down(account, monkeypatch):
    monkeypatch.setattr("daybranch.changes.pull.PAGE_SIZE", 2)
    cursor = await account.pull_cursor()
    changes = [build_create("tasks") for _ in range(6)]
    await account.apply(*changes)

    pages = await account.pull_pages(cursor)

    pulled_ids = [task["id"] for page in pages for task in page["rows"]["tasks"]]
    assert sorted(pulled_ids) == sorted(change["rowId"] for change in changes)
    assert [page["remainingCount"] for page in pages] == [4, 2, 0]


@pytest.mark.parametrize(
    ("table", "fields"),
    [("tasks", {"notes": "語" * 20_000}), ("contacts", {"phones": ["語" * 320] * 50})],
)
async def test_large_rows_are_split_into_pages_of_bounded_size(account, table, fields):
    await account.apply(*(build_create(table, **fields) for _ in range(30)))

    first_page = await account.client.get("/sync")

    assert len(first_page.content) < 1.1 * PAGE_TEXT_BYTES
    assert len(await account.pull_rows(table)) == 30


async def test_pulls_during_concurrent_pushes_miss_no_row(account):
    pushes = asyncio.gather(*(account.create("contacts") for _ in range(20)))
    pulled_ids, cursor, is_last_pull = set(), None, False

    while not is_last_pull:
        is_last_pull = pushes.done()
        page = await account.pull(cursor)
        pulled_ids |= {contact["id"] for contact in page["rows"]["contacts"]}
        cursor = page["cursor"]

    assert pulled_ids == set(await pushes)


async def test_row_edited_while_its_page_is_read_follows_on_the_next_page(account):
    cursor = await account.pull_cursor()
    task_id = await account.create("tasks")
    render_rows = pull._render_rows

    async def edit_then_render_rows(*arguments):
        await account.update("tasks", task_id, title="Edited")
        return await render_rows(*arguments)

    with patch.object(pull, "_render_rows", edit_then_render_rows):
        page = await account.pull(cursor)

    assert (page["rows"]["tasks"], page["hasMore"]) == ([], True)


async def test_referenced_row_of_a_batch_is_on_an_earlier_page(account, monkeypatch):
    monkeypatch.setattr("daybranch.changes.pull.PAGE_SIZE", 10)
    cursor = await account.pull_cursor()
    await account.apply(*(build_create(table) for table in ["tasks", "contexts"] * 10))

    assert len((await account.pull(cursor))["rows"]["contexts"]) == 10


async def test_change_is_pulled_after_the_server_clock_goes_back(account, session_factory):
    async with session_factory.begin() as session:
        await session.execute(
            update(SyncIndexEntry).values(changed_at=SyncIndexEntry.changed_at + timedelta(hours=1))
        )
    cursor = await account.pull_cursor()

    task_id = await account.create("tasks")

    assert task_id in await account.pull_rows("tasks", cursor)


async def test_bulk_inserted_rows_are_pulled_with_their_defaults(account, session_factory):
    async with (
        session_factory.begin() as session,
        begin_write(session, UUID(account.id), now=get_current_time()) as write,
    ):
        await write.insert_many(Task, [{"owner_id": write.user.id, "title": "Imported"}] * 3)

    tasks = (await account.pull_rows("tasks")).values()

    assert [(task["status"], task["priority"]) for task in tasks] == [("open", 4)] * 3


async def test_user_row_has_the_free_limits_once_a_trial_has_ended(create_account):
    account = await create_account(tier="trial", trial_ends_at=get_current_time())

    user = await account.pull_row("users", account.id)

    assert (user["tier"], user["openTaskLimit"]) == ("free", 30)


@pytest.mark.parametrize("since", ["yesterday", "2027-01-12T09:00:00", "0001-01-01T00:00:00+14:00"])
async def test_malformed_cursor_is_an_invalid_request(account, since):
    response = await account.client.get("/sync", params={"since": since})

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("method", ["GET", "POST"])
async def test_sync_requires_a_token(client, method):
    response = await client.request(method, "/sync", json={"changes": []})

    assert response.status_code == 401
