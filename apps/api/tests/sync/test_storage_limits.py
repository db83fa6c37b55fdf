from dataclasses import replace

import pytest

from daybranch.schemas import limits
from daybranch.sync import storage_limits
from tests.support.changes import (
    END,
    START,
    build_completion,
    build_create,
    build_delete,
    build_update,
    create_id,
    list_reasons,
)
from tests.support.files import upload_version
from tests.support.responses import get_error

TEXT_LIMIT_BYTES = 1000
LONG_NOTES = "x" * 600
"""One row with these notes fits `TEXT_LIMIT_BYTES`, and two do not."""


@pytest.fixture
def set_free_limits(monkeypatch):
    def set_limits(**values):
        monkeypatch.setattr(limits, "FREE_LIMITS", replace(limits.FREE_LIMITS, **values))

    return set_limits


@pytest.fixture(autouse=True)
def low_text_limit(set_free_limits):
    set_free_limits(text_limit_bytes=TEXT_LIMIT_BYTES)


async def test_a_row_past_the_text_limit_is_rejected(account):
    await account.create("contacts", notes=LONG_NOTES)

    rejections = await account.push(build_create("events", notes=LONG_NOTES))

    assert list_reasons(rejections) == ["text_limit"]


async def test_text_counts_in_utf8_bytes(account):
    rejections = await account.push(build_create("tasks", notes="ä" * 600))

    assert list_reasons(rejections) == ["text_limit"]


async def test_the_row_limit_applies_within_one_push(account, set_free_limits):
    set_free_limits(row_limit=2)

    rejections = await account.push(*(build_create("contacts") for _ in range(3)))

    assert list_reasons(rejections) == ["row_limit"]


async def test_an_edit_that_lengthens_text_past_the_limit_is_rejected(account):
    task_id = await account.create("tasks", notes=LONG_NOTES)

    rejections = await account.push(build_update("tasks", task_id, notes=LONG_NOTES * 2))

    assert list_reasons(rejections) == ["text_limit"]


async def test_a_rejected_change_is_accepted_after_an_upgrade(account):
    change = build_create("tasks", notes=LONG_NOTES * 2)
    await account.push(change)

    await account.client.post("/billing/trial")

    assert await account.push(change) == []


async def test_deleting_frees_space_at_once(account):
    await account.delete("tasks", await account.create("tasks", notes=LONG_NOTES))

    assert await account.push(build_create("tasks", notes=LONG_NOTES)) == []


async def test_deleted_rows_cannot_store_unlimited_text(account):
    for _ in range(3):
        await account.delete("tasks", await account.create("tasks", notes=LONG_NOTES))

    rejections = await account.push(build_create("tasks", notes=LONG_NOTES))

    assert list_reasons(rejections) == ["text_limit"]


async def test_an_import_past_a_limit_adds_nothing(account, set_free_limits):
    set_free_limits(row_limit=1)

    response = await account.client.post("/imports", files={"file": b"title\nSand\nPaint"})

    assert get_error(response) == (413, "row_limit")
    assert await account.pull_rows("tasks") == {}


async def test_an_import_cannot_lengthen_text_past_the_limit(account):
    await account.client.post("/imports", files={"file": b"id,title,notes\n1,Sand,"})
    newer_content = f"id,title,notes\n1,Sand,{LONG_NOTES * 2}".encode()

    response = await account.client.post("/imports", files={"file": newer_content})

    assert get_error(response) == (413, "text_limit")


async def test_an_upload_past_the_row_limit_is_rejected(account, set_free_limits):
    set_free_limits(row_limit=0)

    assert get_error(await upload_version(account)) == (413, "row_limit")


@pytest.fixture
async def task_id_past_limits(account, set_free_limits):
    """A task of `account`, which is far past both limits, as after a downgrade."""
    task_id = await account.create("tasks", notes=LONG_NOTES)
    set_free_limits(row_limit=0, text_limit_bytes=0)
    return task_id


def build_completion_entry(task_id):
    return build_create("diaryEntries", taskId=task_id, source="auto_complete")


async def test_a_task_is_completed_with_its_entry_past_the_limits(account, task_id_past_limits):
    changes = build_completion(task_id_past_limits), build_completion_entry(task_id_past_limits)

    assert await account.push(*changes) == []


async def test_a_task_is_deleted_past_the_limits(account, task_id_past_limits):
    assert await account.push(build_delete("tasks", task_id_past_limits)) == []


async def test_text_is_shortened_past_the_limits(account, task_id_past_limits):
    assert await account.push(build_update("tasks", task_id_past_limits, notes="Short")) == []


@pytest.mark.usefixtures("task_id_past_limits")
async def test_settings_are_changed_past_the_limits(account):
    assert await account.push(build_update("users", account.id, timeZone="Europe/Berlin")) == []


async def test_an_occurrence_is_deleted_past_the_limits(account, set_free_limits):
    schedule = {"start": START, "end": END, "timeZone": "UTC", "recurrenceRule": "FREQ=DAILY"}
    event_id, copy_id = await account.create("events", **schedule), create_id()
    base = schedule | {"allDay": False, "movedDays": 0, "splitIds": []}
    set_free_limits(row_limit=0, text_limit_bytes=0)

    rejections = await account.push(
        build_create("events", copy_id),
        build_update(
            "events", event_id, base=base, splitIds=[copy_id], occurrenceExclusions={START: True}
        ),
        build_delete("events", copy_id),
    )

    assert rejections == []


async def test_completion_entries_past_the_limits_are_rate_limited(
    account, task_id_past_limits, monkeypatch
):
    limit = replace(storage_limits.EXEMPTION_LIMIT, max_attempts=1)
    monkeypatch.setattr(storage_limits, "EXEMPTION_LIMIT", limit)

    rejections = await account.push(
        *(build_completion_entry(task_id_past_limits) for _ in range(2))
    )

    assert list_reasons(rejections) == ["row_limit"]
