import re
from contextlib import suppress
from datetime import time
from functools import lru_cache

from dateutil import parser as dateutil_parser

from daybranch.core.units import MINUTES_PER_DAY
from daybranch.formats.values import parse_number

_TIME_OF_DAY = re.compile(
    r"""
    (?: ^ | ,?\s | (?<=\d)T )
    (?P<preposition> (?:at|um|a\slas?|@) \s? )?
    (?P<clock> \d\d? (?:[:.]\d\d){0,2} )
    (?P<unit> \s? (?: (?P<meridiem>[ap])\.?\s?m\.? | uhr | h ) )?
    (?: \s? \(? (?P<zone> (?:GMT|UTC|Z) (?:[+-][\d:]+)? | [+-]\d{4} | \+\d\d:\d\d ) \)? )?
    $
    """,
    re.IGNORECASE | re.VERBOSE,
)
# dateutil reads `GMT+2` as POSIX does, two hours behind UTC.
_ZONE_NAME_BEFORE_OFFSET = re.compile(r"[A-Z]+(?=[+-])")


def split_time_of_day(text: str) -> tuple[str, time | None]:
    """Splits `friday at 4pm` into `friday` and 16:00. The time keeps its UTC offset, if any."""
    match = _TIME_OF_DAY.search(text)
    # Without a preposition, unit or colon, `4` or `14.03` is part of the date.
    if match and (match["preposition"] or match["unit"] or ":" in match["clock"]):
        clock = match["clock"].replace(".", ":")
        minutes = "" if ":" in clock else ":00"
        meridiem = f"{match['meridiem']}m" if match["meridiem"] else ""
        zone = _ZONE_NAME_BEFORE_OFFSET.sub("", (match["zone"] or "").upper())
        with suppress(ValueError):
            time_of_day = dateutil_parser.parse(f"{clock}{minutes} {meridiem} {zone}").timetz()
            # Raises `ValueError` for an offset of 24 hours or more, which dateutil accepts.
            time_of_day.utcoffset()
            return text[: match.start()], time_of_day
    return text, None


@lru_cache(maxsize=4096)
def parse_time_of_day(text: str) -> time | None:
    """Parses a cell that contains only a wall-clock time, or a spreadsheet's fraction of a day."""
    if (fraction := parse_number(text)) is not None and 0 <= fraction < 1:
        return time(*divmod(round(fraction * MINUTES_PER_DAY) % MINUTES_PER_DAY, 60))
    date_text, time_of_day = split_time_of_day(f"at {text}")
    return None if date_text or time_of_day is None or time_of_day.tzinfo else time_of_day
