import { presentContactPickerAsync, requestPermissionsAsync } from "expo-contacts/legacy";
import { Platform } from "react-native";

import { PermissionDeniedError } from "@/platform/permission-error";

import type { AddressBookPicker } from "./types";

/** Uses the legacy picker, because on iOS it returns the details without any permission. */
export const pickAddressBookEntry: AddressBookPicker | null = async () => {
  // Android's picker returns only an id, which the library then looks up.
  if (Platform.OS === "android" && !(await requestPermissionsAsync()).granted) {
    throw new PermissionDeniedError("contacts");
  }
  const contact = await presentContactPickerAsync();
  if (!contact) {
    return null;
  }
  // Both systems omit an empty field, whatever the library's types say.
  const { name, company = "", phoneNumbers = [], emails = [] } = contact;
  return {
    name: name || company,
    organization: company,
    phones: phoneNumbers.flatMap(({ number }) => number ?? []),
    emails: emails.flatMap(({ email }) => email ?? []),
  };
};
