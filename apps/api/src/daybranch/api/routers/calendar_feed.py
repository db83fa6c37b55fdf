from fastapi import APIRouter, Response

from daybranch.api.dependencies.auth import CurrentUser
from daybranch.api.dependencies.common import BULK_REQUEST_LIMIT, AppSettings, DatabaseSession
from daybranch.api.file_responses import build_file_response_schema
from daybranch.calendars import feed_service
from daybranch.calendars.schemas import CalendarFeedStatus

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
    responses=build_file_response_schema(MEDIA_TYPE),
    dependencies=[BULK_REQUEST_LIMIT],
)
async def read_calendar_feed(
    token: str, session: DatabaseSession, settings: AppSettings
) -> Response:
    """Returns the events and scheduled tasks of the user to whom `token` belongs."""
    secret_key = settings.secret_key.get_secret_value()
    content = await feed_service.render_feed(session, token, secret_key=secret_key)
    return Response(content, media_type=MEDIA_TYPE)
