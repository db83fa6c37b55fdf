import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Text } from "@/components/primitives/Text";
import type { Task } from "@/domain/tables/rows";
import { useFormatters } from "@/i18n";
import { MS_PER_MINUTE, type TimeRange } from "@/lib/time";
import { spacing } from "@/theme";

type DurationLabelProps = { task: Task; block: TimeRange | undefined };

/** The length of `block`, or else the task's estimate, at the end of its row. */
export function DurationLabel({ task, block }: DurationLabelProps): ReactElement {
  const { formatDuration } = useFormatters();
  const minutes = block ? (block.endMs - block.startMs) / MS_PER_MINUTE : task.estimatedMinutes;
  return (
    <Text variant="label" color="textSecondary" style={styles.label}>
      {minutes ? formatDuration(minutes) : null}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { alignSelf: "center", paddingLeft: spacing.xs, paddingRight: spacing.screen },
});
