from collections.abc import Callable
from dataclasses import dataclass

from daybranch.changes.socket_events import EventType
from daybranch.models.base import SyncedModel
from daybranch.models.calendar_subscription import CalendarSubscription
from daybranch.models.comment import Comment
from daybranch.models.contact import Contact
from daybranch.models.context import Context
from daybranch.models.diary_entry import DiaryEntry
from daybranch.models.event import Event
from daybranch.models.file import File
from daybranch.models.file_link import FileLink
from daybranch.models.file_version import FileVersion
from daybranch.models.message import Message
from daybranch.models.shared_time_entry import SharedTimeEntry
from daybranch.models.task import Task
from daybranch.models.task_reminder import TaskReminder
from daybranch.models.team import Team
from daybranch.models.team_member import TeamMember
from daybranch.models.user import User
from daybranch.schemas.calendar_subscriptions import CalendarSubscriptionRead
from daybranch.schemas.comments import CommentRead
from daybranch.schemas.contacts import ContactRead
from daybranch.schemas.contexts import ContextRead
from daybranch.schemas.diary import DiaryEntryRead, SharedTimeEntryRead
from daybranch.schemas.events import EventRead
from daybranch.schemas.files import FileLinkRead, FileRead, FileVersionRead
from daybranch.schemas.messages import MessageRead
from daybranch.schemas.rows import SyncedRow
from daybranch.schemas.sync import TableName
from daybranch.schemas.task_reminders import TaskReminderRead
from daybranch.schemas.tasks import TaskRead
from daybranch.schemas.teams import TeamMemberRead, TeamRead
from daybranch.schemas.users import UserRead, build_user_row


@dataclass(frozen=True)
class SyncedTable:
    name: TableName
    model: type[SyncedModel]
    row_type: type[SyncedRow]
    event_type: EventType = EventType.ROW_CHANGED
    build_row: Callable[..., SyncedRow] | None = None
    """Takes the stored row and `now`. Needed only if `row_type` has computed fields."""


SYNCED_TABLES = (
    SyncedTable(TableName.USERS, User, UserRead, build_row=build_user_row),
    SyncedTable(TableName.TEAMS, Team, TeamRead),
    SyncedTable(TableName.TEAM_MEMBERS, TeamMember, TeamMemberRead, EventType.MEMBER_JOINED),
    SyncedTable(TableName.CONTEXTS, Context, ContextRead),
    SyncedTable(TableName.CONTACTS, Contact, ContactRead),
    SyncedTable(TableName.TASKS, Task, TaskRead, EventType.TASK_CHANGED),
    SyncedTable(TableName.CALENDAR_SUBSCRIPTIONS, CalendarSubscription, CalendarSubscriptionRead),
    SyncedTable(TableName.EVENTS, Event, EventRead),
    SyncedTable(TableName.DIARY_ENTRIES, DiaryEntry, DiaryEntryRead),
    SyncedTable(TableName.SHARED_TIME_ENTRIES, SharedTimeEntry, SharedTimeEntryRead),
    SyncedTable(TableName.TASK_REMINDERS, TaskReminder, TaskReminderRead),
    SyncedTable(TableName.COMMENTS, Comment, CommentRead),
    SyncedTable(TableName.FILES, File, FileRead),
    SyncedTable(TableName.FILE_VERSIONS, FileVersion, FileVersionRead),
    SyncedTable(TableName.FILE_LINKS, FileLink, FileLinkRead),
    SyncedTable(TableName.MESSAGES, Message, MessageRead, EventType.MESSAGE),
)
"""The rows of one write are pulled in this order: referenced tables come first."""

TABLES_BY_MODEL = {table.model: table for table in SYNCED_TABLES}
