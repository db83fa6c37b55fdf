import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import type { DragItem } from "@/components/drag/drag-context";
import { DragArea } from "@/components/drag/DragArea";
import { useSheetValue } from "@/components/overlays/use-sheet-value";
import { useNowMs } from "@/data/hooks/clock";
import { useCurrentUser, useTableSelector } from "@/data/hooks/rows";
import { getBlockStatus } from "@/domain/planning/block-status";
import type { ScheduleBlock } from "@/domain/schedule/blocks";
import {
  type EventItem,
  isItemEditable,
  isTaskBlock,
  type ScheduleItem,
} from "@/domain/schedule/items";
import type { DaySchedule } from "@/domain/schedule/schedule";
import { getMovedRange, getResizedRange, SLOT_MINUTES } from "@/domain/schedule/slots";
import { EventMenu } from "@/features/schedule/EventMenu";
import { useOpenItem } from "@/features/schedule/navigation";
import { useGetItemAppearance } from "@/features/schedule/use-get-item-appearance";
import { useScheduleActions } from "@/features/schedule/use-schedule-actions";
import { openTaskMenu } from "@/features/tasks/task-menu-request";
import { EmptySlots } from "@/features/time-grid/EmptySlots";
import { useCompactFontScale } from "@/features/time-grid/LineBox";
import { useLocaleSettings, useTranslate } from "@/i18n";

import { layOutBlocks, listDragTargets } from "./block-layout";
import { findDraggedBlock } from "./resolve-drop";
import { TimelineBlock } from "./TimelineBlock";

type TimelineBlocksProps = {
  days: readonly DaySchedule[];
  areaWidth: number;
  draggedBlockKey: string | null;
  scrollY: SharedValue<number>;
  onPressSlot: (dayIndex: number, minuteOfDay: number) => void;
};

const ADJUSTMENT_NAMES = ["moveEarlier", "moveLater", "shorten", "extend"] as const;

/** The blocks of `days` and the empty slots between them, with their gestures and menu. */
export function TimelineBlocks({
  days,
  areaWidth,
  draggedBlockKey,
  scrollY,
  onPressSlot,
}: TimelineBlocksProps): ReactElement {
  const translate = useTranslate();
  const { timeZone } = useLocaleSettings();
  const fontScale = useCompactFontScale();
  const openItem = useOpenItem();
  const getAppearance = useGetItemAppearance();
  const user = useCurrentUser();
  const nowMs = useNowMs();
  const { setItemRange } = useScheduleActions();
  const { value: menuItem, openSheet: openEventMenu, sheetProps } = useSheetValue<EventItem>();

  const layouts = layOutBlocks(days, areaWidth, fontScale);
  const statuses = useTableSelector((tables) =>
    layouts.map(({ block }) => getBlockStatus({ tables, user, nowMs }, block.item)),
  );
  const accessibilityActions = [
    ...ADJUSTMENT_NAMES.map((name) => ({
      name,
      label: translate(`schedule.${name}`, { minutes: SLOT_MINUTES }),
    })),
    { name: "openMenu", label: translate("common.moreActions") },
  ];

  function openMenu(item: ScheduleItem): void {
    if (isTaskBlock(item)) {
      openTaskMenu({ taskId: item.task.id, block: item });
    } else if (item.event && isItemEditable(item)) {
      openEventMenu(item);
    } else {
      openItem(item);
    }
  }

  function runAccessibilityAction(block: ScheduleBlock, actionName: string): unknown {
    const { item } = block;
    switch (actionName) {
      case "moveEarlier":
        return setItemRange(item, getMovedRange(block, { dayDelta: 0, slotDelta: -1 }, timeZone));
      case "moveLater":
        return setItemRange(item, getMovedRange(block, { dayDelta: 0, slotDelta: 1 }, timeZone));
      case "shorten":
        return setItemRange(item, getResizedRange(block, -1, timeZone));
      case "extend":
        return setItemRange(item, getResizedRange(block, 1, timeZone));
      case "openMenu":
        return openMenu(item);
    }
  }

  function handleReleaseInPlace(dragItem: DragItem): void {
    const block = findDraggedBlock(days, dragItem);
    if (block) {
      openMenu(block.item);
    }
  }

  return (
    <>
      <DragArea
        targets={listDragTargets(layouts)}
        onReleaseInPlace={handleReleaseInPlace}
        style={StyleSheet.absoluteFill}
      >
        <EmptySlots dayCount={days.length} onPress={onPressSlot} />
        {layouts.map((layout, index) => (
          <TimelineBlock
            key={layout.block.key}
            layout={layout}
            appearance={getAppearance(layout.block.item, statuses[index] === "slipped")}
            status={statuses[index]}
            areaWidth={areaWidth}
            fontScale={fontScale}
            isDragged={layout.block.key === draggedBlockKey}
            scrollY={scrollY}
            accessibilityActions={accessibilityActions}
            onAccessibilityAction={runAccessibilityAction}
            onOpen={openItem}
            onOpenMenu={openMenu}
          />
        ))}
      </DragArea>
      {menuItem && <EventMenu {...sheetProps} item={menuItem} />}
    </>
  );
}
