import pytest
from sqlalchemy import text

from tests.support.changes import build_create
from tests.support.polling import wait_until
from tests.support.server_process import run_server_process
from tests.support.sockets import open_authenticated_socket

PRIVATE_TEXT = "biopsy"


@pytest.fixture(scope="module")
async def server(settings, tmp_path_factory):
    async with run_server_process(settings, tmp_path_factory.mktemp("logs")) as process:
        yield process


@pytest.fixture
async def failing_change(session_factory):
    """A change that PostgreSQL rejects with a message that contains its title."""
    async with session_factory.begin() as session:
        constraint = f"CONSTRAINT fault CHECK (title <> '{PRIVATE_TEXT}')"
        await session.execute(text(f"ALTER TABLE tasks ADD {constraint}"))
    yield build_create("tasks", title=PRIVATE_TEXT)
    async with session_factory.begin() as session:
        await session.execute(text("ALTER TABLE tasks DROP CONSTRAINT fault"))


async def wait_for_records(server, response):
    request_id = response.headers["X-Request-Id"]
    await wait_until(
        lambda: server.list_log_records(request_id=request_id, event="request_finished")
    )
    return server.list_log_records(request_id=request_id)


async def test_the_request_id_of_a_failure_leads_to_its_cause(account, server, failing_change):
    client = server.connect_account(account).client

    response = await client.post("/sync", json={"changes": [failing_change]})

    failure, summary = await wait_for_records(server, response)
    assert (summary["method"], summary["route"], summary["status"]) == ("POST", "/sync", 500)
    assert "fault" in [error.get("constraint_name") for error in failure["exceptions"]]


async def test_the_log_contains_no_token_and_no_user_text(account, server, failing_change):
    client = server.connect_account(account).client
    feed_path = (await client.post("/calendar-feed")).json()["path"]

    async with open_authenticated_socket(f"ws://{server.address}/ws?q={PRIVATE_TEXT}", account):
        await client.get(feed_path)
        await client.get(f"/{PRIVATE_TEXT}")
        await client.post("/auth/signin", json={"email": account.email, "password": PRIVATE_TEXT})
        await wait_for_records(
            server, await client.post("/sync", json={"changes": [failing_change]})
        )

    secrets = [PRIVATE_TEXT, account.email, account.token, feed_path.partition("token=")[2]]
    assert [secret for secret in secrets if secret in server.read_log()] == []
