import asyncio
from unittest.mock import patch

import pytest

from daybranch.schemas.limits import MAX_IMPORT_BYTES
from tests.support.import_files import build_calendar, build_card, build_event
from tests.support.imports import import_file, post_import, pull_tasks_by_title
from tests.support.responses import get_error

NESTED_TASKS = "id,parent id,title,context\n1,,Shed,Home / Yard\n2,1,Roof,Home / Yard"
FILES_BY_FORMAT = {
    "task_csv": "title\nSand",
    "todoist": "TYPE,CONTENT,INDENT\ntask,Sand,1",
    "ticktick": "Folder Name,List Name,Title\n,Shed,Sand",
    "omnifocus": "Task ID,Type,Name,Flagged\n1,Action,Sand,0",
    "outlook_tasks": "Subject,Reminder On/Off,% Complete\nSand,False,0.000",
    "asana": "Task ID,Created At,Last Modified,Name\n1209,,,Sand",
    "google_tasks": '{"kind": "tasks#taskLists", "items": [{"items": [{"title": "Sand"}]}]}',
    "trello": '{"lists": [], "cards": [{"id": "1", "name": "Sand"}]}',
    "todo_txt": "(A) Sand",
    "time_entries": "User,Description,Start date,Start time,Duration\nSam,,2027-01-04,9:00,1:00",
    "contact_csv": "First Name,Mobile Phone\nIda,030 1234567",
    "icalendar": build_calendar(build_event("DTSTART:20270503T100000Z")),
    "vcard": build_card("FN:Ida"),
}


def build_task_list(task_count: int, *, status="open") -> str:
    return "title,status\n" + "".join(f"Task {index},{status}\n" for index in range(task_count))


async def test_a_dry_run_counts_the_items_and_writes_nothing(account):
    result = await import_file(account, NESTED_TASKS, is_dry_run=True)

    assert (result["counts"]["tasks"], result["counts"]["contexts"]) == (2, 2)
    assert await account.pull_rows("tasks") == await account.pull_rows("contexts") == {}


async def test_a_device_pulls_the_imported_tasks_with_their_nesting(account):
    cursor = await account.pull_cursor()

    await import_file(account, NESTED_TASKS)

    tasks = {task["title"]: task for task in (await account.pull_rows("tasks", cursor)).values()}
    assert tasks["Roof"]["parentId"] == tasks["Shed"]["id"]


async def test_a_device_can_edit_an_imported_task(account):
    await import_file(account, "title\nSand")
    [task_id] = await account.pull_rows("tasks")

    await account.update("tasks", task_id, title="Sand twice")

    assert list(await pull_tasks_by_title(account)) == ["Sand twice"]


async def test_imported_tasks_follow_the_existing_ones_in_file_order(account):
    await account.create("tasks", title="Existing", sortOrder=5_000_000)

    await import_file(account, "title\nZebra\nAnt")

    tasks = sorted((await account.pull_rows("tasks")).values(), key=lambda task: task["sortOrder"])
    assert [task["title"] for task in tasks] == ["Existing", "Zebra", "Ant"]


@pytest.mark.parametrize("name", ["HOME", "Ｈｏｍｅ"])
async def test_an_existing_context_is_reused_however_it_is_typed(account, name):
    context_id = await account.create("contexts", name="Home")

    await import_file(account, f"title,context\nSand,{name}")

    assert (await pull_tasks_by_title(account))["Sand"]["contextId"] == context_id


@pytest.mark.parametrize("import_format", FILES_BY_FORMAT)
async def test_importing_a_file_again_adds_nothing(account, import_format):
    await import_file(account, FILES_BY_FORMAT[import_format])

    result = await import_file(account, FILES_BY_FORMAT[import_format])

    assert result["format"] == import_format
    assert (sum(result["counts"].values()), result["duplicateCount"]) == (0, 1)


async def test_two_simultaneous_imports_of_a_file_add_it_once(account):
    await asyncio.gather(import_file(account, NESTED_TASKS), import_file(account, NESTED_TASKS))

    assert len(await account.pull_rows("tasks")) == 2


async def test_identical_rows_in_one_file_are_separate_tasks(account):
    assert (await import_file(account, "title\nSand\nSand"))["counts"]["tasks"] == 2


async def test_two_files_may_use_the_same_row_numbers_as_ids(account):
    await import_file(account, "id,title\n1,Sand")

    assert (await import_file(account, "id,title\n1,Paint"))["counts"]["tasks"] == 1


async def test_a_new_subtask_joins_the_parent_from_an_earlier_import(account):
    await import_file(account, NESTED_TASKS)

    await import_file(account, f"{NESTED_TASKS}\n3,1,Door,")

    tasks = await pull_tasks_by_title(account)
    assert tasks["Door"]["parentId"] == tasks["Shed"]["id"]


@pytest.mark.parametrize(
    "template",
    [
        "id,parent id,title\n1,,{trip}\n2,1,Travel\n3,2,Book a flight",
        "TYPE,CONTENT,INDENT\ntask,{trip},1\ntask,Travel,2\ntask,Book a flight,3",
    ],
)
async def test_subtasks_with_the_same_titles_under_another_parent_are_new(account, template):
    await import_file(account, template.format(trip="Rome"))

    assert (await import_file(account, template.format(trip="Paris")))["counts"]["tasks"] == 3


async def test_a_file_that_a_spreadsheet_has_saved_again_adds_nothing(account):
    await import_file(account, "title,due\nSand,2027-04-30")

    assert (await import_file(account, "title;due\nSand;30.04.2027"))["counts"]["tasks"] == 0


async def test_importing_a_file_again_keeps_the_edits_of_the_user(account):
    await import_file(account, "title\nSand")
    [task_id] = await account.pull_rows("tasks")
    await account.update("tasks", task_id, title="Sand twice")

    await import_file(account, "title\nSand")

    assert list(await pull_tasks_by_title(account)) == ["Sand twice"]


async def test_a_deleted_task_can_be_imported_again(account):
    await import_file(account, "title\nSand")
    [task_id] = await account.pull_rows("tasks")
    await account.delete("tasks", task_id)

    await import_file(account, "title\nSand")

    assert list(await pull_tasks_by_title(account)) == ["Sand"]


async def test_two_users_can_import_the_same_file(account, create_account):
    await import_file(await create_account(), NESTED_TASKS)

    assert (await import_file(account, NESTED_TASKS))["counts"]["tasks"] == 2


async def test_a_file_cannot_refer_to_the_contact_of_another_user(account, create_account):
    foreign_contact_id = await (await create_account()).create("contacts")

    await import_file(account, f"title,contact id\nSand,{foreign_contact_id}")

    assert (await pull_tasks_by_title(account))["Sand"]["contactId"] is None


async def test_a_dry_run_reports_an_exceeded_free_limit(account):
    await account.create("tasks")

    result = await import_file(account, build_task_list(30), is_dry_run=True)

    assert result["exceededOpenTaskLimit"] == {"limit": 30, "currentCount": 1, "importedCount": 30}


async def test_an_import_over_the_free_limit_is_rejected_as_a_whole(account):
    response = await post_import(account, build_task_list(31))

    assert response.json()["code"] == "open_task_limit"
    assert await account.pull_rows("tasks") == {}


@pytest.mark.parametrize(("task_count", "status"), [(30, "open"), (31, "done")])
async def test_an_import_within_the_free_limit_succeeds(account, task_count, status):
    await import_file(account, build_task_list(task_count, status=status))

    assert len(await account.pull_rows("tasks")) == task_count


async def test_a_failure_after_the_inserts_leaves_no_rows(account):
    failure = patch("daybranch.changes.write_context.publish_changes", side_effect=RuntimeError)
    with failure:
        response = await post_import(account, NESTED_TASKS)

    assert response.status_code == 500
    result = await import_file(account, NESTED_TASKS, is_dry_run=True)

    assert (result["duplicateCount"], result["counts"]["contexts"]) == (0, 2)


async def test_an_invalid_file_is_rejected_with_its_cause(account):
    response = await post_import(account, "Dear Ida")

    assert get_error(response) == (422, "import_unrecognized")


async def test_an_unknown_table_is_rejected_with_its_headings(account):
    response = await post_import(account, "Invoice,Amount\nA-1,12")

    assert get_error(response) == (422, "import_title_column_missing")
    assert response.json()["foundValues"] == ["Invoice", "Amount"]


async def test_a_file_over_20_mb_is_rejected(account):
    response = await post_import(account, b"x" * (MAX_IMPORT_BYTES + 1))

    assert get_error(response) == (413, "import_too_large")


async def test_a_file_that_takes_too_long_to_parse_is_rejected(account):
    with patch("daybranch.core.worker_process.TIMEOUT_SECONDS", 0):
        response = await post_import(account, NESTED_TASKS)

    assert response.json()["code"] == "import_timeout"


async def test_an_import_needs_a_session(client):
    response = await client.post("/imports", files={"file": ("upload", NESTED_TASKS)})

    assert response.status_code == 401
