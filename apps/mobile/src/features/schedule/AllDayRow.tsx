import { Fragment, type ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { getBarBounds } from "@/components/schedule/timeline-metrics";
import { Touchable } from "@/components/ui/Touchable";
import { layOutBars } from "@/domain/schedule/bar-layout";
import type { ScheduleItem } from "@/domain/schedule/items";
import type { DaySchedule } from "@/domain/schedule/schedule";
import { useFormatters, useTranslate } from "@/i18n";
import type { CalendarDate } from "@/lib/time";

import { HiddenCountBar, ItemBar } from "./ItemBar";
import { useOpenItem } from "./navigation";
import { useItemText } from "./use-item-text";

type AllDayRowProps = {
  days: readonly Pick<DaySchedule, "date" | "allDayItems">[];
  /** Called for a day that has more items than fit. */
  onShowDay: (date: CalendarDate) => void;
  style?: StyleProp<ViewStyle>;
};

const WEEK_LANE_HEIGHT = 26;
const DAY_LANE_HEIGHT = 34;
const MAX_LANE_COUNT = 3;

export function AllDayRow({ days, onShowDay, style }: AllDayRowProps): ReactElement | null {
  const translate = useTranslate();
  const { formatLongDate } = useFormatters();
  const itemsByDay = days.map((day) => day.allDayItems);
  const { bars, hiddenCounts, laneCount } = layOutBars(itemsByDay, MAX_LANE_COUNT);
  if (laneCount === 0) {
    return null;
  }

  const isSingleDay = days.length === 1;
  const laneHeight = isSingleDay ? DAY_LANE_HEIGHT : WEEK_LANE_HEIGHT;
  return (
    <View style={style}>
      <View style={{ height: laneCount * laneHeight }}>
        {days.map(({ date }, dayIndex) => {
          const hiddenCount = hiddenCounts[dayIndex] ?? 0;
          const countPosition = { dayIndex, dayCount: 1, laneIndex: laneCount - 1 };
          return (
            <Fragment key={date}>
              {bars
                .filter((bar) => bar.dayIndex === dayIndex)
                .map((bar) => (
                  <AllDayButton
                    key={bar.value.key}
                    item={bar.value}
                    date={date}
                    isLarge={isSingleDay}
                    style={getBarBounds(bar, days.length, laneHeight)}
                  />
                ))}
              {hiddenCount > 0 && (
                <Touchable
                  aria-label={translate("schedule.hiddenItems", {
                    number: hiddenCount,
                    date: formatLongDate(date),
                  })}
                  onPress={() => onShowDay(date)}
                  style={getBarBounds(countPosition, days.length, laneHeight)}
                >
                  <HiddenCountBar hiddenCount={hiddenCount} />
                </Touchable>
              )}
            </Fragment>
          );
        })}
      </View>
    </View>
  );
}

type AllDayButtonProps = {
  item: ScheduleItem;
  date: CalendarDate;
  isLarge: boolean;
  style: ViewStyle;
};

function AllDayButton({ item, date, isLarge, style }: AllDayButtonProps): ReactElement {
  const openItem = useOpenItem();
  const { accessibleName } = useItemText(item, date);
  return (
    <Touchable aria-label={accessibleName} onPress={() => openItem(item)} style={style}>
      <ItemBar item={item} isLarge={isLarge} />
    </Touchable>
  );
}
