import asyncio
from unittest.mock import patch

import pytest

from tests.support.responses import get_error


@pytest.fixture
def semaphore(app):
    with patch.object(app.state, "sync_semaphore", asyncio.Semaphore(1)) as semaphore:
        yield semaphore


async def test_a_burst_above_the_limit_is_served(account, semaphore):
    responses = await asyncio.gather(*(account.client.get("/sync") for _ in range(10)))

    assert {response.status_code for response in responses} == {200}


async def test_a_failed_request_releases_the_semaphore(account, semaphore):
    await account.client.get("/sync", headers={"Authorization": "Bearer invalid"})

    assert not semaphore.locked()


async def test_a_request_that_is_not_admitted_in_time_gets_503(account, semaphore):
    async with semaphore:
        with patch("daybranch.sync.concurrency_limit.CONNECTION_TIMEOUT_SECONDS", 0):
            response = await account.client.get("/sync")

    assert get_error(response) == (503, "service_unavailable")
