import { wrapWords } from "./wrap-words";

test.each([
  ["joins words that fit one line", "Go to a show", ["Go to", "a show"]],
  ["keeps a long word whole", "The proposal", ["The", "proposal"]],
  ["breaks after a hyphen", "Stand-up", ["Stand-", "up"]],
])("%s", (_name, text, expected) => {
  expect(wrapWords(text, 6)).toEqual(expected);
});
