import { act } from "@testing-library/react-native";
import { Alert } from "react-native";

/** Records the system alerts that the app shows from now on. */
export function spyOnDialogs() {
  const alertSpy = jest.spyOn(Alert, "alert");

  function getDialog() {
    const [title, message, buttons = []] = alertSpy.mock.lastCall ?? [];
    return { title, message, buttons };
  }

  async function pressDialogButton(label: string) {
    const button = getDialog().buttons.find(({ text }) => text === label);
    if (!button) {
      throw new Error(`The latest alert has no button with label "${label}"`);
    }
    await act(async () => button.onPress?.());
  }

  return { getDialog, pressDialogButton };
}
