import { groupBy } from "es-toolkit";

import type { Contact, RowMap } from "@/domain/tables/rows";
import { foldText } from "@/lib/text";

import { searchContacts } from "./contact-list";

type ContactSection = { key: string; data: Contact[] };

const OTHER_SECTION_KEY = "#";

/** Groups the contacts that match `query` by initial. Digits and punctuation share one section. */
export function getContactSections(contacts: RowMap<Contact>, query: string): ContactSection[] {
  const matches = searchContacts(contacts, query);
  return Object.entries(groupBy(matches, getSectionKey)).map(([key, data]) => ({ key, data }));
}

function getSectionKey({ name: [firstCharacter = ""] }: Contact): string {
  const [initial = ""] = foldText(firstCharacter).toUpperCase();
  return /[A-Z]|[^ -~]/.test(initial) ? initial : OTHER_SECTION_KEY;
}
