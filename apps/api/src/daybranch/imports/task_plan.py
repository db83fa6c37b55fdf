from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from daybranch.formats.items import ParsedTask
from daybranch.imports.account_state import AccountState
from daybranch.imports.context_plan import ContextPlan
from daybranch.imports.sort_orders import iterate_sort_orders
from daybranch.imports.table_plan import TablePlan, omit_fields, select_unedited_fields
from daybranch.models.base import Fields
from daybranch.models.task import TaskStatus

_FIELD_GROUPS = (
    ("scheduled_start", "scheduled_end"),
    ("status", "completed_at", "percent_done"),
    ("contact_id", "contact_role"),
    ("recurrence_rule", "repeat_from", "time_zone"),
    ("reminder_at", "reminder_minutes_before"),
)
_DATE_FIELDS = ("due_date", "defer_until_date", "scheduled_start", "scheduled_end", "reminder_at")


def plan_tasks(
    tasks: Sequence[ParsedTask],
    plan: TablePlan,
    *,
    contexts: ContextPlan,
    contacts: TablePlan,
    account: AccountState,
    now: datetime,
) -> None:
    """`tasks` must list each parent before its subtasks."""
    sort_orders = iterate_sort_orders(after=account.max_task_sort_order)
    parent_ids = dict(account.task_parent_ids)
    for task, row in plan.iterate_items(tasks):
        fields = _build_fields(task, plan, contacts)
        if row is None:
            fields |= contexts.build_fields(task.context_path) | {"sort_order": next(sort_orders)}
            parent_ids[plan.add_row(task, fields)] = fields["parent_id"]
        elif row["assignee_id"]:
            # A teammate works on it, so the other app no longer decides what it says.
            plan.update_row(task, row, {})
        else:
            fields = _select_updates(task, row, fields, now)
            if _creates_cycle(row, fields, parent_ids):
                del fields["parent_id"]
            plan.update_row(task, row, fields | contexts.build_fields(task.context_path, row))
            parent_ids[row["id"]] = fields.get("parent_id", row["parent_id"])


def count_opened_tasks(plan: TablePlan) -> int:
    """Returns by how much `plan` raises the number of open tasks, which may be negative."""
    changed_rows = [plan.stored_rows[row_id] for row_id in plan.changes]
    rows_after = [*plan.new_rows.values(), *(row | plan.changes[row["id"]] for row in changed_rows)]
    return _count_open_rows(rows_after) - _count_open_rows(changed_rows)


def _count_open_rows(rows: Sequence[Fields]) -> int:
    return sum(row["completed_at"] is None for row in rows)


def _build_fields(task: ParsedTask, plan: TablePlan, contacts: TablePlan) -> Fields:
    fields = plan.select_columns(task) | {
        "parent_id": plan.resolve_reference(task, task.parent_key),
        "contact_id": contacts.resolve_reference(task, task.contact_key),
        "status": TaskStatus.OPEN,
    }
    if fields["contact_id"] is None:
        fields["contact_role"] = None
    if task.completed_at:
        fields.update(status=TaskStatus.DONE, percent_done=100)
    return fields


def _select_updates(task: ParsedTask, row: Fields, fields: Fields, now: datetime) -> Fields:
    """Also omits the values that depend on `now`, which differ each time that a file is read."""
    stays_done = row["completed_at"] and task.completed_at
    if stays_done and (task.completed_at == now or task.has_relative_dates):
        fields = omit_fields(fields, ["completed_at"])
    has_dates = any(row[name] for name in _DATE_FIELDS)
    if task.has_relative_dates and has_dates and task.recurrence_rule == row["recurrence_rule"]:
        fields = omit_fields(fields, _DATE_FIELDS)
    return select_unedited_fields(row, fields, _FIELD_GROUPS)


def _creates_cycle(row: Fields, fields: Fields, parent_ids: dict[UUID, UUID | None]) -> bool:
    """Returns whether the new parent is a descendant, which it can be if the user has moved it."""
    if fields.get("parent_id") == row["parent_id"]:
        return False
    ancestor_id = fields.get("parent_id")
    while ancestor_id and ancestor_id != row["id"]:
        ancestor_id = parent_ids.get(ancestor_id)
    return ancestor_id is not None
