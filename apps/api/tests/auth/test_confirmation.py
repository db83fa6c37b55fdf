import asyncio

import pytest
from sqlalchemy import select

from daybranch.models.unsynced.email_token import EmailToken
from tests.support.auth import confirm_email, get_link_token
from tests.support.clock import set_clock_offset
from tests.support.responses import get_error, list_status_codes
from tests.support.teams import create_team, send_invitation


async def resend_confirmation(account):
    return await account.client.post("/auth/resend-confirmation")


@pytest.fixture
async def unconfirmed(create_account):
    return await create_account(email_confirmed=False)


@pytest.fixture
async def token(unconfirmed, mailer):
    await resend_confirmation(unconfirmed)
    return get_link_token(mailer.sent[-1])


async def test_a_device_pulls_the_confirmation(client, unconfirmed, token):
    cursor = await unconfirmed.pull_cursor()

    await confirm_email(client, token)

    assert (await unconfirmed.pull_rows("users", cursor))[unconfirmed.id]["emailConfirmed"]


async def test_the_accounts_session_needs_no_password(unconfirmed, token):
    assert (await confirm_email(unconfirmed.client, token, password=None)).status_code == 204


@pytest.mark.parametrize("password", [None, "wrong"])
async def test_the_link_alone_confirms_nothing(client, unconfirmed, token, password):
    response = await confirm_email(client, token, password)

    assert get_error(response) == (403, "wrong_password")
    assert not (await unconfirmed.pull_row("users", unconfirmed.id))["emailConfirmed"]


async def test_another_accounts_session_needs_the_password(account, token):
    response = await confirm_email(account.client, token, password=None)

    assert get_error(response) == (403, "wrong_password")


async def test_a_wrong_password_does_not_spend_the_token(client, token):
    await confirm_email(client, token, "wrong")

    assert (await confirm_email(client, token)).status_code == 204


async def test_a_token_works_once_even_concurrently(client, token):
    responses = await asyncio.gather(*(confirm_email(client, token) for _ in range(3)))

    assert list_status_codes(responses) == [204, 400, 400]


async def test_a_token_expires_after_seven_days(app, client, token):
    set_clock_offset(app, days=7)

    assert get_error(await confirm_email(client, token)) == (400, "invalid_token")


@pytest.mark.parametrize("unknown_token", ["", "nonsense", "\x00"])
async def test_rejects_an_unknown_token(client, unknown_token):
    assert get_error(await confirm_email(client, unknown_token)) == (400, "invalid_token")


async def test_the_stored_value_does_not_work_as_a_token(client, token, session_factory):
    async with session_factory() as session:
        stored_value = await session.scalar(select(EmailToken.token_hash))

    assert get_error(await confirm_email(client, stored_value)) == (400, "invalid_token")


async def test_an_earlier_link_still_works_after_a_resend(client, unconfirmed, token):
    await resend_confirmation(unconfirmed)

    assert (await confirm_email(client, token)).status_code == 204


async def test_resends_nothing_to_a_confirmed_address(account, mailer):
    assert (await resend_confirmation(account)).status_code == 204
    assert mailer.sent == []


async def test_sends_at_most_30_emails_an_hour(unconfirmed, mailer):
    responses = await asyncio.gather(*(resend_confirmation(unconfirmed) for _ in range(31)))

    assert list_status_codes(responses) == [204] * 30 + [429]
    assert len(mailer.sent) == 30


async def test_confirming_reveals_a_pending_invitation(client, account, unconfirmed, token):
    team_id = await create_team(account)
    await send_invitation(account, team_id, unconfirmed.email)

    await confirm_email(client, token)

    assert team_id in await unconfirmed.pull_rows("teams")
