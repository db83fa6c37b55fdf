"""The effects of a membership that starts or ends, for team routes and account changes."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from daybranch.changes.cascades import mark_matching_rows
from daybranch.changes.write_context import WriteContext
from daybranch.messages.service import send_message
from daybranch.models.message import MessageTopic, MessageType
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


def send_to_active_members(
    write: WriteContext, team: Team, members: Sequence[TeamMember], kind_or_topic: MessageType
) -> None:
    for member in members:
        if member.user_id is not None and member.status == MemberStatus.ACTIVE:
            send_message(
                write,
                member.user_id,
                kind_or_topic,
                actor=write.user,
                ref_id=team.id,
                subject=team.name,
            )


async def link_invitation(
    write: WriteContext, team: Team, invitation: TeamMember, *, invitee_id: UUID
) -> None:
    invitation.user_id = invitee_id
    send_message(
        write,
        invitee_id,
        MessageTopic.TEAM_INVITATION,
        actor=await write.session.get_one(User, invitation.inviter_id or team.owner_id),
        ref_id=team.id,
        subject=team.name,
    )
    await mark_team_changed(write, team.id)


async def set_team_owner(write: WriteContext, team: Team, new_owner_id: UUID) -> None:
    team.owner_id = new_owner_id
    for member in await list_members(write, team.id):
        member.role = TeamRole.OWNER if member.user_id == new_owner_id else TeamRole.MEMBER
        if member.role == TeamRole.OWNER:
            send_to_active_members(write, team, [member], MessageTopic.TEAM_TRANSFERRED)


async def end_own_membership(write: WriteContext, team: Team, membership: TeamMember) -> None:
    """Leaves `team` or declines its invitation, and tells the members or the inviter."""
    members = await list_members(write, team.id)
    if membership.status == MemberStatus.ACTIVE:
        send_to_active_members(write, team, members, MessageTopic.MEMBER_LEFT)
    else:
        inviter_id = membership.inviter_id or team.owner_id
        inviters = [member for member in members if member.user_id == inviter_id]
        send_to_active_members(write, team, inviters, MessageTopic.INVITATION_DECLINED)
    await end_memberships(write, team, [membership])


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
        await end_own_membership(write, team, membership)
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
            await link_invitation(write, team, invitation, invitee_id=write.user.id)
