import pytest


@pytest.fixture
async def target(create_account):
    """The new account into which an export of `account` is imported."""
    return await create_account()
