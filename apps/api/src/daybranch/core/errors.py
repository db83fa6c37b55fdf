from collections.abc import Mapping, Sequence
from http import HTTPStatus
from typing import ClassVar
from uuid import UUID

from daybranch.core.error_codes import ErrorCode


class ApiError(Exception):
    """An expected failure. A subclass sets the `status` and `code` of the response."""

    status: ClassVar[HTTPStatus]
    code: ClassVar[ErrorCode]

    def __init__(
        self,
        detail: str,
        *,
        headers: Mapping[str, str] | None = None,
        found_values: Sequence[str] | None = None,
    ) -> None:
        super().__init__(detail)
        self.detail = detail
        self.headers = headers
        self.found_values = found_values


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = ErrorCode.UNAUTHORIZED

    def __init__(self, detail: str) -> None:
        super().__init__(detail, headers={"WWW-Authenticate": "Bearer"})


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = ErrorCode.FORBIDDEN


class NotFoundError(ApiError):
    """The row is missing or the caller may not see it; the two are indistinguishable."""

    status = HTTPStatus.NOT_FOUND
    code = ErrorCode.NOT_FOUND

    def __init__(self, resource_name: str, resource_id: UUID | int) -> None:
        super().__init__(f"{resource_name} {resource_id} does not exist")


class EmailNotConfirmedError(ForbiddenError):
    code = ErrorCode.EMAIL_NOT_CONFIRMED

    def __init__(self, user_id: UUID) -> None:
        super().__init__(f"user {user_id} has not confirmed their e-mail address")
