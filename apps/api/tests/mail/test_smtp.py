from unittest.mock import patch

import pytest
from pydantic import SecretStr

from daybranch.mail.queue import send_due_mails
from daybranch.mail.smtp import SmtpMailer
from tests.support.auth import EMAIL, confirm_email, sign_up
from tests.support.clock import get_time_after
from tests.support.smtp import Inbox, get_port, run_smtp_server
from tests.support.teams import create_team, send_invitation


@pytest.fixture
def inbox():
    return Inbox()


@pytest.fixture(autouse=True)
async def smtp_server(app, settings, inbox, monkeypatch):
    """Makes the app send real SMTP to a server on loopback."""
    async with run_smtp_server(inbox) as server:
        monkeypatch.setattr(settings, "smtp_port", get_port(server))
        monkeypatch.setattr(settings, "smtp_security", "none")
        with patch.object(app.state, "mailer", SmtpMailer(settings)):
            yield server


async def test_the_link_in_the_sign_up_email_confirms_the_address(client, inbox, settings):
    await sign_up(client)

    text = inbox.messages[0].get_body(["plain"]).get_content()
    token = text.split(f"{settings.public_url}/confirm?token=")[1].split()[0]
    assert (await confirm_email(client, token)).status_code == 204


async def test_a_message_has_the_standard_headers_and_an_html_part(client, inbox, settings):
    await sign_up(client)

    [message] = inbox.messages
    assert (message["From"], message["To"]) == (settings.mail_from, EMAIL)
    assert {"Date", "Message-ID"} <= set(message)
    assert message.get_body(["html"]) is not None


@pytest.mark.parametrize(
    ("locale", "expected_subject"),
    [
        ("de-AT", "Bestätige deine E-Mail-Adresse für Daybranch"),
        ("es", "Confirma tu correo para Daybranch"),
        ("fr-FR", "Confirm your e-mail for Daybranch"),
    ],
)
async def test_writes_in_the_users_language_or_in_english(client, inbox, locale, expected_subject):
    await sign_up(client, locale=locale)

    assert inbox.messages[0]["Subject"] == expected_subject


async def test_delivers_to_an_internationalized_address(client, inbox):
    await sign_up(client, email="jürgen@example.com")

    assert inbox.recipients == ["jürgen@example.com"]


async def test_user_text_never_becomes_a_header(create_account, inbox):
    inviter = await create_account(display_name="Eve\r\nBcc: victim@example.com")

    await send_invitation(inviter, await create_team(inviter), EMAIL)

    assert inbox.recipients == [EMAIL]
    assert not any("victim" in value for value in inbox.messages[0].values())


async def test_logs_in_with_the_configured_credentials(client, inbox, settings, monkeypatch):
    monkeypatch.setattr(settings, "smtp_username", "daybranch")
    monkeypatch.setattr(settings, "smtp_password", SecretStr("smtp-password"))

    await sign_up(client)

    assert inbox.logins == [(b"daybranch", b"smtp-password")]


async def test_starttls_never_falls_back_to_plain_text(client, inbox, settings, monkeypatch):
    monkeypatch.setattr(settings, "smtp_security", "starttls")

    await sign_up(client)

    assert inbox.messages == []


async def test_sign_up_succeeds_when_the_message_is_rejected(client, inbox):
    inbox.reply = "554 Refused"

    assert (await sign_up(client)).status_code == 200


async def test_sign_up_succeeds_when_the_smtp_server_is_down(client, smtp_server):
    smtp_server.close()

    assert (await sign_up(client)).status_code == 200


async def test_ehlo_names_the_public_host(client, inbox):
    await sign_up(client)

    assert inbox.ehlo_hostname == "daybranch.example.com"


@pytest.mark.parametrize(
    ("reply", "expected_recipients"),
    [("421 Try again later", [EMAIL]), ("450 Greylisted", [EMAIL]), ("550 No such user", [])],
)
async def test_retries_only_a_temporary_rejection(app, client, inbox, reply, expected_recipients):
    with patch.object(inbox, "recipient_reply", reply):
        await sign_up(client)

    await send_due_mails(app.state.session_factory, app.state.mailer, get_time_after(seconds=10))

    assert inbox.recipients == expected_recipients
