from tests.support.changes import create_id


async def create_file(account):
    """Returns the id of a new file with one version."""
    file_id = create_id()
    response = await account.client.post(
        f"/files/{file_id}/versions", files={"file": ("brief.txt", b"Brief")}
    )
    response.raise_for_status()
    return file_id
