from http import HTTPStatus

from daybranch.core.error_codes import ErrorCode
from daybranch.core.errors import ApiError, ForbiddenError


class TrialAlreadyUsedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.TRIAL_ALREADY_USED


class AlreadyPremiumError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.ALREADY_PREMIUM


class UpgradeUnavailableError(ForbiddenError):
    code = ErrorCode.UPGRADE_UNAVAILABLE
