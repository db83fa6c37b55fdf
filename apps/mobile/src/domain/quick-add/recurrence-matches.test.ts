import { getSpanText } from "@/lib/text-span";

import { findRecurrenceMatches } from "./recurrence-matches";

test.each([
  ["en", "Stretch every day", "every day", "FREQ=DAILY"],
  ["en", "Stretch daily at 9am", "daily", "FREQ=DAILY"],
  ["en", "Every other week mow the lawn", "Every other week", "INTERVAL=2;FREQ=WEEKLY"],
  ["en", "Stand-up every weekday", "every weekday", "FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR"],
  ["en", "Run every Mon, Wed and Fri 7am", "every Mon, Wed and Fri", "FREQ=WEEKLY;BYDAY=MO,WE,FR"],
  ["en", "Run every Monday and stretch", "every Monday", "FREQ=WEEKLY;BYDAY=MO"],
  ["en", "Check every week on the roof", "every week", "FREQ=WEEKLY"],
  ["en", "Rent every month on the 15th", "every month on the 15th", "FREQ=MONTHLY;BYMONTHDAY=15"],
  ["en", "Rent every month on the 45th", "every month", "FREQ=MONTHLY"],
  [
    "en",
    "Demo monthly on the last Friday",
    "monthly on the last Friday",
    "FREQ=MONTHLY;BYDAY=-1FR",
  ],
  ["de", "Täglich Blumen gießen", "Täglich", "FREQ=DAILY"],
  ["de", "Alle 3 Wochen putzen", "Alle 3 Wochen", "INTERVAL=3;FREQ=WEEKLY"],
  ["de", "Sport jeden Montag und Freitag", "jeden Montag und Freitag", "FREQ=WEEKLY;BYDAY=MO,FR"],
  ["de", "Miete jeden Monat am 15. zahlen", "jeden Monat am 15.", "FREQ=MONTHLY;BYMONTHDAY=15"],
  ["es", "Regar todos los días", "todos los días", "FREQ=DAILY"],
  ["es", "Correr cada miércoles a las 8", "cada miércoles", "FREQ=WEEKLY;BYDAY=WE"],
  ["es", "Alquiler cada mes el 15", "cada mes el 15", "FREQ=MONTHLY;BYMONTHDAY=15"],
])("in %s, reads the repeat of %p", (locale, text, phrase, recurrenceRule) => {
  const matches = findRecurrenceMatches(text, locale);

  expect(matches.map((match) => [getSpanText(text, match), match.fields])).toEqual([
    [phrase, { recurrenceRule }],
  ]);
});

test.each([
  ["en", "write the weekly report"],
  ["en", "clean every monitor"],
  ["en", "ping the server every hour"],
  ["en", "count every 0 days"],
  ["de", "alle 3 Fenster putzen"],
  ["de", "wöchentlichen Bericht schreiben"],
  ["es", "revisar cada mesa"],
  ["es", "escribir el diario"],
])("in %s, finds no repeat in %p", (locale, text) => {
  expect(findRecurrenceMatches(text, locale)).toEqual([]);
});
