import { sortBy } from "es-toolkit";
import { weakMapMemoize } from "reselect";

import { foldText } from "@/lib/text";

import { type Contact, listActiveRows, type RowMap } from "../rows";

/** Sorts by folded name, because each `Intl.Collator` comparison is a native call on Hermes. */
export const listSortedContacts = weakMapMemoize((contacts: RowMap<Contact>): Contact[] => {
  const entries = listActiveRows(contacts).map((contact) => ({
    contact,
    sortKey: foldText(contact.name),
  }));
  return sortBy(entries, ["sortKey"]).map(({ contact }) => contact);
});
