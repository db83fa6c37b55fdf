import { sortBy } from "es-toolkit";
import { weakMapMemoize } from "reselect";

import { type Contact, listActiveRows, type RowMap } from "@/domain/rows";
import { foldText } from "@/lib/text";

/** Sorts by folded name, because each `Intl.Collator` comparison is a native call on Hermes. */
export const listSortedContacts = weakMapMemoize((contacts: RowMap<Contact>): Contact[] => {
  const entries = listActiveRows(contacts).map((contact) => ({
    contact,
    sortKey: foldText(contact.name),
  }));
  return sortBy(entries, ["sortKey"]).map(({ contact }) => contact);
});
