from tests.support.changes import create_id


async def upload_version(
    account, file_id=None, content=b"Brief", *, filename="brief.txt", mime_type=None, **fields
):
    """Uploads to a new file unless `file_id` is given. `fields` are further form fields."""
    return await account.client.post(
        f"/files/{file_id or create_id()}/versions",
        files={"file": (filename, content, mime_type)},
        data=fields,
    )


async def create_file(account):
    """Returns the id of a new file with one version."""
    return (await upload_version(account)).raise_for_status().json()["fileId"]


async def download_version(account, file_id, version_number=1):
    return await account.client.get(f"/files/{file_id}/versions/{version_number}")


async def delete_version(account, file_id, version_number=1):
    return await account.client.delete(f"/files/{file_id}/versions/{version_number}")
