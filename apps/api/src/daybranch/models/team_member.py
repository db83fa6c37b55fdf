from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ColumnElement, UniqueConstraint, or_
from sqlalchemy.orm import Mapped, aliased, mapped_column

from daybranch.db.base import build_reference_column
from daybranch.db.filters import build_exists_filter
from daybranch.models.base import SyncedModel, ViewerId


class TeamRole(StrEnum):
    OWNER = auto()
    MEMBER = auto()


class MemberStatus(StrEnum):
    INVITED = auto()
    ACTIVE = auto()


class TeamMember(SyncedModel):
    __tablename__ = "team_members"
    __table_args__ = (UniqueConstraint("team_id", "user_id"),)

    team_id: Mapped[UUID] = build_reference_column("teams", on_delete="CASCADE")
    user_id: Mapped[UUID | None] = build_reference_column("users", on_delete="CASCADE")
    """Null until an account has confirmed `invited_email`."""
    role: Mapped[TeamRole] = mapped_column(default=TeamRole.MEMBER)
    status: Mapped[MemberStatus] = mapped_column(default=MemberStatus.INVITED)
    invited_email: Mapped[str] = mapped_column(index=True)
    display_name: Mapped[str] = mapped_column(default="")
    """A copy of the user's name, because users pull only their own row. Empty until they join."""
    inviter_id: Mapped[UUID | None] = build_reference_column("users", on_delete="SET NULL")
    invited_at: Mapped[datetime]
    joined_at: Mapped[datetime | None]

    @classmethod
    def build_visibility_filter(cls, user_id: ViewerId) -> ColumnElement[bool]:
        """Active members see all rows of the team; invitees only their own and the owner's."""
        viewer = aliased(TeamMember)
        return build_exists_filter(
            viewer,
            viewer.team_id == cls.team_id,
            viewer.user_id == user_id,
            or_(
                viewer.status == MemberStatus.ACTIVE,
                viewer.id == cls.id,
                cls.role == TeamRole.OWNER,
            ),
        )
