import csv
import json
from io import StringIO
from uuid import uuid4

import pytest

from daybranch.changes.pull import load_pull_page
from tests.support.exports import read_export
from tests.support.files import upload_version


async def read_csv(account, name):
    return list(csv.DictReader(StringIO((await read_export(account))[name].decode("utf-8-sig"))))


async def test_the_json_contains_the_rows_that_a_device_pulls(account):
    task_id = await account.create("tasks")
    await account.create("comments", taskId=task_id)

    data = json.loads((await read_export(account))["data.json"])

    assert data == (await account.pull())["rows"]


async def test_an_account_of_several_pages_is_exported_completely(account, monkeypatch):
    monkeypatch.setattr("daybranch.changes.pull.PAGE_SIZE", 2)
    for _ in range(5):
        await account.create("tasks")

    assert len(await read_csv(account, "tasks.csv")) == 5


async def test_a_task_edited_between_two_pages_is_exported_once(account, monkeypatch):
    task_ids = [await account.create("tasks") for _ in range(2)]

    async def load_page_then_edit(*arguments, since, now):
        page = await load_pull_page(*arguments, since=since, now=now)
        if since is None:
            await account.update("tasks", task_ids[0], title="Edited")
        return page

    monkeypatch.setattr("daybranch.changes.pull.PAGE_SIZE", 2)
    monkeypatch.setattr("daybranch.exports.service.load_pull_page", load_page_then_edit)

    assert len(await read_csv(account, "tasks.csv")) == 2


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
    times = {"start": "2027-01-05T00:00:00Z", "end": "2027-01-05T01:30:00Z"}
    await account.create("diaryEntries", taskId=task_id, **times)

    [row] = await read_csv(account, "diary.csv")

    assert (row["start"], row["minutes"]) == ("2027-01-05 09:00:00+09:00", "90")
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


async def test_an_export_needs_a_session(client):
    assert (await client.get("/export")).status_code == 401
