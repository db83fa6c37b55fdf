import asyncio
import socket
from pathlib import Path
from unittest.mock import patch
from uuid import uuid4

import pytest
import uvicorn
from httpx import ASGITransport, AsyncClient
from pwdlib import PasswordHash
from sqlalchemy import make_url, text

from daybranch.auth.service import insert_user
from daybranch.auth.sessions import create_auth_session
from daybranch.core.clock import get_current_time
from daybranch.core.settings import Settings
from daybranch.db.base import Base
from daybranch.main import create_app
from daybranch.models.unsynced.database_epoch import DatabaseEpoch
from daybranch.models.user import User
from dev.databases import create_temporary_database, execute_maintenance_statement
from dev.server import LOG_RENDERER
from tests.support.account import Account
from tests.support.auth import EMAIL, MINIMUM_COST_HASHER, PASSWORD_HASH
from tests.support.mailer import RecordingMailer
from tests.support.subscriptions import ALLOWED_ADDRESS, StubResolver, run_calendar_server
from tests.support.teams import create_team

DELETE_STATEMENTS = [
    f"DELETE FROM {name};" for name in Base.metadata.tables if name != DatabaseEpoch.__tablename__
]


@pytest.fixture(scope="session")
async def database_url():
    async with create_temporary_database() as url:
        # No test crashes PostgreSQL, so a commit need not wait for the disk.
        await execute_maintenance_statement(
            f"ALTER DATABASE {make_url(url).database} SET synchronous_commit = off"
        )
        yield url


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return Settings(
        database_url=database_url,
        secret_key=uuid4().hex,
        public_url="https://daybranch.example.com",
        smtp_host="127.0.0.1",
        mail_from="daybranch@example.com",
        file_storage_url=str(tmp_path_factory.mktemp("files")),
        self_service_upgrade=True,
        subscription_allowed_networks=ALLOWED_ADDRESS,
    )


@pytest.fixture(scope="session")
async def running_app(settings):
    app = create_app(settings, RecordingMailer(), LOG_RENDERER, StubResolver())
    with (
        # Tests call the jobs themselves, with the time that they need.
        patch("daybranch.main.SCHEDULED_JOBS", []),
        patch("daybranch.realtime.listener.RECONNECT_DELAY_SECONDS", 0.1),
    ):
        async with app.router.lifespan_context(app):
            yield app


@pytest.fixture(scope="module")
async def server_address(running_app):
    """Serves the app through Uvicorn, and returns its host and port."""
    server = uvicorn.Server(uvicorn.Config(running_app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        server_task = asyncio.create_task(server.serve([listening_socket]))
        yield f"127.0.0.1:{listening_socket.getsockname()[1]}"
        server.should_exit = True
        await server_task


@pytest.fixture
def minimum_cost_hashing():
    with patch("daybranch.auth.passwords._hasher", PasswordHash([MINIMUM_COST_HASHER])):
        yield


@pytest.fixture
async def app(running_app, minimum_cost_hashing):
    """The server, with an empty database."""
    async with running_app.state.session_factory.begin() as session:
        await session.execute(text(f"DO $$ BEGIN {' '.join(DELETE_STATEMENTS)} END $$"))
    running_app.state.mailer.sent.clear()
    yield running_app
    running_app.dependency_overrides.clear()


@pytest.fixture
def session_factory(app):
    return app.state.session_factory


@pytest.fixture
def mailer(app):
    return app.state.mailer


@pytest.fixture
def job_context(app):
    return app.state.job_context


@pytest.fixture
def storage_directory(settings):
    """The directory of the file storage, cleared before the test."""
    directory = Path(settings.file_storage_url)
    for path in directory.iterdir():
        path.unlink()
    return directory


@pytest.fixture
def client(app):
    """A client that is not signed in."""
    return AsyncClient(transport=ASGITransport(app), base_url="http://api")


@pytest.fixture
def create_account(app, session_factory, settings):
    async def create_signed_in_account(**user_columns):
        """Signs a confirmed user in, without the cost of a password hash."""
        now = get_current_time()
        defaults = {
            "id": uuid4(),
            "email": f"{uuid4().hex}@example.com",
            "email_confirmed": True,
            "display_name": "Anna",
            "password_hash": PASSWORD_HASH,
        }
        user = User(**defaults | user_columns)
        async with session_factory.begin() as session:
            await insert_user(session, user, now=now)
            secret_key = settings.secret_key.get_secret_value()
            token = create_auth_session(session, user.id, secret_key=secret_key, now=now)
        headers = {"Authorization": f"Bearer {token}"}
        client = AsyncClient(transport=ASGITransport(app), base_url="http://api", headers=headers)
        return Account(str(user.id), user.email, token, client)

    return create_signed_in_account


@pytest.fixture
async def account(create_account):
    return await create_account(email=EMAIL)


@pytest.fixture
async def teammate(account, create_account):
    """A member of a team that `account` owns."""
    teammate = await create_account(display_name="Ben")
    await create_team(account, teammate)
    return teammate


@pytest.fixture
async def team_id(teammate):
    [team_id] = await teammate.pull_rows("teams")
    return team_id


@pytest.fixture
async def calendar_server():
    """Serves a calendar with one meeting."""
    async with run_calendar_server() as server:
        yield server
