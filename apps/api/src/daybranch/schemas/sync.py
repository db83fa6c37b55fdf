from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import ConfigDict, Field, PlainValidator, SkipValidation, StrictBool

from daybranch.schemas.base import ApiModel, Instant, Title
from daybranch.schemas.calendar_subscriptions import (
    CalendarSubscriptionPayload,
    CalendarSubscriptionRead,
)
from daybranch.schemas.comments import CommentPayload, CommentRead
from daybranch.schemas.contacts import ContactPayload, ContactRead
from daybranch.schemas.contexts import ContextPayload, ContextRead
from daybranch.schemas.diary import DiaryEntryPayload, DiaryEntryRead, SharedTimeEntryRead
from daybranch.schemas.events import EventPayload, EventRead
from daybranch.schemas.files import (
    FileLinkPayload,
    FileLinkRead,
    FilePayload,
    FileRead,
    FileVersionRead,
)
from daybranch.schemas.messages import MessagePayload, MessageRead
from daybranch.schemas.task_reminders import TaskReminderPayload, TaskReminderRead
from daybranch.schemas.tasks import TaskPayload, TaskRead
from daybranch.schemas.teams import TeamMemberRead, TeamRead
from daybranch.schemas.users import UserPayload, UserRead

MAX_CHANGES_PER_PUSH = 500


class TableName(StrEnum):
    USERS = "users"
    TASKS = "tasks"
    CONTEXTS = "contexts"
    EVENTS = "events"
    CONTACTS = "contacts"
    DIARY_ENTRIES = "diaryEntries"
    SHARED_TIME_ENTRIES = "sharedTimeEntries"
    TASK_REMINDERS = "taskReminders"
    COMMENTS = "comments"
    MESSAGES = "messages"
    FILES = "files"
    FILE_VERSIONS = "fileVersions"
    FILE_LINKS = "fileLinks"
    TEAMS = "teams"
    TEAM_MEMBERS = "teamMembers"
    CALENDAR_SUBSCRIPTIONS = "calendarSubscriptions"


class Operation(StrEnum):
    UPSERT = auto()
    DELETE = auto()


class Recovery(ApiModel):
    """Marks a change that sends a row back after a restore, with the row's read-only values."""

    created_at: Instant | None = None
    task_title: Title | None = None


class Change(ApiModel):
    """One write to one row. `payload` must be of the type that belongs to `table`."""

    id: UUID
    table: TableName
    row_id: UUID
    op: Operation
    is_update: StrictBool = Field(default=False, description="If true, no row is created.")
    recovery: Recovery | None = None
    payload: SkipValidation[
        UserPayload
        | TaskPayload
        | ContextPayload
        | EventPayload
        | ContactPayload
        | DiaryEntryPayload
        | TaskReminderPayload
        | CommentPayload
        | MessagePayload
        | FilePayload
        | FileLinkPayload
        | CalendarSubscriptionPayload
    ]


class UnvalidatedChange(ApiModel):
    """A `Change` of which only the fields that a rejection must name have been checked."""

    model_config = ConfigDict(extra="allow")

    id: Annotated[str, Field(max_length=200)]
    row_id: Annotated[str, Field(max_length=200)]


class PushRequest(ApiModel):
    # Each change is validated when it is applied, so that an invalid one cannot fail the batch.
    changes: list[
        Annotated[
            UnvalidatedChange,
            PlainValidator(UnvalidatedChange.model_validate, json_schema_input_type=Change),
        ]
    ] = Field(max_length=MAX_CHANGES_PER_PUSH)
    database_epoch: UUID | None = Field(
        default=None,
        description="The epoch of the last pull. If it has changed, the push gets a 409.",
    )


class RejectionReason(StrEnum):
    INVALID = auto()
    NOT_FOUND = auto()
    FORBIDDEN = auto()
    OPEN_TASK_LIMIT = auto()
    ROW_LIMIT = auto()
    TEXT_LIMIT = auto()
    PARENT_CYCLE = auto()
    ASSIGNEE_NOT_TEAMMATE = auto()
    BLOCKED = auto()


class RejectedChange(ApiModel):
    id: str
    row_id: str
    reason: RejectionReason
    field: str | None = None


class PushResponse(ApiModel):
    rejected_changes: list[RejectedChange]


class PulledRows(ApiModel):
    users: list[UserRead]
    tasks: list[TaskRead]
    contexts: list[ContextRead]
    events: list[EventRead]
    contacts: list[ContactRead]
    diary_entries: list[DiaryEntryRead]
    shared_time_entries: list[SharedTimeEntryRead]
    task_reminders: list[TaskReminderRead]
    comments: list[CommentRead]
    messages: list[MessageRead]
    files: list[FileRead]
    file_versions: list[FileVersionRead]
    file_links: list[FileLinkRead]
    teams: list[TeamRead]
    team_members: list[TeamMemberRead]
    calendar_subscriptions: list[CalendarSubscriptionRead]


class RemovedRow(ApiModel):
    table: TableName
    row_id: UUID


class PullMetadata(ApiModel):
    cursor: str = Field(description="The `since` of the next pull.")
    has_more: bool
    remaining_count: int = Field(description="The number of changed rows after this page.")
    server_time: Instant
    database_epoch: UUID = Field(description="When it changes, earlier cursors are invalid.")
    removed_rows: list[RemovedRow]


class PullResponse(PullMetadata):
    rows: PulledRows
