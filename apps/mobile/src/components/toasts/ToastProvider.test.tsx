import { act, fireEvent, render, screen, userEvent } from "@testing-library/react-native";
import { Button } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { ToastProvider } from "./ToastProvider";
import { TOAST_DURATION_MS, useToast } from "./use-toast";

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function ToastButton({ message }: { message: string }) {
  const { showToast } = useToast();
  return <Button title={`Show ${message}`} onPress={() => showToast({ message })} />;
}

test("a toast of a nested provider replaces the toast of its parent", async () => {
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <ToastProvider>
        <ToastButton message="parent" />
        <ToastProvider>
          <ToastButton message="nested" />
        </ToastProvider>
      </ToastProvider>
    </SafeAreaInsetsContext>,
  );

  await userEvent.press(screen.getByText("Show parent"));
  await userEvent.press(screen.getByText("Show nested"));

  expect(screen.getByText("nested")).toBeOnTheScreen();
  expect(screen.queryByText("parent")).toBeNull();
});

test("a toast appears if the previous one expires before its render", () => {
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <ToastProvider>
        <ToastButton message="first" />
        <ToastButton message="second" />
      </ToastProvider>
    </SafeAreaInsetsContext>,
  );
  fireEvent.press(screen.getByText("Show first"));

  act(() => {
    fireEvent.press(screen.getByText("Show second"));
    jest.advanceTimersByTime(TOAST_DURATION_MS);
  });

  expect(screen.getByText("second")).toBeOnTheScreen();
});
