from pydantic.alias_generators import to_camel

from daybranch.schemas.sync import RejectionReason


class ChangeRejectedError(Exception):
    """Rejects one change of a batch. It must be raised before the change modifies any row."""

    def __init__(self, reason: RejectionReason, field_name: str | None = None) -> None:
        super().__init__(reason, field_name)
        self.reason = reason
        self.field = field_name and to_camel(field_name)


class InvalidFieldError(ChangeRejectedError):
    def __init__(self, field_name: str) -> None:
        super().__init__(RejectionReason.INVALID, field_name)
