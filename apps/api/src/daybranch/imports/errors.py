from daybranch.core.error_codes import ErrorCode
from daybranch.core.errors import ForbiddenError
from daybranch.formats.errors import ImportFileError


class ImportTimeoutError(ImportFileError):
    code = ErrorCode.IMPORT_TIMEOUT


class OpenTaskLimitError(ForbiddenError):
    code = ErrorCode.OPEN_TASK_LIMIT
