import { GERMAN } from "./de";
import { ENGLISH } from "./en";
import { SPANISH } from "./es";
import type { Vocabulary } from "./types";

const VOCABULARIES: Record<string, Vocabulary> = { en: ENGLISH, de: GERMAN, es: SPANISH };

export function getVocabulary(locale: string): Vocabulary {
  const [language = ""] = locale.split("-");
  return VOCABULARIES[language] ?? ENGLISH;
}
