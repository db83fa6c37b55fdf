from daybranch.changes.edit import Edit
from daybranch.changes.rejections import InvalidFieldError
from daybranch.models.task import Task, TaskStatus

ASSIGNED_STATUS_REPLACEMENTS = {
    TaskStatus.OPEN: TaskStatus.ASSIGNED,
    TaskStatus.DONE: TaskStatus.ACCEPTED,
}


def normalize_status(edit: Edit[Task]) -> None:
    """Makes `status` and `percent_done` consistent with `completed_at` and `assignee_id`.

    The four fields merge separately, so that a stale progress edit cannot reopen a completed task.
    """
    if edit.payload.get("status") == TaskStatus.DONE and edit.payload.get("completed_at") is None:
        raise InvalidFieldError("completed_at")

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
    elif is_new_assignment:
        edit.ensure_value("status", TaskStatus.ASSIGNED)
    else:
        status = edit.get_value("status")
        edit.ensure_value("status", ASSIGNED_STATUS_REPLACEMENTS.get(status, status))
