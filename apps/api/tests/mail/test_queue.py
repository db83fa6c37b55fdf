import asyncio
from datetime import timedelta
from unittest.mock import patch

import pytest
from sqlalchemy import func, select

from daybranch.messages.jobs import send_queued_mails
from daybranch.models.unsynced.queued_mail import QueuedMail
from tests.support.auth import (
    EMAIL,
    NEW_EMAIL,
    change_email,
    get_link_token,
    request_password_reset,
    reset_password,
)
from tests.support.clock import get_time_after
from tests.support.teams import create_team, send_invitation


def fail_deliveries(mailer):
    return patch.object(mailer, "send", side_effect=ConnectionRefusedError)


async def count_queued_mails(session_factory):
    async with session_factory() as session:
        return await session.scalar(select(func.count(QueuedMail.id)))


@pytest.fixture
def run_job(job_context):
    return lambda **offset: send_queued_mails(job_context, get_time_after(**offset))


@pytest.fixture
async def failed_reset_mail(client, account, mailer):
    with fail_deliveries(mailer):
        await request_password_reset(client)


@pytest.mark.usefixtures("failed_reset_mail")
class TestAfterAFailedAttempt:
    async def test_the_retry_delivers_a_working_link(self, client, mailer, run_job):
        await run_job(seconds=10)

        assert (await reset_password(client, get_link_token(mailer.sent[0]))).status_code == 200

    async def test_the_delay_grows(self, mailer, run_job):
        with fail_deliveries(mailer):
            await run_job(seconds=10)

        await run_job(seconds=25)

        assert mailer.sent == []

    async def test_concurrent_jobs_send_once(self, mailer, run_job):
        await asyncio.gather(*(run_job(seconds=10) for _ in range(3)))

        assert len(mailer.sent) == 1

    async def test_an_interrupted_attempt_is_repeated(self, mailer, run_job):
        with (
            patch.object(mailer, "send", side_effect=asyncio.CancelledError),
            pytest.raises(asyncio.CancelledError),
        ):
            await run_job(seconds=10)

        await run_job(minutes=2)

        assert len(mailer.sent) == 1

    async def test_a_sent_mail_is_deleted(self, run_job, session_factory):
        await run_job(seconds=10)

        assert await count_queued_mails(session_factory) == 0

    async def test_a_mail_expires_with_its_link(self, mailer, run_job, session_factory):
        await run_job(hours=1)

        assert (mailer.sent, await count_queued_mails(session_factory)) == ([], 0)


async def test_an_attempt_that_hangs_is_repeated(client, account, mailer, run_job):
    with (
        patch.object(mailer, "send", lambda _mail: asyncio.Event().wait()),
        patch("daybranch.mail.queue.ATTEMPT_TIMEOUT", timedelta(0)),
    ):
        await request_password_reset(client)

    await run_job(seconds=10)

    assert [mail.recipient for mail in mailer.sent] == [EMAIL]


async def test_an_invitation_is_retried(account, mailer, run_job):
    with fail_deliveries(mailer):
        await send_invitation(account, await create_team(account), NEW_EMAIL)

    await run_job(days=2)

    assert [mail.recipient for mail in mailer.sent] == [NEW_EMAIL]


async def test_a_revoked_link_is_not_sent(create_account, mailer, run_job):
    account = await create_account(email_confirmed=False)
    with fail_deliveries(mailer):
        await change_email(account, "mistyped@example.com")
        await change_email(account, NEW_EMAIL)

    await run_job(minutes=1)

    assert [mail.recipient for mail in mailer.sent] == [NEW_EMAIL]
