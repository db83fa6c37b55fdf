import { memoize } from "es-toolkit";
import { RRule } from "rrule";

import { LONGEST_MONTH_DAYS } from "@/domain/recurrence/repeat-options";
import { parseRule } from "@/domain/recurrence/rule";
import { getMatchSpan, type TextSpan } from "@/lib/text-span";

import { getParserLanguage, type ParserLanguage } from "./language";
import { RECURRENCE_GLOSSARIES } from "./recurrence-glossary";
import type { QuickAddMatch } from "./types";

/** A word of the input with the English term that it stands for. */
type Token = TextSpan & { term: string };

const WORD_CHARACTER = "[\\wÀ-ÿ'’-]";
const NUMBER = "[1-9]\\d{0,2}(?:st|nd|rd|th|\\.)?(?![:.]\\d| ?(?:[ap]m|uhr)\\b)";
const MAX_PHRASE_TOKEN_COUNT = 20;
const MAX_WEEKDAY_POSITION = 4;

/** Returns a pattern with one capture group for each glossary entry, in the glossary's order. */
const getTokenPattern = memoize((language: ParserLanguage) => {
  const groups = Object.values(RECURRENCE_GLOSSARIES[language]).map((pattern) => `(${pattern})`);
  const word = [...groups, NUMBER].join("|");
  return new RegExp(`,|(?<!${WORD_CHARACTER})(?:${word})(?!${WORD_CHARACTER})`, "gi");
});

function listTokens(text: string, language: ParserLanguage): Token[] {
  const terms = Object.keys(RECURRENCE_GLOSSARIES[language]);
  return Array.from(text.matchAll(getTokenPattern(language)), (match) => ({
    ...getMatchSpan(match),
    term: terms.find((_, index) => match[index + 1] !== undefined) ?? match[0],
  }));
}

/** Returns each run of adjacent tokens that starts with "every". */
function listPhrases(text: string, tokens: Token[]): Token[][] {
  const phrases: Token[][] = [];
  for (const token of tokens) {
    const phrase = phrases.at(-1);
    if (token.term.startsWith("every")) {
      phrases.push([token]);
    } else if (phrase && text.slice(phrase.at(-1)?.end, token.start).trim() === "") {
      phrase.push(token);
    }
  }
  return phrases.map((phrase) => phrase.slice(0, MAX_PHRASE_TOKEN_COUNT));
}

/** rrule accepts rules that never occur, such as "on the 45th", and then searches for seconds. */
function isSupportedRule(rule: string): boolean {
  const parsedRule = parseRule(rule);
  if (!parsedRule || parsedRule.hasYearSelector) {
    return false;
  }
  const { frequency, monthDays, weekdays } = parsedRule;
  const positions = weekdays.flatMap(({ position }) => position ?? []);
  if (frequency !== "monthly") {
    return monthDays.length === 0 && positions.length === 0;
  }
  return (
    (monthDays.length === 0 || weekdays.length === 0) &&
    monthDays.every((monthDay) => Math.abs(monthDay) <= LONGEST_MONTH_DAYS) &&
    positions.every((position) => Math.abs(position) <= MAX_WEEKDAY_POSITION)
  );
}

function parseTokens(tokens: Token[]): string | null {
  // rrule needs an ordinal where Spanish has a plain number, as in "cada mes el 15".
  const sentence = tokens
    .map((token) => token.term)
    .join(" ")
    .replace(/\bon (\d+)(?= |$)/, "on $1th");
  try {
    const rule = RRule.optionsToString(RRule.parseText(sentence)).replace("RRULE:", "");
    return isSupportedRule(rule) ? rule : null;
  } catch {
    // rrule throws on a sentence that is outside its grammar.
    return null;
  }
}

/** rrule ignores trailing words, so the match is the shortest prefix that gives the final rule. */
function matchPhrase(tokens: Token[]): QuickAddMatch[] {
  const prefixRules = tokens.map((_, index) => parseTokens(tokens.slice(0, index + 1)));
  const recurrenceRule = prefixRules.findLast((rule) => rule !== null);
  const [firstToken] = tokens;
  const lastToken = recurrenceRule ? tokens[prefixRules.indexOf(recurrenceRule)] : undefined;
  if (!firstToken || !lastToken) {
    return [];
  }
  return [
    { kind: "recurrence", start: firstToken.start, end: lastToken.end, fields: { recurrenceRule } },
  ];
}

/** Finds repeats by translating their words for rrule's text parser, which reads only English. */
export function findRecurrenceMatches(text: string, locale: string): QuickAddMatch[] {
  return listPhrases(text, listTokens(text, getParserLanguage(locale))).flatMap(matchPhrase);
}
