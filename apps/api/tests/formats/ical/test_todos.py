from datetime import date

from tests.support.import_files import (
    build_calendar,
    build_component,
    get_parent_titles,
    list_warnings,
    parse_file,
    parse_instant,
)


def build_todo(*lines: str, title="Tune") -> str:
    return build_component("VTODO", f"UID:{title}", f"SUMMARY:{title}", *lines)


def test_reads_the_fields_of_a_todo():
    todo = build_todo("DUE;VALUE=DATE:20270503", "PRIORITY:1", "PERCENT-COMPLETE:40")

    [task] = parse_file(build_calendar(todo)).tasks

    assert (task.due_date, task.priority, task.percent_done) == (date(2027, 5, 3), 1, 40)


def test_a_completed_todo_is_done():
    todo = build_todo("STATUS:COMPLETED", "COMPLETED:20260503T100000Z")

    [task] = parse_file(build_calendar(todo)).tasks

    assert task.completed_at == parse_instant("2026-05-03T10:00Z")


def test_an_invalid_property_is_reported_and_the_todo_is_kept():
    batch = parse_file(build_calendar(build_todo("DUE:whenever")))

    assert (len(batch.tasks), list_warnings(batch)) == (1, [("invalid_value", "Tune")])


def test_related_to_names_the_parent():
    batch = parse_file(build_calendar(build_todo("RELATED-TO:Tune", title="Fork"), build_todo()))

    assert get_parent_titles(batch) == {"Tune": None, "Fork": "Tune"}


def test_the_name_of_the_list_becomes_the_context():
    [task] = parse_file(build_calendar("X-WR-CALNAME:Piano", build_todo())).tasks

    assert task.context_path == ("Piano",)


def test_the_alarm_of_a_todo_without_a_time_becomes_an_absolute_reminder():
    alarm = build_component("VALARM", "ACTION:DISPLAY", "TRIGGER:-PT15H")

    [task] = parse_file(build_calendar(build_todo("DUE;VALUE=DATE:20270503", alarm))).tasks

    assert task.reminder_at == parse_instant("2027-05-02T09:00+02:00")
