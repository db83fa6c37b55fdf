"""Per-field last-write-wins bookkeeping and column defaults."""

from collections.abc import Iterable
from datetime import UTC, datetime, timedelta
from functools import cache
from typing import Any

from sqlalchemy import ARRAY, ColumnDefault, Text, inspect
from sqlalchemy.sql.elements import KeyedColumnElement

from daybranch.models.base import Fields, SoftDeletableModel, SyncedModel, WritableModel

UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MILLISECOND = timedelta(milliseconds=1)


def select_winning_fields(row: WritableModel, fields: Fields, updated_at: datetime) -> Fields:
    """Returns the `fields` that were not written after `updated_at`. A tie goes to `fields`."""
    timestamp = convert_to_unix_ms(updated_at)
    # An imported row's `created_at` comes from its source and may be in the future.
    initial_timestamp = convert_to_unix_ms(min(row.created_at, row.updated_at))
    return {
        name: value
        for name, value in fields.items()
        if timestamp >= row.field_timestamps.get(name, initial_timestamp)
    }


def was_written_after(row: WritableModel, name: str, updated_at: datetime) -> bool:
    """Returns whether a write later than `updated_at` has been recorded for `name`."""
    return row.field_timestamps.get(name, 0) > convert_to_unix_ms(updated_at)


def write_fields(row: WritableModel, fields: Fields, updated_at: datetime) -> None:
    """Sets `fields` unconditionally and records `updated_at` as the time of each."""
    for name, value in fields.items():
        setattr(row, name, value)
    record_timestamps(row, fields, updated_at)


def record_timestamps(row: WritableModel, names: Iterable[str], updated_at: datetime) -> None:
    timestamps = dict.fromkeys(names, convert_to_unix_ms(updated_at))
    row.field_timestamps = row.field_timestamps | timestamps
    row.updated_at = max(row.updated_at, updated_at)


def record_deletion_times(rows: Iterable[object], now: datetime) -> None:
    """Updates `deletion_stored_at` of each of `rows` whose `deleted_at` has an unflushed change."""
    for row in rows:
        if not isinstance(row, SoftDeletableModel) or not (
            row.deleted_at or row.deletion_stored_at
        ):
            continue
        if inspect(row).attrs.deleted_at.history.has_changes():
            row.deletion_stored_at = now if row.deleted_at else None


def add_default_fields(model: type[SyncedModel], fields: Fields) -> Fields:
    """Returns `fields` with the column defaults that SQLAlchemy would apply only on flush."""
    defaults = {
        name: default.arg(None) if default.is_callable else default.arg
        for name, default in _get_column_defaults(model).items()
        if name not in fields
    }
    return defaults | fields


@cache
def get_text_columns(model: type[SyncedModel]) -> list[KeyedColumnElement[Any]]:
    """Returns the columns of variable length, whose sizes add up to a row's `text_bytes`."""
    return [column for column in model.__table__.columns if isinstance(column.type, Text | ARRAY)]


@cache
def _get_column_defaults(model: type[SyncedModel]) -> dict[str, ColumnDefault]:
    return {
        column.name: column.default
        for column in model.__table__.columns
        if isinstance(column.default, ColumnDefault)
    }


def convert_to_unix_ms(instant: datetime) -> int:
    return (instant - UNIX_EPOCH) // MILLISECOND
