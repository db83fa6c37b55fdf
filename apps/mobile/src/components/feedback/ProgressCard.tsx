import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { IconButton } from "@/components/buttons/IconButton";
import { Card } from "@/components/primitives/Card";
import { Text } from "@/components/primitives/Text";
import { useTranslate } from "@/i18n";
import { sizes, spacing, useTheme } from "@/theme";

import { ProgressBar } from "./ProgressBar";

type ProgressCardProps = {
  title: string;
  caption?: string;
  /** From 0 to 1. Without it, the card renders a spinner instead of the progress bar. */
  progress?: number;
  onCancel?: () => void;
};

export function ProgressCard({
  title,
  caption,
  progress,
  onCancel,
}: ProgressCardProps): ReactElement {
  const translate = useTranslate();
  const { colors } = useTheme();

  return (
    <Card>
      <View style={styles.row}>
        {progress === undefined && <ActivityIndicator aria-label={title} color={colors.primary} />}
        <View style={styles.texts}>
          <Text weight="semibold" numberOfLines={2}>
            {title}
          </Text>
          {caption && (
            <Text variant="label" color="textSecondary" isTabular>
              {caption}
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
      {progress !== undefined && <ProgressBar label={title} progress={progress} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
  cancel: { margin: -spacing.md, marginLeft: 0 },
});
