from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Path
from fastapi.responses import StreamingResponse

from daybranch.api.dependencies.auth import CurrentUser
from daybranch.api.dependencies.common import DatabaseSession, RequestTime
from daybranch.api.dependencies.files import AppFileStorage, schedule_storage_cleanup
from daybranch.api.file_responses import build_attachment_headers, build_file_response_schema
from daybranch.api.upload_form import UploadForm
from daybranch.files import service
from daybranch.files.names import replace_extension
from daybranch.files.uploads import upload_version
from daybranch.schemas.files import FileVersionRead

MAX_VERSION_NUMBER = 2**31 - 1

VersionNumber = Annotated[int, Path(ge=0, le=MAX_VERSION_NUMBER)]

router = APIRouter(prefix="/files", tags=["files"])


@router.post("/{file_id}/versions")
async def upload_file_version(
    file_id: UUID,
    form: Annotated[UploadForm, Form(media_type="multipart/form-data")],
    user: CurrentUser,
    session: DatabaseSession,
    storage: AppFileStorage,
    now: RequestTime,
) -> FileVersionRead:
    """Adds a version; the first one creates the file. A repeated `uploadId` adds none."""
    version = await upload_version(session, storage, user.id, form.build_upload(file_id), now=now)
    return FileVersionRead.model_validate(version)


@router.get(
    "/{file_id}/versions/{version_number}",
    response_class=StreamingResponse,
    responses=build_file_response_schema("*/*"),
)
async def download_file_version(
    file_id: UUID,
    version_number: VersionNumber,
    user: CurrentUser,
    session: DatabaseSession,
    storage: AppFileStorage,
) -> StreamingResponse:
    """Sends the bytes to the file's owner, or to the owner or assignee of a linked task."""
    file = await service.get_visible_file(session, user.id, file_id)
    version = await service.get_version(session, file, version_number)
    headers = {
        "Content-Type": version.mime_type,
        "Content-Length": str(version.size_bytes),
        **build_attachment_headers(replace_extension(file.name, version.extension)),
    }
    return StreamingResponse(await storage.read_chunks(version.storage_path), headers=headers)


@router.delete(
    "/{file_id}/versions/{version_number}",
    status_code=HTTPStatus.NO_CONTENT,
    dependencies=[Depends(schedule_storage_cleanup)],
)
async def delete_file_version(
    file_id: UUID,
    version_number: VersionNumber,
    user: CurrentUser,
    session: DatabaseSession,
    now: RequestTime,
) -> None:
    """Deletes a version other than the current one. A sync change deletes the whole file."""
    await service.delete_old_version(session, user.id, file_id, version_number, now=now)
