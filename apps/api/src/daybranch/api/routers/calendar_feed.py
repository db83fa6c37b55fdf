from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Header, Response
from fastapi.responses import StreamingResponse

from daybranch.api.dependencies.auth import CurrentUser
from daybranch.api.dependencies.common import (
    AppSettings,
    DatabaseSession,
    RequestTime,
    admit_bulk_request,
)
from daybranch.api.dependencies.snapshots import ResponseStack, reserve_snapshot
from daybranch.api.file_responses import build_file_response_schema
from daybranch.calendars import feed_content, feed_service
from daybranch.calendars.schemas import CalendarFeedStatus
from daybranch.rate_limits.service import record_attempt

FEED_PATH = "/calendar-feed.ics"
MEDIA_TYPE = "text/calendar"

router = APIRouter(tags=["calendar feed"])


@router.get("/calendar-feed")
async def get_calendar_feed(
    user: CurrentUser, session: DatabaseSession, settings: AppSettings
) -> CalendarFeedStatus:
    secret_key = settings.secret_key.get_secret_value()
    token = await feed_service.find_token(session, user.id, secret_key=secret_key)
    # The token is in the query string because logs omit that part.
    return CalendarFeedStatus(path=f"{FEED_PATH}?token={token}" if token else None)


@router.post("/calendar-feed")
async def create_calendar_feed(
    user: CurrentUser, session: DatabaseSession, settings: AppSettings
) -> CalendarFeedStatus:
    """Turns the feed on. If it is on already, its address stays the same."""
    await feed_service.create_feed(session, user.id)
    return await get_calendar_feed(user, session, settings)


@router.delete("/calendar-feed")
async def revoke_calendar_feed(user: CurrentUser, session: DatabaseSession) -> CalendarFeedStatus:
    """Turns the feed off. Its address never works again."""
    await feed_service.revoke_feed(session, user.id)
    return CalendarFeedStatus(path=None)


@router.get(
    FEED_PATH,
    response_class=Response,
    responses=build_file_response_schema(MEDIA_TYPE) | {304: {"description": "Not Modified"}},
)
async def read_calendar_feed(
    token: str,
    session: DatabaseSession,
    settings: AppSettings,
    response_stack: ResponseStack,
    now: RequestTime,
    if_none_match: Annotated[str, Header()] = "",
) -> Response:
    """Returns the events and scheduled tasks of the user to whom `token` belongs."""
    secret_key = settings.secret_key.get_secret_value()
    feed = await feed_service.get_feed(session, token, secret_key=secret_key)
    # Read before the rows, so that a concurrent change makes the next poll download again.
    revision = await feed_content.get_feed_revision(session, feed)
    # A weak tag, because a proxy may compress the body.
    headers = {"ETag": f'W/"{revision}"', "Cache-Control": "private, no-cache"}
    if revision in if_none_match:
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)

    await record_attempt(session, feed_content.DOWNLOAD_LIMIT, str(feed.user_id), now=now)
    # Releases the connection while the request waits for admission.
    await session.commit()
    # Keyed by the feed, so that a subscriber cannot delay the user's own imports and exports.
    snapshot = await response_stack.enter_async_context(reserve_snapshot(feed.id))
    async with admit_bulk_request(feed.id):
        chunks = await feed_content.render_feed(session, snapshot, feed, now=now)
    return StreamingResponse(chunks, media_type=MEDIA_TYPE, headers=headers)
