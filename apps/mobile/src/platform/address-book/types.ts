export type AddressBookEntry = {
  name: string;
  organization: string;
  phones: string[];
  emails: string[];
};

/** Opens the system's contact picker. Resolves to null if the user cancels. */
export type AddressBookPicker = () => Promise<AddressBookEntry | null>;
