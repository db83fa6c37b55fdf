from datetime import timedelta

from daybranch.messages.jobs import email_unread_messages
from daybranch.scheduler import ScheduledJob
from daybranch.sync.applied_changes import purge_applied_changes
from daybranch.sync.purge import purge_deleted_rows

SCHEDULED_JOBS = [
    ScheduledJob(email_unread_messages, timedelta(minutes=1)),
    ScheduledJob(purge_applied_changes, timedelta(days=1)),
    ScheduledJob(purge_deleted_rows, timedelta(hours=6)),
]
