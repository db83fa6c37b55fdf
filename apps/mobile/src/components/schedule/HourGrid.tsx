import { range } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { useFormatters } from "@/i18n";
import { createThemedStyles, sizes, spacing, typography } from "@/theme";

import { GUTTER_WIDTH } from "./timeline-metrics";

const HOURS = range(25);
/** The largest scale at which a time still fits the gutter. */
const MAX_LABEL_FONT_SCALE = 1.1;

/** The hour labels and lines from 00:00 to 24:00, with a line between days if there are several. */
export function HourGrid({ dayCount }: { dayCount: number }): ReactElement {
  const { formatHour } = useFormatters();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.grid}>
      {HOURS.map((hour) => (
        <View key={hour} style={[styles.hour, { top: hour * sizes.hour }]}>
          <Text
            variant="micro"
            color="textSecondary"
            align="right"
            isTabular
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            style={styles.label}
          >
            {formatHour(hour)}
          </Text>
          <View style={styles.hourLine} />
        </View>
      ))}
      {dayCount > 1 && range(dayCount).map((index) => <View key={index} style={styles.day} />)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flex: 1, flexDirection: "row", paddingLeft: GUTTER_WIDTH },
  hour: { position: "absolute", left: 0, right: 0, flexDirection: "row" },
  label: {
    width: GUTTER_WIDTH,
    marginTop: -typography.micro.lineHeight / 2,
    paddingRight: spacing.xs + spacing.xxs,
    userSelect: "none",
  },
  hourLine: { flex: 1, height: sizes.hairline, backgroundColor: colors.separator },
  day: { flex: 1, borderLeftWidth: sizes.hairline, borderColor: colors.separator },
}));
