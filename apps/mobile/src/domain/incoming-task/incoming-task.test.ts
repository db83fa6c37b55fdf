import { MAX_NOTES_LENGTH } from "@/domain/tables/field-limits";

import { buildNotes, parseSharedContent } from "./incoming-task";

const LINK = "https://www.example.com/trains?to=lyon";

test.each([
  [["Night trains", LINK], { title: "Night trains", note: "", link: LINK }],
  [[`Book ${LINK} soon`], { title: "Book soon", note: "", link: LINK }],
  [[LINK, LINK], { title: "example.com", note: "", link: LINK }],
  [["Renew example.com"], { title: "Renew example.com", note: "", link: "" }],
  [["Groceries\r\nMilk\r\nEggs"], { title: "Groceries", note: "Milk\nEggs", link: "" }],
])("reads the shared texts %j", (texts, expected) => {
  expect(parseSharedContent(texts, [])).toEqual(expected);
});

test("names a task after its first file", () => {
  expect(parseSharedContent([], ["Offer v1.2.pdf", "Map.png"]).title).toBe("Offer v1.2");
});

test("a paragraph that is too long for a title stays whole in the note", () => {
  const paragraph = "🌲".repeat(150);

  expect(parseSharedContent([paragraph], [])).toMatchObject({
    title: `${"🌲".repeat(49)}…`,
    note: paragraph,
  });
});

test("notes over the limit keep their link", () => {
  const notes = buildNotes({ title: "Read", note: "a".repeat(MAX_NOTES_LENGTH), link: LINK });

  expect(notes).toHaveLength(MAX_NOTES_LENGTH);
  expect(notes.endsWith(`…\n\n${LINK}`)).toBe(true);
});
