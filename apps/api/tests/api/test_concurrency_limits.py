import asyncio

import jwt
import pytest

from daybranch.api.concurrency_limit import ConcurrencyLimit
from tests.support.changes import build_create
from tests.support.locks import lock_account, wait_until_blocked
from tests.support.responses import get_error, list_status_codes

SYNC_REQUEST_LIMIT = "daybranch.api.sync_route._request_limit"
LARGE_BODY_LIMIT = "daybranch.api.sync_route._large_body_limit"
BULK_REQUEST_LIMIT = "daybranch.api.dependencies.common._bulk_request_limit"


def create_exhausted_limit():
    return ConcurrencyLimit(0, timeout_seconds=0)


async def test_a_burst_above_the_limit_is_served(account, monkeypatch):
    monkeypatch.setattr(SYNC_REQUEST_LIMIT, ConcurrencyLimit(1))

    responses = await asyncio.gather(*(account.client.get("/sync") for _ in range(10)))

    assert list_status_codes(responses) == [200] * 10


async def test_a_failed_request_no_longer_counts(account, monkeypatch):
    monkeypatch.setattr(SYNC_REQUEST_LIMIT, ConcurrencyLimit(1, timeout_seconds=0))

    await account.client.get("/sync", headers={"Authorization": "Bearer invalid"})

    assert (await account.client.get("/sync")).status_code == 200


async def test_a_push_does_not_count_while_its_body_arrives(account, monkeypatch):
    monkeypatch.setattr(SYNC_REQUEST_LIMIT, ConcurrencyLimit(1, timeout_seconds=0))
    pull_responses = []

    async def generate_chunks():
        yield b'{"changes":'
        pull_responses.append(await account.client.get("/sync"))
        yield b"[]}"

    await account.client.post("/sync", content=generate_chunks())

    assert list_status_codes(pull_responses) == [200]


@pytest.mark.parametrize(
    ("limit_path", "method", "url"),
    [
        (SYNC_REQUEST_LIMIT, "GET", "/sync"),
        (SYNC_REQUEST_LIMIT, "POST", "/sync"),
        (BULK_REQUEST_LIMIT, "POST", "/imports"),
        (BULK_REQUEST_LIMIT, "GET", "/export"),
    ],
)
async def test_a_request_that_is_not_admitted_in_time_gets_503(
    account, monkeypatch, limit_path, method, url
):
    monkeypatch.setattr(limit_path, create_exhausted_limit())

    assert get_error(await account.client.request(method, url)) == (503, "service_unavailable")


@pytest.mark.parametrize(("change_count", "expected_status"), [(1, 200), (5, 503)])
async def test_only_a_large_push_waits_for_other_large_ones(
    account, monkeypatch, change_count, expected_status
):
    monkeypatch.setattr(LARGE_BODY_LIMIT, create_exhausted_limit())
    changes = [build_create("tasks", notes="x" * 20_000) for _ in range(change_count)]

    response = await account.client.post("/sync", json={"changes": changes})

    assert response.status_code == expected_status


@pytest.mark.parametrize("url", ["/sync", "/billing/cancel"])
async def test_the_blocked_requests_of_one_account_leave_connections_for_another(
    account, create_account, session_factory, url
):
    other_account = await create_account()

    async with lock_account(session_factory, account):
        requests = asyncio.gather(
            *(account.client.post(url, json={"changes": []}) for _ in range(32))
        )
        await wait_until_blocked(session_factory)
        await other_account.create("tasks")

    assert list_status_codes(await requests) == [200] * 32


async def test_a_token_without_a_user_id_is_admitted(account, client, settings):
    session_id = jwt.decode(account.token, options={"verify_signature": False})["sid"]
    key = jwt.Key.from_secret(settings.secret_key.get_secret_value(), "HS256")
    token = jwt.encode({"sid": session_id}, key, "HS256")

    response = await client.get("/sync", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 200
