from io import BytesIO
from zipfile import ZipFile


async def download_export(account) -> bytes:
    return (await account.client.get("/export")).raise_for_status().content


async def read_export(account) -> dict[str, bytes]:
    """Returns the content of each member of the export by name."""
    with ZipFile(BytesIO(await download_export(account))) as archive:
        return {name: archive.read(name) for name in archive.namelist()}
