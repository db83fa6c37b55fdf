import pytest

from daybranch.core.errors import ApiError
from tests.support.import_files import (
    build_archive,
    build_calendar,
    build_card,
    build_event,
    list_warnings,
    parse_file,
)

TODOIST_FILE = "TYPE,CONTENT,PRIORITY,INDENT\ntask,Sand,4,1"
REJECTED_FILES = {
    "no bytes": (b"", "import_empty"),
    "only a header": ("title,notes\n", "import_empty"),
    "empty calendar": (build_calendar(), "import_empty"),
    "image": (b"\x89PNG\r\n\x1a\n\x00\x00\x00" + bytes(range(256)), "import_not_text"),
    "prose": ("Dear Ida,\nsee you soon.", "import_unrecognized"),
    "JSON": ('[\n{\n"title": "Sand",\n"notes": ""\n}\n]', "import_unrecognized"),
    "truncated JSON": ('{"lists": [], "cards": [{"name": "Sa', "import_damaged"),
    "damaged workbook": (build_archive({"xl/workbook.xml": ""}), "import_damaged"),
    "OpenDocument workbook": (build_archive({"content.xml": ""}), "import_spreadsheet"),
    "Excel 97 workbook": (b"\xd0\xcf\x11\xe0" + bytes(100), "import_spreadsheet"),
    "truncated archive": (build_archive({"a.csv": "title\nSand"})[:40], "import_damaged"),
    "archive of a damaged file": (build_archive({"a.vcf": "BEGIN:VCARD"}), "import_damaged"),
    "archive with a file in a code page": (
        build_archive({"a.csv": "title\nSand", "b.csv": "title\nÖl".encode("cp1252")}),
        "import_not_utf8",
    ),
    "archive with a project name in a code page": (
        build_archive({"Buro.csv": TODOIST_FILE}).replace(b"Buro", "Büro".encode("cp850")),
        "import_name_not_utf8",
    ),
    "archive that expands": (build_archive({"a.csv": "x" * 21 * 1024**2}), "import_too_large"),
    "too many rows": ("title\n" + "Sand\n" * 50_001, "import_too_many_items"),
    "too many cards": (build_card() * 50_001, "import_too_many_items"),
    "too many events": (build_calendar(*[build_event()] * 50_001), "import_too_many_items"),
}


@pytest.mark.parametrize("case", REJECTED_FILES)
def test_an_invalid_file_is_rejected_with_its_cause(case):
    content, expected_code = REJECTED_FILES[case]

    with pytest.raises(ApiError) as error:
        parse_file(content)

    assert error.value.code == expected_code


def test_the_format_comes_from_the_content_and_not_from_the_name():
    assert len(parse_file(build_card("FN:Ida"), file_name="tasks.csv").contacts) == 1


@pytest.mark.parametrize(
    "text",
    [
        build_card("FN;QUOTED-PRINTABLE:J=C3=", "=B6rg"),
        build_calendar(build_event("DTSTART:20270503T100000Z")),
    ],
)
def test_spaces_at_the_ends_of_lines_change_nothing(text):
    clean, padded = parse_file(text), parse_file(text.replace("\r\n", " \r\n"))

    assert (padded.events, padded.contacts) == (clean.events, clean.contacts)


def test_a_card_inside_a_csv_cell_is_text():
    assert len(parse_file(f'title,notes\nCall,"Card:\n{build_card("FN:Ida")}"').tasks) == 1


def test_reads_every_importable_member_of_an_archive():
    batch = parse_file(build_archive({"a.csv": "title\nSand", "more/b.vcf": build_card("FN:Ida")}))

    assert (len(batch.tasks), len(batch.contacts)) == (1, 1)


def test_names_the_members_of_an_archive_that_it_skips():
    members = {"a.csv": "title\nSand", "photo.jpg": "", "other.csv": "x,y\n1,2"}

    batch = parse_file(build_archive(members))

    assert list_warnings(batch) == [("file_skipped", "photo.jpg"), ("file_skipped", "other.csv")]


def test_the_only_text_files_read_from_an_archive_are_those_of_todo_txt():
    batch = parse_file(build_archive({"todo.txt": "Sand", "readme.txt": "Öl".encode("cp1252")}))

    assert (len(batch.tasks), list_warnings(batch)) == (1, [("file_skipped", "readme.txt")])


def test_a_skipped_member_of_an_archive_adds_no_items():
    members = {"a.csv": "title\nSand", "truncated.vcf": build_card("FN:Ida") + "BEGIN:VCARD"}

    assert parse_file(build_archive(members)).contacts == []


def test_a_member_name_without_the_utf8_flag_is_decoded_as_utf8():
    # `zipfile` sets the flag for a non-ASCII name, so the bytes are replaced afterwards.
    archive = build_archive({"B__ro.csv": "TYPE,CONTENT\ntask,Sand"})

    batch = parse_file(archive.replace(b"B__ro", "Büro".encode()))

    assert batch.tasks[0].context_path == ("Büro",)


def test_a_warning_counts_every_item_but_lists_a_bounded_number():
    [warning] = parse_file("title,priority\n" + "Sand,9\n" * 500).warnings.to_list()

    assert (warning.count, len(warning.items)) == (500, 100)
