import asyncio
import os
from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import Connection

import daybranch
from daybranch.database import Base, create_database_engine


def import_models() -> None:
    """Registers the tables of every package in `Base.metadata`."""
    for path in Path(daybranch.__file__).parent.glob("*/models.py"):
        import_module(f"daybranch.{path.parent.name}.models")


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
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
