"""Enforces the limits on the number of rows and the text that an account stores."""

from datetime import datetime
from http import HTTPStatus
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.changes.fields import get_text_columns
from daybranch.core.error_codes import ErrorCode
from daybranch.core.errors import ApiError
from daybranch.models.base import Fields, SyncedModel
from daybranch.models.unsynced.row_usage import RowUsage, UsageCategory
from daybranch.models.user import User
from daybranch.schemas.limits import get_limits


class RowQuotaError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class RowLimitError(RowQuotaError):
    code = ErrorCode.ROW_LIMIT


class TextLimitError(RowQuotaError):
    code = ErrorCode.TEXT_LIMIT


class Usage(NamedTuple):
    row_count: int
    text_bytes: int


async def load_usage(session: AsyncSession, user: User, *, now: datetime) -> Usage:
    """Returns the totals that count toward the limits of `user`.

    Deleted rows count only by the amount by which they exceed a limit themselves. Deleting
    therefore frees space at once, while an account still stores at most twice its limits.
    """
    limits = get_limits(user, now=now)
    statement = select(RowUsage.category, RowUsage.row_count, RowUsage.text_bytes)
    totals = dict.fromkeys(UsageCategory, Usage(0, 0)) | {
        category: Usage(row_count, text_bytes)
        for category, row_count, text_bytes in await session.execute(
            statement.filter_by(user_id=user.id).execution_options(autoflush=False)
        )
    }
    live, deleted = totals[UsageCategory.LIVE], totals[UsageCategory.DELETED]
    return Usage(
        live.row_count + max(0, deleted.row_count - limits.row_limit),
        live.text_bytes + max(0, deleted.text_bytes - limits.text_limit_bytes),
    )


class RowQuota:
    """Adds up the growth of one write, because `RowUsage` changes only when it is published."""

    def __init__(self, session: AsyncSession, user: User, now: datetime) -> None:
        self._session = session
        self._user = user
        self._now = now
        self._usage: Usage | None = None

    async def reserve_space(self, *, row_count: int, text_bytes: int) -> None:
        """Raises `RowQuotaError` if a positive amount takes its total over the limit."""
        if row_count <= 0 and text_bytes <= 0:
            return
        if self._usage is None:
            self._usage = await load_usage(self._session, self._user, now=self._now)
        usage = Usage(self._usage.row_count + row_count, self._usage.text_bytes + text_bytes)
        limits = get_limits(self._user, now=self._now)
        if row_count > 0 and usage.row_count > limits.row_limit:
            raise RowLimitError(f"{usage.row_count} rows exceed the limit of {limits.row_limit}")
        if text_bytes > 0 and usage.text_bytes > limits.text_limit_bytes:
            raise TextLimitError(
                f"{usage.text_bytes} bytes of text exceed the limit of {limits.text_limit_bytes}"
            )
        self._usage = usage


def estimate_text_bytes(model: type[SyncedModel], fields: Fields) -> int:
    """Returns about what `fields` contribute to the `text_bytes` of a row of `model`."""
    return sum(estimate_value_bytes(fields.get(column.key)) for column in get_text_columns(model))


def estimate_added_bytes(model: type[SyncedModel], stored_fields: Fields, fields: Fields) -> int:
    """Returns the growth of a row, which can be negative, when `fields` are written to it."""
    replaced_fields = {name: stored_fields.get(name) for name in fields}
    return estimate_text_bytes(model, fields) - estimate_text_bytes(model, replaced_fields)


def estimate_value_bytes(value: object) -> int:
    if isinstance(value, list | dict):
        return sum(map(estimate_value_bytes, value))
    return 0 if value is None else len(str(value).encode())
