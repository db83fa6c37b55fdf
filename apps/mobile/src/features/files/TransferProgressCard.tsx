import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { IconButton } from "@/components/buttons/IconButton";
import { ProgressBar } from "@/components/feedback/ProgressBar";
import { Card } from "@/components/primitives/Card";
import { Text } from "@/components/primitives/Text";
import { useFormatters, useTranslate } from "@/i18n";
import type { TransferProgress } from "@/platform/files/types";
import { sizes, spacing, useTheme } from "@/theme";

type TransferProgressCardProps = {
  title: string;
  /** If the total is unknown, the card renders a spinner instead of the progress bar. */
  progress: TransferProgress | null;
  onCancel?: () => void;
};

export function TransferProgressCard({
  title,
  progress,
  onCancel,
}: TransferProgressCardProps): ReactElement {
  const translate = useTranslate();
  const { formatBytes } = useFormatters();
  const { colors } = useTheme();

  function describeProgress({ transferredBytes, totalBytes }: TransferProgress): string {
    const transferred = formatBytes(transferredBytes);
    return totalBytes
      ? translate("transfer.bytesOfTotal", { transferred, total: formatBytes(totalBytes) })
      : transferred;
  }

  return (
    <Card>
      <View style={styles.row}>
        {!progress?.totalBytes && <ActivityIndicator aria-label={title} color={colors.primary} />}
        <View style={styles.texts}>
          <Text weight="semibold" numberOfLines={2}>
            {title}
          </Text>
          {progress && (
            <Text variant="label" color="textSecondary" isTabular>
              {describeProgress(progress)}
            </Text>
          )}
        </View>
        {onCancel && (
          <View style={styles.cancel}>
            <IconButton
              icon="close"
              size={sizes.iconMedium}
              color="textSecondary"
              label={translate("common.cancel")}
              onPress={onCancel}
            />
          </View>
        )}
      </View>
      {progress?.totalBytes ? (
        <ProgressBar label={title} progress={progress.transferredBytes / progress.totalBytes} />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
  cancel: { margin: -spacing.md, marginLeft: 0 },
});
