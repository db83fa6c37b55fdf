const HOURS_PER_DAY = 24;
export const MS_PER_HOUR = 3_600_000;

/** Returns the fixed-offset zone in which the current hour is `localHour`, and that zone's day. */
export function getZoneAtHour(localHour: number) {
  const now = new Date();
  // The sign of an Etc zone is inverted. The offset is wrapped to the range from -12 to 11.
  const hoursBehindUtc = ((now.getUTCHours() - localHour + 36) % HOURS_PER_DAY) - 12;
  const today = new Date(now.getTime() - hoursBehindUtc * MS_PER_HOUR).toISOString().slice(0, 10);
  return {
    timeZone: `Etc/GMT${hoursBehindUtc < 0 ? "" : "+"}${hoursBehindUtc}`,
    today,
    getInstant: (hour: number, date = today) =>
      new Date(Date.parse(date) + (hour + hoursBehindUtc) * MS_PER_HOUR).toISOString(),
  };
}

/** The default zone of users and browsers, so that no test depends on when it runs. */
export const NOON_ZONE = getZoneAtHour(12);
