import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { ErrorMessage } from "@/components/feedback/ErrorMessage";
import { ListRow } from "@/components/lists/ListRow";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { useNowMs } from "@/data/hooks/clock";
import { useSyncControls, useSyncStatus } from "@/data/hooks/sync";
import { useUploadCounts } from "@/data/hooks/uploads";
import { useFormatters, useTranslate } from "@/i18n";
import { spacing } from "@/theme";

export function SyncSummary(): ReactElement {
  const translate = useTranslate();
  const { formatNumber, formatTimeAgo } = useFormatters();
  const nowMs = useNowMs();
  const { syncNow } = useSyncControls();
  const isSyncing = useSyncStatus("isSyncing");
  const pendingCount = useSyncStatus("pendingCount");
  const lastSyncedAtMs = useSyncStatus("lastSyncedAtMs");
  const unreadableChangeCount = useSyncStatus("unreadableChangeCount");
  const { waitingUploadCount } = useUploadCounts();
  return (
    <>
      <SectionHeader title={translate("sync.summarySection")} />
      <ListRow
        icon="time-outline"
        title={translate("sync.lastSync")}
        value={formatTimeAgo(lastSyncedAtMs ?? nowMs, nowMs)}
      />
      <ListRow
        icon="cloud-upload-outline"
        title={translate("sync.waiting")}
        value={formatNumber(pendingCount)}
      />
      {waitingUploadCount > 0 && (
        <ListRow
          icon="document-outline"
          title={translate("uploads.waitingLabel")}
          value={formatNumber(waitingUploadCount)}
        />
      )}
      <View style={styles.footer}>
        {unreadableChangeCount > 0 && (
          <ErrorMessage
            message={translate("sync.unreadableCount", { count: unreadableChangeCount })}
          />
        )}
        <Button
          variant="tinted"
          icon="sync-outline"
          label={translate("sync.syncNow")}
          isLoading={isSyncing}
          onPress={syncNow}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.md, padding: spacing.screen } });
