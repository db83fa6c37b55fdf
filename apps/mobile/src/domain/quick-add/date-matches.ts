import type { ParsedResult } from "chrono-node/en";

import { findSpans, getSpanText, type TextSpan } from "@/lib/text-span";
import { getDateInZone, getInstantMs, getUtcOffsetMs, MS_PER_MINUTE } from "@/lib/time";

import { getDateFields } from "./date-fields";
import { type DateVocabulary, getDateVocabulary } from "./date-vocabulary";
import type { ParseOptions, QuickAddMatch } from "./types";

type RewrittenText = { text: string; replacedSpans: TextSpan[] };

/** Each synonym is padded to the length of the phrase that it replaces, so offsets stay valid. */
function applySynonyms(text: string, { synonyms }: DateVocabulary): RewrittenText {
  return synonyms.reduce<RewrittenText>(
    (result, [pattern, replacement]) => ({
      text: result.text.replace(pattern, (phrase) =>
        phrase.replace(pattern, replacement).padStart(phrase.length),
      ),
      replacedSpans: [...result.replacedSpans, ...findSpans(result.text, pattern)],
    }),
    { text, replacedSpans: [] },
  );
}

/** chrono reads the word after a time as a zone abbreviation, even the "get" of "3pm get milk". */
function hasWordAsTimeZone(result: ParsedResult): boolean {
  return (
    result.start.isCertain("timezoneOffset") &&
    !result.tags().has("result/relativeDate") &&
    / [A-Z]?[a-z]+$/.test(result.text)
  );
}

function parseDates(
  text: string,
  { parser }: DateVocabulary,
  { nowMs, timeZone }: ParseOptions,
): ParsedResult[] {
  // From the current time instead of midnight, chrono would move today's date to next year.
  const midnightMs = getInstantMs(getDateInZone(nowMs, timeZone), 0, timeZone);
  const reference = {
    instant: new Date(midnightMs),
    timezone: getUtcOffsetMs(midnightMs, timeZone) / MS_PER_MINUTE,
  };
  const parsePrefix = (length: number): ParsedResult[] =>
    parser.parse(text.slice(0, length), reference, { forwardDate: true });

  return parsePrefix(text.length).flatMap((result) =>
    hasWordAsTimeZone(result)
      ? parsePrefix(result.index + result.text.lastIndexOf(" ")).slice(-1)
      : [result],
  );
}

function getResultSpan({ index, text }: ParsedResult): TextSpan {
  return {
    start: index + text.search(/[^\s,]/),
    end: index + text.replace(/[\s,]+$/, "").length,
  };
}

function isMonthName({ start }: ParsedResult): boolean {
  return (
    start.isCertain("month") && !start.isCertain("day") && !start.tags().has("result/relativeDate")
  );
}

function isDatePhrase(text: string, span: TextSpan, vocabulary: DateVocabulary): boolean {
  const phrase = getSpanText(text, span);
  const textAfter = text.slice(span.end);
  const isPartOfWord = /^['’-]\p{L}/u.test(textAfter);
  if (isPartOfWord || vocabulary.nonDate.test(phrase)) {
    return false;
  }
  if (!vocabulary.ambiguousDate.test(phrase)) {
    return true;
  }
  return (
    vocabulary.preposition.test(text.slice(0, span.start)) || !/^\s*[\p{L}"%]/u.test(textAfter)
  );
}

/** Widens `span` over the replaced phrases that it touches, and then over its preposition. */
function widenSpan(span: TextSpan, rewritten: RewrittenText, vocabulary: DateVocabulary): TextSpan {
  const touchedSpans = rewritten.replacedSpans.filter(
    ({ start, end }) => start < span.end && end > span.start,
  );
  const start = Math.min(span.start, ...touchedSpans.map((touched) => touched.start));
  const end = Math.max(span.end, ...touchedSpans.map((touched) => touched.end));
  const preposition = vocabulary.preposition.exec(rewritten.text.slice(0, start));
  return { start: preposition?.index ?? start, end };
}

/** Finds dates and times from today on. A past date describes a task; it is not its due date. */
export function findDateMatches(text: string, options: ParseOptions): QuickAddMatch[] {
  const vocabulary = getDateVocabulary(options.locale);
  const rewritten = applySynonyms(text, vocabulary);
  const today = getDateInZone(options.nowMs, options.timeZone);

  return parseDates(rewritten.text, vocabulary, options).flatMap((result): QuickAddMatch[] => {
    const span = getResultSpan(result);
    if (isMonthName(result) || !isDatePhrase(rewritten.text, span, vocabulary)) {
      return [];
    }
    const fields = getDateFields(result, options);
    if (!fields || fields.dueDate < today) {
      return [];
    }
    return [{ kind: "date", fields, ...widenSpan(span, rewritten, vocabulary) }];
  });
}
