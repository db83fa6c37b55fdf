async def create_team(owner, *members):
    """Returns the id of a new team that `members` have joined."""
    response = await owner.client.post("/teams", json={"name": "Studio"})
    team_id = response.raise_for_status().json()["id"]
    for member in members:
        (await send_invitation(owner, team_id, member.email)).raise_for_status()
        (await member.client.post(f"/teams/{team_id}/join")).raise_for_status()
    return team_id


async def send_invitation(inviter, team_id, email):
    return await inviter.client.post(f"/teams/{team_id}/invitations", json={"email": email})


async def get_member_id(account, team_id):
    members = (await account.pull_rows("teamMembers")).values()
    return next(
        row["id"] for row in members if (row["teamId"], row["userId"]) == (team_id, account.id)
    )


async def list_messages(account, ref_id):
    """Returns the messages about a task or a team, oldest first."""
    messages = (await account.pull_rows("messages")).values()
    return sorted(
        (row for row in messages if row["refId"] == ref_id), key=lambda row: row["createdAt"]
    )


async def list_message_types(account, ref_id):
    return [row["topic"] or row["kind"] for row in await list_messages(account, ref_id)]
