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
  const failure = useSyncStatus("failure");
  const problem = useProblemText();

  return (
    <View aria-live="polite">
      {failure === "unreachable" && (
        <View style={[styles.notice, styles.offline]}>
          <Icon name="cloud-offline-outline" size={sizes.iconSmall} />
          <Text variant="label" weight="semibold" color="textSecondary" style={styles.text}>
            {translate("sync.offline")}
          </Text>
        </View>
      )}
      {problem !== undefined && pathname !== SYNC_STATUS_PATH && (
        <Touchable
          onPress={() => router.navigate(SYNC_STATUS_PATH)}
          style={[styles.notice, styles.problem]}
        >
          <Icon name="alert-circle" size={sizes.iconSmall} color="error" />
          <Text variant="label" weight="semibold" color="error" style={styles.text}>
            {problem}
          </Text>
          <Icon name="chevron-forward" size={sizes.iconTiny} color="error" />
        </Touchable>
      )}
    </View>
  );
}

/** Returns the text of the most urgent problem that Sync status explains. */
function useProblemText(): string | undefined {
  const translate = useTranslate();
  const failure = useSyncStatus("failure");
  const rejectedCount = useSyncStatus("rejectedCount");
  const { failedUploadCount } = useUploadCounts();
  if (failure === "server" || failure === "unexpected") {
    return translate(`sync.failures.${failure}.banner`);
  }
  if (rejectedCount > 0) {
    return translate("sync.rejectedCount", { count: rejectedCount });
  }
  return failedUploadCount > 0
    ? translate("uploads.failedCount", { count: failedUploadCount })
    : undefined;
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
  problem: { minHeight: sizes.touchTarget, backgroundColor: applyOpacity(colors.error, 0.1) },
  text: { flexShrink: 1 },
}));
