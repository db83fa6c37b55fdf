import { difference, union } from "es-toolkit";

/**
 * A patch of `excludedOccurrenceStarts` that maps a start to whether it is excluded. Unlike a full
 * list, it merges with concurrent changes to other occurrences.
 */
export type OccurrenceExclusions = Record<string, boolean>;

export function applyExclusions(
  excludedStarts: readonly string[],
  exclusions: OccurrenceExclusions,
): string[] {
  return union(excludedStarts, Object.keys(exclusions)).filter(
    (start) => exclusions[start] ?? true,
  );
}

/** Returns the patch that turns `previousStarts` into `nextStarts`. */
export function diffExclusions(
  previousStarts: readonly string[],
  nextStarts: readonly string[],
): OccurrenceExclusions {
  return Object.fromEntries([
    ...difference(previousStarts, nextStarts).map((start) => [start, false] as const),
    ...difference(nextStarts, previousStarts).map((start) => [start, true] as const),
  ]);
}
