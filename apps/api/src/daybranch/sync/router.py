from typing import Annotated

from fastapi import APIRouter, Depends, Query, Response

from daybranch.auth.dependencies import AutocommitIdentity, CurrentIdentity
from daybranch.dependencies import AutocommitSession, DatabaseSession, RequestTime
from daybranch.schemas import Instant
from daybranch.sync.concurrency_limit import limit_concurrency
from daybranch.sync.pull import render_pull_page
from daybranch.sync.push import apply_changes
from daybranch.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(tags=["sync"], dependencies=[Depends(limit_concurrency, scope="function")])


@router.get("/sync", response_model=PullResponse)
async def pull_rows(
    identity: AutocommitIdentity,
    session: AutocommitSession,
    now: RequestTime,
    since: Annotated[Instant | None, Query(description="The cursor of the previous pull.")] = None,
) -> Response:
    """Returns one page of the rows that changed for the caller after `since`."""
    content = await render_pull_page(session, identity.user_id, since=since, now=now)
    return Response(content, media_type="application/json")


@router.post("/sync", response_model_exclude_none=True)
async def push_changes(
    body: PushRequest, identity: CurrentIdentity, session: DatabaseSession, now: RequestTime
) -> PushResponse:
    """Applies the changes in order. Every change that is not listed as rejected is stored."""
    return PushResponse(
        rejected_changes=await apply_changes(session, identity.user_id, body.changes, now=now)
    )
