import { findExcerpt, splitByMatches } from "./highlight";

test.each([
  ["Draft the proposal", "PRO draft", "[Draft] the [pro]posal"],
  ["Große Straße 5", "strasse", "Große [Straße] 5"],
  ["Cafe\u0301 bill", "cafe", "[Cafe\u0301] bill"],
  ["🎂 cake, more cake", "cake", "🎂 [cake], more [cake]"],
  ["Weekly review", "e", "W[e]ekly review"],
])("marks the matches in %s for %s", (text, query, expected) => {
  const spans = splitByMatches(text, query);

  expect(spans.map((span) => (span.isMatch ? `[${span.text}]` : span.text)).join("")).toBe(
    expected,
  );
});

test("starts an excerpt a few words before the match", () => {
  expect(findExcerpt("one two three four five\nsix budget seven", "budget")).toBe(
    "… three four five six budget seven",
  );
});

test("gives no excerpt for a text without a match", () => {
  expect(findExcerpt("Nothing here", "budget")).toBeUndefined();
});
