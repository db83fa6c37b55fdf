import ssl
from contextlib import suppress

import pytest
import trustme
from pydantic import SecretStr

from daybranch.mail.mailer import OutgoingMail
from daybranch.mail.smtp import SmtpMailer
from tests.support.auth import EMAIL
from tests.support.smtp import Inbox, get_port, run_smtp_server

pytestmark = pytest.mark.parametrize("security", ["starttls", "tls"])


@pytest.fixture
def trusted_authority(tmp_path, monkeypatch):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    return authority


async def send_mail(settings, security, certificate):
    """Sends an e-mail to a server that presents `certificate`, and returns that server's inbox."""
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate.configure_cert(context)
    inbox = Inbox()
    async with run_smtp_server(inbox, **{f"{security}_context": context}) as server:
        smtp_settings = {
            "smtp_port": get_port(server),
            "smtp_security": security,
            "smtp_username": "daybranch",
            "smtp_password": SecretStr("smtp-password"),
        }
        mailer = SmtpMailer(settings.model_copy(update=smtp_settings))
        with suppress(OSError):
            await mailer.send(OutgoingMail(EMAIL, "Hello", "Hello", "<p>Hello</p>"))
    return inbox


async def test_logs_in_and_delivers_to_a_trusted_server(settings, security, trusted_authority):
    inbox = await send_mail(settings, security, trusted_authority.issue_cert("127.0.0.1"))

    assert (inbox.logins, inbox.recipients) == ([(b"daybranch", b"smtp-password")], [EMAIL])


async def test_sends_nothing_to_a_server_with_an_unknown_issuer(settings, security):
    inbox = await send_mail(settings, security, trustme.CA().issue_cert("127.0.0.1"))

    assert (inbox.logins, inbox.recipients) == ([], [])


async def test_sends_nothing_to_a_server_with_another_name(settings, security, trusted_authority):
    inbox = await send_mail(settings, security, trusted_authority.issue_cert("other.example.com"))

    assert (inbox.logins, inbox.recipients) == ([], [])
