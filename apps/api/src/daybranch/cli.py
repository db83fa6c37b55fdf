"""The administrator's commands. They need only `DATABASE_URL`."""

import asyncio
from collections.abc import Awaitable, Callable
from datetime import timedelta
from uuid import uuid4

import click
from pydantic import ValidationError
from sqlalchemy import select, update
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.billing.service import downgrade_to_free, grant_premium
from daybranch.changes.write_context import begin_write
from daybranch.core.clock import get_current_time
from daybranch.core.settings import DatabaseSettings
from daybranch.db.engine import create_database_engine, create_session_factory
from daybranch.models.unsynced.database_epoch import DatabaseEpoch
from daybranch.models.user import Tier, User

MAX_GRANT_DAYS = 36_500


@click.group()
def main() -> None:
    """Administers the Daybranch server whose database is at DATABASE_URL."""


@main.command()
@click.argument("email")
@click.argument("tier", type=click.Choice([Tier.FREE.value, Tier.PREMIUM.value]))
@click.option(
    "--days",
    type=click.IntRange(1, MAX_GRANT_DAYS),
    help="How long premium lasts. By default it does not expire.",
)
def set_tier(email: str, tier: str, days: int | None) -> None:
    """Sets the tier of the account with the address EMAIL."""
    if tier == Tier.FREE and days is not None:
        raise click.UsageError("--days applies only to the premium tier.")
    now = get_current_time()
    until = None if days is None else now + timedelta(days=days)

    async def update_user(session: AsyncSession) -> None:
        user_id = await session.scalar(select(User.id).filter_by(email=email.strip().lower()))
        if user_id is None:
            raise click.ClickException(f"No account has the address {email}.")
        async with begin_write(session, user_id, now=now) as write:
            if tier == Tier.PREMIUM:
                grant_premium(write.user, until=until, now=now)
            else:
                downgrade_to_free(write.user, now=now)

    asyncio.run(_run_in_transaction(update_user))
    click.echo(f"{email} is on the {tier} tier" + (f" until {until:%Y-%m-%d}." if until else "."))


@main.command()
def renew_epoch() -> None:
    """Tells every device of a restore. Only a restore that does not use pg_restore needs it."""
    epoch = uuid4()

    async def replace_epoch(session: AsyncSession) -> None:
        await session.execute(update(DatabaseEpoch).values(id=epoch))

    asyncio.run(_run_in_transaction(replace_epoch))
    click.echo(f"The database epoch is now {epoch}.")


async def _run_in_transaction(operation: Callable[[AsyncSession], Awaitable[None]]) -> None:
    try:
        settings = DatabaseSettings()
    except ValidationError as error:
        raise click.ClickException("Set DATABASE_URL to a postgresql:// address.") from error

    engine = create_database_engine(settings.database_url)
    try:
        async with create_session_factory(engine).begin() as session:
            await operation(session)
    except OSError as error:
        raise click.ClickException(f"Cannot reach PostgreSQL at DATABASE_URL: {error}") from error
    except DBAPIError as error:
        raise click.ClickException(f"PostgreSQL refused the command: {error.orig}") from error
    finally:
        await engine.dispose()
