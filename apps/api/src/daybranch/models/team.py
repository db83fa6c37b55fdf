from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Mapped

from daybranch.db.base import build_reference_column
from daybranch.db.filters import build_exists_filter
from daybranch.models.base import SyncedModel, ViewerId
from daybranch.models.team_member import TeamMember


class Team(SyncedModel):
    __tablename__ = "teams"

    name: Mapped[str]
    owner_id: Mapped[UUID] = build_reference_column("users", on_delete="CASCADE")

    @classmethod
    def build_visibility_filter(cls, user_id: ViewerId) -> ColumnElement[bool]:
        return build_exists_filter(
            TeamMember, TeamMember.team_id == cls.id, TeamMember.user_id == user_id
        )
