from fastapi import APIRouter

from daybranch.api.dependencies.auth import CurrentUser
from daybranch.api.dependencies.common import AppSettings, DatabaseSession, RequestTime
from daybranch.billing import service
from daybranch.billing.schemas import Plan, PurchaseRequest
from daybranch.changes.write_context import WriteContext, run_write

router = APIRouter(prefix="/billing", tags=["billing"])


@router.get("/plan")
async def get_plan(
    user: CurrentUser, session: DatabaseSession, settings: AppSettings, now: RequestTime
) -> Plan:
    return await service.get_plan(
        session, user, self_service_upgrade=settings.self_service_upgrade, now=now
    )


@router.post("/trial")
async def start_trial(
    user: CurrentUser, session: DatabaseSession, settings: AppSettings, now: RequestTime
) -> Plan:
    """Starts the 30-day trial, once per account and only with a confirmed address."""

    async def update_tier(write: WriteContext) -> None:
        service.start_trial(write.user, now=now)

    await run_write(session, user.id, update_tier, now=now)
    return await get_plan(user, session, settings, now)


@router.post("/purchase")
async def purchase_tier(
    _body: PurchaseRequest,
    user: CurrentUser,
    session: DatabaseSession,
    settings: AppSettings,
    now: RequestTime,
) -> Plan:
    """Grants Premium for 30 days from now. No payment is taken."""

    async def update_tier(write: WriteContext) -> None:
        service.purchase_premium(
            write.user, self_service_upgrade=settings.self_service_upgrade, now=now
        )

    await run_write(session, user.id, update_tier, now=now)
    return await get_plan(user, session, settings, now)


@router.post("/cancel")
async def cancel_tier(
    user: CurrentUser, session: DatabaseSession, settings: AppSettings, now: RequestTime
) -> Plan:
    """Returns to the free tier at once. Nothing is deleted."""

    async def update_tier(write: WriteContext) -> None:
        service.downgrade_to_free(write.user, now=now)

    await run_write(session, user.id, update_tier, now=now)
    return await get_plan(user, session, settings, now)
