import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import asyncpg
import structlog

from daybranch.changes.socket_events import NOTIFY_CHANNEL, Notification
from daybranch.realtime.hub import EventHub

APPLICATION_NAME = "daybranch-listener"
RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_INTERVAL_SECONDS = 30
QUERY_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()


@asynccontextmanager
async def run_listener(database_url: str) -> AsyncIterator[EventHub]:
    """Yields a hub that receives the notifications of all server processes."""
    hub = EventHub()
    task = asyncio.create_task(_listen_with_reconnect(database_url, hub))
    try:
        yield hub
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task


async def _listen_with_reconnect(database_url: str, hub: EventHub) -> None:
    while True:
        try:
            await _listen_until_disconnected(database_url, hub)
        except Exception as error:
            logger.exception("listener_connection_failed", exc_info=error)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _listen_until_disconnected(database_url: str, hub: EventHub) -> None:
    def dispatch_payload(_connection: object, _pid: int, _channel: str, payload: object) -> None:
        hub.dispatch_notification(Notification.model_validate_json(str(payload)))

    connection = await asyncpg.connect(
        database_url,
        command_timeout=QUERY_TIMEOUT_SECONDS,
        server_settings={"application_name": APPLICATION_NAME},
    )
    try:
        disconnected = asyncio.Event()
        connection.add_termination_listener(lambda _connection: disconnected.set())
        await connection.add_listener(NOTIFY_CHANNEL, dispatch_payload)
        # NOTIFY reaches only current listeners, so changes and revocations may have been missed.
        hub.broadcast_ready()
        while not disconnected.is_set():
            try:
                await asyncio.wait_for(disconnected.wait(), KEEPALIVE_INTERVAL_SECONDS)
            except TimeoutError:
                # Only a query reveals a half-open connection.
                await connection.execute("SELECT 1")
    finally:
        connection.terminate()
