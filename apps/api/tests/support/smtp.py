import asyncio
from contextlib import asynccontextmanager
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, AuthResult


class Inbox:
    """The handler of an aiosmtpd server."""

    def __init__(self):
        self.messages = []
        self.recipients = []
        self.logins = []
        self.ehlo_hostname = None
        self.recipient_reply = "250 OK"
        self.reply = "250 OK"
        self.reply_lock = asyncio.Lock()
        """While a test has acquired this lock, the reply to DATA is delayed."""

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, _server, session, envelope):  # noqa: N802
        self.ehlo_hostname = session.host_name
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        self.recipients += envelope.rcpt_tos
        async with self.reply_lock:
            return self.reply

    def record_login(self, _server, _session, _envelope, _mechanism, credentials):
        self.logins.append(tuple(credentials))
        return AuthResult(success=True)


@asynccontextmanager
async def run_smtp_server(inbox, *, tls_context=None, starttls_context=None):
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(
            inbox,
            hostname="localhost",
            enable_SMTPUTF8=True,
            authenticator=inbox.record_login,
            auth_require_tls=False,
            tls_context=starttls_context,
            require_starttls=starttls_context is not None,
        ),
        "127.0.0.1",
        ssl=tls_context,
    )
    async with server:
        yield server


def get_port(server):
    return server.sockets[0].getsockname()[1]
