import asyncio

from alembic import command

from dev.databases import build_alembic_config, create_temporary_database, migrate_database


async def test_migrations_match_the_models(database_url):
    await asyncio.to_thread(command.check, build_alembic_config(database_url))


async def test_migrations_can_be_reverted_and_applied_again():
    async with create_temporary_database() as database_url:
        await asyncio.to_thread(command.downgrade, build_alembic_config(database_url), "base")

        await migrate_database(database_url)
