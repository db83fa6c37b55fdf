import { Fragment, type ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import type { BarLayout } from "@/domain/schedule/bar-layout";
import type { ScheduleItem } from "@/domain/schedule/items";
import { LineBox, useCompactFontScale } from "@/features/time-grid/LineBox";
import { useTheme } from "@/theme";

import { type BarMetrics, getBarBounds, getBarShape } from "./bar-metrics";
import { EDGE_WIDTH, getTitleStyle } from "./item-appearance";
import { ItemOutline } from "./ItemOutline";
import { RejectionMark } from "./RejectionMark";
import { useGetItemAppearance } from "./use-get-item-appearance";

type ItemBarsProps = {
  layout: BarLayout<ScheduleItem>;
  metrics: BarMetrics;
  style?: StyleProp<ViewStyle>;
};

/** Draws the bars of the all-day row or of a week in the month. Its parent provides the buttons. */
export function ItemBars({ layout, metrics, style }: ItemBarsProps): ReactElement {
  const { colors } = useTheme();
  const fontScale = useCompactFontScale();
  const getAppearance = useGetItemAppearance();
  const { variant, barHeight } = metrics;
  const boxProps = { variant, height: barHeight, fontScale, numberOfLines: 1 };
  const shape = getBarShape(metrics);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.bars, style]}>
      {layout.bars.map((bar, index) => {
        const appearance = getAppearance(bar.value);
        const bounds = getBarBounds(bar, metrics);
        return (
          // A bar has no state, so another period reuses its view.
          <Fragment key={index}>
            <LineBox
              {...boxProps}
              color={appearance.textColor}
              style={[
                shape,
                bounds,
                { backgroundColor: appearance.fillColor },
                appearance.edgeStyle === "dotted" && [
                  styles.outside,
                  { borderColor: appearance.accentColor },
                ],
                getTitleStyle(appearance),
              ]}
            >
              {bar.value.title}
            </LineBox>
            {appearance.isOutlined && (
              <ItemOutline color={appearance.textColor} style={[shape, bounds]} />
            )}
            {appearance.isRejected && (
              <View style={bounds}>
                <RejectionMark />
              </View>
            )}
          </Fragment>
        );
      })}
      {layout.hiddenCountBars.map((bar) => (
        <LineBox
          key={bar.dayIndex}
          {...boxProps}
          color={colors.textSecondary}
          style={[shape, getBarBounds(bar, metrics), { backgroundColor: colors.controlBackground }]}
        >
          {`+${bar.value}`}
        </LineBox>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // A bar is too low for dots.
  outside: { borderLeftWidth: EDGE_WIDTH },
  bars: { pointerEvents: "none" },
});
