import json
from datetime import date

import pytest

from daybranch.formats.errors import MalformedFileError
from tests.support.import_files import get_parent_titles, parse_file, parse_instant

LISTS = [
    {"id": "doing", "name": "Doing", "pos": 2},
    {"id": "ideas", "name": "Ideas", "pos": 1},
    {"id": "done", "name": "Done 🎉", "pos": 3},
    {"id": "old", "name": "Old", "pos": 4, "closed": True},
]


def build_card(**fields):
    return {"id": "card", "name": "Sand", "idList": "doing", "due": None} | fields


def build_checklist(name, **states_by_title):
    items = [
        {"id": title, "name": title, "state": state} for title, state in states_by_title.items()
    ]
    return {"id": name, "name": name, "idCard": "card", "checkItems": items}


def parse_board(*cards, **fields):
    return parse_file(json.dumps({"name": "Shed", "lists": LISTS, "cards": cards} | fields))


def test_the_board_and_the_list_are_nested_contexts():
    assert parse_board(build_card()).tasks[0].context_path == ("Shed", "Doing")


def test_cards_are_in_the_order_of_the_board():
    batch = parse_board(
        build_card(id="c", name="Third", pos=2),
        build_card(id="b", name="Second", pos=1.5),
        build_card(id="a", name="First", idList="ideas", pos=9),
    )

    assert [task.title for task in batch.tasks] == ["First", "Second", "Third"]


def test_reads_the_dates_and_the_reminder():
    card = build_card(start="2027-03-01T07:00:00Z", due="2027-03-04T11:00:00.000Z", dueReminder=60)

    [task] = parse_board(card).tasks

    assert (task.defer_until_date, task.due_date) == (date(2027, 3, 1), date(2027, 3, 4))
    assert task.reminder_at == parse_instant("2027-03-04T10:00Z")


@pytest.mark.parametrize("minutes", [-1, None])
def test_a_card_may_have_no_reminder(minutes):
    card = build_card(due="2027-03-04T11:00:00.000Z", dueReminder=minutes)

    assert parse_board(card).tasks[0].reminder_at is None


@pytest.mark.parametrize(
    "fields", [{"dueComplete": True}, {"closed": True}, {"idList": "old"}, {"idList": "done"}]
)
def test_a_completed_or_archived_card_is_done(fields):
    [task] = parse_board(build_card(dateLastActivity="2027-01-05T10:00:00Z", **fields)).tasks

    assert task.completed_at == parse_instant("2027-01-05T10:00Z")


def test_checklist_items_are_subtasks():
    checklist = build_checklist("Checklist", Door="complete", Roof="incomplete")

    batch = parse_board(build_card(), checklists=[checklist])

    assert get_parent_titles(batch) == {"Sand": None, "Door": "Sand", "Roof": "Sand"}
    assert [task.title for task in batch.tasks if task.completed_at] == ["Door"]


def test_the_state_of_a_checklist_item_is_case_insensitive():
    checklist = build_checklist("Checklist", Door="COMPLETE", Roof="INCOMPLETE")

    batch = parse_board(build_card(), checklists=[checklist])

    assert [task.title for task in batch.tasks if task.completed_at] == ["Door"]


def test_each_of_several_checklists_is_a_subtask():
    checklists = [build_checklist("Inside", Door="complete"), build_checklist("Outside")]

    parents = get_parent_titles(parse_board(build_card(), checklists=checklists))

    assert parents == {"Sand": None, "Inside": "Sand", "Outside": "Sand", "Door": "Inside"}


def test_labels_attachments_and_comments_follow_the_description():
    card = build_card(
        desc="Grit 120",
        labels=[{"name": "Wood"}, {"name": "", "color": "red"}],
        attachments=[{"name": "plan.pdf", "url": "https://example.com/1"}],
    )
    comment = {"type": "commentCard", "data": {"text": "Twice", "card": {"id": "card"}}}

    assert parse_board(card, actions=[comment]).tasks[0].notes == (
        "Grit 120\n\nTags: Wood, red\nAttachment: plan.pdf (https://example.com/1)\nComment: Twice"
    )


def test_escaped_characters_that_cannot_be_stored_are_removed():
    assert parse_board(build_card(name="Sa\x00nd\ud800")).tasks[0].title == "Sand"


def test_a_value_of_the_wrong_type_is_rejected_with_its_path():
    with pytest.raises(MalformedFileError, match=r"cards\.0\.labels"):
        parse_board(build_card(labels=7))
