from http import HTTPStatus

from daybranch.core.error_codes import ErrorCode
from daybranch.core.errors import ApiError, UnauthorizedError


class InvalidCredentialsError(UnauthorizedError):
    code = ErrorCode.INVALID_CREDENTIALS

    def __init__(self) -> None:
        super().__init__("email and password do not match an account")


class EmailTakenError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.EMAIL_TAKEN

    def __init__(self) -> None:
        super().__init__("email belongs to another account")


class InvalidTokenError(ApiError):
    status = HTTPStatus.BAD_REQUEST
    code = ErrorCode.INVALID_TOKEN

    def __init__(self) -> None:
        super().__init__("token is unknown, expired or already used")


class AccountDeletedError(UnauthorizedError):
    """Makes the app erase the account's data. An unknown account gets `UnauthorizedError`."""

    code = ErrorCode.ACCOUNT_DELETED

    def __init__(self) -> None:
        super().__init__("the account of the bearer token was deleted")
