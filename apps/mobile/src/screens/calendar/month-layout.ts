import type { BarMetrics } from "@/features/schedule/bar-metrics";
import { DAYS_PER_WEEK } from "@/lib/time";
import { sizes, spacing } from "@/theme";

export const DAY_NUMBER_SIZE = 24;
export const BARS_TOP = DAY_NUMBER_SIZE + spacing.xs;
export const BAR_METRICS: BarMetrics = {
  rowDayCount: DAYS_PER_WEEK,
  laneHeight: 19,
  barHeight: 17,
  variant: "micro",
};

const WEEKDAY_ROW_HEIGHT = 26;

/** Most detailed first. With a single lane, a day with two items would show only their count. */
const LANE_OPTIONS = [
  { laneCount: 3, minAgendaRowCount: 3 },
  { laneCount: 2, minAgendaRowCount: 1 },
];

export function getWeekRowHeight(laneCount: number): number {
  return Math.max(sizes.touchTarget, BARS_TOP + laneCount * BAR_METRICS.laneHeight + spacing.xs);
}

/** Returns the largest lane count that keeps the agenda visible. With 0, days show dots instead. */
export function getMonthLaneCount(viewportHeight: number, weekCount: number): number {
  const option = LANE_OPTIONS.find(({ laneCount, minAgendaRowCount }) => {
    const gridHeight = WEEKDAY_ROW_HEIGHT + weekCount * getWeekRowHeight(laneCount);
    const agendaHeight = sizes.touchTarget + minAgendaRowCount * sizes.row;
    return gridHeight + agendaHeight <= viewportHeight;
  });
  return option?.laneCount ?? 0;
}
