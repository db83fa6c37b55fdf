import type { ReactElement } from "react";
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from "react-native";

import { hasTouchInput } from "@/components/drag/pointer-input";
import { Touchable } from "@/components/primitives/Touchable";
import { useRejectedChanges } from "@/data/hooks/sync";
import { type Bar, type BarLayout, layOutBars } from "@/domain/schedule/bar-layout";
import type { ScheduleItem } from "@/domain/schedule/items";
import type { DaySchedule } from "@/domain/schedule/schedule";
import type { BarMetrics } from "@/features/schedule/bar-metrics";
import { describeItem } from "@/features/schedule/describe-item";
import { findItemRejection } from "@/features/schedule/item-rejection";
import { ItemBars } from "@/features/schedule/ItemBars";
import { useOpenItem } from "@/features/schedule/navigation";
import { getHorizontalBounds } from "@/features/time-grid/timeline-metrics";
import { useLocalization } from "@/i18n";
import type { CalendarDate } from "@/lib/time";
import { radius, sizes } from "@/theme";

import { AllDayDragArea } from "./AllDayDragArea";

type AllDaySchedule = Pick<DaySchedule, "date" | "allDayItems">;

type AllDayRowProps = {
  days: readonly AllDaySchedule[];
  /** Called on a press of a button that represents several items. */
  onShowDay: (date: CalendarDate) => void;
  style?: StyleProp<ViewStyle>;
};

type ButtonLayout = { date: CalendarDate; items: ScheduleItem[]; bounds: ViewStyle };

const MAX_LANE_COUNT = 3;
/** In a lower window, the last lane would push the hours into the lower half. */
const MIN_HEIGHT_FOR_ALL_LANES = 640;
const DAY_METRICS = { laneHeight: sizes.touchTarget, barHeight: 36, variant: "label" } as const;
const MULTI_DAY_METRICS = { laneHeight: 26, barHeight: 24, variant: "micro" } as const;

function listDayButtons(days: readonly AllDaySchedule[]): ButtonLayout[] {
  return days
    .map(({ date, allDayItems }, dayIndex) => ({
      date,
      items: allDayItems,
      bounds: { ...getHorizontalBounds(dayIndex, days.length), top: 0, bottom: 0 },
    }))
    .filter(({ items }) => items.length > 0);
}

function listBarButtons(
  days: readonly AllDaySchedule[],
  { bars, hiddenCountBars, laneCount }: BarLayout<ScheduleItem>,
  rowHeight: number,
): ButtonLayout[] {
  const getBounds = ({ dayIndex, dayCount, laneIndex }: Bar<unknown>): ViewStyle => ({
    ...getHorizontalBounds(dayIndex, days.length, dayCount),
    top: (laneIndex * rowHeight) / laneCount,
    height: rowHeight / laneCount,
  });
  return days.flatMap(({ date, allDayItems }, dayIndex) => [
    ...bars
      .filter((bar) => bar.dayIndex === dayIndex)
      .map((bar) => ({ date, items: [bar.value], bounds: getBounds(bar) })),
    ...hiddenCountBars
      .filter((bar) => bar.dayIndex === dayIndex)
      .map((bar) => ({ date, items: allDayItems, bounds: getBounds(bar) })),
  ]);
}

export function AllDayRow({ days, onShowDay, style }: AllDayRowProps): ReactElement | null {
  const itemsByDay = days.map((day) => day.allDayItems);
  const isLowWindow = useWindowDimensions().height < MIN_HEIGHT_FOR_ALL_LANES;
  const layout = layOutBars(itemsByDay, isLowWindow ? MAX_LANE_COUNT - 1 : MAX_LANE_COUNT);
  if (layout.laneCount === 0) {
    return null;
  }

  const metrics: BarMetrics = {
    ...(days.length === 1 ? DAY_METRICS : MULTI_DAY_METRICS),
    rowDayCount: days.length,
  };
  const lanesHeight = layout.laneCount * metrics.laneHeight;
  const height = Math.max(lanesHeight, sizes.touchTarget);
  // If a lane is lower than the minimum touch target, all lanes of a day form one button.
  const buttons =
    hasTouchInput() && metrics.laneHeight < sizes.touchTarget
      ? listDayButtons(days)
      : listBarButtons(days, layout, height);

  return (
    <View style={style}>
      <AllDayDragArea dates={days.map((day) => day.date)} layout={layout} height={height}>
        <ItemBars layout={layout} metrics={metrics} style={{ top: (height - lanesHeight) / 2 }} />
        {buttons.map((button, index) => (
          <AllDayButton key={index} {...button} onShowDay={onShowDay} />
        ))}
      </AllDayDragArea>
    </View>
  );
}

type AllDayButtonProps = ButtonLayout & Pick<AllDayRowProps, "onShowDay">;

function AllDayButton({ date, items, bounds, onShowDay }: AllDayButtonProps): ReactElement {
  const localization = useLocalization();
  const openItem = useOpenItem();
  const rejectedChanges = useRejectedChanges();
  const onlyItem = items.length === 1 ? items[0] : undefined;

  function getAccessibleName(): string {
    if (onlyItem) {
      const isRejected = findItemRejection(rejectedChanges, onlyItem) !== undefined;
      return describeItem({ item: onlyItem, date, isRejected }, localization).accessibleName;
    }
    return localization.translate("schedule.allDayItems", {
      number: items.length,
      date: localization.formatters.formatLongDate(date),
    });
  }

  return (
    <Touchable
      aria-label={getAccessibleName()}
      feedback="highlight"
      onPress={() => (onlyItem ? openItem(onlyItem) : onShowDay(date))}
      style={[bounds, styles.button]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: "absolute", borderRadius: radius.block },
});
