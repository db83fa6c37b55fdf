import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/buttons/Chip";
import { ChipRow } from "@/components/buttons/ChipRow";
import { freezeRow } from "@/components/lists/list-freeze";
import { Card } from "@/components/primitives/Card";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import { useToday } from "@/data/hooks/clock";
import { useCurrentUser, useTable } from "@/data/hooks/rows";
import { getEntryMinutes, getEntryTaskTitle } from "@/domain/diary/entries";
import { correctEstimate, type Correction, listCorrections } from "@/domain/reports/estimates";
import type { DiaryEntry } from "@/domain/tables/rows";
import { useRunAction } from "@/features/actions/use-run-action";
import { openEntry } from "@/features/navigation/open-entry";
import { useFormatters, useTranslate } from "@/i18n";
import { playHaptic } from "@/platform/haptics";
import { sizes, spacing } from "@/theme";

import { getEntryTitle } from "./entry-appearance";

/** An estimated entry with its corrections, each of which takes one tap. Its title opens it. */
export function EstimateCard({ entry }: { entry: DiaryEntry }): ReactElement {
  const translate = useTranslate();
  const { formatDuration, formatLoggedDuration, formatRelativeDateTime } = useFormatters();
  const runAction = useRunAction();
  const today = useToday();
  const user = useCurrentUser();
  const diaryEntries = useTable("diaryEntries");
  const tasks = useTable("tasks");
  const events = useTable("events");
  const corrections = listCorrections({ tables: { diaryEntries, tasks, events }, user }, entry);
  const title = getEntryTitle(entry, getEntryTaskTitle(entry, tasks), translate);

  function describeCorrection({ kind, minutes, isPartial }: Correction): string {
    const duration = formatDuration(minutes);
    return isPartial && (kind === "block" || kind === "keep")
      ? translate(`estimates.partialChoice.${kind}`, { duration })
      : translate(`estimates.choice.${kind}`, { duration });
  }

  function applyCorrection({ kind, minutes }: Correction): void {
    if (!freezeRow(entry.id, "remove")) {
      return;
    }
    playHaptic("selection");
    void runAction((context) => correctEstimate(context, entry.id, kind), {
      undoMessage:
        minutes > 0
          ? translate("diary.logged", { duration: formatDuration(minutes) })
          : translate("estimates.removed"),
    });
  }

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Touchable onPress={() => openEntry(entry.id)} style={styles.summary}>
        <View style={styles.texts}>
          <Text variant="row" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {translate(entry.source === "manual" ? "estimates.fromTimer" : "estimates.fromTask", {
              time: formatRelativeDateTime(Date.parse(entry.end), today),
            })}
          </Text>
        </View>
        <Text weight="semibold">{formatLoggedDuration(getEntryMinutes(entry), true)}</Text>
      </Touchable>
      <ChipRow isWrapping style={styles.corrections}>
        {corrections.map((correction, index) => (
          <Chip
            key={correction.kind}
            label={describeCorrection(correction)}
            isSuggested={index === 0 && correction.kind !== "none"}
            onPress={() => applyCorrection(correction)}
          />
        ))}
      </ChipRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    marginHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  texts: { flex: 1 },
  corrections: { paddingHorizontal: 0 },
});
