import asyncio
from datetime import timedelta

import pytest
from alembic import command

from daybranch.scheduler import ScheduledJob, run_job
from dev.databases import build_alembic_config, create_temporary_database, migrate_database


async def test_health_is_ok_when_the_database_answers(client):
    assert (await client.get("/health")).status_code == 200


async def test_unknown_path_has_an_error_body(client):
    assert (await client.get("/invoices")).json() == {"code": "not_found", "detail": "Not Found"}


async def test_malformed_json_is_an_invalid_request(account):
    response = await account.client.post(
        "/sync", content="{", headers={"Content-Type": "application/json"}
    )

    assert response.json()["code"] == "invalid_request"


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [("https://daybranch.example.com", True), ("https://other.example.com", False)],
)
async def test_cors_allows_only_the_origin_of_the_web_version(client, origin, is_allowed):
    response = await client.get("/health", headers={"Origin": origin})

    assert ("access-control-allow-origin" in response.headers) == is_allowed


async def test_job_is_skipped_while_another_worker_runs_it(job_context):
    run_times = []

    async def start_second_run(context, now):
        run_times.append(now)
        if len(run_times) == 1:
            await run_job(job, context)

    job = ScheduledJob(start_second_run, timedelta(hours=1))

    await run_job(job, job_context)

    assert len(run_times) == 1


async def test_migrations_match_the_models(database_url):
    await asyncio.to_thread(command.check, build_alembic_config(database_url))


async def test_migrations_can_be_reverted_and_applied_again():
    async with create_temporary_database() as database_url:
        await asyncio.to_thread(command.downgrade, build_alembic_config(database_url), "base")

        await migrate_database(database_url)
