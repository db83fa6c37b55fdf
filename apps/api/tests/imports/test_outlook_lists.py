"""Imports the lists of Outlook or Microsoft To Do, which are exported as one file each."""

import pytest

from tests.support.imports import import_file

HEADER = "Subject,Reminder On/Off,% Complete,Due Date,Notes\n"
OPEN_ROW = "Follow up,False,0.000,,"
CHANGED_ROWS = [
    "Follow up,False,1.000,,",
    "Follow up,False,0.000,2027-03-04,",
    "Follow up,False,0.000,,By phone",
]


@pytest.fixture(autouse=True)
async def first_list(account):
    await import_file(account, HEADER + OPEN_ROW, file_name="Acme.csv")


@pytest.mark.parametrize("row", CHANGED_ROWS)
async def test_a_task_with_the_same_title_in_another_list_is_new(account, row):
    result = await import_file(account, HEADER + row, file_name="Bolt.csv")

    assert (result["counts"]["tasks"], result["updatedCounts"]["tasks"]) == (1, 0)


@pytest.mark.parametrize("row", CHANGED_ROWS)
async def test_a_task_with_the_same_title_in_the_same_list_is_updated(account, row):
    result = await import_file(account, HEADER + row, file_name="Acme.csv")

    assert (result["counts"]["tasks"], result["updatedCounts"]["tasks"]) == (0, 1)


async def test_an_unchanged_task_in_a_renamed_file_is_not_added_again(account):
    result = await import_file(account, HEADER + OPEN_ROW, file_name="Acme Ltd.csv")

    assert result["counts"]["tasks"] == 0
