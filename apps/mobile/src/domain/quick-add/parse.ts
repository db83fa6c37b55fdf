import { sortBy, uniqBy } from "es-toolkit";

import { findSpans, getMatchSpan, getSpanText, maskSpans, removeSpans } from "@/lib/text-span";

import { findDateMatches } from "./date-matches";
import { findNameMatches } from "./name-matches";
import { type OutlineLine, parseOutline } from "./outline";
import { findRecurrenceMatches } from "./recurrence-matches";
import type { ParseOptions, QuickAddFields, QuickAddMatch } from "./types";

export type ParsedTask = {
  title: string;
  indentation: number;
  /** At most one match of each kind, in text order, with offsets into the whole input. */
  matches: QuickAddMatch[];
  fields: QuickAddFields;
};

const PRIORITY = /(?<!\S)p([1-4])(?![^\s,])/gi;
/** Links, e-mail addresses and unknown tags, whose digits and words are never dates. */
const LITERAL_WORD = /(?<!\S)\S*(?:[#@]|:\/\/|www\.)[^\s|]+/g;
/** A longer line cannot become a valid title, and parsing it would delay each keystroke. */
const MAX_PARSED_LINE_LENGTH = 600;

function findPriorityMatches(text: string): QuickAddMatch[] {
  return Array.from(text.matchAll(PRIORITY), (match) => ({
    ...getMatchSpan(match),
    kind: "priority",
    fields: { priority: Number(match[1]) },
  }));
}

/** Each parser sees only the text that the earlier ones left, so matches never overlap. */
function findMatches(text: string, options: ParseOptions): QuickAddMatch[] {
  const names = findNameMatches(text, options);
  let remainingText = maskSpans(text, [...names, ...findSpans(text, LITERAL_WORD)]);
  const priorities = findPriorityMatches(remainingText);
  remainingText = maskSpans(remainingText, priorities);
  const recurrences = findRecurrenceMatches(remainingText, options.locale);
  remainingText = maskSpans(remainingText, recurrences);
  return [...names, ...priorities, ...recurrences, ...findDateMatches(remainingText, options)];
}

function parseLine({ text, offset, indentation }: OutlineLine, options: ParseOptions): ParsedTask {
  const candidates = text.length > MAX_PARSED_LINE_LENGTH ? [] : findMatches(text, options);
  const acceptedMatches = candidates.filter(
    (match) => !options.dismissedPhrases?.includes(getSpanText(text, match)),
  );
  // The last match of a kind wins, as in "prepare the Monday meeting tomorrow".
  const matches = sortBy(
    uniqBy(acceptedMatches.reverse(), (match) => match.kind),
    ["start"],
  );
  return {
    title: removeSpans(text, matches),
    indentation,
    matches: matches.map((match) => ({
      ...match,
      start: match.start + offset,
      end: match.end + offset,
    })),
    fields: matches.reduce<QuickAddFields>((fields, match) => ({ ...fields, ...match.fields }), {}),
  };
}

/** Reads one task from each line of `text`. */
export function parseQuickAdd(text: string, options: ParseOptions): ParsedTask[] {
  return parseOutline(text).map((line) => parseLine(line, options));
}
