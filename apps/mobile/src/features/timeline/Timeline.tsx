import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react";
import { RefreshControl, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from "react-native-reanimated";

import { type GridDrop, useDropGrid } from "@/components/drag/use-drop-grid";
import { useEdgeAutoScroll } from "@/components/drag/use-edge-auto-scroll";
import { useNowMs } from "@/data/hooks/clock";
import { useCurrentUser, useGetTables } from "@/data/hooks/rows";
import { usePullToRefresh } from "@/data/hooks/sync";
import { splitRangeByDay } from "@/domain/schedule/blocks";
import { getTaskBlockRange } from "@/domain/schedule/items";
import type { DaySchedule } from "@/domain/schedule/schedule";
import { getDefaultBlockRange, SLOTS_PER_DAY } from "@/domain/schedule/slots";
import { useScheduleActions } from "@/features/schedule/use-schedule-actions";
import { CurrentTimeLine } from "@/features/time-grid/CurrentTimeLine";
import { DropPreview } from "@/features/time-grid/DropPreview";
import { GutterTime } from "@/features/time-grid/GutterTime";
import { HourGrid } from "@/features/time-grid/HourGrid";
import { getInitialScrollOffset } from "@/features/time-grid/initial-scroll";
import {
  DAY_HEIGHT,
  GUTTER_WIDTH,
  NARROW_BLOCK_WIDTH,
  SINGLE_DAY_INSET,
  SLOT_HEIGHT,
  TOP_PADDING,
} from "@/features/time-grid/timeline-metrics";
import { useTranslate } from "@/i18n";
import {
  addDays,
  type CalendarDate,
  getDateInZone,
  getMinuteOfDay,
  type TimeRange,
} from "@/lib/time";
import { sizes } from "@/theme";

import { type ResolvedDrop, resolveDrop } from "./resolve-drop";
import { TimelineBlocks } from "./TimelineBlocks";

type TimelineProps = {
  startDate: CalendarDate;
  days: readonly DaySchedule[];
  /** When it changes, the timeline scrolls to the current time, or on other days to the workday. */
  scrollResetKey: string | number;
  onPressSlot: (range: TimeRange) => void;
  onTaskDrop?: () => void;
};

/** A pointer this close above a grid line snaps to that line, not to the previous slot. */
const DROP_TOLERANCE = SLOT_HEIGHT / 4;

/** The scrolling 24-hour grid of one or more days. It needs a `DragProvider` ancestor. */
export function Timeline({
  startDate,
  days,
  scrollResetKey,
  onPressSlot,
  onTaskDrop,
}: TimelineProps): ReactElement {
  const translate = useTranslate();
  const { id: userId, timeZone, workdayStartMinute } = useCurrentUser();
  const getTables = useGetTables();
  const { setTaskRange, setItemRange } = useScheduleActions();
  const pullToRefresh = usePullToRefresh();
  const nowMs = useNowMs();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollY = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y));
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const [contentWidth, setContentWidth] = useState(windowWidth);
  const hasLayoutRef = useRef(false);

  const dayCount = days.length;
  const rightInset = dayCount === 1 ? SINGLE_DAY_INSET : 0;
  const areaWidth = contentWidth - GUTTER_WIDTH - rightInset;
  const today = getDateInZone(nowMs, timeZone);
  const todayIndex = days.findIndex((day) => day.date === today);
  const currentMinute = getMinuteOfDay(nowMs, timeZone);

  function resetScroll(): void {
    const y = getInitialScrollOffset(
      todayIndex === -1 ? null : currentMinute,
      workdayStartMinute,
      windowHeight,
    );
    scrollRef.current?.scrollTo({ y, animated: false });
  }
  const handleScrollResetKeyChange = useEffectEvent(resetScroll);
  useEffect(() => handleScrollResetKeyChange(), [scrollResetKey]);

  function handleContentSizeChange(width: number): void {
    // A hidden timeline reports a width of 0, and cannot scroll.
    if (width === 0) {
      return;
    }
    setContentWidth(width);
    if (!hasLayoutRef.current) {
      hasLayoutRef.current = true;
      resetScroll();
    }
  }

  function handlePressSlot(dayIndex: number, minuteOfDay: number): void {
    onPressSlot(getDefaultBlockRange(addDays(startDate, dayIndex), minuteOfDay, timeZone));
  }

  function resolveGridDrop(gridDrop: GridDrop): ResolvedDrop | null {
    const { tasks, events } = getTables();
    const task = tasks.get(gridDrop.item.id);
    return resolveDrop(
      gridDrop,
      days,
      timeZone,
      task ? getTaskBlockRange(task, events, userId) : null,
    );
  }

  async function handleDrop(gridDrop: GridDrop): Promise<void> {
    const drop = resolveGridDrop(gridDrop);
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
  const preview = hover && resolveGridDrop(hover);
  const previewRange = preview?.range;
  useEdgeAutoScroll({
    isActive: Boolean(previewRange),
    scrollRef,
    scrollY,
    contentHeight: TOP_PADDING + DAY_HEIGHT + sizes.floatingButtonClearance,
    measurement,
  });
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
        onContentSizeChange={handleContentSizeChange}
        refreshControl={<RefreshControl {...pullToRefresh} />}
        contentContainerStyle={styles.content}
      >
        <View style={styles.day}>
          <HourGrid dayCount={dayCount} />
          <View style={[styles.columns, { right: rightInset }]}>
            <TimelineBlocks
              days={days}
              areaWidth={areaWidth}
              draggedBlockKey={hover?.item.kind === "block" ? hover.item.id : null}
              scrollY={scrollY}
              onPressSlot={handlePressSlot}
            />
            {todayIndex !== -1 && (
              <CurrentTimeLine
                minuteOfDay={currentMinute}
                dayIndex={todayIndex}
                dayCount={dayCount}
              />
            )}
            {previewRange &&
              splitRangeByDay(previewRange, timeZone, startDate, dayCount).map((segment) => (
                <DropPreview
                  key={segment.dayIndex}
                  segment={segment}
                  dayCount={dayCount}
                  range={previewRange}
                  title={preview.item?.title}
                  isNarrow={areaWidth / dayCount < NARROW_BLOCK_WIDTH}
                />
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
    // In a browser, passes horizontal touches through to `PeriodSwipe`.
    touchAction: "pan-y",
  },
  day: { height: DAY_HEIGHT },
  columns: { position: "absolute", top: 0, bottom: 0, left: GUTTER_WIDTH },
});
