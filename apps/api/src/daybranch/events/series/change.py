"""Validates a change with a `base`, and plans it as an edit, a split or the undo of a split."""

from datetime import date, datetime

from daybranch.changes.edit import Edit
from daybranch.changes.expansion_budget import ExpansionBudget
from daybranch.changes.rejections import ChangeRejectedError, InvalidFieldError
from daybranch.changes.row_cache import RowCache
from daybranch.core.recurrence import has_matching_date, has_occurrence
from daybranch.events.series import exclusions, splits
from daybranch.events.series.edits import merge_edit
from daybranch.events.series.merge import SeriesMerge
from daybranch.events.series.rows import load_aliases, load_concurrent_rows, select_rows_in_period
from daybranch.events.series.schedule import ONE_DAY, Schedule, ScheduleFieldGroup
from daybranch.models.base import Fields
from daybranch.models.event import Event
from daybranch.schemas.events import MAX_EXCLUDED_OCCURRENCES, MAX_SPLIT_ROWS
from daybranch.schemas.sync import RejectionReason

_LIST_LIMITS = {exclusions.LIST_FIELD: MAX_EXCLUDED_OCCURRENCES, "split_ids": MAX_SPLIT_ROWS}


async def plan_series_change(
    rows: RowCache, edit: Edit[Event], budget: ExpansionBudget
) -> SeriesMerge:
    """Returns the writes of `edit`, whose `fields` are `payload["base"] | payload`."""
    _validate_exclusions(edit.payload)
    concurrent_rows = await load_concurrent_rows(rows, edit.row, edit.payload["base"]["split_ids"])
    split_row = await _find_split_row(rows, edit)
    if split_row in (edit.row, *concurrent_rows):
        raise InvalidFieldError("split_ids")
    aliases = await load_aliases(rows, split_row) if split_row else []
    try:
        merge = await budget.run_in_thread(
            lambda: _plan_writes(edit, concurrent_rows, split_row, aliases)
        )
    except (ValueError, IndexError, OverflowError, TimeoutError) as error:
        raise InvalidFieldError("recurrence_rule") from error
    for name, limit in _LIST_LIMITS.items():
        if any(len(write.fields.get(name, [])) > limit for write in merge.writes.values()):
            raise InvalidFieldError(name)
    return merge


def _validate_exclusions(payload: Fields) -> None:
    """With a base, exclusions change only as part of a move or a split."""
    if exclusions.LIST_FIELD in payload:
        raise InvalidFieldError(exclusions.LIST_FIELD)
    if exclusions.PATCH_FIELD in payload and payload.keys().isdisjoint({"start", "split_ids"}):
        raise InvalidFieldError(exclusions.PATCH_FIELD)


async def _find_split_row(rows: RowCache, edit: Edit[Event]) -> Event | None:
    """Returns the one row that `edit` adds to `split_ids` or removes from it."""
    if "split_ids" not in edit.payload:
        return None
    changed_ids = set(edit.payload["split_ids"]) ^ set(edit.payload["base"]["split_ids"])
    if len(changed_ids) != 1:
        raise InvalidFieldError("split_ids")
    lookup = await rows.look_up_row(Event, changed_ids.pop())
    if lookup.visible_row is None:
        raise ChangeRejectedError(RejectionReason.NOT_FOUND, "split_ids")
    return lookup.visible_row


def _plan_writes(
    edit: Edit[Event], concurrent_rows: list[Event], split_row: Event | None, aliases: list[Event]
) -> SeriesMerge:
    base = _parse_schedule(edit.payload["base"])
    sent = _parse_schedule(edit.fields | {exclusions.LIST_FIELD: _apply_patch(edit, base)})
    sent_rule = edit.payload.get("recurrence_rule")
    if sent_rule and not has_occurrence(sent_rule, sent.start_date):
        raise ValueError(f"rule {sent_rule!r} ends before {sent.start_date}")

    period = _get_edited_period(base, sent) if concurrent_rows and split_row is None else base
    period_rows = select_rows_in_period(concurrent_rows, edit.row, period)
    merge = SeriesMerge(edit.row, period_rows, base=base, sent=sent, updated_at=edit.updated_at)
    if split_row is None:
        merge_edit(merge, edit.fields)
    else:
        _plan_split_or_undo(merge, edit.payload, split_row, aliases)
    return merge


def _plan_split_or_undo(
    merge: SeriesMerge, payload: Fields, split_row: Event, aliases: list[Event]
) -> None:
    """With an exclusion patch, `split_row` is one occurrence; otherwise all from one date on."""
    patch = payload.get(exclusions.PATCH_FIELD)
    occurrence_date = min(patch).astimezone(merge.base.zone).date() if patch else None
    is_split = split_row.id in payload["split_ids"]
    if is_split and occurrence_date:
        splits.split_occurrence(merge, split_row, occurrence_date)
    elif is_split:
        splits.split_following(merge, split_row, _get_date_after_end(merge.sent))
    elif aliases:
        splits.promote_alias(merge, split_row, aliases)
    elif occurrence_date:
        splits.undo_occurrence_split(merge, split_row, occurrence_date)
    else:
        splits.undo_following_split(merge, split_row, _get_date_after_end(merge.base))


def _get_edited_period(base: Schedule, sent: Schedule) -> Schedule:
    """Returns `base`, extended to the end of `sent` if the edit sets a later one."""
    if base.until is None or ScheduleFieldGroup.END not in sent.list_changed_groups(base):
        return base
    return max(base, base.replace_end(sent), key=lambda schedule: schedule.until or date.max)


def _apply_patch(edit: Edit[Event], base: Schedule) -> list[datetime]:
    """Returns the row's excluded starts after the patch of `edit`, which matches them by date."""
    patch = edit.payload.get(exclusions.PATCH_FIELD, {})
    restored_dates = {start.astimezone(base.zone).date() for start in patch if not patch[start]}
    kept_starts = [
        start
        for start in edit.row.excluded_occurrence_starts
        if start.astimezone(base.zone).date() not in restored_dates
    ]
    return kept_starts + [start for start in patch if patch[start]]


def _parse_schedule(fields: Fields) -> Schedule:
    schedule = Schedule.from_fields(fields)
    if not (schedule.pattern and has_matching_date(schedule.pattern, schedule.start_date)):
        raise ValueError(f"rule {schedule.pattern!r} never occurs")
    return schedule


def _get_date_after_end(schedule: Schedule) -> date:
    if schedule.until is None:
        raise ValueError(f"rule {schedule.pattern!r} before a split must have UNTIL")
    return schedule.until + ONE_DAY
