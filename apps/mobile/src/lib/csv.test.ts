import Papa from "papaparse";

import { formatCsv } from "./csv";

function parseCsv(text: string): string[][] {
  return Papa.parse<string[]>(text, { delimiter: "," }).data;
}

test.each(["=SUM(A1:A9)", "+1+1", "-2+3", "@cmd", "\t=1", " =1", "=1+1\nsecond line"])(
  "escapes the formula %j",
  (text) => {
    expect(parseCsv(formatCsv([[text]]))).toEqual([[`'${text}`]]);
  },
);

test("keeps commas, quotes, line breaks and non-Latin text", () => {
  const row = ['Say "hi", then go', "two\nlines", "отчёт"];

  expect(parseCsv(formatCsv([row]))).toEqual([row]);
});
