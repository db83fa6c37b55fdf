import { partition, sortBy } from "es-toolkit";

import type { Phrase } from "@/domain/quick-add/phrases/types";
import type { Scanner } from "@/domain/quick-add/scanner/scanner";

import { groupPhrases, hasConflict, hasDate, mergeParts, type PhraseGroup } from "./phrase-groups";

/** Sorts after every `CalendarDate`. */
const NO_DATE_SORT_KEY = "9999";
const MAX_ABBREVIATION_LENGTH = 3;

/** Whether the word after `phrase` belongs with it, as in "daily standup" or "each day of". */
function isBoundToNextWord(scanner: Scanner, { parts, confidence, endIndex }: Phrase): boolean {
  const isMeasure = parts.minutes !== undefined || (parts.repeat && !parts.repeat.weekdays);
  return (
    (confidence === "ambiguous" && scanner.isAtContentWord(endIndex)) ||
    Boolean(isMeasure && scanner.isAt(scanner.words.of, endIndex))
  );
}

/** Whether `phrase` describes something, as in "the Monday meeting" or "notes from Friday". */
function isAttribute(scanner: Scanner, { confidence, startIndex }: Phrase): boolean {
  return confidence !== "introduced" && scanner.isAfter(scanner.words.attributeMarkers, startIndex);
}

/** Returns `group` without the phrases that the words around it show to be part of the title. */
function trimGroup(scanner: Scanner, group: PhraseGroup): PhraseGroup {
  const [first] = group;
  const last = group.at(-1);
  if (!first || !last || group.some((phrase) => phrase.confidence === "invalid")) {
    return [];
  }
  if (isAttribute(scanner, first)) {
    // The time of "the Friday 3pm meeting" belongs to its day.
    return hasDate(first.parts) ? [] : trimGroup(scanner, group.slice(1));
  }
  return isBoundToNextWord(scanner, last) ? group.slice(0, -1) : group;
}

/** Whether `group` may describe the noun after it, as in "Email Jan 3 photos". */
function isBeforeNoun(scanner: Scanner, group: PhraseGroup): boolean {
  const parts = mergeParts(group);
  const isCertain =
    group.some(({ confidence }) => confidence === "introduced" || confidence === "certain") ||
    (hasDate(parts) && parts.time !== undefined);
  return (
    !isCertain &&
    !scanner.words.isVerbFinal &&
    group[0]?.startIndex !== 0 &&
    scanner.isAtContentWord(group.at(-1)?.endIndex)
  );
}

/** Whether `phrase` is the "Sat" of "Sat football 10am". */
function isLeadingWeekdayAbbreviation(scanner: Scanner, { parts, endIndex }: Phrase): boolean {
  const length = scanner.tokens[0]?.text.length ?? 0;
  return parts.day?.cycle === "week" && endIndex === 1 && length <= MAX_ABBREVIATION_LENGTH;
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

/** Returns the `candidates` that make up the line's schedule. The others stay in its title. */
export function selectPhrases(scanner: Scanner, candidates: readonly Phrase[]): Phrase[] {
  const hasTime = candidates.some(({ parts }) => parts.time);
  const usablePhrases = candidates.filter(
    ({ confidence }) => hasTime || confidence !== "needsTime",
  );
  const groups = groupPhrases(scanner, usablePhrases)
    .map((group) => trimGroup(scanner, group))
    .filter((group) => group.length > 0);
  const [doubtfulGroups, clearGroups] = partition(groups, (group) => isBeforeNoun(scanner, group));
  let phrases = takeCompatibleGroups(clearGroups);

  // A time needs a day, so a doubtful day is then more probable than today.
  if (mergeParts(phrases).time && !hasDate(mergeParts(phrases))) {
    const abbreviation = candidates.filter((phrase) =>
      isLeadingWeekdayAbbreviation(scanner, phrase),
    );
    const doubtfulDays = doubtfulGroups.filter((group) => hasDate(mergeParts(group)));
    phrases = takeCompatibleGroups([abbreviation, ...doubtfulDays], phrases);
  }

  const parts = mergeParts(phrases);
  return phrases.filter(({ parts: { dayPart, isAllDay, repeatLimit } }) =>
    repeatLimit ? parts.repeat : !(dayPart ?? isAllDay) || hasDate(parts) || parts.time,
  );
}
