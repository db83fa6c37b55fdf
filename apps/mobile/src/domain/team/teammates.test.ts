import { getTeammateLabel } from "./teammates";

test.each([
  ["Lina Roth", "Jonas"],
  ["Jonas Weber", "Jonas Berg"],
  ["Jonas Berg", "berg@example.com"],
])("beside %s, Jonas Berg is labelled %s", (otherName, expectedLabel) => {
  const teammate = { userId: "user-2", name: "Jonas Berg", email: "berg@example.com" };
  const other = { userId: "user-3", name: otherName, email: "other@example.com" };

  expect(getTeammateLabel(teammate, [teammate, other])).toBe(expectedLabel);
});
