import unicodedata
from functools import lru_cache
from typing import TypeVar

Value = TypeVar("Value")


@lru_cache(maxsize=1024)
def normalize_keyword(text: str) -> str:
    """Removes case, accents, spaces and punctuation: `Due_Date ` becomes `duedate`."""
    letters = unicodedata.normalize("NFKD", text.replace("%", "percent")).casefold()
    return "".join(filter(str.isalnum, letters))


def index_by_keyword(keywords_by_value: dict[Value, str]) -> dict[str, Value]:
    """Inverts a table of comma-separated keywords. A symbol such as `✓` is its own keyword."""
    return {
        normalize_keyword(keyword) or keyword: value
        for value, keywords in keywords_by_value.items()
        for keyword in keywords.split(", ")
    }
