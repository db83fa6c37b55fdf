import enum
from datetime import datetime
from typing import Any, ClassVar, Literal

from sqlalchemy import ARRAY, DateTime, Enum, ForeignKey, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, MappedColumn, mapped_column


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        list[datetime]: ARRAY(DateTime(timezone=True)),
        # Stored as the value that the API uses, so a new member needs no migration.
        enum.StrEnum: Enum(
            enum.StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def build_reference_column(
    table_name: str, *, on_delete: Literal["CASCADE", "SET NULL"], use_alter: bool = False
) -> MappedColumn[Any]:
    """Returns an indexed foreign key that is checked at commit, so insert order is free."""
    foreign_key = ForeignKey(
        f"{table_name}.id",
        ondelete=on_delete,
        deferrable=True,
        initially="DEFERRED",
        use_alter=use_alter,
    )
    return mapped_column(foreign_key, index=True)
