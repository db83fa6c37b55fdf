from datetime import UTC, datetime, timedelta


def get_current_time() -> datetime:
    return datetime.now(UTC)


def count_clock_minutes(start: datetime, end: datetime) -> int:
    """Returns the minutes from `start` to `end` as a clock shows them, without their seconds."""
    start, end = (instant.replace(second=0, microsecond=0) for instant in (start, end))
    return (end - start) // timedelta(minutes=1)
