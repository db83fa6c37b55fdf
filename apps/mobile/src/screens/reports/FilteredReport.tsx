import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { IconButton } from "@/components/buttons/IconButton";
import { ScreenFooter } from "@/components/layout/ScreenFooter";
import { StackScreen } from "@/components/layout/StackScreen";
import { Text } from "@/components/primitives/Text";
import { useTableSelector } from "@/data/hooks/rows";
import { findHourlyRate } from "@/domain/reports/rates";
import { findFilterRow, getFilterName, type ReportFilter } from "@/domain/reports/report-filter";
import type { ReportPeriod } from "@/domain/reports/report-period";
import { buildStatement } from "@/domain/reports/statement";
import { EstimateNotice } from "@/features/diary/EstimateNotice";
import { MissingRowScreen } from "@/features/forms/MissingRowScreen";
import { PeriodChart } from "@/features/reports/PeriodChart";
import { RateSheet } from "@/features/reports/RateSheet";
import { getReportParams } from "@/features/reports/report-params";
import { TotalList } from "@/features/reports/TotalList";
import { useFilteredPeriod } from "@/features/reports/use-filtered-period";
import { useMoneyFormatters } from "@/features/reports/use-money-formatters";
import { useFormatters, useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import { BudgetBar } from "./BudgetBar";
import { ShareReportButton } from "./ShareReportButton";

export type ReportViewProps = {
  period: ReportPeriod;
  controls: ReactElement;
  onOpenReport: (filter: ReportFilter) => void;
};

/** The report of one context or contact, with its amount, its budget and its statement. */
export function FilteredReport({
  period,
  filter,
  controls,
  onOpenReport,
}: ReportViewProps & { filter: ReportFilter }): ReactElement {
  const translate = useTranslate();
  const { formatLoggedDuration } = useFormatters();
  const { formatAmount } = useMoneyFormatters();
  const logged = useFilteredPeriod(period, filter);
  const row = useTableSelector((tables) => findFilterRow(tables, filter));
  const name = useTableSelector((tables) => getFilterName(tables, filter));
  const hourlyRate = useTableSelector((tables) => findHourlyRate(tables, filter));
  const [isRateSheetOpen, setIsRateSheetOpen] = useState(false);
  const hasLoggedTime = logged.minutes > 0;

  if (!row) {
    return <MissingRowScreen />;
  }

  const actions = (
    <>
      <IconButton
        icon="options-outline"
        label={translate("rates.title")}
        onPress={() => setIsRateSheetOpen(true)}
      />
      <ShareReportButton period={period} logged={logged} />
    </>
  );

  const header = (
    <>
      {controls}
      {hasLoggedTime && (
        <View accessible style={styles.total}>
          <Text variant="largeTitle">
            {formatLoggedDuration(logged.minutes, logged.estimatedMinutes > 0)}
          </Text>
          {hourlyRate !== null && (
            <Text weight="semibold" isTabular>
              {formatAmount(buildStatement(logged, { hourlyRate }).amount)}
            </Text>
          )}
        </View>
      )}
      {row.monthlyBudgetMinutes ? (
        <BudgetBar
          period={period}
          filter={filter}
          budgetMinutes={row.monthlyBudgetMinutes}
          color={"color" in row ? row.color : "primary"}
        />
      ) : null}
      <EstimateNotice period={logged} effect={hourlyRate === null ? "included" : "notBilled"} />
    </>
  );

  return (
    <StackScreen title={name} actions={actions}>
      <TotalList
        period={period}
        logged={logged}
        filter={filter}
        onOpenReport={onOpenReport}
        header={header}
        footer={hasLoggedTime ? <PeriodChart period={period} logged={logged} /> : null}
      />
      {hasLoggedTime && (
        <ScreenFooter>
          <Button
            icon="document-text-outline"
            label={translate("statement.create")}
            onPress={() =>
              router.navigate({ pathname: "/statement", params: getReportParams(period, filter) })
            }
          />
        </ScreenFooter>
      )}
      <RateSheet
        isOpen={isRateSheetOpen}
        onClose={() => setIsRateSheetOpen(false)}
        filter={filter}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  total: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
});
