from uuid import uuid4

from daybranch.schemas.base import format_instant
from tests.support.clock import get_time_after

START = "2027-01-12T09:00:00.000Z"
END = "2027-01-12T10:00:00.000Z"

REQUIRED_FIELDS = {
    "tasks": {"title": "Call Marta"},
    "contexts": {"name": "Work"},
    "events": {"title": "Standup", "start": START, "end": END},
    "contacts": {"name": "Marta"},
    "diaryEntries": {"start": START, "end": END},
    "taskReminders": {"reminderAt": START},
    "comments": {"body": "On it"},
    "fileLinks": {},
}


def create_id():
    return str(uuid4())


def build_instant(**offset):
    """Returns the current time plus `offset`, which takes the arguments of `timedelta`."""
    return format_instant(get_time_after(**offset))


def build_update(table, row_id, **fields):
    payload = {"updatedAt": build_instant(), **fields}
    return {"id": create_id(), "table": table, "rowId": row_id, "op": "upsert", "payload": payload}


def build_create(table, row_id=None, **fields):
    return build_update(table, row_id or create_id(), **REQUIRED_FIELDS[table] | fields)


def build_delete(table, row_id, **fields):
    return build_update(table, row_id, **fields) | {"op": "delete"}


def list_reasons(rejections):
    return [rejection["reason"] for rejection in rejections]


def build_completion(task_id, **fields):
    completion = {"status": "done", "percentDone": 100, "completedAt": build_instant()}
    return build_update("tasks", task_id, **completion | fields)


def build_anchor(**dates):
    """Returns the `repeatAnchor` of a task, with null for each date that `dates` omits."""
    names = ("dueDate", "scheduledStart", "scheduledEnd", "deferUntilDate", "reminderAt")
    return dict.fromkeys(names) | dates


def build_reopening(task_id):
    return build_update("tasks", task_id, status="open", percentDone=0, completedAt=None)


def list_invalid_fields(rejections):
    """Returns the field of each `invalid` rejection, and the reason of any other."""
    return [item["field"] if item["reason"] == "invalid" else item["reason"] for item in rejections]
