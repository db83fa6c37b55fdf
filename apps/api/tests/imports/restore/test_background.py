"""Starts and follows the restore of a previewed export, as the app does."""

import asyncio
from contextlib import asynccontextmanager

import pytest

from daybranch.files.cleanup import delete_due_objects
from tests.support.changes import build_create
from tests.support.clock import get_time_after, set_clock_offset
from tests.support.exports import download_export
from tests.support.imports import import_file, post_import
from tests.support.locks import lock_account
from tests.support.polling import wait_until
from tests.support.responses import get_error


@pytest.fixture
async def export(storage_directory, account):
    await account.create("tasks")
    return await download_export(account)


@pytest.fixture
async def path(export, target):
    result = await import_file(target, export, is_dry_run=True)
    return f"/imports/restores/{result['restoreId']}"


async def get_restore(account, path):
    return (await account.client.get(path)).raise_for_status().json()


async def run_restore(account, path):
    # The test client returns only after the request's background task has finished.
    (await account.client.post(path)).raise_for_status()
    return await get_restore(account, path)


@asynccontextmanager
async def pause_restore(session_factory, account, path):
    """Starts the restore, and keeps it from writing rows for the duration of the block."""

    async def is_writing():
        return (await get_restore(account, path))["status"] == "writing_rows"

    async with asyncio.TaskGroup() as tasks, lock_account(session_factory, account):
        tasks.create_task(account.client.post(path))
        await wait_until(is_writing)
        yield


async def test_a_preview_adds_no_rows(target, path):
    assert await target.pull_rows("tasks") == {}


async def test_restores_the_previewed_export_without_another_upload(target, path):
    restore = await run_restore(target, path)

    assert (restore["status"], restore["result"]["counts"]["tasks"]) == ("done", 1)
    assert len(await target.pull_rows("tasks")) == 1


async def test_a_repeated_start_keeps_the_result(target, path):
    assert await run_restore(target, path) == await run_restore(target, path)


async def test_the_stored_export_is_deleted_after_the_restore(target, path, storage_directory):
    await run_restore(target, path)

    assert list(storage_directory.iterdir()) == []


async def test_a_new_preview_replaces_the_stored_export(export, target, path, storage_directory):
    await import_file(target, export, is_dry_run=True)

    assert len(list(storage_directory.iterdir())) == 1


async def test_an_expired_export_cannot_be_restored(target, path, job_context):
    await delete_due_objects(job_context, get_time_after(hours=2))

    assert get_error(await target.client.post(path)) == (404, "not_found")


@pytest.mark.parametrize("method", ["GET", "POST"])
async def test_another_user_cannot_use_the_restore(account, path, method):
    assert get_error(await account.client.request(method, path)) == (404, "not_found")


async def test_a_failed_restore_reports_its_cause_and_can_be_started_again(target, path):
    changes = [build_create("tasks") for _ in range(30)]
    await target.apply(*changes)
    assert (await run_restore(target, path))["errorCode"] == "open_task_limit"

    await target.delete("tasks", changes[0]["rowId"])

    assert (await run_restore(target, path))["status"] == "done"


async def test_a_preview_is_refused_while_a_restore_runs(export, target, path, session_factory):
    async with pause_restore(session_factory, target, path):
        response = await post_import(target, export, is_dry_run=True)

    assert get_error(response) == (409, "restore_running")


async def test_a_restore_without_recent_progress_has_failed(app, target, path, session_factory):
    async with pause_restore(session_factory, target, path):
        set_clock_offset(app, minutes=2)
        restore = await get_restore(target, path)

    assert (restore["status"], restore["errorCode"]) == ("failed", "service_unavailable")
