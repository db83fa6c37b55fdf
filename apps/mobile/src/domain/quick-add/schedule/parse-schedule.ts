import { sortBy } from "es-toolkit";

import { findPhrases, findPhrasesOfRepeat } from "@/domain/quick-add/phrases/find-phrases";
import type { Phrase, ScheduleParts } from "@/domain/quick-add/phrases/types";
import { Scanner } from "@/domain/quick-add/scanner/scanner";
import { getSpanText, type TextSpan } from "@/lib/text-span";

import { mergeParts } from "./phrase-groups";
import { resolveSchedule } from "./resolve-schedule";
import type { Activity } from "./resolve-time";
import { selectPhrases } from "./select-phrases";
import type { Schedule, ScheduleMatch, ScheduleOptions } from "./types";

function getPhraseSpan({ tokens }: Scanner, { startIndex, endIndex }: Phrase): TextSpan {
  return { start: tokens[startIndex]?.start ?? 0, end: tokens[endIndex - 1]?.end ?? 0 };
}

function getMatchKind(parts: ScheduleParts, schedule: Schedule): ScheduleMatch["kind"] {
  if (parts.repeat ?? parts.repeatDays ?? parts.repeatLimit) {
    return "recurrence";
  }
  if (parts.isSomeday) {
    return "someday";
  }
  return parts.minutes && schedule.estimatedMinutes ? "estimate" : "date";
}

/** Whether `match` continues `previous`: within one word, or as the next phrase of its kind. */
function isContinuation(text: string, previous: ScheduleMatch, match: ScheduleMatch): boolean {
  const gap = text.slice(previous.end, match.start);
  return gap === "" || (previous.kind === match.kind && /^[\s,]+$/.test(gap));
}

function listMatches(scanner: Scanner, phrases: Phrase[], schedule: Schedule): ScheduleMatch[] {
  const matches: ScheduleMatch[] = [];
  for (const phrase of sortBy(phrases, ["startIndex"])) {
    const match = { ...getPhraseSpan(scanner, phrase), kind: getMatchKind(phrase.parts, schedule) };
    const previous = matches.at(-1);
    if (previous && isContinuation(scanner.text, previous, match)) {
      previous.end = match.end;
    } else {
      matches.push(match);
    }
  }
  return matches;
}

/** Returns the words of the phrase that has a time and no day, such as "at 5pm". */
function findTimeText(scanner: Scanner, phrases: Phrase[]): string | undefined {
  const phrase = phrases.find(({ parts }) => parts.time && !parts.day);
  return phrase && getSpanText(scanner.text, getPhraseSpan(scanner, phrase));
}

/** Finds the "dinner" of "team dinner at 7", but not of "buy dinner plates at 9". */
function findActivity(scanner: Scanner, phrases: Phrase[]): Activity | undefined {
  for (const index of scanner.tokens.keys()) {
    scanner.index = index;
    const activity = scanner.readKey(scanner.words.activities);
    if (
      activity &&
      (!scanner.isAtContentWord() || phrases.some(({ startIndex }) => startIndex === scanner.index))
    ) {
      return activity;
    }
  }
  return undefined;
}

/** Reads the day, time, length and repeat of one line, wherever in it they stand. */
export function parseSchedule(
  text: string,
  options: ScheduleOptions,
): { schedule: Schedule; matches: ScheduleMatch[]; timeText?: string } {
  const scanner = new Scanner(text, options);

  function selectAllowedPhrases(candidates: Phrase[]): Phrase[] {
    const allowed = candidates.filter(
      (phrase) =>
        !options.isExcluded({
          ...getPhraseSpan(scanner, phrase),
          kind: getMatchKind(phrase.parts, {}),
        }),
    );
    return allowed.length > 0 ? selectPhrases(scanner, allowed) : [];
  }

  const candidates = findPhrases(scanner);
  const firstSelection = selectAllowedPhrases(candidates);
  const phrases = mergeParts(firstSelection).repeat
    ? selectAllowedPhrases(findPhrasesOfRepeat(scanner, candidates))
    : firstSelection;
  const schedule =
    phrases.length > 0 &&
    resolveSchedule(mergeParts(phrases), findActivity(scanner, phrases), options);
  return schedule
    ? {
        schedule,
        matches: listMatches(scanner, phrases, schedule),
        timeText: findTimeText(scanner, phrases),
      }
    : { schedule: {}, matches: [] };
}
