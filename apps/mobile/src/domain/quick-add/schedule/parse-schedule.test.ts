import { parseQuickAdd } from "@/domain/quick-add/parse";
import type { ParseOptions } from "@/domain/quick-add/types";
import { buildTables } from "@/test/builders";

/** Parses one line on Tuesday, 12 January 2027, at 14:20 in Berlin. */
function parseTask(text: string, options: Partial<ParseOptions> = {}) {
  const [task] = parseQuickAdd(text, {
    locale: "en-US",
    timeZone: "Europe/Berlin",
    nowMs: Date.parse("2027-01-12T13:20:30Z"),
    ...buildTables(),
    ...options,
  });
  return { title: task?.title, ...task?.fields };
}

test.each([
  ["en-US", "Pay rent today", "Pay rent", "2027-01-12"],
  ["en-US", "Pay rent tomorrow", "Pay rent", "2027-01-13"],
  ["en-US", "Pay rent the day after tomorrow", "Pay rent", "2027-01-14"],
  ["en-US", "Pay rent by Friday", "Pay rent", "2027-01-15"],
  ["en-US", "Pay rent on Tuesday", "Pay rent", "2027-01-12"],
  ["en-US", "Pay rent Jan 12", "Pay rent", "2027-01-12"],
  ["en-US", "Pay rent Jan 5", "Pay rent", "2028-01-05"],
  ["en-US", "Pay rent in 3 days", "Pay rent", "2027-01-15"],
  ["en-US", "Pay rent next month", "Pay rent", "2027-02-12"],
  ["en-US", "Tomorrow, pay rent", "pay rent", "2027-01-13"],
  ["en-US", "Pay rent on 3/4 in cash", "Pay rent in cash", "2027-03-04"],
  ["en-GB", "Pay rent 3/4", "Pay rent", "2027-04-03"],
  ["fr-FR", "Pay rent tomorrow", "Pay rent", "2027-01-13"],
  ["de-DE", "Übermorgen Miete zahlen", "Miete zahlen", "2027-01-14"],
  ["de-DE", "Miete bis Freitag zahlen", "Miete zahlen", "2027-01-15"],
  ["de-DE", "Miete am 12.3. zahlen", "Miete zahlen", "2027-03-12"],
  ["de-DE", "12. März Miete zahlen", "Miete zahlen", "2027-03-12"],
  ["es-ES", "Pagar el alquiler mañana", "Pagar el alquiler", "2027-01-13"],
  ["es-ES", "Pagar el alquiler pasado mañana", "Pagar el alquiler", "2027-01-14"],
  ["es-ES", "Pagar el alquiler la próxima semana", "Pagar el alquiler", "2027-01-19"],
  ["es-ES", "Pagar el alquiler el 12 de marzo", "Pagar el alquiler", "2027-03-12"],
])("in %s, reads the due date of %p", (locale, text, title, dueDate) => {
  expect(parseTask(text, { locale })).toEqual({
    title,
    dueDate,
    scheduledStart: null,
    scheduledEnd: null,
  });
});

test.each([
  ["en-US", "Call Friday 3pm", "Call", "2027-01-15T14:00:00.000Z"],
  ["en-US", "Call tomorrow at 5", "Call", "2027-01-13T16:00:00.000Z"],
  ["en-US", "Call tomorrow 05:00", "Call", "2027-01-13T04:00:00.000Z"],
  ["en-US", "Call tomorrow morning", "Call", "2027-01-13T08:00:00.000Z"],
  ["en-US", "Call tonight", "Call", "2027-01-12T19:00:00.000Z"],
  ["en-US", "Call in 2 hours", "Call", "2027-01-12T15:20:00.000Z"],
  ["en-US", "Call Friday 3pm EST", "Call", "2027-01-15T20:00:00.000Z"],
  ["en-US", "Friday 3pm get milk", "get milk", "2027-01-15T14:00:00.000Z"],
  ["de-DE", "Anrufen am Freitag um 15:30", "Anrufen", "2027-01-15T14:30:00.000Z"],
  ["de-DE", "Morgen früh anrufen", "anrufen", "2027-01-13T08:00:00.000Z"],
  ["es-ES", "Llamar el viernes a las 8 de la tarde", "Llamar", "2027-01-15T19:00:00.000Z"],
  ["es-ES", "Llamar a las 9 de la mañana", "Llamar", "2027-01-13T08:00:00.000Z"],
])("in %s, reads the start of %p", (locale, text, title, scheduledStart) => {
  expect(parseTask(text, { locale })).toMatchObject({ title, scheduledStart });
});

test.each([
  ["en-US", "replace monitor"],
  ["en-US", "paint the 3rd bedroom"],
  ["en-US", "order 3/4 inch pipe"],
  ["en-US", "buy sun cream"],
  ["en-US", "buy 5m cable"],
  ["en-US", "call April"],
  ["en-US", "morning run"],
  ["en-US", 'watch "Next Friday"'],
  ["en-US", "pay on Feb 30 at 3pm"],
  ["en-US", "pay on Friday, Jan 16"],
  ["en-US", "pay every Monday until Jan 15"],
  ["en-US", "clean every monitor"],
  ["en-US", "ping the server every hour"],
  ["en-US", "count every 0 days"],
  ["en-US", "write a second draft"],
  ["en-US", "plan the day"],
  ["en-US", "plan weekend trip"],
  ["en-US", "look at 3 flats"],
  ["en-US", "read pages 10 to 12"],
  ["en-US", "review last week"],
  ["en-US", "send today's notes"],
  ["en-US", "read https://example.com/2027-03-04/today"],
  ["en-US", "retire in 99999999999 years"],
  ["de-DE", "Monitor ersetzen"],
  ["de-DE", "das 3. Zimmer streichen"],
  ["de-DE", "3/4 Zoll Rohr bestellen"],
  ["de-DE", "Version 1.2.3 testen"],
  ["de-DE", "so bald wie möglich anrufen"],
  ["de-DE", "To do Liste schreiben"],
  ["de-DE", "Miete um 3 Prozent erhöhen"],
  ["de-DE", "Guten Morgen sagen"],
  ["es-ES", "cambiar el monitor"],
  ["es-ES", "pintar el 3er dormitorio"],
  ["es-ES", "pedir tubo de 3/4 de pulgada"],
  ["es-ES", "ir al mar"],
  ["es-ES", "llamar a Julio"],
  ["es-ES", "llamar a 3 clientes"],
  ["es-ES", "no llegar tarde"],
  ["es-ES", "correr por la mañana"],
  ["es-ES", "reservar un curso de 3 días"],
])("in %s, leaves %p unchanged and without a date", (locale, text) => {
  expect(parseTask(text, { locale })).toEqual({ title: text });
});

test("keeps the whole title when the date is dismissed", () => {
  const text = "shred receipts dated March 12th";

  expect(parseTask(text, { dismissedPhrases: ["March 12th"] })).toEqual({ title: text });
});

test("takes the last of several dates", () => {
  expect(parseTask("Prepare the Monday meeting tomorrow")).toMatchObject({
    title: "Prepare the Monday meeting",
    dueDate: "2027-01-13",
  });
});

test("gives a time a block of 60 minutes", () => {
  expect(parseTask("Call 3pm").scheduledEnd).toBe("2027-01-12T15:00:00.000Z");
});

test("ends the block where a typed range ends", () => {
  expect(parseTask("Call tomorrow 3-5:30pm").scheduledEnd).toBe("2027-01-13T16:30:00.000Z");
});

test("moves a time that has passed to tomorrow", () => {
  expect(parseTask("Call 9am").scheduledStart).toBe("2027-01-13T08:00:00.000Z");
});

test("puts a time without a date on the default date", () => {
  expect(parseTask("Call 9am", { defaultDate: "2027-01-20" }).scheduledStart).toBe(
    "2027-01-20T08:00:00.000Z",
  );
});

test("counts tomorrow from the date in the user's time zone", () => {
  const options = { timeZone: "America/Los_Angeles", nowMs: Date.parse("2027-01-13T05:00:00Z") };

  expect(parseTask("Call tomorrow", options).dueDate).toBe("2027-01-13");
});

test("keeps the wall-clock time of a date after a clock change", () => {
  const nowMs = Date.parse("2027-03-27T12:00:00Z");

  expect(parseTask("Call tomorrow 3pm", { nowMs }).scheduledStart).toBe("2027-03-28T13:00:00.000Z");
});

test("counts elapsed hours across a clock change", () => {
  const nowMs = Date.parse("2027-03-28T00:00:00Z");

  expect(parseTask("Call in 3 hours", { nowMs }).scheduledStart).toBe("2027-03-28T03:00:00.000Z");
});

test("moves an early hour that has passed to this evening", () => {
  expect(parseTask("Call at 7").scheduledStart).toBe("2027-01-12T18:00:00.000Z");
});

test("moves today's weekday to next week if its time has passed", () => {
  expect(parseTask("Call Tuesday 9am").dueDate).toBe("2027-01-19");
});

test("gives a part of today that has begun no block", () => {
  expect(parseTask("Call this morning")).toMatchObject({
    dueDate: "2027-01-12",
    scheduledStart: null,
  });
});

test("starts a repeat on the default date", () => {
  expect(parseTask("Stretch daily", { defaultDate: "2027-01-20" }).dueDate).toBe("2027-01-20");
});

test("moves the weekday of a repeat whose time is on another date in the user's zone", () => {
  expect(parseTask("Call every Monday 5pm PT").recurrenceRule).toBe("FREQ=WEEKLY;BYDAY=TU");
});

test.each(["this weekend", "by the end of the week"])(
  "on a Sunday, reads %p as today",
  (phrase) => {
    const nowMs = Date.parse("2027-01-17T10:00:00Z");

    expect(parseTask(`Call ${phrase}`, { nowMs }).dueDate).toBe("2027-01-17");
  },
);

test("skips a month that lacks the typed day", () => {
  const nowMs = Date.parse("2027-02-10T10:00:00Z");

  expect(parseTask("Call on the 31st", { nowMs }).dueDate).toBe("2027-03-31");
});

test("a block with a day for each time ends on the second day", () => {
  expect(parseTask("Retreat Friday 6pm to Sunday 2pm")).toMatchObject({
    scheduledStart: "2027-01-15T17:00:00.000Z",
    scheduledEnd: "2027-01-17T13:00:00.000Z",
  });
});
