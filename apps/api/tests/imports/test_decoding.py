import pytest

from daybranch.imports.errors import UndecodableFileError
from tests.imports.files import list_warnings, parse_file


@pytest.mark.parametrize("title", ["Ñ Ñ Ñ", "32 ℃, 94 ㎡", "Купить чай", "✅ Todo"])
def test_short_utf8_text_is_not_decoded_with_a_code_page(title):
    assert parse_file(f"{title} 2027\ntitle\n{title}").tasks[0].title == title


@pytest.mark.parametrize(
    ("locale", "encoding", "title"),
    [
        ("es-ES", "cp1252", "Comprar pañales"),
        ("pl-PL", "cp1250", "Zapłacić rachunek"),
        ("ru-RU", "cp1251", "Купить чай"),
        ("ja-JP", "cp932", "牛乳を買う"),
    ],
)
def test_decodes_the_windows_code_page_of_the_language_of_the_user(locale, encoding, title):
    assert parse_file(f"title\n{title}".encode(encoding), locale=locale).tasks[0].title == title


def test_warns_that_a_code_page_was_assumed():
    batch = parse_file("title\nGrüße".encode("cp1252"), file_name="list.csv")

    assert list_warnings(batch) == [("encoding_assumed", "list.csv")]


def test_text_in_the_code_page_of_another_script_is_refused():
    with pytest.raises(UndecodableFileError):
        parse_file("title\nКупить чай\nПозвонить маме\nОплатить счёт".encode("cp1251"))
