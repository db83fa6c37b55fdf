"""The hours, comments and files with which Jonas has delivered a task to Ana."""

from io import BytesIO
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.changes.write_context import begin_write
from daybranch.diary.shared_time import share_changed_entries
from daybranch.files.uploads import Upload, upload_version
from daybranch.models.comment import Comment
from daybranch.models.diary_entry import DiaryEntry
from daybranch.models.task import Task
from daybranch.models.user import User
from daybranch.storage.file_storage import FileStorage
from dev.sample_data.calendar import SampleCalendar
from dev.sample_data.file_contents import build_striped_png
from dev.sample_data.people import SampleUsers

IMAGE_VERSIONS = [
    ("route-a.png", ["245c43", "f1ede4", "7cc99c"]),
    ("route-a.png", ["7cc99c", "5aa67c", "3d825e", "245c43"]),
    ("route-b.png", ["b9a0f0", "9a7cdb", "7f5ec6", "6746b0"]),
]


async def add_delivery(
    session: AsyncSession,
    storage: FileStorage,
    calendar: SampleCalendar,
    users: SampleUsers,
    task: Task,
) -> None:
    jonas = users.jonas
    file_ids_by_name = {name: uuid4() for name, _ in IMAGE_VERSIONS}

    def build_entry(day_offset: int, start_time: str, end_time: str, note: str) -> DiaryEntry:
        start, end = (calendar.get_instant(day_offset, time) for time in (start_time, end_time))
        return DiaryEntry(owner_id=jonas.id, task_id=task.id, start=start, end=end, note=note)

    def build_comment(day_offset: int, wall_time: str, author: User, **fields: object) -> Comment:
        sent_at = calendar.get_instant(day_offset, wall_time)
        return Comment(
            task_id=task.id,
            author_id=author.id,
            author_name=author.display_name,
            created_at=sent_at,
            updated_at=sent_at,
            **fields,
        )

    rows = [
        build_entry(-2, "09:00", "13:00", "Sketches"),
        build_entry(-1, "08:15", "10:45", "Colour studies"),
        build_comment(-4, "09:20", users.ana, body="It has to work at 16 px."),
        build_comment(
            -1,
            "10:52",
            jonas,
            body="Two routes. I prefer the first.",
            file_ids=list(file_ids_by_name.values()),
        ),
    ]
    async with begin_write(session, jonas.id, now=calendar.now) as write:
        session.add_all(rows)
        await share_changed_entries(write)
    await session.commit()

    user_id, task_id, uploaded_at = jonas.id, task.id, calendar.get_instant(-1, "10:52")
    for name, colors in IMAGE_VERSIONS:
        image = build_striped_png(colors)
        upload = Upload(
            file_ids_by_name[name], name, "image/png", BytesIO(image), len(image), task_id=task_id
        )
        await upload_version(session, storage, user_id, upload, now=uploaded_at)
