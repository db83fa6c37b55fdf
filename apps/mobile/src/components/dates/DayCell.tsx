import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import { useFormatters } from "@/i18n";
import { type CalendarDate, getDayOfMonth } from "@/lib/time";
import {
  type ColorName,
  createThemedStyles,
  MAX_COMPACT_FONT_SCALE,
  radius,
  sizes,
  spacing,
} from "@/theme";

import { WeekdayLabel } from "./WeekdayLabel";

export type DayState = {
  isSelected: boolean;
  isToday: boolean;
  /** Marks the target of a drag. */
  isHighlighted?: boolean;
  isOutsideMonth?: boolean;
};

type DayCellProps = DayState & {
  date: CalendarDate;
  isMarked?: boolean;
  hasWeekday?: boolean;
  onSelect: (date: CalendarDate) => void;
};

export const DayCell = memo(function DayCell({
  date,
  isMarked,
  hasWeekday,
  onSelect,
  ...state
}: DayCellProps): ReactElement {
  const { formatLongDate } = useFormatters();
  const styles = useStyles();
  const { isSelected, isToday, isHighlighted } = state;
  return (
    <Touchable
      aria-label={formatLongDate(date)}
      isSelected={isSelected}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      {hasWeekday && <WeekdayLabel date={date} />}
      <View style={styles.circleContainer}>
        <View
          style={[
            styles.circle,
            isToday && styles.today,
            isSelected && styles.selected,
            isHighlighted && styles.highlighted,
          ]}
        >
          <Text
            weight={isSelected || isToday ? "semibold" : "medium"}
            color={getDayNumberColor(state)}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {getDayOfMonth(date)}
          </Text>
        </View>
        {isMarked && <View style={styles.mark} />}
      </View>
    </Touchable>
  );
});

export function getDayNumberColor({
  isSelected,
  isToday,
  isHighlighted,
  isOutsideMonth,
}: DayState): ColorName {
  if (isHighlighted) {
    return "primary";
  }
  if (isSelected) {
    return "onPrimary";
  }
  if (isToday) {
    return "primary";
  }
  return isOutsideMonth ? "textSecondary" : "textPrimary";
}

const CIRCLE_SIZE = 32;
const HIGHLIGHTED_CIRCLE_SIZE = 40;

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { flex: 1, borderRadius: radius.control },
  circleContainer: { height: sizes.touchTarget, alignItems: "center", justifyContent: "center" },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    overflow: "hidden",
  },
  today: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary },
  highlighted: {
    width: HIGHLIGHTED_CIRCLE_SIZE,
    height: HIGHLIGHTED_CIRCLE_SIZE,
    borderWidth: spacing.xxs,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  mark: {
    position: "absolute",
    bottom: 0,
    width: spacing.xs,
    height: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.outline,
  },
}));
