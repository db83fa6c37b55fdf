import jwt
import pytest
from sqlalchemy import func, select

from daybranch.auth.jobs import delete_expired_auth_rows
from daybranch.models.unsynced.auth_session import AuthSession
from daybranch.models.unsynced.email_token import EmailToken
from daybranch.models.unsynced.rate_limit_counter import RateLimitCounter
from tests.support.auth import is_token_accepted, sign_in, sign_up
from tests.support.clock import get_time_after, set_clock_offset
from tests.support.responses import get_error


@pytest.mark.parametrize(
    "headers", [{}, {"Authorization": "Bearer nonsense"}, {"Authorization": "Basic YTpi"}]
)
async def test_rejects_a_missing_or_malformed_token(client, headers):
    assert get_error(await client.get("/sync", headers=headers)) == (401, "unauthorized")


async def test_rejects_a_token_signed_with_another_key(client, account):
    claims = jwt.decode(account.token, options={"verify_signature": False})
    forged_token = jwt.encode(claims, jwt.Key.from_secret("k" * 32, "HS256"), "HS256")

    assert not await is_token_accepted(client, forged_token)


async def test_sign_out_revokes_only_its_own_token(client, account):
    other_token = (await sign_in(client)).json()["token"]

    await account.client.post("/auth/signout")

    assert not await is_token_accepted(client, account.token)
    assert await is_token_accepted(client, other_token)


async def test_a_token_expires_after_90_days_without_use(app, client, account):
    set_clock_offset(app, days=90)

    assert not await is_token_accepted(client, account.token)


async def test_using_a_token_postpones_its_expiry(app, client, account):
    set_clock_offset(app, days=89)
    await account.pull()
    set_clock_offset(app, days=178)

    assert await is_token_accepted(client, account.token)


async def test_a_recently_extended_session_is_not_written(account, session_factory):
    async with session_factory() as session:
        expected_expiry = await session.scalar(select(AuthSession.expires_at))
        await account.pull()

        assert await session.scalar(select(AuthSession.expires_at)) == expected_expiry


async def test_the_job_deletes_only_expired_rows(client, job_context, session_factory):
    await sign_up(client)

    await delete_expired_auth_rows(job_context, get_time_after(days=8))

    async with session_factory() as session:
        row_counts = {
            model: await session.scalar(select(func.count()).select_from(model))
            for model in (AuthSession, EmailToken, RateLimitCounter)
        }
    assert row_counts == {AuthSession: 1, EmailToken: 0, RateLimitCounter: 0}
