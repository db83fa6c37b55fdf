import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/buttons/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { Sheet, type SheetVisibilityProps } from "@/components/overlays/Sheet";
import { Text } from "@/components/primitives/Text";
import {
  applyDayPlan,
  countChangedTasks,
  type DayPlan,
  NO_PLAN_CHOICES,
  type PlanChoices,
  planDay,
} from "@/domain/planning/day-plan";
import { listPostponedTaskIds } from "@/domain/planning/postponements";
import { useRunAction } from "@/features/actions/use-run-action";
import { usePlanningInput } from "@/features/planning/use-planning-input";
import { usePostponements } from "@/features/planning/use-postponements";
import { useFormatters, useTranslate } from "@/i18n";
import { addDays, type CalendarDate } from "@/lib/time";
import { playHaptic } from "@/platform/haptics";
import { createThemedStyles, sizes, spacing } from "@/theme";

import { PlanPreview } from "./PlanPreview";

type PlanDaySheetProps = SheetVisibilityProps & {
  date: CalendarDate;
  today: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
  onAddTask: () => void;
};

/** The preview of Plan my day and of Re-plan. */
export function PlanDaySheet(props: PlanDaySheetProps): ReactElement {
  const translate = useTranslate();
  return (
    <Sheet
      isOpen={props.isOpen}
      onClose={props.onClose}
      layout="list"
      label={translate("planDay.title")}
    >
      <PlanContent key={props.date} {...props} />
    </Sheet>
  );
}

function PlanContent({
  date,
  today,
  onClose,
  onSelectDate,
  onAddTask,
}: PlanDaySheetProps): ReactElement {
  const translate = useTranslate();
  const { formatDate, formatTime } = useFormatters();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const runAction = useRunAction();
  const input = usePlanningInput();
  const { getPostponements } = usePostponements();
  // A postponed task is due soon, so the plan would otherwise bring it back.
  const [choices, setChoices] = useState<PlanChoices>(() => ({
    ...NO_PLAN_CHOICES,
    skippedKeys: listPostponedTaskIds(input.tables.tasks, getPostponements(), date),
  }));
  // Applying the plan changes the computed one, so the closing sheet renders this snapshot.
  const [appliedPlan, setAppliedPlan] = useState<DayPlan | null>(null);
  const plan = appliedPlan ?? planDay(input, date, choices);
  const unplannedTasks = [...plan.overflow, ...plan.skipped];
  const isEmpty = plan.blocks.length + unplannedTasks.length === 0;
  const isUpdate = plan.isRepair || unplannedTasks.some(({ moveDate }) => moveDate !== null);
  const count = countChangedTasks(plan);

  function getTitle(): string {
    if (date !== today) {
      return translate("planDay.titleForDate", { date: formatDate(date, today) });
    }
    return plan.isRepair && plan.freeMinutes > 0
      ? translate("planDay.repairTitle", { time: formatTime(plan.range.startMs) })
      : translate("planDay.title");
  }

  async function applyPlan(): Promise<void> {
    setAppliedPlan(plan);
    playHaptic("complete");
    const changes = await runAction((context) => applyDayPlan(context, plan), {
      undoMessage: translate(isUpdate ? "planDay.updated" : "planDay.applied", { count }),
    });
    if (changes) {
      onClose();
    } else {
      setAppliedPlan(null);
    }
  }

  function handleAddTask(): void {
    onClose();
    onAddTask();
  }

  return (
    <>
      <View style={styles.header}>
        <Text role="heading" aria-level={2} variant="title" style={styles.title}>
          {getTitle()}
        </Text>
        <Button variant="plain" size="small" label={translate("common.cancel")} onPress={onClose} />
      </View>
      {isEmpty ? (
        <EmptyState
          icon="color-wand-outline"
          title={translate("planDay.empty.title")}
          message={translate("planDay.empty.message")}
          action={{ label: translate("planDay.empty.action"), onPress: handleAddTask }}
        />
      ) : (
        <>
          <PlanPreview plan={plan} today={today} choices={choices} onChange={setChoices} />
          <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
            {(count === 0 || plan.freeMinutes === 0) && (
              <Button
                variant="tinted"
                label={translate(date === today ? "planDay.planTomorrow" : "planDay.planNextDay")}
                onPress={() => onSelectDate(addDays(date, 1))}
                style={styles.button}
              />
            )}
            {count > 0 && (
              <Button
                label={translate(isUpdate ? "planDay.update" : "planDay.apply", { count })}
                disabled={appliedPlan !== null}
                onPress={applyPlan}
                style={styles.button}
              />
            )}
          </View>
        </>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.screen,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, paddingVertical: spacing.xs },
  footer: {
    flexDirection: "row",
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
    borderTopWidth: sizes.hairline,
    borderColor: colors.separator,
  },
  button: { flex: 1 },
}));
