import { compact, isEqual } from "es-toolkit";
import { memo, type ReactElement } from "react";
import { type AccessibilityActionInfo, StyleSheet, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import { getContextMenuProps } from "@/components/primitives/context-menu";
import { Touchable } from "@/components/primitives/Touchable";
import type { BlockStatus } from "@/domain/planning/block-status";
import type { ScheduleBlock } from "@/domain/schedule/blocks";
import { isItemEditable, isTaskBlock, type ScheduleItem } from "@/domain/schedule/items";
import { useIsPaneTask } from "@/features/navigation/task-pane";
import { describeItem } from "@/features/schedule/describe-item";
import { EDGE_WIDTH, type ItemAppearance } from "@/features/schedule/item-appearance";
import { RejectionMark } from "@/features/schedule/RejectionMark";
import { MAX_HOURS_ABOVE_CURRENT_TIME } from "@/features/time-grid/initial-scroll";
import {
  BLOCK_MARGIN,
  BLOCK_PADDING,
  getHorizontalBounds,
  NARROW_BLOCK_WIDTH,
  SHORT_BLOCK_HEIGHT,
} from "@/features/time-grid/timeline-metrics";
import { useLocalization } from "@/i18n";
import { createThemedStyles, opacities, radius, sizes, spacing } from "@/theme";

import type { BlockLayout } from "./block-layout";
import { BlockControls, CONTROL_WIDTH } from "./BlockControls";
import { BlockEdge } from "./BlockEdge";
import { BlockLabel, hasVerticalTitle } from "./BlockLabel";
import { ResizeGrip } from "./ResizeGrip";
import { StickyLabel } from "./StickyLabel";

type TimelineBlockProps = {
  layout: BlockLayout;
  appearance: ItemAppearance;
  status: BlockStatus | undefined;
  areaWidth: number;
  fontScale: number;
  isDragged: boolean;
  scrollY: SharedValue<number>;
  accessibilityActions: AccessibilityActionInfo[];
  onAccessibilityAction: (block: ScheduleBlock, actionName: string) => void;
  onOpen: (item: ScheduleItem) => void;
  onOpenMenu: (item: ScheduleItem) => void;
};

/** Below this width nothing fits after the time range. */
const MIN_FULL_DETAIL_WIDTH = 176;
/** The average character width of a time range in the `micro` font. */
const TIME_CHARACTER_WIDTH = 5.9;
/** Below this width the grip is too small to render. The handle works without it. */
const MIN_GRIP_WIDTH = 30;
/** A block of this height can be in progress while its top is above the initial viewport. */
const MIN_STICKY_HEIGHT = MAX_HOURS_ABOVE_CURRENT_TIME * sizes.hour;

/** Compared by value, because an edit to one block rebuilds the layout of all. */
export const TimelineBlock = memo(function TimelineBlock({
  layout: { block, date, x, y, width, height, isStacked, isResizable, hasSpaceForControls },
  appearance,
  status,
  areaWidth,
  fontScale,
  isDragged,
  scrollY,
  accessibilityActions,
  onAccessibilityAction,
  onOpen,
  onOpenMenu,
}: TimelineBlockProps): ReactElement {
  const { item } = block;
  const { fillColor, textColor, edgeStyle, calendarName, isDone, isRejected } = appearance;
  const styles = useStyles();
  const isPaneTask = useIsPaneTask(item.task?.id);
  const localization = useLocalization();
  const { translate, formatters } = localization;
  const isSlipped = status === "slipped";
  const { timeText, accessibleName } = describeItem(
    { item, date, isRejected, isSlipped, calendarName },
    localization,
  );

  const isNarrow = width < NARROW_BLOCK_WIDTH;
  const isShort = height < SHORT_BLOCK_HEIGHT;
  const percentDone = isDone || item.isFutureOccurrence ? 0 : item.task?.percentDone;
  const hasControls = hasSpaceForControls && isTaskBlock(item);
  const hasTimerButton = hasControls && status === "current";
  const labelWidth =
    width -
    (hasControls ? CONTROL_WIDTH : spacing.sm) -
    (hasTimerButton ? CONTROL_WIDTH : spacing.xs);
  const startText = formatters.formatTime(item.startMs);
  const hasSpaceForRange = timeText.length * TIME_CHARACTER_WIDTH * fontScale <= labelWidth;
  const shortTimeText = hasSpaceForRange || block.continuesFromPreviousDay ? timeText : startText;
  const regularParts =
    width < MIN_FULL_DETAIL_WIDTH
      ? [calendarName ?? shortTimeText]
      : [timeText, calendarName, percentDone && formatters.formatPercent(percentDone)];
  const detailParts = isSlipped ? [startText, translate("schedule.slipped")] : regularParts;
  // Percentages stay correct while `areaWidth` is an estimate.
  const bounds = { ...getHorizontalBounds(x, areaWidth, width), top: y };
  const label = (
    <BlockLabel
      title={item.title}
      detail={compact(detailParts).join(" · ")}
      appearance={appearance}
      width={width}
      height={height}
      fontScale={fontScale}
    />
  );

  return (
    <>
      <Touchable
        {...getContextMenuProps(() => onOpenMenu(item))}
        aria-label={accessibleName}
        isSelected={isPaneTask || undefined}
        accessibilityActions={isItemEditable(item) ? accessibilityActions : undefined}
        onAccessibilityAction={({ nativeEvent }) =>
          onAccessibilityAction(block, nativeEvent.actionName)
        }
        onPress={() => onOpen(item)}
        style={[
          { ...bounds, height: height - 2 * BLOCK_MARGIN },
          styles.block,
          { backgroundColor: fillColor },
          isNarrow && styles.narrow,
          isNarrow && edgeStyle && styles.narrowAfterEdge,
          isShort && styles.short,
          hasVerticalTitle(width, height) && styles.verticalTitle,
          isStacked && styles.stacked,
          hasControls && styles.afterCheckbox,
          hasTimerButton && styles.beforeTimerButton,
          appearance.isOutlined && [styles.outlined, { borderColor: textColor }],
          isRejected && styles.rejected,
          isDragged && styles.dragged,
        ]}
      >
        {edgeStyle && <BlockEdge color={appearance.accentColor} lineStyle={edgeStyle} />}
        {height >= MIN_STICKY_HEIGHT ? (
          <StickyLabel top={y} height={height} scrollY={scrollY}>
            {label}
          </StickyLabel>
        ) : (
          label
        )}
        {isResizable && width >= MIN_GRIP_WIDTH && (
          <ResizeGrip color={textColor} isNarrow={isNarrow} isShort={isShort} />
        )}
        {isRejected && <RejectionMark />}
        {isPaneTask && (
          <View style={[StyleSheet.absoluteFill, styles.paneMark, { borderColor: textColor }]} />
        )}
      </Touchable>
      {hasControls && !isDragged && (
        <BlockControls
          task={item.task}
          bounds={bounds}
          height={height}
          color={textColor}
          hasTimerButton={hasTimerButton}
        />
      )}
    </>
  );
}, isEqual);

const useStyles = createThemedStyles(({ colors }) => ({
  block: {
    position: "absolute",
    overflow: "hidden",
    margin: BLOCK_MARGIN,
    paddingTop: BLOCK_PADDING,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    borderRadius: radius.block,
  },
  narrow: {
    paddingLeft: BLOCK_PADDING - BLOCK_MARGIN,
    paddingRight: 0,
    borderRadius: radius.block - spacing.xxs,
  },
  narrowAfterEdge: { paddingLeft: EDGE_WIDTH + spacing.xxs },
  short: { justifyContent: "center", paddingTop: 0, borderRadius: radius.block / 2 },
  verticalTitle: { justifyContent: "flex-start", paddingTop: BLOCK_PADDING, paddingLeft: 0 },
  stacked: { boxShadow: `0 0 0 ${sizes.hairline}px ${colors.background}` },
  afterCheckbox: { paddingLeft: CONTROL_WIDTH },
  beforeTimerButton: { paddingRight: CONTROL_WIDTH },
  outlined: { borderWidth: sizes.hairline, borderStyle: "dashed" },
  rejected: { borderWidth: sizes.hairline, borderColor: colors.error },
  dragged: { opacity: opacities.dragged },
  paneMark: { borderWidth: spacing.xxs, borderRadius: radius.block },
}));
