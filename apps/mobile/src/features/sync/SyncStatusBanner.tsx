import { router, usePathname } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import { useSyncStatus } from "@/data/hooks/sync";
import { useUploadCounts } from "@/data/hooks/uploads";
import { useTranslate } from "@/i18n";
import { applyOpacity, createThemedStyles, sizes, spacing } from "@/theme";

const SYNC_STATUS_PATH = "/sync-status";

export function SyncStatusBanner(): ReactElement {
  const translate = useTranslate();
  const styles = useStyles();
  const pathname = usePathname();
  const isOnline = useSyncStatus("isOnline");
  const rejectedCount = useSyncStatus("rejectedCount");
  const { failedUploadCount } = useUploadCounts();

  return (
    <View aria-live="polite">
      {!isOnline && (
        <View style={[styles.notice, styles.offline]}>
          <Icon name="cloud-offline-outline" size={sizes.iconSmall} />
          <Text variant="label" weight="semibold" color="textSecondary" style={styles.text}>
            {translate("sync.offline")}
          </Text>
        </View>
      )}
      {rejectedCount + failedUploadCount > 0 && pathname !== SYNC_STATUS_PATH && (
        <Touchable
          onPress={() => router.navigate(SYNC_STATUS_PATH)}
          style={[styles.notice, styles.rejected]}
        >
          <Icon name="alert-circle" size={sizes.iconSmall} color="error" />
          <Text variant="label" weight="semibold" color="error" style={styles.text}>
            {rejectedCount > 0
              ? translate("sync.rejectedCount", { count: rejectedCount })
              : translate("uploads.failedCount", { count: failedUploadCount })}
          </Text>
          <Icon name="chevron-forward" size={sizes.iconTiny} color="error" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs + spacing.xxs,
    paddingVertical: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.screen,
  },
  offline: { backgroundColor: colors.controlBackground },
  rejected: { minHeight: sizes.touchTarget, backgroundColor: applyOpacity(colors.error, 0.1) },
  text: { flexShrink: 1 },
}));
