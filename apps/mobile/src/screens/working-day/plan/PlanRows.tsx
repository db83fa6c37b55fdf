import type { ReactElement } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/buttons/IconButton";
import { Icon } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import type { PlanCandidate, ProposedBlock } from "@/domain/schedule/day-plan";
import type { ScheduleItem } from "@/domain/schedule/items";
import type { Task } from "@/domain/tables/rows";
import { ItemDot } from "@/features/schedule/ItemDot";
import { TimeColumn } from "@/features/schedule/TimeColumn";
import { useFormatters, useTranslate } from "@/i18n";
import { MS_PER_MINUTE } from "@/lib/time";
import { createThemedStyles, getPriorityColor, radius, sizes, spacing, useTheme } from "@/theme";

type EstimateProps = { onEditEstimate: (task: Task) => void };
type RowHandlers = EstimateProps & { onToggleTask: (taskId: string) => void };

/** An existing event or block, which the plan does not move. */
export function BusyItemRow({ item }: { item: ScheduleItem }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <TimeColumn range={item} />
      <View style={[styles.block, styles.busyBlock]}>
        <ItemDot item={item} />
        <Text color="textSecondary" numberOfLines={1} style={styles.busyTitle}>
          {item.title}
        </Text>
      </View>
    </View>
  );
}

export function ProposedBlockRow({
  block,
  onEditEstimate,
  onToggleTask,
}: RowHandlers & { block: ProposedBlock }): ReactElement {
  const translate = useTranslate();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <TimeColumn range={block} />
      <View style={[styles.block, styles.proposedBlock]}>
        <EstimateButton candidate={block} onEditEstimate={onEditEstimate} />
        <IconButton
          icon="remove-circle-outline"
          label={translate("planDay.skipTask", { title: block.task.title })}
          color="primary"
          size={sizes.icon}
          onPress={() => onToggleTask(block.task.id)}
        />
      </View>
    </View>
  );
}

export function UnplannedTaskRow({
  candidate,
  isSkipped,
  onEditEstimate,
  onToggleTask,
}: RowHandlers & { candidate: PlanCandidate; isSkipped: boolean }): ReactElement {
  const translate = useTranslate();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={[styles.block, styles.unplannedBlock]}>
        <EstimateButton candidate={candidate} onEditEstimate={onEditEstimate} />
        {isSkipped && (
          <IconButton
            icon="add-circle-outline"
            label={translate("planDay.includeTask", { title: candidate.task.title })}
            color="primary"
            size={sizes.icon}
            onPress={() => onToggleTask(candidate.task.id)}
          />
        )}
      </View>
    </View>
  );
}

function EstimateButton({
  candidate: { task, durationMs },
  onEditEstimate,
}: EstimateProps & { candidate: PlanCandidate }): ReactElement {
  const translate = useTranslate();
  const { colors } = useTheme();
  const styles = useStyles();
  const duration = useFormatters().formatDuration(durationMs / MS_PER_MINUTE);
  return (
    <Touchable
      aria-label={translate("planDay.editEstimate", { title: task.title, duration })}
      onPress={() => onEditEstimate(task)}
      style={styles.estimateButton}
    >
      <Text weight="medium" numberOfLines={2}>
        {task.title}
      </Text>
      <View style={styles.details}>
        <Icon name="flag" size={sizes.iconTiny} color={getPriorityColor(colors, task.priority)} />
        <Text variant="caption" color="textSecondary">
          {duration}
        </Text>
        <Icon name="chevron-down" size={sizes.iconTiny} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.xxs + sizes.hairline,
    paddingHorizontal: spacing.screen,
  },
  block: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.touchTarget,
    borderRadius: radius.block,
  },
  busyBlock: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.controlBackground,
  },
  busyTitle: { flex: 1 },
  proposedBlock: {
    borderWidth: sizes.hairline,
    borderStyle: "dashed",
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  unplannedBlock: { borderWidth: sizes.hairline, borderColor: colors.separator },
  estimateButton: {
    flex: 1,
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  details: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
}));
