import asyncio
from dataclasses import replace

import pytest

from daybranch.models.user import Tier
from daybranch.schemas import limits
from tests.support.changes import create_id
from tests.support.files import delete_version, download_version, upload_version
from tests.support.responses import get_error, list_status_codes

QUOTA_BYTES = 100


@pytest.fixture(autouse=True)
def reduce_free_quota(monkeypatch):
    free_limits = replace(limits.FREE_LIMITS, storage_limit_bytes=QUOTA_BYTES)
    monkeypatch.setattr(limits, "FREE_LIMITS", free_limits)


@pytest.fixture
async def file_id(account):
    """A file whose two versions fill the quota exactly."""
    file_id = create_id()
    for _ in range(2):
        (await upload_version(account, file_id, bytes(QUOTA_BYTES // 2))).raise_for_status()
    return file_id


async def test_every_version_counts(account, file_id):
    response = await upload_version(account, content=b"x")

    assert get_error(response) == (413, "storage_quota_exceeded")


async def test_concurrent_uploads_cannot_exceed_the_quota(account, storage_directory):
    uploads = (upload_version(account, content=bytes(40)) for _ in range(6))

    responses = await asyncio.gather(*uploads)

    assert list_status_codes(responses) == [200] * 2 + [413] * 4
    assert len(list(storage_directory.iterdir())) == 2


async def test_repeating_the_upload_that_filled_the_quota_succeeds(account):
    file_id, upload_id = create_id(), create_id()
    await upload_version(account, file_id, bytes(QUOTA_BYTES), uploadId=upload_id)

    response = await upload_version(account, file_id, bytes(QUOTA_BYTES), uploadId=upload_id)

    assert response.status_code == 200


async def test_deleting_an_old_version_frees_its_space(account, file_id):
    await delete_version(account, file_id, 1)

    assert (await upload_version(account, content=bytes(QUOTA_BYTES // 2))).status_code == 200


async def test_deleting_a_file_frees_its_space(account, file_id):
    await account.delete("files", file_id)

    assert (await upload_version(account, content=bytes(QUOTA_BYTES))).status_code == 200


async def test_downloads_work_over_the_quota(create_account):
    account = await create_account(tier=Tier.PREMIUM)
    version = (await upload_version(account, content=bytes(2 * QUOTA_BYTES))).json()

    await account.client.post("/billing/cancel")

    assert (await download_version(account, version["fileId"])).status_code == 200
