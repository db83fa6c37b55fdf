from datetime import datetime
from http import HTTPStatus

from fastapi import APIRouter
from sqlalchemy.ext.asyncio import AsyncSession

from daybranch.account import service as account_service
from daybranch.api.dependencies.auth import (
    ClientAddress,
    CurrentAuthSession,
    CurrentUser,
    OptionalCallerId,
)
from daybranch.api.dependencies.common import AppSettings, DatabaseSession, RequestTime
from daybranch.api.dependencies.mail import MAIL_DELIVERY
from daybranch.auth import service
from daybranch.auth.schemas import (
    AuthResponse,
    ConfirmEmailRequest,
    ForgotPasswordRequest,
    ResetPasswordRequest,
    SignInRequest,
    SignUpRequest,
)
from daybranch.auth.sessions import create_auth_session
from daybranch.core.settings import Settings
from daybranch.models.user import User
from daybranch.schemas.users import build_user_row

# In OpenAPI, an empty security requirement allows a request without credentials.
OPTIONAL_SECURITY: dict[str, object] = {"security": [{}]}

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup", dependencies=[MAIL_DELIVERY])
async def sign_up(
    body: SignUpRequest,
    client_address: ClientAddress,
    session: DatabaseSession,
    settings: AppSettings,
    now: RequestTime,
) -> AuthResponse:
    """Creates an account, signs it in and sends the confirmation e-mail."""
    user = await service.sign_up(
        session, body, client_address=client_address, rate_limit=settings.signup_rate_limit, now=now
    )
    await send_confirmation(user, session, settings, now)
    return _start_auth_session(session, user, settings, now)


@router.post("/signin")
async def sign_in(
    body: SignInRequest,
    client_address: ClientAddress,
    session: DatabaseSession,
    settings: AppSettings,
    now: RequestTime,
) -> AuthResponse:
    user = await service.sign_in(
        session, body.email, body.password, client_address=client_address, now=now
    )
    return _start_auth_session(session, user, settings, now)


@router.post("/signout", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(auth_session: CurrentAuthSession, session: DatabaseSession) -> None:
    """Revokes the bearer token and closes its sockets."""
    await service.sign_out(session, auth_session)


@router.post("/confirm", status_code=HTTPStatus.NO_CONTENT, openapi_extra=OPTIONAL_SECURITY)
async def confirm_email(
    body: ConfirmEmailRequest,
    caller_id: OptionalCallerId,
    session: DatabaseSession,
    now: RequestTime,
) -> None:
    """Takes a bearer token of the account that the link belongs to, or else its `password`."""
    await account_service.confirm_email(session, body, caller_id=caller_id, now=now)


@router.post(
    "/resend-confirmation", status_code=HTTPStatus.NO_CONTENT, dependencies=[MAIL_DELIVERY]
)
async def send_confirmation(
    user: CurrentUser,
    session: DatabaseSession,
    settings: AppSettings,
    now: RequestTime,
) -> None:
    """Sends a new confirmation link, unless the address is already confirmed."""
    await service.queue_confirmation_mail(
        session, user.email, public_url=settings.public_url, now=now
    )


@router.post("/forgot-password", status_code=HTTPStatus.NO_CONTENT, dependencies=[MAIL_DELIVERY])
async def request_password_reset(
    body: ForgotPasswordRequest,
    client_address: ClientAddress,
    session: DatabaseSession,
    settings: AppSettings,
    now: RequestTime,
) -> None:
    """Sends a reset link. The response is the same whether or not the account exists."""
    await service.queue_password_reset_mail(
        session, body.email, client_address=client_address, public_url=settings.public_url, now=now
    )


@router.post("/reset-password")
async def reset_password(
    body: ResetPasswordRequest, session: DatabaseSession, settings: AppSettings, now: RequestTime
) -> AuthResponse:
    """Sets the password, signs out every device and signs this one in."""
    user = await account_service.reset_password(session, body.token, body.password, now=now)
    return _start_auth_session(session, user, settings, now)


def _start_auth_session(
    session: AsyncSession, user: User, settings: Settings, now: datetime
) -> AuthResponse:
    secret_key = settings.secret_key.get_secret_value()
    token = create_auth_session(session, user.id, secret_key=secret_key, now=now)
    return AuthResponse(token=token, user=build_user_row(user, now=now))
