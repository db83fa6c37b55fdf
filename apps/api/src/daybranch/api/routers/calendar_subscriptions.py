from collections.abc import AsyncIterator
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request

from daybranch.api.concurrency_limit import AccountConcurrencyLimit, ConcurrencyLimit
from daybranch.api.dependencies.auth import CurrentIdentity, SessionlessIdentity
from daybranch.api.dependencies.common import DatabaseSession, RequestTime
from daybranch.schemas.calendar_subscriptions import CalendarSubscriptionRead
from daybranch.subscriptions import service
from daybranch.subscriptions.jobs import MAX_CONCURRENT_DOWNLOADS
from daybranch.subscriptions.refresh import CalendarRefresher, create_refresher
from daybranch.subscriptions.schemas import SubscriptionRequest

router = APIRouter(prefix="/calendar-subscriptions", tags=["calendar subscriptions"])

_download_limit = ConcurrencyLimit(MAX_CONCURRENT_DOWNLOADS)
_account_download_limit = AccountConcurrencyLimit(service.MAX_SUBSCRIPTIONS)


async def admit_download(
    request: Request, identity: SessionlessIdentity
) -> AsyncIterator[CalendarRefresher]:
    async with _account_download_limit.admit_request(identity.user_id), _download_limit:
        yield create_refresher(request.app.state.job_context)


Refresher = Annotated[CalendarRefresher, Depends(admit_download, scope="function")]


@router.post("", status_code=HTTPStatus.CREATED)
async def create_calendar_subscription(
    body: SubscriptionRequest, identity: SessionlessIdentity, refresher: Refresher, now: RequestTime
) -> CalendarSubscriptionRead:
    """Reads the calendar at `url` and stores its events. Needs a confirmed e-mail address."""
    return await service.create_subscription(refresher, identity.user_id, body, now=now)


@router.post("/{subscription_id}/refresh")
async def refresh_calendar_subscription(
    subscription_id: UUID, identity: SessionlessIdentity, refresher: Refresher, now: RequestTime
) -> CalendarSubscriptionRead:
    """Reads the calendar again. If that fails, its events stay and `errorCode` names the cause."""
    return await service.refresh_subscription(refresher, identity.user_id, subscription_id, now=now)


@router.delete("/{subscription_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_calendar_subscription(
    subscription_id: UUID, identity: CurrentIdentity, session: DatabaseSession, now: RequestTime
) -> None:
    """Removes the subscription with its events and its address."""
    await service.delete_subscription(session, identity.user_id, subscription_id, now=now)
