"""Reads what a change with a `base` means: a split, the undo of a split, or an edit."""

from datetime import date, datetime

from daybranch.changes.edit import Edit
from daybranch.changes.expansion_budget import ExpansionBudget
from daybranch.changes.rejections import ChangeRejectedError, InvalidFieldError
from daybranch.changes.row_cache import RowCache
from daybranch.core.recurrence import has_matching_date, has_occurrence
from daybranch.events.series import exclusions
from daybranch.events.series.merge import SeriesMerge
from daybranch.events.series.rows import load_aliases, load_unseen_rows, select_covered_rows
from daybranch.events.series.schedule import ONE_DAY, Aspect, Schedule
from daybranch.models.base import Fields
from daybranch.models.event import Event
from daybranch.schemas.events import MAX_EXCLUDED_OCCURRENCES, MAX_SPLIT_ROWS
from daybranch.schemas.sync import RejectionReason

_LIST_LIMITS = {exclusions.LIST_FIELD: MAX_EXCLUDED_OCCURRENCES, "split_ids": MAX_SPLIT_ROWS}


async def plan_series_change(
    rows: RowCache, edit: Edit[Event], budget: ExpansionBudget
) -> SeriesMerge:
    """Returns the writes of `edit`, whose `fields` are its payload laid over its base."""
    _validate_exclusions(edit.payload)
    unseen_rows = await load_unseen_rows(rows, edit.row, edit.payload["base"]["split_ids"])
    split_row = await _find_split_row(rows, edit)
    if split_row in (edit.row, *unseen_rows):
        raise InvalidFieldError("split_ids")
    aliases = await load_aliases(rows, split_row) if split_row else []
    try:
        merge = await budget.run_in_thread(
            lambda: _plan_writes(edit, unseen_rows, split_row, aliases)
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
    edit: Edit[Event], unseen_rows: list[Event], split_row: Event | None, aliases: list[Event]
) -> SeriesMerge:
    base = _parse_schedule(edit.payload["base"])
    sent = _parse_schedule(edit.fields | {exclusions.LIST_FIELD: _apply_patch(edit, base)})
    sent_rule = edit.payload.get("recurrence_rule")
    if sent_rule and not has_occurrence(sent_rule, sent.start_date):
        raise ValueError(f"rule {sent_rule!r} ends before {sent.start_date}")

    period = _get_edited_period(base, sent) if unseen_rows and split_row is None else base
    covered_rows = select_covered_rows(unseen_rows, edit.row, period)
    merge = SeriesMerge(edit.row, covered_rows, base=base, sent=sent, updated_at=edit.updated_at)
    if split_row is None:
        merge.update_series(edit.fields)
        return merge

    is_split = split_row.id in edit.payload["split_ids"]
    if aliases and not is_split:
        merge.promote_alias(split_row, aliases)
    elif patch := edit.payload.get(exclusions.PATCH_FIELD):
        day = min(patch).astimezone(base.zone).date()
        if is_split:
            merge.split_occurrence(split_row, day)
        else:
            merge.join_occurrence(split_row, day)
    elif is_split:
        merge.split_following(split_row, _get_date_after_end(sent))
    else:
        merge.join_following(split_row, _get_date_after_end(base))
    return merge


def _get_edited_period(base: Schedule, sent: Schedule) -> Schedule:
    """Returns `base`, extended to the end of `sent` if the edit sets a later one."""
    if base.until is None or Aspect.END not in sent.list_changed_aspects(base):
        return base
    return max(base, base.adopt_end(sent), key=lambda schedule: schedule.until or date.max)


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
        raise ValueError("the rule before a split must have UNTIL")
    return schedule.until + ONE_DAY
