from daybranch.health.router import router as health_router
from daybranch.realtime.router import router as realtime_router
from daybranch.sync.router import router as sync_router
from daybranch.teams.router import router as teams_router

ROUTERS = [
    health_router,
    sync_router,
    realtime_router,
    teams_router,
]
