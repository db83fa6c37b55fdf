from unittest.mock import patch

import pytest

from daybranch.messages.jobs import email_unread_messages
from tests.support.assignments import decline_task, leave_team, take_task_back
from tests.support.clock import get_time_after
from tests.support.teams import list_messages


@pytest.fixture
def run_job(job_context, mailer):
    async def run(*, minutes):
        """Runs the job `minutes` from now and returns the e-mails that it sent."""
        mailer.sent.clear()
        await email_unread_messages(job_context, get_time_after(minutes=minutes))
        return mailer.sent

    return run


@pytest.fixture(autouse=True)
async def task_id(account, teammate):
    return await account.create("tasks", title="Draft the brief", assigneeId=teammate.id)


async def test_unread_assignment_and_comment_arrive_in_one_mail(
    account, teammate, task_id, run_job
):
    await account.create("comments", taskId=task_id, body="By Friday")

    [mail] = await run_job(minutes=10)

    assert mail.recipient == teammate.email
    assert "Draft the brief" in mail.text
    assert "By Friday" in mail.text


async def test_nothing_is_sent_before_10_minutes(run_job):
    assert await run_job(minutes=9) == []


async def test_message_is_sent_once(run_job):
    await run_job(minutes=10)

    assert await run_job(minutes=120) == []


async def test_read_message_is_not_sent(teammate, task_id, run_job):
    [message] = await list_messages(teammate, task_id)
    await teammate.update("messages", message["id"], read=True)

    assert await run_job(minutes=10) == []


async def test_nothing_is_sent_to_a_user_who_turned_mail_off(teammate, run_job):
    await teammate.update("users", teammate.id, notifyByEmail=False)

    assert await run_job(minutes=10) == []


async def test_failed_delivery_is_retried(mailer, run_job):
    with patch.object(mailer, "send", side_effect=ConnectionRefusedError):
        await run_job(minutes=10)

    assert len(await run_job(minutes=41)) == 1


@pytest.mark.parametrize("end_assignment", [take_task_back, decline_task, leave_team])
async def test_nothing_is_sent_after_the_assignment_ends(
    account, teammate, task_id, run_job, end_assignment
):
    await account.create("comments", taskId=task_id)

    await end_assignment(account, teammate, task_id)

    assert await run_job(minutes=10) == []
