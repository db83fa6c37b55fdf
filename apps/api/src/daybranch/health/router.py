from http import HTTPStatus
from typing import Literal

from asyncpg import PostgresError
from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from daybranch.dependencies import DatabaseSession
from daybranch.error_codes import ErrorCode
from daybranch.errors import ApiError
from daybranch.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


class DatabaseUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = ErrorCode.SERVICE_UNAVAILABLE


@router.get("/health")
async def get_health(session: DatabaseSession) -> Health:
    try:
        await session.execute(select(1))
    except (OSError, PostgresError, SQLAlchemyError) as error:
        raise DatabaseUnavailableError("the database does not answer") from error
    return Health(status="ok")
