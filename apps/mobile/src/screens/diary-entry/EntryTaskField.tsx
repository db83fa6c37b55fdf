import { type ReactElement, useState } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { ListRow } from "@/components/lists/ListRow";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { useCurrentUser, useRow } from "@/data/hooks/rows";
import { TaskPickerSheet } from "@/features/pickers/TaskPickerSheet";
import { useTranslate } from "@/i18n";
import { formatInstant, getDateInZone, getDayRange } from "@/lib/time";
import { spacing } from "@/theme";

import type { EntryValues } from "./entry-values";

export function EntryTaskField({ form }: { form: UseFormReturn<EntryValues> }): ReactElement {
  const translate = useTranslate();
  const { control, setValue } = form;
  const [taskId, formerTitle] = useWatch({ control, name: ["taskId", "formerTaskTitle"] });
  const task = useRow("tasks", taskId);
  const { timeZone } = useCurrentUser();
  const date = getDateInZone(useWatch({ control, name: "range" }).startMs, timeZone);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectTask(selectedId: string | null): void {
    setValue("taskId", selectedId, { shouldDirty: true });
    setValue("formerTaskTitle", null, { shouldDirty: true });
    if (formerTitle !== null && selectedId !== null) {
      // These came from the deleted task, and would override those of the new one.
      setValue("contextId", null, { shouldDirty: true });
      setValue("contactId", null, { shouldDirty: true });
    }
  }

  return (
    <>
      <SectionHeader title={translate("diary.form.task")} style={styles.header} />
      <ListRow
        icon="checkmark-circle-outline"
        title={task?.title ?? formerTitle ?? translate("diary.noTask")}
        hasChevron
        onPress={() => setIsPickerOpen(true)}
      />
      <TaskPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={translate("diary.form.task")}
        selectedId={formerTitle === null ? taskId : undefined}
        completedSince={formatInstant(getDayRange(date, timeZone).startMs)}
        onSelect={selectTask}
      />
    </>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: -spacing.sm } });
