from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from daybranch.database import build_reference_column
from daybranch.sync.models import SyncedModel


class TeamRole(StrEnum):
    OWNER = auto()
    MEMBER = auto()


class MemberStatus(StrEnum):
    INVITED = auto()
    ACTIVE = auto()


class Team(SyncedModel):
    __tablename__ = "teams"

    name: Mapped[str]
    owner_id: Mapped[UUID] = build_reference_column("users", on_delete="CASCADE")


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
    invited_at: Mapped[datetime]
    joined_at: Mapped[datetime | None]
