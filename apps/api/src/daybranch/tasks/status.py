from uuid import UUID

from daybranch.changes.edit import Edit
from daybranch.changes.rejections import InvalidFieldError
from daybranch.models.task import Task, TaskStatus

ASSIGNED_STATUS_REPLACEMENTS = {
    TaskStatus.OPEN: TaskStatus.ASSIGNED,
    TaskStatus.DONE: TaskStatus.ACCEPTED,
}


def normalize_status(edit: Edit[Task], actor_id: UUID) -> None:
    """Makes `status` and `percent_done` consistent with `completed_at` and `assignee_id`.

    The four fields merge separately, so that a stale progress edit cannot reopen a completed task.
    """
    if edit.payload.get("status") == TaskStatus.DONE and edit.payload.get("completed_at") is None:
        raise InvalidFieldError("completed_at")

    is_by_owner = actor_id == edit.row.owner_id
    was_declined = edit.row.status == TaskStatus.DECLINED
    is_new_assignment = (
        not edit.is_recovery
        and "assignee_id" in edit.fields
        and (was_declined or edit.is_changing("assignee_id"))
    )
    if edit.get_value("completed_at") is not None:
        if was_declined and not is_new_assignment:
            # Without the declined status, the assignee would regain access.
            edit.ensure_value("assignee_id", None)
        edit.ensure_value("status", TaskStatus.DONE)
        edit.ensure_value("percent_done", 100)
    elif edit.get_value("assignee_id") is None:
        edit.ensure_value("status", TaskStatus.OPEN)
    elif is_new_assignment or (edit.row.was_unanswered and is_by_owner):
        edit.ensure_value("status", TaskStatus.ASSIGNED)
    else:
        status = edit.get_value("status")
        edit.ensure_value("status", ASSIGNED_STATUS_REPLACEMENTS.get(status, status))
    _record_answer(edit, is_by_owner=is_by_owner, is_new_assignment=is_new_assignment)


def _record_answer(edit: Edit[Task], *, is_by_owner: bool, is_new_assignment: bool) -> None:
    """Derives the fields that record the assignee's part from the normalized `status`."""
    status = edit.get_value("status")
    if status == TaskStatus.DECLINED and edit.is_changing("status"):
        edit.fields["declined_at"] = edit.updated_at
    if edit.is_changing("completed_at"):
        edit.ensure_value("is_completed_by_assignee", status == TaskStatus.DONE and not is_by_owner)
    is_unanswered = edit.get_value("assignee_id") is not None and (
        is_new_assignment or edit.row.status == TaskStatus.ASSIGNED or edit.row.was_unanswered
    )
    edit.ensure_value("was_unanswered", status == TaskStatus.DONE and is_by_owner and is_unanswered)
