import pytest

from tests.support.subscriptions import create_subscription


@pytest.fixture
async def subscription_id(account, calendar_server):
    return await create_subscription(account, calendar_server.url)
