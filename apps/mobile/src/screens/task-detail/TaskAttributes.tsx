import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Chip, type ChipProps } from "@/components/buttons/Chip";
import { ChipRow } from "@/components/buttons/ChipRow";
import { useSheetGroup } from "@/components/overlays/use-sheet-group";
import { useCurrentUser, useTableSelector } from "@/data/hooks/rows";
import { getTaskBlockRange } from "@/domain/schedule/items";
import type { Task } from "@/domain/tables/rows";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import { AddAttributeSheet } from "./AddAttributeSheet";
import { TaskAttributeSheets } from "./TaskAttributeSheets";
import { useEditTask } from "./use-edit-task";
import { useResolveConflict } from "./use-resolve-conflict";
import { TASK_ATTRIBUTES, type TaskAttribute, useTaskChips } from "./use-task-chips";

/** An assignee's schedule and reminder are personal, so the task row is unchanged. */
const ASSIGNEE_EDITABLE_ATTRIBUTES: TaskAttribute[] = ["schedule", "reminder", "progress"];
/** The attributes in neither list are visible only to the owner. */
const ASSIGNEE_READ_ONLY_ATTRIBUTES: TaskAttribute[] = ["dueDate", "priority", "estimate"];

/** A chip for each attribute that is set, and one that offers the others. */
export function TaskAttributes({ task, isOwner }: { task: Task; isOwner: boolean }): ReactElement {
  const translate = useTranslate();
  const userId = useCurrentUser().id;
  const block = useTableSelector(({ events }) => getTaskBlockRange(task, events, userId));
  const chips = useTaskChips(task, block);
  const editTask = useEditTask(task.id);
  const resolveConflict = useResolveConflict(task);
  const { hasOpened, openSheet, getSheetProps } = useSheetGroup<TaskAttribute | "add">();
  const isDone = task.status === "done";

  function isEditable(attribute: TaskAttribute): boolean {
    return isOwner || ASSIGNEE_EDITABLE_ATTRIBUTES.includes(attribute);
  }

  async function editAttribute(attribute: TaskAttribute): Promise<void> {
    if (attribute === "someday") {
      await editTask({ isSomeday: !task.isSomeday });
    } else if (await resolveConflict(attribute)) {
      openSheet(attribute);
    }
  }

  function getChipHandlers(attribute: TaskAttribute): Pick<ChipProps, "onPress" | "onRemove"> {
    if (!isEditable(attribute) || (attribute === "progress" && isDone)) {
      return {};
    }
    const handleEdit = (): void => void editAttribute(attribute);
    return attribute === "someday" ? { onRemove: handleEdit } : { onPress: handleEdit };
  }

  const visibleAttributes = TASK_ATTRIBUTES.filter(
    (attribute) => isEditable(attribute) || ASSIGNEE_READ_ONLY_ATTRIBUTES.includes(attribute),
  );
  const unsetAttributes = TASK_ATTRIBUTES.filter(
    (attribute) => isEditable(attribute) && !chips[attribute],
  );

  return (
    <>
      <ChipRow isWrapping style={styles.chips}>
        {visibleAttributes.map((attribute) => {
          const chip = chips[attribute];
          return chip && <Chip key={attribute} {...chip} {...getChipHandlers(attribute)} />;
        })}
        {!isDone && unsetAttributes.length > 0 && (
          <Chip
            icon="add"
            isSuggested
            label={translate("common.add")}
            aria-label={translate("taskDetail.addDetails")}
            onPress={() => openSheet("add")}
          />
        )}
      </ChipRow>
      <AddAttributeSheet
        {...getSheetProps("add")}
        attributes={unsetAttributes}
        onSelect={editAttribute}
      />
      {hasOpened && <TaskAttributeSheets task={task} block={block} getSheetProps={getSheetProps} />}
    </>
  );
}

const styles = StyleSheet.create({ chips: { paddingVertical: spacing.xs } });
