import errno
from http import HTTPStatus

from daybranch.core.error_codes import ErrorCode
from daybranch.core.errors import ApiError


class ServerStorageFullError(ApiError):
    status = HTTPStatus.INSUFFICIENT_STORAGE
    code = ErrorCode.SERVER_STORAGE_FULL

    def __init__(self) -> None:
        super().__init__("the server has no disk space left for the upload")


class StoredFileMissingError(ApiError):
    status = HTTPStatus.GONE
    code = ErrorCode.STORED_FILE_MISSING

    def __init__(self) -> None:
        super().__init__("the file storage does not contain the bytes of this version")


def is_disk_full_error(error: BaseException | None) -> bool:
    return isinstance(error, OSError) and error.errno in (errno.ENOSPC, errno.EDQUOT)
