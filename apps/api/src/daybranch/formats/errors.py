from http import HTTPStatus

from daybranch.core.error_codes import ErrorCode
from daybranch.core.errors import ApiError


class ImportFileError(ApiError):
    """The whole file cannot be parsed. An error in a single item is a warning instead."""

    status = HTTPStatus.UNPROCESSABLE_ENTITY


class EmptyFileError(ImportFileError):
    code = ErrorCode.IMPORT_EMPTY


class BinaryFileError(ImportFileError):
    code = ErrorCode.IMPORT_NOT_TEXT


class UndecodableTextError(ImportFileError):
    code = ErrorCode.IMPORT_NOT_UTF8


class UndecodableNameError(UndecodableTextError):
    code = ErrorCode.IMPORT_NAME_NOT_UTF8


class UnsupportedFormatError(ImportFileError):
    code = ErrorCode.IMPORT_UNRECOGNIZED


class PartialExportError(ImportFileError):
    code = ErrorCode.IMPORT_PARTIAL_EXPORT


class SpreadsheetFormatError(ImportFileError):
    code = ErrorCode.IMPORT_SPREADSHEET


class TitleColumnMissingError(ImportFileError):
    code = ErrorCode.IMPORT_TITLE_COLUMN_MISSING


class NonTaskTableError(ImportFileError):
    code = ErrorCode.IMPORT_NON_TASK_TABLE


class InvalidQuoteError(ImportFileError):
    code = ErrorCode.IMPORT_INVALID_QUOTE


class MalformedFileError(ImportFileError):
    code = ErrorCode.IMPORT_DAMAGED


class ImportTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = ErrorCode.IMPORT_TOO_LARGE


class TooManyItemsError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = ErrorCode.IMPORT_TOO_MANY_ITEMS
