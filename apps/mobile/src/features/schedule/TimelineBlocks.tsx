import { memo, type ReactElement } from "react";
import type { SharedValue } from "react-native-reanimated";

import { getDrawnInterval } from "@/components/schedule/timeline-metrics";
import { TimelineColumn } from "@/components/schedule/TimelineColumn";
import { useSheetValue } from "@/components/ui/use-sheet-value";
import type { ScheduleItem } from "@/domain/schedule/items";
import { assignLanes } from "@/domain/schedule/overlap-layout";
import type { DaySchedule } from "@/domain/schedule/schedule";

import { ItemMenu } from "./ItemMenu";
import { useOpenItem } from "./navigation";
import { TimelineBlock } from "./TimelineBlock";
import { useScheduleActions } from "./use-schedule-actions";

type TimelineBlocksProps = {
  days: readonly DaySchedule[];
  columnWidth: number;
  scrollY: SharedValue<number>;
};

/** Memoized, so that the drop preview and the current-time line move without rendering a block. */
export const TimelineBlocks = memo(function TimelineBlocks({
  days,
  columnWidth,
  scrollY,
}: TimelineBlocksProps): ReactElement {
  const openItem = useOpenItem();
  const { setItemRange } = useScheduleActions();
  const menu = useSheetValue<ScheduleItem>();

  return (
    <>
      {days.map(({ date, blocks }, dayIndex) => (
        <TimelineColumn key={date} dayIndex={dayIndex} dayCount={days.length}>
          {assignLanes(blocks, getDrawnInterval).map((placement) => (
            <TimelineBlock
              key={placement.value.key}
              placement={placement}
              date={date}
              columnWidth={columnWidth}
              scrollY={scrollY}
              onOpen={openItem}
              onOpenMenu={menu.openSheet}
              onChangeRange={setItemRange}
            />
          ))}
        </TimelineColumn>
      ))}
      {menu.value && <ItemMenu {...menu.sheetProps} item={menu.value} />}
    </>
  );
});
