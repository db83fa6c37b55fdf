import { buildEvent, buildSubscription, buildTables } from "@/test/builders";

import { mergeOutsideCalendars, NO_PHONE_ROWS } from "./outside-events";

function buildSubscribedTables(settings = {}) {
  const subscription = buildSubscription(settings);
  return buildTables({
    calendarSubscriptions: [subscription],
    events: [
      buildEvent({ id: "own" }),
      buildEvent({ id: "outside", subscriptionId: subscription.id }),
    ],
  });
}

function mergeEvents(tables, events = tables.events) {
  return mergeOutsideCalendars({ ...tables, events }, NO_PHONE_ROWS).events;
}

test("the events of a hidden calendar are omitted", () => {
  const events = mergeEvents(buildSubscribedTables({ isHidden: true }));

  expect(events.values()).toMatchObject([{ id: "own" }]);
});

test("an outside event keeps its calendar's context after it changes", () => {
  const tables = buildSubscribedTables({ contextId: "work" });
  mergeEvents(tables);
  const renamedEvent = { ...tables.events.get("outside"), title: "Renamed" };

  const events = mergeEvents(tables, tables.events.withRows([renamedEvent]));

  expect(events.get("outside")).toMatchObject({ title: "Renamed", contextId: "work" });
});

test("an edit to an own event changes only that row", () => {
  const tables = buildSubscribedTables({ contextId: "work" });
  const previousEvents = mergeEvents(tables);
  const renamedEvent = buildEvent({ id: "own", title: "Renamed" });

  const events = mergeEvents(tables, tables.events.withRows([renamedEvent]));

  expect(events.listChanges(previousEvents)).toMatchObject([{ row: renamedEvent }]);
});

test("a removed outside event disappears", () => {
  const tables = buildSubscribedTables({ contextId: "work" });
  mergeEvents(tables);

  expect(mergeEvents(tables, tables.events.withRows([], ["outside"])).has("outside")).toBe(false);
});
