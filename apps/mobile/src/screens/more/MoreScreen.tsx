import { useScrollToTop } from "expo-router";
import { type ReactElement, useRef } from "react";
import { RefreshControl, type ScrollView, StyleSheet, View } from "react-native";

import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { TabScreen } from "@/components/layout/TabScreen";
import { useNowMs } from "@/data/hooks/clock";
import { usePullToRefresh, useSyncStatus } from "@/data/hooks/sync";
import { ConfirmEmailCard } from "@/features/account/ConfirmEmailCard";
import { usePendingSummary } from "@/features/sync/use-pending-summary";
import { useFormatters, useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import { AccountSection } from "./AccountSection";
import { CollaborationSection } from "./CollaborationSection";
import { OrganizeSection } from "./OrganizeSection";
import { ProfileCard } from "./ProfileCard";

export function MoreScreen(): ReactElement {
  const translate = useTranslate();
  const syncSummary = useSyncSummary();
  const pullToRefresh = usePullToRefresh();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <TabScreen title={translate("more.tabs.more")} subtitle={syncSummary}>
      <ScreenScrollView
        ref={scrollRef}
        refreshControl={<RefreshControl {...pullToRefresh} />}
        contentContainerStyle={styles.content}
      >
        <View style={styles.cards}>
          <ProfileCard />
          <ConfirmEmailCard />
        </View>
        <OrganizeSection />
        <CollaborationSection />
        <AccountSection />
      </ScreenScrollView>
    </TabScreen>
  );
}

function useSyncSummary(): string {
  const translate = useTranslate();
  const { formatTimeAgo } = useFormatters();
  const nowMs = useNowMs();
  const pendingSummary = usePendingSummary();
  const lastSyncedAtMs = useSyncStatus("lastSyncedAtMs");
  const time = formatTimeAgo(lastSyncedAtMs ?? nowMs, nowMs);
  return pendingSummary ?? translate("sync.syncedAgo", { time });
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  cards: { gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.screen },
});
