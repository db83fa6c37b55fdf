from datetime import timedelta

from daybranch.auth.jobs import delete_expired_auth_rows
from daybranch.billing.jobs import expire_tiers, send_expiry_warnings
from daybranch.files.cleanup import delete_due_objects
from daybranch.messages.jobs import email_unread_messages, send_queued_mails
from daybranch.scheduler.runner import ScheduledJob
from daybranch.subscriptions.jobs import refresh_due_subscriptions
from daybranch.sync.applied_changes import purge_applied_changes
from daybranch.sync.purge import purge_deleted_rows

SCHEDULED_JOBS = [
    ScheduledJob(send_queued_mails, timedelta(seconds=10), is_exclusive=False),
    ScheduledJob(delete_due_objects, timedelta(minutes=1)),
    ScheduledJob(delete_expired_auth_rows, timedelta(hours=1)),
    ScheduledJob(expire_tiers, timedelta(minutes=1)),
    ScheduledJob(send_expiry_warnings, timedelta(minutes=15)),
    ScheduledJob(email_unread_messages, timedelta(minutes=1)),
    ScheduledJob(purge_applied_changes, timedelta(days=1)),
    ScheduledJob(purge_deleted_rows, timedelta(hours=6)),
    ScheduledJob(refresh_due_subscriptions, timedelta(minutes=1), is_exclusive=False),
]
