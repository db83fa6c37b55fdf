import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { advanceTime } from "./render-app";

/** Picks `instant` in the platform's picker named `label`, such as "End time". */
export async function pickDateTime(label: string, instant: string) {
  const date = new Date(instant);
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  if (Platform.OS === "ios") {
    fireEvent(screen.getByLabelText(label), "change", event);
  } else {
    const openPicker = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation();
    fireEvent.press(screen.getByLabelText(label));
    await act(async () => openPicker.mock.lastCall?.[0].onValueChange?.(event, date));
    openPicker.mockRestore();
  }
  await advanceTime(0);
}
