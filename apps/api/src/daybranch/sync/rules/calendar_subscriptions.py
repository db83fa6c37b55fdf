from pydantic import TypeAdapter

from daybranch.changes.edit import Edit
from daybranch.models.calendar_subscription import CalendarSubscription
from daybranch.models.context import Context
from daybranch.schemas.calendar_subscriptions import CalendarSubscriptionPayload
from daybranch.sync.rules.base import TableRules


class CalendarSubscriptionRules(TableRules[CalendarSubscription]):
    """Devices change how a subscription is shown. Only its routes create and delete one."""

    model = CalendarSubscription
    payload_adapter = TypeAdapter(CalendarSubscriptionPayload)
    references = (("context_id", Context),)

    async def validate_edit(self, edit: Edit[CalendarSubscription]) -> None:
        await self.resolve_reference(edit, "context_id", Context)
