import asyncio
import errno
from unittest.mock import patch

import pytest
from fsspec.implementations.local import LocalFileSystem

from daybranch.storage import health_check
from daybranch.storage.file_storage import FileStorage

OK = {"status": "ok", "fileStorage": "ok"}
DEGRADED = {"status": "degraded", "fileStorage": "unavailable"}


@pytest.fixture(autouse=True)
def new_health_check(app):
    app.state.storage_health_check = health_check.StorageHealthCheck(app.state.file_storage)


def make_storage_read_only():
    return patch.object(LocalFileSystem, "open", side_effect=OSError(errno.EROFS, "read-only"))


async def test_health_is_ok_with_the_database_and_a_writable_storage(client):
    assert (await client.get("/health")).json() == OK


async def test_a_read_only_storage_is_reported_with_status_200(client):
    with make_storage_read_only():
        response = await client.get("/health")

    assert (response.status_code, response.json()) == (200, DEGRADED)


async def test_health_recovers_with_the_storage(client, monkeypatch):
    monkeypatch.setattr(health_check, "PROBE_INTERVAL_SECONDS", 0)
    with make_storage_read_only():
        await client.get("/health")

    assert (await client.get("/health")).json() == OK


async def test_a_storage_that_does_not_respond_is_reported(client, monkeypatch):
    response_received = asyncio.Event()
    monkeypatch.setattr(health_check, "PROBE_TIMEOUT_SECONDS", 0.01)
    monkeypatch.setattr(FileStorage, "write", lambda *_arguments: response_received.wait())

    response = await client.get("/health")
    response_received.set()

    assert response.json() == DEGRADED
