from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ARRAY, CompoundSelect, Uuid, any_, bindparam, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.db.filters import build_id_filter
from daybranch.models.team_member import TeamMember
from daybranch.models.user import User

_USER_ID = bindparam("user_id", type_=Uuid)
_INVITED_EMAIL = bindparam("invited_email", type_=User.email.type)
_RELATED_TEAM_IDS = select(TeamMember.team_id).where(
    (TeamMember.user_id == _USER_ID) | (TeamMember.invited_email == _INVITED_EMAIL)
)
_RELATED_USER_IDS: CompoundSelect[UUID | None] = union(
    select(User.id).where((User.id == _USER_ID) | (User.email == _INVITED_EMAIL)),
    select(TeamMember.user_id).where(
        TeamMember.team_id.in_(_RELATED_TEAM_IDS), TeamMember.user_id.is_not(None)
    ),
)
# FOR NO KEY UPDATE, because FOR UPDATE would deadlock with the checks of foreign keys to users.
_LOCK_USERS = (
    select(User)
    .where(User.id == any_(bindparam("user_ids", type_=ARRAY(Uuid))))
    .order_by(User.id)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


async def lock_users(session: AsyncSession, user_ids: Iterable[UUID]) -> dict[UUID, User]:
    """Locks and reloads the users in id order. The result omits those that no longer exist."""
    users = await session.scalars(_LOCK_USERS, {"user_ids": list(user_ids)})
    return {user.id: user for user in users}


async def load_related_user_ids(
    session: AsyncSession, user_id: UUID, *, invited_email: str | None = None
) -> set[UUID]:
    """Returns the ids of the user and of the members and invitees of their teams.

    `invited_email` adds the account with that address and the teams that have invited it.
    """
    parameters = {"user_id": user_id, "invited_email": invited_email}
    return set(filter(None, await session.scalars(_RELATED_USER_IDS, parameters)))


async def lock_related_users(
    session: AsyncSession, user_id: UUID, *, invited_email: str | None
) -> dict[UUID, User]:
    """Locks and reloads the users that `load_related_user_ids` returns."""
    await session.flush()
    connection = await session.connection()
    user_ids = await load_related_user_ids(session, user_id, invited_email=invited_email)
    await _wait_for_running_writes(session, user_ids)
    while True:
        # The caller's commit releases the savepoint, which saves a round trip.
        savepoint = await connection.begin_nested()
        users = await lock_users(session, user_ids)
        user_ids = await load_related_user_ids(session, user_id, invited_email=invited_email)
        if users.keys() >= user_ids:
            return users
        # A member was added during the lock wait. Locking only that user would break the id order.
        await savepoint.rollback()


async def _wait_for_running_writes(session: AsyncSession, user_ids: set[UUID]) -> None:
    """Waits for each locked user without keeping a lock.

    Otherwise the users with lower ids would stay locked until a teammate's long import ends.
    """
    connection = await session.connection()
    statement = select(User.id).where(build_id_filter(User.id, user_ids))
    savepoint = await connection.begin_nested()
    idle_ids = set(
        await connection.scalars(statement.with_for_update(key_share=True, skip_locked=True))
    )
    await savepoint.rollback()
    for busy_id in user_ids - idle_ids:
        savepoint = await connection.begin_nested()
        await lock_users(session, [busy_id])
        await savepoint.rollback()
