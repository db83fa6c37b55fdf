from datetime import date, datetime
from typing import Any
from zoneinfo import ZoneInfo

from daybranch.changes.edit import Edit
from daybranch.changes.rejections import InvalidFieldError
from daybranch.changes.write_context import WriteContext
from daybranch.core.recurrence import has_matching_date, has_occurrence

SERIES_START_FIELDS = ("start", "due_date", "scheduled_start", "time_zone")


async def validate_recurrence(write: WriteContext, edit: Edit[Any], start: date | datetime) -> None:
    """Rejects an edit that leaves a task or an event with a rule that never occurs."""
    rule = edit.get_value("recurrence_rule")
    if rule is None:
        return
    if isinstance(start, datetime):
        zone = ZoneInfo(edit.get_value("time_zone") or write.user.time_zone)
        start = start.astimezone(zone).date()

    if edit.is_changing("recurrence_rule"):
        is_valid_rule = has_occurrence
    elif any(map(edit.is_changing, SERIES_START_FIELDS)):
        # UNTIL is ignored here: the last occurrence of a task may be postponed past it.
        is_valid_rule = has_matching_date
    else:
        return
    if not await write.expansion_budget.run_in_thread(lambda: is_valid_rule(rule, start)):
        raise InvalidFieldError("recurrence_rule")
