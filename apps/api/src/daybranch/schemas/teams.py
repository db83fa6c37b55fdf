from uuid import UUID

from daybranch.models.team_member import MemberStatus, TeamRole
from daybranch.schemas.base import ApiModel, Instant, ShortName
from daybranch.schemas.rows import SyncedRow
from daybranch.schemas.users import EmailAddress


class TeamRead(SyncedRow):
    name: str
    owner_id: UUID


class TeamMemberRead(SyncedRow):
    team_id: UUID
    user_id: UUID | None
    role: TeamRole
    status: MemberStatus
    invited_email: str
    display_name: str
    invited_at: Instant
    joined_at: Instant | None


class TeamNameRequest(ApiModel):
    name: ShortName


class InvitationRequest(ApiModel):
    email: EmailAddress


class OwnershipTransferRequest(ApiModel):
    member_id: UUID
