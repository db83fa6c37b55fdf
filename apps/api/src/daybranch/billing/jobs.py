from collections.abc import Callable
from contextlib import suppress
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, case, exists, select

from daybranch.billing.service import downgrade_to_free
from daybranch.errors import UnauthorizedError
from daybranch.messages.models import Message, MessageTopic
from daybranch.messages.service import send_message
from daybranch.scheduler import JobContext
from daybranch.sync.write import Write, begin_write
from daybranch.users.models import Tier, User

EXPIRY_WARNING_PERIOD = timedelta(days=3)

_TIER_EXPIRES_AT = case(
    (User.tier == Tier.TRIAL, User.trial_ends_at), (User.tier == Tier.PREMIUM, User.premium_until)
)


async def warn_of_expiring_tiers(context: JobContext, now: datetime) -> None:
    def send_warning(write: Write) -> None:
        send_message(write, write.user.id, MessageTopic.PLAN_EXPIRING)

    is_expiring = _TIER_EXPIRES_AT.between(now, now + EXPIRY_WARNING_PERIOD)
    is_warned = exists().where(
        Message.recipient_id == User.id,
        Message.topic == MessageTopic.PLAN_EXPIRING,
        Message.created_at + EXPIRY_WARNING_PERIOD >= _TIER_EXPIRES_AT,
    )
    await _write_to_matching_users(context, is_expiring & ~is_warned, send_warning, now=now)


async def expire_tiers(context: JobContext, now: datetime) -> None:
    """Tells devices that a tier has expired. The limits apply from the expiry without this job."""

    def expire_tier(write: Write) -> None:
        downgrade_to_free(write.user, now=now)
        send_message(write, write.user.id, MessageTopic.PLAN_EXPIRED)

    await _write_to_matching_users(context, now >= _TIER_EXPIRES_AT, expire_tier, now=now)


async def _write_to_matching_users(
    context: JobContext,
    condition: ColumnElement[bool],
    apply_change: Callable[[Write], None],
    *,
    now: datetime,
) -> None:
    """Uses one transaction per user, and checks `condition` again once that user is locked."""
    matching_ids = select(User.id).where(condition)
    async with context.session_factory() as session:
        user_ids = (await session.scalars(matching_ids)).all()

    for user_id in user_ids:
        # `begin_write` raises this for an account that was deleted in the meantime.
        with suppress(UnauthorizedError):
            async with (
                context.session_factory.begin() as session,
                begin_write(session, user_id, now=now) as write,
            ):
                if await session.scalar(matching_ids.where(User.id == user_id)):
                    apply_change(write)
