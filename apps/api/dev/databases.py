"""Creates, migrates and drops databases for development, tests and benchmarks."""

import asyncio
import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from uuid import uuid4

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or "postgresql:///daybranch"


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


async def migrate_database(database_url: str, revision: str = "head") -> None:
    # In a thread, because the migrations start an event loop of their own.
    await asyncio.to_thread(command.upgrade, build_alembic_config(database_url), revision)


async def execute_maintenance_statement(statement: str) -> None:
    """Runs `statement` in the `postgres` database, so that of `DATABASE_URL` need not exist."""
    connection = await asyncpg.connect(build_sibling_url("postgres"))
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


@asynccontextmanager
async def create_temporary_database(revision: str = "head") -> AsyncIterator[str]:
    """Yields the address of a new database at `revision` on the server of `DATABASE_URL`."""
    name = f"daybranch_temporary_{uuid4().hex}"
    await execute_maintenance_statement(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING UTF8")
    try:
        database_url = build_sibling_url(name)
        await migrate_database(database_url, revision)
        yield database_url
    finally:
        await execute_maintenance_statement(f"DROP DATABASE {name} WITH (FORCE)")


def build_sibling_url(database_name: str) -> str:
    url = make_url(get_database_url()).set(database=database_name)
    return url.render_as_string(hide_password=False)
