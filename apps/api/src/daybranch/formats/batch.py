from collections import Counter
from dataclasses import dataclass, field
from datetime import date, datetime
from hashlib import sha256
from zoneinfo import ZoneInfo

from daybranch.formats.items import ParsedContact, ParsedEvent, ParsedItem, ParsedTask
from daybranch.formats.labels import translate_label
from daybranch.formats.limits import check_item_count, check_text_length
from daybranch.formats.warning_log import WarningLog
from daybranch.formats.warning_schemas import ImportWarningCode


@dataclass(frozen=True)
class ParseOptions:
    """The user's settings, which supply the defaults for values that a file omits."""

    now: datetime
    time_zone: ZoneInfo
    locale: str
    workday_start_minute: int

    @property
    def language(self) -> str:
        return self.locale.partition("-")[0].lower()

    @property
    def today(self) -> date:
        return self.now.astimezone(self.time_zone).date()


@dataclass
class ImportBatch:
    """Collects the items and warnings of one upload."""

    options: ParseOptions
    tasks: list[ParsedTask] = field(default_factory=list)
    events: list[ParsedEvent] = field(default_factory=list)
    contacts: list[ParsedContact] = field(default_factory=list)
    warnings: WarningLog = field(default_factory=WarningLog)
    _key_counts: Counter[tuple[type, str]] = field(default_factory=Counter)
    _text_length: int = 0

    @property
    def item_count(self) -> int:
        return len(self.tasks) + len(self.events) + len(self.contacts)

    def add_item(self, item: ParsedTask | ParsedEvent | ParsedContact) -> None:
        """Adds `item`. A duplicate key gets a suffix, because identical rows are separate items."""
        check_item_count(self.item_count + 1)
        self._text_length += item.text_length
        check_text_length(self._text_length)
        self._key_counts[type(item), item.key] += 1
        if (key_count := self._key_counts[type(item), item.key]) > 1:
            item.key = f"{item.key}#{key_count}"
        match item:
            case ParsedTask():
                self.tasks.append(item)
            case ParsedEvent():
                self.events.append(item)
            case ParsedContact():
                self.contacts.append(item)

    def translate_label(self, label: str) -> str:
        return translate_label(label, self.options.language)

    def add_detail(self, item: ParsedItem, label: str, value: str) -> None:
        if value:
            item.details.append(f"{self.translate_label(label)}: {value}")

    def report_invalid_value(self, item: ParsedItem, label: str, value: str) -> None:
        """Appends an invalid `value` to the notes of `item`, and adds a warning."""
        self.add_detail(item, label, value)
        self.warnings.add(ImportWarningCode.INVALID_VALUE, item.title, value)

    def report_unsupported_rule(self, item: ParsedItem, rule: str) -> None:
        self.add_detail(item, "Repeat", rule)
        self.warnings.add(ImportWarningCode.RECURRENCE_UNSUPPORTED, item.title, rule)


def build_key(*parts: str) -> str:
    return sha256("\x1f".join(parts).encode()).hexdigest()
