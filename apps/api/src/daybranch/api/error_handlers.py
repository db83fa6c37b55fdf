import traceback
from collections.abc import Mapping, Sequence
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from daybranch.api.body_limit import BodyTooLargeError
from daybranch.core.error_codes import ErrorCode
from daybranch.core.errors import ApiError
from daybranch.db.errors import is_outage_error
from daybranch.schemas.base import ApiModel
from daybranch.storage.errors import ServerStorageFullError, is_disk_full_error

MAX_REPORTED_VALIDATION_ERRORS = 5
ERROR_CODES_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.UNAUTHORIZED: ErrorCode.UNAUTHORIZED,
    HTTPStatus.FORBIDDEN: ErrorCode.FORBIDDEN,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
}


class ErrorBody(ApiModel):
    code: ErrorCode
    detail: str
    found_values: Sequence[str] | None = None
    """Values from the input that the app shows with its message, such as a table's headings."""


def add_error_handlers(app: FastAPI) -> None:
    for error_type in (ApiError, RequestValidationError, HTTPException):
        app.add_exception_handler(error_type, _handle_error)


def build_error_response(error: Exception) -> JSONResponse:
    match error:
        case ApiError():
            return _build_response(
                error.status, error.code, error.detail, error.headers, error.found_values
            )
        case RequestValidationError():
            detail = _format_validation_error(error)
            return _build_response(
                HTTPStatus.UNPROCESSABLE_ENTITY, ErrorCode.INVALID_REQUEST, detail
            )
        case BodyTooLargeError():
            return _build_response(error.status_code, error.code, error.detail)
        case HTTPException() if is_disk_full_error(error.__cause__):
            # FastAPI reports a failure to spool an upload as a malformed body.
            return build_error_response(ServerStorageFullError())
        case HTTPException():
            code = ERROR_CODES_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
            return _build_response(error.status_code, code, error.detail, error.headers)
        case _ if is_outage_error(error):
            detail = "the database or the file storage is unavailable"
            return _build_response(
                HTTPStatus.SERVICE_UNAVAILABLE, ErrorCode.SERVICE_UNAVAILABLE, detail
            )
        case _:
            status = HTTPStatus.INTERNAL_SERVER_ERROR
            return _build_response(status, ErrorCode.INTERNAL_ERROR, status.phrase)


async def _handle_error(_request: Request, error: Exception) -> JSONResponse:
    # A frame that refers to its own error forms a cycle, which would keep the request's body in
    # memory until the next full garbage collection.
    traceback.clear_frames(error.__traceback__)
    return build_error_response(error)


def _build_response(
    status: int,
    code: ErrorCode,
    detail: str,
    headers: Mapping[str, str] | None = None,
    found_values: Sequence[str] | None = None,
) -> JSONResponse:
    body = ErrorBody(code=code, detail=detail, found_values=found_values)
    return JSONResponse(body.model_dump(exclude_none=True), status, headers)


def _format_validation_error(error: RequestValidationError) -> str:
    """Lists each invalid field without its value, which may be a password."""
    return "; ".join(
        f"{'.'.join(map(str, item['loc']))}: {item['msg']}"
        for item in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
    )
