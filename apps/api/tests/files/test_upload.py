import asyncio

import pytest

from daybranch.schemas.limits import MAX_FILE_BYTES
from daybranch.sync.purge import purge_deleted_rows
from tests.support.changes import create_id
from tests.support.clock import get_time_after
from tests.support.files import create_file, download_version, upload_version
from tests.support.responses import get_error


async def test_the_first_version_creates_the_file(account):
    version = (await upload_version(account, filename="Proposal.pdf")).json()

    file = await account.pull_row("files", version["fileId"])
    assert (file["name"], file["currentVersion"]) == ("Proposal.pdf", 1)
    assert await account.pull_row("fileVersions", version["id"]) == version


async def test_a_new_version_keeps_the_old_one(account):
    file_id = create_id()
    await upload_version(account, file_id, b"first")
    cursor = await account.pull_cursor()

    await upload_version(account, file_id, b"second")

    assert (await account.pull_rows("files", cursor))[file_id]["currentVersion"] == 2
    assert (await download_version(account, file_id, 1)).content == b"first"
    assert (await download_version(account, file_id, 2)).content == b"second"


async def test_concurrent_uploads_get_distinct_version_numbers(account):
    file_id = create_id()

    responses = await asyncio.gather(*(upload_version(account, file_id) for _ in range(5)))

    assert sorted(response.json()["version"] for response in responses) == [1, 2, 3, 4, 5]


async def test_a_repeated_upload_id_adds_no_version(account, storage_directory):
    file_id, upload_id = create_id(), create_id()

    responses = await asyncio.gather(
        *(upload_version(account, file_id, uploadId=upload_id) for _ in range(3))
    )

    assert [response.json()["version"] for response in responses] == [1, 1, 1]
    assert len(list(storage_directory.iterdir())) == 1


@pytest.mark.parametrize("size_bytes", [0, MAX_FILE_BYTES])
async def test_accepts_the_smallest_and_the_largest_size(account, size_bytes):
    response = await upload_version(account, content=bytes(size_bytes))

    assert response.json()["sizeBytes"] == size_bytes


@pytest.mark.parametrize("excess_bytes", [1, 1024**2])
async def test_rejects_more_than_50_mb(account, excess_bytes):
    response = await upload_version(account, content=bytes(MAX_FILE_BYTES + excess_bytes))

    assert get_error(response) == (413, "file_too_large")
    assert "50 MB" in response.json()["detail"]


@pytest.mark.parametrize(
    ("fields", "expected_name"),
    [
        ({"filename": "%D0%BE.pdf", "name": "отчёт.pdf"}, "отчёт.pdf"),
        ({"filename": "../../notes.txt"}, "notes.txt"),
        ({"filename": " 100%25.txt "}, "100%25.txt"),
    ],
)
async def test_derives_the_file_name(account, fields, expected_name):
    version = (await upload_version(account, **fields)).json()

    assert (await account.pull_row("files", version["fileId"]))["name"] == expected_name


@pytest.mark.parametrize(
    "fields",
    [
        {"filename": " "},
        {"filename": "x" * 256},
        {"name": "a\x00.txt"},
        {"uploadId": "1"},
        {"taskId": "1"},
    ],
)
async def test_rejects_an_invalid_field(account, fields):
    assert get_error(await upload_version(account, **fields)) == (422, "invalid_request")


async def test_rejects_a_form_without_a_file(account):
    response = await account.client.post(f"/files/{create_id()}/versions", data={"file": "text"})

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("mime_type", "expected_type"),
    [("Text/Plain; charset=utf-8", "text/plain"), ("nonsense", "application/octet-stream")],
)
async def test_normalizes_the_mime_type(account, mime_type, expected_type):
    assert (await upload_version(account, mime_type=mime_type)).json()["mimeType"] == expected_type


async def test_rejects_a_version_for_an_unrelated_users_file(account, create_account):
    file_id = await create_file(await create_account())

    assert get_error(await upload_version(account, file_id)) == (404, "not_found")


@pytest.mark.parametrize("days_deleted", [0, 31])
async def test_does_not_restore_a_deleted_file(account, job_context, days_deleted):
    file_id = await create_file(account)
    await account.delete("files", file_id)
    await purge_deleted_rows(job_context, get_time_after(days=days_deleted))

    assert get_error(await upload_version(account, file_id)) == (404, "not_found")


class TestTaskLink:
    async def test_links_the_file_once(self, account):
        file_id, task_id = create_id(), await account.create("tasks")

        await upload_version(account, file_id, taskId=task_id)
        await upload_version(account, file_id, taskId=task_id)

        [link] = (await account.pull_rows("fileLinks")).values()
        assert (link["fileId"], link["taskId"], link["deletedAt"]) == (file_id, task_id, None)

    async def test_shows_earlier_versions_to_the_assignee(self, account, teammate):
        task_id = await account.create("tasks", assigneeId=teammate.id)

        await upload_version(account, await create_file(account), taskId=task_id)

        assert len(await teammate.pull_rows("fileVersions")) == 2

    async def test_an_unknown_task_stores_nothing(self, account, storage_directory):
        response = await upload_version(account, taskId=create_id())

        assert get_error(response) == (404, "not_found")
        assert await account.pull_rows("files") == {}
        assert list(storage_directory.iterdir()) == []

    async def test_a_task_in_trash_gets_the_link_when_restored(self, account):
        task_id = await account.create("tasks")
        await account.delete("tasks", task_id)
        await upload_version(account, taskId=task_id)

        await account.update("tasks", task_id, deletedAt=None)

        [link] = (await account.pull_rows("fileLinks")).values()
        assert link["deletedAt"] is None

    async def test_keeps_the_file_if_the_task_was_purged(self, account, job_context):
        task_id = await account.create("tasks")
        await account.delete("tasks", task_id)
        await purge_deleted_rows(job_context, get_time_after(days=31))

        assert (await upload_version(account, taskId=task_id)).status_code == 200
        assert await account.pull_rows("fileLinks") == {}
