from http import HTTPStatus

from fastapi import APIRouter, Depends

from daybranch.account import service
from daybranch.account.schemas import (
    ChangeEmailRequest,
    ChangePasswordRequest,
    DeleteAccountRequest,
)
from daybranch.api.dependencies.auth import CurrentAuthSession, CurrentUser
from daybranch.api.dependencies.common import AppSettings, DatabaseSession, RequestTime
from daybranch.api.dependencies.files import schedule_storage_cleanup
from daybranch.api.dependencies.mail import MAIL_DELIVERY
from daybranch.auth.revocation import revoke_other_auth_sessions
from daybranch.schemas.users import UserRead, build_user_row

router = APIRouter(prefix="/account", tags=["account"])


@router.post("/password", status_code=HTTPStatus.NO_CONTENT, dependencies=[MAIL_DELIVERY])
async def change_password(
    body: ChangePasswordRequest,
    auth_session: CurrentAuthSession,
    session: DatabaseSession,
    settings: AppSettings,
    now: RequestTime,
) -> None:
    """Sets the password and signs out every other device."""
    await service.check_current_password(session, auth_session.user, body.current_password, now=now)
    await service.change_password(
        session, auth_session, body.new_password, public_url=settings.public_url, now=now
    )


@router.post("/email", dependencies=[MAIL_DELIVERY])
async def change_email(
    body: ChangeEmailRequest,
    user: CurrentUser,
    session: DatabaseSession,
    settings: AppSettings,
    now: RequestTime,
) -> UserRead:
    """Changes the address at once and sends a confirmation link to it."""
    await service.check_current_password(session, user, body.current_password, now=now)
    await service.change_email(
        session, user.id, body.new_email, public_url=settings.public_url, now=now
    )
    return build_user_row(user, now=now)


@router.post("/signout-others", status_code=HTTPStatus.NO_CONTENT)
async def sign_out_other_devices(
    auth_session: CurrentAuthSession, session: DatabaseSession
) -> None:
    await revoke_other_auth_sessions(session, auth_session)


@router.post(
    "/delete", status_code=HTTPStatus.NO_CONTENT, dependencies=[Depends(schedule_storage_cleanup)]
)
async def delete_account(
    body: DeleteAccountRequest, user: CurrentUser, session: DatabaseSession, now: RequestTime
) -> None:
    """Deletes the account with its data and files. An owned team passes to another member."""
    await service.check_current_password(session, user, body.current_password, now=now)
    await service.delete_account(session, user.id, now=now)
