import asyncpg
from sqlalchemy import exc

OUTAGE_ERROR_TYPES = (
    OSError,
    # The connection pool is exhausted.
    exc.TimeoutError,
    asyncpg.PostgresConnectionError,
    # PostgreSQL is starting or shutting down.
    asyncpg.OperatorInterventionError,
    # PostgreSQL is out of disk space, memory or connection slots.
    asyncpg.InsufficientResourcesError,
    # The database does not exist, as during a restore.
    asyncpg.InvalidCatalogNameError,
)


def is_outage_error(error: BaseException) -> bool:
    """Returns whether the database or the file storage is unavailable, so a retry can succeed."""
    if isinstance(error, exc.DBAPIError):
        driver_error = error.orig.__cause__ if error.orig else None
        return error.connection_invalidated or isinstance(driver_error, OUTAGE_ERROR_TYPES)
    return isinstance(error, OUTAGE_ERROR_TYPES)
