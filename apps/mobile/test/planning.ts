import { formatInstant, type TimeRange } from "@/lib/time";

import { buildEvent, TODAY, USER_ID } from "./builders";

export const YESTERDAY = "2027-01-11";
export const TOMORROW = "2027-01-13";
export const FRIDAY = "2027-01-15";
export const ASSIGNED_TO_USER = {
  ownerId: "user-2",
  assigneeId: USER_ID,
  status: "accepted",
} as const;

export function getInstant(time: string, date = TODAY) {
  return `${date}T${time}:00.000Z`;
}

export function buildBlock(start: string, end: string, date = TODAY) {
  return { scheduledStart: getInstant(start, date), scheduledEnd: getInstant(end, date) };
}

export function buildMeeting(start: string, end: string, date = TODAY) {
  return buildEvent({ start: getInstant(start, date), end: getInstant(end, date) });
}

/** Returns the UTC times of `range`, such as "09:00-10:30". */
export function formatRange({ startMs, endMs }: TimeRange) {
  return [startMs, endMs].map((instantMs) => formatInstant(instantMs).slice(11, 16)).join("-");
}
