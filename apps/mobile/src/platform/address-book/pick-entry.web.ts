import type { AddressBookEntry, AddressBookPicker } from "./types";

type ContactProperty = "name" | "tel" | "email";

/** The Contact Picker API, which TypeScript's DOM types omit. */
type ContactsManager = {
  select: (properties: ContactProperty[]) => Promise<Record<ContactProperty, string[]>[]>;
};

async function pickEntry(manager: ContactsManager): Promise<AddressBookEntry | null> {
  const [contact] = await manager.select(["name", "tel", "email"]);
  if (!contact) {
    return null;
  }
  return {
    name: contact.name[0] ?? "",
    organization: "",
    phones: contact.tel,
    emails: contact.email,
  };
}

const { contacts } = navigator as Navigator & { contacts?: ContactsManager };

/** Null in a browser without a contact picker. */
export const pickAddressBookEntry: AddressBookPicker | null = contacts
  ? (): Promise<AddressBookEntry | null> => pickEntry(contacts)
  : null;
