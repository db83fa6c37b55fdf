import rawTimeZones from "@vvo/tzdb/raw-time-zones.json";
import { memoize, sortBy } from "es-toolkit";

import { COUNTRY_NAMES } from "./country-names.generated";
import { foldText, includesEveryWord, splitQuery } from "./text";
import { isSupportedTimeZone } from "./time";

export type TimeZoneEntry = {
  city: string;
  countryName: string;
  /** The canonical IANA name, followed by the other names of the same zone. */
  names: string[];
  searchText: string;
};

const UTC_ENTRY = { city: "UTC", countryName: "", names: ["UTC"], searchText: "utc gmt" };

/** Returns "New York" for "America/New_York". */
export function getTimeZoneCity(timeZone: string): string {
  // The sign in a fixed-offset name such as "Etc/GMT+5" is the opposite of its offset's.
  const [, sign, hours] = /^Etc\/GMT([+-])(\d+)$/.exec(timeZone) ?? [];
  if (hours) {
    return `UTC${sign === "+" ? "-" : "+"}${hours}`;
  }
  return timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ");
}

const listEntries = memoize((language: string): TimeZoneEntry[] => {
  const entries = rawTimeZones.map((zone) => {
    const { name, group, mainCities, alternativeName, abbreviation } = zone;
    const names = [name, ...group];
    const countryName = COUNTRY_NAMES[language]?.[zone.countryCode] ?? zone.countryName;
    const terms = [...names, ...mainCities, zone.countryName, alternativeName, abbreviation];
    const searchText = foldText([...terms, countryName].join());
    return { city: getTimeZoneCity(name), countryName, names, searchText };
  });
  return sortBy([...entries, UTC_ENTRY], ["city"]);
});

/**
 * Matches `query` against each zone's IANA names, largest cities, country and common name. The
 * country is named in `language`, and matches in English too.
 */
export function searchTimeZones(query: string, language: string): TimeZoneEntry[] {
  const words = splitQuery(query);
  return listEntries(language).filter(({ searchText }) => includesEveryWord(searchText, words));
}

/**
 * Returns the first name of `entry` that this engine accepts. Each check builds a formatter, which
 * is slow on Hermes, so call it only for the entries on screen.
 */
export function findSupportedName(entry: TimeZoneEntry): string | undefined {
  return entry.names.find(isSupportedTimeZone);
}
