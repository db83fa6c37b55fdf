import pytest

from tests.support.shared_time import PAST_HOUR
from tests.support.teams import create_team


@pytest.fixture
async def task_id(account, teammate):
    return await account.create("tasks", title="Logo", assigneeId=teammate.id)


@pytest.fixture
async def entry_id(teammate, task_id):
    return await teammate.create(
        "diaryEntries", taskId=task_id, note="Tedious", rating=1, **PAST_HOUR
    )


@pytest.fixture
async def next_assignee(account, create_account):
    next_assignee = await create_account(display_name="Cara")
    await create_team(account, next_assignee)
    return next_assignee
