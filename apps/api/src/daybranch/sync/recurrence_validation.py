import asyncio
from datetime import date, datetime
from typing import Any
from zoneinfo import ZoneInfo

from daybranch.recurrence import has_matching_date, has_occurrence
from daybranch.sync.rejections import InvalidFieldError
from daybranch.sync.rules import Edit

SERIES_START_FIELDS = ("start", "due_date", "scheduled_start", "time_zone")


async def validate_recurrence(
    edit: Edit[Any], start: date | datetime, *, default_time_zone: str
) -> None:
    """Rejects an edit that leaves a task or an event with a rule that never occurs."""
    rule = edit.get_value("recurrence_rule")
    if rule is None:
        return
    if isinstance(start, datetime):
        start = start.astimezone(ZoneInfo(edit.get_value("time_zone") or default_time_zone)).date()

    # In a thread, because a batch can hold 500 rules that each take milliseconds to refute.
    if edit.is_changing("recurrence_rule"):
        is_valid = await asyncio.to_thread(has_occurrence, rule, start)
    elif any(map(edit.is_changing, SERIES_START_FIELDS)):
        # UNTIL is ignored here: the last occurrence of a task may be postponed past it.
        is_valid = await asyncio.to_thread(has_matching_date, rule, start)
    else:
        return
    if not is_valid:
        raise InvalidFieldError("recurrence_rule")
