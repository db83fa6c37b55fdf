from typing import Any

from daybranch.schemas.sync import TableName
from daybranch.sync.rules.base import TableRules
from daybranch.sync.rules.calendar_subscriptions import CalendarSubscriptionRules
from daybranch.sync.rules.comments import CommentRules
from daybranch.sync.rules.contacts import ContactRules
from daybranch.sync.rules.contexts import ContextRules
from daybranch.sync.rules.diary import DiaryEntryRules
from daybranch.sync.rules.events import EventRules
from daybranch.sync.rules.files import FileLinkRules, FileRules
from daybranch.sync.rules.messages import MessageRules
from daybranch.sync.rules.task_reminders import TaskReminderRules
from daybranch.sync.rules.tasks import TaskRules
from daybranch.sync.rules.users import UserRules

RULES_BY_TABLE: dict[TableName, type[TableRules[Any]]] = {
    TableName.USERS: UserRules,
    TableName.TASKS: TaskRules,
    TableName.CONTEXTS: ContextRules,
    TableName.EVENTS: EventRules,
    TableName.CONTACTS: ContactRules,
    TableName.DIARY_ENTRIES: DiaryEntryRules,
    TableName.TASK_REMINDERS: TaskReminderRules,
    TableName.COMMENTS: CommentRules,
    TableName.MESSAGES: MessageRules,
    TableName.FILES: FileRules,
    TableName.FILE_LINKS: FileLinkRules,
    TableName.CALENDAR_SUBSCRIPTIONS: CalendarSubscriptionRules,
}
