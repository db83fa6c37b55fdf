"""Updates the events of a calendar by UID."""

from datetime import UTC, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from daybranch.events.series import exclusions
from daybranch.events.series.schedule import ScheduleFieldGroup
from daybranch.formats.batch import ImportBatch
from daybranch.formats.ical.events import EventStart
from daybranch.formats.warning_schemas import ImportWarningCode
from daybranch.imports.context_plan import ContextPlan
from daybranch.imports.row_ids import RowIds, is_own_export_key
from daybranch.imports.table_plan import TablePlan, omit_fields, select_unedited_fields
from daybranch.models.base import Fields
from daybranch.models.event import SCHEDULE_FIELDS
from daybranch.schemas.events import MAX_EXCLUDED_OCCURRENCES

_SCHEDULE_GROUP = {*SCHEDULE_FIELDS, *ScheduleFieldGroup} - {exclusions.LIST_FIELD}
_FIELD_GROUPS = (_SCHEDULE_GROUP, ("reminder_at", "reminder_minutes_before"))


def find_mentioned_event_ids(batch: ImportBatch, ids: RowIds) -> set[UUID]:
    """Returns the rows that `batch` may remove or exclude an occurrence from."""
    keys = (*batch.covered_event_keys, *batch.detached_overrides)
    return set(filter(None, map(ids.find_id, keys)))


def find_covered_series_ids(batch: ImportBatch, ids: RowIds) -> set[UUID]:
    """Returns the ids that an earlier import can have given to the complete series of `batch`."""
    series_ids = set(map(ids.hash_key, batch.covered_event_keys))
    for key in batch.covered_event_keys:
        if (row_id := ids.find_id(key)) and not is_own_export_key(key, row_id):
            series_ids.add(row_id)
    return series_ids


def plan_events(
    batch: ImportBatch,
    plan: TablePlan,
    *,
    contexts: ContextPlan,
    contacts: TablePlan,
    tasks: TablePlan,
) -> None:
    for event, row in plan.iterate_items(batch.events):
        fields = plan.select_columns(event) | {
            "contact_id": contacts.resolve_reference(event, event.contact_key),
            "task_id": tasks.resolve_reference(event, event.task_key),
            "series_id": _get_series_id(event.series_key, plan) if event.series_key else None,
        }
        if row:
            fields = select_unedited_fields(row, fields, _FIELD_GROUPS)
            if _may_end_at_split(row) and event.recurrence_rule != row["recurrence_rule"]:
                fields = omit_fields(fields, _SCHEDULE_GROUP)
            fields[exclusions.LIST_FIELD] = _merge_exclusions(row, event.excluded_occurrence_starts)
            plan.update_row(event, row, fields | contexts.build_fields(event.context_path, row))
            _exclude_from_splits(row, event.excluded_occurrence_starts, plan)
        else:
            plan.add_row(event, fields | contexts.build_fields(event.context_path))

    kept_ids = set(plan.ids.assigned_ids.values())
    # An updated invitation moves or cancels single occurrences without stating their series.
    for uid, overridden_dates in batch.detached_overrides.items():
        row_id = plan.ids.find_stored_id(uid)
        if row_id in plan.stored_rows:
            row = plan.stored_rows[row_id]
            starts = list(map(_get_series_start(row).resolve_instant, overridden_dates))
            _add_exclusions(row, starts, plan)
            _exclude_from_splits(row, starts, plan)
            kept_ids.add(row_id)
    _remove_other_rows(kept_ids, plan)


def _get_series_id(series_key: str, plan: TablePlan) -> UUID:
    """Keeps the id of a stored series, which the rows that the user has split from it share."""
    row_id = plan.ids.find_stored_id(series_key)
    stored_id = plan.stored_rows[row_id]["series_id"] if row_id in plan.stored_rows else None
    return stored_id or plan.ids.hash_key(series_key)


def _may_end_at_split(row: Fields) -> bool:
    """A split adds an exclusion or an end to `row` without recording a timestamp for it."""
    rule = row["recurrence_rule"] or ""
    return bool(row["split_ids"]) and ("UNTIL=" in rule or "COUNT=" in rule)


def _remove_other_rows(kept_ids: set[UUID], plan: TablePlan) -> None:
    """Also keeps the rows that the user has edited or split from a series."""
    split_ids = {split_id for row in plan.stored_rows.values() for split_id in row["split_ids"]}
    for row_id, row in plan.stored_rows.items():
        if not (row_id in kept_ids or row_id in split_ids or row["field_timestamps"]):
            plan.removed_ids.append(row_id)
            plan.warnings.add(ImportWarningCode.EVENT_REMOVED, row["title"])


def _exclude_from_splits(row: Fields, starts: list[datetime], plan: TablePlan) -> None:
    """After an edit of "This and following", other rows store the later occurrences of `row`."""
    for split_id in row["split_ids"]:
        if split_row := plan.stored_rows.get(split_id):
            _add_exclusions(split_row, starts, plan)


def _add_exclusions(row: Fields, starts: list[datetime], plan: TablePlan) -> None:
    if row["recurrence_rule"] is None:
        return
    current_starts = set((row | plan.changes.get(row["id"], {}))[exclusions.LIST_FIELD])
    # A day earlier, because an exclusion matches by its date and not by its time.
    earliest_start = row["start"] - timedelta(days=1)
    new_starts = {start for start in _merge_exclusions(row, starts) if start > earliest_start}
    if not new_starts <= current_starts:
        all_starts = sorted(current_starts | new_starts)[-MAX_EXCLUDED_OCCURRENCES:]
        plan.changes.setdefault(row["id"], {})[exclusions.LIST_FIELD] = all_starts
        plan.warnings.add(ImportWarningCode.UPDATED, row["title"])


def _merge_exclusions(row: Fields, starts: list[datetime]) -> list[datetime]:
    """Returns the excluded `starts` of the file, combined with what the user has done to `row`."""
    timestamps, stored_starts = row["field_timestamps"], row[exclusions.LIST_FIELD]

    def is_edited(start: datetime) -> bool:
        return exclusions.get_timestamp_key(start) in timestamps

    edited_names = timestamps.keys() & {*_SCHEDULE_GROUP, exclusions.LIST_FIELD}
    is_list_edited = bool(edited_names or row["split_ids"])
    kept_starts = {start for start in stored_starts if is_list_edited or is_edited(start)}
    # An exclusion matches by its date, and moves with its series.
    zone = _get_series_start(row).local_time.tzinfo
    kept_dates = {start.astimezone(zone).date() for start in kept_starts}
    moved_starts = (start.astimezone(zone) + timedelta(days=row["moved_days"]) for start in starts)
    merged_starts = kept_starts | {
        start.astimezone(UTC)
        for start in moved_starts
        if start.date() not in kept_dates and not is_edited(start)
    }
    if merged_starts == set(stored_starts):
        return list(stored_starts)
    return sorted(merged_starts)[-MAX_EXCLUDED_OCCURRENCES:]


def _get_series_start(row: Fields) -> EventStart:
    zone = UTC if row["all_day"] or not row["time_zone"] else ZoneInfo(row["time_zone"])
    return EventStart(row["start"].astimezone(zone), row["all_day"])
