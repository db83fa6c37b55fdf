import asyncio
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

from tests.support.polling import TIMEOUT_SECONDS


def connect_socket(socket_url):
    return connect(socket_url, proxy=None, open_timeout=TIMEOUT_SECONDS)


@asynccontextmanager
async def open_authenticated_socket(socket_url, account):
    async with connect_socket(socket_url) as websocket:
        await websocket.send(json.dumps({"token": account.token}))
        assert await receive_frame(websocket) == {"type": "ready"}
        # Notifications arrive in order, so this drains those of the test's setup.
        await receive_pending_events(websocket, account)
        yield websocket


async def receive_frame(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), TIMEOUT_SECONDS))


async def receive_pending_events(websocket, account):
    """Returns the events that precede that of a sentinel change."""
    sentinel_id = await account.create("contacts")
    events = []
    while (frame := await receive_frame(websocket)).get("id") != sentinel_id:
        events.append(frame)
        if frame["type"] == "ready":
            # The server's listener has just connected, so it may have missed the sentinel.
            sentinel_id = await account.create("contacts")
    return events
