import { compact } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Chip } from "@/components/buttons/Chip";
import { IconButton } from "@/components/buttons/IconButton";
import { Icon } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import { useTableSelector } from "@/data/hooks/rows";
import {
  hasBlockOnPlanDate,
  type PlannedBlock,
  type UnplannedTask,
} from "@/domain/planning/day-plan";
import type { PlanCandidate } from "@/domain/planning/plan-candidates";
import type { ScheduleItem } from "@/domain/schedule/items";
import { findActiveRow } from "@/domain/tables/rows";
import { TimeColumn } from "@/features/schedule/TimeColumn";
import { TaskCheckbox } from "@/features/tasks/TaskCheckbox";
import { type Localization, useFormatters, useLocalization, useTranslate } from "@/i18n";
import { type CalendarDate, MS_PER_MINUTE } from "@/lib/time";
import {
  applyOpacity,
  createThemedStyles,
  getContextColor,
  radius,
  sizes,
  spacing,
  TINT_OPACITY,
  useTheme,
} from "@/theme";

type CandidateProps = {
  today: CalendarDate;
  onEditEstimate: (candidate: PlanCandidate) => void;
};
type RowProps = CandidateProps & { onToggle: (candidate: PlanCandidate) => void };

/** An event or block that the plan does not move. */
export function FixedItemRow({ item }: { item: ScheduleItem }): ReactElement {
  const styles = useStyles();
  const duration = useFormatters().formatDuration((item.endMs - item.startMs) / MS_PER_MINUTE);
  return (
    <View accessible style={styles.row}>
      <TimeColumn range={item} />
      <View style={[styles.block, styles.fixedBlock]}>
        <View style={styles.texts}>
          <Text color="textSecondary" numberOfLines={1}>
            {item.title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {compact([duration, item.event?.location]).join(" · ")}
          </Text>
        </View>
        <Icon name="lock-closed-outline" size={sizes.iconSmall} style={styles.lock} />
      </View>
    </View>
  );
}

export function PlannedBlockRow({
  block,
  onToggle,
  ...candidateProps
}: RowProps & { block: PlannedBlock }): ReactElement {
  const translate = useTranslate();
  const { colors } = useTheme();
  const styles = useStyles();
  const colorName = useTableSelector(
    ({ contexts }) => findActiveRow(contexts, block.task.contextId)?.color,
  );
  const color = getContextColor(colors, colorName);
  return (
    <View style={styles.row}>
      <TimeColumn range={block} />
      <View
        style={[
          styles.block,
          { borderColor: color, backgroundColor: applyOpacity(color, TINT_OPACITY) },
        ]}
      >
        <CandidateTexts candidate={block} {...candidateProps} />
        <IconButton
          icon="remove-circle-outline"
          label={translate("planDay.skipTask", { title: block.task.title })}
          color="textSecondary"
          size={sizes.icon}
          onPress={() => onToggle(block)}
        />
      </View>
    </View>
  );
}

type UnplannedTaskRowProps = RowProps & {
  unplanned: UnplannedTask;
  isSkipped: boolean;
  onChooseDate: (unplanned: UnplannedTask) => void;
};

export function UnplannedTaskRow({
  unplanned,
  isSkipped,
  onChooseDate,
  onToggle,
  ...candidateProps
}: UnplannedTaskRowProps): ReactElement {
  const translate = useTranslate();
  const { formatRelativeDate } = useFormatters();
  const styles = useStyles();
  const { task, moveDate } = unplanned;
  const choice = moveDate
    ? formatRelativeDate(moveDate, candidateProps.today)
    : translate(hasBlockOnPlanDate(unplanned) ? "planDay.unschedule" : "planDay.keep");

  return (
    <View style={styles.unplannedRow}>
      <View style={styles.leading}>
        {isSkipped ? (
          <IconButton
            icon="add-circle-outline"
            label={translate("planDay.includeTask", { title: task.title })}
            color="primary"
            onPress={() => onToggle(unplanned)}
          />
        ) : (
          <TaskCheckbox task={task} />
        )}
      </View>
      <CandidateTexts candidate={unplanned} {...candidateProps} />
      <Chip
        hasMenu
        label={choice}
        aria-label={translate("planDay.chooseDay", { title: task.title, choice })}
        isSuggested={moveDate !== null}
        onPress={() => onChooseDate(unplanned)}
      />
    </View>
  );
}

function describeReason(
  { reason, task, block }: PlanCandidate,
  today: CalendarDate,
  { translate, formatters }: Localization,
): string {
  if (reason === "fitting") {
    return translate("planDay.reasons.fitting");
  }
  if (block && (reason === "slipped" || reason === "displaced")) {
    return translate("planDay.reasons.moved", { time: formatters.formatTime(block.startMs) });
  }
  if (task.dueDate === null || task.dueDate < today) {
    return translate("planDay.reasons.overdue");
  }
  return task.dueDate === today
    ? translate("planDay.reasons.dueToday")
    : translate("planDay.reasons.due", { date: formatters.formatDate(task.dueDate, today) });
}

/** The title, length and reason. Unless the block keeps its time, a press changes its length. */
function CandidateTexts({
  candidate,
  today,
  onEditEstimate,
}: CandidateProps & { candidate: PlanCandidate }): ReactElement {
  const localization = useLocalization();
  const styles = useStyles();
  const { title } = candidate.task;
  const duration = localization.formatters.formatDuration(candidate.durationMs / MS_PER_MINUTE);
  const texts = (
    <>
      <Text weight="semibold" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {`${duration} · ${describeReason(candidate, today, localization)}`}
      </Text>
    </>
  );

  if (candidate.reason === "fitting") {
    return <View style={styles.texts}>{texts}</View>;
  }
  return (
    <Touchable
      aria-label={localization.translate("planDay.editEstimate", { title, duration })}
      onPress={() => onEditEstimate(candidate)}
      style={styles.texts}
    >
      {texts}
    </Touchable>
  );
}

const ACCENT_WIDTH = 3;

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
    paddingLeft: spacing.md,
    borderLeftWidth: ACCENT_WIDTH,
    borderRadius: radius.block,
  },
  fixedBlock: { borderColor: colors.controlBackground, backgroundColor: colors.controlBackground },
  lock: { width: sizes.touchTarget, textAlign: "center" },
  texts: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.sm, paddingRight: spacing.xs },
  unplannedRow: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.xs + sizes.hairline,
    paddingRight: spacing.screen,
  },
  leading: { width: sizes.touchTarget, alignItems: "center" },
}));
