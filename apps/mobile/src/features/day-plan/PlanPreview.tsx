import { sortBy, xor } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AnimatedList } from "@/components/lists/AnimatedList";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { SheetFlatList } from "@/components/overlays/SheetFlatList";
import { useSheetValue } from "@/components/overlays/use-sheet-value";
import type { DayPlan, PlanChoices, PlannedBlock, UnplannedTask } from "@/domain/planning/day-plan";
import type { PlanCandidate } from "@/domain/planning/plan-candidates";
import { getEstimatedDurationMs } from "@/domain/planning/working-hours";
import type { ScheduleItem } from "@/domain/schedule/items";
import { editTask } from "@/domain/tasks/edit";
import { useRunAction } from "@/features/actions/use-run-action";
import { EstimatePickerSheet } from "@/features/pickers/EstimatePickerSheet";
import { useTranslate } from "@/i18n";
import type { CalendarDate } from "@/lib/time";
import { spacing } from "@/theme";

import { MoveDateMenu } from "./MoveDateMenu";
import { FixedItemRow, PlannedBlockRow, UnplannedTaskRow } from "./PlanRows";
import { PlanSummary } from "./PlanSummary";

type UnplannedSection = "overflow" | "skipped";

type PreviewRow = { key: string } & (
  | { kind: "fixed"; item: ScheduleItem }
  | { kind: "planned"; block: PlannedBlock }
  | { kind: "header"; section: UnplannedSection }
  | { kind: "unplanned"; section: UnplannedSection; unplanned: UnplannedTask }
);

type PlanPreviewProps = {
  plan: DayPlan;
  today: CalendarDate;
  choices: PlanChoices;
  onChange: (choices: PlanChoices) => void;
};

function listTimelineRows({ fixedItems, blocks }: DayPlan): PreviewRow[] {
  return sortBy([...fixedItems, ...blocks], ["startMs"]).map((value) =>
    "reason" in value
      ? { kind: "planned", key: value.key, block: value }
      : { kind: "fixed", key: value.key, item: value },
  );
}

function listSectionRows(plan: DayPlan, section: UnplannedSection): PreviewRow[] {
  const rows = plan[section].map((unplanned): PreviewRow => ({
    kind: "unplanned",
    key: unplanned.key,
    section,
    unplanned,
  }));
  return rows.length > 0 ? [{ kind: "header", key: section, section }, ...rows] : [];
}

/** The proposed schedule for the rest of the day, followed by the tasks that are not part of it. */
export function PlanPreview({ plan, today, choices, onChange }: PlanPreviewProps): ReactElement {
  const translate = useTranslate();
  const runAction = useRunAction();
  const estimatePicker = useSheetValue<PlanCandidate>();
  const dateMenu = useSheetValue<UnplannedTask>();
  const { value: estimatedCandidate } = estimatePicker;
  const { value: movedTask } = dateMenu;

  function toggleCandidate({ key }: PlanCandidate): void {
    onChange({ ...choices, skippedKeys: xor(choices.skippedKeys, [key]) });
  }

  function setEstimate({ key, task }: PlanCandidate, estimatedMinutes: number | null): void {
    const durationMs = getEstimatedDurationMs({ ...task, estimatedMinutes });
    onChange({ ...choices, durationsByKey: { ...choices.durationsByKey, [key]: durationMs } });
    void runAction((context) => editTask(context, task.id, { estimatedMinutes }));
  }

  function setMoveDate({ key }: PlanCandidate, date: CalendarDate | null): void {
    onChange({ ...choices, moveDatesByKey: { ...choices.moveDatesByKey, [key]: date } });
  }

  function renderRow(row: PreviewRow): ReactElement {
    const rowProps = { today, onToggle: toggleCandidate, onEditEstimate: estimatePicker.openSheet };
    switch (row.kind) {
      case "fixed":
        return <FixedItemRow item={row.item} />;
      case "planned":
        return <PlannedBlockRow block={row.block} {...rowProps} />;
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
            unplanned={row.unplanned}
            isSkipped={row.section === "skipped"}
            onChooseDate={dateMenu.openSheet}
            {...rowProps}
          />
        );
    }
  }

  return (
    <>
      <AnimatedList
        ListComponent={SheetFlatList}
        data={[
          ...listTimelineRows(plan),
          ...listSectionRows(plan, "overflow"),
          ...listSectionRows(plan, "skipped"),
        ]}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={<PlanSummary plan={plan} today={today} />}
        contentContainerStyle={styles.content}
      />
      {estimatedCandidate && (
        <EstimatePickerSheet
          {...estimatePicker.sheetProps}
          estimatedMinutes={estimatedCandidate.task.estimatedMinutes}
          onSelect={(estimatedMinutes) => setEstimate(estimatedCandidate, estimatedMinutes)}
        />
      )}
      {movedTask && (
        <MoveDateMenu
          {...dateMenu.sheetProps}
          unplanned={movedTask}
          planDate={plan.date}
          today={today}
          onSelect={(date) => setMoveDate(movedTask, date)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.md } });
