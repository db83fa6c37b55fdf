from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from pydantic import ValidationError

from daybranch.changes.rejections import ChangeRejectedError, InvalidFieldError
from daybranch.models.base import Fields, SoftDeletableModel
from daybranch.schemas.sync import (
    Change,
    Operation,
    Recovery,
    RejectionReason,
    TableName,
    UnvalidatedChange,
)
from daybranch.sync.writable_tables import RULES_BY_TABLE

MAX_PAYLOAD_FIELDS = 100
"""Validation builds an error for each unknown field, and a push can contain 50,000 of them."""
MAX_FIELD_NAME_LENGTH = 100
"""A rejection repeats the name of an unknown field, which can be as long as the request."""


@dataclass
class ParsedChange:
    id: UUID
    table: TableName
    row_id: UUID
    updated_at: datetime
    fields: Fields
    """A delete is a write of `deleted_at`."""
    is_update: bool
    recovery: Recovery | None


def parse_change(unvalidated: UnvalidatedChange, *, now: datetime) -> ParsedChange:
    """Validates everything that does not depend on stored rows, or raises a rejection."""
    try:
        change = Change.model_validate((unvalidated.model_extra or {}) | vars(unvalidated))
        rules = RULES_BY_TABLE.get(change.table)
        if rules is None:
            raise ChangeRejectedError(RejectionReason.FORBIDDEN)
        if isinstance(change.payload, dict) and len(change.payload) > MAX_PAYLOAD_FIELDS:
            raise InvalidFieldError("payload")
        fields: Fields = rules.payload_adapter.validate_python(change.payload)
    except ValidationError as error:
        location = error.errors(include_url=False, include_context=False)[0]["loc"]
        field_name = str(location[0]) if location else "payload"
        raise InvalidFieldError(field_name[:MAX_FIELD_NAME_LENGTH]) from error

    # Caps `updated_at` at `now`, so that a device clock that is ahead cannot win later merges.
    updated_at = min(fields.pop("updated_at"), now)
    if change.op == Operation.DELETE:
        if not issubclass(rules.model, SoftDeletableModel):
            raise ChangeRejectedError(RejectionReason.FORBIDDEN)
        fields = {"deleted_at": updated_at}
    elif fields.get("deleted_at") is not None and change.recovery is None:
        fields["deleted_at"] = updated_at
    return ParsedChange(
        change.id,
        change.table,
        change.row_id,
        updated_at,
        fields,
        change.is_update,
        change.recovery,
    )
