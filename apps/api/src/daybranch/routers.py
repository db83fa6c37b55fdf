from daybranch.account.router import router as account_router
from daybranch.auth.router import router as auth_router
from daybranch.billing.router import router as billing_router
from daybranch.calendar_feed.router import router as calendar_feed_router
from daybranch.exports.router import router as exports_router
from daybranch.files.router import router as files_router
from daybranch.health.router import router as health_router
from daybranch.imports.router import router as imports_router
from daybranch.realtime.router import router as realtime_router
from daybranch.sync.router import router as sync_router
from daybranch.teams.router import router as teams_router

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
]
