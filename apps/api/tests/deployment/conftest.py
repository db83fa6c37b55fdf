from contextlib import AsyncExitStack

import pytest

from tests.support.server_process import run_server_process


@pytest.fixture
async def start_server(app, settings, tmp_path):
    """Starts a server process that ends with the test."""
    async with AsyncExitStack() as stack:
        yield lambda *arguments, **environment: stack.enter_async_context(
            run_server_process(settings, tmp_path, *arguments, **environment)
        )
