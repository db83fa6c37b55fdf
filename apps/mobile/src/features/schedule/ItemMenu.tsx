import { compact } from "es-toolkit";
import { type ReactElement, useState } from "react";

import { type MenuItem, MenuSheet } from "@/components/overlays/MenuSheet";
import type { SheetVisibilityProps } from "@/components/overlays/Sheet";
import { useRejectedChanges } from "@/data/hooks/sync";
import { isItemDone, type ScheduleItem } from "@/domain/schedule/items";
import { useDescribeRejection } from "@/features/errors/use-describe-rejection";
import { useRetryChanges } from "@/features/errors/use-retry-changes";
import { SchedulePickerSheet } from "@/features/pickers/SchedulePickerSheet";
import { useTaskActions } from "@/features/tasks/use-task-actions";
import { useTranslate } from "@/i18n";

import { findItemRejection } from "./item-rejection";
import { useOpenItem } from "./navigation";
import { useScheduleActions } from "./use-schedule-actions";

type ItemMenuProps = SheetVisibilityProps & { item: ScheduleItem };

export function ItemMenu({ item, ...sheetProps }: ItemMenuProps): ReactElement {
  const translate = useTranslate();
  const describeRejection = useDescribeRejection();
  const openItem = useOpenItem();
  const { addTaskBlock, setItemRange, removeItem } = useScheduleActions();
  const { toggleTask } = useTaskActions();
  const retryChanges = useRetryChanges();
  const rejectedChange = findItemRejection(useRejectedChanges(), item);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isAddingBlock, setIsAddingBlock] = useState(false);

  const { task, startMs, endMs } = item;
  const isDone = isItemDone(item);
  const menuItems: (MenuItem | false | null | undefined)[] = [
    rejectedChange && {
      label: translate("common.retry"),
      subtitle: describeRejection(rejectedChange),
      icon: "alert-circle",
      iconColor: "error",
      onPress: () => retryChanges([rejectedChange.id]),
    },
    { label: translate("schedule.open"), icon: "open-outline", onPress: () => openItem(item) },
    task && {
      label: translate(isDone ? "schedule.reopen" : "schedule.complete"),
      icon: isDone ? "arrow-undo-outline" : "checkmark-circle-outline",
      onPress: () => toggleTask(task),
    },
    task && {
      label: translate("schedule.changeTime"),
      icon: "time-outline",
      onPress: () => setIsPickerOpen(true),
    },
    task &&
      !isDone && {
        label: translate("schedule.addBlock"),
        icon: "add-circle-outline",
        onPress: () => setIsAddingBlock(true),
      },
    {
      label: translate(task ? "schedule.unschedule" : "common.delete"),
      icon: task ? "remove-circle-outline" : "trash-outline",
      isDestructive: !task,
      onPress: () => removeItem(item),
    },
  ];

  return (
    <>
      <MenuSheet {...sheetProps} title={item.title} items={compact(menuItems)} />
      <SchedulePickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        range={{ startMs, endMs }}
        onSelect={(range) => (range ? setItemRange(item, range) : removeItem(item))}
      />
      <SchedulePickerSheet
        isOpen={isAddingBlock}
        onClose={() => setIsAddingBlock(false)}
        range={null}
        onSelect={(range) => task && range && addTaskBlock(task, range)}
      />
    </>
  );
}
