import pytest

from daybranch.formats.errors import BinaryFileError, UndecodableTextError
from tests.support.import_files import build_card, parse_file


@pytest.mark.parametrize("encoding", ["utf-8", "utf-16-le", "utf-16-be", "utf-32-le", "utf-32-be"])
def test_byte_order_mark_names_the_encoding(encoding):
    [task] = parse_file("\ufefftitle\nКупить чай".encode(encoding)).tasks

    assert task.title == "Купить чай"


@pytest.mark.parametrize(
    ("encoding", "title"),
    [
        ("cp1252", "Comprar pañales"),
        ("cp1250", "Zapłacić rachunek"),
        ("mac-roman", "Grüße senden"),
        ("cp932", "牛乳を買う"),
    ],
)
def test_undeclared_code_page_is_rejected(encoding, title):
    with pytest.raises(UndecodableTextError):
        parse_file(f"title\n{title}".encode(encoding))


def test_stray_nul_is_removed():
    assert parse_file("title\nSa\x00nd").tasks[0].title == "Sand"


def test_utf16_without_a_byte_order_mark_is_rejected():
    with pytest.raises(BinaryFileError):
        parse_file("title\nКупить чай".encode("utf-16-le"))


@pytest.mark.parametrize(
    ("charset", "name"),
    [
        ("Windows-1250", "Łucja Wróbel"),
        ("KOI8-R", "Ирина"),
        ("SHIFT_JIS", "表田"),
        ("ISO-2022-JP", "山田"),
    ],
)
def test_vcard_charset_is_honoured(charset, name):
    card = build_card(f"FN;LANGUAGE=x;CHARSET={charset}:Dr\r\n  {name}", version="2.1")

    assert parse_file(card.encode(charset)).contacts[0].title == f"Dr {name}"


def test_vcard_charset_applies_to_a_quoted_printable_value():
    card = build_card("FN;CHARSET=Windows-1250;ENCODING=QUOTED-PRINTABLE:=A3ucja", version="2.1")

    assert parse_file(card).contacts[0].title == "Łucja"


def test_vcard_saved_again_as_utf8_is_not_read_in_its_former_charset():
    card = build_card("FN;CHARSET=Windows-1252:Jörg", version="2.1")

    assert parse_file(card).contacts[0].title == "Jörg"


@pytest.mark.parametrize(
    "line",
    ["NOTE:Grüße", "NOTE;ENCODING=QUOTED-PRINTABLE:Gr=FC=DFe", "NOTE;CHARSET=unknown:Grüße"],
)
def test_vcard_value_without_a_known_charset_is_rejected(line):
    card = build_card("FN;CHARSET=Windows-1252:Jörg", line, version="2.1")

    with pytest.raises(UndecodableTextError):
        parse_file(card.encode("cp1252"))
