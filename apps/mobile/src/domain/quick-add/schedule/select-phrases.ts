import { partition, sortBy } from "es-toolkit";

import type { Phrase, ScheduleParts } from "@/domain/quick-add/phrases/types";
import type { Scanner } from "@/domain/quick-add/scanner/scanner";

import { groupPhrases, hasConflict, hasDate, mergeParts, type PhraseGroup } from "./phrase-groups";
import { findPlanningObject, isBeforeNoun, trimGroup } from "./surrounding-words";

/** Sorts after every `CalendarDate`. */
const NO_DATE_SORT_KEY = "9999";
const MAX_ABBREVIATION_LENGTH = 3;

/** Whether `phrase` is the "Sat" of "Sat football 10am", or the "2/3" of "2/3 dentist 3pm". */
function isLeadingShortDay(scanner: Scanner, { parts, endIndex }: Phrase): boolean {
  const length = scanner.tokens[0]?.text.length ?? 0;
  const isWeekdayOrDate = parts.day?.cycle === "week" || parts.day?.cycle === "year";
  return isWeekdayOrDate && endIndex === 1 && length <= MAX_ABBREVIATION_LENGTH;
}

/**
 * Takes each group that fits those already taken. The earliest day goes first, because a task comes
 * before what it is about, as in "call Sam tomorrow about the party on Saturday".
 */
function takeCompatibleGroups(groups: readonly PhraseGroup[], taken: Phrase[] = []): Phrase[] {
  function getSortKey(group: PhraseGroup): string {
    const { day, relativePeriod } = mergeParts(group);
    return relativePeriod?.date ?? day?.date ?? NO_DATE_SORT_KEY;
  }

  const isAmbiguous = (group: PhraseGroup): boolean =>
    group.every(({ confidence }) => confidence === "ambiguous");

  return sortBy(groups, [isAmbiguous, getSortKey]).reduce(
    (phrases, group) =>
      hasConflict(mergeParts(phrases), mergeParts(group)) ? phrases : [...phrases, ...group],
    taken,
  );
}

/** Whether `lineParts` has what `parts` refer to: "until Friday" needs a repeat, "at night" a day. */
function hasRequiredParts(parts: ScheduleParts, lineParts: ScheduleParts): boolean {
  if (parts.repeatDays ?? parts.repeatLimit) {
    return lineParts.repeat !== undefined;
  }
  if (parts.endTime) {
    return lineParts.time !== undefined;
  }
  return !(parts.dayPart ?? parts.isAllDay) || hasDate(lineParts) || lineParts.time !== undefined;
}

/** Returns the `candidates` that make up the line's schedule. The others stay in its title. */
export function selectPhrases(scanner: Scanner, candidates: readonly Phrase[]): Phrase[] {
  const hasTime = candidates.some(({ parts }) => parts.time);
  const planningObject = findPlanningObject(scanner, candidates);
  const usablePhrases = candidates.filter(
    (phrase) => phrase !== planningObject && (hasTime || phrase.confidence !== "needsTime"),
  );
  const groups = groupPhrases(scanner, usablePhrases)
    .map((group) => trimGroup(scanner, group))
    .filter((group) => group.length > 0);
  const [doubtfulGroups, clearGroups] = partition(groups, (group) => isBeforeNoun(scanner, group));
  let phrases = takeCompatibleGroups(clearGroups);

  // A time needs a day, so a doubtful day is then more probable than today.
  if (mergeParts(phrases).time && !hasDate(mergeParts(phrases))) {
    const abbreviation = candidates.filter((phrase) => isLeadingShortDay(scanner, phrase));
    const doubtfulDays = doubtfulGroups.filter((group) => hasDate(mergeParts(group)));
    phrases = takeCompatibleGroups([abbreviation, ...doubtfulDays], phrases);
  }

  const lineParts = mergeParts(phrases);
  return phrases.filter(({ parts }) => hasRequiredParts(parts, lineParts));
}
