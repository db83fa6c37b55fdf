from collections import Counter
from dataclasses import dataclass, field
from datetime import date, datetime
from hashlib import sha256
from zoneinfo import ZoneInfo

from daybranch.formats.items import (
    ParsedContact,
    ParsedDiaryEntry,
    ParsedEvent,
    ParsedItem,
    ParsedTask,
)
from daybranch.formats.labels import translate_label
from daybranch.formats.limits import check_byte_count, check_item_count, check_text_length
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
    diary_entries: list[ParsedDiaryEntry] = field(default_factory=list)
    covered_event_keys: set[str] = field(default_factory=set)
    """The events and series that the file states in full. Their rows outside `events` are gone."""
    unreadable_event_keys: set[str] = field(default_factory=set)
    """The events and series of which the file has a component without a valid start."""
    detached_overrides: dict[str, list[date]] = field(default_factory=dict)
    """The RECURRENCE-IDs of each UID whose series is not in the file."""
    warnings: WarningLog = field(default_factory=WarningLog)
    _key_counts: Counter[tuple[type, str]] = field(default_factory=Counter)
    _text_length: int = 0
    _unpacked_byte_count: int = 0

    @property
    def item_count(self) -> int:
        return len(self.tasks) + len(self.events) + len(self.contacts) + len(self.diary_entries)

    @property
    def has_calendar_data(self) -> bool:
        return bool(self.events or self.covered_event_keys or self.detached_overrides)

    def count_unpacked_bytes(self, byte_count: int) -> None:
        """Applies the size limit to an archive together with the workbooks inside it."""
        self._unpacked_byte_count += byte_count
        check_byte_count(self._unpacked_byte_count)

    def add_item(self, item: ParsedTask | ParsedEvent | ParsedContact | ParsedDiaryEntry) -> None:
        check_item_count(self.item_count + 1)
        self._text_length += item.text_length
        check_text_length(self._text_length)
        item.key = self._make_key_unique(item, item.key)
        if item.fallback_key:
            item.fallback_key = self._make_key_unique(item, item.fallback_key)
        match item:
            case ParsedTask():
                self.tasks.append(item)
            case ParsedEvent():
                self.events.append(item)
            case ParsedContact():
                self.contacts.append(item)
            case ParsedDiaryEntry():
                self.diary_entries.append(item)

    def _make_key_unique(self, item: ParsedItem, key: str) -> str:
        """Gives a repeated `key` a suffix, because identical rows are separate items."""
        self._key_counts[type(item), key] += 1
        key_count = self._key_counts[type(item), key]
        return key if key_count == 1 else f"{key}#{key_count}"

    def translate_label(self, label: str) -> str:
        return translate_label(label, self.options.language)

    def add_detail(self, item: ParsedItem, label: str, value: str, *, qualifier: str = "") -> None:
        if value:
            suffix = f" ({qualifier})" if qualifier else ""
            item.details.append(f"{self.translate_label(label)}{suffix}: {value}")

    def add_attachment(self, item: ParsedItem, name: str, url: str) -> None:
        has_both = name and url and name != url
        self.add_detail(item, "Attachment", f"{name} ({url})" if has_both else name or url)

    def report_invalid_value(self, item: ParsedItem, label: str, value: str) -> None:
        """Appends an invalid `value` to the notes of `item`, and adds a warning."""
        self.add_detail(item, label, value)
        self.warnings.add(ImportWarningCode.INVALID_VALUE, item.title, value)

    def report_unsupported_rule(self, item: ParsedItem, rule: str) -> None:
        self.add_detail(item, "Repeat", rule)
        self.warnings.add(ImportWarningCode.RECURRENCE_UNSUPPORTED, item.title, rule)


def build_key(*parts: str) -> str:
    return sha256("\x1f".join(parts).encode()).hexdigest()


def build_normalized_key(*parts: str) -> str:
    """Like `build_key`, but ignores case and the kind and amount of whitespace."""
    return build_key(*(" ".join(part.casefold().split()) for part in parts))
