import { MAX_HOURLY_RATE } from "@/domain/tables/field-limits";
import { parseAmount } from "@/lib/money";
import { MINUTES_PER_HOUR } from "@/lib/time";

// Each parser returns null for blank text, and undefined for text that is not a valid value.

export function parseRate(text: string, currency: string): number | null | undefined {
  if (text.trim() === "") {
    return null;
  }
  const rate = parseAmount(text, currency);
  return rate !== null && rate <= MAX_HOURLY_RATE ? rate : undefined;
}

/** Reads under 1,000 hours, such as "40", "7.5" or "7,5", and returns minutes. */
export function parseBudget(text: string): number | null | undefined {
  if (!/^(\d{1,3}([.,]\d{0,2})?)?$/.test(text.trim())) {
    return undefined;
  }
  return Math.round(Number(text.replace(",", ".")) * MINUTES_PER_HOUR) || null;
}
