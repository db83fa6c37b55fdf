"""The epoch identifies one history of the database. A cursor is valid only within its epoch."""

from http import HTTPStatus
from uuid import UUID

from sqlalchemy import Text, Uuid, case, cast, func, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.core.error_codes import ErrorCode
from daybranch.core.errors import ApiError
from daybranch.models.unsynced.database_epoch import DatabaseEpoch

# `pg_restore` creates the table again, so its copy differs in at least one of these identifiers.
_CURRENT_FINGERPRINT = literal_column(
    """concat_ws(
        '/',
        (SELECT system_identifier FROM pg_control_system()),
        (SELECT oid FROM pg_database WHERE datname = current_database()),
        database_epoch.tableoid
    )""",
    Text,
)
CURRENT_EPOCH = case(
    (DatabaseEpoch.fingerprint == _CURRENT_FINGERPRINT, DatabaseEpoch.id),
    else_=cast(func.md5(func.concat(DatabaseEpoch.id, _CURRENT_FINGERPRINT)), Uuid),
)
"""The stored id in the original database, and a distinct id in each restored copy."""


class DatabaseRestoredError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.DATABASE_RESTORED


async def load_epoch(session: AsyncSession) -> UUID:
    epoch: UUID = (await session.scalars(select(CURRENT_EPOCH))).one()
    return epoch


def check_epoch(epoch: UUID, expected_epoch: UUID | None) -> None:
    if expected_epoch not in (None, epoch):
        raise DatabaseRestoredError(f"databaseEpoch is {epoch}, not {expected_epoch}")
