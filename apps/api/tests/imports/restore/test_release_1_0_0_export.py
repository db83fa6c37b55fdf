"""Imports an export that the server of release 1.0.0 wrote. The file must never be regenerated."""

import json
from pathlib import Path
from zipfile import ZipFile

import pytest

from tests.support.files import download_version
from tests.support.import_files import build_archive
from tests.support.imports import import_file, pull_live_rows
from tests.support.restores import get_changed_counts

EXPORT_PATH = Path(__file__).with_name("export_1_0_0.zip")


@pytest.fixture(autouse=True)
async def result(target):
    return await import_file(target, EXPORT_PATH.read_bytes())


def test_adds_all_that_the_user_owned(result):
    assert get_changed_counts(result) == (
        {
            "tasks": 4,
            "events": 5,
            "contacts": 1,
            "diaryEntries": 2,
            "contexts": 2,
            "comments": 1,
            "files": 1,
        },
        {"settings": 2},
    )


@pytest.mark.parametrize("table", ["contexts", "contacts", "tasks", "events", "comments", "files"])
async def test_the_rows_keep_their_values(target, table):
    with ZipFile(EXPORT_PATH) as archive:
        exported_rows = json.loads(archive.read("data.json"))[table]
    names = [name for name in exported_rows[0] if not name.endswith(("id", "Id", "Ids", "status"))]
    exported_values = [[row[name] for name in names] for row in exported_rows]

    for row in (await target.pull_rows(table)).values():
        assert [row[name] for name in names] in exported_values


async def test_a_file_has_all_its_versions(target):
    [file_id] = await target.pull_rows("files")

    contents = [(await download_version(target, file_id, number)).content for number in (1, 2)]

    assert contents == [b"First", b"Second"]


@pytest.mark.parametrize(
    ("fields", "is_estimated"),
    [
        ({}, True),
        ({"updatedAt": "2027-01-12T10:00:08.000Z"}, False),
        ({"start": "2027-01-12T10:00:00.000Z"}, False),
        ({"source": "manual"}, False),
    ],
)
async def test_only_the_duration_of_an_unedited_completion_is_an_estimate(
    account, fields, is_estimated
):
    with ZipFile(EXPORT_PATH) as archive:
        members = {name: archive.read(name) for name in archive.namelist()}
    data = json.loads(members["data.json"])
    [completion] = [row for row in data["diaryEntries"] if row["source"] == "auto_complete"]
    data["diaryEntries"] = [completion | {"updatedAt": completion["end"]} | fields]

    await import_file(account, build_archive(members | {"data.json": json.dumps(data)}))

    [entry] = await pull_live_rows(account, "diaryEntries")
    assert entry["isEstimated"] == is_estimated


async def test_the_rows_of_a_series_share_a_series_id(target):
    events = [row for row in await pull_live_rows(target, "events") if row["title"] == "Standup"]

    first_event = min(events, key=lambda event: event["start"])
    assert [event["seriesId"] for event in events] == [first_event["id"]] * 4
