from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from daybranch.models.team_member import MemberStatus, TeamMember


def select_teammate_ids(user_id: UUID | SQLColumnExpression[UUID]) -> Select[UUID | None]:
    """Selects the other active members of the teams in which `user_id` is active."""
    membership = aliased(TeamMember)
    return (
        select(TeamMember.user_id)
        .join(membership, membership.team_id == TeamMember.team_id)
        .where(
            membership.user_id == user_id,
            membership.status == MemberStatus.ACTIVE,
            TeamMember.user_id != user_id,
            TeamMember.status == MemberStatus.ACTIVE,
        )
    )


async def load_teammate_ids(session: AsyncSession, user_id: UUID) -> set[UUID | None]:
    return set(await session.scalars(select_teammate_ids(user_id)))
