import asyncio

import pytest

from tests.support.auth import (
    EMAIL,
    NEW_EMAIL,
    NEW_PASSWORD,
    PASSWORD,
    change_email,
    confirm_email,
    get_link_token,
    is_token_accepted,
    request_password_reset,
    reset_password,
    sign_in,
)
from tests.support.responses import get_error, list_status_codes
from tests.support.teams import create_team, send_invitation


async def change_password(account, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return await account.client.post("/account/password", json=body)


@pytest.fixture
async def other_token(client, account):
    """The token of a second device."""
    return (await sign_in(client)).json()["token"]


@pytest.mark.parametrize("change", [change_password, change_email])
async def test_a_wrong_password_changes_nothing(client, account, change):
    response = await change(account, current_password="wrong")

    assert get_error(response) == (403, "wrong_password")
    assert (await sign_in(client)).status_code == 200


async def test_limits_attempts_at_the_current_password(account):
    responses = await asyncio.gather(*(change_password(account, "wrong") for _ in range(11)))

    assert list_status_codes(responses) == [403] * 10 + [429]


async def test_signs_out_only_the_other_devices_of_the_caller(
    client, account, other_token, create_account
):
    other_user = await create_account()

    await account.client.post("/account/signout-others")

    assert not await is_token_accepted(client, other_token)
    assert await is_token_accepted(client, account.token)
    assert await is_token_accepted(client, other_user.token)


class TestChangePassword:
    async def test_replaces_the_password(self, client, account):
        await change_password(account)

        assert (await sign_in(client)).status_code == 401
        assert (await sign_in(client, password=NEW_PASSWORD)).status_code == 200

    async def test_signs_out_the_other_devices(self, client, account, other_token):
        await change_password(account)

        assert not await is_token_accepted(client, other_token)
        assert await is_token_accepted(client, account.token)

    async def test_revokes_a_pending_reset_link(self, client, account, mailer):
        await request_password_reset(client)
        await change_password(account)

        response = await reset_password(client, get_link_token(mailer.sent[0]))

        assert get_error(response) == (400, "invalid_token")

    async def test_sends_a_notice(self, account, mailer):
        await change_password(account)

        assert [mail.subject for mail in mailer.sent] == ["Your Daybranch password was changed"]

    async def test_succeeds_when_the_mail_quota_is_exhausted(self, create_account):
        account = await create_account(email_confirmed=False)
        for _ in range(30):
            await account.client.post("/auth/resend-confirmation")

        assert (await change_password(account)).status_code == 204

    async def test_only_one_of_two_concurrent_changes_succeeds(self, account):
        responses = await asyncio.gather(change_password(account), change_password(account))

        assert list_status_codes(responses) == [204, 403]


class TestChangeEmail:
    async def test_a_device_pulls_the_new_address_as_unconfirmed(self, account):
        cursor = await account.pull_cursor()

        await change_email(account, f" {NEW_EMAIL.upper()}")

        user = (await account.pull_rows("users", cursor))[account.id]
        assert (user["email"], user["emailConfirmed"]) == (NEW_EMAIL, False)

    async def test_emails_both_addresses(self, account, mailer):
        await change_email(account)

        assert [mail.recipient for mail in mailer.sent] == [EMAIL, NEW_EMAIL]

    async def test_does_not_email_a_mistyped_address(self, create_account, mailer):
        await change_email(await create_account(email_confirmed=False))

        assert [mail.recipient for mail in mailer.sent] == [NEW_EMAIL]

    async def test_the_new_link_confirms_the_address(self, client, account, mailer):
        await change_email(account)

        await confirm_email(client, get_link_token(mailer.sent[-1]))

        assert (await account.pull_row("users", account.id))["emailConfirmed"]

    async def test_an_old_link_cannot_confirm_the_new_address(self, client, account, mailer):
        await change_email(account)
        old_token = get_link_token(mailer.sent[-1])
        await change_email(account, "someone.else@example.com")

        assert get_error(await confirm_email(client, old_token)) == (400, "invalid_token")

    async def test_rejects_a_duplicate_address(self, account, create_account, mailer):
        await create_account(email=NEW_EMAIL)

        assert get_error(await change_email(account)) == (409, "email_taken")
        assert mailer.sent == []

    async def test_the_same_address_stays_confirmed(self, account):
        assert (await change_email(account, EMAIL)).json()["emailConfirmed"]

    async def test_hides_an_invitation_to_the_old_address(self, account, create_account):
        inviter = await create_account()
        team_id = await create_team(inviter)
        await send_invitation(inviter, team_id, EMAIL)
        cursor = await account.pull_cursor()

        await change_email(account)

        assert team_id in await account.pull_removed_ids(cursor)
