import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Slider } from "@/components/inputs/Slider";
import { Text } from "@/components/primitives/Text";
import type { Task } from "@/domain/tables/rows";
import { useTaskActions } from "@/features/tasks/use-task-actions";
import { useFormatters, useTranslate } from "@/i18n";
import { playHaptic } from "@/platform/haptics";
import { sizes, spacing } from "@/theme";

const PERCENT_STEP = 10;

/** Saves on release, so that one gesture writes one diary entry. */
export function TaskProgress({ task }: { task: Task }): ReactElement {
  const translate = useTranslate();
  const { formatPercent } = useFormatters();
  const { setPercentDone } = useTaskActions();
  const [draggedPercent, setDraggedPercent] = useState<number | null>(null);
  const percent = draggedPercent ?? task.percentDone;

  function previewPercent(nextPercent: number): void {
    if (nextPercent === percent) {
      return;
    }
    playHaptic("selection");
    setDraggedPercent(nextPercent);
  }

  async function savePercent(nextPercent: number): Promise<void> {
    await setPercentDone(task.id, nextPercent);
    setDraggedPercent(null);
  }

  return (
    <View style={styles.row}>
      <View style={styles.slider}>
        <Slider
          label={translate("taskDetail.percentDone")}
          value={percent}
          maxValue={100}
          step={PERCENT_STEP}
          disabled={task.status === "done"}
          onChange={previewPercent}
          onRelease={savePercent}
        />
      </View>
      <Text weight="semibold" align="right" isTabular style={styles.percent}>
        {formatPercent(percent)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  slider: { flex: 1 },
  percent: { minWidth: sizes.touchTarget },
});
