from itertools import product

import pytest

from daybranch.schemas.sync import TableName
from tests.support.changes import END, build_delete, build_update
from tests.support.files import create_file, download_version, upload_version
from tests.support.subscriptions import create_subscription
from tests.support.teams import create_team, get_member_id

ROLES = ["owner", "assignee", "former_assignee", "teammate", "former_teammate", "stranger"]
OWNER = {"owner"}
ASSIGNEE = {"assignee"}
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
    "sharedTimeEntries": {"read": OWNER, "edit": NOBODY, "delete": NOBODY},
    "taskReminders": {"read": ASSIGNEE, "edit": ASSIGNEE, "delete": ASSIGNEE},
    "comments": {"read": TASK_VIEWERS, "edit": OWNER, "delete": OWNER},
    "messages": {"read": OWNER, "edit": OWNER, "delete": NOBODY},
    "files": {"read": TASK_VIEWERS, "edit": OWNER, "delete": OWNER},
    "fileVersions": {"read": TASK_VIEWERS, "edit": NOBODY, "delete": NOBODY},
    "fileLinks": {"read": TASK_VIEWERS, "edit": OWNER, "delete": OWNER},
    "teams": {"read": TEAM, "edit": NOBODY, "delete": NOBODY},
    "teamMembers": {"read": TEAM, "edit": NOBODY, "delete": NOBODY},
    "calendarSubscriptions": {"read": OWNER, "edit": OWNER, "delete": NOBODY},
}
DELIVERY_ROLES = {
    "diaryEntries": {"read": ASSIGNEE, "edit": ASSIGNEE, "delete": ASSIGNEE},
    "comments": {"read": TASK_VIEWERS, "edit": ASSIGNEE, "delete": ASSIGNEE},
    "files": {"read": TASK_VIEWERS, "edit": ASSIGNEE, "delete": ASSIGNEE},
    "fileVersions": {"read": TASK_VIEWERS, "edit": NOBODY, "delete": NOBODY},
    "fileLinks": {"read": TASK_VIEWERS, "edit": ASSIGNEE, "delete": ASSIGNEE},
}
DELETION_ORDER = [
    "fileLinks",
    "comments",
    "taskReminders",
    "diaryEntries",
    "events",
    "files",
    "tasks",
    "contacts",
    "contexts",
]
EDITED_FIELDS = {
    "users": {"theme": "dark"},
    "tasks": {"title": "Edited"},
    "contexts": {"name": "Edited"},
    "events": {"title": "Edited"},
    "contacts": {"name": "Edited"},
    "diaryEntries": {"note": "Edited"},
    "sharedTimeEntries": {"isEstimated": True},
    "taskReminders": {"reminderAt": END},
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
    """One row in each table, all attached to a task that has changed assignee."""
    owner = accounts["owner"]
    assignee, former_teammate = accounts["assignee"], accounts["former_teammate"]
    team_id = await create_team(owner, former_teammate, *(accounts[role] for role in TEAM - OWNER))
    context_id = await owner.create("contexts")
    contact_id = await owner.create("contacts")
    file_id = await create_file(owner)
    task_id = await owner.create(
        "tasks",
        contextId=context_id,
        contactId=contact_id,
        assigneeId=former_teammate.id,
    )
    (await former_teammate.client.post(f"/teams/{team_id}/leave")).raise_for_status()
    await owner.update("tasks", task_id, assigneeId=accounts["former_assignee"].id)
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
    await owner.update("tasks", task_id, assigneeId=assignee.id)
    return row_ids | {
        "sharedTimeEntries": await assignee.create("diaryEntries", taskId=task_id),
        "taskReminders": await assignee.create("taskReminders", taskId=task_id),
    }


@pytest.fixture
async def delivery_ids(accounts, row_ids):
    """The rows with which the assignee hands in a file."""
    assignee, task_id = accounts["assignee"], row_ids["tasks"]
    version = (await upload_version(assignee)).json()
    return {
        "diaryEntries": row_ids["sharedTimeEntries"],
        "comments": await assignee.create("comments", taskId=task_id, fileIds=[version["fileId"]]),
        "files": version["fileId"],
        "fileVersions": version["id"],
        "fileLinks": await assignee.create("fileLinks", fileId=version["fileId"], taskId=task_id),
    }


def get_expected_result(role, operation, permitted_roles):
    if role in permitted_roles[operation]:
        return "permitted"
    # An operation that no role may use is rejected before the row is looked up.
    if role in permitted_roles["read"] or permitted_roles[operation] == NOBODY:
        return "forbidden"
    return "not_found"


def build_expected_results(operation, roles_by_table):
    return {
        (table, role): get_expected_result(role, operation, permitted_roles)
        for table, permitted_roles in roles_by_table.items()
        for role in ROLES
    }


async def attempt_reads(accounts, row_ids):
    """Returns `permitted` or `not_found` for each table of `row_ids` and each role."""
    results = {}
    for role, account in accounts.items():
        rows = (await account.pull())["rows"]
        for table, row_id in row_ids.items():
            is_visible = any(row["id"] == row_id for row in rows[table])
            results[table, role] = "permitted" if is_visible else "not_found"
    return results


async def attempt_change(account, change):
    """Returns `permitted` or the rejection reason."""
    rejections = await account.push(change)
    return rejections[0]["reason"] if rejections else "permitted"


async def attempt_edits(accounts, row_ids):
    return {
        (table, role): await attempt_change(
            accounts[role], build_update(table, row_ids[table], **EDITED_FIELDS[table])
        )
        for table, role in product(row_ids, ROLES)
    }


async def attempt_deletes(accounts, row_ids, roles_by_table):
    # A permitted delete changes other results, so those run last, and a row before its parent.
    permitted_attempts = [
        (table, role)
        for table in DELETION_ORDER
        if table in row_ids
        for role in roles_by_table[table]["delete"]
    ]
    other_attempts = [pair for pair in product(row_ids, ROLES) if pair not in permitted_attempts]
    return {
        (table, role): await attempt_change(accounts[role], build_delete(table, row_ids[table]))
        for table, role in other_attempts + permitted_attempts
    }


async def assert_access(accounts, row_ids, roles_by_table):
    assert await attempt_reads(accounts, row_ids) == build_expected_results("read", roles_by_table)
    assert await attempt_edits(accounts, row_ids) == build_expected_results("edit", roles_by_table)
    delete_results = await attempt_deletes(accounts, row_ids, roles_by_table)
    assert delete_results == build_expected_results("delete", roles_by_table)


def test_every_table_has_permitted_roles():
    assert PERMITTED_ROLES.keys() == set(TableName)


async def test_each_role_has_exactly_its_access(accounts, row_ids):
    await assert_access(accounts, row_ids, PERMITTED_ROLES)


async def test_each_role_has_exactly_its_access_to_a_delivery(accounts, delivery_ids):
    await assert_access(accounts, delivery_ids, DELIVERY_ROLES)


@pytest.mark.parametrize(
    ("send_request", "expected_statuses"),
    [
        (download_version, {"owner": 200, "assignee": 200}),
        (upload_version, {"owner": 403, "assignee": 200}),
    ],
)
async def test_each_role_has_exactly_its_access_to_a_delivered_file(
    accounts, delivery_ids, send_request, expected_statuses
):
    statuses = {
        role: (await send_request(account, delivery_ids["files"])).status_code
        for role, account in accounts.items()
    }

    assert statuses == dict.fromkeys(ROLES, 404) | expected_statuses
