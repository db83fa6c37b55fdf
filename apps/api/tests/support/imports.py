async def post_import(account, content: str | bytes, *, is_dry_run=False, file_name="upload"):
    return await account.client.post(
        "/imports", params={"dryRun": is_dry_run}, files={"file": (file_name, content)}
    )


async def import_file(account, content: str | bytes, *, is_dry_run=False, file_name="upload"):
    """Returns the result of an import that must succeed."""
    response = await post_import(account, content, is_dry_run=is_dry_run, file_name=file_name)
    return response.raise_for_status().json()


async def pull_live_rows(account, table):
    return [row for row in (await account.pull_rows(table)).values() if not row["deletedAt"]]


async def pull_tasks_by_title(account):
    return {task["title"]: task for task in await pull_live_rows(account, "tasks")}


async def list_context_names(account, table):
    """Returns the name of the context of each row in `table`."""
    contexts = await account.pull_rows("contexts")
    return [contexts[row["contextId"]]["name"] for row in await pull_live_rows(account, table)]
