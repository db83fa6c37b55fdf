import { escape } from "es-toolkit";

import { lightColors } from "@/theme/colors";

import type { DocumentRow, StatementDocument } from "./statement-document";

/** In points. */
export const PAGE_MARGIN = 54;

const STYLE_SHEET = `
  @page {
    margin: ${PAGE_MARGIN}pt;
    @bottom-right {
      content: counter(page) " / " counter(pages);
      font: 8pt system-ui, sans-serif;
      color: ${lightColors.textSecondary};
    }
  }
  body { margin: 0; font: 10pt/1.4 system-ui, sans-serif; color: ${lightColors.textPrimary}; }
  header { display: flex; justify-content: space-between; align-items: baseline; gap: 24pt; }
  h1 { margin: 0; font-size: 19pt; font-weight: 600; white-space: nowrap; color: ${lightColors.primary}; }
  p { margin: 0; }
  address { font-style: normal; overflow-wrap: anywhere; }
  address p:first-child { font-weight: 600; }
  header address { text-align: right; }
  body > address { margin: 26pt 0 20pt; }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
  tr { break-inside: avoid; }
  th, td { padding: 5pt 0 5pt 16pt; text-align: right; vertical-align: top; white-space: nowrap; }
  th { font-weight: normal; color: ${lightColors.textSecondary}; }
  thead tr, tbody tr { border-bottom: 0.5pt solid ${lightColors.separator}; }
  .date { padding-left: 0; text-align: left; }
  .work { width: 100%; text-align: left; white-space: pre-wrap; overflow-wrap: anywhere; }
  .person { text-align: left; }
  .work p { font-size: 9pt; color: ${lightColors.textSecondary}; }
  tr.total { break-before: avoid; border-top: 1.5pt solid; border-bottom: none; font-weight: 600; }
`;

function renderLines(lines: string[]): string {
  return lines.map((line) => `<p>${escape(line)}</p>`).join("");
}

function renderCells(tag: "th" | "td", { date, work, note, person, figures }: DocumentRow): string {
  return [
    `<${tag} class="date">${escape(date)}</${tag}>`,
    `<${tag} class="work">${escape(work)}${note && renderLines([note])}</${tag}>`,
    person === null ? "" : `<${tag} class="person">${escape(person)}</${tag}>`,
    ...figures.map((figure) => `<${tag}>${escape(figure)}</${tag}>`),
  ].join("");
}

/** Returns a page that loads nothing, so that it prints offline. All of its text is escaped. */
export function renderStatementHtml(statement: StatementDocument): string {
  // The total is no `tfoot`, which would be repeated on every page.
  return `<!doctype html>
<html lang="${statement.language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escape(statement.fileName)}</title>
  <style>${STYLE_SHEET}</style>
</head>
<body>
  <header>
    <div><h1>${escape(statement.title)}</h1>${renderLines([statement.dateRange])}</div>
    <address>${renderLines(statement.sender)}</address>
  </header>
  <address>${renderLines(statement.recipient)}</address>
  <table>
    <thead><tr>${renderCells("th", statement.headings)}</tr></thead>
    <tbody>
      ${statement.rows.map((row) => `<tr>${renderCells("td", row)}</tr>`).join("\n")}
      <tr class="total">${renderCells("td", statement.total)}</tr>
    </tbody>
  </table>
</body>
</html>`;
}
