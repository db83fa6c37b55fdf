"""These routes open their own connections, because dependencies cost a quarter of a pull."""

from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from daybranch.api.dependencies.auth import BearerCredentials
from daybranch.api.dependencies.common import RequestTime
from daybranch.api.sync_route import SyncRoute
from daybranch.auth.sessions import authenticate_token
from daybranch.changes.pull import load_pull_page
from daybranch.schemas.base import Instant
from daybranch.schemas.sync import PullResponse, PushRequest, PushResponse
from daybranch.sync.push import apply_changes

router = APIRouter(tags=["sync"], route_class=SyncRoute)


@router.get("/sync", response_model=PullResponse)
async def pull_rows(
    request: Request,
    credentials: BearerCredentials,
    now: RequestTime,
    since: Annotated[Instant | None, Query(description="The cursor of the previous pull.")] = None,
) -> Response:
    """Returns one page of the rows that changed for the caller after `since`."""
    secret_key = request.app.state.settings.secret_key.get_secret_value()
    async with request.app.state.autocommit_engine.connect() as connection:
        identity = await authenticate_token(
            connection, credentials.credentials, secret_key=secret_key, now=now
        )
        page = await load_pull_page(connection, identity.user_id, since=since, now=now)
    return Response(page.render_json(), media_type="application/json")


@router.post("/sync", response_model_exclude_none=True)
async def push_changes(
    body: PushRequest, request: Request, credentials: BearerCredentials, now: RequestTime
) -> PushResponse:
    """Applies the changes in order. Every change that is not listed as rejected is stored."""
    secret_key = request.app.state.settings.secret_key.get_secret_value()
    async with request.app.state.session_factory() as session:
        identity = await authenticate_token(
            session, credentials.credentials, secret_key=secret_key, now=now
        )
        rejected_changes = await apply_changes(session, identity.user_id, body.changes, now=now)
        await session.commit()
    return PushResponse(rejected_changes=rejected_changes)
