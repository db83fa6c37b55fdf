import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/primitives/Card";
import { Icon, type IconName } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { spacing, type ThemeColor } from "@/theme";

type NoticeCardProps = {
  icon: IconName;
  iconColor?: ThemeColor;
  title: string;
  message: string;
  children?: ReactNode;
};

/** Explains a condition that blocks a screen's main action. */
export function NoticeCard({
  icon,
  iconColor = "warning",
  title,
  message,
  children,
}: NoticeCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Icon name={icon} color={iconColor} />
      <View style={styles.texts}>
        <Text variant="row" weight="semibold">
          {title}
        </Text>
        <Text variant="label" color="textSecondary">
          {message}
        </Text>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row" },
  texts: { flex: 1, gap: spacing.xxs },
});
