import csv
import json
from codecs import BOM_UTF8
from datetime import UTC, datetime
from io import StringIO
from uuid import uuid4

import pytest
from icalendar import Calendar
from sqlalchemy import update

from daybranch.changes.pull import iterate_visible_rows
from daybranch.formats.context_paths import MAX_PATH_NAME_COUNT
from daybranch.models.event import Event
from daybranch.models.user import User
from tests.support.changes import build_create, create_id
from tests.support.exports import read_export
from tests.support.files import upload_version


async def read_csv(account, name):
    return list(csv.DictReader(StringIO((await read_export(account))[name].decode("utf-8-sig"))))


async def read_calendar(account):
    return Calendar.from_ical((await read_export(account))["calendar.ics"])


async def test_the_json_contains_the_rows_that_a_device_pulls(account):
    task_id = await account.create("tasks")
    await account.create("comments", taskId=task_id)

    data = json.loads((await read_export(account))["data.json"])

    assert data == (await account.pull())["rows"]


async def test_a_table_of_several_batches_is_exported_completely(account, monkeypatch):
    monkeypatch.setattr("daybranch.exports.snapshot.BATCH_BYTES", 1)
    await account.apply(*(build_create("tasks") for _ in range(3)))

    assert len(await read_csv(account, "tasks.csv")) == 3
    assert len(json.loads((await read_export(account))["data.json"])["tasks"]) == 3


async def test_a_calendar_of_several_batches_defines_a_time_zone_once(account, monkeypatch):
    monkeypatch.setattr("daybranch.exports.snapshot.BATCH_BYTES", 1)
    for _ in range(2):
        await account.create("events", recurrenceRule="FREQ=DAILY", timeZone="Europe/Berlin")

    calendar = await read_calendar(account)

    assert (len(calendar.events), len(calendar.timezones)) == (2, 1)


async def test_a_row_added_during_the_export_is_not_in_it(account, monkeypatch):
    async def add_task_then_iterate(connection, table, user_id, *, now):
        if table.name == "tasks":
            await account.create("tasks")
        async for rows in iterate_visible_rows(connection, table, user_id, now=now):
            yield rows

    monkeypatch.setattr("daybranch.exports.snapshot.iterate_visible_rows", add_task_then_iterate)

    assert await read_csv(account, "tasks.csv") == []


async def test_a_table_without_rows_has_its_header(account):
    assert (await read_export(account))["tasks.csv"].startswith(BOM_UTF8 + b'"title","notes"')


async def test_tasks_are_listed_depth_first_in_their_manual_order(account):
    await account.create("tasks", title="2", sortOrder=20)
    first_id = await account.create("tasks", title="1", sortOrder=3)
    await account.create("tasks", title="1.2", parentId=first_id, sortOrder=100)
    child_id = await account.create("tasks", title="1.1", parentId=first_id, sortOrder=-5)
    await account.create("tasks", title="1.1.1", parentId=child_id, sortOrder=900)

    titles = [row["title"] for row in await read_csv(account, "tasks.csv")]

    assert titles == ["1", "1.1", "1.1.1", "1.2", "2"]


async def test_an_assigned_subtask_is_listed_without_its_parent(account, teammate):
    parent_id = await teammate.create("tasks")
    await teammate.create("tasks", title="Assigned", parentId=parent_id, assigneeId=account.id)

    assert [row["title"] for row in await read_csv(account, "tasks.csv")] == ["Assigned"]


async def test_a_deep_context_path_keeps_its_last_names(account):
    ids = [create_id() for _ in range(MAX_PATH_NAME_COUNT + 1)]
    names = [f"Level {index}" for index in range(len(ids))]
    await account.apply(
        *(
            build_create("contexts", context_id, name=name, parentId=parent_id)
            for context_id, name, parent_id in zip(ids, names, [None, *ids], strict=False)
        )
    )
    await account.create("tasks", contextId=ids[-1])

    [row] = await read_csv(account, "tasks.csv")

    assert row["context"].split(" / ") == names[1:]


@pytest.mark.parametrize(
    ("field", "name"), [("title", "SUMMARY"), ("notes", "DESCRIPTION"), ("location", "LOCATION")]
)
async def test_a_backslash_before_n_is_no_line_break_in_the_calendar(account, field, name):
    await account.create("events", **{field: r"\\NAS\Notes\new; a, b"})

    [event] = (await read_calendar(account)).events

    assert event[name] == r"\\NAS\Notes\new; a, b"


@pytest.mark.parametrize("year", [999, 9999])
async def test_a_stored_instant_outside_the_valid_years_is_exported(account, session_factory, year):
    await account.create("events")
    instant = datetime(year, 1, 1, 4, tzinfo=UTC)
    async with session_factory.begin() as session:
        await session.execute(update(Event).values(start=instant, end=instant))
        await session.execute(update(User).values(timer_started_at=instant))

    [event] = (await read_calendar(account)).events

    assert event.start == instant


async def test_the_temporary_copy_is_deleted_after_the_export(account, monkeypatch, tmp_path):
    monkeypatch.setattr("tempfile.tempdir", str(tmp_path))

    await read_export(account)

    assert list(tmp_path.iterdir()) == []


async def test_the_export_contains_nothing_of_another_user(account, create_account):
    other_account = await create_account()
    await other_account.create("tasks", title="Private")
    await upload_version(other_account, uuid4(), b"Private")

    assert b"Private" not in b"".join((await read_export(account)).values())


async def test_a_task_in_the_trash_is_not_in_the_task_list(account):
    await account.delete("tasks", await account.create("tasks"))

    assert await read_csv(account, "tasks.csv") == []


async def test_the_diary_has_local_times_and_task_titles(create_account):
    account = await create_account(time_zone="Asia/Tokyo")
    task_id = await account.create("tasks", title="Sand")
    times = {"start": "2027-01-05T00:00:55Z", "end": "2027-01-05T01:30:05Z"}
    await account.create("diaryEntries", taskId=task_id, **times)

    [row] = await read_csv(account, "diary.csv")

    assert (row["start"], row["minutes"]) == ("2027-01-05 09:00", "90")
    assert row["linked task"] == "Sand"


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1", " =1"])
async def test_text_never_becomes_a_formula(account, text):
    await account.create("tasks", notes=text)

    [row] = await read_csv(account, "tasks.csv")

    assert row["notes"] == f"'{text}"


async def test_every_file_version_is_exported(account):
    file_id = uuid4()
    await upload_version(account, file_id, b"first", filename="отчёт.pdf")
    await upload_version(account, file_id, b"second", filename="отчёт.pdf")

    members = await read_export(account)

    assert members[f"files/{file_id}/v1-отчёт.pdf"] == b"first"
    assert members[f"files/{file_id}/v2-отчёт.pdf"] == b"second"


async def test_a_file_name_never_becomes_a_path(account):
    file_id = str(uuid4())
    await upload_version(account, file_id, b"content")
    await account.update("files", file_id, name="../..\\C:notes.txt")

    assert f"files/{file_id}/v1-____C_notes.txt" in await read_export(account)


@pytest.mark.parametrize(
    ("name", "expected_name"), [("Ma\u0308rz.txt", "März.txt"), ("हिन्दी.txt", "हिन्दी.txt")]
)
async def test_a_file_name_keeps_its_combining_marks(account, name, expected_name):
    file_id = uuid4()
    await upload_version(account, file_id, filename=name)

    assert f"files/{file_id}/v1-{expected_name}" in await read_export(account)


async def test_an_export_needs_a_session(client):
    assert (await client.get("/export")).status_code == 401
