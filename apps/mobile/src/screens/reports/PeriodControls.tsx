import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/buttons/IconButton";
import { DateTimeField } from "@/components/dates/DateTimeField";
import { SegmentedSwitch } from "@/components/inputs/SegmentedSwitch";
import { Text } from "@/components/primitives/Text";
import {
  getMonthPeriod,
  getNearestPeriodDate,
  getPeriodLastDate,
  getWeekPeriod,
  MAX_REPORT_DAYS,
  movePeriodEdge,
  type ReportPeriod,
  shiftPeriod,
} from "@/domain/reports/report-period";
import { useFormatters, useLocaleSettings, useTranslate } from "@/i18n";
import { type CalendarDate, getDateInZone, getInstantMs } from "@/lib/time";
import { sizes, spacing } from "@/theme";

type PeriodProps = { period: ReportPeriod; onChange: (period: ReportPeriod) => void };

const PERIOD_KINDS: ReportPeriod["kind"][] = ["week", "month", "range"];

export function PeriodControls({
  period,
  today,
  onChange,
}: PeriodProps & { today: CalendarDate }): ReactElement {
  const translate = useTranslate();
  const { firstDayOfWeek } = useLocaleSettings();

  function getPeriodOfKind(kind: ReportPeriod["kind"]): ReportPeriod {
    if (kind === "range") {
      return { ...period, kind };
    }
    const date = getNearestPeriodDate(period, today);
    return kind === "week" ? getWeekPeriod(date, firstDayOfWeek) : getMonthPeriod(date);
  }

  return (
    <View style={styles.controls}>
      <SegmentedSwitch
        options={PERIOD_KINDS.map((value) => ({
          value,
          label: translate(`reports.period.${value}`),
        }))}
        value={period.kind}
        onChange={(kind) => onChange(getPeriodOfKind(kind))}
      />
      {period.kind === "range" ? (
        <RangeFields period={period} onChange={onChange} />
      ) : (
        <PeriodPager period={period} onChange={onChange} />
      )}
    </View>
  );
}

function PeriodPager({ period, onChange }: PeriodProps): ReactElement {
  const translate = useTranslate();
  const { formatDateRange, formatMonthYear } = useFormatters();
  const isWeek = period.kind === "week";
  return (
    <View style={styles.pager}>
      <Text variant="row" weight="semibold" aria-live="polite" style={styles.periodName}>
        {isWeek
          ? formatDateRange(period.startDate, getPeriodLastDate(period))
          : formatMonthYear(period.startDate)}
      </Text>
      <IconButton
        icon="chevron-back"
        label={translate(isWeek ? "common.previousWeek" : "common.previousMonth")}
        size={sizes.icon}
        onPress={() => onChange(shiftPeriod(period, -1))}
      />
      <IconButton
        icon="chevron-forward"
        label={translate(isWeek ? "common.nextWeek" : "common.nextMonth")}
        size={sizes.icon}
        onPress={() => onChange(shiftPeriod(period, 1))}
      />
    </View>
  );
}

function RangeFields({ period, onChange }: PeriodProps): ReactElement {
  const translate = useTranslate();
  const { timeZone } = useLocaleSettings();
  return (
    <>
      <DateTimeField
        mode="date"
        label={translate("reports.from")}
        valueMs={getInstantMs(period.startDate, 0, timeZone)}
        onChange={(valueMs) =>
          onChange(movePeriodEdge(period, "start", getDateInZone(valueMs, timeZone)))
        }
      />
      <DateTimeField
        mode="date"
        label={translate("reports.to")}
        valueMs={getInstantMs(getPeriodLastDate(period), 0, timeZone)}
        onChange={(valueMs) =>
          onChange(movePeriodEdge(period, "end", getDateInZone(valueMs, timeZone)))
        }
      />
      {period.dayCount === MAX_REPORT_DAYS && (
        <Text variant="caption" color="textSecondary">
          {translate("reports.rangeLimit", { count: MAX_REPORT_DAYS })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.screen },
  pager: {
    flexDirection: "row",
    alignItems: "center",
    marginTop: spacing.xs,
    marginRight: -spacing.md,
  },
  periodName: { flex: 1 },
});
