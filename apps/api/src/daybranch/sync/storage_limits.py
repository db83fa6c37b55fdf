"""Applies the limits on rows and text to each change of a push."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any

from daybranch.changes.edit import Edit
from daybranch.changes.rejections import ChangeRejectedError
from daybranch.changes.row_quota import RowQuotaError, estimate_added_bytes, estimate_value_bytes
from daybranch.changes.write_context import WriteContext
from daybranch.events.series import exclusions
from daybranch.models.diary_entry import DiaryEntry, DiarySource
from daybranch.models.event import Event
from daybranch.models.task import Task
from daybranch.models.user import User
from daybranch.rate_limits.service import RateLimit, RateLimitedError, record_attempt
from daybranch.schemas.sync import RejectionReason
from daybranch.sync.parsing import ParsedChange

EXEMPTION_LIMIT = RateLimit("changes over a storage limit", 1000, window=timedelta(days=1))
"""A client can disguise any change as an exempt one, so their number is limited too."""


class StorageLimits:
    def __init__(self, write: WriteContext, changes: Sequence[ParsedChange]) -> None:
        self._write = write
        self._deleted_ids = {change.row_id for change in changes if change.fields.get("deleted_at")}

    async def check_edit(self, edit: Edit[Any]) -> None:
        """Raises `ChangeRejectedError` if the validated `edit` adds data past a limit."""
        if isinstance(edit.row, User):
            return
        try:
            await self._write.row_quota.reserve_space(
                row_count=int(edit.is_new), text_bytes=_estimate_edit_bytes(edit)
            )
        except RowQuotaError as error:
            if not (self._is_exempt(edit) and await self._consume_exemption()):
                raise ChangeRejectedError(RejectionReason(error.code)) from error

    def _is_exempt(self, edit: Edit[Any]) -> bool:
        """Returns whether the app sends such an edit as a part of completing or deleting."""
        match edit.row:
            case Task():
                # Completing a repeating task can extend its rule.
                return not edit.is_new and "recent_occurrences" in edit.fields
            case DiaryEntry() as entry:
                is_automatic = (
                    entry.source != DiarySource.MANUAL or "timer_started_at" in edit.fields
                )
                return edit.is_new and is_automatic and not entry.note
            case Event():
                # Deleting an occurrence copies it to a new row, excludes it and deletes the copy.
                return edit.row.id in self._deleted_ids or exclusions.PATCH_FIELD in edit.fields
            case _:
                return False

    async def _consume_exemption(self) -> bool:
        write = self._write
        try:
            await record_attempt(write.session, EXEMPTION_LIMIT, str(write.user.id), now=write.now)
        except RateLimitedError:
            return False
        return True


def _estimate_edit_bytes(edit: Edit[Any]) -> int:
    stored = {} if edit.is_new else {name: getattr(edit.row, name, None) for name in edit.fields}
    exclusion_bytes = estimate_value_bytes(edit.fields.get(exclusions.PATCH_FIELD))
    return estimate_added_bytes(type(edit.row), stored, edit.fields) + exclusion_bytes
