from typing import Annotated

from fastapi import Depends, Request

from daybranch.files.storage import FileStorage


async def get_file_storage(request: Request) -> FileStorage:
    storage: FileStorage = request.app.state.file_storage
    return storage


AppFileStorage = Annotated[FileStorage, Depends(get_file_storage)]
