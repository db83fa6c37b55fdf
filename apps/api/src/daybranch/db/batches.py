"""Splits ORM work on many rows, which would otherwise block the event loop for seconds."""

from collections.abc import AsyncIterator, Sequence
from typing import TypeVar

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

BATCH_SIZE = 250

Item = TypeVar("Item")


async def iterate_batches(
    session: AsyncSession, items: Sequence[Item]
) -> AsyncIterator[Sequence[Item]]:
    """Yields `items` in slices of `BATCH_SIZE`, and flushes `session` between two slices."""
    for start in range(0, len(items), BATCH_SIZE):
        if start > 0:
            await session.flush()
        yield items[start : start + BATCH_SIZE]


async def iterate_rows(session: AsyncSession, statement: Select[Item]) -> AsyncIterator[Item]:
    """Loads the rows of `statement` in batches, and flushes the caller's changes to each batch."""
    result = await session.stream_scalars(statement.execution_options(yield_per=BATCH_SIZE))
    async for rows in result.partitions():
        for row in rows:
            yield row
        await session.flush()
