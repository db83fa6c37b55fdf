from datetime import timedelta

from daybranch import main
from daybranch.messages.jobs import email_unread_messages
from daybranch.scheduler import runner

EMAIL_JOB = runner.ScheduledJob(email_unread_messages, timedelta(milliseconds=50))


def create_app():
    """Creates the production server, with its e-mail job due every 50 ms instead of each minute."""
    runner.FIRST_RUN_DELAY = timedelta(0)
    main.SCHEDULED_JOBS = [EMAIL_JOB]
    return main.create_app()
