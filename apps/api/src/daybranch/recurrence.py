from typing import Annotated

from pydantic import StringConstraints

RecurrenceRule = Annotated[str, StringConstraints(max_length=500, pattern=r"^[A-Z0-9=;,+-]+$")]
"""The value of an RFC 5545 RRULE property."""
