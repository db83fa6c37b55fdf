import { createNameMatcher } from "./text";

test.each([
  ["αθηνα", "Αθήνα"],
  ["ΚΩΣ", "Κώστας"],
  ["елка", "Ёлка"],
  ["ha noi", "Hà Nội"],
  ["strasse", "Straße"],
])("%s matches %s", (query, name) => {
  expect(createNameMatcher(query)(name)).toBe(true);
});
