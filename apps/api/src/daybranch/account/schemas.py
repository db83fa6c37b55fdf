from daybranch.auth.schemas import NewPassword, PasswordAttempt
from daybranch.schemas.base import ApiModel
from daybranch.schemas.users import EmailAddress


class ChangePasswordRequest(ApiModel):
    current_password: PasswordAttempt
    new_password: NewPassword


class ChangeEmailRequest(ApiModel):
    current_password: PasswordAttempt
    new_email: EmailAddress


class DeleteAccountRequest(ApiModel):
    current_password: PasswordAttempt
