"""Keeps the text that loses a merge of concurrent notes edits in `conflicting_notes`."""

from typing import Any
from zlib import crc32

from daybranch.changes.edit import Edit
from daybranch.schemas.rows import MAX_CONFLICTING_NOTES

NOTES_HASH_FIELDS = ("base_notes_hash", "dismissed_notes_hash")
"""Payload fields that are not columns."""


def hash_notes(text: str) -> int:
    return crc32(text.encode())


def merge_conflicting_notes(edit: Edit[Any]) -> None:
    """Replaces `NOTES_HASH_FIELDS` in `edit.fields` with the resulting `conflicting_notes`."""
    for name in (*NOTES_HASH_FIELDS, "conflicting_notes"):
        edit.fields.pop(name, None)
    notes = edit.get_value(edit.row.notes_field)
    texts = [
        *(text for text in edit.row.conflicting_notes if not _is_superseded(text, edit)),
        *edit.payload.get("conflicting_notes", []),
        _get_losing_text(edit),
    ]
    kept_texts = [text for text in dict.fromkeys(texts) if not _contains_lines(notes, text)]
    edit.ensure_value("conflicting_notes", kept_texts[-MAX_CONFLICTING_NOTES:])


def _get_losing_text(edit: Edit[Any]) -> str:
    """Returns the text that the merge discards and the winner's author has not seen, or ""."""
    name = edit.row.notes_field
    if name not in edit.fields:
        return str(edit.payload.get(name, ""))
    stored_text: str = getattr(edit.row, name)
    is_sequential = edit.payload.get("base_notes_hash") in (None, hash_notes(stored_text))
    return "" if is_sequential else stored_text


def _is_superseded(text: str, edit: Edit[Any]) -> bool:
    """Returns whether `edit` dismisses the conflicting `text`, or sends a later version of it."""
    text_hash = hash_notes(text)
    if edit.payload.get("dismissed_notes_hash") == text_hash:
        return True
    if (base_hash := edit.payload.get("base_notes_hash")) is not None:
        return bool(base_hash == text_hash)
    # Release 1.0.0 sends no base, and saves after each pause in typing.
    return str(edit.payload.get(edit.row.notes_field, "")).startswith(text)


def _contains_lines(notes: str, text: str) -> bool:
    lines = text.strip()
    return not lines or f"\n{lines}\n" in f"\n{notes.strip()}\n"
