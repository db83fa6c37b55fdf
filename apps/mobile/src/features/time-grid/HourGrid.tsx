import { range } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useFormatters } from "@/i18n";
import { createThemedStyles, sizes, spacing, useTheme } from "@/theme";

import { LineBox, useCompactFontScale } from "./LineBox";
import { DAY_HEIGHT, getHorizontalBounds, GUTTER_WIDTH } from "./timeline-metrics";

const HOURS = range(25);
/** The largest scale at which a time still fits the gutter. */
const MAX_LABEL_FONT_SCALE = 1.1;

/** The hour labels and lines from 00:00 to 24:00, with a line between days if there are several. */
export function HourGrid({ dayCount }: { dayCount: number }): ReactElement {
  const { formatHour } = useFormatters();
  const { colors } = useTheme();
  const styles = useStyles();
  const fontScale = Math.min(useCompactFontScale(), MAX_LABEL_FONT_SCALE);
  return (
    <>
      <View aria-hidden style={styles.gutter}>
        {HOURS.map((hour) => (
          <LineBox
            key={hour}
            weight="regular"
            color={colors.textSecondary}
            height={LABEL_HEIGHT}
            fontScale={fontScale}
            numberOfLines={1}
            style={styles.label}
          >
            {formatHour(hour)}
          </LineBox>
        ))}
      </View>
      <View style={styles.lines}>
        {HOURS.map((hour) => (
          <View key={hour} style={styles.hourLine} />
        ))}
        {dayCount > 1 &&
          range(dayCount).map((dayIndex) => (
            <View key={dayIndex} style={[styles.day, getHorizontalBounds(dayIndex, dayCount)]} />
          ))}
      </View>
    </>
  );
}

const LABEL_HEIGHT = spacing.lg;

const useStyles = createThemedStyles(({ colors }) => ({
  gutter: {
    position: "absolute",
    top: -LABEL_HEIGHT / 2,
    width: GUTTER_WIDTH,
    gap: sizes.hour - LABEL_HEIGHT,
    paddingRight: spacing.xs + spacing.xxs,
  },
  label: { textAlign: "right", fontVariant: ["tabular-nums"], userSelect: "none" },
  lines: { height: DAY_HEIGHT, gap: sizes.hour - sizes.hairline, marginLeft: GUTTER_WIDTH },
  hourLine: { height: sizes.hairline, backgroundColor: colors.separator },
  day: {
    position: "absolute",
    top: 0,
    bottom: 0,
    borderLeftWidth: sizes.hairline,
    borderColor: colors.separator,
  },
}));
