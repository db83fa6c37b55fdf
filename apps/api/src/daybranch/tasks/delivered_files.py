from collections.abc import Collection
from uuid import UUID

from sqlalchemy import any_, select

from daybranch.changes.write_context import WriteContext
from daybranch.db.filters import build_id_filter
from daybranch.files.copies import copy_file
from daybranch.models.comment import Comment
from daybranch.models.file import File
from daybranch.models.file_link import FileLink
from daybranch.models.task import Task


async def copy_delivered_files(write: WriteContext, task_ids: Collection[UUID]) -> None:
    """Replaces each file of a former assignee on `task_ids` with a copy for the task's owner."""
    statement = (
        select(FileLink, File, Task.owner_id)
        .join(File, File.id == FileLink.file_id)
        .join(Task, Task.id == FileLink.task_id)
        .where(
            build_id_filter(FileLink.task_id, task_ids),
            FileLink.deleted_at.is_(None) | FileLink.is_deleted_with_task,
            ~Task.build_visibility_check(File.owner_id),
        )
    )
    copy_ids: dict[tuple[UUID, UUID], UUID] = {}
    for link, file, owner_id in await write.session.execute(statement):
        if (file.id, owner_id) not in copy_ids:
            copy_ids[file.id, owner_id] = await copy_file(write, file, owner_id)
        await _replace_link(write, link, copy_ids[file.id, owner_id])


async def _replace_link(write: WriteContext, link: FileLink, copy_id: UUID) -> None:
    write.add_row(
        FileLink(
            file_id=copy_id,
            task_id=link.task_id,
            deleted_at=link.deleted_at,
            is_deleted_with_task=link.is_deleted_with_task,
        )
    )
    write.update_row(link, {"deleted_at": write.now, "is_deleted_with_task": False})
    statement = select(Comment).where(
        Comment.task_id == link.task_id, any_(Comment.file_ids) == link.file_id
    )
    for comment in await write.session.scalars(statement):
        file_ids = [copy_id if file_id == link.file_id else file_id for file_id in comment.file_ids]
        write.update_row(comment, {"file_ids": file_ids})
