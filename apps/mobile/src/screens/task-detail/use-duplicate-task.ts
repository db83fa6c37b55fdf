import type { ComponentProps } from "react";

import type { DatePickerSheet } from "@/components/dates/DatePickerSheet";
import { useSheetValue } from "@/components/overlays/use-sheet-value";
import { useAccount } from "@/data/account/account-context";
import { useToday } from "@/data/hooks/clock";
import { duplicateTask, findReferenceDate } from "@/domain/task-detail/duplicate";
import { useRunAction } from "@/features/actions/use-run-action";
import { useLeaveTask, useOpenTask } from "@/features/navigation/use-open-task";
import { useTranslate } from "@/i18n";
import type { CalendarDate } from "@/lib/time";

type Duplication = {
  /** Creates and opens the copy, after asking for its date if the task or a subtask has one. */
  startDuplication: () => void;
  datePickerProps: ComponentProps<typeof DatePickerSheet>;
};

export function useDuplicateTask(taskId: string): Duplication {
  const translate = useTranslate();
  const runAction = useRunAction();
  const openTask = useOpenTask();
  const leaveTask = useLeaveTask();
  const today = useToday();
  const { store } = useAccount();
  const datePicker = useSheetValue<CalendarDate>();

  async function createCopy(newDate: CalendarDate | null): Promise<void> {
    const changes = await runAction((context) => duplicateTask(context, taskId, newDate), {
      undoMessage: translate("taskDetail.duplicate.done"),
      onUndo: ([copy]) => copy && leaveTask(copy.rowId, taskId),
    });
    if (changes?.[0]) {
      openTask(changes[0].rowId);
    }
  }

  function startDuplication(): void {
    const referenceDate = findReferenceDate(store.getActionContext(), taskId);
    if (referenceDate) {
      datePicker.openSheet(referenceDate);
    } else {
      void createCopy(null);
    }
  }

  return {
    startDuplication,
    datePickerProps: {
      ...datePicker.sheetProps,
      title: translate("taskDetail.duplicate.dateTitle"),
      selectedDate: datePicker.value,
      today,
      onSelect: createCopy,
    },
  };
}
