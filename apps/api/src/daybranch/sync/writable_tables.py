from typing import Any

from daybranch.comments.rules import CommentRules
from daybranch.contacts.rules import ContactRules
from daybranch.contexts.rules import ContextRules
from daybranch.diary.rules import DiaryEntryRules
from daybranch.events.rules import EventRules
from daybranch.files.rules import FileLinkRules, FileRules
from daybranch.messages.rules import MessageRules
from daybranch.sync.rules import TableRules
from daybranch.sync.schemas import TableName
from daybranch.tasks.rules import TaskRules
from daybranch.users.rules import UserRules

RULES_BY_TABLE: dict[TableName, type[TableRules[Any]]] = {
    TableName.USERS: UserRules,
    TableName.TASKS: TaskRules,
    TableName.CONTEXTS: ContextRules,
    TableName.EVENTS: EventRules,
    TableName.CONTACTS: ContactRules,
    TableName.DIARY_ENTRIES: DiaryEntryRules,
    TableName.COMMENTS: CommentRules,
    TableName.MESSAGES: MessageRules,
    TableName.FILES: FileRules,
    TableName.FILE_LINKS: FileLinkRules,
}
