import { parseOutline } from "./outline";

function listTexts(text: string) {
  return parseOutline(text).map((line) => line.text);
}

test("strips bullets and checkboxes", () => {
  expect(listTexts("- Tent\n* Stove\n• Map\n- [ ] Rope")).toEqual(["Tent", "Stove", "Map", "Rope"]);
});

test("strips the numbers of a numbered list", () => {
  expect(listTexts("1. Tent\n2) Stove")).toEqual(["Tent", "Stove"]);
});

test("keeps the number that starts a single line", () => {
  expect(listTexts("3. Zimmer streichen")).toEqual(["3. Zimmer streichen"]);
});

test("keeps a hyphen that is part of the first word", () => {
  expect(listTexts("-5 degrees: cover the plants")).toEqual(["-5 degrees: cover the plants"]);
});

test("skips blank lines and empty bullets, with any line ending", () => {
  expect(listTexts("Tent\r\n\r\n  \n- \rStove\n")).toEqual(["Tent", "Stove"]);
});

test("measures indentation with a tab as four spaces", () => {
  const lines = parseOutline("Trip\n  - Pack\n\t- Tent");

  expect(lines.map((line) => line.indentation)).toEqual([0, 2, 4]);
});
