from dataclasses import replace
from datetime import UTC, datetime, time

from pydantic import TypeAdapter

from daybranch.changes.edit import Edit
from daybranch.changes.fields import select_winning_fields
from daybranch.changes.rejections import ChangeRejectedError, InvalidFieldError
from daybranch.events.series import exclusions
from daybranch.events.series.change import plan_series_change
from daybranch.events.series.merge import SeriesMerge
from daybranch.events.series.past_end import keep_deleted_past_end
from daybranch.models.contact import Contact
from daybranch.models.context import Context
from daybranch.models.event import SCHEDULE_FIELDS, Event
from daybranch.models.task import Task
from daybranch.schemas.events import MAX_EXCLUDED_OCCURRENCES, EventPayload
from daybranch.schemas.sync import RejectionReason
from daybranch.sync.rules.base import OwnedTableRules
from daybranch.sync.rules.recurrence import validate_recurrence
from daybranch.tasks.blocks import build_ending_fields, update_block_titles


class EventRules(OwnedTableRules[Event]):
    model = Event
    payload_adapter = TypeAdapter(EventPayload)
    required_fields = ("title", "start", "end")
    references = (("context_id", Context), ("contact_id", Contact), ("task_id", Task))
    update_only_fields = (exclusions.PATCH_FIELD, "base")

    def is_permitted(self, edit: Edit[Event]) -> bool:
        return super().is_permitted(edit) and edit.row.subscription_id is None

    async def validate_edit(self, edit: Edit[Event]) -> None:
        await self._resolve_alias(edit)
        if "base" in edit.payload:
            merge = await self._plan_merge(edit)
            edit.write_planned_rows = merge.write_rows
        if "split_ids" in edit.fields and not (edit.is_new or edit.is_recovery):
            raise InvalidFieldError("base")
        _validate_times(edit)
        if _is_starting_series(edit):
            edit.fields["series_id"] = edit.row.id
        if len(exclusions.merge_excluded_starts(edit)) > MAX_EXCLUDED_OCCURRENCES:
            raise InvalidFieldError(exclusions.LIST_FIELD)
        start = edit.get_value("start")
        series_start = start.astimezone(UTC).date() if edit.get_value("all_day") else start
        await validate_recurrence(self.write, edit, series_start)
        await self._resolve_references(edit)
        if edit.is_new and edit.payload.get("task_id") and edit.fields["task_id"] is None:
            # The block was created offline, for a task that has been deleted or taken back since.
            edit.fields |= build_ending_fields(edit.row, self.write.now)

    async def apply_edit(self, edit: Edit[Event]) -> None:
        excluded_starts = exclusions.merge_excluded_starts(edit)
        exclusions.record_patch_timestamps(edit)
        edit.fields.pop(exclusions.PATCH_FIELD, None)
        with keep_deleted_past_end(edit.row, edit.updated_at):
            await super().apply_edit(edit)
        # Not written through `edit.fields`: a patch must not update the list's timestamp.
        if excluded_starts != edit.row.excluded_occurrence_starts:
            edit.row.excluded_occurrence_starts = excluded_starts
        if edit.write_planned_rows:
            edit.write_planned_rows()

    async def finish_batch(self) -> None:
        await update_block_titles(self.write)

    async def _resolve_alias(self, edit: Edit[Event]) -> None:
        if edit.row.alias_of_id is None:
            return
        lookup = await self.rows.look_up_row(Event, edit.row.alias_of_id)
        if lookup.visible_row is None:
            raise ChangeRejectedError(RejectionReason.NOT_FOUND)
        edit.row = lookup.visible_row
        edit.fields = select_winning_fields(edit.row, edit.payload, edit.updated_at)

    async def _plan_merge(self, edit: Edit[Event]) -> SeriesMerge:
        """Removes `SCHEDULE_FIELDS` from `edit.fields`: the merge computes them for each row."""
        # A value that loses on this row can still win on one that was split from it.
        sent_edit = replace(edit, fields=edit.payload["base"] | edit.payload)
        _validate_times(sent_edit)
        await self._resolve_references(sent_edit)
        merged_names = {*SCHEDULE_FIELDS, *self.update_only_fields, "split_ids"}
        edit.fields = {name: edit.fields[name] for name in edit.fields.keys() - merged_names}
        return await plan_series_change(self.rows, sent_edit, self.write.expansion_budget)

    async def _resolve_references(self, edit: Edit[Event]) -> None:
        await self.resolve_reference(edit, "context_id", Context)
        await self.resolve_reference(edit, "contact_id", Contact)
        await self.resolve_reference(edit, "task_id", Task, must_own=False)


def _is_starting_series(edit: Edit[Event]) -> bool:
    """Returns whether `edit` gives a row its first rule and names no series for it."""
    had_rule = not edit.is_new and edit.row.recurrence_rule is not None
    return (
        bool(edit.fields.get("recurrence_rule"))
        and not had_rule
        and not edit.fields.get("series_id")
    )


def _validate_times(edit: Edit[Event]) -> None:
    if edit.get_value("end") < edit.get_value("start"):
        raise InvalidFieldError("end")
    for field_name in ("start", "end"):
        sent_instant = edit.payload.get(field_name, edit.get_value(field_name))
        if edit.payload.get("all_day") and not _is_utc_midnight(sent_instant):
            raise InvalidFieldError(field_name)
        if not _is_utc_midnight(edit.get_value(field_name)):
            # `start` and `end` from a later edit override `all_day` from an earlier one.
            edit.ensure_value("all_day", False)


def _is_utc_midnight(instant: datetime) -> bool:
    return instant.astimezone(UTC).time() == time.min
