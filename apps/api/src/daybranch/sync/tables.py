from collections.abc import Callable
from dataclasses import dataclass

from daybranch.comments.models import Comment
from daybranch.comments.schemas import CommentRow
from daybranch.contacts.models import Contact
from daybranch.contacts.schemas import ContactRow
from daybranch.contexts.models import Context
from daybranch.contexts.schemas import ContextRow
from daybranch.diary.models import DiaryEntry
from daybranch.diary.schemas import DiaryEntryRow
from daybranch.events.models import Event
from daybranch.events.schemas import EventRow
from daybranch.files.models import File, FileLink, FileVersion
from daybranch.files.schemas import FileLinkRow, FileRow, FileVersionRow
from daybranch.messages.models import Message
from daybranch.messages.schemas import MessageRow
from daybranch.realtime.events import EventType
from daybranch.sync.base_schemas import SyncedRow
from daybranch.sync.models import SyncedModel
from daybranch.sync.schemas import TableName
from daybranch.tasks.models import Task
from daybranch.tasks.schemas import TaskRow
from daybranch.teams.models import Team, TeamMember
from daybranch.teams.schemas import TeamMemberRow, TeamRow
from daybranch.users.models import User
from daybranch.users.schemas import UserRow, build_user_row


@dataclass(frozen=True)
class SyncedTable:
    name: TableName
    model: type[SyncedModel]
    row_type: type[SyncedRow]
    event_type: EventType = EventType.ROW_CHANGED
    build_row: Callable[..., SyncedRow] | None = None
    """Takes a model instance and `now`. Needed only if `row_type` has computed fields."""


SYNCED_TABLES = (
    SyncedTable(TableName.USERS, User, UserRow, build_row=build_user_row),
    SyncedTable(TableName.TEAMS, Team, TeamRow),
    SyncedTable(TableName.TEAM_MEMBERS, TeamMember, TeamMemberRow, EventType.MEMBER_JOINED),
    SyncedTable(TableName.CONTEXTS, Context, ContextRow),
    SyncedTable(TableName.CONTACTS, Contact, ContactRow),
    SyncedTable(TableName.TASKS, Task, TaskRow, EventType.TASK_CHANGED),
    SyncedTable(TableName.EVENTS, Event, EventRow),
    SyncedTable(TableName.DIARY_ENTRIES, DiaryEntry, DiaryEntryRow),
    SyncedTable(TableName.COMMENTS, Comment, CommentRow),
    SyncedTable(TableName.FILES, File, FileRow),
    SyncedTable(TableName.FILE_VERSIONS, FileVersion, FileVersionRow),
    SyncedTable(TableName.FILE_LINKS, FileLink, FileLinkRow),
    SyncedTable(TableName.MESSAGES, Message, MessageRow, EventType.MESSAGE),
)
"""The rows of one write are pulled in this order: referenced tables come first."""

TABLES_BY_MODEL = {table.model: table for table in SYNCED_TABLES}
