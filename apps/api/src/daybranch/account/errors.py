from daybranch.core.error_codes import ErrorCode
from daybranch.core.errors import ForbiddenError


class WrongPasswordError(ForbiddenError):
    """Uses status 403, because the app treats a 401 as an expired session."""

    code = ErrorCode.WRONG_PASSWORD

    def __init__(self) -> None:
        super().__init__("the request does not contain the account's password")
