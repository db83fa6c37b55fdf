"""The effects of a membership that starts or ends, for team routes and account changes."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from daybranch.changes.cascades import mark_matching_rows
from daybranch.changes.write_context import WriteContext
from daybranch.messages.service import send_message
from daybranch.models.message import MessageTopic
from daybranch.models.team import Team
from daybranch.models.team_member import MemberStatus, TeamMember, TeamRole
from daybranch.models.user import User
from daybranch.tasks.assignments import unassign_former_teammates


async def list_members(write: WriteContext, team_id: UUID) -> Sequence[TeamMember]:
    """Returns the members in the order in which they joined, followed by the invitees."""
    statement = select(TeamMember).filter_by(team_id=team_id).order_by(TeamMember.joined_at)
    return (await write.session.scalars(statement)).all()


async def mark_team_changed(write: WriteContext, team_id: UUID) -> None:
    """Publishes a team and its members after a change to their visibility."""
    write.mark_changed(Team, [team_id])
    await mark_matching_rows(write, TeamMember, TeamMember.team_id == team_id)


async def link_invitation(
    write: WriteContext, team: Team, invitation: TeamMember, *, invitee_id: UUID, inviter: User
) -> None:
    invitation.user_id = invitee_id
    send_message(
        write,
        invitee_id,
        MessageTopic.TEAM_INVITATION,
        actor=inviter,
        ref_id=team.id,
        subject=team.name,
    )
    await mark_team_changed(write, team.id)


async def set_team_owner(write: WriteContext, team: Team, new_owner_id: UUID) -> None:
    team.owner_id = new_owner_id
    for member in await list_members(write, team.id):
        member.role = TeamRole.OWNER if member.user_id == new_owner_id else TeamRole.MEMBER


async def end_memberships(write: WriteContext, team: Team, members: Sequence[TeamMember]) -> None:
    await mark_team_changed(write, team.id)
    for member in members:
        await write.session.delete(member)
    await unassign_former_teammates(write, [member.user_id for member in members if member.user_id])


async def delete_team_and_members(write: WriteContext, team: Team) -> None:
    await end_memberships(write, team, await list_members(write, team.id))
    await write.session.delete(team)


async def attach_invitations(write: WriteContext) -> None:
    """Links the invitations for the confirmed address of `write.user`, and unlinks all others.

    `write` must have been opened with that address as `invited_email`.
    """
    user = write.user
    for member in await _list_memberships(write):
        if member.status == MemberStatus.ACTIVE:
            if user.email_confirmed:
                member.invited_email = user.email
        elif member.invited_email != user.email or not user.email_confirmed:
            member.user_id = None
            await mark_team_changed(write, member.team_id)
    if user.email_confirmed:
        await _link_pending_invitations(write)


async def leave_all_teams(write: WriteContext) -> None:
    """Removes `write.user` from every team. An owned team is transferred to its earliest member."""
    for membership in await _list_memberships(write):
        team = await write.session.get_one(Team, membership.team_id)
        successor_ids = [
            member.user_id
            for member in await list_members(write, team.id)
            if member.user_id and member is not membership and member.status == MemberStatus.ACTIVE
        ]
        if not successor_ids:
            await delete_team_and_members(write, team)
            continue
        if membership.role == TeamRole.OWNER:
            await set_team_owner(write, team, successor_ids[0])
        await end_memberships(write, team, [membership])
    await write.session.flush()


async def _list_memberships(write: WriteContext) -> Sequence[TeamMember]:
    return (await write.session.scalars(select(TeamMember).filter_by(user_id=write.user.id))).all()


async def _link_pending_invitations(write: WriteContext) -> None:
    session = write.session
    team_ids = {member.team_id for member in await _list_memberships(write)}
    statement = select(TeamMember).filter_by(invited_email=write.user.email, user_id=None)
    for invitation in await session.scalars(statement):
        if invitation.team_id in team_ids:
            # The user already joined this team under a previous address.
            await session.delete(invitation)
        else:
            team = await session.get_one(Team, invitation.team_id)
            owner = await session.get_one(User, team.owner_id)
            await link_invitation(write, team, invitation, invitee_id=write.user.id, inviter=owner)
