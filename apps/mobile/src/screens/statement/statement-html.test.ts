import { getLoggedPeriod } from "@/domain/reports/logged-time";
import { getMonthPeriod } from "@/domain/reports/report-period";
import { buildStatement } from "@/domain/reports/statement";
import { createFormatters } from "@/i18n/formatters";
import { createTranslator } from "@/i18n/translator";
import { createMoneyFormatters } from "@/lib/money";
import { buildDiaryEntry, buildTables, buildUser, TODAY } from "@/test/builders";

import { buildStatementDocument } from "./statement-document";
import { renderStatementHtml } from "./statement-html";

function renderHtml({
  entry = {},
  recipient = ["Acme"],
  user: userFields = {},
  hourlyRate = 9000,
  hasNotes = false,
}) {
  const user = buildUser(userFields);
  const tables = buildTables({ diaryEntries: [buildDiaryEntry(entry)] });
  const statement = buildStatement(getLoggedPeriod(tables, TODAY, 1, "UTC"), { hourlyRate });
  return renderStatementHtml(
    buildStatementDocument(
      { statement, hasNotes, period: getMonthPeriod(TODAY), recipient, user },
      createTranslator(user.locale),
      { ...createFormatters(user), ...createMoneyFormatters(user.locale, "EUR") },
    ),
  );
}

test("the user's text stays text", () => {
  const text = "</title><img src=x>";

  const html = renderHtml({
    entry: { taskTitle: text, note: text },
    recipient: [text],
    user: { displayName: text },
    hasNotes: true,
  });

  expect(html).toContain("&lt;/title&gt;&lt;img src=x&gt;");
  expect(html).not.toContain("<img");
});

test.each([
  [{ taskTitle: "Draft", note: "Private" }, "Draft"],
  [{ note: "Workshop\nPrivate" }, "Workshop"],
])("without notes, the entry %j is only named", (entry, expected) => {
  const html = renderHtml({ entry });

  expect(html).toContain(expected);
  expect(html).not.toContain("Private");
});

test("without a rate, nothing is about money", () => {
  expect(renderHtml({ hourlyRate: null })).not.toMatch(/€|Amount/);
});

test("is in the user's language", () => {
  expect(renderHtml({ user: { locale: "de" } })).toContain("Summe bei 90,00\u00a0€ pro Stunde");
});
