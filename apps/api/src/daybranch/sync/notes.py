"""Keeps the text that loses a merge of concurrent notes edits in `conflicting_notes`."""

from dataclasses import dataclass
from heapq import nsmallest
from typing import Any
from uuid import UUID
from zlib import crc32

from daybranch.changes.edit import Edit
from daybranch.changes.rejections import InvalidFieldError
from daybranch.models.base import NotesModel
from daybranch.schemas.base import MAX_NOTES_LENGTH
from daybranch.schemas.rows import MAX_CONFLICTING_NOTES

NOTES_HASH_FIELDS = ("base_notes_hash", "dismissed_notes_hash")
"""Payload fields that are not columns."""


@dataclass(frozen=True)
class PushOrigin:
    auth_session_id: UUID
    database_epoch: UUID


def hash_notes(text: str) -> int:
    return crc32(text.encode())


def merge_conflicting_notes(edit: Edit[Any], origin: PushOrigin) -> None:
    """Replaces `NOTES_HASH_FIELDS` in `edit.fields` with the resulting `conflicting_notes`."""
    for name in (*NOTES_HASH_FIELDS, "conflicting_notes"):
        edit.fields.pop(name, None)
    notes = edit.get_value(edit.row.notes_field)
    texts = [
        *(text for text in edit.row.conflicting_notes if not _is_superseded(text, edit)),
        *edit.payload.get("conflicting_notes", []),
        _get_losing_text(edit, origin),
    ]
    kept_texts = [text for text in dict.fromkeys(texts) if not _contains_lines(notes, text)]
    while len(kept_texts) > MAX_CONFLICTING_NOTES:
        # The latest text keeps its hash, so that the next save of its device supersedes it.
        kept_texts = [*_join_shortest_texts(kept_texts[:-1]), kept_texts[-1]]
    if any(len(text) > MAX_NOTES_LENGTH for text in kept_texts):
        raise InvalidFieldError(edit.row.notes_field)
    edit.ensure_value("conflicting_notes", kept_texts)


def record_notes_origin(edit: Edit[Any], origin: PushOrigin) -> None:
    """Adds the fields from which a later edit without a base is found to be concurrent."""
    row: NotesModel = edit.row
    # Every device that edits a row has seen the text with which it was created.
    if edit.is_new or not edit.is_changing(row.notes_field):
        return
    edit.ensure_value("notes_session_id", origin.auth_session_id)
    if not edit.is_recovery and row.notes_epoch != origin.database_epoch:
        edit.fields["notes_epoch"] = origin.database_epoch
        edit.fields["epoch_start_notes_hash"] = hash_notes(getattr(row, row.notes_field))


def is_lost_text(row: NotesModel, text_hash: int | None, database_epoch: UUID) -> bool:
    """Returns whether the notes were edited since a restore by an author who lacked this text."""
    if text_hash is None or row.notes_epoch != database_epoch:
        return False
    known_texts = ["", getattr(row, row.notes_field), *row.conflicting_notes]
    return text_hash not in (row.epoch_start_notes_hash, *map(hash_notes, known_texts))


def _get_losing_text(edit: Edit[Any], origin: PushOrigin) -> str:
    """Returns the text that the merge discards and the winner's author has not seen, or ""."""
    name = edit.row.notes_field
    if name not in edit.fields:
        return str(edit.payload.get(name, ""))
    return str(getattr(edit.row, name)) if _is_concurrent(edit, origin) else ""


def _is_concurrent(edit: Edit[Any], origin: PushOrigin) -> bool:
    """Returns whether the author of the winning `edit` may not have seen the stored text."""
    row: NotesModel = edit.row
    stored_text: str = getattr(row, row.notes_field)
    if edit.is_recovery:
        return row.notes_epoch == origin.database_epoch
    has_base = edit.payload.get("base_notes_hash") is not None
    is_other_session = row.notes_session_id not in (None, origin.auth_session_id)
    return (has_base or is_other_session) and not _is_based_on(stored_text, edit)


def _is_superseded(text: str, edit: Edit[Any]) -> bool:
    """Returns whether `edit` dismisses the conflicting `text`, or sends a later version of it."""
    return edit.payload.get("dismissed_notes_hash") == hash_notes(text) or _is_based_on(text, edit)


def _is_based_on(text: str, edit: Edit[Any]) -> bool:
    if (base_hash := edit.payload.get("base_notes_hash")) is not None:
        return bool(base_hash == hash_notes(text))
    # Release 1.0.0 sends no base, and saves after each pause in typing.
    return str(edit.payload.get(edit.row.notes_field, "")).startswith(text)


def _join_shortest_texts(texts: list[str]) -> list[str]:
    """Returns `texts` with its two shortest joined in their order, at the index of the first."""
    indexes = nsmallest(2, range(len(texts)), key=lambda index: len(texts[index]))
    joined_texts = texts.copy()
    later_text = joined_texts.pop(max(indexes))
    joined_texts[min(indexes)] += f"\n\n{later_text}"
    return joined_texts


def _contains_lines(notes: str, text: str) -> bool:
    lines = text.strip()
    return not lines or f"\n{lines}\n" in f"\n{notes.strip()}\n"
