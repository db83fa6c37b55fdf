import asyncio

from sqlalchemy import func, select, update

from daybranch.clock import get_current_time
from daybranch.messages.models import Message
from tests.support.polling import wait_until
from tests.support.smtp import Inbox, get_port, run_smtp_server
from tests.support.sockets import open_authenticated_socket, receive_frame

FAST_SCHEDULER_APP = "tests.deployment.fast_scheduler:create_app"


def count_skipped_jobs(servers):
    return sum(len(server.list_log_records(event="job_skipped")) for server in servers)


async def has_no_due_email(session_factory):
    async with session_factory() as session:
        return await session.scalar(select(func.max(Message.email_due_at))) is None


async def test_a_push_to_one_process_reaches_a_socket_of_the_other(account, start_server):
    other_server = await start_server()

    async with open_authenticated_socket(f"ws://{other_server.address}/ws", account) as websocket:
        task_id = await account.create("tasks")

        assert await receive_frame(websocket) == {"type": "task_changed", "id": task_id}


async def test_a_job_that_both_processes_schedule_sends_its_email_once(
    account, teammate, start_server, session_factory
):
    await account.create("tasks", assigneeId=teammate.id)
    inbox = Inbox()

    async with run_smtp_server(inbox) as smtp_server:
        environment = {"SMTP_PORT": str(get_port(smtp_server)), "SMTP_SECURITY": "none"}
        servers = await asyncio.gather(
            *(start_server(FAST_SCHEDULER_APP, **environment) for _ in range(2))
        )
        # One process stays inside the job until the other has had its turn.
        async with inbox.reply_lock:
            async with session_factory.begin() as session:
                statement = update(Message).where(Message.email_due_at.is_not(None))
                await session.execute(statement.values(email_due_at=get_current_time()))
            await wait_until(lambda: inbox.messages)
            skipped_count = count_skipped_jobs(servers)
            await wait_until(lambda: count_skipped_jobs(servers) > skipped_count)
        await wait_until(lambda: has_no_due_email(session_factory))

    assert inbox.recipients == [teammate.email]
