import pytest

from tests.support.changes import START
from tests.support.teams import create_team, get_member_id, list_message_types, send_invitation

OWNER_REQUESTS = [
    ("PATCH", ""),
    ("DELETE", ""),
    ("POST", "/transfer"),
    ("DELETE", "/members/{member_id}"),
]
MEMBER_REQUESTS = [
    ("POST", "/invitations"),
    ("POST", "/join"),
    ("POST", "/decline"),
    ("POST", "/leave"),
]


@pytest.fixture
async def member_id(teammate, team_id):
    return await get_member_id(teammate, team_id)


@pytest.fixture
def send_request(team_id, member_id):
    def send(account, method, path):
        body = {"name": "Renamed", "email": "carla@example.com", "memberId": member_id}
        return account.client.request(
            method, f"/teams/{team_id}{path.format(member_id=member_id)}", json=body
        )

    return send


@pytest.mark.parametrize(("method", "path"), OWNER_REQUESTS)
async def test_member_cannot_manage_the_team(teammate, send_request, method, path):
    assert (await send_request(teammate, method, path)).status_code == 403


@pytest.mark.parametrize(("method", "path"), OWNER_REQUESTS + MEMBER_REQUESTS)
async def test_team_does_not_exist_for_an_unrelated_user(
    create_account, send_request, method, path
):
    assert (await send_request(await create_account(), method, path)).status_code == 404


async def test_creator_is_the_active_owner(account):
    await create_team(account)

    [member] = (await account.pull_rows("teamMembers")).values()

    assert (member["role"], member["status"], member["displayName"]) == ("owner", "active", "Anna")


async def test_members_pull_a_new_team_name(account, teammate, team_id):
    cursor = await teammate.pull_cursor()

    await account.client.patch(f"/teams/{team_id}", json={"name": "Renamed"})

    assert (await teammate.pull_rows("teams", cursor))[team_id]["name"] == "Renamed"


async def test_members_pull_a_new_display_name(account, teammate, member_id):
    cursor = await account.pull_cursor()

    await teammate.update("users", teammate.id, displayName="Benjamin")

    assert (await account.pull_rows("teamMembers", cursor))[member_id]["displayName"] == "Benjamin"


async def test_owner_cannot_leave(account, team_id):
    response = await account.client.post(f"/teams/{team_id}/leave")

    assert response.json()["code"] == "owner_cannot_leave"


async def test_transfer_swaps_the_roles(account, teammate, team_id, member_id):
    await account.client.post(f"/teams/{team_id}/transfer", json={"memberId": member_id})

    roles = {
        row["userId"]: row["role"] for row in (await account.pull_rows("teamMembers")).values()
    }
    assert roles == {account.id: "member", teammate.id: "owner"}
    assert (await account.pull_row("teams", team_id))["ownerId"] == teammate.id


async def test_ownership_cannot_be_transferred_to_an_invitee(account, create_account, team_id):
    invitation = await send_invitation(account, team_id, (await create_account()).email)

    response = await account.client.post(
        f"/teams/{team_id}/transfer", json={"memberId": invitation.json()["id"]}
    )

    assert response.status_code == 404


@pytest.mark.parametrize("path", ["", "/members/{member_id}"])
async def test_team_is_removed_from_the_device_of_a_former_member(
    account, teammate, team_id, send_request, path
):
    member_ids = set(await teammate.pull_rows("teamMembers"))
    cursor = await teammate.pull_cursor()

    await send_request(account, "DELETE", path)

    assert await teammate.pull_removed_ids(cursor) == {team_id, *member_ids}


async def test_removed_member_is_messaged(account, teammate, team_id, member_id):
    await account.client.delete(f"/teams/{team_id}/members/{member_id}")

    assert (await list_message_types(teammate, team_id))[-1] == "member_removed"


async def test_leaving_returns_assignments_in_both_directions(account, teammate, team_id):
    await account.create("tasks", assigneeId=teammate.id)
    await teammate.create("tasks", assigneeId=account.id)

    await teammate.client.post(f"/teams/{team_id}/leave")

    for owner in (account, teammate):
        [task] = (await owner.pull_rows("tasks")).values()
        assert (task["ownerId"], task["assigneeId"], task["status"]) == (owner.id, None, "open")


async def test_done_assignment_stays_done_after_leaving(account, teammate, team_id):
    task_id = await account.create("tasks", assigneeId=teammate.id, completedAt=START)

    await teammate.client.post(f"/teams/{team_id}/leave")

    assert (await account.pull_row("tasks", task_id))["status"] == "done"


async def test_assignment_survives_while_another_team_is_shared(account, teammate, team_id):
    await create_team(teammate, account)
    task_id = await account.create("tasks", assigneeId=teammate.id)

    await account.client.delete(f"/teams/{team_id}")

    assert task_id in await teammate.pull_rows("tasks")


async def test_deleting_a_team_returns_assignments_between_other_members(account, create_account):
    assigner, assignee = await create_account(), await create_account()
    team_id = await create_team(account, assigner, assignee)
    task_id = await assigner.create("tasks", assigneeId=assignee.id)
    cursor = await assignee.pull_cursor()

    await account.client.delete(f"/teams/{team_id}")

    assert task_id in await assignee.pull_removed_ids(cursor)
