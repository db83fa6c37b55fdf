import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ProgressBar } from "@/components/feedback/ProgressBar";
import { Icon, type IconName } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import type { LoggedTime } from "@/domain/reports/logged-time";
import { useFormatters } from "@/i18n";
import { MAX_INDENT_LEVELS, sizes, spacing, type ThemeColor } from "@/theme";

export type TotalBarItem = {
  key: string;
  label: string;
  time: LoggedTime;
  color: ThemeColor;
  depth?: number;
  /** Defined only for a total that has subtotals. */
  isExpanded?: boolean;
  onPress?: () => void;
};

/** A named duration over a bar that shows its share of `totalMinutes`. */
export function TotalBar({
  item,
  totalMinutes,
}: {
  item: TotalBarItem;
  totalMinutes: number;
}): ReactElement {
  const { formatLoggedDuration } = useFormatters();
  const { label, time, color, depth = 0, isExpanded, onPress } = item;
  const isFullyEstimated = time.estimatedMinutes === time.minutes;
  const duration = formatLoggedDuration(time.minutes, time.estimatedMinutes > 0);
  const style = [
    styles.bar,
    { paddingLeft: spacing.screen + Math.min(depth, MAX_INDENT_LEVELS) * spacing.lg },
  ];

  const content = (
    <>
      <View style={styles.texts}>
        <Text weight={isExpanded ? "semibold" : undefined} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {onPress && <Icon name={getChevronName(isExpanded)} size={sizes.iconTiny} />}
        <Text variant="label" color="textSecondary" style={styles.duration}>
          {duration}
        </Text>
      </View>
      <ProgressBar
        progress={time.minutes / totalMinutes}
        label={label}
        color={isFullyEstimated ? "outline" : color}
      />
    </>
  );

  if (!onPress) {
    return <View style={style}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={`${label}, ${duration}`}
      aria-expanded={isExpanded}
      feedback="highlight"
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  );
}

function getChevronName(isExpanded: boolean | undefined): IconName {
  if (isExpanded === undefined) {
    return "chevron-forward";
  }
  return isExpanded ? "chevron-up" : "chevron-down";
}

const styles = StyleSheet.create({
  bar: {
    justifyContent: "center",
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    paddingRight: spacing.screen,
  },
  texts: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  label: { flexShrink: 1 },
  duration: { flexShrink: 0, marginLeft: "auto", paddingLeft: spacing.sm },
});
