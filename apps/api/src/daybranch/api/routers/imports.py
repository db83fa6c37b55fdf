from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Query, Request, UploadFile

from daybranch.api.dependencies.auth import CurrentIdentity, CurrentUser
from daybranch.api.dependencies.common import BULK_REQUEST_LIMIT, DatabaseSession, RequestTime
from daybranch.api.dependencies.files import AppFileStorage
from daybranch.api.import_route import ImportRoute
from daybranch.imports import service
from daybranch.imports.restore import background
from daybranch.imports.schemas import ImportResult, RestoreRead

router = APIRouter(prefix="/imports", tags=["imports"], route_class=ImportRoute)


@router.post("", dependencies=[BULK_REQUEST_LIMIT])
async def import_file(
    file: UploadFile,
    user: CurrentUser,
    session: DatabaseSession,
    storage: AppFileStorage,
    now: RequestTime,
    is_dry_run: Annotated[bool, Query(alias="dryRun")] = False,
) -> ImportResult:
    """Imports an app's export, a table or a ZIP of them, and updates earlier imports."""
    return await service.import_file(
        session, storage, user, file.file, file.filename or "", is_dry_run=is_dry_run, now=now
    )


@router.post("/restores/{restore_id}", status_code=HTTPStatus.ACCEPTED)
async def start_restore(
    restore_id: UUID,
    identity: CurrentIdentity,
    session: DatabaseSession,
    now: RequestTime,
    request: Request,
    background_tasks: BackgroundTasks,
) -> RestoreRead:
    """Starts to import the Daybranch export of a dry run. A repeated request starts nothing."""
    restore = await background.get_restore(session, identity.user_id, restore_id, now=now)
    if background.mark_as_started(restore, now=now):
        background_tasks.add_task(background.run_restore, request.app.state.job_context, restore)
    return RestoreRead.model_validate(restore)


@router.get("/restores/{restore_id}")
async def get_restore(
    restore_id: UUID, identity: CurrentIdentity, session: DatabaseSession, now: RequestTime
) -> RestoreRead:
    """Returns the progress of a restore, and at last its result or its error."""
    restore = await background.get_restore(session, identity.user_id, restore_id, now=now)
    return RestoreRead.model_validate(restore)
