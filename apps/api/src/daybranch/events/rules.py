from datetime import UTC, datetime, time

from pydantic import TypeAdapter

from daybranch.contacts.models import Contact
from daybranch.contexts.models import Context
from daybranch.events import exclusions
from daybranch.events.models import Event
from daybranch.events.schemas import MAX_EXCLUDED_OCCURRENCES, EventPayload
from daybranch.sync.recurrence_validation import validate_recurrence
from daybranch.sync.rejections import InvalidFieldError
from daybranch.sync.rules import Edit, OwnedTableRules
from daybranch.tasks.models import Task


class EventRules(OwnedTableRules[Event]):
    model = Event
    payload_adapter = TypeAdapter(EventPayload)
    required_fields = ("title", "start", "end")
    references = (("context_id", Context), ("contact_id", Contact), ("task_id", Task))
    update_only_fields = (exclusions.PATCH_FIELD,)

    async def validate_edit(self, edit: Edit[Event]) -> None:
        start = edit.get_value("start")
        if edit.get_value("end") < start:
            raise InvalidFieldError("end")
        _validate_all_day(edit)
        if len(exclusions.merge_excluded_starts(edit)) > MAX_EXCLUDED_OCCURRENCES:
            raise InvalidFieldError(exclusions.LIST_FIELD)
        series_start = start.astimezone(UTC).date() if edit.get_value("all_day") else start
        await validate_recurrence(edit, series_start, default_time_zone=self.user.time_zone)
        await self.resolve_reference(edit, "context_id", Context)
        await self.resolve_reference(edit, "contact_id", Contact)
        await self.resolve_reference(edit, "task_id", Task, must_own=False)

    async def apply_edit(self, edit: Edit[Event]) -> None:
        excluded_starts = exclusions.merge_excluded_starts(edit)
        exclusions.record_patch_timestamps(edit)
        edit.fields.pop(exclusions.PATCH_FIELD, None)
        await super().apply_edit(edit)
        # Not written through `edit.fields`: a patch must leave the whole list's timestamp alone.
        if excluded_starts != edit.row.excluded_occurrence_starts:
            edit.row.excluded_occurrence_starts = excluded_starts


def _validate_all_day(edit: Edit[Event]) -> None:
    for field_name in ("start", "end"):
        sent_instant = edit.payload.get(field_name, edit.get_value(field_name))
        if edit.payload.get("all_day") and not _is_utc_midnight(sent_instant):
            raise InvalidFieldError(field_name)
        if not _is_utc_midnight(edit.get_value(field_name)):
            # The times of a later edit win against the flag of another device's earlier one.
            edit.ensure_value("all_day", False)


def _is_utc_midnight(instant: datetime) -> bool:
    return instant.astimezone(UTC).time() == time.min
