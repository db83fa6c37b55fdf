from uuid import UUID

from daybranch.models.team_member import MemberStatus, TeamRole
from daybranch.schemas.base import Instant
from daybranch.schemas.rows import SyncedRow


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
