"""Exports a random account, imports the export into a new account and compares the two."""

import json
import os
import re
from uuid import UUID, uuid5

import pytest

from daybranch.imports.restore.registry import EXCLUDED_TABLES, RESTORED_TABLES
from daybranch.schemas.sync import TableName
from tests.support.files import download_version
from tests.support.random_account import RandomAccount
from tests.support.restores import copy_account, get_changed_counts

SEEDS = range(int(os.environ.get("ROUND_TRIP_SEED_COUNT", "3")))
UUID_PATTERN = re.compile(r"[\da-f]{8}-[\da-f-]{27}")
ACCOUNT_FIELDS = {"id", "email", "displayName", "updatedAt"}


async def read_account(account):
    """Returns the rows that the user can see in the app, and the bytes of each file version."""
    [page] = await account.pull_pages()
    [user] = page["rows"].pop("users")
    tables = {
        table: {row["id"]: row for row in rows if table == "tasks" or not row.get("deletedAt")}
        for table, rows in page["rows"].items()
    }
    for comment in tables["comments"].values():
        comment["fileIds"] = [item for item in comment["fileIds"] if item in tables["files"]]
    for version in tables["fileVersions"].values():
        response = await download_version(account, version["fileId"], version["version"])
        version["content"] = response.raise_for_status().content.hex()
    return tables | {"settings": {name: user[name] for name in user.keys() - ACCOUNT_FIELDS}}


def translate_ids(tables, source, target):
    """Replaces each id in `tables` with the one that an import into `target` derives from it."""
    ids = {source.id: target.id} | {
        row_id: str(uuid5(uuid5(UUID(target.id), table), row_id))
        for table in TableName
        for row_id in tables.get(table, ())
    }
    return json.loads(UUID_PATTERN.sub(lambda match: ids[match[0]], json.dumps(tables)))


@pytest.fixture
async def source(account):
    await RandomAccount(account, seed=0).create_rows()
    return account


def test_every_table_is_either_restored_or_excluded():
    assert sorted([*RESTORED_TABLES, *EXCLUDED_TABLES]) == sorted(TableName)


async def test_the_random_account_has_rows_in_every_restored_table(source):
    tables = await read_account(source)

    # Shared time needs a teammate, and `test_ownership.py` covers it.
    assert [name for name in RESTORED_TABLES if not tables[name]] == ["sharedTimeEntries"]


@pytest.mark.parametrize("seed", SEEDS)
async def test_a_new_account_gets_equal_rows_and_files(account, target, seed):
    await RandomAccount(account, seed).create_rows()

    result = await copy_account(account, target)

    assert result["warnings"] == []
    assert await read_account(target) == translate_ids(await read_account(account), account, target)


async def test_a_second_import_changes_nothing(source, target):
    await copy_account(source, target)
    cursor = await target.pull_cursor()

    result = await copy_account(source, target)

    assert get_changed_counts(result) == ({}, {})
    assert await target.pull_cursor() == cursor


async def test_an_import_into_the_exporting_account_changes_nothing(source):
    cursor = await source.pull_cursor()

    result = await copy_account(source, source)

    assert get_changed_counts(result) == ({}, {})
    assert await source.pull_cursor() == cursor


async def test_moving_back_adds_only_what_is_new(source, target):
    await copy_account(source, target)
    await target.create("tasks")

    result = await copy_account(target, source)

    assert get_changed_counts(result) == ({"tasks": 1}, {})
