from collections.abc import AsyncIterator
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from daybranch.api.dependencies.auth import CurrentUser
from daybranch.api.dependencies.common import AppSettings, DatabaseSession, RequestTime
from daybranch.api.dependencies.mail import MAIL_DELIVERY
from daybranch.changes.write_context import WriteContext, begin_write
from daybranch.mail.queue import queue_mail
from daybranch.mail.templates import build_invitation_mail
from daybranch.rate_limits.service import consume_mail_quota
from daybranch.schemas.teams import TeamMemberRead, TeamRead
from daybranch.teams import service
from daybranch.teams.schemas import InvitationRequest, OwnershipTransferRequest, TeamNameRequest

router = APIRouter(prefix="/teams", tags=["teams"])


async def open_write_context(
    user: CurrentUser, session: DatabaseSession, now: RequestTime
) -> AsyncIterator[WriteContext]:
    async with begin_write(session, user.id, now=now) as write:
        yield write


CallerWriteContext = Annotated[WriteContext, Depends(open_write_context, scope="function")]


@router.post("")
async def create_team(body: TeamNameRequest, write: CallerWriteContext) -> TeamRead:
    return TeamRead.model_validate(service.create_team(write, body.name))


@router.patch("/{team_id}")
async def rename_team(team_id: UUID, body: TeamNameRequest, write: CallerWriteContext) -> TeamRead:
    access = await service.get_team_access(write, team_id)
    service.rename_team(access, body.name)
    return TeamRead.model_validate(access.team)


@router.delete("/{team_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_team(team_id: UUID, write: CallerWriteContext) -> None:
    await service.delete_team(write, await service.get_team_access(write, team_id))


@router.post("/{team_id}/invitations", dependencies=[MAIL_DELIVERY])
async def invite_member(
    team_id: UUID,
    body: InvitationRequest,
    user: CurrentUser,
    session: DatabaseSession,
    settings: AppSettings,
    now: RequestTime,
) -> TeamMemberRead:
    """Invites an address. Inviting it again sends the e-mail again."""
    async with begin_write(session, user.id, now=now, invited_email=body.email) as write:
        access = await service.get_team_access(write, team_id)
        invitation = await service.invite_member(write, access, body.email)
        await consume_mail_quota(session, user.id, now=now)
        locale = await service.get_invitation_locale(write, invitation)
    mail = build_invitation_mail(
        recipient=body.email,
        has_account=invitation.user_id is not None,
        locale=locale,
        inviter_name=user.display_name,
        team_name=access.team.name,
        public_url=settings.public_url,
    )
    queue_mail(session, user.id, mail, now=now)
    return TeamMemberRead.model_validate(invitation)


@router.post("/{team_id}/join")
async def join_team(team_id: UUID, write: CallerWriteContext) -> TeamRead:
    access = await service.get_team_access(write, team_id)
    await service.join_team(write, access)
    return TeamRead.model_validate(access.team)


@router.post("/{team_id}/decline", status_code=HTTPStatus.NO_CONTENT)
async def decline_invitation(team_id: UUID, write: CallerWriteContext) -> None:
    await service.decline_invitation(write, await service.get_team_access(write, team_id))


@router.post("/{team_id}/leave", status_code=HTTPStatus.NO_CONTENT)
async def leave_team(team_id: UUID, write: CallerWriteContext) -> None:
    await service.leave_team(write, await service.get_team_access(write, team_id))


@router.delete("/{team_id}/members/{member_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_member(team_id: UUID, member_id: UUID, write: CallerWriteContext) -> None:
    """Removes a member or revokes an invitation. `member_id` is the id of a `teamMembers` row."""
    await service.remove_member(write, await service.get_team_access(write, team_id), member_id)


@router.post("/{team_id}/transfer")
async def transfer_ownership(
    team_id: UUID, body: OwnershipTransferRequest, write: CallerWriteContext
) -> TeamRead:
    access = await service.get_team_access(write, team_id)
    await service.transfer_ownership(write, access, body.member_id)
    return TeamRead.model_validate(access.team)
