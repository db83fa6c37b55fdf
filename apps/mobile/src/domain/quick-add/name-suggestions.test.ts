import { buildContact, buildContext, buildTables } from "@/test/builders";

import { acceptSuggestion, EMPTY_DRAFT } from "./draft";
import { listNameSuggestions } from "./name-suggestions";

const options = {
  ...buildTables({
    contexts: [
      buildContext({ id: "acme", name: "Acme" }),
      buildContext({ name: "Website", parentId: "acme" }),
      buildContext({ name: "Website" }),
    ],
    contacts: [buildContact({ name: "Marta Klein" }), buildContact({ name: "Marta Ruiz" })],
  }),
  teammates: [{ userId: "jonas", name: "Jonas Weber", email: "jonas@example.com" }],
};

function acceptFirstSuggestion(text: string) {
  return acceptSuggestion({ ...EMPTY_DRAFT, text }, listNameSuggestions(text, options)[0]!, "en");
}

test.each([
  ["Ask @", ["assign Jonas Weber", "complete Marta Klein", "complete Marta Ruiz"]],
  ["Ask @ru", ["complete Marta Ruiz", "create ru"]],
  ["Ask @Marta K", ["complete Marta Klein"]],
  ["Ask @Marta today", ["complete Marta Klein", "complete Marta Ruiz", "create Marta"]],
  ["Review @Jonas today", ["assign Jonas Weber", "create Jonas"]],
  ["Mow #Garden, then rest", ["create Garden"]],
  ["Ask @Marta Klein ", []],
  ["Bill #Acme", []],
  ["Fix #412", []],
  ["Call @3pm", []],
])("for %p, suggests %j", (text, expectedSuggestions) => {
  const suggestions = listNameSuggestions(text, options);

  expect(suggestions.map(({ action, name }) => `${action} ${name}`)).toEqual(expectedSuggestions);
});

test("tells contexts of the same name apart by their parent", () => {
  expect(listNameSuggestions("Fix #Website", options)).toMatchObject([
    { parentName: "Acme" },
    { parentName: undefined },
  ]);
});

test("completes a name in the middle of the text", () => {
  expect(acceptFirstSuggestion("Ask @ru about it").text).toBe("Ask @Marta Ruiz about it");
});

test("takes a picked teammate out of the text", () => {
  expect(acceptFirstSuggestion("Review the brief @jo")).toMatchObject({
    text: "Review the brief ",
    pickedFields: { assigneeId: "jonas" },
  });
});

test("keeps the name of a picked teammate after a preposition", () => {
  expect(acceptFirstSuggestion("Slides for @jo").text).toBe("Slides for Jonas Weber ");
});
