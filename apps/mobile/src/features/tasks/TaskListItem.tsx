import { memo, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { getContextMenuProps } from "@/components/primitives/context-menu";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import { useRejection, useRow } from "@/data/hooks/rows";
import { RejectionReason } from "@/features/errors/RejectionReason";
import { RetryButton } from "@/features/errors/RetryButton";
import { useIsPaneTask } from "@/features/navigation/task-pane";
import { useOpenTask } from "@/features/navigation/use-open-task";
import { useTranslate } from "@/i18n";
import { applyOpacity, createThemedStyles, opacities, sizes, spacing } from "@/theme";

import { IndentGuides } from "./IndentGuides";
import type { MetadataOptions } from "./metadata-items";
import { openTaskMenu, type TaskMenuRequest } from "./task-menu-request";
import { TaskMetadata } from "./TaskMetadata";
import { TaskToggle } from "./TaskToggle";
import { useDesktopRow } from "./use-desktop-row";
import { useSubtaskProgress } from "./use-subtask-progress";

type TaskListItemProps = MetadataOptions & {
  taskId: string;
  depth?: number;
  isDimmed?: boolean;
  isEmphasized?: boolean;
  /** Replaces opening Task detail. */
  onPress?: () => void;
  menuOptions?: Omit<TaskMenuRequest, "taskId">;
  /** Inside a `DraggableTask`, a long press lifts the row and does not open the menu. */
  isDraggable?: boolean;
  /** Replaces the checkbox. */
  leading?: ReactNode;
  /** Replaces the metadata line. */
  caption?: ReactNode;
  trailing?: ReactNode;
  /** The screen reader's alternatives to the row's gestures. */
  accessibilityActions?: { label: string; onPress: () => void }[];
};

/** The space between the checkbox's circle and the edge of its touch target. */
const CHECKBOX_INSET = (sizes.touchTarget - sizes.checkbox) / 2;

/** A task in any list. It subscribes to its own row, so other tasks' edits do not re-render it. */
export const TaskListItem = memo(function TaskListItem({
  taskId,
  depth = 0,
  isCompact = false,
  isDimmed = false,
  isEmphasized = false,
  onPress,
  menuOptions,
  isDraggable = false,
  leading,
  caption,
  trailing,
  accessibilityActions = [],
  ...metadataOptions
}: TaskListItemProps): ReactElement | null {
  const styles = useStyles();
  const task = useRow("tasks", taskId);
  const rejectedChange = useRejection("tasks", taskId);
  const openTask = useOpenTask();
  const isPaneTask = useIsPaneTask(taskId);
  const translate = useTranslate();
  const progress = useSubtaskProgress(taskId);
  const menuRequest = { taskId, ...menuOptions };
  const { rowProps, buttonProps, isHovered, hoverActions } = useDesktopRow(menuRequest, !onPress);
  if (!task) {
    return null;
  }

  const isDone = task.status === "done";
  const openMenu = (): void => openTaskMenu(menuRequest);
  const actions = [
    ...accessibilityActions,
    { label: translate("common.moreActions"), onPress: openMenu },
  ];
  const details = rejectedChange ? (
    <RejectionReason change={rejectedChange} />
  ) : (
    <TaskMetadata
      task={task}
      isNested={depth > 0}
      isCompact={isCompact}
      isWrapping={isCompact}
      {...metadataOptions}
    />
  );

  return (
    <View
      {...rowProps}
      {...getContextMenuProps(openMenu)}
      style={[
        styles.row,
        isCompact && styles.compactRow,
        isHovered && styles.hovered,
        isPaneTask && styles.marked,
      ]}
    >
      {depth > 0 && <IndentGuides depth={depth} />}
      <View style={[styles.content, rejectedChange && isCompact && styles.wrapping]}>
        {leading ? (
          <View style={styles.leading}>{leading}</View>
        ) : (
          <TaskToggle
            task={task}
            progress={progress}
            style={[styles.leading, isCompact && styles.compactLeading]}
          />
        )}
        <Touchable
          {...buttonProps}
          isSelected={isPaneTask || undefined}
          onPress={onPress ?? (() => openTask(taskId))}
          onLongPress={isDraggable ? undefined : openMenu}
          accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
          }
          style={[
            styles.body,
            !trailing && styles.bodyWithoutTrailing,
            isCompact && styles.compactBody,
          ]}
        >
          <Text
            testID="task-title"
            variant={isCompact ? "body" : "row"}
            weight={isEmphasized && !isDimmed ? "semibold" : "regular"}
            color={isDone || isDimmed ? "textSecondary" : "textPrimary"}
            isStruck={isDone}
            numberOfLines={isCompact ? 3 : 2}
          >
            {task.title}
          </Text>
          {caption ?? details}
        </Touchable>
        {hoverActions}
        {rejectedChange && (
          <View style={isCompact ? styles.retryBelow : styles.retryBeside}>
            <RetryButton change={rejectedChange} />
          </View>
        )}
        {trailing}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row", paddingLeft: spacing.screen },
  compactRow: { paddingLeft: spacing.md },
  marked: { backgroundColor: colors.primaryTint },
  hovered: { backgroundColor: applyOpacity(colors.textPrimary, opacities.hoverShade) },
  content: {
    flex: 1,
    flexDirection: "row",
    borderBottomWidth: sizes.hairline,
    borderBottomColor: colors.separator,
  },
  wrapping: { flexWrap: "wrap" },
  leading: { alignSelf: "center", marginLeft: -CHECKBOX_INSET },
  compactLeading: { alignSelf: "flex-start", marginRight: -spacing.xs },
  retryBeside: { flexDirection: "row" },
  retryBelow: { width: "100%" },
  body: {
    flex: 1,
    minHeight: sizes.row,
    justifyContent: "center",
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    paddingRight: spacing.xs,
  },
  bodyWithoutTrailing: { paddingRight: spacing.screen },
  compactBody: {
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
    paddingRight: spacing.xs,
  },
}));
