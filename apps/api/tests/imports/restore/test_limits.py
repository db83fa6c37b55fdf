from dataclasses import replace

import pytest

from daybranch.schemas.limits import FREE_LIMITS, MAX_IMPORT_BYTES
from tests.support.exports import download_export
from tests.support.files import create_file, upload_version
from tests.support.imports import import_file, post_import
from tests.support.responses import get_error
from tests.support.restores import copy_account


@pytest.fixture
async def export(account):
    await create_file(account)
    for _ in range(2):
        await account.create("tasks", notes="x" * 1000)
    return await download_export(account)


@pytest.fixture
def set_limits(monkeypatch):
    return lambda **limits: monkeypatch.setattr(
        "daybranch.schemas.limits.FREE_LIMITS", replace(FREE_LIMITS, **limits)
    )


async def test_an_export_may_exceed_the_size_of_other_imports(account, target):
    await upload_version(account, content=bytes(MAX_IMPORT_BYTES + 1))

    assert (await copy_account(account, target))["counts"]["files"] == 1


async def test_an_upload_over_the_limit_of_the_plan_is_not_read(account):
    unread_chunks = [b"x"]

    async def generate_chunks():
        yield unread_chunks.pop()

    headers = {
        "Content-Type": "multipart/form-data; boundary=x",
        "Content-Length": str(2 * FREE_LIMITS.max_export_bytes),
    }
    response = await account.client.post("/imports", content=generate_chunks(), headers=headers)

    assert get_error(response) == (413, "import_too_large")
    assert len(unread_chunks) == 1


async def test_the_preview_names_the_exceeded_limits(export, target, set_limits):
    set_limits(open_task_limit=1, storage_limit_bytes=4)

    result = await import_file(target, export, is_dry_run=True)

    assert result["exceededOpenTaskLimit"] == {"limit": 1, "currentCount": 0, "importedCount": 2}
    assert result["exceededStorageLimits"] == [
        {"name": "storageLimitBytes", "limit": 4, "total": 5}
    ]


@pytest.mark.parametrize(
    ("limits", "expected_error"),
    [
        ({"open_task_limit": 1}, (403, "open_task_limit")),
        ({"storage_limit_bytes": 4}, (413, "storage_quota_exceeded")),
        ({"row_limit": 3}, (413, "row_limit")),
        ({"text_limit_bytes": 2000}, (413, "text_limit")),
    ],
)
async def test_a_restore_over_a_limit_stores_nothing(
    storage_directory, export, target, set_limits, limits, expected_error
):
    set_limits(**limits)
    cursor = await target.pull_cursor()

    response = await post_import(target, export)

    assert get_error(response) == expected_error
    assert (await target.pull_cursor(), len(list(storage_directory.iterdir()))) == (cursor, 1)
