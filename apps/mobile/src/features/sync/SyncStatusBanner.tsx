import { router, usePathname } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import { useSyncStatus } from "@/data/hooks/sync";
import { useTranslate } from "@/i18n";
import { applyOpacity, createThemedStyles, sizes, spacing } from "@/theme";

import { useSyncProblem } from "./use-sync-problem";

const SYNC_STATUS_PATH = "/sync-status";

export function SyncStatusBanner(): ReactElement {
  const translate = useTranslate();
  const styles = useStyles();
  const pathname = usePathname();
  const isOnline = useSyncStatus("isOnline");
  const problem = useSyncProblem();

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
      {problem && pathname !== SYNC_STATUS_PATH && (
        <Touchable
          onPress={() => router.navigate(SYNC_STATUS_PATH)}
          style={[styles.notice, styles.problem, styles[problem.color]]}
        >
          <Icon name="alert-circle" size={sizes.iconSmall} color={problem.color} />
          <Text variant="label" weight="semibold" color={problem.color} style={styles.text}>
            {problem.bannerText ?? problem.title}
          </Text>
          <Icon name="chevron-forward" size={sizes.iconTiny} color={problem.color} />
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
  problem: { minHeight: sizes.touchTarget },
  error: { backgroundColor: applyOpacity(colors.error, 0.1) },
  amber: { backgroundColor: applyOpacity(colors.amber, 0.1) },
  text: { flexShrink: 1 },
}));
