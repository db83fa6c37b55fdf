// Money is an integer number of minor units, such as cents, of an ISO 4217 currency.
import { memoize } from "es-toolkit";

/** The currencies that can be chosen, each with the region in which it is the default. */
const REGIONS_BY_CURRENCY = {
  EUR: "EU",
  USD: "US",
  GBP: "GB",
  CHF: "CH",
  AED: "AE",
  ARS: "AR",
  AUD: "AU",
  BRL: "BR",
  CAD: "CA",
  CLP: "CL",
  CNY: "CN",
  COP: "CO",
  CZK: "CZ",
  DKK: "DK",
  HKD: "HK",
  HUF: "HU",
  IDR: "ID",
  ILS: "IL",
  INR: "IN",
  JPY: "JP",
  KES: "KE",
  KRW: "KR",
  MXN: "MX",
  NGN: "NG",
  NOK: "NO",
  NZD: "NZ",
  PEN: "PE",
  PHP: "PH",
  PLN: "PL",
  RON: "RO",
  SEK: "SE",
  SGD: "SG",
  THB: "TH",
  TRY: "TR",
  UAH: "UA",
  UYU: "UY",
  ZAR: "ZA",
};

export const CURRENCIES = Object.keys(REGIONS_BY_CURRENCY);

/** Returns the currency of the region in `locale`, or else the euro. */
export function getDefaultCurrency(locale: string): string {
  const subtags = locale.split("-");
  return (
    Object.entries(REGIONS_BY_CURRENCY).find(([, region]) => subtags.includes(region))?.[0] ?? "EUR"
  );
}

const getFractionDigits = memoize(
  (currency: string): number =>
    new Intl.NumberFormat("en", { style: "currency", currency }).resolvedOptions()
      .maximumFractionDigits ?? 2,
);

/** Returns the minor units of `newCurrency` that have the same face value: €90 becomes ¥90. */
export function keepFaceValue(amount: number, currency: string, newCurrency: string): number {
  return Math.round(amount * 10 ** (getFractionDigits(newCurrency) - getFractionDigits(currency)));
}

/** Reads "90", "90.5" or "90,50". Returns null for other text, such as the ambiguous "1,200". */
export function parseAmount(text: string, currency: string): number | null {
  const [, units, fraction = ""] = /^(\d+)(?:[.,](\d*))?$/.exec(text.trim()) ?? [];
  const digitCount = getFractionDigits(currency);
  return units && fraction.length <= digitCount
    ? Number(units + fraction.padEnd(digitCount, "0"))
    : null;
}

export type MoneyFormatters = {
  /** "€1,897.50" */
  formatAmount: (amount: number) => string;
  /** "€90" or "€90.50" */
  formatShortAmount: (amount: number) => string;
  /** "1200" or "90.5", which `parseAmount` reads */
  formatAmountInput: (amount: number) => string;
};

export function createMoneyFormatters(locale: string, currency: string): MoneyFormatters {
  const minorUnitCount = 10 ** getFractionDigits(currency);
  const createFormatter = (options: Intl.NumberFormatOptions): ((amount: number) => string) => {
    const format = new Intl.NumberFormat(locale, options);
    return (amount) => format.format(amount / minorUnitCount);
  };
  const formatAmount = createFormatter({ style: "currency", currency });
  const formatWholeAmount = createFormatter({
    style: "currency",
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  return {
    formatAmount,
    formatShortAmount: (amount) =>
      amount % minorUnitCount === 0 ? formatWholeAmount(amount) : formatAmount(amount),
    formatAmountInput: createFormatter({ useGrouping: false }),
  };
}
