from datetime import timedelta

from daybranch.scheduler.runner import ScheduledJob, run_job


async def test_job_is_skipped_while_another_worker_runs_it(job_context):
    run_times = []

    async def start_second_run(context, now):
        run_times.append(now)
        if len(run_times) == 1:
            await run_job(job, context)

    job = ScheduledJob(start_second_run, timedelta(hours=1))

    await run_job(job, job_context)

    assert len(run_times) == 1
