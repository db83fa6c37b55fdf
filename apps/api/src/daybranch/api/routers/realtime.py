import asyncio
import json
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect

from daybranch.api.concurrency_limit import AccountConcurrencyLimit
from daybranch.auth.sessions import Identity, authenticate_token, decode_token
from daybranch.changes.socket_events import EventType
from daybranch.core.clock import get_current_time
from daybranch.core.errors import UnauthorizedError
from daybranch.realtime.hub import EventHub, Subscription

CLOSE_CODE_UNAUTHORIZED = 4401
# Distinct from 4401, which signs the user out: a timeout does not imply an invalid token.
CLOSE_CODE_TOKEN_TIMEOUT = 4408
CLOSE_CODE_TOO_MANY_SOCKETS = 4429
TOKEN_TIMEOUT_SECONDS = 10
# Per process. The tabs of a browser share one session.
MAX_SOCKETS_PER_SESSION = 10
MAX_SOCKETS_PER_USER = 50

router = APIRouter()

_account_authentication_limit = AccountConcurrencyLimit(1)


@router.websocket("/ws")
async def stream_events(websocket: WebSocket) -> None:
    await websocket.accept()
    try:
        await _serve_socket(websocket)
    except* UnauthorizedError:
        await _close_socket(websocket, CLOSE_CODE_UNAUTHORIZED)
    except* TimeoutError:
        await _close_socket(websocket, CLOSE_CODE_TOKEN_TIMEOUT)
    except* WebSocketDisconnect:
        pass


async def _serve_socket(websocket: WebSocket) -> None:
    first_frame = await asyncio.wait_for(_receive_frame(websocket), TOKEN_TIMEOUT_SECONDS)
    token = first_frame.get("token")
    if not isinstance(token, str):
        raise UnauthorizedError("the first frame must contain a string `token`")
    identity = await _authenticate_socket(websocket, token)

    hub: EventHub = websocket.app.state.event_hub
    if (
        hub.count_subscriptions(identity.auth_session_id) >= MAX_SOCKETS_PER_SESSION
        or hub.count_subscriptions(identity.user_id) >= MAX_SOCKETS_PER_USER
    ):
        await _close_socket(websocket, CLOSE_CODE_TOO_MANY_SOCKETS)
        return

    with hub.subscribe(identity.user_id, identity.auth_session_id) as subscription:
        subscription.add_event(EventType.READY)
        async with asyncio.TaskGroup() as task_group:
            task_group.create_task(_forward_events(websocket, subscription, token))
            task_group.create_task(_respond_to_pings(websocket))


async def _forward_events(websocket: WebSocket, subscription: Subscription, token: str) -> None:
    while True:
        for event_type, row_id in (await subscription.drain_events()).items():
            if event_type == EventType.READY:
                await _authenticate_socket(websocket, token)
                await websocket.send_json({"type": event_type})
            else:
                await websocket.send_json({"type": event_type, "id": str(row_id)})


async def _respond_to_pings(websocket: WebSocket) -> None:
    while True:
        frame = await _receive_frame(websocket)
        if frame.get("type") == "ping":
            await websocket.send_json({"type": "pong"})


async def _receive_frame(websocket: WebSocket) -> dict[str, object]:
    """Returns the next frame, or an empty dict if it is not a JSON object."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    try:
        frame = json.loads(message.get("text") or "")
    except (ValueError, RecursionError):
        return {}
    return frame if isinstance(frame, dict) else {}


async def _authenticate_socket(websocket: WebSocket, token: str) -> Identity:
    """Verifies `token` and releases the database connection, so that an idle socket uses none."""
    secret_key = websocket.app.state.settings.secret_key.get_secret_value()
    account_key = decode_token(token, secret_key).account_key
    async with (
        _account_authentication_limit.admit_request(account_key),
        websocket.app.state.session_factory() as session,
    ):
        return await authenticate_token(
            session, token, secret_key=secret_key, now=get_current_time()
        )


async def _close_socket(websocket: WebSocket, close_code: int) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.close(close_code)
