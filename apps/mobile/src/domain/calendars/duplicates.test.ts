import { buildEvent, NOW_MS } from "@/test/builders";

import { omitDuplicateOccurrences, omitDuplicateRows } from "./duplicates";

function buildOccurrence(id: string, subscriptionId: string | null, overrides = {}) {
  const event = buildEvent({ id, subscriptionId });
  return { title: "Review", startMs: 0, endMs: 1, event, ...overrides };
}

const own = buildOccurrence("own", null);
const subscribed = buildOccurrence("subscribed", "work");
const onPhone = buildOccurrence("phone-1", "phone-work");

test("a meeting from a subscription and from the phone is listed once", () => {
  expect(omitDuplicateOccurrences([onPhone, subscribed])).toEqual([subscribed]);
});

test("a task block hides its copy that returns through the user's feed", () => {
  const block = { ...own, event: null };

  expect(omitDuplicateOccurrences([onPhone, block])).toEqual([block]);
});

test("the user's own equal items all stay", () => {
  const otherOwn = buildOccurrence("other", null);

  expect(omitDuplicateOccurrences([subscribed, own, otherOwn])).toEqual([own, otherOwn]);
});

test.each([{ title: "Lunch" }, { endMs: 2 }])("a meeting with %j is another one", (overrides) => {
  const items = [subscribed, { ...onPhone, ...overrides }];

  expect(omitDuplicateOccurrences(items)).toEqual(items);
});

test("a series on the phone is represented by its closest occurrence", () => {
  const events = ["06", "13", "20"].map((day) =>
    buildEvent({
      subscriptionId: "phone-work",
      seriesId: "1",
      start: `2027-01-${day}T09:00:00.000Z`,
    }),
  );

  expect(omitDuplicateRows(events, NOW_MS)).toEqual([events[1]]);
});

test("two series of one calendar with the same title both stay", () => {
  const events = ["ended", "current"].map((seriesId) =>
    buildEvent({ subscriptionId: "work", seriesId, recurrenceRule: "FREQ=WEEKLY" }),
  );

  expect(omitDuplicateRows(events, NOW_MS)).toEqual(events);
});

test("a subscription's series hides its occurrences on the phone", () => {
  const series = buildEvent({
    subscriptionId: "work",
    seriesId: "1",
    recurrenceRule: "FREQ=DAILY",
  });
  const occurrence = { ...onPhone.event, seriesId: "phone-1", start: "2027-03-01T09:00:00.000Z" };

  expect(omitDuplicateRows([occurrence, series], NOW_MS)).toEqual([series]);
});

test("an imported event hides its row in a subscription", () => {
  expect(omitDuplicateRows([subscribed.event, own.event], NOW_MS)).toEqual([own.event]);
});

test("the user's own series does not hide an outside one with another start", () => {
  const events = [
    { ...own.event, seriesId: "1" },
    { ...subscribed.event, seriesId: "2", start: "2027-03-01T09:00:00.000Z" },
  ];

  expect(omitDuplicateRows(events, NOW_MS)).toEqual(events);
});
