import pytest

from tests.support.import_files import list_warnings, parse_file

FILES_BY_SOURCE = {
    "Google": "First Name,Middle Name,Last Name,Name Prefix,Organization Name,Labels,"
    "E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value\n"
    "Ida,,Berg,Dr.,Acme,* myContacts,* ,ida@example.com,Mobile,+49 30 1234567",
    "earlier Google": "Name,Given Name,Additional Name,Family Name,Group Membership,"
    "E-mail 1 - Type,E-mail 1 - Value,Phone 1 - Type,Phone 1 - Value,Organization 1 - Name\n"
    "Dr. Ida Berg,Ida,,Berg,* myContacts,* Other,ida@example.com,Mobile,+49 30 1234567,Acme",
    "Outlook": "Title,First Name,Middle Name,Last Name,Company,Mobile Phone,Birthday,"
    "E-mail Address,E-mail Type,E-mail Display Name,Gender,Priority,Private,Sensitivity\n"
    "Dr.,Ida,,Berg,Acme,+49 30 1234567,0/0/00,ida@example.com,SMTP,Ida,Unspecified,Normal,False,"
    "Normal",
    "Outlook in German": "Anrede,Vorname,Weitere Vornamen,Nachname,Firma,Mobiltelefon,Geburtstag,"
    "E-Mail-Adresse,E-Mail-Typ,Geschlecht,Priorität,Privat\n"
    "Dr.,Ida,,Berg,Acme,+49 30 1234567,0.0.00,ida@example.com,SMTP,Keine Angabe,Normal,Aus",
    "Outlook in Spanish": "Tratamiento,Nombre,Segundo nombre,Apellidos,Organización,"
    "Teléfono móvil,Dirección de correo electrónico,Prioridad\n"
    "Dr.,Ida,,Berg,Acme,+49 30 1234567,ida@example.com,Normal",
}


@pytest.mark.parametrize("source", FILES_BY_SOURCE)
def test_reads_a_contact(source):
    batch = parse_file(FILES_BY_SOURCE[source])

    [contact] = batch.contacts
    assert (contact.title, contact.organization) == ("Dr. Ida Berg", "Acme")
    assert (contact.phones, contact.emails) == (["+49 30 1234567"], ["ida@example.com"])
    assert (contact.notes, list_warnings(batch)) == ("Phone (cell): +49 30 1234567", [])


@pytest.mark.parametrize(
    "content",
    [
        "Name;Vorname;Telefon\nBerg;Ida;030 111",
        "Name,Surname,Phone\nIda,Berg,030 111",
        "Full Name,First Name,Phone\nIda Berg,Ida,030 111",
    ],
)
def test_a_name_column_beside_one_part_of_the_name_gives_the_whole_name(content):
    assert parse_file(content).contacts[0].title == "Ida Berg"


def test_a_cell_may_hold_several_values():
    [contact] = parse_file("First Name,Phone 1 - Value\nIda,030 111 ::: 030 222").contacts

    assert contact.phones == ["030 111", "030 222"]


@pytest.mark.parametrize(
    "content",
    [
        "First Name,Middle Name,Home Street,Home City\nIda,,Ring 1,Kiel",
        (
            "First Name,Middle Name,Address 1 - Label,Address 1 - Formatted,Address 1 - City\n"
            'Ida,,Home,"Ring 1\nKiel",Kiel'
        ),
    ],
)
def test_an_address_is_one_line_of_the_notes(content):
    assert parse_file(content).contacts[0].notes == "Address (home): Ring 1, Kiel"


def test_a_contact_without_a_name_is_named_after_its_organization():
    assert parse_file("First Name,Company,Home Phone\n,Acme,030 111").contacts[0].title == "Acme"


def test_a_phone_that_a_spreadsheet_has_rounded_is_reported():
    batch = parse_file("First Name,Phone 1 - Value\nIda,4.93012E+11")

    assert (batch.contacts[0].phones, list_warnings(batch)) == ([], [("invalid_value", "Ida")])


@pytest.mark.parametrize(
    ("heading", "serial_number", "expected_date"),
    [
        ("Birthday", "30741", "1984-02-29"),
        ("Birthday", "18264", "1950-01-01"),
        ("Anniversary", "43831", "2020-01-01"),
    ],
)
def test_a_serial_number_in_a_date_column_is_a_date(heading, serial_number, expected_date):
    batch = parse_file(f"First Name,Middle Name,{heading}\nIda,,{serial_number}")

    assert batch.contacts[0].notes == f"{heading}: {expected_date}"
    assert list_warnings(batch) == [("date_inferred", "Ida")]


@pytest.mark.parametrize("birthday", ["1984", "--02-29", "29.2.1984"])
def test_any_other_birthday_is_unchanged(birthday):
    [contact] = parse_file(f"First Name,Middle Name,Birthday\nIda,,{birthday}").contacts

    assert contact.notes == f"Birthday: {birthday}"


def test_a_task_list_that_names_people_is_not_a_contact_list():
    assert parse_file("Task,Name,Email\nSand,Ida,ida@example.com").tasks[0].title == "Sand"
