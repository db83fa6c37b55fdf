from bisect import bisect_left
from collections.abc import Iterator
from datetime import date


class LazyDateIndex:
    """Searches ascending dates, possibly infinite, and reads each of them at most once.

    No result depends on earlier searches, so an immutable object may cache an index.
    """

    def __init__(self, dates: Iterator[date]) -> None:
        self._read_dates: list[date] = []
        self._unread_dates = dates

    def find_next_date(self, day: date) -> date:
        """Returns the first date from `day` on, or `date.max` if there is none."""
        while not self._read_dates or self._read_dates[-1] < day:
            self._read_dates.append(next(self._unread_dates, date.max))
        return self._read_dates[bisect_left(self._read_dates, day)]
