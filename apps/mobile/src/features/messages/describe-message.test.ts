import { createTranslator } from "@/i18n/translator";
import { buildMessage } from "@/test/builders";

import { getHeadline } from "./describe-message";

test.each([
  ["en", "Jonas Berg assigned you Budget"],
  ["de", "Jonas Berg hat dir „Budget“ zugewiesen"],
  ["es", "Jonas Berg te asignó «Budget»"],
])("words a message in the reader's language: %s", (locale, expectedHeadline) => {
  const message = buildMessage({ kind: "task_assigned", subject: "Budget" });

  expect(getHeadline(message, createTranslator(locale))).toBe(expectedHeadline);
});

test("shortens a long title and keeps the verb that follows it", () => {
  const message = buildMessage({ kind: "task_done", subject: "x".repeat(200) });

  expect(getHeadline(message, createTranslator("de"))).toMatch(/„x{60}…“ erledigt$/);
});

test("keeps a title that looks like a placeholder", () => {
  const message = buildMessage({ kind: "task_done", subject: "%{actor}" });

  expect(getHeadline(message, createTranslator("en"))).toBe("Jonas Berg completed %{actor}");
});
