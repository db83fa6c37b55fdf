from typing import Annotated

from pydantic import (
    StringConstraints,
    ValidationError,
    ValidatorFunctionWrapHandler,
    field_validator,
)

from daybranch.models.user import TimeFormat
from daybranch.schemas.base import ApiModel, ShortName, TimeZoneName
from daybranch.schemas.users import DayOfWeek, EmailAddress, Locale, UserRead

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 256

NewPassword = Annotated[
    str, StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
]
PasswordAttempt = Annotated[str, StringConstraints(max_length=MAX_PASSWORD_LENGTH)]
"""Has no `min_length`: a short password is an authentication error, not a validation error."""
LinkToken = Annotated[str, StringConstraints(max_length=256)]


class SignUpRequest(ApiModel):
    email: EmailAddress
    password: NewPassword
    display_name: ShortName | None = None
    time_zone: TimeZoneName | None = None
    locale: Locale | None = None
    time_format: TimeFormat | None = None
    first_day_of_week: DayOfWeek | None = None

    @field_validator("time_zone", "locale", mode="wrap")
    @classmethod
    def drop_unknown_value(cls, value: object, validate: ValidatorFunctionWrapHandler) -> object:
        """Replaces an invalid value with `None`: the device supplies it, not the user."""
        try:
            return validate(value)
        except ValidationError:
            return None


class SignInRequest(ApiModel):
    email: EmailAddress
    password: PasswordAttempt


class ConfirmEmailRequest(ApiModel):
    token: LinkToken
    password: PasswordAttempt | None = None
    """Required unless the request has a bearer token of the account that `token` belongs to."""


class ForgotPasswordRequest(ApiModel):
    email: EmailAddress


class ResetPasswordRequest(ApiModel):
    token: LinkToken
    password: NewPassword


class AuthResponse(ApiModel):
    token: str
    user: UserRead
