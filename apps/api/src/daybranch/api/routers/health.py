from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from daybranch.api.dependencies.common import DatabaseSession
from daybranch.schemas.base import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: DatabaseSession) -> Health:
    await session.execute(select(1))
    return Health(status="ok")
