from sqlalchemy import func, select, update

from daybranch.core.clock import get_current_time
from daybranch.models.message import Message
from daybranch.scheduler.runner import run_job
from tests.deployment.fast_scheduler import EMAIL_JOB
from tests.support.polling import wait_until
from tests.support.smtp import Inbox, get_port, run_smtp_server
from tests.support.sockets import open_authenticated_socket, receive_frame

FAST_SCHEDULER_APP = "tests.deployment.fast_scheduler:create_app"


async def set_emails_due(session_factory):
    async with session_factory.begin() as session:
        statement = update(Message).where(Message.email_due_at.is_not(None))
        await session.execute(statement.values(email_due_at=get_current_time()))


async def has_no_due_email(session_factory):
    async with session_factory() as session:
        return await session.scalar(select(func.max(Message.email_due_at))) is None


async def test_a_push_to_one_process_reaches_a_socket_of_the_other(account, start_server):
    other_server = await start_server()

    async with open_authenticated_socket(f"ws://{other_server.address}/ws", account) as websocket:
        task_id = await account.create("tasks")

        assert await receive_frame(websocket) == {"type": "task_changed", "id": task_id}


async def test_a_job_that_both_processes_run_sends_its_email_once(
    account, teammate, start_server, session_factory, job_context, mailer
):
    await account.create("tasks", assigneeId=teammate.id)
    await set_emails_due(session_factory)
    mailer.sent.clear()
    inbox = Inbox()

    async with run_smtp_server(inbox) as smtp_server:
        environment = {"SMTP_PORT": str(get_port(smtp_server)), "SMTP_SECURITY": "none"}
        # The other process blocks inside the job until this one has run it.
        async with inbox.reply_lock:
            await start_server(FAST_SCHEDULER_APP, **environment)
            await wait_until(lambda: inbox.messages)
            await run_job(EMAIL_JOB, job_context)
        await wait_until(lambda: has_no_due_email(session_factory))

    assert (inbox.recipients, mailer.sent) == ([teammate.email], [])
