"""Imports files into an account whose rows release 1.0.0 imported from the same files."""

import json
from pathlib import Path
from uuid import UUID, uuid5

import pytest

from tests.support.imports import import_file, list_context_names, pull_tasks_by_title

# Each file with the keys that the parsers of release 1.0.0 returned for it.
IMPORTS = json.loads(Path(__file__).with_name("keys_1_0_0.json").read_bytes())


async def create_imported_rows(account, source, **fields):
    table = IMPORTS[source]["table"]
    title_field = "name" if table == "contacts" else "title"
    for key, title in IMPORTS[source]["titles_by_key"].items():
        row_id = str(uuid5(uuid5(UUID(account.id), table), key))
        await account.create(table, row_id=row_id, **{title_field: title}, **fields)


@pytest.mark.parametrize("source", IMPORTS)
async def test_the_same_file_adds_no_rows(account, source):
    await create_imported_rows(account, source)

    result = await import_file(account, IMPORTS[source]["content"])

    assert result["counts"][IMPORTS[source]["table"]] == 0


async def test_omnifocus_tasks_get_the_nesting_that_they_had_lost(account):
    await create_imported_rows(account, "OmniFocus")

    await import_file(account, IMPORTS["OmniFocus"]["content"])

    tasks = await pull_tasks_by_title(account)
    assert tasks["Roof"]["parentId"] == tasks["Shed"]["id"]


async def test_a_ticktick_task_that_has_changed_lists_since_is_moved(account):
    context_id = await account.create("contexts", name="Inbox")
    await create_imported_rows(account, "TickTick", contextId=context_id)

    await import_file(account, IMPORTS["TickTick"]["content"].replace("Inbox", "Yard"))

    assert await list_context_names(account, "tasks") == ["Yard", "Yard"]
