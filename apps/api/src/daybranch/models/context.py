from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from daybranch.db.base import build_reference_column
from daybranch.models.base import OwnedModel
from daybranch.models.client import ClientMixin


class ContextColor(StrEnum):
    GREEN = auto()
    BLUE = auto()
    AMBER = auto()
    VIOLET = auto()
    ROSE = auto()
    TEAL = auto()


class Context(ClientMixin, OwnedModel):
    __tablename__ = "contexts"

    parent_id: Mapped[UUID | None] = build_reference_column("contexts", on_delete="SET NULL")
    name: Mapped[str]
    color: Mapped[ContextColor] = mapped_column(default=ContextColor.GREEN)
    sort_order: Mapped[int] = mapped_column(BigInteger, default=0)
