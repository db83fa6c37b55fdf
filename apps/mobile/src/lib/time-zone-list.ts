import rawTimeZones from "@vvo/tzdb/raw-time-zones.json";
import { memoize, partition, sortBy } from "es-toolkit";

import { COUNTRY_NAMES } from "./country-names.generated";
import { foldText, includesEveryWord, splitQuery } from "./text";
import { isSupportedTimeZone } from "./time";

export type TimeZoneEntry = {
  city: string;
  countryName: string;
  /** The canonical IANA name, followed by the other names of the same zone. */
  names: string[];
  searchText: string;
  /** The lowercase code and informal names of the country. */
  countryAliases: string[];
};

const UTC_ENTRY = {
  city: "UTC",
  countryName: "",
  names: ["UTC"],
  searchText: "utc gmt",
  countryAliases: [],
};

/** Folded informal names in the app's languages, by country code. */
const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ["uae", "vae", "eau"],
  CZ: ["czech republic"],
  GB: ["uk", "great britain", "grossbritannien", "gran bretana", "england", "scotland", "wales"],
  NL: ["holland", "holanda"],
  US: ["usa", "america", "amerika", "eeuu", "ee uu"],
};

/** Returns "New York" for "America/New_York". */
export function getTimeZoneCity(timeZone: string): string {
  // The sign in a fixed-offset name such as "Etc/GMT+5" is the opposite of its offset's.
  const [, sign, hours] = /^Etc\/GMT([+-])(\d+)$/.exec(timeZone) ?? [];
  if (hours) {
    return `UTC${sign === "+" ? "-" : "+"}${hours}`;
  }
  return timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ");
}

/** Treats names that differ only in their prefix, such as "Etc/UTC" and "UTC", as one zone. */
export function isSameTimeZone(first: string, second: string): boolean {
  return getTimeZoneCity(first) === getTimeZoneCity(second);
}

const listEntries = memoize((language: string): TimeZoneEntry[] => {
  const entries = rawTimeZones.map((zone) => {
    const { name, group, mainCities, alternativeName, abbreviation } = zone;
    const names = [name, ...group];
    const countryName = COUNTRY_NAMES[language]?.[zone.countryCode] ?? zone.countryName;
    const terms = [...names, ...mainCities, zone.countryName, alternativeName, abbreviation];
    const informalNames = COUNTRY_ALIASES[zone.countryCode] ?? [];
    const searchText = foldText([...terms, countryName, ...informalNames].join());
    const countryAliases = [zone.countryCode.toLowerCase(), ...informalNames];
    return { city: getTimeZoneCity(name), countryName, names, searchText, countryAliases };
  });
  return sortBy([...entries, UTC_ENTRY], ["city"]);
});

/**
 * Matches `query` against each zone's IANA names, largest cities, country and common name. The
 * country is named in `language`, and matches in English too. The zones of a country whose alias
 * is the whole query come first.
 */
export function searchTimeZones(query: string, language: string): TimeZoneEntry[] {
  const words = splitQuery(query);
  const alias = words.join(" ").replaceAll(".", "");
  const [countryEntries, otherEntries] = partition(listEntries(language), ({ countryAliases }) =>
    countryAliases.includes(alias),
  );
  return countryEntries.concat(
    otherEntries.filter(({ searchText }) => includesEveryWord(searchText, words)),
  );
}

/**
 * Returns the first name of `entry` that this engine accepts. Each check builds a formatter, which
 * is slow on Hermes, so call it only for the entries on screen.
 */
export function findSupportedName(entry: TimeZoneEntry): string | undefined {
  return entry.names.find(isSupportedTimeZone);
}
