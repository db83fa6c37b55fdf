import pytest

from daybranch.sync.purge import purge_deleted_rows
from tests.support.changes import END, START, build_create, build_instant, create_id
from tests.support.clock import get_time_after

LATER_END = "2027-01-12T11:00:00.000Z"


def build_completion_entry(entry_id, **fields):
    recording = {"source": "auto_complete", "isEstimated": True, "deletedAt": None}
    return build_create("diaryEntries", entry_id, **recording | fields)


@pytest.mark.parametrize("ends", [(END, LATER_END), (LATER_END, END)])
async def test_the_earlier_of_two_completions_is_kept(account, ends):
    entry_id = create_id()

    await account.apply(*(build_completion_entry(entry_id, end=end) for end in ends))

    assert (await account.pull_row("diaryEntries", entry_id))["end"] == END


async def test_a_second_completion_keeps_a_confirmed_entry(account):
    entry_id = create_id()
    created_at = build_instant(hours=-1)
    await account.apply(build_completion_entry(entry_id, end=LATER_END, updatedAt=created_at))
    confirmation = {"start": START, "end": LATER_END, "isEstimated": False, "note": "Checked"}
    await account.update("diaryEntries", entry_id, **confirmation)

    await account.apply(build_completion_entry(entry_id, note=""))

    assert (await account.pull_row("diaryEntries", entry_id)).items() >= confirmation.items()


async def test_a_recovery_restores_a_corrected_entry(account):
    entry_id = create_id()
    await account.apply(build_completion_entry(entry_id))

    await account.apply(build_completion_entry(entry_id, end=LATER_END) | {"recovery": {}})

    assert (await account.pull_row("diaryEntries", entry_id))["end"] == LATER_END


async def test_a_completion_after_an_undo_replaces_the_entry(account):
    entry_id = create_id()
    await account.apply(build_completion_entry(entry_id))
    await account.delete("diaryEntries", entry_id)

    await account.apply(build_completion_entry(entry_id, end=LATER_END))

    entry = await account.pull_row("diaryEntries", entry_id)
    assert (entry["end"], entry["deletedAt"]) == (LATER_END, None)


async def test_a_completion_is_logged_after_an_undone_one_was_purged(account, job_context):
    entry_id = create_id()
    await account.apply(build_completion_entry(entry_id))
    await account.delete("diaryEntries", entry_id)
    await purge_deleted_rows(job_context, get_time_after(days=31))

    await account.apply(build_completion_entry(entry_id))

    assert entry_id in await account.pull_rows("diaryEntries")


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"source": "auto_complete"}, True),
        ({"source": "auto_complete", "end": START}, False),
        ({"source": "manual"}, False),
    ],
)
async def test_a_create_without_is_estimated_derives_it(account, fields, expected):
    entry_id = await account.create("diaryEntries", **fields)

    assert (await account.pull_row("diaryEntries", entry_id))["isEstimated"] is expected


@pytest.mark.parametrize(
    ("fields", "expected"), [({"start": START, "end": LATER_END}, False), ({"note": "Hi"}, True)]
)
async def test_only_an_edit_of_the_times_confirms_an_estimate(account, fields, expected):
    entry_id = await account.create("diaryEntries", source="auto_complete")

    await account.update("diaryEntries", entry_id, **fields)

    assert (await account.pull_row("diaryEntries", entry_id))["isEstimated"] is expected
