import { weakMapMemoize } from "reselect";

import { type Contact, listActiveRows, type RowMap } from "@/domain/rows";
import { foldText } from "@/lib/text";

function compareSortKeys(first: { sortKey: string }, second: { sortKey: string }): number {
  if (first.sortKey === second.sortKey) {
    return 0;
  }
  return first.sortKey < second.sortKey ? -1 : 1;
}

/** Sorts by folded name, because each `Intl.Collator` comparison is a native call on Hermes. */
export const listSortedContacts = weakMapMemoize((contacts: RowMap<Contact>): Contact[] => {
  const entries = listActiveRows(contacts).map((contact) => ({
    contact,
    sortKey: foldText(contact.name),
  }));
  return entries.sort(compareSortKeys).map(({ contact }) => contact);
});
