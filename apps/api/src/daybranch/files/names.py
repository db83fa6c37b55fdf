import re

from daybranch.schemas.files import MAX_FILE_NAME_LENGTH

# Up to seven characters with a letter among them, so that "Minutes 12.01" has no extension.
_EXTENSION_PATTERN = re.compile(r"(?<=.)\.(?=\d*[a-z])[a-z\d]{1,7}\Z", re.IGNORECASE | re.ASCII)


def find_extension(file_name: str) -> str | None:
    """Returns the extension of `file_name`, including its dot."""
    match = _EXTENSION_PATTERN.search(file_name)
    return match.group() if match else None


def replace_extension(file_name: str, extension: str | None) -> str:
    """Returns `file_name` with `extension`, or unchanged if `extension` is `None`."""
    if extension is None:
        return file_name
    stem = _EXTENSION_PATTERN.sub("", file_name)
    return stem[: MAX_FILE_NAME_LENGTH - len(extension)] + extension
