import type { CalendarEvent } from "@/domain/tables/rows";
import { findLinks } from "@/lib/links";

type EventTexts = Pick<CalendarEvent, "location" | "notes">;

/** An invitation also links to help pages and dial-in numbers, so the path matters. */
const MEETING_URL_PATTERNS = [
  /^https:\/\/([\w-]+\.)*zoom(gov)?\.(us|com)\/(j|my|s|w)\//i,
  /^https:\/\/teams\.(microsoft|live)\.com\/(l\/meetup-join|meet)\//i,
  /^https:\/\/([\w-]+\.)+webex\.com\/(meet\/|join\/|[^?]*\/j\.php)/i,
  /^https:\/\/(facetime\.apple\.com\/join|([\w-]+\.)?whereby\.com\/.)/i,
  // Google Meet, GoTo and Jitsi
  /^https:\/\/meet\.[\w.-]+\/./i,
  // Nextcloud Talk
  /^https:\/\/[\w.-]+(\/index\.php)?\/call\/\w+$/i,
];
const WEB_URL_PATTERN = /https?:\/\/[^\s;]+/gi;
const SERVICE_NAME_PATTERN = /^(.*microsoft.teams.*|google meet|zoom( meeting)?|webex)$/i;
const EDGE_PUNCTUATION_PATTERN = /^[\s,:/|-]+|[\s,:/|-]+$/g;

/** Returns the link that joins the event's call. In the location, the link of any service counts. */
export function findMeetingUrl(event: EventTexts): string | undefined {
  const knownLink = findLinks(`${event.location}\n${event.notes}`).find(({ href }) =>
    MEETING_URL_PATTERNS.some((pattern) => pattern.test(href)),
  );
  const isOnlineOnly = getPlaceName(event) === "";
  return knownLink?.href ?? (isOnlineOnly ? event.location.match(WEB_URL_PATTERN)?.[0] : undefined);
}

/** Returns the part of the location that a map can show: no link, and no name of a call service. */
export function getPlaceName({ location }: EventTexts): string {
  return location
    .replace(WEB_URL_PATTERN, "")
    .split(/[;\n]/)
    .map((part) => part.replace(EDGE_PUNCTUATION_PATTERN, ""))
    .filter((part) => part !== "" && !SERVICE_NAME_PATTERN.test(part))
    .join(", ");
}
