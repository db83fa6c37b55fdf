import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { useLocaleSettings } from "@/i18n";
import { addDays, type CalendarDate, DAYS_PER_WEEK, getWeekStart, listDates } from "@/lib/time";
import { spacing } from "@/theme";

import { DayCell } from "./DayCell";

type DaySelectorProps = {
  selectedDate: CalendarDate;
  today: CalendarDate;
  markedDates?: ReadonlySet<CalendarDate>;
  onSelect: (date: CalendarDate) => void;
};

const SWIPE_DISTANCE = 48;

/** The week of `selectedDate`. A horizontal swipe selects the same day of the adjacent week. */
export function DaySelector({
  selectedDate,
  today,
  markedDates,
  onSelect,
}: DaySelectorProps): ReactElement {
  const { firstDayOfWeek } = useLocaleSettings();
  const dates = listDates(getWeekStart(selectedDate, firstDayOfWeek), DAYS_PER_WEEK);

  const swipe = Gesture.Pan()
    .withTestId("day-selector-swipe")
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const direction = Math.sign(translationX || velocityX);
      if (isCompleted) {
        onSelect(addDays(selectedDate, -direction * DAYS_PER_WEEK));
      }
    });

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.week}>
        {dates.map((date) => (
          <DayCell
            key={date}
            date={date}
            hasWeekday
            isSelected={date === selectedDate}
            isToday={date === today}
            isMarked={markedDates?.has(date)}
            onSelect={onSelect}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  week: {
    flexDirection: "row",
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.xs + spacing.xxs,
  },
});
