import asyncio

from click.testing import CliRunner

from daybranch.cli import main


async def run_command(database_url, *arguments):
    """Runs in a thread, because the command starts an event loop of its own."""
    runner = CliRunner(env={"DATABASE_URL": database_url})
    return await asyncio.to_thread(runner.invoke, main, arguments, catch_exceptions=False)
