import { sortBy } from "es-toolkit";
import type { ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { Icon } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import type { LoggedPeriod } from "@/domain/reports/logged-time";
import { openEstimateSheet } from "@/features/navigation/estimate-sheet";
import { useFormatters, useTranslate } from "@/i18n";
import { applyOpacity, createThemedStyles, radius, sizes, spacing } from "@/theme";

type EstimateNoticeProps = {
  period: LoggedPeriod;
  /** What it means here that the time is estimated. */
  effect?: "included" | "notBilled" | "leftOut";
  style?: StyleProp<ViewStyle>;
};

/** Lighter than a badge's tint, so that the action keeps a contrast of 4.5:1. */
const BACKGROUND_OPACITY = 0.07;

/** Names the estimated part of `period` and opens its corrections; nothing if it has none. */
export function EstimateNotice({
  period,
  effect = "included",
  style,
}: EstimateNoticeProps): ReactElement | null {
  const translate = useTranslate();
  const styles = useStyles();
  const { formatLoggedDuration } = useFormatters();
  if (period.estimatedMinutes === 0) {
    return null;
  }

  // Only the teammate who logged an estimate can correct it.
  const ownEstimates = period.intervals.filter(
    ({ isEstimated, teammate }) => isEstimated && !teammate,
  );

  function checkEstimates(): void {
    openEstimateSheet(sortBy(ownEstimates, ["startMs"]).map((interval) => interval.entryId));
  }

  const duration = formatLoggedDuration(period.estimatedMinutes, true);
  const message = (
    <>
      <Icon name="help-circle-outline" size={sizes.iconMedium} color="warning" />
      <Text variant="label" style={styles.message}>
        {translate(`estimates.notice.${effect}`, { duration })}
        {ownEstimates.length === 0 && `. ${translate("estimates.confirmedByAssignee")}`}
      </Text>
    </>
  );
  if (ownEstimates.length === 0) {
    return <View style={[styles.notice, style]}>{message}</View>;
  }
  return (
    <Touchable onPress={checkEstimates} style={[styles.notice, style]}>
      {message}
      <Text variant="label" weight="semibold" color="warning">
        {translate("estimates.check")}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginTop: spacing.sm,
    marginHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: applyOpacity(colors.warning, BACKGROUND_OPACITY),
  },
  message: { flex: 1 },
}));
