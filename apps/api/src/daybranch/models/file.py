from sqlalchemy import ColumnElement
from sqlalchemy.orm import Mapped

from daybranch.db.filters import build_exists_filter
from daybranch.models.base import OwnedModel, ViewerId
from daybranch.models.file_link import FileLink


class File(OwnedModel):
    __tablename__ = "files"

    name: Mapped[str]
    current_version: Mapped[int]

    @classmethod
    def build_visibility_filter(cls, user_id: ViewerId) -> ColumnElement[bool]:
        return (cls.owner_id == user_id) | build_exists_filter(
            FileLink,
            FileLink.file_id == cls.id,
            FileLink.deleted_at.is_(None),
            FileLink.build_visibility_filter(user_id),
        )
