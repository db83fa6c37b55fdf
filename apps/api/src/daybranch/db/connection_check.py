"""Replaces lost pool connections without the three round trips per request of `pool_pre_ping`."""

from time import monotonic

from sqlalchemy import AdaptedConnection, event
from sqlalchemy.exc import InvalidatePoolError
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlalchemy.pool import ConnectionPoolEntry

PING_INTERVAL_SECONDS = 1


def add_connection_check(engine: AsyncEngine) -> None:
    event.listen(engine.sync_engine, "checkout", _check_connection)


def _check_connection(
    connection: AdaptedConnection, pool_entry: ConnectionPoolEntry, _proxy: object
) -> None:
    # asyncpg notices a closed socket by itself. Only a query reveals a half-open one.
    if connection.driver_connection.is_closed():
        raise InvalidatePoolError("a pooled connection was closed")
    if monotonic() < pool_entry.info.get("next_ping_time", 0):
        return
    try:
        connection.run_async(lambda driver_connection: driver_connection.execute("SELECT 1"))
    except Exception as error:
        raise InvalidatePoolError("a pooled connection did not answer the ping") from error
    pool_entry.info["next_ping_time"] = monotonic() + PING_INTERVAL_SECONDS
