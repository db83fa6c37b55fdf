"""Builds the rows that an import adds. A dry run and a real import use the same plan."""

from collections.abc import Iterator, Sequence
from typing import TypeVar
from uuid import UUID

from daybranch.formats.batch import ImportBatch
from daybranch.formats.items import ParsedItem, SchedulableItem
from daybranch.formats.warning_schemas import ImportWarningCode
from daybranch.imports.account_state import AccountState
from daybranch.imports.context_plan import ContextPlan
from daybranch.imports.row_ids import RowIds
from daybranch.imports.sort_orders import iterate_sort_orders
from daybranch.models.base import Fields, OwnedModel
from daybranch.models.contact import Contact
from daybranch.models.event import Event
from daybranch.models.task import Task, TaskStatus

Item = TypeVar("Item", bound=ParsedItem)


class ImportPlan:
    """The rows for the items of `batch` that `account` does not have yet."""

    def __init__(self, batch: ImportBatch, account: AccountState) -> None:
        self._batch = batch
        self._account = account
        self._contexts = ContextPlan(account.contexts)
        # In this order, a row's references are planned before the row itself.
        self.contact_rows = list(self._build_contact_rows())
        self.task_rows = list(self._build_task_rows())
        self.event_rows = list(self._build_event_rows())
        self.context_rows = self._contexts.rows

    @property
    def duplicate_count(self) -> int:
        new_item_count = len(self.contact_rows) + len(self.task_rows) + len(self.event_rows)
        return self._batch.item_count - new_item_count

    @property
    def open_task_count(self) -> int:
        return sum(row["completed_at"] is None for row in self.task_rows)

    def _build_contact_rows(self) -> Iterator[Fields]:
        contact_ids = self._account.contact_ids
        for contact, row in self._iterate_new_rows(self._batch.contacts, contact_ids, Contact):
            yield row | {"name": contact.title}

    def _build_task_rows(self) -> Iterator[Fields]:
        task_ids = self._account.task_ids
        sort_orders = iterate_sort_orders(after=self._account.max_task_sort_order)
        for task, row in self._iterate_new_rows(self._batch.tasks, task_ids, Task):
            row.update(self._resolve_context_and_contact(task))
            row["parent_id"] = self._resolve_reference(task, task.parent_key, task_ids)
            row["sort_order"] = next(sort_orders)
            if row["contact_id"] is None:
                row["contact_role"] = None
            if task.completed_at:
                row.update(status=TaskStatus.DONE, percent_done=100)
            yield row

    def _build_event_rows(self) -> Iterator[Fields]:
        for event, row in self._iterate_new_rows(
            self._batch.events, self._account.event_ids, Event
        ):
            row.update(self._resolve_context_and_contact(event))
            row["task_id"] = self._resolve_reference(event, event.task_key, self._account.task_ids)
            yield row

    def _resolve_context_and_contact(self, item: SchedulableItem) -> Fields:
        contact_id = self._resolve_reference(item, item.contact_key, self._account.contact_ids)
        context_id = self._contexts.resolve_path(item.context_path)
        return {"context_id": context_id, "contact_id": contact_id}

    def _resolve_reference(self, item: ParsedItem, key: str | None, ids: RowIds) -> UUID | None:
        row_id = ids.find_id(key) if key else None
        if key and row_id is None:
            self._batch.warnings.add(ImportWarningCode.REFERENCE_NOT_FOUND, item.title)
        return row_id

    def _iterate_new_rows(
        self, items: Sequence[Item], ids: RowIds, model: type[OwnedModel]
    ) -> Iterator[tuple[Item, Fields]]:
        """Yields each non-duplicate item, with its id and its values for the columns of `model`."""
        column_names = set(model.__table__.columns.keys())
        for item in items:
            if ids.find_id(item.key):
                self._batch.warnings.add(ImportWarningCode.DUPLICATE, item.title)
                continue
            fields = {name: value for name, value in vars(item).items() if name in column_names}
            yield item, fields | {"id": ids.allocate_id(item.key)}
