from unittest.mock import patch

import asyncpg
import pytest
from sqlalchemy import func, select

from daybranch.db.engine import create_database_engine


@pytest.fixture
async def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    await engine.dispose()


async def test_a_connection_is_transactional_again_after_autocommit(engine):
    async with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
        await connection.execute(select(1))

    async with engine.connect() as connection:
        transaction_ids = {await connection.scalar(select(func.txid_current())) for _ in range(2)}

    assert len(transaction_ids) == 1


async def test_a_connection_that_fails_its_ping_is_replaced(engine):
    # Without BEGIN and ROLLBACK, only the pings call `asyncpg.Connection.execute`.
    engine = engine.execution_options(isolation_level="AUTOCOMMIT")
    with patch("daybranch.db.connection_check.PING_INTERVAL_SECONDS", 0):
        async with engine.connect() as connection:
            first_pid = await connection.scalar(select(func.pg_backend_pid()))

    with patch.object(asyncpg.Connection, "execute", side_effect=[ConnectionResetError, None]):
        async with engine.connect() as connection:
            second_pid = await connection.scalar(select(func.pg_backend_pid()))

    assert second_pid != first_pid
