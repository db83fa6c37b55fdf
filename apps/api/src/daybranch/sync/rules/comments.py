from pydantic import TypeAdapter

from daybranch.changes.edit import Edit
from daybranch.changes.rejections import InvalidFieldError
from daybranch.messages.service import replace_excerpts, send_message
from daybranch.models.base import Fields
from daybranch.models.comment import Comment
from daybranch.models.message import MessageKind
from daybranch.models.task import Task
from daybranch.schemas.comments import CommentPayload
from daybranch.sync.rules.base import TableRules


class CommentRules(TableRules[Comment]):
    model = Comment
    payload_adapter = TypeAdapter(CommentPayload)
    required_fields = ("task_id", "body")
    references = (("task_id", Task),)

    def get_initial_fields(self) -> Fields:
        return {"author_id": self.user.id, "author_name": self.user.display_name}

    def is_permitted(self, edit: Edit[Comment]) -> bool:
        return edit.row.author_id == self.user.id

    async def validate_edit(self, edit: Edit[Comment]) -> None:
        await self.get_immutable_reference(edit, "task_id", Task)
        if edit.get_value("deleted_at"):
            # Everyone who can see the task pulls a deleted row until it is purged.
            edit.ensure_value("body", "")
            edit.ensure_value("file_ids", [])
        elif not edit.get_value("body") and not edit.get_value("file_ids"):
            raise InvalidFieldError("body")
        elif not edit.is_new and edit.is_changing("body"):
            edit.fields["edited_at"] = edit.updated_at

    async def apply_edit(self, edit: Edit[Comment]) -> None:
        if edit.is_deleting:
            await replace_excerpts(self.write, edit.row, None)
        elif "edited_at" in edit.fields:
            await replace_excerpts(self.write, edit.row, edit.fields["body"])
        await super().apply_edit(edit)
        if not edit.is_new:
            return
        task = await self.get_immutable_reference(edit, "task_id", Task)
        for recipient_id in (task.owner_id, task.active_assignee_id):
            if recipient_id is not None:
                send_message(
                    self.write,
                    recipient_id,
                    MessageKind.COMMENT,
                    actor=self.user,
                    ref_id=task.id,
                    subject=task.title,
                    comment=edit.row,
                )
