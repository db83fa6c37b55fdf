import DateTimePicker from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";

import { getDeviceLocaleSettings, I18nProvider } from "@/i18n";

import { DateTimeInput } from "./DateTimeInput";

test.each([
  ["en-US", "24h", /hours=h23/],
  ["de-DE", "12h", /hours=h12/],
])("in %s, the iOS time picker follows the %s setting", (locale, timeFormat, expected) => {
  render(
    <I18nProvider settings={{ ...getDeviceLocaleSettings(), locale, timeFormat }}>
      <DateTimeInput mode="time" label="Start" valueMs={0} onChange={jest.fn()} />
    </I18nProvider>,
  );

  expect(screen.UNSAFE_getByType(DateTimePicker).props.locale).toMatch(expected);
});
