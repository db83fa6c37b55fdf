import type { Reader, Scanner } from "@/domain/quick-add/scanner/scanner";
import { LAST_POSITION } from "@/domain/recurrence/repeat-options";

const INTEGER = /^\d{1,3}$/;

export function readDigits(scanner: Scanner): number | undefined {
  const match = scanner.readNumberToken(INTEGER);
  return match && Number(match[0]);
}

/** Reads "3" or "three". */
export function readCardinal(scanner: Scanner): number | undefined {
  return readDigits(scanner) ?? scanner.readNumericKey(scanner.words.numbers);
}

/** Reads "3rd" or "third". */
export function readOrdinal(scanner: Scanner): number | undefined {
  const number = readDigits(scanner);
  if (number === undefined) {
    return scanner.readNumericKey(scanner.words.ordinals);
  }
  return scanner.skipAttached(scanner.words.ordinalSuffixes) ? number : undefined;
}

/** Reads "third" as 3 and "last" as `LAST_POSITION`. */
export function readPosition(scanner: Scanner): number | undefined {
  return scanner.skip(scanner.words.last) ? LAST_POSITION : readOrdinal(scanner);
}

/** Whether the next word makes the number before it a quantity, as in "3 hours". */
export function isAtUnit(scanner: Scanner): boolean {
  const { countedNouns, hours, minutes, periods, times } = scanner.words;
  return [countedNouns, hours, minutes, periods, times].some((words) => scanner.isAt(words));
}

/** Whether the ordinal read from `startIndex` is a rank, as in "3rd floor" or "the first slide". */
export function hasReadRank(scanner: Scanner, startIndex: number): boolean {
  const { rankedNouns, ordinals, of, every } = scanner.words;
  const isAdjective =
    scanner.isAt(ordinals, startIndex) &&
    !scanner.isAtCapitalizedWord(startIndex) &&
    scanner.isAtContentWord() &&
    !scanner.isAt(of) &&
    !scanner.isAt(every);
  return isAdjective || scanner.isAt(rankedNouns);
}

/** Whether the next word makes the number before it a time, as in "3 pm". */
export function isAtClockSuffix(scanner: Scanner): boolean {
  return scanner.isAt(scanner.words.meridiems) || scanner.isAt(scanner.words.clockWords);
}

/** Whether the word before the token at `index` makes it a label, as in "page 3" or "p. 3". */
export function isAfterNumberLabel(scanner: Scanner, index: number): boolean {
  return scanner.isAfter(
    scanner.words.numberLabels,
    scanner.isAfter(scanner.words.dot, index) ? index - 1 : index,
  );
}

/** Reads "A, B and C" or "A/B". */
export function readList<Item>(scanner: Scanner, readItem: Reader<Item>): Item[] | undefined {
  function readNextItem(): Item | undefined {
    scanner.skipSymbol(",");
    scanner.skip(scanner.words.slash);
    scanner.skip(scanner.words.and);
    return readItem(scanner);
  }

  const items: Item[] = [];
  for (let item = scanner.read(readItem); item !== undefined; item = scanner.read(readNextItem)) {
    items.push(item);
  }
  return items.length > 0 ? items : undefined;
}
