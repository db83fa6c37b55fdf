from tests.support.auth import change_email, confirm_email, get_link_token
from tests.support.teams import get_member_id, list_message_types, list_messages, send_invitation


async def test_members_are_told_when_one_leaves(account, teammate, team_id):
    await teammate.client.post(f"/teams/{team_id}/leave")

    assert await list_message_types(account, team_id) == ["member_joined", "member_left"]


async def test_inviter_is_told_of_a_declined_invitation(teammate, team_id, create_account):
    invitee = await create_account()
    await send_invitation(teammate, team_id, invitee.email)

    await invitee.client.post(f"/teams/{team_id}/decline")

    assert (await list_message_types(teammate, team_id))[-1] == "invitation_declined"


async def test_new_owner_is_told_of_a_transfer(account, teammate, team_id):
    member_id = await get_member_id(teammate, team_id)

    await account.client.post(f"/teams/{team_id}/transfer", json={"memberId": member_id})

    assert (await list_message_types(teammate, team_id))[-1] == "team_transferred"


async def test_invitation_of_an_address_without_an_account_names_the_inviter(
    client, teammate, team_id, create_account, mailer
):
    await send_invitation(teammate, team_id, "carla@example.com")
    invitee = await create_account()

    await change_email(invitee, "carla@example.com")
    await confirm_email(client, get_link_token(mailer.sent[-1]))

    [message] = await list_messages(invitee, team_id)
    assert message["actorId"] == teammate.id
