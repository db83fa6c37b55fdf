from sqlalchemy import ColumnElement, delete
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.auth.models import AuthSession
from daybranch.realtime.events import close_sockets


async def revoke_auth_sessions(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Revokes the tokens of the matching sessions and closes their sockets."""
    statement = delete(AuthSession).where(condition).returning(AuthSession.id)
    await close_sockets(session, await session.scalars(statement))


async def revoke_other_auth_sessions(session: AsyncSession, current: AuthSession) -> None:
    await revoke_auth_sessions(
        session, (AuthSession.user_id == current.user_id) & (AuthSession.id != current.id)
    )
