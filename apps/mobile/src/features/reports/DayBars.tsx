import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

import type { CalendarDate } from "@/lib/time";
import { applyOpacity, type Colors, spacing, useTheme } from "@/theme";

export type ChartDay = { date: CalendarDate; loggedMinutes: number; plannedMinutes: number };

type DayBarsProps = {
  days: ChartDay[];
  /** The minutes at the top of the plot. */
  axisMinutes: number;
  /** An estimate is enough: the drawing stretches to the width of its parent. */
  width: number;
};

export const PLOT_HEIGHT = 120;
export const GRID_FRACTIONS = [1, 0.5, 0];

const PLANNED_OPACITY = 0.28;
const BAR_WIDTHS = {
  plannedMinutes: { columnShare: 0.8, maxWidth: spacing.xl + spacing.xs },
  loggedMinutes: { columnShare: 0.5, maxWidth: spacing.lg },
};

export function getPlannedColor(colors: Colors): string {
  return applyOpacity(colors.primary, PLANNED_OPACITY);
}

/** Returns the SVG path of a bar that starts at the axis and has rounded top corners. */
function buildBarPath(centerX: number, width: number, height: number): string {
  const [left, right, top] = [centerX - width / 2, centerX + width / 2, PLOT_HEIGHT - height];
  const radius = Math.min(spacing.xs, width / 2, height);
  const corner = `A${radius} ${radius} 0 0 1`;
  return `M${left} ${PLOT_HEIGHT} V${top + radius} ${corner} ${left + radius} ${top} H${right - radius} ${corner} ${right} ${top + radius} V${PLOT_HEIGHT} Z`;
}

/** Renders each series as one SVG path, so that the view count is independent of the day count. */
export function DayBars({ days, axisMinutes, width }: DayBarsProps): ReactElement {
  const { colors } = useTheme();
  const columnWidth = width / days.length;

  function buildSeriesPath(series: keyof typeof BAR_WIDTHS): string {
    const { columnShare, maxWidth } = BAR_WIDTHS[series];
    const barWidth = Math.min(columnShare * columnWidth, maxWidth);
    return days
      .map((day, dayIndex) => {
        const height = Math.ceil((day[series] / axisMinutes) * PLOT_HEIGHT);
        return buildBarPath((dayIndex + 0.5) * columnWidth, barWidth, height);
      })
      .join(" ");
  }

  return (
    <Svg
      width="100%"
      height={PLOT_HEIGHT}
      viewBox={`0 0 ${width} ${PLOT_HEIGHT}`}
      preserveAspectRatio="none"
    >
      <Path d={buildSeriesPath("plannedMinutes")} fill={getPlannedColor(colors)} />
      <Path d={buildSeriesPath("loggedMinutes")} fill={colors.primary} />
    </Svg>
  );
}
