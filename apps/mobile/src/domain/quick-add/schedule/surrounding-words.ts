import { dropWhile, sumBy } from "es-toolkit";

import type { Phrase } from "@/domain/quick-add/phrases/types";
import type { Scanner } from "@/domain/quick-add/scanner/scanner";

import { hasDate, mergeParts, type PhraseGroup } from "./phrase-groups";

/** Whether the word after `phrase` belongs with it, as in "daily standup" or "each day of". */
function isBoundToNextWord(scanner: Scanner, phrase: Phrase): boolean {
  const { parts, confidence, startIndex, endIndex } = phrase;
  const { periods, dayParts, of } = scanner.words;
  const endsWithNoun =
    parts.minutes !== undefined ||
    (parts.repeat !== undefined && !parts.repeat.weekdays && scanner.isAfter(periods, endIndex)) ||
    (parts.dayPart !== undefined && confidence === "likely" && scanner.isAt(dayParts, startIndex));
  return (
    (confidence === "ambiguous" && scanner.isAtContentWord(endIndex)) ||
    (endsWithNoun && scanner.isAt(of, endIndex))
  );
}

/** Whether `phrase` describes something, as in "the Monday meeting" or "notes from Friday". */
function isAttribute(scanner: Scanner, { confidence, startIndex }: Phrase): boolean {
  return confidence !== "introduced" && scanner.isAfter(scanner.words.attributeMarkers, startIndex);
}

/** Whether `phrase` is the end of a range of plain numbers, as in "Seite 12 bis 15". */
function isEndOfNumberRange(scanner: Scanner, { startIndex, endIndex }: Phrase): boolean {
  const [firstShape, lastShape] = [startIndex - 1, endIndex - 1].map((index) =>
    scanner.tokens[index]?.text.replace(/\d+/g, "0"),
  );
  return (
    endIndex === startIndex + 2 &&
    firstShape === lastShape &&
    scanner.isAt(scanner.words.rangeEnd, startIndex)
  );
}

/** Returns `group` without the phrases that the words around it show to be part of the title. */
export function trimGroup(scanner: Scanner, group: PhraseGroup): PhraseGroup {
  const [first] = group;
  const last = group.at(-1);
  if (!first || !last || group.some((phrase) => phrase.confidence === "invalid")) {
    return [];
  }
  if (isEndOfNumberRange(scanner, first)) {
    return trimGroup(scanner, group.slice(1));
  }
  if (isAttribute(scanner, first)) {
    // The time of "the Friday 3pm meeting" belongs to its day.
    const isPartOfAttribute = ({ parts }: Phrase): boolean => hasDate(first.parts) && !parts.repeat;
    return trimGroup(scanner, dropWhile(group.slice(1), isPartOfAttribute));
  }
  return isBoundToNextWord(scanner, last) ? group.slice(0, -1) : group;
}

/** Whether `group` may describe the noun after it, as in "Email Jan 3 photos". */
export function isBeforeNoun(scanner: Scanner, group: PhraseGroup): boolean {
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

/** Returns the day that is the object of the line's only other word, as in "Plan next week". */
export function findPlanningObject(
  scanner: Scanner,
  candidates: readonly Phrase[],
): Phrase | undefined {
  const titleTokenCount =
    scanner.tokens.length - sumBy(candidates, (phrase) => phrase.endIndex - phrase.startIndex);
  const { planningVerbs } = scanner.words;
  return candidates.find(
    ({ parts: { day, relativePeriod }, startIndex, endIndex }) =>
      titleTokenCount === 1 &&
      (day ? !day.cycle : relativePeriod !== undefined) &&
      (scanner.isAfter(planningVerbs, startIndex) || scanner.isAt(planningVerbs, endIndex)),
  );
}
