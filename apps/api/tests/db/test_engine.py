import pytest
from sqlalchemy import func, select

from daybranch.db.engine import create_database_engine
from dev.databases import execute_maintenance_statement
from tests.support.polling import TIMEOUT_SECONDS


@pytest.fixture
async def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    await engine.dispose()


async def test_a_connection_that_the_database_closed_is_replaced(engine):
    async with engine.connect() as connection:
        first_pid = await connection.scalar(select(func.pg_backend_pid()))
    await execute_maintenance_statement(
        f"SELECT pg_terminate_backend({first_pid}, {1000 * TIMEOUT_SECONDS})"
    )

    async with engine.connect() as connection:
        second_pid = await connection.scalar(select(func.pg_backend_pid()))

    assert second_pid != first_pid


def test_eight_processes_fit_the_default_connection_limit(engine):
    listener_count, unreserved_connection_count = 1, 97

    assert 8 * (engine.pool.size() + listener_count) <= unreserved_connection_count
