import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from "react-native-reanimated";

import { type GridDrop, useDropGrid } from "@/components/drag/use-drop-grid";
import { useEdgeAutoScroll } from "@/components/drag/use-edge-auto-scroll";
import { NARROW_BLOCK_WIDTH } from "@/components/schedule/BlockContent";
import { CurrentTimeLine } from "@/components/schedule/CurrentTimeLine";
import { DropPreview } from "@/components/schedule/DropPreview";
import { EmptySlots } from "@/components/schedule/EmptySlots";
import { GutterTime } from "@/components/schedule/GutterTime";
import { HourGrid } from "@/components/schedule/HourGrid";
import {
  DAY_HEIGHT,
  GUTTER_WIDTH,
  SLOT_HEIGHT,
  TOP_PADDING,
} from "@/components/schedule/timeline-metrics";
import { TimelineColumn } from "@/components/schedule/TimelineColumn";
import { useNowMs } from "@/data/clock";
import { useCurrentUser } from "@/data/store/hooks";
import { splitRangeByDay } from "@/domain/schedule/blocks";
import type { DaySchedule } from "@/domain/schedule/schedule";
import { getDefaultBlockRange, SLOTS_PER_DAY } from "@/domain/schedule/slots";
import { useFormatters, useTranslate } from "@/i18n";
import {
  addDays,
  type CalendarDate,
  getDateInZone,
  getMinuteOfDay,
  MINUTES_PER_HOUR,
  type TimeRange,
} from "@/lib/time";
import { sizes } from "@/theme";

import { resolveDrop } from "./resolve-drop";
import { TimelineBlocks } from "./TimelineBlocks";
import { useScheduleActions } from "./use-schedule-actions";

type TimelineProps = {
  startDate: CalendarDate;
  days: readonly DaySchedule[];
  /** When it changes, the timeline scrolls to the current time, or on other days to the workday. */
  scrollResetKey: string | number;
  onPressSlot: (range: TimeRange) => void;
  onTaskDrop?: () => void;
};

/** A pointer slightly above a line is aimed at that line, not at the slot before it. */
const DROP_TOLERANCE = SLOT_HEIGHT / 4;
const MAX_HOURS_ABOVE_CURRENT_TIME = 3;
/** On a short screen, a larger share of past hours would push the current time out of view. */
const MAX_WINDOW_SHARE_ABOVE_CURRENT_TIME = 0.25;
const HOURS_ABOVE_WORKDAY = 1;

/** The scrolling 24-hour grid of one or more days. It needs a `DragProvider` ancestor. */
export function Timeline({
  startDate,
  days,
  scrollResetKey,
  onPressSlot,
  onTaskDrop,
}: TimelineProps): ReactElement {
  const translate = useTranslate();
  const { formatTimeRange } = useFormatters();
  const { timeZone, workdayStartMinute } = useCurrentUser();
  const { setTaskRange, setItemRange } = useScheduleActions();
  const nowMs = useNowMs();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollY = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y));
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const [contentWidth, setContentWidth] = useState(0);

  const dayCount = days.length;
  const columnWidth = ((contentWidth || windowWidth) - GUTTER_WIDTH) / dayCount;
  const today = getDateInZone(nowMs, timeZone);
  const todayIndex = days.findIndex((day) => day.date === today);
  const currentMinute = getMinuteOfDay(nowMs, timeZone);

  const resetScroll = useEffectEvent(() => {
    const pastHours = Math.min(
      MAX_HOURS_ABOVE_CURRENT_TIME,
      (windowHeight * MAX_WINDOW_SHARE_ABOVE_CURRENT_TIME) / sizes.hour,
    );
    const topHour =
      todayIndex === -1
        ? workdayStartMinute / MINUTES_PER_HOUR - HOURS_ABOVE_WORKDAY
        : currentMinute / MINUTES_PER_HOUR - pastHours;
    const y = Math.max(0, Math.floor(topHour)) * sizes.hour;
    scrollRef.current?.scrollTo({ y, animated: false });
  });
  const hasLayout = contentWidth > 0;
  useEffect(() => {
    if (hasLayout) {
      resetScroll();
    }
  }, [hasLayout, scrollResetKey]);

  async function handleDrop(gridDrop: GridDrop): Promise<void> {
    const drop = resolveDrop(gridDrop, days, timeZone);
    if (drop?.item) {
      await setItemRange(drop.item, drop.range);
    } else if (drop) {
      await setTaskRange(gridDrop.item.id, drop.range);
      onTaskDrop?.();
    }
  }

  const { gridRef, hover, measurement } = useDropGrid({
    columnCount: dayCount,
    rowCount: SLOTS_PER_DAY,
    rowHeight: SLOT_HEIGHT,
    gutterWidth: GUTTER_WIDTH,
    topInset: TOP_PADDING - DROP_TOLERANCE,
    scrollY,
    onDrop: handleDrop,
  });
  useEdgeAutoScroll({
    isActive: hover !== null,
    scrollRef,
    scrollY,
    contentHeight: TOP_PADDING + DAY_HEIGHT + sizes.floatingButtonClearance,
    measurement,
  });
  const previewRange = hover && resolveDrop(hover, days, timeZone)?.range;
  const draggedEdge = hover?.item.kind === "blockEnd" ? "endMs" : "startMs";

  return (
    <View ref={gridRef} testID="timeline" collapsable={false} style={styles.viewport}>
      <Animated.ScrollView
        ref={scrollRef}
        role="region"
        tabIndex={0}
        aria-label={translate("schedule.timeline")}
        showsVerticalScrollIndicator={false}
        onScroll={handleScroll}
        // A hidden tab reports a width of 0 in a browser.
        onContentSizeChange={(width) => width > 0 && setContentWidth(width)}
        contentContainerStyle={styles.content}
      >
        <View style={styles.day}>
          <HourGrid dayCount={dayCount} />
          <View style={styles.columns}>
            <EmptySlots
              dayCount={dayCount}
              onPress={(dayIndex, minuteOfDay) =>
                onPressSlot(
                  getDefaultBlockRange(addDays(startDate, dayIndex), minuteOfDay, timeZone),
                )
              }
            />
            <TimelineBlocks days={days} columnWidth={columnWidth} scrollY={scrollY} />
            {todayIndex !== -1 && (
              <CurrentTimeLine
                minuteOfDay={currentMinute}
                dayIndex={todayIndex}
                dayCount={dayCount}
              />
            )}
            {previewRange &&
              splitRangeByDay(previewRange, timeZone, startDate, dayCount).map((segment) => (
                <TimelineColumn
                  key={segment.dayIndex}
                  dayIndex={segment.dayIndex}
                  dayCount={dayCount}
                >
                  <DropPreview
                    segment={segment}
                    timeText={formatTimeRange(previewRange)}
                    isNarrow={columnWidth < NARROW_BLOCK_WIDTH}
                  />
                </TimelineColumn>
              ))}
          </View>
          {previewRange && (
            <GutterTime minuteOfDay={getMinuteOfDay(previewRange[draggedEdge], timeZone)} />
          )}
        </View>
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: {
    paddingTop: TOP_PADDING,
    paddingBottom: sizes.floatingButtonClearance,
    // Leaves horizontal touches in a browser to the swipe between periods.
    touchAction: "pan-y",
  },
  day: { height: DAY_HEIGHT },
  columns: { position: "absolute", top: 0, bottom: 0, left: GUTTER_WIDTH, right: 0 },
});
