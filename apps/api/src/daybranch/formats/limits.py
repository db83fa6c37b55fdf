from daybranch.core.units import MEGABYTE
from daybranch.formats.errors import ImportTooLargeError, TooManyItemsError
from daybranch.schemas.limits import MAX_IMPORT_BYTES

MAX_IMPORT_ITEMS = 50_000
MAX_WORKBOOK_CELLS = 100 * MAX_IMPORT_ITEMS
MAX_PARSED_TEXT_LENGTH = 5 * MAX_IMPORT_BYTES


def check_byte_count(byte_count: int) -> None:
    if byte_count > MAX_IMPORT_BYTES:
        raise ImportTooLargeError(
            f"the import has {byte_count} bytes; the limit is {MAX_IMPORT_BYTES // MEGABYTE} MB"
        )


def check_item_count(item_count: int) -> None:
    if item_count > MAX_IMPORT_ITEMS:
        raise TooManyItemsError(f"the import has more than {MAX_IMPORT_ITEMS:,} items")


def check_cell_count(cell_count: int) -> None:
    """Bounds `cell_count`, which includes the empty cells that a workbook does not store."""
    if cell_count > MAX_WORKBOOK_CELLS:
        raise TooManyItemsError(f"the workbook spans more than {MAX_WORKBOOK_CELLS:,} cells")


def check_text_length(text_length: int) -> None:
    """Bounds `text_length`, which exceeds the file size when occurrences repeat a description."""
    if text_length > MAX_PARSED_TEXT_LENGTH:
        raise ImportTooLargeError(f"the import expands to over {MAX_PARSED_TEXT_LENGTH} characters")
