"""Prints the address of a new, migrated database, and drops it when standard input closes."""

import asyncio
import sys

from dev.databases import create_temporary_database


async def serve_temporary_database() -> None:
    async with create_temporary_database() as database_url:
        print(database_url, flush=True)
        await asyncio.to_thread(sys.stdin.read)


if __name__ == "__main__":
    asyncio.run(serve_temporary_database())
