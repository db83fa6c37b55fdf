import asyncio
import socket

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import make_url, select, text

from daybranch.main import create_app
from daybranch.models.user import User
from dev.databases import build_sibling_url
from dev.server import LOG_RENDERER
from tests.support.changes import build_create, create_id
from tests.support.polling import wait_until
from tests.support.responses import get_error
from tests.support.sockets import open_authenticated_socket, receive_frame

OTHER_CONNECTIONS = """
    FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()
"""


async def terminate_other_connections(session):
    """Simulates a PostgreSQL restart by terminating the other connections to the test database."""
    await session.execute(text(f"SELECT pg_terminate_backend(pid, 10000) {OTHER_CONNECTIONS}"))


async def has_blocked_connection(session_factory):
    async with session_factory() as session:
        return await session.scalar(
            text(f"SELECT 1 {OTHER_CONNECTIONS} AND wait_event_type = 'Lock'")
        )


async def push_and_lose_connection(account, change, session_factory):
    async with session_factory() as session:
        await session.execute(select(User).with_for_update())
        request = asyncio.create_task(account.client.post("/sync", json={"changes": [change]}))
        await wait_until(lambda: has_blocked_connection(session_factory))
        await terminate_other_connections(session)
    return await request


async def request_health(settings, database_url):
    app = create_app(
        settings.model_copy(update={"database_url": database_url}), log_renderer=LOG_RENDERER
    )
    async with app.router.lifespan_context(app):
        client = AsyncClient(transport=ASGITransport(app), headers={"Origin": settings.public_url})
        return await client.get("http://api/health")


@pytest.fixture
def unreachable_database_url():
    with socket.socket() as refusing_socket:
        refusing_socket.bind(("127.0.0.1", 0))
        yield f"postgresql://127.0.0.1:{refusing_socket.getsockname()[1]}/daybranch"


async def test_a_push_that_loses_its_connection_gets_503(account, session_factory):
    response = await push_and_lose_connection(account, build_create("tasks"), session_factory)

    assert get_error(response) == (503, "service_unavailable")


async def test_a_push_that_lost_its_connection_succeeds_when_repeated(account, session_factory):
    change = build_create("tasks")
    await push_and_lose_connection(account, change, session_factory)

    await account.apply(change)

    assert (await account.pull_rows("tasks")).keys() == {change["rowId"]}


async def test_a_pull_succeeds_after_the_idle_connections_were_lost(account, session_factory):
    async with session_factory() as session:
        await session.connection()
        await account.client.get("/sync")
        await terminate_other_connections(session)

        response = await account.client.get("/sync")

    assert response.status_code == 200


async def test_a_socket_resumes_after_every_connection_was_lost(
    account, session_factory, server_address
):
    async with open_authenticated_socket(f"ws://{server_address}/ws", account) as websocket:
        async with session_factory() as session:
            await terminate_other_connections(session)
        assert await receive_frame(websocket) == {"type": "ready"}

        task_id = await account.create("tasks")

        assert await receive_frame(websocket) == {"type": "task_changed", "id": task_id}


async def test_an_unreachable_database_gets_503(settings, unreachable_database_url):
    response = await request_health(settings, unreachable_database_url)

    assert get_error(response) == (503, "service_unavailable")


async def test_a_missing_database_gets_503(settings):
    response = await request_health(settings, build_sibling_url(create_id()))

    assert get_error(response) == (503, "service_unavailable")


async def test_a_browser_may_read_the_503(settings, unreachable_database_url):
    response = await request_health(settings, unreachable_database_url)

    assert response.headers["Access-Control-Allow-Origin"] == settings.public_url


async def test_the_database_url_may_have_libpq_options(settings):
    url = make_url(settings.database_url).update_query_dict({"sslmode": "prefer"})

    response = await request_health(settings, url.render_as_string(hide_password=False))

    assert response.status_code == 200
