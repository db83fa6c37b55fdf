import { compact } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Text } from "@/components/primitives/Text";
import { countUpcomingTasks } from "@/domain/planning/upcoming";
import { listDayItems } from "@/domain/schedule/schedule";
import { useDaySchedule } from "@/features/schedule/use-schedule";
import { DayHeading, EventLine } from "@/features/upcoming/UpcomingRows";
import { useTranslate } from "@/i18n";
import type { CalendarDate } from "@/lib/time";
import { spacing } from "@/theme";

type NextDaySectionProps = { date: CalendarDate; today: CalendarDate };

const MAX_VISIBLE_EVENTS = 5;

/** The load of the day that takes what is left, and its first events. */
export function NextDaySection({ date, today }: NextDaySectionProps): ReactElement {
  const translate = useTranslate();
  const day = useDaySchedule(date);
  const events = listDayItems(day).filter((item) => !item.task);
  const taskCount = countUpcomingTasks([day]);
  const counts = compact([
    events.length > 0 && translate("closeDay.eventCount", { count: events.length }),
    taskCount > 0 && translate("closeDay.taskCount", { count: taskCount }),
  ]);

  return (
    <>
      <DayHeading date={date} today={today} />
      <Text variant="label" color="textSecondary" style={styles.counts}>
        {counts.length > 0 ? counts.join(" · ") : translate("closeDay.emptyDay")}
      </Text>
      {events.slice(0, MAX_VISIBLE_EVENTS).map((item) => (
        <EventLine key={item.key} item={item} date={date} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  counts: { marginTop: -spacing.xs, paddingBottom: spacing.sm, paddingHorizontal: spacing.screen },
});
