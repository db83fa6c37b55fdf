import { presentContactPickerAsync, requestPermissionsAsync } from "expo-contacts/legacy";
import { Platform } from "react-native";

import { pickAddressBookEntry } from "./pick-entry";

function mockPicker(contact: object | undefined, { granted = true } = {}) {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted });
  jest.mocked(presentContactPickerAsync).mockResolvedValue(contact);
}

test("a company without a person's name is named after the company", async () => {
  mockPicker({ company: "Klein & Partner" });

  expect(await pickAddressBookEntry!()).toEqual({
    name: "Klein & Partner",
    organization: "Klein & Partner",
    phones: [],
    emails: [],
  });
});

test("a cancelled picker selects nothing", async () => {
  mockPicker(undefined);

  expect(await pickAddressBookEntry!()).toBeNull();
});

test("only Android needs the contacts permission", async () => {
  mockPicker({ name: "Marta" }, { granted: false });

  const result = await pickAddressBookEntry!().catch((error) => error);

  expect(result).toMatchObject(
    Platform.select({ ios: { name: "Marta" }, android: { permission: "contacts" } }),
  );
});
