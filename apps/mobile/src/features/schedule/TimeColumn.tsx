import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { Text } from "@/components/primitives/Text";
import { useFormatters, useLocaleSettings } from "@/i18n";
import type { TimeRange } from "@/lib/time";

/** Wide enough for the longest time, so that the icons beside the column line up. */
const COLUMN_WIDTHS = { "24h": 36, "12h": 58 };

/** The start above the end; only the start if `range` has no duration. */
export function TimeColumn({ range }: { range: TimeRange }): ReactElement {
  const { formatTime } = useFormatters();
  const { timeFormat } = useLocaleSettings();
  const { fontScale } = useWindowDimensions();
  const timesMs = range.endMs > range.startMs ? [range.startMs, range.endMs] : [range.startMs];
  return (
    <Text
      variant="caption"
      color="textSecondary"
      isTabular
      style={{ minWidth: COLUMN_WIDTHS[timeFormat] * fontScale }}
    >
      {timesMs.map(formatTime).join("\n")}
    </Text>
  );
}
