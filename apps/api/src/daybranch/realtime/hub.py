import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from daybranch.changes.socket_events import EventType, Notification


class Subscription:
    """The unsent events of one socket. Stores one per type, which bounds a slow client's memory."""

    def __init__(self) -> None:
        self._row_ids: dict[EventType, UUID | None] = {}
        self._has_events = asyncio.Event()

    def add_event(self, event_type: EventType, row_id: UUID | None = None) -> None:
        self._row_ids[event_type] = row_id
        self._has_events.set()

    async def drain_events(self) -> dict[EventType, UUID | None]:
        await self._has_events.wait()
        self._has_events.clear()
        row_ids, self._row_ids = self._row_ids, {}
        return row_ids


class EventHub:
    """Routes notifications to the sockets of this process."""

    def __init__(self) -> None:
        self._subscriptions: dict[UUID, set[Subscription]] = {}

    @contextmanager
    def subscribe(self, *target_ids: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        for target_id in target_ids:
            self._subscriptions.setdefault(target_id, set()).add(subscription)
        try:
            yield subscription
        finally:
            for target_id in target_ids:
                self._subscriptions[target_id].remove(subscription)
                if not self._subscriptions[target_id]:
                    del self._subscriptions[target_id]

    def count_subscriptions(self, target_id: UUID) -> int:
        return len(self._subscriptions.get(target_id, ()))

    def dispatch_notification(self, notification: Notification) -> None:
        for subscription in self._subscriptions.get(notification.target_id, ()):
            subscription.add_event(notification.event_type, notification.row_id)

    def broadcast_ready(self) -> None:
        for subscriptions in self._subscriptions.values():
            for subscription in subscriptions:
                subscription.add_event(EventType.READY)
