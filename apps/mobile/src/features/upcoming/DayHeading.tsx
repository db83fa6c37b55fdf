import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ProgressBar } from "@/components/feedback/ProgressBar";
import { Icon } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { type DayLoad, getDayLoad } from "@/domain/planning/day-load";
import { useDescribeFreeTime } from "@/features/planning/use-describe-free-time";
import { useFormatDayName } from "@/features/planning/use-format-day-name";
import { usePlanningInput } from "@/features/planning/use-planning-input";
import { useDaySchedule } from "@/features/schedule/use-schedule";
import { useFormatters, useTranslate } from "@/i18n";
import type { CalendarDate } from "@/lib/time";
import { sizes, spacing } from "@/theme";

type DayHeadingProps = { date: CalendarDate; today: CalendarDate };

/** The name of a day, and its load, which no filter changes. */
export function DayHeading({ date, today }: DayHeadingProps): ReactElement {
  const formatDayName = useFormatDayName();
  const { formatShortDate } = useFormatters();
  const input = usePlanningInput();
  const day = useDaySchedule(date);
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} weight="semibold" style={styles.dayName}>
        {formatDayName(date, today)}{" "}
        <Text weight="regular" color="textSecondary">
          {formatShortDate(date, today)}
        </Text>
      </Text>
      <LoadMeter {...getDayLoad(input, day)} />
    </View>
  );
}

function LoadMeter({ bookedMinutes, capacityMinutes }: DayLoad): ReactElement {
  const translate = useTranslate();
  const { formatDuration } = useFormatters();
  const describeFreeTime = useDescribeFreeTime();
  const isOverbooked = capacityMinutes !== null && bookedMinutes > capacityMinutes;

  function describeLoad(): string {
    if (isOverbooked || bookedMinutes === 0) {
      return describeFreeTime({ bookedMinutes, capacityMinutes });
    }
    const booked = formatDuration(bookedMinutes);
    return capacityMinutes === null
      ? translate("upcoming.dayOffLoad", { booked })
      : translate("upcoming.load", { booked, capacity: formatDuration(capacityMinutes) });
  }

  return (
    <View style={styles.meter}>
      {isOverbooked && <Icon name="warning-outline" size={sizes.iconTiny} color="error" />}
      <Text variant="caption" color={isOverbooked ? "error" : "textSecondary"}>
        {describeLoad()}
      </Text>
      {capacityMinutes !== null && (
        <ProgressBar
          progress={bookedMinutes / capacityMinutes}
          label={translate("upcoming.loadLabel")}
          color={isOverbooked ? "error" : "primary"}
          style={styles.bar}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  dayName: { flexGrow: 1 },
  meter: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  bar: { width: sizes.touchTarget, marginLeft: spacing.xs },
});
