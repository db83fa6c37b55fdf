from unittest.mock import patch

import pytest

from daybranch.core.clock import get_current_time
from daybranch.files.cleanup import delete_due_objects
from tests.support.clock import get_time_after
from tests.support.files import create_file, delete_version, upload_version
from tests.support.responses import get_error


@pytest.fixture
async def file_id(account, storage_directory):
    """A file with two versions."""
    file_id = await create_file(account)
    await upload_version(account, file_id, b"second")
    return file_id


async def test_a_device_pulls_the_removal_of_an_old_version(account, file_id):
    versions = (await account.pull_rows("fileVersions")).values()
    cursor = await account.pull_cursor()

    await delete_version(account, file_id, 1)

    expected_ids = {row["id"] for row in versions if row["version"] == 1}
    assert await account.pull_removed_ids(cursor) == expected_ids


async def test_deleting_an_old_version_deletes_its_bytes(account, file_id, storage_directory):
    await delete_version(account, file_id, 1)

    assert [path.read_bytes() for path in storage_directory.iterdir()] == [b"second"]


async def test_the_current_version_cannot_be_deleted(account, file_id):
    assert get_error(await delete_version(account, file_id, 2)) == (409, "version_is_current")


async def test_a_deleted_version_number_is_not_reused(account, file_id):
    await delete_version(account, file_id, 1)

    assert (await upload_version(account, file_id)).json()["version"] == 3


@pytest.mark.usefixtures("file_id")
class TestCleanupJob:
    async def test_keeps_the_bytes_of_existing_versions(self, job_context, storage_directory):
        await delete_due_objects(job_context, get_time_after(days=365))

        assert len(list(storage_directory.iterdir())) == 2

    async def test_deletes_the_bytes_of_a_deleted_file(
        self, account, file_id, job_context, storage_directory
    ):
        await account.delete("files", file_id)

        await delete_due_objects(job_context, get_current_time())

        assert list(storage_directory.iterdir()) == []

    async def test_retries_after_a_failure(self, account, file_id, job_context, storage_directory):
        await account.delete("files", file_id)
        with patch.object(job_context.file_storage, "delete", side_effect=ConnectionError):
            await delete_due_objects(job_context, get_current_time())

        await delete_due_objects(job_context, get_current_time())

        assert list(storage_directory.iterdir()) == []
