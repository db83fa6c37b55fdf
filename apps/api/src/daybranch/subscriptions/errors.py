from http import HTTPStatus

from daybranch.core.error_codes import ErrorCode
from daybranch.core.errors import ApiError


class SubscriptionLimitError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.CALENDAR_LIMIT


class CalendarError(ApiError):
    """A calendar could not be read. The detail never contains its address."""

    status = HTTPStatus.UNPROCESSABLE_ENTITY


class InvalidAddressError(CalendarError):
    code = ErrorCode.CALENDAR_ADDRESS_INVALID


class BlockedAddressError(CalendarError):
    code = ErrorCode.CALENDAR_ADDRESS_BLOCKED


class UnreachableError(CalendarError):
    code = ErrorCode.CALENDAR_UNREACHABLE


class TlsError(CalendarError):
    code = ErrorCode.CALENDAR_TLS_FAILED


class CalendarTimeoutError(CalendarError):
    code = ErrorCode.CALENDAR_TIMEOUT


class RedirectError(CalendarError):
    code = ErrorCode.CALENDAR_REDIRECT_FAILED


class AccessDeniedError(CalendarError):
    code = ErrorCode.CALENDAR_ACCESS_DENIED


class CalendarNotFoundError(CalendarError):
    code = ErrorCode.CALENDAR_NOT_FOUND


class SourceServerError(CalendarError):
    code = ErrorCode.CALENDAR_SERVER_ERROR


class CalendarTooLargeError(CalendarError):
    code = ErrorCode.CALENDAR_TOO_LARGE


class UnrecognizedContentError(CalendarError):
    code = ErrorCode.CALENDAR_UNRECOGNIZED


class DamagedCalendarError(CalendarError):
    code = ErrorCode.CALENDAR_DAMAGED


class CalendarEncodingError(CalendarError):
    code = ErrorCode.CALENDAR_NOT_UTF8
