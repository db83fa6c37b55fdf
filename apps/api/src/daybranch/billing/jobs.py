from collections.abc import Callable
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, case, exists, select

from daybranch.billing.service import downgrade_to_free
from daybranch.changes.job_writes import write_for_each_user
from daybranch.changes.write_context import WriteContext
from daybranch.messages.service import send_message
from daybranch.models.message import Message, MessageTopic
from daybranch.models.user import Tier, User
from daybranch.scheduler.runner import JobContext

EXPIRY_WARNING_PERIOD = timedelta(days=3)

_TIER_EXPIRES_AT = case(
    (User.tier == Tier.TRIAL, User.trial_ends_at), (User.tier == Tier.PREMIUM, User.premium_until)
)


async def send_expiry_warnings(context: JobContext, now: datetime) -> None:
    def send_warning(write: WriteContext) -> None:
        send_message(write, write.user.id, MessageTopic.PLAN_EXPIRING)

    is_expiring = _TIER_EXPIRES_AT.between(now, now + EXPIRY_WARNING_PERIOD)
    is_warned = exists().where(
        Message.recipient_id == User.id,
        Message.topic == MessageTopic.PLAN_EXPIRING,
        Message.created_at + EXPIRY_WARNING_PERIOD >= _TIER_EXPIRES_AT,
    )
    await _write_to_matching_users(context, is_expiring & ~is_warned, send_warning, now=now)


async def expire_tiers(context: JobContext, now: datetime) -> None:
    """Publishes expired tiers to devices. `get_limits` applies an expiry without this job."""

    def expire_tier(write: WriteContext) -> None:
        downgrade_to_free(write.user, now=now)
        send_message(write, write.user.id, MessageTopic.PLAN_EXPIRED)

    await _write_to_matching_users(context, now >= _TIER_EXPIRES_AT, expire_tier, now=now)


async def _write_to_matching_users(
    context: JobContext,
    condition: ColumnElement[bool],
    apply_change: Callable[[WriteContext], None],
    *,
    now: datetime,
) -> None:
    matching_ids = select(User.id).where(condition)

    async def apply_if_still_matching(write: WriteContext) -> None:
        # The tier may have changed before the user was locked.
        if await write.session.scalar(matching_ids.where(User.id == write.user.id)):
            apply_change(write)

    await write_for_each_user(
        context.session_factory, matching_ids, apply_if_still_matching, now=now
    )
