from http import HTTPStatus

from daybranch.core.error_codes import ErrorCode
from daybranch.core.errors import ApiError, ForbiddenError
from daybranch.formats.errors import ImportFileError


class ImportTimeoutError(ImportFileError):
    code = ErrorCode.IMPORT_TIMEOUT


class OpenTaskLimitError(ForbiddenError):
    code = ErrorCode.OPEN_TASK_LIMIT


class RestoreRunningError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.RESTORE_RUNNING
