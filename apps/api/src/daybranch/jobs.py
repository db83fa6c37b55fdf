from daybranch.scheduler import ScheduledJob

SCHEDULED_JOBS: list[ScheduledJob] = []
