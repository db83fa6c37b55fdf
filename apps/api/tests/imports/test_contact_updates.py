"""Imports contacts that the account already has."""

import pytest

from tests.support.import_files import build_card
from tests.support.imports import import_file, pull_live_rows

PHONE = "+49 30 1234567"
OTHER_PHONE = "+49 171 7654321"
CARD = build_card("FN:Ida Berg", f"TEL:{PHONE}")
CARD_WITH_BOTH_PHONES = build_card("FN:Ida Berg", f"TEL:{PHONE}", f"TEL:{OTHER_PHONE}")


async def pull_phones(account):
    return [contact["phones"] for contact in await pull_live_rows(account, "contacts")]


async def test_a_contact_with_one_more_phone_is_updated(account):
    await import_file(account, CARD)

    result = await import_file(account, CARD_WITH_BOTH_PHONES)

    assert result["updatedCounts"]["contacts"] == 1
    assert await pull_phones(account) == [[PHONE, OTHER_PHONE]]


async def test_a_contact_with_a_uid_takes_its_changed_values(account):
    await import_file(account, build_card("UID:1", "FN:Ida Berg", f"TEL:{PHONE}"))

    await import_file(account, build_card("UID:1", "FN:Ida Holm", f"TEL:{OTHER_PHONE}"))

    [contact] = await pull_live_rows(account, "contacts")
    assert (contact["name"], contact["phones"]) == ("Ida Holm", [OTHER_PHONE])


@pytest.mark.parametrize(
    "fields", [{"phones": ["030 / 123 45 67"]}, {"emails": ["IDA@example.com"]}]
)
async def test_a_contact_is_merged_into_one_that_the_user_has_created(account, fields):
    await account.create("contacts", name="ida berg", notes="Met in Kiel", **fields)

    await import_file(account, f"Name,Phone,E-mail,Notes\nIda Berg,{PHONE},ida@example.com,Sails")

    [contact] = await pull_live_rows(account, "contacts")
    assert (len(contact["phones"]), len(contact["emails"])) == (1, 1)
    assert (contact["name"], contact["notes"]) == ("ida berg", "Met in Kiel\nSails")


@pytest.mark.parametrize(("name", "phone"), [("Ida Berg", OTHER_PHONE), ("Ole Berg", PHONE)])
async def test_the_same_name_or_the_same_phone_alone_is_another_contact(account, name, phone):
    await account.create("contacts", name=name, phones=[phone])

    assert (await import_file(account, CARD))["counts"]["contacts"] == 1


async def test_a_merged_contact_keeps_the_edits_made_after_the_merge(account):
    contact_id = await account.create("contacts", name="Ida Berg", phones=[PHONE])
    await import_file(account, CARD_WITH_BOTH_PHONES)
    await account.update("contacts", contact_id, name="Ida", phones=[PHONE])

    await import_file(account, CARD_WITH_BOTH_PHONES)

    assert await pull_phones(account) == [[PHONE]]


async def test_two_cards_of_one_person_stay_one_contact_when_imported_again(account):
    await import_file(account, CARD + CARD_WITH_BOTH_PHONES)

    result = await import_file(account, CARD + CARD_WITH_BOTH_PHONES)

    assert result["duplicateCount"] == 2
    assert await pull_phones(account) == [[PHONE, OTHER_PHONE]]
