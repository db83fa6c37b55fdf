import { type ReactElement, useState } from "react";
import { type Control, useController, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { ListRow } from "@/components/lists/ListRow";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { useCurrentUser, useRow } from "@/data/hooks/rows";
import { TaskPickerSheet } from "@/features/pickers/TaskPickerSheet";
import { useTranslate } from "@/i18n";
import { formatInstant, getDateInZone, getDayRange } from "@/lib/time";
import { spacing } from "@/theme";

import type { EntryValues } from "./entry-values";

export function EntryTaskField({ control }: { control: Control<EntryValues> }): ReactElement {
  const translate = useTranslate();
  const { value: taskId, onChange } = useController({ control, name: "taskId" }).field;
  const { value: formerTitle, onChange: setFormerTitle } = useController({
    control,
    name: "formerTaskTitle",
  }).field;
  const task = useRow("tasks", taskId);
  const { timeZone } = useCurrentUser();
  const date = getDateInZone(useWatch({ control, name: "range" }).startMs, timeZone);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectTask(selectedId: string | null): void {
    onChange(selectedId);
    setFormerTitle(null);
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
