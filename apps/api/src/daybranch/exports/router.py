from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from daybranch.auth.dependencies import CurrentUser
from daybranch.dependencies import DatabaseSession, RequestTime
from daybranch.exports import service
from daybranch.files.dependencies import AppFileStorage
from daybranch.files.headers import build_attachment_headers

router = APIRouter(tags=["exports"])


class ZipResponse(StreamingResponse):
    media_type = "application/zip"


@router.get("/export", response_class=ZipResponse)
async def export_account(
    user: CurrentUser, session: DatabaseSession, storage: AppFileStorage, now: RequestTime
) -> ZipResponse:
    """Streams a ZIP archive of all of the caller's data and files."""
    chunks = await service.export_account(session, storage, user.id, now=now)
    return ZipResponse(chunks, headers=build_attachment_headers(f"daybranch-{now:%Y-%m-%d}.zip"))
