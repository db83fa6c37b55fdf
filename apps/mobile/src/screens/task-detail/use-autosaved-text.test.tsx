import { act, renderHook } from "@testing-library/react-native";
import { AppState } from "react-native";

import { AUTOSAVE_DELAY_MS, useAutosavedText } from "./use-autosaved-text";

function renderWithTypedText(text: string) {
  const saveText = jest.fn().mockResolvedValue(true);
  const { result } = renderHook(() => useAutosavedText("Saved", saveText));
  act(() => result.current.onChangeText(text));
  return { result, saveText };
}

test("saves once after a pause in typing", async () => {
  const { result, saveText } = renderWithTypedText("Dra");

  act(() => result.current.onChangeText("Draft"));
  await act(() => jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS));

  expect(saveText.mock.calls).toEqual([["Draft", "Saved"]]);
});

test("saves at once when the app goes to the background", () => {
  const { saveText } = renderWithTypedText("Draft");

  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  listener("background");

  expect(saveText).toHaveBeenCalledWith("Draft", "Saved");
});

test("keeps the typed text after a failed save", async () => {
  const { result, saveText } = renderWithTypedText("Draft");
  saveText.mockResolvedValue(false);

  await act(() => result.current.onBlur());

  expect(result.current.value).toBe("Draft");
});
