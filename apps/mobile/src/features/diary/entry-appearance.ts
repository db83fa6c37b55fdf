import type { IconName } from "@/components/primitives/Icon";
import { getNoteTitle } from "@/domain/diary/entries";
import type { DiaryEntry } from "@/domain/tables/rows";
import type { MessageKey, Translate } from "@/i18n";
import type { ColorName } from "@/theme";

type RatingAppearance = { rating: number; labelKey: MessageKey; color: ColorName };

export const RATINGS: RatingAppearance[] = [
  { rating: 1, labelKey: "diary.rating.wasted", color: "amber" },
  { rating: 2, labelKey: "diary.rating.normal", color: "blue" },
  { rating: 3, labelKey: "diary.rating.peak", color: "primary" },
];

export const SOURCE_ICONS: Record<DiaryEntry["source"], IconName> = {
  manual: "create-outline",
  auto_complete: "checkmark-done-outline",
  auto_progress: "trending-up-outline",
};

export function findRatingAppearance(rating: number | null): RatingAppearance | undefined {
  return RATINGS.find((appearance) => appearance.rating === rating);
}

/** Returns "Completed" or "40% → 60%"; null for a manual entry. */
export function describeAutomaticEntry(entry: DiaryEntry, translate: Translate): string | null {
  if (entry.source === "manual") {
    return null;
  }
  return entry.progressFrom !== null && entry.progressTo !== null
    ? translate("diary.progressChange", { from: entry.progressFrom, to: entry.progressTo })
    : translate(`diary.source.${entry.source}`);
}

export function getEntryTitle(
  entry: DiaryEntry,
  taskTitle: string | null,
  translate: Translate,
): string {
  return getNoteTitle(entry.note) || taskTitle || translate("diary.untitledEntry");
}
