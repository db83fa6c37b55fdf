import asyncio
import json
from contextlib import AsyncExitStack
from dataclasses import replace

import pytest
from sqlalchemy import delete, text

from daybranch.api.routers import realtime
from daybranch.models.unsynced.auth_session import AuthSession
from daybranch.realtime.listener import APPLICATION_NAME
from tests.support.auth import NEW_PASSWORD, PASSWORD, sign_in
from tests.support.changes import build_create
from tests.support.polling import TIMEOUT_SECONDS
from tests.support.sockets import (
    connect_socket,
    open_authenticated_socket,
    receive_frame,
    receive_pending_events,
)
from tests.support.teams import create_team, send_invitation


@pytest.fixture
def socket_url(server_address):
    return f"ws://{server_address}/ws"


@pytest.fixture
async def open_socket(socket_url):
    async with AsyncExitStack() as stack:
        yield lambda account: stack.enter_async_context(
            open_authenticated_socket(socket_url, account)
        )


async def wait_for_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), TIMEOUT_SECONDS)
    return websocket.close_code


async def disconnect_listener(session):
    statement = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = :name"
    )
    await session.execute(statement, {"name": APPLICATION_NAME})


async def test_author_receives_the_id_of_a_changed_task(account, open_socket):
    websocket = await open_socket(account)

    task_id = await account.create("tasks")

    assert await receive_frame(websocket) == {"type": "task_changed", "id": task_id}


async def test_batch_sends_an_assignee_one_event_of_each_type(account, teammate, open_socket):
    websocket = await open_socket(teammate)

    await account.apply(*(build_create("tasks", assigneeId=teammate.id) for _ in range(5)))

    events = await receive_pending_events(websocket, teammate)
    assert sorted(event["type"] for event in events) == ["message", "task_changed"]


async def test_batch_over_two_tables_of_one_event_type_sends_one_event(account, open_socket):
    websocket = await open_socket(account)

    await account.apply(build_create("contexts"), build_create("events"))
    task_id = await account.create("tasks")

    assert (await receive_frame(websocket))["type"] == "row_changed"
    assert await receive_frame(websocket) == {"type": "task_changed", "id": task_id}


async def test_teammate_receives_nothing_about_a_private_task(account, teammate, open_socket):
    websocket = await open_socket(teammate)

    await account.create("tasks")

    assert await receive_pending_events(websocket, teammate) == []


async def test_owner_receives_member_joined(account, create_account, open_socket):
    invitee, team_id = await create_account(), await create_team(account)
    await send_invitation(account, team_id, invitee.email)
    websocket = await open_socket(account)

    await invitee.client.post(f"/teams/{team_id}/join")

    assert "member_joined" in [
        event["type"] for event in await receive_pending_events(websocket, account)
    ]


async def test_ping_is_answered_after_an_unknown_frame(account, open_socket):
    websocket = await open_socket(account)

    await websocket.send("not JSON")
    await websocket.send(json.dumps({"type": "ping"}))

    assert await receive_frame(websocket) == {"type": "pong"}


@pytest.mark.parametrize("frame", ['{"token": "forged"}', '{"token": 1}', "[]", "{", b"\x00"])
async def test_first_frame_without_a_valid_token_closes_the_socket(socket_url, frame):
    async with connect_socket(socket_url) as websocket:
        await websocket.send(frame)

        assert await wait_for_close_code(websocket) == 4401


async def test_socket_that_sends_no_token_times_out(socket_url, monkeypatch):
    monkeypatch.setattr("daybranch.api.routers.realtime.TOKEN_TIMEOUT_SECONDS", 0)

    async with connect_socket(socket_url) as websocket:
        assert await wait_for_close_code(websocket) == 4408


async def test_sign_out_closes_the_socket(account, open_socket):
    websocket = await open_socket(account)

    (await account.client.post("/auth/signout")).raise_for_status()

    assert await wait_for_close_code(websocket) == 4401


async def test_password_change_closes_the_socket_of_another_device(client, account, open_socket):
    websocket = await open_socket(account)
    headers = {"Authorization": f"Bearer {(await sign_in(client)).json()['token']}"}

    body = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
    await client.post("/account/password", json=body, headers=headers)

    assert await wait_for_close_code(websocket) == 4401


async def test_account_deletion_closes_the_socket(account, open_socket):
    websocket = await open_socket(account)

    await account.client.post("/account/delete", json={"currentPassword": PASSWORD})

    assert await wait_for_close_code(websocket) == 4401


async def test_socket_receives_ready_after_the_listener_reconnects(
    account, open_socket, session_factory
):
    websocket = await open_socket(account)

    async with session_factory() as session:
        await disconnect_listener(session)

    assert await receive_frame(websocket) == {"type": "ready"}


async def test_revocation_missed_by_the_listener_closes_the_socket(
    account, open_socket, session_factory
):
    websocket = await open_socket(account)

    async with session_factory() as session:
        await session.execute(delete(AuthSession))
        await session.commit()
        await disconnect_listener(session)

    assert await wait_for_close_code(websocket) == 4401


@pytest.mark.parametrize("limit_name", ["MAX_SOCKETS_PER_SESSION", "MAX_SOCKETS_PER_USER"])
async def test_a_socket_over_the_limit_is_closed(
    account, open_socket, socket_url, monkeypatch, limit_name
):
    monkeypatch.setattr(realtime, limit_name, 1)
    await open_socket(account)

    async with connect_socket(socket_url) as websocket:
        await websocket.send(json.dumps({"token": account.token}))

        assert await wait_for_close_code(websocket) == 4429


async def test_a_session_at_its_socket_limit_does_not_affect_another_device(
    account, client, open_socket, monkeypatch
):
    monkeypatch.setattr(realtime, "MAX_SOCKETS_PER_SESSION", 1)
    await open_socket(account)
    other_token = (await sign_in(client)).json()["token"]

    websocket = await open_socket(replace(account, token=other_token))

    assert websocket.close_code is None
