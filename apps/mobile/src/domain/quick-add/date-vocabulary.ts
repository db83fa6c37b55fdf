import { casual as germanParser } from "chrono-node/de";
import { type Chrono, GB as dayFirstParser, casual as monthFirstParser } from "chrono-node/en";
import { casual as spanishParser } from "chrono-node/es";

import { getParserLanguage, type ParserLanguage } from "./language";

/** Adapts chrono, which is tuned to find every date in prose, to task titles in one language. */
export type DateVocabulary = {
  parser: Chrono;
  /** Phrases that chrono misreads, each with a synonym that it knows and that is not longer. */
  synonyms: [pattern: RegExp, replacement: string][];
  /** Matches, at the end of the text before a date, the words that introduce it. */
  preposition: RegExp;
  /** Results that are ordinary words or durations in a title. */
  nonDate: RegExp;
  /** Results that are dates only after a preposition or when no word follows. */
  ambiguousDate: RegExp;
};

const VOCABULARIES: Record<ParserLanguage, DateVocabulary> = {
  en: {
    parser: dayFirstParser,
    synonyms: [[/\b(the )?day after tomorrow\b/gi, "in 2 days"]],
    preposition: /\b(due (on|by)|due|on|by|at|starting( on)?) +$/i,
    nonDate:
      /^(now|morning|afternoon|evening|night|weekday|for .*|\d+ to \d+|(an?|the|\d+) ?(s|m|h|d|w|y|(sec|min|hr|hour|day|week|month|quarter|year)\w*))$/i,
    ambiguousDate: /^(sat|sun|wed|mon|weekend|\d+\/\d+|(at|from) [\d -]+)$/i,
  },
  de: {
    parser: germanParser,
    synonyms: [
      [/\b(\d{1,2})\.(\d{1,2})\.(?!\d)/g, "$1/$2"],
      [/\bguten morgen\b/gi, ""],
      [/\bmorgen früh/gi, "morgen 9:00"],
    ],
    preposition: /\b(fällig am|bis zum|bis|am|ab) +$/i,
    nonDate: /^(jetzt|so|morgens|(vor|nach)?mittags?|abends?|nachts?|(für|während) .*)$/i,
    ambiguousDate: /^(mo|di|mi|do|fr|sa|\d+\/\d+|(um|von) [\d -]+(bis \d+)?)$/i,
  },
  es: {
    parser: spanishParser,
    synonyms: [
      [/\bpasado mañana/gi, "en 2 días"],
      [/\b(la )?(próxima semana|semana que viene)/gi, "en 1 semana"],
      [/\bde la (tarde|noche)\b/gi, "pm"],
      [/\bde la mañana/gi, "am"],
      [/\bpor la mañana/gi, ""],
      [/\besta mañana/gi, "hoy"],
    ],
    preposition: /\b((para|hasta|desde)( el)?|el|al|a) +$/i,
    nonDate: /^(ahora|mar|tarde|noche|(de|durante|por) \S+ [a-zñí]+)$/i,
    ambiguousDate: /^(dom|\d+\/\d+|(a |de )?(las? )?\d+( a \d+)?)$/i,
  },
};

const MONTH_FIRST_LOCALE = /^en(-(US|CA|PH))?$/;

export function getDateVocabulary(locale: string): DateVocabulary {
  const vocabulary = VOCABULARIES[getParserLanguage(locale)];
  return MONTH_FIRST_LOCALE.test(locale) ? { ...vocabulary, parser: monthFirstParser } : vocabulary;
}
