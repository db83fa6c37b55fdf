import NetInfo from "@react-native-community/netinfo";
import { act, userEvent } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import type { ReactNode } from "react";

import { writeAuthSession } from "@/data/auth/auth-session";
import { device } from "@/data/device";
import { createBillingService } from "@/services/billing";
import { ServicesContext } from "@/services/provider";
import { createPushService } from "@/services/push";
import type { Services } from "@/services/types";

import { NOW_MS, type TestData, USER_ID } from "./builders";
import { MemoryServer, TEST_TOKEN } from "./memory-server";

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
  const { route = "/", isSignedIn = true, nowMs = NOW_MS, server: _, services, ...data } = options;
  const server = options.server ?? new MemoryServer(data);
  const allServices = {
    server: server.connection,
    createBillingService,
    push: createPushService(),
    ...services,
  };

  jest.useFakeTimers({ now: nowMs });
  if (isSignedIn) {
    await writeAuthSession(device.keyValueStorage, { token: TEST_TOKEN, userId: USER_ID });
  }
  const { unmount, getPathname } = renderRouter("./src/app", {
    initialUrl: route,
    wrapper: ({ children }: { children: ReactNode }) => (
      <ServicesContext value={allServices}>{children}</ServicesContext>
    ),
  });
  await advanceTime(0);
  await advanceTime(0);

  /** Cuts or restores the network, and reports it as the operating system does. */
  async function setOnline(isConnected: boolean) {
    server.isReachable = isConnected;
    const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
    act(() => listener({ isConnected }));
    await advanceTime(0);
  }

  const user = userEvent.setup({ advanceTimers: advanceTime });
  return { user, server, setOnline, unmount, getPathname };
}

/** Advances the fake clock, and runs the timers and promises that become due. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
