"""Updates the events of a calendar by UID."""

from datetime import UTC, date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from daybranch.events.series import exclusions
from daybranch.events.series.schedule import ScheduleFieldGroup
from daybranch.formats.batch import ImportBatch
from daybranch.formats.ical.events import EventStart
from daybranch.formats.warning_schemas import ImportWarningCode
from daybranch.imports.context_plan import ContextPlan
from daybranch.imports.row_ids import RowIds
from daybranch.imports.table_plan import TablePlan, select_unedited_fields
from daybranch.models.base import Fields
from daybranch.models.event import SCHEDULE_FIELDS
from daybranch.schemas.events import MAX_EXCLUDED_OCCURRENCES

_SCHEDULE_GROUP = {*SCHEDULE_FIELDS, *ScheduleFieldGroup} - {exclusions.LIST_FIELD}
_FIELD_GROUPS = (_SCHEDULE_GROUP, ("reminder_at", "reminder_minutes_before"))


def find_mentioned_event_ids(batch: ImportBatch, ids: RowIds) -> set[UUID]:
    """Returns the rows that `batch` may remove or exclude an occurrence from."""
    keys = (*batch.covered_event_keys, *batch.detached_overrides)
    return set(filter(None, map(ids.find_id, keys)))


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
        }
        if row:
            fields = select_unedited_fields(row, fields, _FIELD_GROUPS)
            fields[exclusions.LIST_FIELD] = _merge_exclusions(row, event.excluded_occurrence_starts)
            plan.update_row(event, row, fields | contexts.build_fields(event.context_path, row))
        else:
            plan.add_row(event, fields | contexts.build_fields(event.context_path))

    kept_ids = set(plan.ids.assigned_ids.values())
    for uid, overridden_dates in batch.detached_overrides.items():
        row_id = plan.ids.find_stored_id(uid)
        if row_id in plan.stored_rows:
            _exclude_occurrences(plan.stored_rows[row_id], overridden_dates, plan)
            kept_ids.add(row_id)
    for row_id, row in plan.stored_rows.items():
        if row_id not in kept_ids and not row["field_timestamps"]:
            plan.removed_ids.append(row_id)
            plan.warnings.add(ImportWarningCode.EVENT_REMOVED, row["title"])


def _merge_exclusions(row: Fields, starts: list[datetime]) -> list[datetime]:
    """Returns the excluded `starts` of the file, combined with what the user has done to `row`."""
    timestamps, stored_starts = row["field_timestamps"], row[exclusions.LIST_FIELD]

    def is_edited(start: datetime) -> bool:
        return exclusions.get_timestamp_key(start) in timestamps

    is_list_edited = not timestamps.keys().isdisjoint({*_SCHEDULE_GROUP, exclusions.LIST_FIELD})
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


def _exclude_occurrences(row: Fields, dates: list[date], plan: TablePlan) -> None:
    """Applies a file that moves or cancels single occurrences, as an updated invitation does."""
    current_starts = set((row | plan.changes.get(row["id"], {}))[exclusions.LIST_FIELD])
    starts = current_starts.union(map(_get_series_start(row).resolve_instant, dates))
    if row["recurrence_rule"] and starts != current_starts:
        changes = plan.changes.setdefault(row["id"], {})
        changes[exclusions.LIST_FIELD] = sorted(starts)[-MAX_EXCLUDED_OCCURRENCES:]
        plan.warnings.add(ImportWarningCode.UPDATED, row["title"])


def _get_series_start(row: Fields) -> EventStart:
    zone = UTC if row["all_day"] or not row["time_zone"] else ZoneInfo(row["time_zone"])
    return EventStart(row["start"].astimezone(zone), row["all_day"])
