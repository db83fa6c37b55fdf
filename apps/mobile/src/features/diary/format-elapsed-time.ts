import { formatInstant, MS_PER_HOUR } from "@/lib/time";

/** Returns "24:08", and from one hour on "1:24:08". A negative `elapsedMs` counts as 0. */
export function formatElapsedTime(elapsedMs: number): string {
  const hours = Math.floor(elapsedMs / MS_PER_HOUR);
  const minutesAndSeconds = formatInstant(Math.max(0, elapsedMs)).slice(14, 19);
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}
