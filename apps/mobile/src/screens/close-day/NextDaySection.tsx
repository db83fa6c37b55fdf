import { compact } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Text } from "@/components/primitives/Text";
import { useCurrentUser } from "@/data/hooks/rows";
import { countDayTasks } from "@/domain/planning/upcoming";
import { listDayItems } from "@/domain/schedule/schedule";
import { useDaySchedule } from "@/features/schedule/use-schedule";
import { DayEvents } from "@/features/upcoming/DayEvents";
import { DayHeading } from "@/features/upcoming/DayHeading";
import { useTranslate } from "@/i18n";
import type { CalendarDate } from "@/lib/time";
import { spacing } from "@/theme";

type NextDaySectionProps = { date: CalendarDate; today: CalendarDate };

/** The load of the day that takes what is left, and its events. */
export function NextDaySection({ date, today }: NextDaySectionProps): ReactElement {
  const translate = useTranslate();
  const day = useDaySchedule(date);
  const events = listDayItems(day).filter((item) => !item.task);
  const taskCount = countDayTasks(day, useCurrentUser().id);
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
      {events.length > 0 && <DayEvents date={date} items={events} />}
    </>
  );
}

const styles = StyleSheet.create({
  counts: { marginTop: -spacing.xs, paddingBottom: spacing.sm, paddingHorizontal: spacing.screen },
});
