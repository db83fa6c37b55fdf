import { GERMAN } from "./de";
import { ENGLISH } from "./en";
import { SPANISH } from "./es";
import type { Vocabulary } from "./types";

const VOCABULARIES: Record<string, Vocabulary> = { en: ENGLISH, de: GERMAN, es: SPANISH };
const MONTH_FIRST_LOCALE = /^en(-(US|CA|PH))?$/;

export function getVocabulary(locale: string): Vocabulary {
  const [language = ""] = locale.split("-");
  return VOCABULARIES[language] ?? ENGLISH;
}

/** Whether "3/4" is the 4th of March in `locale`. */
export function isMonthFirstLocale(locale: string): boolean {
  return MONTH_FIRST_LOCALE.test(locale);
}
