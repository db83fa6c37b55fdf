import { sumBy } from "es-toolkit";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "@/components/buttons/Chip";
import { ChipRow } from "@/components/buttons/ChipRow";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { MenuSheet } from "@/components/overlays/MenuSheet";
import { useSheetGroup } from "@/components/overlays/use-sheet-group";
import type { LoggedPeriod } from "@/domain/reports/logged-time";
import {
  type ClientFields,
  type ReportFilter,
  updateFilterRow,
} from "@/domain/reports/report-filter";
import {
  listBillableIntervals,
  ROUNDING_STEPS_MINUTES,
  type Statement,
  toggleStatementEntry,
} from "@/domain/reports/statement";
import { useRunAction } from "@/features/actions/use-run-action";
import { EstimateNotice } from "@/features/diary/EstimateNotice";
import { RateSheet } from "@/features/reports/RateSheet";
import { useMoneyFormatters } from "@/features/reports/use-money-formatters";
import { useFormatters, useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import { EntrySelectionSheet } from "./EntrySelectionSheet";
import { StatementWarnings } from "./StatementWarnings";

type StatementControlsProps = {
  filter: ReportFilter;
  client: ClientFields;
  logged: LoggedPeriod;
  statement: Statement;
};

/** The options of a statement, and the time that it leaves out. */
export function StatementControls({
  filter,
  client,
  logged,
  statement,
}: StatementControlsProps): ReactElement {
  const translate = useTranslate();
  const { formatDuration } = useFormatters();
  const { formatShortAmount } = useMoneyFormatters();
  const { openSheet, getSheetProps } = useSheetGroup<"rate" | "rounding" | "entries">();
  const runAction = useRunAction();
  const { statementRoundingMinutes, statementHasNotes } = client;
  const { hourlyRate, excludedIntervals } = statement;
  const intervals = listBillableIntervals(logged);
  const excludedMinutes = sumBy(excludedIntervals, (interval) => interval.minutes);

  function updateClient(fields: Partial<ClientFields>): void {
    void runAction(() => [updateFilterRow(filter, fields)]);
  }

  function describeRounding(minutes: number): string {
    return minutes === 1
      ? translate("statement.noRounding")
      : translate("statement.rounding", { duration: formatDuration(minutes) });
  }

  return (
    <>
      <ScrollView style={styles.controls}>
        <ChipRow>
          <Chip
            label={
              hourlyRate === null
                ? translate("statement.hoursOnly")
                : translate("rates.perHour", { amount: formatShortAmount(hourlyRate) })
            }
            onPress={() => openSheet("rate")}
          />
          <Chip
            label={describeRounding(statementRoundingMinutes)}
            onPress={() => openSheet("rounding")}
          />
          <Chip
            label={translate(statementHasNotes ? "statement.withNotes" : "statement.withoutNotes")}
            onPress={() => updateClient({ statementHasNotes: !statementHasNotes })}
          />
        </ChipRow>
        <EstimateNotice period={logged} effect="leftOut" style={styles.notice} />
        <StatementWarnings statement={statement} />
        {intervals.length > 0 && (
          <SectionHeader
            title={translate("statement.excluded", {
              count: excludedIntervals.length,
              duration: formatDuration(excludedMinutes),
            })}
            action={{ label: translate("statement.choose"), onPress: () => openSheet("entries") }}
          />
        )}
      </ScrollView>
      <RateSheet {...getSheetProps("rate")} filter={filter} />
      <MenuSheet
        {...getSheetProps("rounding")}
        title={translate("statement.roundingTitle")}
        items={ROUNDING_STEPS_MINUTES.map((roundingMinutes) => ({
          label: describeRounding(roundingMinutes),
          isSelected: roundingMinutes === statementRoundingMinutes,
          onPress: () => updateClient({ statementRoundingMinutes: roundingMinutes }),
        }))}
      />
      <EntrySelectionSheet
        {...getSheetProps("entries")}
        intervals={intervals}
        statement={statement}
        onToggleEntry={(entryId) =>
          runAction((context) => toggleStatementEntry(context, filter, entryId))
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  // With large text, the notices would otherwise leave no space for the preview.
  controls: { flexGrow: 0, flexShrink: 0, maxHeight: "45%" },
  notice: { marginTop: spacing.xs },
});
