"""Every synced table is in exactly one of `RESTORED_TABLES` and `EXCLUDED_TABLES`."""

from daybranch.formats.warning_schemas import ImportWarningCode
from daybranch.imports.restore.tables.base import TableRestore
from daybranch.imports.restore.tables.comments import CommentRestore
from daybranch.imports.restore.tables.contacts import ContactRestore
from daybranch.imports.restore.tables.contexts import ContextRestore
from daybranch.imports.restore.tables.diary import DiaryEntryRestore
from daybranch.imports.restore.tables.events import EventRestore
from daybranch.imports.restore.tables.files import FileLinkRestore, FileRestore, FileVersionRestore
from daybranch.imports.restore.tables.shared_time import SharedTimeEntryRestore
from daybranch.imports.restore.tables.tasks import TaskRestore
from daybranch.schemas.sync import TableName

RESTORED_TABLES: dict[TableName, type[TableRestore]] = {
    TableName.CONTEXTS: ContextRestore,
    TableName.CONTACTS: ContactRestore,
    TableName.TASKS: TaskRestore,
    TableName.EVENTS: EventRestore,
    TableName.DIARY_ENTRIES: DiaryEntryRestore,
    TableName.SHARED_TIME_ENTRIES: SharedTimeEntryRestore,
    TableName.FILES: FileRestore,
    TableName.FILE_VERSIONS: FileVersionRestore,
    TableName.FILE_LINKS: FileLinkRestore,
    TableName.COMMENTS: CommentRestore,
}
"""A table follows those that it refers to."""

EXCLUDED_TABLES: dict[TableName, ImportWarningCode | None] = {
    # Only the fields in `settings.py` are restored.
    TableName.USERS: None,
    TableName.TEAMS: None,
    TableName.TEAM_MEMBERS: None,
    TableName.MESSAGES: None,
    # They refer to the tasks of other people.
    TableName.TASK_REMINDERS: None,
    # An export lacks the secret address. The events are left out with their subscription.
    TableName.CALENDAR_SUBSCRIPTIONS: ImportWarningCode.SUBSCRIPTION_SKIPPED,
}
"""The value is the warning for each row of the table, if its absence would surprise the user."""
