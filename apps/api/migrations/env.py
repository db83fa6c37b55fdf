import asyncio
import os
from importlib import import_module
from pkgutil import walk_packages

from alembic import context
from sqlalchemy import Connection

from daybranch import models
from daybranch.db.base import Base
from daybranch.db.engine import create_database_engine


def import_models() -> None:
    """Registers every table in `Base.metadata`."""
    for module in walk_packages(models.__path__, f"{models.__name__}."):
        import_module(module.name)


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        # A schema change waits for the running requests, however long they take.
        context.execute("SET LOCAL lock_timeout = 0")
        context.run_migrations()


async def migrate_database() -> None:
    database_url = context.config.attributes.get("database_url") or os.environ.get("DATABASE_URL")
    if not database_url:
        raise SystemExit("DATABASE_URL is not set")
    engine = create_database_engine(database_url)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


import_models()
asyncio.run(migrate_database())
