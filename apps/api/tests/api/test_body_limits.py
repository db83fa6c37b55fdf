import gc
import json
import tracemalloc

import pytest

from daybranch.core.units import KILOBYTE, MEGABYTE
from tests.support.changes import build_create, list_invalid_fields
from tests.support.responses import get_error

UPLOAD_PATH = "/files/00000000-0000-4000-8000-000000000000/versions"


async def test_a_push_over_10_mb_is_rejected_with_the_limit(account):
    response = await account.client.post("/sync", content=bytes(10 * MEGABYTE + 1))

    assert get_error(response) == (413, "request_too_large")
    assert "10 MB" in response.json()["detail"]


async def test_another_request_over_64_kb_is_rejected_with_the_limit(client):
    response = await client.post("/auth/signin", content=bytes(64 * KILOBYTE + 1))

    assert get_error(response) == (413, "request_too_large")
    assert "64 KB" in response.json()["detail"]


async def test_an_unbounded_chunked_request_is_rejected(account):
    async def generate_chunks():
        while True:
            yield bytes(MEGABYTE)

    assert (await account.client.post("/sync", content=generate_chunks())).status_code == 413


@pytest.mark.parametrize("path", ["/sync", "/imports", UPLOAD_PATH])
async def test_a_large_body_is_not_read_without_a_signed_token(client, path):
    unread_chunks = [bytes(MEGABYTE)]

    async def generate_chunks():
        yield unread_chunks.pop()

    headers = {"Authorization": "Bearer forged", "Content-Type": "multipart/form-data; boundary=x"}
    response = await client.post(path, content=generate_chunks(), headers=headers)

    assert get_error(response) == (401, "unauthorized")
    assert len(unread_chunks) == 1


@pytest.mark.parametrize("item", [{}, [], "", 0, None])
async def test_a_push_of_over_100_000_json_values_is_rejected(account, item):
    change = build_create("tasks", notes=[item] * 100_000)

    response = await account.client.post("/sync", json={"changes": [change]})

    assert get_error(response) == (413, "request_too_large")


async def test_utf_16_does_not_hide_json_values(account):
    # In UTF-16, one byte of "∀" equals a quotation mark.
    body = json.dumps({"changes": [], "∀": [{}] * 100_000}, ensure_ascii=False).encode("utf-16")

    response = await account.client.post(
        "/sync", content=body, headers={"Content-Type": "application/json"}
    )

    assert get_error(response) == (413, "request_too_large")


async def test_json_inside_notes_does_not_count_as_values(account):
    notes = '"",{},[],' * 2000

    assert await account.push(*(build_create("contacts", notes=notes) for _ in range(60))) == []


async def test_a_rejection_truncates_a_long_field_name(account):
    rejections = await account.push(build_create("tasks", **{"x" * 10_000: 0}))

    assert list_invalid_fields(rejections) == ["x" * 100]


@pytest.mark.parametrize(
    "extra_parts",
    [[("second", b"")], [("field", (None, ""))] * 11, [("field", (None, "x" * 17 * KILOBYTE))]],
    ids=["two files", "11 fields", "field of 17 KB"],
)
async def test_a_form_that_would_stay_in_memory_is_rejected(account, extra_parts):
    response = await account.client.post(UPLOAD_PATH, files=[("file", b""), *extra_parts])

    assert get_error(response) == (400, "invalid_request")


@pytest.fixture
def allocation_tracing():
    """Traces allocations while the garbage collector, which could hide a leak, is off."""
    gc.disable()
    tracemalloc.start()
    yield
    tracemalloc.stop()
    gc.enable()


@pytest.mark.parametrize("suffix", ["", "}"], ids=["rejected change", "malformed JSON"])
async def test_the_body_of_a_rejected_push_is_freed_at_once(account, allocation_tracing, suffix):
    async def generate_chunks():
        change = build_create("tasks", notes="x" * 5 * MEGABYTE)
        yield (json.dumps({"changes": [change]}) + suffix).encode()

    await account.client.post(
        "/sync", content=generate_chunks(), headers={"Content-Type": "application/json"}
    )

    allocated_bytes, _ = tracemalloc.get_traced_memory()
    assert allocated_bytes < 4 * MEGABYTE
