import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ProgressBar } from "@/components/feedback/ProgressBar";
import { Text } from "@/components/primitives/Text";
import { useToday } from "@/data/hooks/clock";
import type { ReportFilter } from "@/domain/reports/report-filter";
import {
  getMonthPeriod,
  getNearestPeriodDate,
  type ReportPeriod,
} from "@/domain/reports/report-period";
import { useFilteredPeriod } from "@/features/reports/use-filtered-period";
import { useFormatters, useTranslate } from "@/i18n";
import { spacing, type ThemeColor } from "@/theme";

type BudgetBarProps = {
  period: ReportPeriod;
  filter: ReportFilter;
  budgetMinutes: number;
  color: ThemeColor;
};

/** The used share of a monthly budget, in the month of `period` that is nearest to today. */
export function BudgetBar({ period, filter, budgetMinutes, color }: BudgetBarProps): ReactElement {
  const translate = useTranslate();
  const { formatDuration, formatMonth } = useFormatters();
  const month = getMonthPeriod(getNearestPeriodDate(period, useToday()));
  const { minutes } = useFilteredPeriod(month, filter);
  const isExceeded = minutes > budgetMinutes;
  const budget = formatDuration(budgetMinutes);

  function describeUsage(): string {
    if (period.kind !== "month") {
      const duration = formatDuration(minutes);
      return translate("rates.monthUsage", {
        duration,
        budget,
        month: formatMonth(month.startDate),
      });
    }
    return isExceeded
      ? translate("rates.overBudget", { duration: formatDuration(minutes - budgetMinutes), budget })
      : translate("rates.ofBudget", { budget });
  }

  return (
    <View style={styles.row}>
      <ProgressBar
        progress={minutes / budgetMinutes}
        label={translate("rates.budget")}
        color={isExceeded ? "error" : color}
        style={styles.bar}
      />
      <Text variant="label" color={isExceeded ? "error" : "textSecondary"}>
        {describeUsage()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
  bar: { flexGrow: 1, flexBasis: "25%" },
});
