import { compact } from "es-toolkit";

import { getIntervalTitle, type LoggedInterval } from "@/domain/reports/logged-time";
import { getPeriodLastDate, type ReportPeriod } from "@/domain/reports/report-period";
import type { Statement } from "@/domain/reports/statement";
import { createWorkerNameGetter } from "@/domain/reports/workers";
import type { User } from "@/domain/tables/rows";
import { type Formatters, getLanguage, type Translate } from "@/i18n";
import type { MoneyFormatters } from "@/lib/money";
import { getDateInZone, MINUTES_PER_HOUR } from "@/lib/time";

/** `figures` contains the hours, and the amount if there is a rate. */
export type DocumentRow = {
  date: string;
  work: string;
  note: string;
  /** Null in every row of a statement without the time of a teammate. */
  person: string | null;
  figures: string[];
};

/** All the text of a statement. The preview and the PDF both render it, so they cannot differ. */
export type StatementDocument = {
  language: string;
  title: string;
  dateRange: string;
  /** Without an extension. */
  fileName: string;
  /** The first line of `sender` and of `recipient` is the name. */
  sender: string[];
  recipient: string[];
  headings: DocumentRow;
  rows: DocumentRow[];
  total: DocumentRow;
};

type DocumentInput = {
  statement: Statement;
  hasNotes: boolean;
  period: ReportPeriod;
  recipient: string[];
  user: User;
};

/** Returns "21:05". Unlike decimal hours, such figures add up exactly. */
function formatHours(minutes: number): string {
  const minutesText = String(minutes % MINUTES_PER_HOUR).padStart(2, "0");
  return `${Math.floor(minutes / MINUTES_PER_HOUR)}:${minutesText}`;
}

/** Returns the note without its first line if that line already names the work. */
function getRemainingNote({ taskTitle, note }: LoggedInterval): string {
  return taskTitle === null ? note.trim().split("\n").slice(1).join("\n").trim() : note.trim();
}

export function buildStatementDocument(
  { statement, hasNotes, period, recipient, user }: DocumentInput,
  translate: Translate,
  { formatAmount, formatDateRange, formatShortDate }: Formatters & MoneyFormatters,
): StatementDocument {
  const lastDate = getPeriodLastDate(period);
  const { hourlyRate } = statement;
  const hasRate = hourlyRate !== null;
  const title = translate("statement.documentTitle");
  const intervals = statement.lines.map((line) => line.interval);
  const hasPeople = intervals.some((interval) => interval.teammate !== null);
  const getWorkerName = createWorkerNameGetter(intervals, user.displayName);
  const listFigures = ({ minutes, amount }: { minutes: number; amount: number }): string[] =>
    compact([formatHours(minutes), hasRate && formatAmount(amount)]);

  return {
    language: getLanguage(user.locale),
    title,
    dateRange: formatDateRange(period.startDate, lastDate),
    fileName: `${title} ${recipient[0]} ${period.startDate} ${lastDate}`,
    sender: [user.displayName, user.email],
    recipient,
    headings: {
      date: translate("statement.columns.date"),
      work: translate("statement.columns.work"),
      note: "",
      person: hasPeople ? translate("statement.columns.person") : null,
      figures: compact([
        translate("statement.columns.hours"),
        hasRate && translate("statement.columns.amount"),
      ]),
    },
    rows: statement.lines.map((line) => ({
      date: formatShortDate(getDateInZone(line.interval.startMs, user.timeZone), lastDate),
      work: getIntervalTitle(line.interval) ?? translate("diary.untitledEntry"),
      note: hasNotes ? getRemainingNote(line.interval) : "",
      person: hasPeople ? getWorkerName(line.interval) : null,
      figures: listFigures(line),
    })),
    total: {
      date: "",
      work: hasRate
        ? translate("statement.totalAtRate", { rate: formatAmount(hourlyRate) })
        : translate("statement.total"),
      note: "",
      person: hasPeople ? "" : null,
      figures: listFigures(statement),
    },
  };
}
