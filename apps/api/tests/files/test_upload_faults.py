import asyncio
import errno
from unittest.mock import patch

import pytest
from botocore.exceptions import EndpointConnectionError

from daybranch.files.cleanup import delete_due_objects
from daybranch.storage.file_storage import FileStorage
from tests.support.changes import create_id
from tests.support.clock import get_time_after
from tests.support.files import download_version, upload_version
from tests.support.polling import TIMEOUT_SECONDS
from tests.support.responses import get_error

DISK_FULL_ERROR = OSError(errno.ENOSPC, "No space left on device")


def intercept_upload(callback):
    """Awaits `callback` after the bytes are stored and before the version is added."""
    write = FileStorage.write

    async def write_then_call(*arguments):
        await write(*arguments)
        await callback()

    return patch.object(FileStorage, "write", write_then_call)


async def test_a_truncated_request_leaves_no_version_and_no_bytes(account, storage_directory):
    part_header = b'--end\r\nContent-Disposition: form-data; name="file"; filename="a.bin"\r\n\r\n'

    response = await account.client.post(
        f"/files/{create_id()}/versions",
        content=part_header + bytes(2_000_000),
        headers={"Content-Type": "multipart/form-data; boundary=end"},
    )

    assert response.json()["code"] == "invalid_request"
    assert await account.pull_rows("fileVersions") == {}
    assert list(storage_directory.iterdir()) == []


@pytest.mark.parametrize("failing_call", ["os.fsync", "tempfile.SpooledTemporaryFile.write"])
async def test_a_full_disk_is_reported_and_leaves_nothing(account, storage_directory, failing_call):
    with patch(failing_call, side_effect=DISK_FULL_ERROR):
        response = await upload_version(account)

    assert get_error(response) == (507, "server_storage_full")
    assert await account.pull_rows("files") == {}
    assert list(storage_directory.iterdir()) == []


async def test_an_unreachable_bucket_gets_503(account):
    error = EndpointConnectionError(endpoint_url="https://s3.example.com")

    with patch.object(FileStorage, "_write_blocking", side_effect=error):
        response = await upload_version(account)

    assert get_error(response) == (503, "service_unavailable")


async def test_the_user_can_push_during_an_upload(account):
    with intercept_upload(lambda: asyncio.wait_for(account.create("tasks"), TIMEOUT_SECONDS)):
        await upload_version(account)

    assert len(await account.pull_rows("tasks")) == 1


async def test_the_cleanup_job_keeps_an_upload_in_progress(account, job_context):
    file_id = create_id()

    with intercept_upload(lambda: delete_due_objects(job_context, get_time_after(minutes=5))):
        await upload_version(account, file_id, b"content")

    assert (await download_version(account, file_id)).content == b"content"


async def test_an_upload_stalled_for_an_hour_leaves_no_version_and_no_bytes(
    account, job_context, storage_directory
):
    with intercept_upload(lambda: delete_due_objects(job_context, get_time_after(hours=1))):
        response = await upload_version(account)

    assert get_error(response) == (503, "service_unavailable")
    assert await account.pull_rows("fileVersions") == {}
    assert list(storage_directory.iterdir()) == []
