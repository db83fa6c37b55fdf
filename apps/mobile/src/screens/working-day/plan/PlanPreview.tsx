import { sortBy } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SectionHeader } from "@/components/lists/SectionHeader";
import { SheetFlatList } from "@/components/overlays/SheetFlatList";
import { useSheetValue } from "@/components/overlays/use-sheet-value";
import type { DayPlan, PlanCandidate, ProposedBlock } from "@/domain/schedule/day-plan";
import type { ScheduleItem } from "@/domain/schedule/items";
import type { Task } from "@/domain/tables/rows";
import { editTask } from "@/domain/tasks/edit";
import { useRunAction } from "@/features/actions/use-run-action";
import { EstimatePickerSheet } from "@/features/pickers/EstimatePickerSheet";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import { BusyItemRow, ProposedBlockRow, UnplannedTaskRow } from "./PlanRows";
import { PlanSummary } from "./PlanSummary";

type UnplannedSection = "overflow" | "skipped";

type PreviewRow = { key: string } & (
  | { kind: "busy"; item: ScheduleItem }
  | { kind: "proposed"; block: ProposedBlock }
  | { kind: "header"; section: UnplannedSection }
  | { kind: "unplanned"; section: UnplannedSection; candidate: PlanCandidate }
);

type PlanPreviewProps = { plan: DayPlan; onToggleTask: (taskId: string) => void };

function listTimelineRows({ busyItems, blocks }: DayPlan): PreviewRow[] {
  return sortBy([...busyItems, ...blocks], ["startMs"]).map((value) =>
    "key" in value
      ? { kind: "busy", key: value.key, item: value }
      : { kind: "proposed", key: value.task.id, block: value },
  );
}

function listSectionRows(plan: DayPlan, section: UnplannedSection): PreviewRow[] {
  const rows = plan[section].map((candidate): PreviewRow => ({
    kind: "unplanned",
    key: candidate.task.id,
    section,
    candidate,
  }));
  return rows.length > 0 ? [{ kind: "header", key: section, section }, ...rows] : [];
}

/** The proposed schedule for the rest of the day, followed by the tasks that do not fit. */
export function PlanPreview({ plan, onToggleTask }: PlanPreviewProps): ReactElement {
  const translate = useTranslate();
  const runAction = useRunAction();
  const { value: pickerTask, openSheet: openPicker, sheetProps } = useSheetValue<Task>();
  const handlers = { onToggleTask, onEditEstimate: openPicker };

  function renderRow(row: PreviewRow): ReactElement {
    switch (row.kind) {
      case "busy":
        return <BusyItemRow item={row.item} />;
      case "proposed":
        return <ProposedBlockRow block={row.block} {...handlers} />;
      case "header":
        return (
          <SectionHeader
            title={translate(`planDay.sections.${row.section}`)}
            color={row.section === "overflow" ? "warning" : undefined}
          />
        );
      case "unplanned":
        return (
          <UnplannedTaskRow
            candidate={row.candidate}
            isSkipped={row.section === "skipped"}
            {...handlers}
          />
        );
    }
  }

  return (
    <>
      <SheetFlatList
        data={[
          ...listTimelineRows(plan),
          ...listSectionRows(plan, "skipped"),
          ...listSectionRows(plan, "overflow"),
        ]}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={<PlanSummary plan={plan} />}
        contentContainerStyle={styles.content}
      />
      {pickerTask && (
        <EstimatePickerSheet
          {...sheetProps}
          estimatedMinutes={pickerTask.estimatedMinutes}
          onSelect={(estimatedMinutes) =>
            runAction((context) => editTask(context, pickerTask.id, { estimatedMinutes }))
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.md } });
