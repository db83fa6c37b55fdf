import random
from urllib.parse import unquote

import pytest

from tests.support.changes import create_id
from tests.support.files import create_file, delete_version, download_version, upload_version
from tests.support.responses import get_error


async def test_a_cyrillic_name_and_the_bytes_survive_a_round_trip(account):
    file_id, content = create_id(), random.Random(1).randbytes(2_500_000)
    await upload_version(account, file_id, content, filename="отчёт.pdf")

    response = await download_version(account, file_id)

    encoded_name = response.headers["Content-Disposition"].split("filename*=UTF-8''")[1]
    assert unquote(encoded_name) == "отчёт.pdf"
    assert response.content == content


async def test_html_is_served_as_an_attachment_with_nosniff(account):
    file_id = create_id()
    await upload_version(account, file_id, filename="page.html", mime_type="text/html")

    headers = (await download_version(account, file_id)).headers

    assert headers["Content-Disposition"].startswith("attachment;")
    assert headers["X-Content-Type-Options"] == "nosniff"


async def test_a_name_cannot_inject_a_header(account):
    file_id = create_id()
    await upload_version(account, file_id, name='a"\r\nX: 1/.txt')

    header = (await download_version(account, file_id)).headers["Content-Disposition"]

    assert header == (
        "attachment; filename=\"a___X_ 1_.txt\"; filename*=UTF-8''a%22%0D%0AX%3A%201%2F.txt"
    )


@pytest.mark.parametrize(("version_number", "expected_status"), [(2, 404), (2**63, 422)])
async def test_rejects_an_unknown_version(account, version_number, expected_status):
    response = await download_version(account, await create_file(account), version_number)

    assert response.status_code == expected_status


async def test_needs_a_token(client, account):
    response = await client.get(f"/files/{await create_file(account)}/versions/1")

    assert get_error(response) == (401, "unauthorized")


async def test_an_unshared_file_gets_the_same_response_as_a_missing_one(account, teammate):
    file_id = create_id()
    expected_body = (await download_version(teammate, file_id)).json()
    await upload_version(account, file_id, taskId=await account.create("tasks"))

    response = await download_version(teammate, file_id)

    assert (response.status_code, response.json()) == (404, expected_body)


class TestAssigneeOfLinkedTask:
    @pytest.fixture
    async def task_id(self, account, teammate):
        return await account.create("tasks", assigneeId=teammate.id)

    @pytest.fixture
    async def file_id(self, account, task_id):
        return (await upload_version(account, taskId=task_id)).json()["fileId"]

    async def test_can_download(self, teammate, file_id):
        assert (await download_version(teammate, file_id)).status_code == 200

    @pytest.mark.parametrize("change_file", [upload_version, delete_version])
    async def test_cannot_change_the_file(self, teammate, file_id, change_file):
        assert get_error(await change_file(teammate, file_id)) == (403, "forbidden")

    async def test_loses_access_when_unassigned(self, account, teammate, task_id, file_id):
        await account.update("tasks", task_id, assigneeId=None)

        assert (await download_version(teammate, file_id)).status_code == 404

    async def test_loses_access_when_the_link_is_deleted(self, account, teammate, file_id):
        [link_id] = await account.pull_rows("fileLinks")
        await account.delete("fileLinks", link_id)

        assert (await download_version(teammate, file_id)).status_code == 404
