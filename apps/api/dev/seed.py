from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from tzlocal import get_localzone_name

from daybranch.account.service import delete_account
from daybranch.auth.passwords import hash_password
from daybranch.changes.write_context import begin_write
from daybranch.core.clock import get_current_time
from daybranch.core.settings import Settings
from daybranch.db.engine import create_database_engine, create_session_factory
from daybranch.files.uploads import upload_version
from daybranch.models.task import Task
from daybranch.models.task_reminder import TaskReminder
from daybranch.models.team import Team
from daybranch.models.user import User
from daybranch.storage.file_storage import FileStorage
from daybranch.teams.membership import mark_team_changed
from dev.sample_data.calendar import SampleCalendar
from dev.sample_data.contexts import build_contexts
from dev.sample_data.delivery import add_delivery
from dev.sample_data.diary import build_diary_entries
from dev.sample_data.events import build_events
from dev.sample_data.files import build_uploads
from dev.sample_data.messages import build_comments, build_messages
from dev.sample_data.people import (
    NAMES_BY_EMAIL,
    SAMPLE_PASSWORD,
    SampleUsers,
    build_contacts,
    build_team_members,
    build_users,
)
from dev.sample_data.tasks import TaskBuilder


async def seed_database(settings: Settings, *, replace: bool = False) -> None:
    """Adds three teammates with a week of work around today, unless they already exist."""
    calendar = SampleCalendar(get_current_time(), get_localzone_name() or "UTC")
    engine = create_database_engine(settings.database_url)
    try:
        async with create_session_factory(engine)() as session:
            sample_user_ids = select(User.id).where(User.email.in_(NAMES_BY_EMAIL))
            existing_ids = (await session.scalars(sample_user_ids)).all()
            if existing_ids and not replace:
                return
            for user_id in existing_ids:
                await delete_account(session, user_id, now=calendar.now)

            users = build_users(calendar, await hash_password(SAMPLE_PASSWORD))
            tasks = await _add_rows(session, calendar, users)
            storage = FileStorage(settings.file_storage_url)
            # Read first, because an upload expires the session's rows.
            ana_id, uploads = users.ana.id, build_uploads(calendar, tasks)
            await add_delivery(session, storage, calendar, users, tasks["Logo concepts"])
            for upload, uploaded_at in uploads:
                await upload_version(session, storage, ana_id, upload, now=uploaded_at)
    finally:
        await engine.dispose()


async def _add_rows(
    session: AsyncSession, calendar: SampleCalendar, users: SampleUsers
) -> dict[str, Task]:
    """Commits everything but the files, and returns the tasks by title."""
    team = Team(id=uuid4(), name="Studio North", owner_id=users.ana.id)
    contexts = build_contexts(users.ana)
    contacts = build_contacts(users.ana)
    tasks = TaskBuilder(calendar, users, contexts, contacts).build_tasks()
    messages = build_messages(calendar, users, team, tasks)
    reminder = TaskReminder(
        owner_id=users.ana.id,
        task_id=tasks["Approve the photo budget"].id,
        reminder_at=calendar.get_instant(2, "09:00"),
    )

    # Inserts the team first, because `begin_write` publishes only to existing teammates.
    session.add_all([*users, team, *build_team_members(calendar, users, team)])
    async with begin_write(session, users.ana.id, now=calendar.now) as write:
        write.mark_changed(User, [user.id for user in users])
        await mark_team_changed(write, team.id)
        session.add_all([*contexts.values(), *contacts.values(), *tasks.values()])
        session.add_all(build_events(calendar, users.ana, contexts, contacts))
        session.add_all(build_diary_entries(calendar, users.ana, tasks))
        session.add_all([*messages, *build_comments(messages), reminder])
    await session.commit()
    return tasks
