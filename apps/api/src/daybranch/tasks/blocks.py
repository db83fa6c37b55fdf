"""Updates a personal time block when its task is renamed, lost or regained."""

from dataclasses import replace
from datetime import datetime

from sqlalchemy import select

from daybranch.changes.write_context import WriteContext
from daybranch.db.filters import build_id_filter
from daybranch.events.series.rows import read_schedule
from daybranch.events.series.schedule import ONE_DAY
from daybranch.models.base import Fields
from daybranch.models.event import Event
from daybranch.models.task import Task


async def update_block_titles(write: WriteContext) -> None:
    """Copies a task's title to its blocks, if `write` has changed the task or the block."""
    await write.session.flush()
    task_ids, event_ids = (write.changed_ids.get(model, set()) for model in (Task, Event))
    if not task_ids and not event_ids:
        return
    statement = (
        select(Event, Task.title)
        .join(Task, Task.id == Event.task_id)
        .where(
            build_id_filter(Event.task_id, task_ids) | build_id_filter(Event.id, event_ids),
            Event.title != Task.title,
            Task.build_visibility_check(Event.owner_id),
        )
    )
    for block, title in await write.session.execute(statement):
        # A derived value has no field timestamp: it is not an edit by the block's owner.
        block.title = title


def build_ending_fields(block: Event, ended_at: datetime) -> Fields:
    """Returns the fields that remove the occurrences of `block` that start after `ended_at`."""
    if block.deleted_at is not None:
        return {}
    if block.start > ended_at:
        return {"deleted_at": ended_at, "is_deleted_with_task": True}
    if block.recurrence_rule is None:
        return {}

    schedule = read_schedule(block)
    local_end = ended_at.astimezone(schedule.zone)
    has_started_today = block.start.astimezone(schedule.zone).time() <= local_end.time()
    last_date = local_end.date() if has_started_today else local_end.date() - ONE_DAY
    if schedule.find_next_date(last_date + ONE_DAY) is None:
        return {}
    ended_schedule = replace(schedule, count=None, until=last_date)
    return {
        "recurrence_rule": ended_schedule.to_fields()["recurrence_rule"],
        "rule_before_task_deletion": block.recurrence_rule,
    }


def build_restoring_fields(block: Event) -> Fields:
    """Returns the fields that revert those of `build_ending_fields`."""
    if block.is_deleted_with_task:
        return {"deleted_at": None, "is_deleted_with_task": False}
    if rule := block.rule_before_task_deletion:
        return {"recurrence_rule": rule, "rule_before_task_deletion": None}
    return {}
