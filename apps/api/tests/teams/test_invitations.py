import json

import pytest

from tests.support.auth import change_email, confirm_email, get_link_token
from tests.support.teams import (
    create_team,
    get_member_id,
    list_message_types,
    list_messages,
    send_invitation,
)


@pytest.fixture
async def team_id(account):
    return await create_team(account)


@pytest.fixture
async def invitee(account, create_account, team_id):
    invitee = await create_account(display_name="Ben")
    await send_invitation(account, team_id, invitee.email)
    return invitee


async def test_invitation_mail_links_to_sign_up_with_the_address(
    account, team_id, mailer, settings
):
    await send_invitation(account, team_id, " Ben+Work@Example.com ")

    [mail] = mailer.sent
    assert f"{settings.public_url}/sign-up?email=ben%2Bwork%40example.com" in mail.text


async def test_confirmed_account_is_messaged_about_the_invitation(invitee, team_id):
    assert await list_message_types(invitee, team_id) == ["team_invitation"]


async def test_invitee_sees_only_the_invitation_and_the_owner(account, invitee, team_id):
    await send_invitation(account, team_id, "carla@example.com")

    members = (await invitee.pull_rows("teamMembers")).values()

    assert {member["invitedEmail"] for member in members} == {account.email, invitee.email}


async def test_joining_reveals_the_whole_team(account, invitee, team_id):
    await send_invitation(account, team_id, "carla@example.com")

    await invitee.client.post(f"/teams/{team_id}/join")

    assert len(await invitee.pull_rows("teamMembers")) == 3


async def test_joining_twice_messages_the_members_once(account, invitee, team_id):
    for _ in range(2):
        (await invitee.client.post(f"/teams/{team_id}/join")).raise_for_status()

    [message] = await list_messages(account, team_id)
    assert (message["kind"], message["actorName"]) == ("member_joined", "Ben")


async def test_unconfirmed_account_neither_sees_nor_accepts_the_invitation(
    account, create_account, team_id
):
    invitee = await create_account(email_confirmed=False)
    await send_invitation(account, team_id, invitee.email)

    response = await invitee.client.post(f"/teams/{team_id}/join")

    assert response.status_code == 404
    assert team_id not in json.dumps(await invitee.pull())


async def test_member_who_confirms_an_invited_address_is_listed_once(
    client, account, invitee, team_id, mailer
):
    await invitee.client.post(f"/teams/{team_id}/join")
    await send_invitation(account, team_id, "new@example.com")

    await change_email(invitee, "new@example.com")
    await confirm_email(client, get_link_token(mailer.sent[-1]))

    members = (await account.pull_rows("teamMembers")).values()
    assert [row["status"] for row in members if row["invitedEmail"] == "new@example.com"] == [
        "active"
    ]


async def test_second_invitation_only_sends_the_mail_again(account, invitee, team_id, mailer):
    await send_invitation(account, team_id, invitee.email)

    assert len(mailer.sent) == 2
    assert len(await account.pull_rows("teamMembers")) == 2


async def test_declining_removes_the_invitation_from_the_owner(account, invitee, team_id):
    member_id = await get_member_id(invitee, team_id)
    cursor = await account.pull_cursor()

    await invitee.client.post(f"/teams/{team_id}/decline")

    assert await account.pull_removed_ids(cursor) == {member_id}


async def test_revoked_invitation_cannot_be_accepted(account, invitee, team_id):
    await account.client.delete(f"/teams/{team_id}/members/{await get_member_id(invitee, team_id)}")

    assert (await invitee.client.post(f"/teams/{team_id}/join")).status_code == 404


async def test_unconfirmed_account_cannot_invite(create_account):
    owner = await create_account(email_confirmed=False)

    response = await send_invitation(owner, await create_team(owner), "ben@example.com")

    assert response.json()["code"] == "email_not_confirmed"


async def test_invitee_cannot_invite(invitee, team_id):
    assert (await send_invitation(invitee, team_id, "carla@example.com")).status_code == 403


async def test_active_member_cannot_be_invited(account, team_id):
    response = await send_invitation(account, team_id, account.email)

    assert response.json()["code"] == "already_team_member"


@pytest.mark.usefixtures("invitee")
async def test_invitations_count_toward_the_member_limit(account, team_id, monkeypatch):
    monkeypatch.setattr("daybranch.teams.service.MAX_TEAM_MEMBERS", 2)

    response = await send_invitation(account, team_id, "carla@example.com")

    assert response.json()["code"] == "team_member_limit"


async def test_31st_invitation_in_an_hour_is_rate_limited(account, team_id):
    responses = [await send_invitation(account, team_id, "ben@example.com") for _ in range(31)]

    assert [response.status_code for response in responses[-2:]] == [200, 429]
