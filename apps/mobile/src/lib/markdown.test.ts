import { hasFormatting, parseMarkdown, stripMarkdown } from "./markdown";

function listRuns(text: string) {
  return parseMarkdown(text).flatMap((block) => block.runs);
}

function getVisibleText(text: string) {
  return listRuns(text)
    .map((run) => run.text)
    .join("");
}

test("nests inline styles", () => {
  expect(listRuns("**one _two_**")).toEqual([
    { text: "one ", strong: true },
    { text: "two", strong: true, em: true },
  ]);
});

test("gives each list item its marker and depth", () => {
  expect(parseMarkdown("- Pack\n  - [x] Tent\n  - [ ] Stove")).toMatchObject([
    { marker: "bullet", listDepth: 1, runs: [{ text: "Pack" }] },
    { marker: "checked", listDepth: 2, runs: [{ text: "Tent" }] },
    { marker: "unchecked", listDepth: 2, runs: [{ text: "Stove" }] },
  ]);
});

test("keeps the typed numbers of a list", () => {
  expect(parseMarkdown("15. Januar\n20. März").map(({ marker }) => marker)).toEqual([15, 20]);
});

test.each([
  ["[brief](https://example.com/a)", "brief", "https://example.com/a"],
  ["example.com/a_b_c", "example.com/a_b_c", "https://example.com/a_b_c"],
  ["ana@example.com", "ana@example.com", "mailto:ana@example.com"],
])("links %s", (source, text, href) => {
  expect(listRuns(source)).toEqual([{ text, href }]);
});

test.each(["javascript:alert(1)", "file:///notes", "daybranch://timer"])(
  "does not link to %s",
  (href) => {
    expect(listRuns(`[open](${href})`).filter((run) => run.href)).toEqual([]);
  },
);

test.each([
  "<b>Tom & Jerry</b>",
  "first line\nsecond line",
  "5~10 or 20~30",
  "60*40*30 cm",
  ">50% of the budget",
  "[example.com](https://example.org)",
  "[https://bank.example](https://other.example)",
  "![chart](https://example.com/chart.png)",
])("shows %j as typed", (text) => {
  expect(getVisibleText(text)).toBe(text);
});

test.each([">", "- ", "1. ", "*a "])("shows thousands of %j as typed", (marker) => {
  expect(getVisibleText(marker.repeat(5000))).toBe(marker.repeat(5000));
});

test.each([
  ["one\n\ntwo", false],
  ["- one", true],
  ["see example.com", true],
])("%j has formatting: %s", (text, expected) => {
  expect(hasFormatting(text)).toBe(expected);
});

test("stripMarkdown keeps the number that starts a line, which can be a date", () => {
  expect(stripMarkdown("15. Januar passt")).toBe("15. Januar passt");
});

test("stripMarkdown keeps only the words", () => {
  expect(stripMarkdown("At **16 px**:\n\n- [the brief](https://example.com)")).toBe(
    "At 16 px:\nthe brief",
  );
});
