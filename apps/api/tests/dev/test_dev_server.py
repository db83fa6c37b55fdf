import socket

import pytest
from click.testing import CliRunner

from dev.__main__ import main
from dev.seed import seed_database
from tests.support.sample_data import sign_in_as_sample_user


async def pull_sample_rows(client):
    token = await sign_in_as_sample_user(client)
    return (await client.get("/sync", headers={"Authorization": f"Bearer {token}"})).json()["rows"]


@pytest.fixture
async def sample_rows(client, settings):
    await seed_database(settings)
    return await pull_sample_rows(client)


async def test_the_sample_account_has_rows_in_every_table_but_subscriptions(sample_rows):
    # A subscription would make the development server contact its address.
    assert [table for table, rows in sample_rows.items() if not rows] == ["calendarSubscriptions"]


async def test_a_restart_keeps_the_existing_rows(client, settings, sample_rows):
    await seed_database(settings)

    assert await pull_sample_rows(client) == sample_rows


async def test_reseeding_replaces_the_accounts(client, settings, sample_rows):
    await seed_database(settings, replace=True)

    new_rows = await pull_sample_rows(client)
    assert new_rows["users"][0]["id"] != sample_rows["users"][0]["id"]
    assert len(new_rows["tasks"]) == len(sample_rows["tasks"])


def test_an_unreachable_database_is_reported_in_one_line():
    with socket.socket() as refusing_socket:
        refusing_socket.bind(("127.0.0.1", 0))
        database_url = f"postgresql://127.0.0.1:{refusing_socket.getsockname()[1]}/daybranch"

        result = CliRunner(env={"DATABASE_URL": database_url}).invoke(main)

    [message] = result.output.splitlines()
    assert "Start PostgreSQL" in message
