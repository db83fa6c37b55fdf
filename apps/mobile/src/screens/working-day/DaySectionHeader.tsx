import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { LabeledAction } from "@/components/buttons/Button";
import { Icon } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import type { SectionRow } from "@/domain/planning/day-rows";
import { useFormatters } from "@/i18n";
import { sizes, spacing } from "@/theme";

type DaySectionHeaderProps = {
  row: SectionRow;
  title: string;
  isCompact: boolean;
  /** Shown while the section is expanded. */
  action?: LabeledAction;
  onToggle: () => void;
};

/** The heading of a section, which collapses it. A collapsed section shows its number of tasks. */
export function DaySectionHeader({
  row,
  title,
  isCompact,
  action,
  onToggle,
}: DaySectionHeaderProps): ReactElement {
  const { formatNumber } = useFormatters();
  const { key: section, taskCount, isCollapsed } = row;
  const color = section === "overdue" ? "error" : "textSecondary";
  const visibleAction = isCollapsed ? undefined : action;

  return (
    <View style={[styles.header, isCompact && styles.compactHeader]}>
      <Touchable
        aria-expanded={!isCollapsed}
        onPress={onToggle}
        style={[styles.button, styles.toggle]}
      >
        <Text role="heading" aria-level={2} variant="label" weight="semibold" color={color}>
          {title}
        </Text>
        {isCollapsed && (
          <Text variant="label" color="textSecondary">
            {formatNumber(taskCount)}
          </Text>
        )}
        {!(isCompact && visibleAction) && (
          <Icon
            name={isCollapsed ? "chevron-forward" : "chevron-down"}
            size={sizes.iconTiny}
            color="outline"
          />
        )}
      </Touchable>
      {visibleAction && (
        <Touchable onPress={visibleAction.onPress} style={styles.button}>
          <Text variant={isCompact ? "caption" : "label"} weight="semibold" color="primary">
            {visibleAction.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.xs,
    marginBottom: -spacing.xs,
    paddingLeft: spacing.screen,
    paddingRight: spacing.screen,
  },
  compactHeader: { paddingLeft: spacing.md, paddingRight: spacing.sm },
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingTop: spacing.xs,
  },
  toggle: { flexGrow: 1 },
});
