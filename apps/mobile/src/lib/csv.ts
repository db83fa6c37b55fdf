import Papa from "papaparse";

// The default pattern of papaparse misses a formula that has a line break or leading whitespace.
const FORMULA_PATTERN = /^[\t\r]|^\s*[=+\-@＝＋－＠]/;

/**
 * Serializes `rows`. Text that a spreadsheet would run as a formula is prefixed with an apostrophe.
 * The byte order mark makes Excel read the file as UTF-8.
 */
export function formatCsv(rows: (string | number)[][]): string {
  return Papa.BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN });
}
