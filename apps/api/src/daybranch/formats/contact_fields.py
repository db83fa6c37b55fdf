from daybranch.formats.batch import ImportBatch, build_key
from daybranch.formats.items import ParsedContact


def build_contact(
    batch: ImportBatch, *, name: str, organization: str, phones: list[str], emails: list[str]
) -> ParsedContact:
    """Titles a contact without `name` after its next value, and reports invalid `emails`."""
    titles = filter(None, (name, organization, *emails, *phones))
    title = next(titles, batch.translate_label("Untitled"))
    contact = ParsedContact(
        key=build_key("vcard", title, *sorted(phones), *sorted(emails)),
        title=title,
        phones=phones,
        emails=[email for email in emails if "@" in email],
        organization=organization or None,
    )
    for email in emails:
        if "@" not in email:
            batch.report_invalid_value(contact, "E-mail", email)
    return contact
