import { isEqual } from "es-toolkit";
import { memo, type ReactElement } from "react";
import { type AccessibilityActionEvent, Pressable, StyleSheet, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import { Draggable } from "@/components/drag/Draggable";
import { BlockContent, NARROW_BLOCK_WIDTH } from "@/components/schedule/BlockContent";
import {
  getHorizontalBounds,
  getVerticalBounds,
  SLOT_HEIGHT,
} from "@/components/schedule/timeline-metrics";
import { Touchable } from "@/components/ui/Touchable";
import type { ScheduleBlock } from "@/domain/schedule/blocks";
import type { ScheduleItem } from "@/domain/schedule/items";
import type { LanePlacement } from "@/domain/schedule/overlap-layout";
import { getMovedRange, getResizedRange, SLOT_MINUTES } from "@/domain/schedule/slots";
import { useIsPaneTask } from "@/features/tasks/task-pane";
import { useLocaleSettings, useTranslate } from "@/i18n";
import type { CalendarDate, TimeRange } from "@/lib/time";
import { radius, sizes, spacing } from "@/theme";

import { useItemAppearance } from "./use-item-appearance";
import { useItemText } from "./use-item-text";

type BlockHandlers = {
  onOpen: (item: ScheduleItem) => void;
  onOpenMenu: (item: ScheduleItem) => void;
  onChangeRange: (item: ScheduleItem, range: TimeRange) => void;
};

type TimelineBlockProps = BlockHandlers & {
  placement: LanePlacement<ScheduleBlock>;
  date: CalendarDate;
  columnWidth: number;
  scrollY: SharedValue<number>;
};

const ADJUSTMENT_NAMES = ["moveEarlier", "moveLater", "shorten", "extend"] as const;
/** Below this width the percent done does not fit after the time range. */
const MIN_PERCENT_WIDTH = 128;
const MAX_HANDLE_HEIGHT = 24;
const GRIP_OPACITY = 0.35;

/** Compared by value, because an edit to any task or event rebuilds every placement. */
export const TimelineBlock = memo(function TimelineBlock({
  placement: { value: block, laneIndex, laneSpan, laneCount },
  date,
  columnWidth,
  scrollY,
  onOpen,
  onOpenMenu,
  onChangeRange,
}: TimelineBlockProps): ReactElement {
  const { item } = block;
  const translate = useTranslate();
  const { timeZone } = useLocaleSettings();
  const appearance = useItemAppearance(item);
  const isPaneTask = useIsPaneTask(item.task?.id);
  const { timeText, accessibleName } = useItemText(item, date);

  const { top, height } = getVerticalBounds(block);
  const width = (columnWidth * laneSpan) / laneCount;
  const isNarrow = width < NARROW_BLOCK_WIDTH;
  const isShort = height < 2 * SLOT_HEIGHT;
  const hasSpaceForHandle = !isNarrow || !isShort;
  const isResizable = hasSpaceForHandle && !block.continuesOnNextDay && !appearance.isDone;
  const handleHeight = Math.min(MAX_HANDLE_HEIGHT, isNarrow ? height / 3 : height);
  const percentDone = appearance.isDone || width < MIN_PERCENT_WIDTH ? 0 : item.task?.percentDone;

  const accessibilityActions = [
    ...ADJUSTMENT_NAMES.map((name) => ({
      name,
      label: translate(`schedule.${name}`, { minutes: SLOT_MINUTES }),
    })),
    { name: "openMenu", label: translate("common.moreActions") },
  ];

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    switch (nativeEvent.actionName) {
      case "moveEarlier":
        return onChangeRange(item, getMovedRange(block, { dayDelta: 0, slotDelta: -1 }, timeZone));
      case "moveLater":
        return onChangeRange(item, getMovedRange(block, { dayDelta: 0, slotDelta: 1 }, timeZone));
      case "shorten":
        return onChangeRange(item, getResizedRange(block, -1, timeZone));
      case "extend":
        return onChangeRange(item, getResizedRange(block, 1, timeZone));
      case "openMenu":
        return onOpenMenu(item);
    }
  }

  return (
    <View
      style={[styles.bounds, getHorizontalBounds(laneIndex, laneCount, laneSpan), { top, height }]}
    >
      <Draggable
        item={{ kind: "block", id: block.key }}
        onReleaseInPlace={() => onOpenMenu(item)}
        style={styles.fill}
      >
        <Touchable
          aria-label={accessibleName}
          isSelected={isPaneTask || undefined}
          accessibilityActions={accessibilityActions}
          onAccessibilityAction={handleAccessibilityAction}
          onPress={() => onOpen(item)}
          style={styles.fill}
        >
          <BlockContent
            title={item.title}
            detail={percentDone ? `${timeText} · ${percentDone}%` : timeText}
            appearance={appearance}
            width={width}
            height={height}
            top={top}
            scrollY={scrollY}
          />
          {isPaneTask && (
            <View
              style={[StyleSheet.absoluteFill, styles.mark, { borderColor: appearance.textColor }]}
            />
          )}
        </Touchable>
      </Draggable>
      {isResizable && (
        <Draggable
          item={{ kind: "blockEnd", id: block.key }}
          // The handle spans a narrow block, so there it needs a long press to leave scrolling free.
          isHandle={!isNarrow}
          onReleaseInPlace={() => onOpenMenu(item)}
          style={[styles.handle, { height: handleHeight }]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            testID="resize-handle"
            onPress={() => onOpen(item)}
            style={[styles.handleTarget, isShort && styles.shortHandleTarget]}
          >
            <View style={[styles.grip, { backgroundColor: appearance.textColor }]} />
          </Pressable>
        </Draggable>
      )}
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  bounds: { position: "absolute", padding: sizes.hairline },
  fill: { flex: 1 },
  mark: { borderWidth: spacing.xxs, borderRadius: radius.block },
  handle: { position: "absolute", right: 0, bottom: 0, width: sizes.touchTarget, maxWidth: "100%" },
  handleTarget: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    paddingBottom: spacing.xs,
  },
  // Keeps the grip below the single line of the title.
  shortHandleTarget: { paddingBottom: sizes.hairline },
  grip: {
    width: "36%",
    height: spacing.xxs,
    borderRadius: radius.full,
    opacity: GRIP_OPACITY,
  },
});
