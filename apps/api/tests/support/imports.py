async def post_import(account, content: str | bytes, *, is_dry_run=False):
    return await account.client.post(
        "/imports", params={"dryRun": is_dry_run}, files={"file": ("upload", content)}
    )


async def import_file(account, content: str | bytes, *, is_dry_run=False):
    """Returns the result of an import that must succeed."""
    response = await post_import(account, content, is_dry_run=is_dry_run)
    return response.raise_for_status().json()
