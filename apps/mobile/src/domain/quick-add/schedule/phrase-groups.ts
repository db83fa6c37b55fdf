import { isAdjacent } from "@/domain/quick-add/phrases/find-phrases";
import type { Phrase, ScheduleParts } from "@/domain/quick-add/phrases/types";
import type { Scanner } from "@/domain/quick-add/scanner/scanner";

/** Adjacent phrases that complement each other, such as "Friday" and "at 3pm". */
export type PhraseGroup = Phrase[];

export function mergeParts(phrases: readonly Phrase[]): ScheduleParts {
  return phrases.reduce<ScheduleParts>((parts, phrase) => ({ ...parts, ...phrase.parts }), {});
}

export function hasDate({ day, relativePeriod, repeat }: ScheduleParts): boolean {
  return Boolean(day ?? relativePeriod ?? repeat);
}

/** Whether one schedule cannot have both `first` and `second`. */
export function hasConflict(first: ScheduleParts, second: ScheduleParts): boolean {
  const parts = { ...first, ...second };
  const { day, relativePeriod, time, isAllDay, isSomeday } = parts;
  return (
    Object.keys(first).some((key) => key in second) ||
    Boolean(day && relativePeriod && day.cycle !== relativePeriod.unit) ||
    Boolean(time && isAllDay) ||
    Boolean(isSomeday && (hasDate(parts) || time))
  );
}

/** Whether `phrase` is an alternative to `group`, as in "Monday or Tuesday" or "at 8am and 8pm". */
function isAlternative(scanner: Scanner, group: PhraseGroup, phrase: Phrase): boolean {
  const { and, or } = scanner.words;
  const gapIndex = phrase.startIndex - 1;
  return (
    group.at(-1)?.endIndex === gapIndex &&
    (scanner.isAt(and, gapIndex) || scanner.isAt(or, gapIndex)) &&
    hasConflict(mergeParts(group), phrase.parts)
  );
}

/** Whether `phrase` adds to `group`. In "review last week every Monday", the repeat does not. */
function isContinuation(scanner: Scanner, group: PhraseGroup, phrase: Phrase): boolean {
  const previous = group.at(-1);
  if (!previous || (previous.confidence === "invalid" && phrase.parts.repeat)) {
    return false;
  }
  return (
    isAdjacent(scanner, previous, phrase.startIndex) &&
    !hasConflict(mergeParts(group), phrase.parts)
  );
}

/** Groups `phrases`. Alternatives share a group and are invalid, as a task can have only one. */
export function groupPhrases(scanner: Scanner, phrases: readonly Phrase[]): PhraseGroup[] {
  const groups: PhraseGroup[] = [];
  for (const phrase of phrases) {
    const group = groups.at(-1) ?? [];
    if (isAlternative(scanner, group, phrase)) {
      group.push({ ...phrase, confidence: "invalid" });
    } else if (isContinuation(scanner, group, phrase)) {
      group.push(phrase);
    } else {
      groups.push([phrase]);
    }
  }
  return groups;
}
