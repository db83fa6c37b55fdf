"""The headings of a contact CSV. Google's are English; Outlook's follow its language."""

import re

_MAX_NUMBERED_COLUMNS = 12


def _number_columns(name: str) -> dict[str, str]:
    """Returns `phone 1`, `phone 2` and so on. Their qualifiers are in `phone 1 label` and so on."""
    return {f"{name} {number}": "" for number in range(1, _MAX_NUMBERED_COLUMNS + 1)}


# Each of these maps a column to the qualifier of its values.
PHONE_COLUMNS = {
    **_number_columns("phone"),
    "phone": "",
    "mobile phone": "cell",
    "mobile phone 2": "cell",
    "business phone": "work",
    "business phone 2": "work",
    "company main phone": "work",
    "home phone": "home",
    "home phone 2": "home",
    "other phone": "",
}
EMAIL_COLUMNS = {"e-mail": "", **_number_columns("e-mail")}
DETAIL_COLUMNS_BY_LABEL = {
    "Nickname": {"nickname": ""},
    "Position": {"job title": ""},
    "Birthday": {"birthday": ""},
    "Anniversary": {"anniversary": ""},
    "Address": _number_columns("address"),
    "Link": {"web page": "", **_number_columns("website")},
    "Related": _number_columns("relation"),
    "Date": _number_columns("event"),
    "Other": _number_columns("custom field"),
}
DATE_LABELS = {"Birthday", "Anniversary", "Date"}
QUALIFIERS = {"Mobile": "cell", "Home": "home", "Work": "work", "Other": "", "SMTP": ""}
ADDRESS_PARTS = ("street", "city", "state", "postal code", "country")

_NUMBERED_COLUMNS = [
    column
    for name in ("phone", "e-mail", "address", "website", "relation", "event", "custom field")
    for column in _number_columns(name)
]
ALIASES_BY_COLUMN = {
    **{column: f"{column} value, {column} formatted" for column in _NUMBERED_COLUMNS},
    **{f"{column} label": f"{column} type" for column in _NUMBERED_COLUMNS},
    "name": "full name, display name",
    "name prefix": "title, anrede, tratamiento",
    "first name": "given name, vorname, nombre",
    "middle name": "additional name, weitere vornamen, segundo nombre",
    "last name": "family name, surname, nachname, apellidos, apellido",
    "name suffix": "suffix, posnombre, sufijo",
    "nickname": "spitzname, sobrenombre",
    "organization": "organization name, organization 1 name, company, firma, organización, "
    "compañía, empresa",
    "department": "organization department, organization 1 department, abteilung, departamento",
    "job title": "organization title, organization 1 title, position, puesto",
    "birthday": "geburtstag, cumpleaños",
    "anniversary": "jahrestag, aniversario",
    "notes": "notizen, notas",
    "photo": "",
    "labels": "group membership, categories, kategorien, categorías",
    "web page": "webseite, página web",
    "e-mail": "e-mail address, e-mail-adresse, dirección de correo electrónico, correo electrónico",
    "e-mail 2": "e-mail 2 value, e-mail 2 address, e-mail 2 adresse, "
    "dirección de correo electrónico 2",
    "e-mail 3": "e-mail 3 value, e-mail 3 address, e-mail 3 adresse, "
    "dirección de correo electrónico 3, dirección del correo electrónico 3",
    "phone": "primary phone, phone number, haupttelefon, telefon, teléfono principal, teléfono",
    "mobile phone": "mobile, mobiltelefon, teléfono móvil",
    "mobile phone 2": "mobiltelefon 2",
    "business phone": "work phone, telefon geschäftlich, teléfono del trabajo",
    "business phone 2": "telefon geschäftlich 2, teléfono del trabajo 2",
    "company main phone": "telefon firma, número de centralita de la organización",
    "home phone": "telefon privat, teléfono particular, particular",
    "home phone 2": "telefon privat 2, teléfono particular 2, número de teléfono particular 2",
    "other phone": "weiteres telefon, otro teléfono",
    "home address": "",
    "home street": "straße privat, calle del domicilio",
    "home city": "ort privat, ciudad de residencia",
    "home state": "bundesland/kanton privat, region privat, provincia o estado de residencia",
    "home postal code": "postleitzahl privat, código postal del domicilio",
    "home country": "home country/region, land/region privat, país o región del domicilio",
    "work address": "business address",
    "work street": "business street, straße geschäftlich, calle del trabajo",
    "work city": "business city, ort geschäftlich, ciudad de trabajo",
    "work state": "business state, region geschäftlich, provincia o estado de trabajo",
    "work postal code": "business postal code, postleitzahl geschäftlich, "
    "código postal del trabajo",
    "work country": "business country/region, business country, land/region geschäftlich, "
    "país o región del trabajo",
}

ADDRESS_PART_KEYWORD = re.compile(r"address(?P<number>\d+)")
METADATA_KEYWORD = re.compile(
    r"email\d?(type?|displayname|angezeigtername)|(tipo|nombre).*correoelectronico\d?"
    r"|fileas|initials|initialen|iniciales|gender|geschlecht|genero|sexo"
    r"|priority|prioritat|prioridad|private?|privado|sensitivity|vertraulichkeit|confidencialidad"
)
"""The normalized headings of the columns that Outlook fills in for every contact."""
