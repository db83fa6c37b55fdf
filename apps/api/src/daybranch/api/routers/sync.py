from typing import Annotated

from fastapi import APIRouter, Query, Response

from daybranch.api.dependencies.auth import CurrentIdentity
from daybranch.api.dependencies.common import DatabaseSession, RequestTime
from daybranch.api.sync_route import SyncRoute
from daybranch.changes.epoch import check_epoch, load_epoch
from daybranch.changes.pull import load_pull_page
from daybranch.schemas.base import Instant
from daybranch.schemas.newer_fields import NewerFieldsRequest, NewerFieldsResponse
from daybranch.schemas.sync import PullResponse, PushRequest, PushResponse
from daybranch.sync.notes import PushOrigin
from daybranch.sync.push import apply_changes
from daybranch.sync.recovery import load_newer_fields

router = APIRouter(tags=["sync"], route_class=SyncRoute)


@router.get("/sync", response_model=PullResponse)
async def pull_rows(
    identity: CurrentIdentity,
    session: DatabaseSession,
    now: RequestTime,
    since: Annotated[Instant | None, Query(description="The cursor of the previous pull.")] = None,
) -> Response:
    """Returns one page of the rows that changed for the caller after `since`."""
    page = await load_pull_page(await session.connection(), identity.user_id, since=since, now=now)
    return Response(page.render_json(), media_type="application/json")


@router.post("/sync", response_model_exclude_none=True)
async def push_changes(
    body: PushRequest, identity: CurrentIdentity, session: DatabaseSession, now: RequestTime
) -> PushResponse:
    """Applies the changes in order. Every change that is not listed as rejected is stored."""
    origin = PushOrigin(identity.auth_session_id, await load_epoch(session))
    check_epoch(origin.database_epoch, body.database_epoch)
    rejected_changes = await apply_changes(session, identity.user_id, body.changes, origin, now=now)
    return PushResponse(rejected_changes=rejected_changes)


@router.post("/sync/newer-fields")
async def list_newer_fields(
    body: NewerFieldsRequest, identity: CurrentIdentity, session: DatabaseSession
) -> NewerFieldsResponse:
    """Lists the fields of each row for which a change with its `updatedAt` would store nothing."""
    fields_by_row_id = await load_newer_fields(session, identity.user_id, body.rows)
    return NewerFieldsResponse(fields_by_row_id=fields_by_row_id)
