import asyncio
from pathlib import Path

import asyncpg
import click
import uvicorn
from sqlalchemy import make_url

from daybranch.core.settings import Settings
from dev.databases import execute_maintenance_statement, migrate_database
from dev.sample_data.people import NAMES_BY_EMAIL, SAMPLE_PASSWORD
from dev.seed import seed_database
from dev.server import build_dev_settings

SOURCE_DIRECTORY = Path(__file__).parents[1] / "src"


@click.command()
@click.option("--port", envvar="PORT", default=8000, show_default=True)
@click.option(
    "--host",
    default="0.0.0.0",
    show_default=True,
    help="The default lets a phone on the same network connect.",
)
@click.option("--reload", is_flag=True, help="Restart when a source file changes.")
@click.option("--reseed", is_flag=True, help="Replace the sample accounts with today's data.")
@click.option("--prepare-only", is_flag=True, help="Exit once the database is ready.")
def main(port: int, host: str, reload: bool, reseed: bool, prepare_only: bool) -> None:
    """Runs the server with sample accounts, and prints e-mails instead of sending them."""
    asyncio.run(prepare_database(build_dev_settings(), reseed=reseed))
    if prepare_only:
        return
    click.echo(f"Sign in as {', '.join(NAMES_BY_EMAIL)} with the password {SAMPLE_PASSWORD}")
    uvicorn.run(
        "dev.server:create_dev_app",
        factory=True,
        host=host,
        port=port,
        reload=reload,
        reload_dirs=str(SOURCE_DIRECTORY) if reload else None,
    )


async def prepare_database(settings: Settings, *, reseed: bool) -> None:
    try:
        await create_database_if_missing(settings.database_url)
    except (OSError, asyncpg.PostgresError) as error:
        raise click.ClickException(
            f"Cannot use PostgreSQL at {make_url(settings.database_url)} ({error}). "
            "Start PostgreSQL, or set DATABASE_URL to a server on which you can create databases."
        ) from error
    await migrate_database(settings.database_url)
    await seed_database(settings, replace=reseed)


async def create_database_if_missing(database_url: str) -> None:
    try:
        connection = await asyncpg.connect(database_url)
    except asyncpg.InvalidCatalogNameError:
        name = make_url(database_url).database
        await execute_maintenance_statement(
            f'CREATE DATABASE "{name}" TEMPLATE template0 ENCODING UTF8'
        )
    else:
        await connection.close()


if __name__ == "__main__":
    main()
