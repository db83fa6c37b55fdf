from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import urlsplit

import aiosmtplib

from daybranch.core.settings import Settings
from daybranch.mail.mailer import OutgoingMail, RecipientRejectedError

SMTP_TIMEOUT_SECONDS = 20
MIN_PERMANENT_FAILURE_CODE = 500


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._public_host = urlsplit(settings.public_url).hostname

    async def send(self, mail: OutgoingMail) -> None:
        try:
            await self._submit_mail(mail)
        except aiosmtplib.SMTPRecipientsRefused as error:
            if error.recipients[0].code >= MIN_PERMANENT_FAILURE_CODE:
                raise RecipientRejectedError from error
            raise

    async def _submit_mail(self, mail: OutgoingMail) -> None:
        settings = self._settings
        await aiosmtplib.send(
            self._build_message(mail),
            recipients=[mail.recipient],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            # The default is the machine's name, which in a container is its id.
            local_hostname=self._public_host,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            timeout=SMTP_TIMEOUT_SECONDS,
        )

    def _build_message(self, mail: OutgoingMail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._settings.mail_from
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self._public_host)
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(mail.text)
        message.add_alternative(mail.html, subtype="html")
        return message
