import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import { useTranslate } from "@/i18n";
import { sizes, spacing } from "@/theme";

type DoneSubtasksRowProps = { count: number; isExpanded: boolean; onToggle: () => void };

export function DoneSubtasksRow({
  count,
  isExpanded,
  onToggle,
}: DoneSubtasksRowProps): ReactElement {
  const translate = useTranslate();
  return (
    <Touchable
      aria-expanded={isExpanded}
      feedback="highlight"
      onPress={onToggle}
      style={styles.row}
    >
      <Text variant="label" weight="semibold" color="textSecondary">
        {translate("taskDetail.subtasks.done", { count })}
      </Text>
      <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={sizes.iconSmall} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.screen,
  },
});
