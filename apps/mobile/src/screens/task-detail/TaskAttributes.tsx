import type { ReactElement } from "react";

import { Chip } from "@/components/buttons/Chip";
import { ChipRow } from "@/components/buttons/ChipRow";
import { useSheetGroup } from "@/components/overlays/use-sheet-group";
import { useCurrentUser, useTableSelector } from "@/data/hooks/rows";
import { getTaskBlockRange } from "@/domain/schedule/items";
import type { Task } from "@/domain/tables/rows";
import { useTranslate } from "@/i18n";
import { useIsNarrowWindow } from "@/theme/window-size";

import { type AttributeSheet, TaskAttributeSheets } from "./TaskAttributeSheets";
import { useResolveConflict } from "./use-resolve-conflict";
import {
  MAIN_ATTRIBUTES,
  PLANNING_ATTRIBUTES,
  type TaskAttribute,
  useTaskChips,
} from "./use-task-chips";

const OWNER_ATTRIBUTES = [...MAIN_ATTRIBUTES, ...PLANNING_ATTRIBUTES];
/** The other attributes are visible only to the owner. */
const ASSIGNEE_ATTRIBUTES: TaskAttribute[] = ["schedule", "dueDate", "priority", "estimate"];

/** A chip for each attribute that is set, followed by one for each that can be added. */
export function TaskAttributes({ task, isOwner }: { task: Task; isOwner: boolean }): ReactElement {
  const translate = useTranslate();
  const userId = useCurrentUser().id;
  const block = useTableSelector(({ events }) => getTaskBlockRange(task, events, userId));
  const chips = useTaskChips(task, block);
  const resolveConflict = useResolveConflict(task);
  const sheets = useSheetGroup<AttributeSheet>();
  const isNarrowWindow = useIsNarrowWindow();

  /** An assignee's schedule is a personal block, so the task row is unchanged. */
  function isEditable(attribute: TaskAttribute): boolean {
    return isOwner || attribute === "schedule";
  }

  async function editAttribute(attribute: TaskAttribute): Promise<void> {
    if (await resolveConflict(attribute)) {
      sheets.openSheet(attribute === "someday" ? "more" : attribute);
    }
  }

  const canAdd = task.status !== "done";
  const unsetAttributes = MAIN_ATTRIBUTES.filter(
    (attribute) => canAdd && isEditable(attribute) && !chips[attribute],
  );

  const placeholderChips = (
    <>
      {unsetAttributes.map((attribute) => (
        <Chip
          key={attribute}
          icon="add"
          isPlaceholder
          label={translate(`taskDetail.add.${attribute}`)}
          onPress={() => editAttribute(attribute)}
        />
      ))}
      {canAdd && isOwner && (
        <Chip
          icon="ellipsis-horizontal"
          isPlaceholder
          isLabelHidden
          label={translate("taskDetail.add.more")}
          onPress={() => sheets.openSheet("more")}
        />
      )}
    </>
  );

  return (
    <>
      <ChipRow isWrapping>
        {(isOwner ? OWNER_ATTRIBUTES : ASSIGNEE_ATTRIBUTES).map((attribute) => {
          const chip = chips[attribute];
          if (!chip) {
            return null;
          }
          if (!isEditable(attribute)) {
            return <Chip key={attribute} {...chip} />;
          }
          return <Chip key={attribute} {...chip} onPress={() => editAttribute(attribute)} />;
        })}
        {!isNarrowWindow && placeholderChips}
      </ChipRow>
      {/* In a narrow window they would wrap onto four rows, so they scroll in one. */}
      {isNarrowWindow && <ChipRow>{placeholderChips}</ChipRow>}
      {sheets.hasOpened && <TaskAttributeSheets task={task} block={block} {...sheets} />}
    </>
  );
}
