import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { LabeledAction } from "@/components/buttons/Button";
import { AnimatedHeight } from "@/components/layout/AnimatedHeight";
import { AnimatedRows } from "@/components/lists/AnimatedRows";
import { useFrozenValue } from "@/components/lists/list-freeze";
import { Icon, type IconName } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import type { DayNotice } from "@/domain/planning/day-notice";
import { useTranslate } from "@/i18n";
import { applyOpacity, createThemedStyles, radius, sizes, spacing, TINT_OPACITY } from "@/theme";

type DayNoticeBarProps = { notice: DayNotice | null; onReplan: () => void };

/** Offers Re-plan or Close the day, or marks the day as finished. */
export function DayNoticeBar({ notice: currentNotice, onReplan }: DayNoticeBarProps): ReactElement {
  // The bar is above the list, so showing or hiding it moves every row.
  const notice = useFrozenValue(currentNotice);
  return (
    <AnimatedHeight>
      <AnimatedRows
        rows={notice ? [notice] : []}
        getKey={({ kind }) => kind}
        renderRow={(row) => <Notice notice={row} onReplan={onReplan} />}
      />
    </AnimatedHeight>
  );
}

function Notice({ notice, onReplan }: DayNoticeBarProps & { notice: DayNotice }): ReactElement {
  const translate = useTranslate();
  const closeAction = {
    label: translate("closeDay.title"),
    onPress: (): void => router.navigate("/close-day"),
  };

  switch (notice.kind) {
    case "slipped":
    case "displaced":
      return (
        <NoticeBar
          tone="amber"
          icon={notice.kind === "slipped" ? "time-outline" : "layers-outline"}
          title={translate(`workingDay.notices.${notice.kind}`, { count: notice.blockCount })}
          action={{ label: translate("workingDay.replan"), onPress: onReplan }}
        />
      );
    case "hoursEnded":
    case "dayOffEnding":
      return (
        <NoticeBar
          tone="primary"
          icon="moon-outline"
          title={translate(`workingDay.notices.${notice.kind}`)}
          action={closeAction}
        />
      );
    case "finished":
      return (
        <NoticeBar
          tone="primary"
          icon="checkmark-circle"
          title={translate("workingDay.allDoneTitle")}
          detail={translate("workingDay.notices.finished", { count: notice.doneCount })}
          action={notice.canClose ? closeAction : undefined}
        />
      );
  }
}

type NoticeBarProps = {
  tone: "amber" | "primary";
  icon: IconName;
  title: string;
  /** With a second line, the icon and the title are emphasized. */
  detail?: string;
  action?: LabeledAction;
};

function NoticeBar({ tone, icon, title, detail, action }: NoticeBarProps): ReactElement {
  const styles = useStyles();
  const style = [styles.bar, styles[tone]];
  const content = (
    <>
      <Icon name={icon} size={detail ? sizes.avatar : sizes.iconMedium} color={tone} />
      <View style={styles.texts}>
        <Text weight={detail ? "semibold" : "regular"}>{title}</Text>
        {detail && (
          <Text variant="label" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
      {action && (
        <Text variant="label" weight="semibold" color={tone} align="right" style={styles.action}>
          {action.label}
        </Text>
      )}
    </>
  );
  return action ? (
    <Touchable onPress={action.onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginBottom: spacing.sm,
    marginHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  amber: { backgroundColor: applyOpacity(colors.amber, TINT_OPACITY) },
  primary: { backgroundColor: colors.primaryTint },
  texts: { flex: 1 },
  action: { maxWidth: "40%" },
}));
