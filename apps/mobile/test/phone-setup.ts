// These register mocks and hooks, so they must load before the first test.
import "react-native-gesture-handler/jestSetup";
import "expo-router/testing-library";
// It captures `setImmediate` on import, so it must load before a test installs fake timers.
import "react-native-gesture-handler";

import AsyncStorage from "@react-native-async-storage/async-storage";
import SQLiteStorage from "expo-sqlite/kv-store";
import { Dimensions, NativeModules, View } from "react-native";
import { setUpTests } from "react-native-reanimated";

import { closeLinkRequest } from "@/features/link-requests/link-request";
import { fileStorage } from "@/platform/storage/file-storage";
import * as motionModule from "@/theme/use-motion";

import { androidLauncher } from "./android-launcher";
import { resetAppState } from "./app-state";
import { NOW_MS } from "./builders";
import { mockDownloads } from "./file-transfers";
import { setKeyboardHeight } from "./keyboard";
import { notificationCenter } from "./notification-center";
import { phoneCalendars } from "./phone-calendars";
import { widgetExtension } from "./widget-extension";

function mockStorageModule() {
  const { MemoryStorage } = jest.requireActual("./memory-storage");
  return { __esModule: true, default: new MemoryStorage() };
}

jest.mock("@react-native-async-storage/async-storage", () => mockStorageModule());
jest.mock("expo-sqlite/kv-store", () => mockStorageModule());
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock.js"),
);
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => ({}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => ({}));
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker",
  () => ({}),
);
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker",
  () => ({}),
);
jest.mock(
  "expo-notifications",
  () => jest.requireActual("./notification-center").notificationCenter.module,
);
jest.mock(
  "react-native-keyboard-controller",
  () => jest.requireActual("./keyboard").keyboardModule,
);
jest.mock(
  "expo-calendar/legacy",
  () => jest.requireActual("./phone-calendars").phoneCalendars.module,
);
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));
jest.mock("expo-contacts/legacy", () => ({
  presentContactPickerAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock(
  "expo-image-manipulator",
  () => jest.requireActual("./image-manipulator").imageManipulatorModule,
);
jest.mock("expo-image-picker", () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn() }));
jest.mock("expo-sharing", () => jest.requireActual("./share-sheet").shareSheet.module);
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock(
  "expo-task-manager",
  () => jest.requireActual("./notification-center").notificationCenter.taskManagerModule,
);
jest.mock(
  "react-native-permissions",
  () => jest.requireActual("./notification-center").notificationCenter.permissionsModule,
);
jest.mock("expo-widgets", () => jest.requireActual("./widget-extension").widgetExtension.module);
jest.mock("expo-background-task", () => ({
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
// The test renderer paints nothing, and under fake timers this wait would not end by itself.
jest.mock("@/platform/next-frame", () => ({ waitForNextFrame: async () => {} }));
// The router's testing library installs this mock, under which lists crash and sheets never open.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));
// Metro bundles the sheet's source. The worklets of its CommonJS build capture whole modules.
jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("@gorhom/bottom-sheet/src"));
// The test renderer has no native view handles.
jest.mock("@gorhom/bottom-sheet/src/utilities/findNodeHandle", () => ({ findNodeHandle: () => 1 }));

NativeModules.AndroidWidget = androidLauncher.nativeModule;
setUpTests();
// React keeps this clock when a test installs fake timers. It records a stack trace for the first
// 10,000 elements of each second, which is slow, so the clock stands still.
performance.now = () => 0;

const DEFAULT_DIMENSIONS = { window: Dimensions.get("window"), screen: Dimensions.get("screen") };

// The files of a suite share their modules, so each test starts by resetting the device.
beforeEach(async () => {
  jest.useFakeTimers({ now: NOW_MS });
  jest.mocked(View.prototype.measure).mockReset();
  // Tests run under Reduce Motion, so that a list shows a change at once.
  jest.spyOn(motionModule, "useMotion").mockReturnValue(motionModule.NO_MOTION);
  Dimensions.set(DEFAULT_DIMENSIONS);
  setKeyboardHeight(0);
  mockDownloads();
  resetAppState();
  closeLinkRequest();
  notificationCenter.resetState();
  androidLauncher.resetState();
  widgetExtension.resetState();
  phoneCalendars.resetState();
  await AsyncStorage.clear();
  await SQLiteStorage.clear();
  await fileStorage.removeDirectory("downloads");
});

// Expires state that outlives the screen, such as a completion that can still be undone.
afterEach(() => jest.runOnlyPendingTimers());
