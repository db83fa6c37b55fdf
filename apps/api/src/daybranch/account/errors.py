from daybranch.core.error_codes import ErrorCode
from daybranch.core.errors import ForbiddenError


class WrongPasswordError(ForbiddenError):
    """Not a 401, which would tell the app that its session has ended."""

    code = ErrorCode.WRONG_PASSWORD

    def __init__(self) -> None:
        super().__init__("currentPassword is not the account's password")
