import asyncio
from unittest.mock import patch

import pytest
from httpx import ASGITransport, AsyncClient

from tests.support.auth import EMAIL, is_token_accepted, sign_in, sign_up
from tests.support.clock import set_clock_offset
from tests.support.responses import get_error, list_status_codes


async def fail_sign_ins(client, attempt_count):
    attempts = (sign_in(client, password="wrong") for _ in range(attempt_count))
    return await asyncio.gather(*attempts)


async def test_returns_a_working_token(client, account):
    body = (await sign_in(client)).json()

    assert body["user"]["id"] == account.id
    assert await is_token_accepted(client, body["token"])


async def test_ignores_case_and_surrounding_spaces_in_the_address(client, account):
    assert (await sign_in(client, email=f"  {EMAIL.upper()} ")).status_code == 200


async def test_accepts_a_password_in_another_unicode_form(client):
    await sign_up(client, password="contrase\u00f1a")

    assert (await sign_in(client, password="contrasen\u0303a")).status_code == 200


async def test_an_unknown_address_gets_the_same_response_as_a_wrong_password(client, account):
    wrong_password = await sign_in(client, password="wrong")
    unknown_address = await sign_in(client, email="nobody@example.com")

    assert get_error(wrong_password) == (401, "invalid_credentials")
    assert unknown_address.json() == wrong_password.json()


async def test_an_unknown_address_still_costs_a_hash(client):
    with patch("daybranch.auth.passwords.hash_password") as hash_password:
        await sign_in(client, email="nobody@example.com")

    hash_password.assert_awaited_once()


@pytest.mark.usefixtures("account")
class TestRateLimit:
    async def test_allows_a_sign_in_after_nine_failures(self, client):
        await fail_sign_ins(client, 9)

        assert (await sign_in(client)).status_code == 200

    async def test_rejects_even_the_right_password_after_ten_failures(self, client):
        await fail_sign_ins(client, 10)

        response = await sign_in(client)

        assert get_error(response) == (429, "rate_limited")
        assert 0 < int(response.headers["Retry-After"]) <= 15 * 60

    async def test_verifies_only_ten_of_many_concurrent_attempts(self, client):
        responses = await fail_sign_ins(client, 25)

        assert list_status_codes(responses) == [401] * 10 + [429] * 15

    async def test_does_not_count_successful_sign_ins(self, client):
        responses = await asyncio.gather(*(sign_in(client) for _ in range(12)))

        assert list_status_codes(responses) == [200] * 12

    async def test_starts_a_new_count_after_fifteen_minutes(self, app, client):
        await fail_sign_ins(client, 10)
        set_clock_offset(app, minutes=15)
        await fail_sign_ins(client, 1)

        assert (await sign_in(client)).status_code == 200

    async def test_does_not_lock_out_another_client_address(self, app, client):
        await fail_sign_ins(client, 10)
        transport = ASGITransport(app, client=("192.0.2.7", 1024))

        response = await sign_in(AsyncClient(transport=transport, base_url="http://api"))

        assert response.status_code == 200
