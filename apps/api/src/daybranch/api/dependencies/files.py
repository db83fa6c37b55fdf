from typing import Annotated

from fastapi import BackgroundTasks, Depends, Request

from daybranch.api.dependencies.common import RequestTime
from daybranch.files.cleanup import delete_due_objects
from daybranch.storage.file_storage import FileStorage


async def get_file_storage(request: Request) -> FileStorage:
    storage: FileStorage = request.app.state.file_storage
    return storage


AppFileStorage = Annotated[FileStorage, Depends(get_file_storage)]


async def schedule_storage_cleanup(
    request: Request, background_tasks: BackgroundTasks, now: RequestTime
) -> None:
    """Runs `delete_due_objects` after the response, without waiting for its scheduled run."""
    background_tasks.add_task(delete_due_objects, request.app.state.job_context, now)
