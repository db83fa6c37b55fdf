from sqlalchemy import ColumnElement, delete
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.changes.socket_events import EventType, build_notify_call
from daybranch.models.unsynced.auth_session import AuthSession


async def revoke_auth_sessions(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Revokes the tokens of the matching sessions and closes their sockets."""
    # A socket verifies its token again on `READY`, and closes if the token is revoked.
    notification = build_notify_call(AuthSession.id, EventType.READY)
    await session.execute(delete(AuthSession).where(condition).returning(notification))


async def revoke_other_auth_sessions(session: AsyncSession, current: AuthSession) -> None:
    await revoke_auth_sessions(
        session, (AuthSession.user_id == current.user_id) & (AuthSession.id != current.id)
    )
