from itertools import product

import pytest

from daybranch.schemas.sync import TableName
from tests.support.changes import build_delete, build_update
from tests.support.files import create_file
from tests.support.subscriptions import create_subscription
from tests.support.teams import create_team, get_member_id

ROLES = ["owner", "assignee", "former_assignee", "teammate", "stranger"]
OWNER = {"owner"}
TASK_VIEWERS = {"owner", "assignee"}
TEAM = {"owner", "assignee", "former_assignee", "teammate"}
NOBODY = set()

PERMITTED_ROLES = {
    "users": {"read": OWNER, "edit": OWNER, "delete": NOBODY},
    "tasks": {"read": TASK_VIEWERS, "edit": OWNER, "delete": OWNER},
    "contexts": {"read": OWNER, "edit": OWNER, "delete": OWNER},
    "events": {"read": OWNER, "edit": OWNER, "delete": OWNER},
    "contacts": {"read": OWNER, "edit": OWNER, "delete": OWNER},
    "diaryEntries": {"read": OWNER, "edit": OWNER, "delete": OWNER},
    "comments": {"read": TASK_VIEWERS, "edit": OWNER, "delete": OWNER},
    "messages": {"read": OWNER, "edit": OWNER, "delete": NOBODY},
    "files": {"read": TASK_VIEWERS, "edit": OWNER, "delete": OWNER},
    "fileVersions": {"read": TASK_VIEWERS, "edit": NOBODY, "delete": NOBODY},
    "fileLinks": {"read": TASK_VIEWERS, "edit": OWNER, "delete": OWNER},
    "teams": {"read": TEAM, "edit": NOBODY, "delete": NOBODY},
    "teamMembers": {"read": TEAM, "edit": NOBODY, "delete": NOBODY},
    "calendarSubscriptions": {"read": OWNER, "edit": OWNER, "delete": NOBODY},
}
EDITED_FIELDS = {
    "users": {"theme": "dark"},
    "tasks": {"title": "Edited"},
    "contexts": {"name": "Edited"},
    "events": {"title": "Edited"},
    "contacts": {"name": "Edited"},
    "diaryEntries": {"note": "Edited"},
    "comments": {"body": "Edited"},
    "messages": {"read": True},
    "files": {"name": "edited.txt"},
    "fileVersions": {"sizeBytes": 0},
    "fileLinks": {"deletedAt": None},
    "teams": {"name": "Edited"},
    "teamMembers": {"role": "owner"},
    "calendarSubscriptions": {"isHidden": True},
}


@pytest.fixture
async def accounts(create_account):
    return {role: await create_account() for role in ROLES}


@pytest.fixture
async def row_ids(accounts, calendar_server):
    """One row of the owner in each table, all attached to a task that has changed assignee."""
    owner = accounts["owner"]
    team_id = await create_team(owner, *(accounts[role] for role in TEAM - OWNER))
    context_id = await owner.create("contexts")
    contact_id = await owner.create("contacts")
    file_id = await create_file(owner)
    task_id = await owner.create(
        "tasks",
        contextId=context_id,
        contactId=contact_id,
        assigneeId=accounts["former_assignee"].id,
    )
    row_ids = {
        "users": owner.id,
        "tasks": task_id,
        "contexts": context_id,
        "events": await owner.create("events", taskId=task_id),
        "contacts": contact_id,
        "diaryEntries": await owner.create("diaryEntries", taskId=task_id),
        "comments": await owner.create("comments", taskId=task_id),
        "messages": next(iter(await owner.pull_rows("messages"))),
        "files": file_id,
        "fileVersions": next(iter(await owner.pull_rows("fileVersions"))),
        "fileLinks": await owner.create("fileLinks", fileId=file_id, taskId=task_id),
        "teams": team_id,
        "teamMembers": await get_member_id(owner, team_id),
        "calendarSubscriptions": await create_subscription(owner, calendar_server.url),
    }
    await owner.update("tasks", task_id, assigneeId=accounts["assignee"].id)
    return row_ids


async def attempt_operation(account, operation, table, row_id):
    """Returns `permitted` or the rejection reason."""
    if operation == "read":
        return "permitted" if row_id in await account.pull_rows(table) else "not_found"
    if operation == "edit":
        rejections = await account.push(build_update(table, row_id, **EDITED_FIELDS[table]))
    else:
        rejections = await account.push(build_delete(table, row_id))
    return rejections[0]["reason"] if rejections else "permitted"


def get_expected_result(role, operation, table):
    permitted_roles = PERMITTED_ROLES[table]
    if role in permitted_roles[operation]:
        return "permitted"
    # An operation that no role may use is rejected before the row is looked up.
    if role in permitted_roles["read"] or permitted_roles[operation] == NOBODY:
        return "forbidden"
    return "not_found"


@pytest.mark.parametrize("table", TableName)
async def test_each_role_has_exactly_its_access(accounts, row_ids, table):
    # The owner's delete runs last, because it changes the row's visibility to the other roles.
    attempts = list(product(["read", "edit", "delete"], reversed(ROLES)))

    results = {
        (operation, role): await attempt_operation(accounts[role], operation, table, row_ids[table])
        for operation, role in attempts
    }

    assert results == {
        (operation, role): get_expected_result(role, operation, table)
        for operation, role in attempts
    }
