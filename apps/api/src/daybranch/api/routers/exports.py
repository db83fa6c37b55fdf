from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from daybranch.api.dependencies.auth import CurrentUser
from daybranch.api.dependencies.common import BULK_REQUEST_LIMIT, DatabaseSession, RequestTime
from daybranch.api.dependencies.files import AppFileStorage
from daybranch.api.dependencies.snapshots import CallerSnapshot
from daybranch.api.file_responses import build_attachment_headers, build_file_response_schema
from daybranch.exports import file_versions, service
from daybranch.exports.schemas import MissingFile

MEDIA_TYPE = "application/zip"

router = APIRouter(tags=["exports"])


@router.get(
    "/export",
    response_class=StreamingResponse,
    responses=build_file_response_schema(MEDIA_TYPE),
    dependencies=[BULK_REQUEST_LIMIT],
)
async def export_account(
    snapshot: CallerSnapshot,
    user: CurrentUser,
    session: DatabaseSession,
    storage: AppFileStorage,
    now: RequestTime,
) -> StreamingResponse:
    """Streams a ZIP archive of all of the caller's data and files."""
    # `snapshot` precedes `user`, so that a request waits for it without a database connection.
    chunks = await service.export_account(session, storage, snapshot, user.id, now=now)
    headers = build_attachment_headers(f"daybranch-{now:%Y-%m-%d}.zip")
    return StreamingResponse(chunks, media_type=MEDIA_TYPE, headers=headers)


@router.get("/export/missing-files", dependencies=[BULK_REQUEST_LIMIT])
async def list_missing_files(
    user: CurrentUser, session: DatabaseSession, storage: AppFileStorage
) -> list[MissingFile]:
    """Returns the file versions that an export omits because the file storage has lost them."""
    return await file_versions.list_missing_files(session, storage, user.id)
