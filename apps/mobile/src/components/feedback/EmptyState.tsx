import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Button, type LabeledAction } from "@/components/buttons/Button";
import type { IconName } from "@/components/primitives/Icon";
import { IconCircle } from "@/components/primitives/IconCircle";
import { Text } from "@/components/primitives/Text";
import { spacing, type ThemeColor } from "@/theme";

import { EmptyStateDrawing } from "./EmptyStateDrawing";

type EmptyStateProps = {
  icon: IconName;
  /** Marks a status or a problem: the icon appears in this color instead of in the drawing. */
  iconColor?: ThemeColor;
  title: string;
  message?: string;
  action?: LabeledAction;
  secondaryAction?: LabeledAction;
  style?: StyleProp<ViewStyle>;
};

const ICON_CIRCLE_SIZE = 68;
const MAX_TEXT_WIDTH = 300;

export function EmptyState({
  icon,
  iconColor,
  title,
  message,
  action,
  secondaryAction,
  style,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.container, style]}>
      {iconColor ? (
        <IconCircle icon={icon} color={iconColor} size={ICON_CIRCLE_SIZE} />
      ) : (
        <EmptyStateDrawing icon={icon} />
      )}
      <View style={styles.texts}>
        <Text variant="row" weight="semibold" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button variant="tinted" size="small" {...action} />}
      {secondaryAction && (
        <Button variant="plain" size="small" style={styles.secondaryButton} {...secondaryAction} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xxl,
  },
  secondaryButton: { marginTop: -spacing.sm },
  texts: { width: "100%", maxWidth: MAX_TEXT_WIDTH, gap: spacing.xs, marginVertical: spacing.xs },
});
