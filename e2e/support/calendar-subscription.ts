import { once } from "node:events";
import { createServer } from "node:http";

import type { ApiUser } from "./api-user";
import { NOON_ZONE } from "./time-zone";

const CALENDAR_LINES = [
  "BEGIN:VCALENDAR",
  "VERSION:2.0",
  "BEGIN:VEVENT",
  "UID:design-review",
  `DTSTART:${NOON_ZONE.getInstant(13).replace(/[-:]|\.000/g, "")}`,
  "DURATION:PT1H",
  "SUMMARY:Design review",
  "LOCATION:Room 4",
  "END:VEVENT",
  "END:VCALENDAR",
];

/** Subscribes `user` to "Work calendar", which a loopback server serves with one event today. */
export async function createSubscription(user: ApiUser) {
  const server = createServer((_request, response) => response.end(CALENDAR_LINES.join("\r\n")));
  await once(server.listen(0, "127.0.0.1"), "listening");
  await user.confirmEmail();
  const { id } = await user.sendRequest("POST", "/calendar-subscriptions", {
    name: "Work calendar",
    url: `http://127.0.0.1:${server.address().port}/work.ics`,
  });

  async function removeSubscription() {
    await user.sendRequest("DELETE", `/calendar-subscriptions/${id}`);
    server.close();
  }
  return { id, remove: removeSubscription };
}
