from http import HTTPStatus

from daybranch.core.error_codes import ErrorCode
from daybranch.core.errors import ApiError


class FeedNotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = ErrorCode.NOT_FOUND

    def __init__(self) -> None:
        super().__init__("the calendar feed token is invalid or has been revoked")
