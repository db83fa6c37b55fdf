import re
import unicodedata
from typing import Any
from urllib.parse import quote


def build_attachment_headers(file_name: str) -> dict[str, str]:
    """Returns headers that make a browser save the response and never run it."""
    composed_name = unicodedata.normalize("NFC", file_name)
    ascii_name = re.sub(r"[^A-Za-z0-9 ._()-]", "_", composed_name)
    encoded_name = quote(composed_name, safe="")
    return {
        "Content-Disposition": (
            f"attachment; filename=\"{ascii_name}\"; filename*=UTF-8''{encoded_name}"
        ),
        "X-Content-Type-Options": "nosniff",
        "Content-Security-Policy": "sandbox",
    }


def build_file_response_schema(media_type: str) -> dict[int | str, dict[str, Any]]:
    """Returns a route's `responses`. A `response_class` would give errors the same media type."""
    return {200: {"content": {media_type: {"schema": {"type": "string", "format": "binary"}}}}}
