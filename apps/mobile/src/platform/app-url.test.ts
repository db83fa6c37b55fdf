import { resolveAppUrl } from "./app-url";

test.each([
  ["daybranch://expo-sharing", "/share"],
  ["daybranch://add?title=Milk%20%26%20eggs%20%23Home", "/add?title=Milk%20%26%20eggs%20%23Home"],
  ["daybranch://", "/"],
  ["https://daybranch.example.com/team", "https://daybranch.example.com/team"],
])("resolves %s", (url, expected) => {
  expect(resolveAppUrl(url)).toBe(expected);
});
