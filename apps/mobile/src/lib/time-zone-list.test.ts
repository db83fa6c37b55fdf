import {
  findSupportedName,
  getTimeZoneCity,
  isSameTimeZone,
  searchTimeZones,
} from "./time-zone-list";

test.each([
  ["munich", "Berlin"],
  ["new york", "New York"],
  ["São Paulo", "Sao Paulo"],
  ["japan", "Tokyo"],
  ["calcutta", "Kolkata"],
  ["utc", "UTC"],
])("%s finds the zone of %s", (query, expectedCity) => {
  expect(searchTimeZones(query, "en").map(({ city }) => city)).toContain(expectedCity);
});

test("a country is found by its name in the app's language", () => {
  expect(searchTimeZones("österreich", "de")).toMatchObject([
    { city: "Vienna", countryName: "Österreich" },
  ]);
});

test("an alias replaces a name that the engine rejects", () => {
  const entry = {
    ...searchTimeZones("kolkata", "en")[0]!,
    names: ["Asia/Rejected", "Asia/Calcutta"],
  };

  expect(findSupportedName(entry)).toBe("Asia/Calcutta");
});

test("a fixed-offset zone is named by its real offset", () => {
  expect(getTimeZoneCity("Etc/GMT+5")).toBe("UTC-5");
});

test.each([
  ["USA", "United States"],
  ["U.S.", "United States"],
  ["UK", "United Kingdom"],
])("%s lists a zone of the %s first", (query, countryName) => {
  expect(searchTimeZones(query, "en")[0]).toMatchObject({ countryName });
});

test.each([
  ["Etc/UTC", true],
  ["Europe/London", false],
])("%s is the same zone as UTC: %s", (timeZone, expected) => {
  expect(isSameTimeZone(timeZone, "UTC")).toBe(expected);
});
