const MONTH_FIRST_LOCALE = /^en-(US|CA|PH)\b/;

/** Whether `locale` writes "March 4", and so reads "3/4" as that date. */
export function isMonthFirstLocale(locale: string): boolean {
  return MONTH_FIRST_LOCALE.test(locale);
}
