"""Imports exports that were packed again, edited or damaged."""

import json

import pytest

from tests.support.exports import download_export, read_export
from tests.support.files import create_file, upload_version
from tests.support.import_files import build_archive
from tests.support.imports import import_file, post_import, pull_live_rows
from tests.support.responses import get_error
from tests.support.restores import (
    build_edited_export,
    build_export_with_fields,
    get_changed_counts,
    list_result_warnings,
)


async def test_an_unpacked_export_can_be_zipped_with_its_directory(account, target):
    await create_file(account)
    members = {f"My export/{name}": data for name, data in (await read_export(account)).items()}

    result = await import_file(target, build_archive(members | {"__MACOSX/._data.json": "x"}))

    assert get_changed_counts(result) == ({"files": 1}, {})


async def test_indented_json_is_read_across_chunks(account, target, monkeypatch):
    monkeypatch.setattr("daybranch.formats.export_archive.MAX_ROW_LENGTH", 2000)
    for _ in range(10):
        await account.create("tasks")
    members = await read_export(account)
    text = json.dumps(json.loads(members["data.json"]), indent=2, sort_keys=True)

    result = await import_file(target, build_archive(members | {"data.json": f"\ufeff{text}\r\n"}))

    assert get_changed_counts(result) == ({"tasks": 10}, {})


async def test_data_json_alone_asks_for_the_whole_zip(account):
    response = await post_import(account, (await read_export(account))["data.json"])

    assert get_error(response) == (422, "import_partial_export")


@pytest.mark.parametrize("length", [0, 100, -2])
async def test_truncated_json_is_rejected(account, length):
    members = await read_export(account)
    export = build_archive(members | {"data.json": members["data.json"][:length]})

    assert get_error(await post_import(account, export)) == (422, "import_damaged")


async def test_a_damaged_file_leaves_no_rows_or_objects(storage_directory, account, target):
    await upload_version(account, await create_file(account), b"Second")
    export = (await download_export(account)).replace(b"Second", b"Broken")

    response = await post_import(target, export)

    assert get_error(response) == (422, "import_damaged")
    assert (await target.pull_rows("files"), len(list(storage_directory.iterdir()))) == ({}, 2)


async def test_a_file_without_its_current_version_gets_the_previous_one(account, target):
    await upload_version(account, await create_file(account), b"Second")
    members = await read_export(account)
    export = build_archive({name: data for name, data in members.items() if "/v2-" not in name})

    result = await import_file(target, export)

    assert [file["currentVersion"] for file in await pull_live_rows(target, "files")] == [1]
    assert list_result_warnings(result) == [("file_missing", "brief.txt", "v2")]


@pytest.mark.parametrize(
    ("table", "field", "value"),
    [
        ("tasks", "priority", 9),
        ("tasks", "notes", "\x00"),
        ("tasks", "scheduledEnd", "2027-01-12T09:00:00Z"),
        ("events", "end", "2020-01-01T00:00:00Z"),
        ("events", "allDay", True),
        ("events", "recurrenceRule", "FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30"),
        ("diaryEntries", "start", "0001-01-01T00:00:00Z"),
    ],
)
async def test_an_invalid_row_is_left_out_with_its_field(account, target, table, field, value):
    await account.create(table)
    await account.create("contacts")
    export = await build_export_with_fields(account, table, **{field: value})

    result = await import_file(target, export)

    [(code, _, invalid_field)] = list_result_warnings(result)
    assert (code, invalid_field) == ("row_invalid", field)
    assert get_changed_counts(result) == ({"contacts": 1}, {})


async def test_a_row_with_a_lone_surrogate_is_left_out(account, target):
    await account.create("tasks")
    export = await build_export_with_fields(account, "tasks", title="Shed\ud800")

    result = await import_file(target, export)

    assert list_result_warnings(result) == [("row_invalid", "Shed", "data.json")]


async def test_a_mime_type_cannot_add_a_header(account, target):
    await create_file(account)
    export = await build_export_with_fields(account, "fileVersions", mimeType="text/html\r\nA: b")

    await import_file(target, export)

    assert await target.pull_rows("fileVersions") == {}


async def test_a_version_has_the_size_of_its_content(account, target):
    await create_file(account)

    await import_file(target, await build_export_with_fields(account, "fileVersions", sizeBytes=0))

    [version] = (await target.pull_rows("fileVersions")).values()
    assert version["sizeBytes"] == len(b"Brief")


async def test_a_row_cannot_refer_to_a_row_of_another_account(account, target):
    await account.create("comments", taskId=await account.create("tasks"))
    export = await build_edited_export(account, lambda data: data["tasks"].clear())

    assert get_changed_counts(await import_file(target, export)) == ({}, {})


async def test_a_repeated_row_is_added_once(account, target):
    await account.create("tasks")
    export = await build_edited_export(account, lambda data: data["tasks"].extend(data["tasks"]))

    assert get_changed_counts(await import_file(target, export)) == ({"tasks": 1}, {})


async def test_a_field_of_a_newer_release_is_left_out_with_a_warning(account, target):
    await account.create("tasks")

    result = await import_file(target, await build_export_with_fields(account, "tasks", mood=1))

    assert get_changed_counts(result) == ({"tasks": 1}, {})
    assert list_result_warnings(result) == [("newer_export", "data.json", None)]
