import pytest

from daybranch.formats.errors import MalformedFileError
from tests.support.import_files import build_card, list_warnings, parse_file


def test_reads_the_fields_of_a_contact():
    [contact] = parse_file(
        build_card(
            "FN:Ida Berg, PhD",
            "TEL;VALUE=uri:tel:+46-8-555",
            "item1.EMAIL;TYPE=INTERNET:ida@example.com",
            "ORG:Nordlys;Sales",
            "NOTE:Line 1\\nLine 2",
            version="4.0",
        )
    ).contacts

    assert (contact.title, contact.organization) == ("Ida Berg, PhD", "Nordlys, Sales")
    assert (contact.phones, contact.emails) == (["+46-8-555"], ["ida@example.com"])
    assert contact.notes == "Line 1\nLine 2"


@pytest.mark.parametrize(
    "line",
    [
        "FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:J=C3=\r\n=B6rg",
        "FN;CHARSET=Windows-1252;QUOTED-PRINTABLE:J=F6rg",
        "fn;encoding=quoted-printable:J=C3=B6rg",
    ],
)
def test_decodes_quoted_printable_text(line):
    assert parse_file(build_card(line, version="2.1")).contacts[0].title == "Jörg"


def test_unfolds_lines_that_end_in_two_carriage_returns():
    card = build_card("FN:Ida", "  Berg").replace("\r\n", "\r\r\n")

    assert parse_file(card).contacts[0].title == "Ida Berg"


@pytest.mark.parametrize(
    ("line", "expected_name"),
    [
        ("N:Berg;Ida;;Dr.;", "Dr. Ida Berg"),
        ("ORG:Nordlys", "Nordlys"),
        ("EMAIL:ida@example.com", "ida@example.com"),
        ("TEL:555", "555"),
    ],
)
def test_a_card_without_a_formatted_name_is_named_after_another_field(line, expected_name):
    assert parse_file(build_card("FN:", line)).contacts[0].title == expected_name


@pytest.mark.parametrize(
    ("line", "expected_notes"),
    [
        ("BDAY:19840229", "Birthday: 1984-02-29"),
        ("ADR;TYPE=HOME:;;Kaj 1;Visby;;621;", "Address (home): Kaj 1, Visby, 621"),
        ("URL:https\\://example.com", "Link: https://example.com"),
        ("TEL;WORK;VOICE:555", "Phone (work): 555"),
        ("a.X-ABRELATEDNAMES:Bo\r\na.X-ABLabel:_$!<Spouse>!$_", "Related (Spouse): Bo"),
        ("X-SHOE-SIZE:38", "Shoe size: 38"),
    ],
)
def test_a_detail_without_a_field_is_added_to_the_notes(line, expected_notes):
    assert parse_file(build_card("FN:Ida", line)).contacts[0].notes == expected_notes


def test_an_invalid_email_is_reported_and_kept_in_the_notes():
    batch = parse_file(build_card("FN:Ida", "EMAIL:ask Bo"))

    assert (batch.contacts[0].emails, batch.contacts[0].notes) == ([], "E-mail: ask Bo")
    assert list_warnings(batch) == [("invalid_value", "Ida")]


def test_a_photo_is_skipped_and_reported():
    batch = parse_file(build_card("FN:Ida", "PHOTO;ENCODING=b;TYPE=JPEG:AAAA"))

    assert batch.contacts[0].notes == ""
    assert list_warnings(batch) == [("attachment_skipped", "Ida")]


def test_an_undecodable_line_is_reported_and_the_rest_of_the_card_is_kept():
    batch = parse_file(build_card("FN:Ida", "ORG;CHARSET=UTF-8;QUOTED-PRINTABLE:=C3=28", "TEL:555"))

    assert batch.contacts[0].phones == ["555"]
    assert list_warnings(batch) == [("line_unreadable", "Ida")]


def test_phones_beyond_the_limit_are_added_to_the_notes():
    [contact] = parse_file(build_card("FN:Ida", *(f"TEL:{index}" for index in range(52)))).contacts

    assert (len(contact.phones), contact.notes) == (50, "Phone: 50, 51")


def test_a_truncated_card_is_rejected():
    with pytest.raises(MalformedFileError):
        parse_file(build_card("FN:Ida").removesuffix("END:VCARD\r\n"))


def test_a_group_is_reported_instead_of_becoming_a_contact():
    batch = parse_file(build_card("FN:Friends", "X-ADDRESSBOOKSERVER-KIND:group"))

    assert (batch.contacts, list_warnings(batch)) == ([], [("item_unsupported", "Friends")])
