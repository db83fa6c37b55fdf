import { weakMapMemoize } from "reselect";

import { type Contact, listActiveRows, type RowMap } from "@/domain/tables/rows";
import { createTextIndex } from "@/domain/tables/text-index";
import { sortByKey } from "@/lib/sort-by-key";
import { foldText } from "@/lib/text";

/** Sorts by folded name, because each `Intl.Collator` comparison is a native call on Hermes. */
export const listSortedContacts = weakMapMemoize((contacts: RowMap<Contact>): Contact[] =>
  sortByKey(listActiveRows(contacts), (contact) => foldText(contact.name)),
);

/** A phone number also matches without its spaces and punctuation. */
export const listMatchingContacts = createTextIndex<Contact>(
  ({ name, organization, emails, phones, notes }) => {
    const phoneDigits = phones.map((phone) => phone.replace(/[^\d+]/g, ""));
    return [name, organization, ...emails, ...phones, ...phoneDigits, notes].join("\n");
  },
);

/** Returns the contacts whose details contain every word of `query`, sorted by name. */
export function searchContacts(contacts: RowMap<Contact>, query: string): Contact[] {
  const sortedContacts = listSortedContacts(contacts);
  if (query === "") {
    return sortedContacts;
  }
  const matches = new Set(listMatchingContacts(contacts, query));
  return sortedContacts.filter((contact) => matches.has(contact));
}
