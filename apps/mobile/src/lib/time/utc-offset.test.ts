import { isSupportedTimeZone } from "./utc-offset";

afterEach(() => jest.restoreAllMocks());

test("an unknown time zone is not supported", () => {
  expect(isSupportedTimeZone("Europe/Atlantis")).toBe(false);
});

test("a repeated check of a time zone builds no formatter", () => {
  isSupportedTimeZone("Europe/Berlin");
  const createFormatter = jest.spyOn(Intl, "DateTimeFormat");

  isSupportedTimeZone("Europe/Berlin");

  expect(createFormatter).not.toHaveBeenCalled();
});
