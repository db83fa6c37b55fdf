import asyncio

import pytest
from sqlalchemy import select

from daybranch.models.user import User
from tests.support.auth import EMAIL, sign_up
from tests.support.responses import get_error, list_status_codes


async def test_the_first_pull_contains_the_user_that_sign_up_returned(client):
    body = (await sign_up(client)).json()

    pull = await client.get("/sync", headers={"Authorization": f"Bearer {body['token']}"})

    assert pull.json()["rows"]["users"] == [body["user"]]


async def test_a_new_account_is_free_and_unconfirmed(client):
    user = (await sign_up(client)).json()["user"]

    assert (user["tier"], user["openTaskLimit"], user["emailConfirmed"]) == ("free", 30, False)


async def test_stores_the_preferences_of_the_device(client):
    preferences = {
        "displayName": "Ana Novak",
        "timeZone": "America/New_York",
        "locale": "en-US",
        "timeFormat": "12h",
        "firstDayOfWeek": 0,
    }

    user = (await sign_up(client, **preferences)).json()["user"]

    assert user.items() >= preferences.items()


async def test_replaces_an_unknown_time_zone_and_locale_with_the_defaults(client):
    user = (await sign_up(client, timeZone="GMT+05:30", locale="en_US@x")).json()["user"]

    assert (user["timeZone"], user["locale"]) == ("UTC", "en")


async def test_derives_a_missing_display_name_from_the_address(client):
    assert (await sign_up(client)).json()["user"]["displayName"] == "ana"


async def test_rejects_a_duplicate_address_in_another_case_and_with_spaces(client, account):
    response = await sign_up(client, email=f" {EMAIL.upper()} ")

    assert get_error(response) == (409, "email_taken")


async def test_concurrent_sign_ups_create_one_account(client, mailer):
    responses = await asyncio.gather(sign_up(client), sign_up(client), sign_up(client))

    assert list_status_codes(responses) == [200, 409, 409]
    assert len(mailer.sent) == 1


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "ana"),
        ("email", "ana@example.com\r\nBcc: eve@example.com"),
        ("email", "a\x00a@example.com"),
        ("password", "x" * 7),
        ("password", "x" * 257),
        ("displayName", "   "),
        ("displayName", "A\x00na"),
        ("firstDayOfWeek", 7),
    ],
)
async def test_names_an_invalid_field(client, field, value):
    response = await sign_up(client, **{field: value})

    assert get_error(response) == (422, "invalid_request")
    assert field in response.json()["detail"]


@pytest.mark.parametrize("path", ["/auth/signup", "/auth/signin"])
@pytest.mark.parametrize(
    "body",
    [
        r'{"email": "ana@example.com", "password": "password\ud800"}',
        r'{"email": "ana\ud800@example.com", "password": "password"}',
    ],
)
async def test_rejects_a_lone_surrogate(client, path, body):
    response = await client.post(path, content=body, headers={"Content-Type": "application/json"})

    assert get_error(response) == (422, "invalid_request")


async def test_stores_the_password_as_an_argon2_hash(client, session_factory):
    await sign_up(client)

    async with session_factory() as session:
        assert (await session.scalar(select(User.password_hash))).startswith("$argon2id$")


async def test_a_rejected_sign_up_counts_toward_the_limit(client, account, settings, monkeypatch):
    monkeypatch.setattr(settings, "signup_rate_limit", "1/hour")
    await sign_up(client, email=account.email)

    response = await sign_up(client, email="jonas@example.com")

    assert get_error(response) == (429, "rate_limited")
