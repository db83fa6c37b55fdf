// Writes the translated names of the time zones' countries, because Hermes lacks Intl.DisplayNames.
import { writeFileSync } from "node:fs";

import { rawTimeZones } from "@vvo/tzdb";

const LANGUAGES = ["de", "es"];
const OUTPUT_URL = new URL("../src/lib/country-names.generated.ts", import.meta.url);

function getNamesByCountryCode(language) {
  const displayNames = new Intl.DisplayNames(language, { type: "region" });
  const countryCodes = rawTimeZones.map(({ countryCode }) => countryCode).sort();
  return Object.fromEntries(countryCodes.map((code) => [code, displayNames.of(code)]));
}

const names = Object.fromEntries(
  LANGUAGES.map((language) => [language, getNamesByCountryCode(language)]),
);
writeFileSync(
  OUTPUT_URL,
  `// Generated from Unicode CLDR data by \`node apps/mobile/scripts/generate-country-names.mjs\`.
export const COUNTRY_NAMES: Record<string, Record<string, string>> = ${JSON.stringify(names, null, 2)};
`,
);
