from daybranch.mail.mailer import OutgoingMail

SEPARATOR = "-" * 72


class ConsoleMailer:
    """Prints each e-mail instead of sending it."""

    async def send(self, mail: OutgoingMail) -> None:
        print(SEPARATOR, f"To: {mail.recipient}\n", mail.text, SEPARATOR, sep="\n", flush=True)
