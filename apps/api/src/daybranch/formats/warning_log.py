from datetime import date

from daybranch.core.text import truncate_text
from daybranch.formats.warning_schemas import (
    ImportWarningCode,
    ImportWarningGroup,
    ImportWarningItem,
)

MAX_ITEMS_PER_WARNING = 100
MAX_EXCERPT_LENGTH = 80


class WarningLog:
    """Groups warnings by code, and lists at most `MAX_ITEMS_PER_WARNING` items for each."""

    def __init__(self) -> None:
        self._warnings: dict[ImportWarningCode, ImportWarningGroup] = {}

    def add(
        self,
        code: ImportWarningCode,
        name: str,
        value: str | None = None,
        resolved_date: date | None = None,
        line_number: int | None = None,
    ) -> None:
        warning = self._warnings.setdefault(code, ImportWarningGroup(code=code, count=0, items=[]))
        warning.count += 1
        if len(warning.items) < MAX_ITEMS_PER_WARNING:
            warning.items.append(
                ImportWarningItem(
                    name=truncate_text(name, MAX_EXCERPT_LENGTH),
                    value=truncate_text(value, MAX_EXCERPT_LENGTH) if value else None,
                    resolved_date=resolved_date,
                    line_number=line_number,
                )
            )

    def to_list(self) -> list[ImportWarningGroup]:
        return [self._warnings[code] for code in ImportWarningCode if code in self._warnings]
