import { act, fireEvent, render, screen } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { BackHandler } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { OverlayProvider } from "@/components/layout/OverlayProvider";
import { Text } from "@/components/primitives/Text";
import { getDeviceLocaleSettings, I18nProvider } from "@/i18n";
import { motion } from "@/theme";

import { Sheet } from "./Sheet";

function Providers({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <I18nProvider settings={getDeviceLocaleSettings()}>
          <OverlayProvider>{children}</OverlayProvider>
        </I18nProvider>
      </SafeAreaInsetsContext>
    </GestureHandlerRootView>
  );
}

function TextSheet({ text, onClose = jest.fn() }: { text: string | null; onClose?: () => void }) {
  return (
    <Sheet isOpen={text !== null} onClose={onClose}>
      <Text>{text}</Text>
    </Sheet>
  );
}

test("keeps its last content until the exit animation ends", () => {
  render(<TextSheet text="Content" />, { wrapper: Providers });

  screen.rerender(<TextSheet text={null} />);
  expect(screen.getByText("Content", { includeHiddenElements: true })).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(motion.exitMs));
  expect(screen.queryByText("Content", { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test("stays open when it is reopened during the exit animation", () => {
  const onClose = jest.fn();
  render(<TextSheet text="First" onClose={onClose} />, { wrapper: Providers });

  screen.rerender(<TextSheet text={null} onClose={onClose} />);
  screen.rerender(<TextSheet text="Second" onClose={onClose} />);
  act(() => jest.advanceTimersByTime(motion.enterMs));

  expect(screen.getByText("Second")).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test("ignores a press on the backdrop while it opens", () => {
  const onClose = jest.fn();
  render(<TextSheet text="Content" onClose={onClose} />, { wrapper: Providers });

  fireEvent.press(screen.getByLabelText("Close"));

  expect(onClose).not.toHaveBeenCalled();
});

test("the back button closes only the topmost sheet", () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  const closeLowerSheet = jest.fn();
  const closeUpperSheet = jest.fn();
  render(
    <>
      <TextSheet text="Lower" onClose={closeLowerSheet} />
      <TextSheet text="Upper" onClose={closeUpperSheet} />
    </>,
    { wrapper: Providers },
  );

  const [, handleBackPress] = addListener.mock.lastCall!;
  handleBackPress({ type: "hardwareBackPress", timeStamp: 0 });

  expect(closeUpperSheet).toHaveBeenCalled();
  expect(closeLowerSheet).not.toHaveBeenCalled();
});

test("confines VoiceOver to the open sheet", () => {
  render(
    <Sheet isOpen label="Details" onClose={jest.fn()}>
      <Text>Content</Text>
    </Sheet>,
    { wrapper: Providers },
  );

  expect(screen.getByLabelText("Details")).toHaveProp("accessibilityViewIsModal", true);
});
