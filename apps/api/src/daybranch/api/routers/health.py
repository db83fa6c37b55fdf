from typing import Literal

from fastapi import APIRouter, Request
from sqlalchemy import select

from daybranch.api.dependencies.common import DatabaseSession
from daybranch.schemas.base import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok", "degraded"]
    file_storage: Literal["ok", "unavailable"]


@router.get("/health")
async def get_health(request: Request, session: DatabaseSession) -> Health:
    """Answers 503 without the database. Sync needs no file storage, so without that it is 200."""
    is_writable = await request.app.state.storage_health_check.is_writable()
    await session.execute(select(1))
    if is_writable:
        return Health(status="ok", file_storage="ok")
    return Health(status="degraded", file_storage="unavailable")
