import NetInfo from "@react-native-community/netinfo";
import { act, screen, userEvent } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import type { ReactNode } from "react";

import { unfreezeRows } from "@/components/lists/list-freeze";
import { writeAuthSession } from "@/data/account/auth-session";
import { device } from "@/data/account/device";
import { AuthLoaderProvider } from "@/data/auth/AuthProvider";
import { createBillingService } from "@/services/billing";
import { ServicesContext } from "@/services/provider";
import { createPushService } from "@/services/push";
import type { Services } from "@/services/types";

import { NOW_MS, type TestData, USER_ID } from "./builders";
import { MemoryServer, TEST_TOKEN } from "./memory-server";

/** Longer than each debounce and transition of the app, and shorter than a toast. */
const DELAYED_WORK_MS = 1000;

export type TestApp = Awaited<ReturnType<typeof renderApp>>;
export type TestUser = ReturnType<typeof userEvent.setup>;

type RenderAppOptions = TestData & {
  route?: string;
  isSignedIn?: boolean;
  nowMs?: number;
  /** A server prepared by the test. Without it, one is built from the rows in these options. */
  server?: MemoryServer;
  services?: Partial<Services>;
};

/** Starts the whole app under fake timers. Rendering again after `unmount` is a restart. */
export async function renderApp(options: RenderAppOptions = {}) {
  const {
    route = "/",
    isSignedIn = true,
    nowMs = NOW_MS,
    server: _,
    services: extraServices,
    ...data
  } = options;
  const server = options.server ?? new MemoryServer(data);
  const services = {
    server: server.connection,
    createBillingService,
    push: createPushService(),
    ...extraServices,
  };

  jest.useFakeTimers({ now: nowMs });
  // The timer that would end a freeze of the previous test was discarded.
  unfreezeRows();
  if (isSignedIn) {
    await writeAuthSession(device.keyValueStorage, { token: TEST_TOKEN, userId: USER_ID });
  }
  const { unmount, getPathname } = renderRouter("./src/app", {
    initialUrl: route,
    wrapper: ({ children }: { children: ReactNode }) => (
      <ServicesContext value={services}>
        <AuthLoaderProvider>{children}</AuthLoaderProvider>
      </ServicesContext>
    ),
  });
  await advanceTime(0);
  await advanceTime(0);

  /** Disconnects or reconnects the network, and emits the connectivity event. */
  async function setOnline(isConnected: boolean) {
    server.isReachable = isConnected;
    const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
    act(() => listener({ isConnected }));
    await advanceTime(0);
  }

  const user = userEvent.setup({ advanceTimers: advanceTime });

  async function pressButton(name: string | RegExp) {
    await user.press(await screen.findByRole("button", { name }));
  }

  return { user, server, pressButton, setOnline, unmount, getPathname };
}

/** Advances the fake clock, and runs the timers and promises that become due. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs the autosaves, notification updates and transitions that are waiting on the fake clock. */
export function runDelayedWork() {
  return advanceTime(DELAYED_WORK_MS);
}
