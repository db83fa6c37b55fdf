import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useToday } from "@/data/hooks/clock";
import { isOccurrenceMoved } from "@/domain/recurrence/task-anchor";
import { listRecentOccurrences } from "@/domain/recurrence/task-history";
import type { Task } from "@/domain/tables/rows";
import { useLocaleSettings } from "@/i18n";
import { spacing } from "@/theme";

import { MovedOccurrenceNotice } from "./MovedOccurrenceNotice";
import { RecentOccurrences } from "./RecentOccurrences";

/** Renders nothing unless `task` is open and repeats. */
export function TaskSeriesSection({ task }: { task: Task }): ReactElement | null {
  const today = useToday();
  const { timeZone } = useLocaleSettings();
  if (!task.recurrenceRule || task.status === "done") {
    return null;
  }

  const isMoved = isOccurrenceMoved(task);
  const occurrences = listRecentOccurrences(task, today, timeZone);
  if (!isMoved && occurrences.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      {isMoved && <MovedOccurrenceNotice task={task} />}
      {occurrences.length > 0 && <RecentOccurrences occurrences={occurrences} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingVertical: spacing.sm, paddingHorizontal: spacing.screen },
});
