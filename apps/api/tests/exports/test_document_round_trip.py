"""Imports the CSV, iCalendar and vCard files of an export into a new account, one by one."""

import pytest

from tests.support.changes import build_anchor
from tests.support.exports import read_export
from tests.support.imports import import_file

TABLES = ("contexts", "contacts", "tasks", "events")
UNCOMPARED_FIELDS = {"ownerId", "createdAt", "updatedAt", "sortOrder", "color"}
SPECIAL_CHARACTER_TEXT = '=A1; "Größe", C:\\new\\, <b>x</b> 🌿'
MULTILINE_NOTES = f'\'- first "line" \n\n{SPECIAL_CHARACTER_TEXT * 5}\nEND:VCARD'


@pytest.fixture
async def source(create_account):
    account = await create_account(time_zone="America/Denver")
    work_id = await account.create("contexts", name="Work")
    context_id = await account.create("contexts", name="Q1 / Q2", parentId=work_id)
    contact_id = await account.create(
        "contacts",
        name="Berg, Ida; PhD",
        phones=["+46 8 555", "555,,1"],
        emails=["ida@example.com"],
        organization="Nordlys; Sales, North",
        notes=MULTILINE_NOTES,
    )
    links = {"contextId": context_id, "contactId": contact_id}
    task_id = await create_tasks(account, links)
    await create_events(account, links | {"taskId": task_id})
    return account


async def create_tasks(account, links):
    root_id = await account.create(
        "tasks",
        title=SPECIAL_CHARACTER_TEXT,
        notes=MULTILINE_NOTES,
        contactRole="for_them",
        priority=1,
        dueDate="2027-03-04",
        scheduledStart="2027-03-01T07:00:00Z",
        scheduledEnd="2027-03-01T07:45:00Z",
        percentDone=40,
        estimatedMinutes=90,
        deferUntilDate="2027-02-01",
        reminderMinutesBefore=0,
        **links,
    )
    child_id = await account.create("tasks", title="Child", parentId=root_id, isSomeday=True)
    await account.create(
        "tasks",
        title="Done",
        parentId=child_id,
        status="done",
        completedAt="2027-01-02T03:04:05.678Z",
    )
    await account.create(
        "tasks",
        title="Repeating task",
        dueDate="2027-01-31",
        recurrenceRule="FREQ=MONTHLY;BYMONTHDAY=-1",
        repeatFrom="completion",
        timeZone="Europe/Berlin",
        reminderAt="2027-01-31T08:00:00Z",
        repeatAnchor=build_anchor(dueDate="2027-01-30", reminderAt="2027-01-30T08:00:00Z"),
        recentOccurrences=[{"date": "2026-12-31", "isDone": True}],
    )
    return root_id


async def create_events(account, links):
    series_id = await account.create(
        "events",
        title="Weekly",
        start="2027-03-01T14:00:00Z",
        end="2027-03-01T15:00:00Z",
        location="Room 1, left; upstairs",
        notes=MULTILINE_NOTES,
        recurrenceRule="FREQ=WEEKLY;UNTIL=20270503",
        timeZone="Europe/Berlin",
        excludedOccurrenceStarts=["2027-03-08T14:00:00Z", "2027-04-05T13:00:00Z"],
        reminderMinutesBefore=10,
        **links,
    )
    await account.create("events", title="Edited occurrence", seriesId=series_id)
    await account.create(
        "events",
        title="Fair",
        start="2027-06-10T00:00:00Z",
        end="2027-06-12T00:00:00Z",
        allDay=True,
        reminderAt="2027-06-09T18:00:00Z",
    )


async def normalize_rows(account):
    """Returns the account's rows by name, with each id replaced by the name of its row."""
    rows = [row for table in TABLES for row in (await account.pull_rows(table)).values()]
    names_by_id = {row["id"]: row.get("title") or row["name"] for row in rows}
    return {
        names_by_id[row["id"]]: {
            field: names_by_id.get(str(value), value)
            for field, value in row.items()
            if field not in UNCOMPARED_FIELDS
        }
        for row in rows
    }


async def test_the_exported_files_give_a_new_account_the_same_data(source, account):
    members = await read_export(source)

    for name in ("contacts.vcf", "tasks.csv", "calendar.ics"):
        assert (await import_file(account, members[name]))["warnings"] == []

    assert await normalize_rows(account) == await normalize_rows(source)


async def test_the_manual_order_is_preserved(account, create_account):
    for title, sort_order in (("Second", 20), ("Third", 30), ("First", -10)):
        await account.create("tasks", title=title, sortOrder=sort_order)
    target = await create_account()

    await import_file(target, (await read_export(account))["tasks.csv"])

    tasks = sorted((await target.pull_rows("tasks")).values(), key=lambda task: task["sortOrder"])
    assert [task["title"] for task in tasks] == ["First", "Second", "Third"]
