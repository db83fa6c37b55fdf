from daybranch.health.router import router as health_router
from daybranch.sync.router import router as sync_router

ROUTERS = [
    health_router,
    sync_router,
]
