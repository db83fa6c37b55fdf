import type { IconName } from "@/components/primitives/Icon";
import { REVIEW_LISTS, type ReviewDecision } from "@/domain/review/weekly-review";
import { GTD_LIST_ICONS } from "@/features/tasks/gtd-list-icons";

export const REVIEW_STEPS = [...REVIEW_LISTS, "report", "comingWeek"] as const;
export type ReviewStep = (typeof REVIEW_STEPS)[number];

export const STEP_ICONS: Record<ReviewStep, IconName> = {
  ...GTD_LIST_ICONS,
  overdue: "alert-circle-outline",
  projects: "git-branch-outline",
  comingWeek: "calendar-outline",
  report: "stats-chart-outline",
};

export const DECISION_ICONS: Record<ReviewDecision, IconName> = {
  today: "sunny-outline",
  nextWeek: "calendar-outline",
  someday: "archive-outline",
  noDate: "close-circle-outline",
  activate: "flash-outline",
  takeBack: "arrow-undo-outline",
  keep: "bookmark-outline",
};
