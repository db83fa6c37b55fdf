import asyncio
from unittest.mock import patch

import pytest
from httpx import ASGITransport, AsyncClient

from tests.support.auth import (
    NEW_PASSWORD,
    get_link_token,
    is_token_accepted,
    request_password_reset,
    reset_password,
    sign_in,
    sign_up,
)
from tests.support.clock import set_clock_offset
from tests.support.responses import get_error, list_status_codes


@pytest.fixture
async def token(client, account, mailer):
    await request_password_reset(client)
    return get_link_token(mailer.sent[-1])


async def test_the_email_links_to_the_reset_screen(token, mailer, settings):
    assert f"{settings.public_url}/reset-password?token={token}" in mailer.sent[0].text


async def test_an_unknown_address_gets_the_same_response_and_no_email(client, mailer):
    assert (await request_password_reset(client, "nobody@example.com")).status_code == 204
    assert mailer.sent == []


async def test_lifts_the_lockout_of_another_device(app, client, token):
    transport = ASGITransport(app, client=("192.0.2.7", 1024))
    locked_client = AsyncClient(transport=transport, base_url="http://api")
    await asyncio.gather(*(sign_in(locked_client, password="wrong") for _ in range(10)))

    await reset_password(client, token)

    assert (await sign_in(locked_client, password=NEW_PASSWORD)).status_code == 200


async def test_replaces_the_password(client, token):
    await reset_password(client, token)

    assert (await sign_in(client)).status_code == 401
    assert (await sign_in(client, password=NEW_PASSWORD)).status_code == 200


async def test_signs_in_this_device_and_signs_out_the_others(client, account, token):
    response = await reset_password(client, token)

    assert await is_token_accepted(client, response.json()["token"])
    assert not await is_token_accepted(client, account.token)


async def test_confirms_the_address(client, create_account, mailer):
    unconfirmed = await create_account(email_confirmed=False)
    await request_password_reset(client, unconfirmed.email)

    response = await reset_password(client, get_link_token(mailer.sent[-1]))

    assert response.json()["user"]["emailConfirmed"]


async def test_a_token_works_once_even_concurrently(client, token):
    responses = await asyncio.gather(reset_password(client, token), reset_password(client, token))

    assert list_status_codes(responses) == [200, 400]


async def test_using_one_link_revokes_the_others(client, token, mailer):
    await request_password_reset(client)
    await reset_password(client, get_link_token(mailer.sent[-1]))

    assert get_error(await reset_password(client, token)) == (400, "invalid_token")


async def test_a_token_expires_after_an_hour(app, client, token):
    set_clock_offset(app, hours=1)

    assert get_error(await reset_password(client, token)) == (400, "invalid_token")


async def test_a_confirmation_token_cannot_reset_the_password(client, mailer):
    await sign_up(client)

    response = await reset_password(client, get_link_token(mailer.sent[0]))

    assert get_error(response) == (400, "invalid_token")


async def test_a_short_password_does_not_consume_the_token(client, token):
    assert (await reset_password(client, token, "short")).status_code == 422
    assert (await reset_password(client, token)).status_code == 200


async def test_limits_the_requests_of_one_client_address(client):
    emails = [f"user{index}@example.com" for index in range(31)]

    responses = await asyncio.gather(*(request_password_reset(client, email) for email in emails))

    assert list_status_codes(responses) == [204] * 30 + [429]


async def test_a_sign_in_fails_if_the_password_is_reset_while_it_is_verified(client, token):
    async def match_during_reset(*_arguments):
        await reset_password(client, token)
        return True

    with patch("daybranch.auth.passwords.verify_password", match_during_reset):
        response = await sign_in(client)

    assert get_error(response) == (401, "invalid_credentials")
