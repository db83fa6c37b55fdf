import { QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { type ReactElement, useDeferredValue } from "react";

import { OverlayProvider } from "@/components/layout/OverlayProvider";
import { Scene, STACK_SCENE_OPTIONS } from "@/components/layout/Scene";
import { ScreenBannerContext } from "@/components/layout/ScreenBanner";
import { AccountContext, useAccount } from "@/data/account/account-context";
import { useAuthState } from "@/data/auth/hooks";
import { useSyncTriggers } from "@/data/hooks/use-sync-triggers";
import { TaskLimitSheet } from "@/features/actions/TaskLimitSheet";
import { DisplayUpdater } from "@/features/background/DisplayUpdater";
import { EstimateSheet } from "@/features/diary/EstimateSheet";
import { EventSheetHost } from "@/features/event-sheet/EventSheetHost";
import { LinkRequestSheets } from "@/features/link-requests/LinkRequestSheets";
import { NotificationManager } from "@/features/notifications/NotificationManager";
import { QuickAddProvider } from "@/features/quick-add/QuickAddProvider";
import { TimeZoneOffer } from "@/features/settings/TimeZoneOffer";
import { SyncStatusBanner } from "@/features/sync/SyncStatusBanner";
import { TaskMenuHost } from "@/features/task-menu/TaskMenuHost";
import { DesktopShortcuts } from "@/screens/web-shell/DesktopShortcuts";
import { WideLayout } from "@/screens/wide/WideLayout";

import { FirstSyncScreen } from "./FirstSyncScreen";
import { GlobalShortcuts } from "./GlobalShortcuts";
import { useHasSynced } from "./use-has-synced";
import { useSyncNotices } from "./use-sync-notices";

export function AccountLayout(): ReactElement | null {
  const { account } = useAuthState();
  if (!account) {
    return null;
  }
  // Sheets render under OverlayProvider, so it must be inside the account's providers.
  return (
    <AccountContext key={account.session.token} value={account}>
      <QueryClientProvider client={account.queryClient}>
        <OverlayProvider>
          <AccountStack />
        </OverlayProvider>
      </QueryClientProvider>
    </AccountContext>
  );
}

function AccountStack(): ReactElement {
  const account = useAccount();
  // A deferred render is split into short tasks, while a store update renders in one.
  const hasSynced = useDeferredValue(useHasSynced());
  useSyncTriggers(account);
  useSyncNotices();

  if (!hasSynced) {
    return <FirstSyncScreen />;
  }
  return (
    <ScreenBannerContext value={<SyncStatusBanner />}>
      <QuickAddProvider>
        <WideLayout>
          <Stack
            screenOptions={STACK_SCENE_OPTIONS}
            screenLayout={({ children }) => <Scene>{children}</Scene>}
          >
            <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
          </Stack>
        </WideLayout>
        <GlobalShortcuts />
        <DesktopShortcuts />
      </QuickAddProvider>
      <LinkRequestSheets />
      <TaskMenuHost />
      <EventSheetHost />
      <TaskLimitSheet />
      <EstimateSheet />
      <NotificationManager />
      <DisplayUpdater />
      <TimeZoneOffer />
    </ScreenBannerContext>
  );
}
