import { createMoneyFormatters, getDefaultCurrency, parseAmount } from "./money";

test.each([
  ["90", "EUR", 9000],
  [" 90,5 ", "EUR", 9050],
  ["19.99", "USD", 1999],
  ["9000", "JPY", 9000],
  ["90.5", "JPY", null],
  ["1,200", "USD", null],
  ["-5", "EUR", null],
  ["1e3", "EUR", null],
])("parseAmount reads %j in %s as %s", (text, currency, expected) => {
  expect(parseAmount(text, currency)).toBe(expected);
});

test.each([
  ["en-GB", "EUR", "€1,897.50"],
  ["de", "EUR", "1.897,50\u00a0€"],
  ["en", "JPY", "¥189,750"],
])("189,750 minor units in %s and %s are %s", (locale, currency, expected) => {
  expect(createMoneyFormatters(locale, currency).formatAmount(189_750)).toBe(expected);
});

test.each(["en", "de", "de-CH", "es"])("parseAmount reads the input format of %s", (locale) => {
  const text = createMoneyFormatters(locale, "EUR").formatAmountInput(120_050);

  expect(parseAmount(text, "EUR")).toBe(120_050);
});

test.each([
  ["en-US", "USD"],
  ["de-CH", "CHF"],
  ["es", "EUR"],
])("the default currency of %s is %s", (locale, expected) => {
  expect(getDefaultCurrency(locale)).toBe(expected);
});
