import pytest

from tests.support.exports import read_export
from tests.support.files import create_file, download_version
from tests.support.responses import get_error


@pytest.fixture
async def missing_file_id(account, storage_directory):
    """A file of `account` whose bytes have been removed from the storage."""
    file_id = await create_file(account)
    next(storage_directory.iterdir()).unlink()
    return file_id


@pytest.mark.usefixtures("missing_file_id")
async def test_the_export_contains_the_other_files(account):
    file_id = await create_file(account)

    assert (await read_export(account))[f"files/{file_id}/v1-brief.txt"] == b"Brief"


async def test_the_export_lists_a_missing_file(account, missing_file_id):
    members = await read_export(account)

    assert members["missing-files.txt"].decode() == f"files/{missing_file_id}/v1-brief.txt\n"


async def test_a_complete_export_has_no_list_of_missing_files(account):
    await create_file(account)

    assert "missing-files.txt" not in await read_export(account)


async def test_the_api_names_only_the_missing_file(account, missing_file_id):
    await create_file(account)

    response = await account.client.get("/export/missing-files")

    assert response.json() == [{"fileId": missing_file_id, "name": "brief.txt", "version": 1}]


@pytest.mark.usefixtures("missing_file_id")
async def test_the_api_names_no_file_of_another_user(teammate):
    assert (await teammate.client.get("/export/missing-files")).json() == []


async def test_downloading_a_missing_file_is_no_outage(account, missing_file_id):
    response = await download_version(account, missing_file_id)

    assert get_error(response) == (410, "stored_file_missing")
