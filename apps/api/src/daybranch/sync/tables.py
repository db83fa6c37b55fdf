from collections.abc import Callable
from dataclasses import dataclass

from daybranch.comments.models import Comment
from daybranch.comments.schemas import CommentRead
from daybranch.contacts.models import Contact
from daybranch.contacts.schemas import ContactRead
from daybranch.contexts.models import Context
from daybranch.contexts.schemas import ContextRead
from daybranch.diary.models import DiaryEntry
from daybranch.diary.schemas import DiaryEntryRead
from daybranch.events.models import Event
from daybranch.events.schemas import EventRead
from daybranch.files.models import File, FileLink, FileVersion
from daybranch.files.schemas import FileLinkRead, FileRead, FileVersionRead
from daybranch.messages.models import Message
from daybranch.messages.schemas import MessageRead
from daybranch.realtime.events import EventType
from daybranch.sync.base_schemas import SyncedRow
from daybranch.sync.models import SyncedModel
from daybranch.sync.schemas import TableName
from daybranch.tasks.models import Task
from daybranch.tasks.schemas import TaskRead
from daybranch.teams.models import Team, TeamMember
from daybranch.teams.schemas import TeamMemberRead, TeamRead
from daybranch.users.models import User
from daybranch.users.schemas import UserRead, build_user_row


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
    SyncedTable(TableName.EVENTS, Event, EventRead),
    SyncedTable(TableName.DIARY_ENTRIES, DiaryEntry, DiaryEntryRead),
    SyncedTable(TableName.COMMENTS, Comment, CommentRead),
    SyncedTable(TableName.FILES, File, FileRead),
    SyncedTable(TableName.FILE_VERSIONS, FileVersion, FileVersionRead),
    SyncedTable(TableName.FILE_LINKS, FileLink, FileLinkRead),
    SyncedTable(TableName.MESSAGES, Message, MessageRead, EventType.MESSAGE),
)
"""The rows of one write are pulled in this order: referenced tables come first."""

TABLES_BY_MODEL = {table.model: table for table in SYNCED_TABLES}
