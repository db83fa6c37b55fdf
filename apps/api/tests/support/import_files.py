"""Builds small import files and parses them."""

from datetime import datetime
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile
from zoneinfo import ZoneInfo

from daybranch.formats.batch import ImportBatch, ParseOptions
from daybranch.imports.upload import parse_upload

# A Friday.
NOW = datetime.fromisoformat("2027-01-08T10:00Z")


def parse_file(
    content: str | bytes,
    *,
    file_name="upload.txt",
    locale="en-GB",
    time_zone="Europe/Berlin",
    now=NOW,
) -> ImportBatch:
    content_bytes = content.encode() if isinstance(content, str) else content
    options = ParseOptions(
        now=now, time_zone=ZoneInfo(time_zone), locale=locale, workday_start_minute=9 * 60
    )
    return parse_upload(content_bytes, file_name, options)[1]


def parse_instant(text: str) -> datetime:
    return datetime.fromisoformat(text)


def list_warnings(batch: ImportBatch) -> list[tuple[str, str]]:
    """Returns the code and the item name of each warning."""
    return [
        (warning.code, item.name) for warning in batch.warnings.to_list() for item in warning.items
    ]


def get_parent_titles(batch: ImportBatch) -> dict[str, str | None]:
    titles_by_key = {task.key: task.title for task in batch.tasks}
    return {task.title: titles_by_key.get(task.parent_key) for task in batch.tasks}


def build_component(name: str, *lines: str) -> str:
    return "\r\n".join([f"BEGIN:{name}", *lines, f"END:{name}"])


def build_calendar(*lines: str) -> str:
    return build_component("VCALENDAR", "VERSION:2.0", *lines) + "\r\n"


def build_event(*lines: str, title="Rehearsal", uid="event-1") -> str:
    return build_component("VEVENT", f"UID:{uid}", f"SUMMARY:{title}", *lines)


def build_card(*lines: str, version="3.0") -> str:
    return build_component("VCARD", f"VERSION:{version}", *lines) + "\r\n"


def build_archive(contents_by_name: dict[str, str | bytes]) -> bytes:
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        for name, content in contents_by_name.items():
            archive.writestr(name, content)
    return output.getvalue()
