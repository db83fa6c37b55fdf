from io import BytesIO
from zipfile import ZipFile

import pytest

from daybranch.files.names import find_extension
from tests.support.changes import build_update, create_id
from tests.support.files import download_version, upload_version


@pytest.fixture
async def file_id(account):
    """A file with a Word document as version 1 and a PDF as version 2."""
    file_id = create_id()
    await upload_version(account, file_id, filename="Offer.docx")
    await upload_version(account, file_id, filename="Signed.pdf")
    return file_id


async def list_download_names(account, file_id):
    responses = [await download_version(account, file_id, number) for number in (1, 2)]
    return [response.headers["Content-Disposition"].split('"')[1] for response in responses]


async def test_each_version_downloads_with_its_extension(account, file_id):
    assert await list_download_names(account, file_id) == ["Offer.docx", "Offer.pdf"]


async def test_the_name_has_the_extension_of_the_current_version(account, file_id):
    assert (await account.pull_row("files", file_id))["name"] == "Offer.pdf"


async def test_a_rename_keeps_the_extension_of_each_version(account, file_id):
    await account.update("files", file_id, name="Contract.pdf")

    assert await list_download_names(account, file_id) == ["Contract.docx", "Contract.pdf"]


async def test_an_offline_rename_applies_after_a_version_of_another_type(account):
    file_id = create_id()
    await upload_version(account, file_id, filename="Offer.docx")
    rename = build_update("files", file_id, name="Contract.docx")
    await upload_version(account, file_id, filename="Offer.pdf")

    await account.push(rename)

    assert (await account.pull_row("files", file_id))["name"] == "Contract.pdf"


async def test_the_export_names_each_version_with_its_extension(account, file_id):
    archive = ZipFile(BytesIO((await account.client.get("/export")).content))

    assert [name for name in archive.namelist() if name.startswith("files/")] == [
        f"files/{file_id}/v1-Offer.docx",
        f"files/{file_id}/v2-Offer.pdf",
    ]


@pytest.mark.parametrize(
    ("file_name", "expected_extension"),
    [("a.tar.gz", ".gz"), ("a.7z", ".7z"), ("Minutes 12.01", None), (".env", None)],
)
def test_finds_the_extension(file_name, expected_extension):
    assert find_extension(file_name) == expected_extension
