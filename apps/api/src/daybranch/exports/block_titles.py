from daybranch.exports.snapshot import JsonRows, Snapshot, parse_rows
from daybranch.schemas.events import EventRead
from daybranch.schemas.tasks import TaskRead


def parse_events(snapshot: Snapshot, rows: JsonRows) -> list[EventRead]:
    """Parses `rows`, and gives each time block the current title of its task."""
    events = parse_rows(EventRead, rows)
    for event in events:
        if event.task_id and (task := snapshot.find_live_row(TaskRead, event.task_id)):
            event.title = task.title
    return events
