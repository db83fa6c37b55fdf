from dataclasses import dataclass
from typing import Annotated

from fastapi import BackgroundTasks, Depends, Request

from daybranch.mail.mailer import Mailer, OutgoingMail, try_send_mail


@dataclass(frozen=True)
class BackgroundMailQueue:
    mailer: Mailer
    background_tasks: BackgroundTasks

    def add(self, mail: OutgoingMail) -> None:
        """Sends `mail` after the commit and the response. A failed request sends nothing."""
        self.background_tasks.add_task(try_send_mail, self.mailer, mail)


async def get_mail_queue(
    request: Request, background_tasks: BackgroundTasks
) -> BackgroundMailQueue:
    return BackgroundMailQueue(request.app.state.mailer, background_tasks)


MailQueue = Annotated[BackgroundMailQueue, Depends(get_mail_queue)]
