from typing import Annotated

from fastapi import APIRouter, Query, UploadFile

from daybranch.api.dependencies.auth import CurrentUser
from daybranch.api.dependencies.common import BULK_REQUEST_LIMIT, DatabaseSession, RequestTime
from daybranch.imports import service
from daybranch.imports.schemas import ImportResult

router = APIRouter(tags=["imports"])


@router.post("/imports", dependencies=[BULK_REQUEST_LIMIT])
async def import_file(
    file: UploadFile,
    user: CurrentUser,
    session: DatabaseSession,
    now: RequestTime,
    is_dry_run: Annotated[bool, Query(alias="dryRun")] = False,
) -> ImportResult:
    """Imports another app's export, a table or a ZIP of them, and updates earlier imports."""
    content = await file.read()
    return await service.import_file(
        session, user, content, file.filename or "", is_dry_run=is_dry_run, now=now
    )
