import { flattenObject, mapValues } from "es-toolkit";

import { messagesByArea } from "./messages";
import { createTranslator } from "./translator";

test("selects the plural form by count", () => {
  const translate = createTranslator("en");

  expect(translate("sync.rejectedCount", { count: 1 })).toBe("1 change wasn't saved");
  expect(translate("sync.rejectedCount", { count: 2 })).toBe("2 changes weren't saved");
});

test("uses the language of a regional locale", () => {
  expect(createTranslator("de-AT")("common.cancel")).toBe("Abbrechen");
});

test("falls back to English for an unsupported language", () => {
  expect(createTranslator("ja-JP")("common.cancel")).toBe("Cancel");
});

test.each(["$&", "$1 $$", "%{count}", "{{count}}", "_#$#_"])(
  "keeps the user text %s literal",
  (name) => {
    expect(createTranslator("en")("contexts.rowLabel", { name, count: 2 })).toBe(
      `${name}, 2 open tasks`,
    );
  },
);

function getPlaceholdersByKey(language: "en" | "de" | "es") {
  const messages = flattenObject(mapValues(messagesByArea, (area) => area[language]));
  return mapValues(messages, (message) => new Set(String(message).match(/%\{\w+\}/g)));
}

test.each(["de", "es"] as const)(
  "every %s message has the placeholders of the English one",
  (language) => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey("en"));
  },
);
