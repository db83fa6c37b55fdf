import type { ReactElement } from "react";
import { type DimensionValue, View } from "react-native";

import { Icon } from "@/components/primitives/Icon";
import { Touchable } from "@/components/primitives/Touchable";
import { useTranslate } from "@/i18n";
import { createThemedStyles, radius, sizes, spacing } from "@/theme";

export type DayLayout = "list" | "split" | "timeline";

type LayoutHandleProps = {
  layout: DayLayout;
  /** The position of the divider in the split. */
  dividerOffset: DimensionValue;
  onChange: (layout: DayLayout) => void;
};

/** The tabs of each layout. An arrow points in the direction in which the divider moves. */
const TABS = {
  list: [{ target: "split", icon: "chevron-back" }],
  split: [
    { target: "list", icon: "chevron-forward" },
    { target: "timeline", icon: "chevron-back" },
  ],
  timeline: [{ target: "split", icon: "chevron-forward" }],
} as const;

/** The tabs on the divider, which move it to an edge of the screen and back. */
export function LayoutHandle({ layout, dividerOffset, onChange }: LayoutHandleProps): ReactElement {
  const translate = useTranslate();
  const styles = useStyles();
  return (
    <View style={[styles.handle, styles[layout], layout === "split" && { left: dividerOffset }]}>
      <View style={[styles.pill, styles[`${layout}Pill`]]} />
      {TABS[layout].map(({ target, icon }) => (
        <Touchable
          key={target}
          aria-label={translate(`workingDay.layouts.${target}`)}
          onPress={() => onChange(target)}
          style={[styles.tab, layout === "list" && styles.listTab]}
        >
          <Icon name={icon} size={sizes.iconTiny} color="textPrimary" style={styles.icon} />
          {layout === "list" && (
            <Icon name="time-outline" size={sizes.iconMedium} color="textPrimary" />
          )}
        </Touchable>
      ))}
    </View>
  );
}

const PILL_WIDTH = sizes.iconTiny;

const useStyles = createThemedStyles(({ colors }) => ({
  handle: { position: "absolute", bottom: sizes.floatingButtonClearance },
  // Beside the floating button, clear of the rows' trailing buttons.
  list: {
    right: spacing.screen + sizes.floatingButton + spacing.md,
    bottom: spacing.screen + (sizes.floatingButton - sizes.touchTarget) / 2,
  },
  // The pill ends before the hour labels. Only the touch targets extend over them.
  split: { marginLeft: -spacing.sm },
  timeline: { left: 0 },
  pill: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: PILL_WIDTH,
    backgroundColor: colors.separator,
  },
  listPill: { width: sizes.touchTarget, borderRadius: radius.full },
  splitPill: { borderRadius: radius.full },
  timelinePill: { borderTopRightRadius: radius.block, borderBottomRightRadius: radius.block },
  tab: { width: sizes.touchTarget, height: sizes.touchTarget, justifyContent: "center" },
  listTab: { flexDirection: "row", alignItems: "center", paddingRight: spacing.xs },
  icon: { width: PILL_WIDTH, textAlign: "center" },
}));
