from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.clock import get_current_time
from daybranch.database import SessionFactory
from daybranch.settings import Settings

# The dependencies are coroutines because FastAPI runs plain functions in a thread pool.


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    session_factory: SessionFactory = connection.app.state.session_factory
    return session_factory


async def get_request_time() -> datetime:
    return get_current_time()


AppSettings = Annotated[Settings, Depends(get_settings)]
AppSessionFactory = Annotated[SessionFactory, Depends(get_session_factory)]
RequestTime = Annotated[datetime, Depends(get_request_time)]


async def open_session(session_factory: AppSessionFactory) -> AsyncIterator[AsyncSession]:
    """Commits when the route returns and rolls back when it raises."""
    async with session_factory() as session:
        yield session
        await session.commit()


async def open_autocommit_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    """Saves a reading route BEGIN and COMMIT. Each statement has its own snapshot either way."""
    async with connection.app.state.autocommit_session_factory() as session:
        yield session


# With the default scope, the commit would run after the response has been sent.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
AutocommitSession = Annotated[AsyncSession, Depends(open_autocommit_session, scope="function")]
