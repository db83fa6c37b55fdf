from fastapi import BackgroundTasks, Depends, Request

from daybranch.api.dependencies.common import RequestTime
from daybranch.mail.queue import send_due_mails


async def schedule_mail_delivery(
    request: Request, background_tasks: BackgroundTasks, now: RequestTime
) -> None:
    state = request.app.state
    background_tasks.add_task(send_due_mails, state.session_factory, state.mailer, now)


MAIL_DELIVERY = Depends(schedule_mail_delivery)
"""Sends the e-mails that a route queued after its response, without waiting for the job."""
