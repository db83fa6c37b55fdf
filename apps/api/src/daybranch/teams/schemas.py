from uuid import UUID

from daybranch.schemas import ApiModel, Instant, ShortName
from daybranch.sync.base_schemas import SyncedRow
from daybranch.teams.models import MemberStatus, TeamRole
from daybranch.users.schemas import EmailAddress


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
