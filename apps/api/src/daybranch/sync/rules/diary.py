from pydantic import TypeAdapter

from daybranch.changes.edit import Edit
from daybranch.changes.rejections import InvalidFieldError
from daybranch.diary.recordings import RECORDING_FIELDS, TIME_FIELDS, can_end_earlier
from daybranch.diary.shared_time import share_changed_entries
from daybranch.diary.task_fields import build_task_fields
from daybranch.diary.timer import Timer, get_run_entry_id
from daybranch.models.base import Fields
from daybranch.models.contact import Contact
from daybranch.models.context import Context
from daybranch.models.diary_entry import DiaryEntry, DiarySource
from daybranch.models.task import Task
from daybranch.schemas.diary import DiaryEntryPayload
from daybranch.sync.rules.base import OwnedTableRules


class DiaryEntryRules(OwnedTableRules[DiaryEntry]):
    model = DiaryEntry
    payload_adapter = TypeAdapter(DiaryEntryPayload)
    required_fields = ("start", "end")
    references = (("task_id", Task), ("context_id", Context), ("contact_id", Contact))

    def can_recreate(self, payload: Fields) -> bool:
        return payload.keys() >= RECORDING_FIELDS

    async def validate_edit(self, edit: Edit[DiaryEntry]) -> None:
        start, end = edit.get_value("start"), edit.get_value("end")
        if end < start or (end == start and edit.get_value("source") == DiarySource.MANUAL):
            raise InvalidFieldError("end")

        if self._is_timer_stop(edit):
            await self._merge_timer_stop(edit)
        elif _is_recording(edit) and not edit.is_new:
            _merge_recording(edit, edit.payload, is_replacing=edit.is_restoring)
        _derive_is_estimated(edit)
        await self.resolve_reference(edit, "context_id", Context)
        await self.resolve_reference(edit, "contact_id", Contact)
        await self._resolve_task(edit)

    async def apply_edit(self, edit: Edit[DiaryEntry]) -> None:
        await super().apply_edit(edit)
        if self._is_timer_stop(edit):
            self.user.timer_stop_logged_at = edit.updated_at
            if self.user.timer_started_at == edit.payload["start"]:
                Timer(self.write, self.rows).clear_current_run(edit.updated_at)

    async def finish_batch(self) -> None:
        await share_changed_entries(self.write)

    def _is_timer_stop(self, edit: Edit[DiaryEntry]) -> bool:
        if not _is_recording(edit):
            return False
        return edit.row.id == get_run_entry_id(self.user.id, edit.payload["start"])

    async def _merge_timer_stop(self, edit: Edit[DiaryEntry]) -> None:
        start, end = edit.payload["start"], edit.payload["end"]
        next_start = await Timer(self.write, self.rows).find_next_start(start)
        fields = edit.payload | {"timer_started_at": start}
        is_current_run = self.user.timer_started_at == start
        if next_start is not None and next_start < end and not is_current_run:
            fields["end"] = next_start
        if edit.is_new:
            edit.fields = fields
        else:
            _merge_recording(edit, fields, is_replacing=is_current_run)

    async def _resolve_task(self, edit: Edit[DiaryEntry]) -> None:
        chosen_names = [name for name in ("context_id", "contact_id") if edit.fields.get(name)]
        if "task_id" in edit.fields:
            task_id = edit.fields["task_id"]
            await self.check_reference(edit, "task_id", Task)
            task_fields = await build_task_fields(self.write, self.rows, edit.row, task_id)
            edit.fields |= task_fields | {name: edit.fields[name] for name in chosen_names}
        copied_names = edit.get_value("copied_field_names")
        edit.ensure_value(
            "copied_field_names", [name for name in copied_names if name not in chosen_names]
        )


def _is_recording(edit: Edit[DiaryEntry]) -> bool:
    # A recovery also sends every field, but of a row that the user may have edited.
    return edit.payload.keys() >= RECORDING_FIELDS and not edit.is_recovery


def _merge_recording(edit: Edit[DiaryEntry], fields: Fields, *, is_replacing: bool) -> None:
    """Merges a second create of a recording. `is_replacing` means that the first one was undone."""
    if fields["end"] < fields["start"]:
        raise InvalidFieldError("end")
    if is_replacing:
        edit.fields = fields | {"created_at": edit.updated_at}
    elif can_end_earlier(edit.row, fields["end"]):
        times = {name: fields[name] for name in TIME_FIELDS if name in fields}
        edit.fields = times | {"created_at": edit.updated_at}
    else:
        edit.fields = {}


def _derive_is_estimated(edit: Edit[DiaryEntry]) -> None:
    """Sets `is_estimated` for a change of the times that omits it, as those of 1.0.0 do."""
    if "is_estimated" in edit.payload or not (edit.is_changing("start") or edit.is_changing("end")):
        return
    edit.fields["is_estimated"] = (
        edit.is_new
        and edit.row.source == DiarySource.AUTO_COMPLETE
        and edit.row.end > edit.row.start
    )
