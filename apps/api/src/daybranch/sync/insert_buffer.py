from collections import defaultdict
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import event

from daybranch.changes.write_context import WriteContext
from daybranch.models.base import Fields, SyncedModel


@asynccontextmanager
async def buffer_inserts(write: WriteContext, new_rows: list[SyncedModel]) -> AsyncIterator[None]:
    """Inserts the rows that the block adds to `new_rows` with COPY, which is faster than a flush.

    A query must find the rows, so it first moves them from the list to the session.
    """

    def move_rows_to_session(_execute_state: object) -> None:
        write.session.add_all(new_rows)
        new_rows.clear()

    event.listen(write.session.sync_session, "do_orm_execute", move_rows_to_session)
    try:
        yield
    finally:
        event.remove(write.session.sync_session, "do_orm_execute", move_rows_to_session)

    fields_by_model: defaultdict[type[SyncedModel], list[Fields]] = defaultdict(list)
    for row in new_rows:
        fields_by_model[type(row)].append(vars(row))
    for model, rows in fields_by_model.items():
        await write.insert_many(model, rows)
