import { xor } from "es-toolkit";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/buttons/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { Sheet, type SheetVisibilityProps } from "@/components/overlays/Sheet";
import { useNowMs } from "@/data/hooks/clock";
import { useCurrentUser, useTable } from "@/data/hooks/rows";
import { applyDayPlan, type DayPlan, planDay } from "@/domain/schedule/day-plan";
import { useRunAction } from "@/features/actions/use-run-action";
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

export function PlanDaySheet(props: PlanDaySheetProps): ReactElement {
  const { date, today, isOpen, onClose } = props;
  const translate = useTranslate();
  const { formatDate } = useFormatters();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      layout="list"
      title={
        date === today
          ? translate("planDay.title")
          : translate("planDay.titleForDate", { date: formatDate(date, today) })
      }
      action={{ label: translate("common.cancel"), onPress: onClose }}
    >
      <PlanContent {...props} />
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
  const { formatMinuteOfDay } = useFormatters();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const runAction = useRunAction();
  const user = useCurrentUser();
  const nowMs = useNowMs();
  const tables = { tasks: useTable("tasks"), events: useTable("events") };
  const [skippedTaskIds, setSkippedTaskIds] = useState<string[]>([]);
  // Applying the plan empties the computed one, so the closing sheet renders this snapshot.
  const [appliedPlan, setAppliedPlan] = useState<DayPlan | null>(null);
  const plan = appliedPlan ?? planDay({ tables, user, nowMs }, date, skippedTaskIds);
  const blockCount = plan.blocks.length;

  async function applyPlan(): Promise<void> {
    setAppliedPlan(plan);
    playHaptic("complete");
    const changes = await runAction((context) => applyDayPlan(context, plan), {
      undoMessage: translate("planDay.applied", { count: blockCount }),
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

  const nextDayAction = {
    label: translate(date === today ? "planDay.planTomorrow" : "planDay.planNextDay"),
    onPress: (): void => onSelectDate(addDays(date, 1)),
  };

  if (plan.candidateCount === 0) {
    return (
      <EmptyState
        icon="color-wand-outline"
        title={translate("planDay.empty.title")}
        message={translate("planDay.empty.message")}
        action={{ label: translate("planDay.empty.action"), onPress: handleAddTask }}
      />
    );
  }

  if (plan.freeMs === 0) {
    return (
      <EmptyState
        icon="moon-outline"
        title={translate("planDay.noTime.title")}
        message={translate("planDay.noTime.message", {
          count: plan.candidateCount,
          start: formatMinuteOfDay(user.workdayStartMinute),
          end: formatMinuteOfDay(user.workdayEndMinute),
        })}
        action={nextDayAction}
      />
    );
  }

  return (
    <>
      <PlanPreview
        plan={plan}
        onToggleTask={(taskId) => setSkippedTaskIds(xor(skippedTaskIds, [taskId]))}
      />
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
        {blockCount > 0 ? (
          <Button
            label={translate("planDay.apply", { count: blockCount })}
            disabled={appliedPlan !== null}
            onPress={applyPlan}
          />
        ) : (
          <Button variant="tinted" {...nextDayAction} />
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
    borderTopWidth: sizes.hairline,
    borderColor: colors.separator,
  },
}));
