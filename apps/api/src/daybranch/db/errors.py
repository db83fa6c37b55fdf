import asyncpg
from sqlalchemy import exc
from sqlalchemy.orm.exc import StaleDataError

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
    # A lock wait reached `lock_timeout` or ended in a deadlock.
    asyncpg.LockNotAvailableError,
    asyncpg.DeadlockDetectedError,
)


def is_outage_error(error: BaseException) -> bool:
    """Returns whether the database or the file storage is unavailable, so a retry can succeed."""
    if isinstance(error, exc.DBAPIError):
        driver_error = _get_driver_error(error)
        return error.connection_invalidated or isinstance(driver_error, OUTAGE_ERROR_TYPES)
    return isinstance(error, OUTAGE_ERROR_TYPES)


def is_write_conflict_error(error: exc.SQLAlchemyError) -> bool:
    """Returns whether a concurrent transaction that writes the same rows can cause `error`."""
    return isinstance(error, StaleDataError | exc.IntegrityError) or isinstance(
        _get_driver_error(error), asyncpg.DeadlockDetectedError
    )


def _get_driver_error(error: exc.SQLAlchemyError) -> BaseException | None:
    return error.orig.__cause__ if isinstance(error, exc.DBAPIError) and error.orig else None
