import asyncio

import jwt
from sqlalchemy import delete, exists, select

from daybranch.auth.sessions import JWT_ALGORITHM
from daybranch.db.base import Base
from daybranch.models.user import User
from tests.support.auth import PASSWORD, is_token_accepted, sign_up
from tests.support.changes import build_update
from tests.support.files import create_file
from tests.support.responses import get_error, list_status_codes
from tests.support.teams import create_team, get_member_id, send_invitation


async def delete_account(account, password=PASSWORD):
    return await account.client.post("/account/delete", json={"currentPassword": password})


async def test_a_wrong_password_deletes_nothing(client, account):
    assert get_error(await delete_account(account, "wrong")) == (403, "wrong_password")
    assert await is_token_accepted(client, account.token)


async def test_leaves_only_the_record_of_the_deletion(account, session_factory):
    task_id = await account.create("tasks", contextId=await account.create("contexts"))
    await account.create("tasks", parentId=task_id)
    await account.create("events", contactId=await account.create("contacts"))
    await account.create("diaryEntries", taskId=task_id)
    await account.create("comments", taskId=task_id)
    await account.create("fileLinks", taskId=task_id, fileId=await create_file(account))

    await delete_account(account)

    async with session_factory() as session:
        non_empty_tables = [
            name
            for name, table in Base.metadata.tables.items()
            if await session.scalar(select(exists(table.select())))
        ]
    assert sorted(non_empty_tables) == ["account_deletions", "database_epoch"]


async def test_deletes_only_the_users_own_stored_files(account, create_account, storage_directory):
    await create_file(await create_account())
    expected_paths = list(storage_directory.iterdir())
    await create_file(account)

    await delete_account(account)

    assert list(storage_directory.iterdir()) == expected_paths


async def test_a_device_is_told_of_the_deletion(account):
    await delete_account(account)

    assert get_error(await account.client.post("/auth/signout")) == (401, "account_deleted")


async def test_a_token_without_a_user_id_is_told_of_the_deletion(client, account, settings):
    key = jwt.Key.from_secret(settings.secret_key.get_secret_value(), JWT_ALGORITHM)
    session_id = jwt.decode(account.token, key, [JWT_ALGORITHM])["sid"]
    token = jwt.encode({"sid": session_id}, key, JWT_ALGORITHM)
    await delete_account(account)

    response = await client.get("/sync", headers={"Authorization": f"Bearer {token}"})

    assert get_error(response) == (401, "account_deleted")


async def test_an_account_that_a_backup_lacks_is_not_reported_as_deleted(account, session_factory):
    async with session_factory.begin() as session:
        await session.execute(delete(User))

    assert get_error(await account.client.post("/auth/signout")) == (401, "unauthorized")


async def test_frees_the_address(client, account):
    await delete_account(account)

    assert (await sign_up(client)).status_code == 200


async def test_a_teammate_pulls_the_removal_of_shared_rows(account, teammate, team_id):
    task_id = await account.create("tasks", assigneeId=teammate.id)
    file_id = await create_file(account)
    expected_ids = {
        task_id,
        file_id,
        await account.create("comments", taskId=task_id),
        await account.create("fileLinks", taskId=task_id, fileId=file_id),
        await get_member_id(account, team_id),
        *await account.pull_rows("fileVersions"),
    }
    cursor = await teammate.pull_cursor()

    await delete_account(account)

    assert await teammate.pull_removed_ids(cursor) == expected_ids


async def test_a_teammate_keeps_the_hours_logged_on_a_removed_task(account, teammate):
    task_id = await account.create("tasks", title="Brochure", assigneeId=teammate.id)
    entry_id = await teammate.create("diaryEntries", taskId=task_id)
    cursor = await teammate.pull_cursor()

    await delete_account(account)

    entry = (await teammate.pull_rows("diaryEntries", cursor))[entry_id]
    assert (entry["taskId"], entry["taskTitle"]) == (None, "Brochure")


async def test_an_assigned_task_returns_to_its_owner(account, teammate):
    task_id = await teammate.create("tasks", assigneeId=account.id)
    cursor = await teammate.pull_cursor()

    await delete_account(account)

    task = (await teammate.pull_rows("tasks", cursor))[task_id]
    assert (task["assigneeId"], task["status"]) == (None, "open")


async def test_a_comment_on_a_teammates_task_remains_without_an_author_id(account, teammate):
    task_id = await teammate.create("tasks", assigneeId=account.id)
    comment_id = await account.create("comments", taskId=task_id)
    cursor = await teammate.pull_cursor()

    await delete_account(account)

    assert (await teammate.pull_rows("comments", cursor))[comment_id]["authorId"] is None


async def test_an_owned_team_is_transferred_to_a_member(account, teammate, team_id):
    cursor = await teammate.pull_cursor()

    await delete_account(account)

    assert (await teammate.pull_rows("teams", cursor))[team_id]["ownerId"] == teammate.id


async def test_a_team_with_only_invitees_is_deleted(account, create_account):
    invitee = await create_account()
    team_id = await create_team(account)
    await send_invitation(account, team_id, invitee.email)
    cursor = await invitee.pull_cursor()

    await delete_account(account)

    assert team_id in await invitee.pull_removed_ids(cursor)


async def test_concurrent_pushes_of_a_teammate_do_not_fail(account, teammate):
    task_id = await teammate.create("tasks", assigneeId=account.id)
    changes = [build_update("tasks", task_id, dueDate=f"2027-02-{day}") for day in range(10, 20)]
    pushes = [teammate.client.post("/sync", json={"changes": [change]}) for change in changes]

    responses = await asyncio.gather(delete_account(account), *pushes)

    assert list_status_codes(responses) == [200] * 10 + [204]
