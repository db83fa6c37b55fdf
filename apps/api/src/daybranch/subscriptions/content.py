"""Reads a downloaded calendar with the import's parser."""

import hashlib
import re

from daybranch.core.worker_process import TIMEOUT_SECONDS, run_in_worker_process
from daybranch.formats.batch import ImportBatch, ParseOptions
from daybranch.formats.errors import (
    EmptyFileError,
    ImportFileError,
    ImportTooLargeError,
    TooManyItemsError,
    UndecodableTextError,
)
from daybranch.imports.upload import parse_upload
from daybranch.subscriptions import errors

_CALENDAR_START = re.compile(rb"(\xef\xbb\xbf)?\s*BEGIN:VCALENDAR", re.IGNORECASE)
_TIMESTAMP_LINE = re.compile(rb"\nDTSTAMP[:;].*")
_EVENT_BOUNDARY = re.compile(rb"\n(?:BEGIN|END):VEVENT")


def hash_content(content: bytes) -> str:
    """Ignores DTSTAMP and the order of events, which some providers change in each response."""
    digest = hashlib.sha256()
    for part in sorted(_EVENT_BOUNDARY.split(_TIMESTAMP_LINE.sub(b"", content))):
        digest.update(part)
    return digest.hexdigest()


def build_options_key(options: ParseOptions) -> str:
    """Includes the month, because a rule that cannot be stored is expanded from `options.now`."""
    return f"{options.time_zone.key} {options.language} {options.now:%Y-%m}"


async def parse_calendar(content: bytes, options: ParseOptions) -> ImportBatch:
    """Raises `CalendarError` unless `content` is a complete iCalendar file."""
    if not _CALENDAR_START.match(content):
        raise errors.UnrecognizedContentError("the response does not start with BEGIN:VCALENDAR")
    try:
        _, batch = await run_in_worker_process(parse_upload, content, "calendar.ics", options)
    except EmptyFileError:
        return ImportBatch(options)
    except UndecodableTextError as error:
        raise errors.CalendarEncodingError("the calendar is not encoded in UTF-8") from error
    except ImportFileError as error:
        raise errors.DamagedCalendarError("the calendar is incomplete or malformed") from error
    except (ImportTooLargeError, TooManyItemsError) as error:
        raise errors.CalendarTooLargeError(error.detail) from error
    except TimeoutError as error:
        raise errors.CalendarTimeoutError(f"parsing took over {TIMEOUT_SECONDS} s") from error
    return batch
