from collections.abc import Sequence
from datetime import UTC, date, datetime, timedelta, tzinfo

from daybranch.formats.batch import ImportBatch
from daybranch.formats.items import SchedulableItem
from daybranch.formats.values import MINUTE, convert_to_instant, is_storable_date, localize_datetime
from daybranch.formats.warning_schemas import ImportWarningCode
from daybranch.schemas.rows import MAX_DURATION_MINUTES

Trigger = timedelta | datetime | None
"""An offset from the item's start, an absolute time, or `None` for an invalid value."""

MAX_TRIGGER_OFFSET = MAX_DURATION_MINUTES * MINUTE


def set_reminder(
    item: SchedulableItem,
    triggers: Sequence[Trigger],
    start: date | None,
    zone: tzinfo,
    batch: ImportBatch,
) -> None:
    """Keeps the first usable trigger, since an item has one reminder, and reports the others."""
    is_set = any(_apply_trigger(item, trigger, start, zone) for trigger in triggers)
    if len(set(triggers)) > (1 if is_set else 0):
        batch.warnings.add(ImportWarningCode.REMINDERS_SKIPPED, item.title)


def _apply_trigger(
    item: SchedulableItem, trigger: Trigger, start: date | None, zone: tzinfo
) -> bool:
    if isinstance(trigger, datetime):
        if not is_storable_date(trigger):
            return False
        item.reminder_at = convert_to_instant(trigger, zone)
    elif trigger is None or start is None or abs(trigger) > MAX_TRIGGER_OFFSET:
        return False
    # The app applies `reminder_minutes_before` only to an item that starts at a time of day.
    elif trigger <= timedelta(0) and isinstance(start, datetime):
        item.reminder_minutes_before = -trigger // MINUTE
    else:
        item.reminder_at = (localize_datetime(start, zone) + trigger).astimezone(UTC)
    return True
