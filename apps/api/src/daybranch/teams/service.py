from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import select

from daybranch.changes.write_context import WriteContext
from daybranch.core.errors import EmailNotConfirmedError, ForbiddenError, NotFoundError
from daybranch.models.message import MessageKind, MessageTopic
from daybranch.models.team import Team
from daybranch.models.team_member import MemberStatus, TeamMember, TeamRole
from daybranch.models.user import User
from daybranch.teams.errors import (
    AlreadyTeamMemberError,
    OwnerCannotLeaveError,
    TeamMemberLimitError,
)
from daybranch.teams.membership import (
    delete_team_and_members,
    end_memberships,
    end_own_membership,
    link_invitation,
    list_members,
    mark_team_changed,
    send_to_active_members,
    set_team_owner,
)

MAX_TEAM_MEMBERS = 100


@dataclass(frozen=True)
class TeamAccess:
    """A team as loaded for one of its members or invitees."""

    team: Team
    members: Sequence[TeamMember]
    caller: TeamMember

    def require_owner(self) -> None:
        if self.caller.role != TeamRole.OWNER:
            raise ForbiddenError(f"only the owner of team {self.team.id} may do this")

    def get_member(self, member_id: UUID) -> TeamMember:
        for member in self.members:
            if member.id == member_id:
                return member
        raise NotFoundError("team member", member_id)


async def get_team_access(write: WriteContext, team_id: UUID) -> TeamAccess:
    members = await list_members(write, team_id)
    for member in members:
        if member.user_id == write.user.id:
            return TeamAccess(await write.session.get_one(Team, team_id), members, member)
    raise NotFoundError("team", team_id)


def create_team(write: WriteContext, name: str) -> Team:
    user = write.user
    team = Team(id=uuid4(), name=name, owner_id=user.id)
    owner = TeamMember(
        team_id=team.id,
        user_id=user.id,
        role=TeamRole.OWNER,
        invited_email=user.email,
        invited_at=write.now,
    )
    _activate_member(write, owner)
    write.session.add_all([team, owner])
    return team


def rename_team(access: TeamAccess, name: str) -> None:
    access.require_owner()
    access.team.name = name


async def invite_member(write: WriteContext, access: TeamAccess, email: str) -> TeamMember:
    """Invites `email`, or renews its invitation. `write` must have it as `invited_email`."""
    if access.caller.status != MemberStatus.ACTIVE:
        raise ForbiddenError(f"only an active member of team {access.team.id} may invite")
    if not write.user.email_confirmed:
        raise EmailNotConfirmedError(user_id=write.user.id)

    invitation = next((member for member in access.members if member.invited_email == email), None)
    if invitation is None:
        if len(access.members) >= MAX_TEAM_MEMBERS:
            raise TeamMemberLimitError(access.team.id, MAX_TEAM_MEMBERS)
        invitation = TeamMember(team_id=access.team.id, invited_email=email)
        write.session.add(invitation)
    elif invitation.status == MemberStatus.ACTIVE:
        raise AlreadyTeamMemberError(access.team.id)
    invitation.inviter_id = write.user.id
    invitation.invited_at = write.now

    invitee_id = await write.session.scalar(
        select(User.id).filter_by(email=email, email_confirmed=True)
    )
    if invitee_id is not None and invitation.user_id is None:
        await link_invitation(write, access.team, invitation, invitee_id=invitee_id)
    return invitation


async def get_invitation_locale(write: WriteContext, invitation: TeamMember) -> str:
    """Returns the invitee's locale, or the inviter's if the address has no confirmed account."""
    return (await write.session.get_one(User, invitation.user_id or write.user.id)).locale


async def join_team(write: WriteContext, access: TeamAccess) -> None:
    if access.caller.status == MemberStatus.ACTIVE:
        return
    _activate_member(write, access.caller)
    send_to_active_members(write, access.team, access.members, MessageKind.MEMBER_JOINED)
    await mark_team_changed(write, access.team.id)


async def decline_invitation(write: WriteContext, access: TeamAccess) -> None:
    if access.caller.status == MemberStatus.ACTIVE:
        raise AlreadyTeamMemberError(access.team.id)
    await end_own_membership(write, access.team, access.caller)


async def leave_team(write: WriteContext, access: TeamAccess) -> None:
    _require_non_owner(access.team, access.caller)
    await end_own_membership(write, access.team, access.caller)


async def remove_member(write: WriteContext, access: TeamAccess, member_id: UUID) -> None:
    access.require_owner()
    member = access.get_member(member_id)
    _require_non_owner(access.team, member)
    send_to_active_members(write, access.team, [member], MessageTopic.MEMBER_REMOVED)
    await end_memberships(write, access.team, [member])


async def transfer_ownership(write: WriteContext, access: TeamAccess, member_id: UUID) -> None:
    access.require_owner()
    member = access.get_member(member_id)
    if member.user_id is None or member.status != MemberStatus.ACTIVE:
        raise NotFoundError("active team member", member_id)
    await set_team_owner(write, access.team, member.user_id)


async def delete_team(write: WriteContext, access: TeamAccess) -> None:
    access.require_owner()
    send_to_active_members(write, access.team, access.members, MessageTopic.MEMBER_REMOVED)
    await delete_team_and_members(write, access.team)


def _activate_member(write: WriteContext, member: TeamMember) -> None:
    member.status = MemberStatus.ACTIVE
    member.display_name = write.user.display_name
    member.joined_at = write.now


def _require_non_owner(team: Team, member: TeamMember) -> None:
    if member.role == TeamRole.OWNER:
        raise OwnerCannotLeaveError(team.id)
