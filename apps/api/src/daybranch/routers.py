from daybranch.api.routers.account import router as account_router
from daybranch.api.routers.auth import router as auth_router
from daybranch.api.routers.billing import router as billing_router
from daybranch.api.routers.calendar_feed import router as calendar_feed_router
from daybranch.api.routers.calendar_subscriptions import router as calendar_subscriptions_router
from daybranch.api.routers.exports import router as exports_router
from daybranch.api.routers.files import router as files_router
from daybranch.api.routers.health import router as health_router
from daybranch.api.routers.imports import router as imports_router
from daybranch.api.routers.realtime import router as realtime_router
from daybranch.api.routers.sync import router as sync_router
from daybranch.api.routers.teams import router as teams_router

# Routes are matched in this order, and nearly all requests are sync requests.
ROUTERS = [
    sync_router,
    health_router,
    auth_router,
    account_router,
    billing_router,
    files_router,
    realtime_router,
    teams_router,
    imports_router,
    exports_router,
    calendar_feed_router,
    calendar_subscriptions_router,
]
