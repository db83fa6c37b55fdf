import { clamp } from "es-toolkit";
import { type ReactElement, useRef } from "react";
import { type GestureResponderEvent, ScrollView, useWindowDimensions, View } from "react-native";

import { measureFrame } from "@/components/drag/measure-frame";
import { Touchable } from "@/components/primitives/Touchable";
import { getHorizontalBounds } from "@/features/time-grid/timeline-metrics";
import { useTranslate } from "@/i18n";
import { DAYS_PER_WEEK } from "@/lib/time";
import { createThemedStyles, sizes } from "@/theme";

import { DateAxis } from "./DateAxis";
import { type ChartDay, DayBars, GRID_FRACTIONS, PLOT_HEIGHT } from "./DayBars";

type DayPlotProps = {
  days: ChartDay[];
  axisMinutes: number;
  /** -1 while no day is selected. */
  selectedIndex: number;
  /** What a screen reader announces for the selection. */
  valueText: string;
  onSelect: (dayIndex: number) => void;
};

/** A quarter of a year fits the width. A longer range scrolls. */
const MAX_VISIBLE_DAYS = 92;
/** The margins and padding of the card, and the hour axis. */
const ESTIMATED_CHROME_WIDTH = 92;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
/** By accessibility action or key. */
const STEPS: Record<string, number> = { increment: 1, decrement: -1, ArrowRight: 1, ArrowLeft: -1 };

/** The bars as one control. A press selects a day; a screen reader or an arrow key steps by one. */
export function DayPlot({
  days,
  axisMinutes,
  selectedIndex,
  valueText,
  onSelect,
}: DayPlotProps): ReactElement {
  const translate = useTranslate();
  const styles = useStyles();
  const plotRef = useRef<View>(null);
  const scrollRef = useRef<ScrollView>(null);
  const contentWidth = Math.min(useWindowDimensions().width, sizes.maxContentWidth);
  const columnWidth =
    (contentWidth - ESTIMATED_CHROME_WIDTH) / Math.min(days.length, MAX_VISIBLE_DAYS);
  const width = columnWidth * days.length;
  const isScrollable = days.length > MAX_VISIBLE_DAYS;

  function handlePress({ nativeEvent: { pageX } }: GestureResponderEvent): void {
    measureFrame(plotRef.current, (frame) => {
      const dayIndex = Math.floor(((pageX - frame.x) / frame.width) * days.length);
      onSelect(dayIndex === selectedIndex ? -1 : dayIndex);
    });
  }

  function scrollToLatestTime(): void {
    const lastIndex = days.findLastIndex((day) => day.loggedMinutes > 0);
    const firstVisibleIndex = Math.max(0, lastIndex + DAYS_PER_WEEK - MAX_VISIBLE_DAYS);
    scrollRef.current?.scrollTo({ x: firstVisibleIndex * columnWidth, animated: false });
  }

  function stepSelection(inputName: string): void {
    const step = STEPS[inputName];
    if (step) {
      onSelect(clamp(selectedIndex + step, 0, days.length - 1));
    }
  }

  // react-native-web forwards this prop; React Native's types omit it.
  const keyboardProps = { onKeyDown: ({ key }: KeyboardEvent) => stepSelection(key) };
  const plot = (
    <Touchable
      ref={plotRef}
      role="slider"
      aria-label={translate("reports.chart")}
      aria-valuemin={0}
      aria-valuemax={days.length}
      aria-valuenow={selectedIndex + 1}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => stepSelection(nativeEvent.actionName)}
      {...keyboardProps}
      onPress={handlePress}
      style={isScrollable ? { width } : styles.fill}
    >
      {selectedIndex !== -1 && (
        <View style={[styles.selection, getHorizontalBounds(selectedIndex, days.length)]} />
      )}
      {GRID_FRACTIONS.map((fraction) => (
        <View key={fraction} style={[styles.gridLine, { top: fraction * PLOT_HEIGHT }]} />
      ))}
      <View aria-hidden style={styles.bars}>
        <DayBars days={days} axisMinutes={axisMinutes} width={width} />
      </View>
      <DateAxis dates={days.map((day) => day.date)} columnWidth={columnWidth} />
    </Touchable>
  );

  return isScrollable ? (
    <ScrollView
      ref={scrollRef}
      horizontal
      persistentScrollbar
      onContentSizeChange={scrollToLatestTime}
    >
      {plot}
    </ScrollView>
  ) : (
    plot
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  bars: { pointerEvents: "none" },
  selection: {
    position: "absolute",
    height: PLOT_HEIGHT,
    backgroundColor: colors.controlBackground,
  },
  gridLine: {
    position: "absolute",
    left: 0,
    right: 0,
    height: sizes.hairline,
    backgroundColor: colors.separator,
  },
}));
