import { compact } from "es-toolkit";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/buttons/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { ScreenFooter } from "@/components/layout/ScreenFooter";
import { StackScreen } from "@/components/layout/StackScreen";
import { useToast } from "@/components/toasts/use-toast";
import { useToday } from "@/data/hooks/clock";
import { useCurrentUser, useTableSelector } from "@/data/hooks/rows";
import { findHourlyRate } from "@/domain/reports/rates";
import { findFilterRow, getFilterName, type ReportFilter } from "@/domain/reports/report-filter";
import type { ReportPeriod } from "@/domain/reports/report-period";
import { buildStatement } from "@/domain/reports/statement";
import type { Contact, Context } from "@/domain/tables/rows";
import { MissingRowScreen } from "@/features/forms/MissingRowScreen";
import {
  parseReportFilter,
  parseReportPeriod,
  type ReportParams,
} from "@/features/reports/report-params";
import { useFilteredPeriod } from "@/features/reports/use-filtered-period";
import { useMoneyFormatters } from "@/features/reports/use-money-formatters";
import { useFormatters, useLocaleSettings, useTranslate } from "@/i18n";
import { PDF_ACTION, sharePdf } from "@/platform/files/share-pdf";

import { buildStatementDocument, type StatementDocument } from "./statement-document";
import { PAGE_MARGIN, renderStatementHtml } from "./statement-html";
import { StatementControls } from "./StatementControls";
import { StatementPreview } from "./StatementPreview";

export function StatementScreen({ params }: { params: ReportParams }): ReactElement {
  const period = parseReportPeriod(params, useToday(), useLocaleSettings().firstDayOfWeek);
  const filter = parseReportFilter(params);
  const client = useTableSelector((tables) => filter && findFilterRow(tables, filter));
  return filter && client ? (
    <ClientStatement period={period} filter={filter} client={client} />
  ) : (
    <MissingRowScreen />
  );
}

type ClientStatementProps = {
  period: ReportPeriod;
  filter: ReportFilter;
  client: Context | Contact;
};

function ClientStatement({ period, filter, client }: ClientStatementProps): ReactElement {
  const translate = useTranslate();
  const formatters = { ...useFormatters(), ...useMoneyFormatters() };
  const user = useCurrentUser();
  const logged = useFilteredPeriod(period, filter);
  const name = useTableSelector((tables) => getFilterName(tables, filter));
  const hourlyRate = useTableSelector((tables) => findHourlyRate(tables, filter));

  const statement = buildStatement(logged, {
    hourlyRate,
    roundingMinutes: client.statementRoundingMinutes,
    excludedEntryIds: client.statementExcludedEntryIds,
  });
  const recipient = compact(["organization" in client && client.organization, name]);
  const statementDocument = buildStatementDocument(
    { statement, hasNotes: client.statementHasNotes, period, recipient, user },
    translate,
    formatters,
  );

  return (
    <StackScreen title={translate("statement.title")}>
      <StatementControls filter={filter} client={client} logged={logged} statement={statement} />
      {statement.lines.length > 0 ? (
        <>
          <StatementPreview statement={statementDocument} />
          <SharePanel statement={statementDocument} />
        </>
      ) : (
        <EmptyState
          icon="document-text-outline"
          title={translate("statement.emptyTitle")}
          message={translate("statement.emptyMessage")}
        />
      )}
    </StackScreen>
  );
}

function SharePanel({ statement }: { statement: StatementDocument }): ReactElement {
  const translate = useTranslate();
  const { showToast } = useToast();
  const [isSharing, setIsSharing] = useState(false);

  async function shareStatement(): Promise<void> {
    setIsSharing(true);
    await sharePdf(renderStatementHtml(statement), {
      fileName: `${statement.fileName}.pdf`,
      margin: PAGE_MARGIN,
    }).catch(() => showToast({ message: translate("statement.shareFailed") }));
    setIsSharing(false);
  }

  return (
    <ScreenFooter>
      <Button
        icon={`${PDF_ACTION}-outline`}
        label={translate(`statement.${PDF_ACTION}`)}
        isLoading={isSharing}
        onPress={shareStatement}
      />
    </ScreenFooter>
  );
}
