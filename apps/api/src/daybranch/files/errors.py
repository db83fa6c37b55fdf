from http import HTTPStatus

from daybranch.core.error_codes import ErrorCode
from daybranch.core.errors import ApiError


class FileTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = ErrorCode.FILE_TOO_LARGE


class StorageQuotaExceededError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = ErrorCode.STORAGE_QUOTA_EXCEEDED


class VersionIsCurrentError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.VERSION_IS_CURRENT
