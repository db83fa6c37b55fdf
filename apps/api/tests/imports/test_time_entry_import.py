import pytest

from tests.support.imports import import_file, list_context_names, pull_live_rows

REPORT = (
    "User,Client,Project,Description,Start date,Start time,End time\n"
    "Sam,Acme,Website,Kick-off,2027-01-04,09:00:00,10:30:00"
)


async def test_an_entry_is_logged_under_a_project_inside_its_client(account):
    await import_file(account, REPORT)

    contexts = {row["name"]: row for row in await pull_live_rows(account, "contexts")}
    assert await list_context_names(account, "diaryEntries") == ["Website"]
    assert contexts["Website"]["parentId"] == contexts["Acme"]["id"]


async def test_an_overlapping_report_adds_only_its_new_entries(account):
    await import_file(account, REPORT)

    result = await import_file(
        account, f"{REPORT}\nSam,Acme,Website,Kick-off,2027-01-04,14:00,15:00"
    )

    assert (result["counts"]["diaryEntries"], result["duplicateCount"]) == (1, 1)


async def test_another_clients_entry_with_the_same_start_is_new(account):
    await import_file(account, REPORT)
    header, _ = REPORT.split("\n")

    result = await import_file(account, f"{header}\nSam,Bolt,Logo,Sketch,2027-01-04,09:00,12:00")

    assert (result["counts"]["diaryEntries"], result["updatedCounts"]["diaryEntries"]) == (1, 0)


@pytest.mark.parametrize(
    "edit", [("Kick-off", "Workshop"), ("09:00", "08:45"), ("10:30", "11:00"), ("Acme", "Bolt")]
)
async def test_a_corrected_entry_is_updated(account, edit):
    await import_file(account, REPORT)

    result = await import_file(account, REPORT.replace(*edit))

    assert (result["counts"]["diaryEntries"], result["updatedCounts"]["diaryEntries"]) == (0, 1)
