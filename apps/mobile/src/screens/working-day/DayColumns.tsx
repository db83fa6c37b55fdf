import { type ReactElement, type ReactNode, useState } from "react";
import { type LayoutChangeEvent, View } from "react-native";

import { useIsDragging } from "@/components/drag/drag-context";
import { createThemedStyles, shadows, sizes, spacing } from "@/theme";
import { isWideWindow } from "@/theme/window-size";

import { type DayLayout, LayoutHandle } from "./LayoutHandle";

type DayColumnsProps = {
  layout: DayLayout;
  onLayoutChange: (layout: DayLayout) => void;
  /** `isCompact` is true for a column that is too narrow for full rows. */
  renderList: (isCompact: boolean) => ReactNode;
  timeline: ReactNode;
};

/**
 * Shows the list, the timeline or both. While a task of the full-width list is lifted, the timeline
 * lies over that list, so that no row moves under the finger.
 */
export function DayColumns({
  layout,
  onLayoutChange,
  renderList,
  timeline,
}: DayColumnsProps): ReactElement {
  const styles = useStyles();
  const isDragging = useIsDragging();
  const [fitsFullRows, setFitsFullRows] = useState(isWideWindow);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A hidden tab reports a width of 0.
    if (nativeEvent.layout.width > 0) {
      setFitsFullRows(nativeEvent.layout.width >= sizes.maxContentWidth);
    }
  }

  return (
    <View onLayout={handleLayout} style={styles.columns}>
      {layout !== "timeline" && (
        <View style={layout === "split" ? styles.narrowList : styles.fill}>
          {renderList(layout === "split" && !fitsFullRows)}
        </View>
      )}
      {(layout !== "list" || isDragging) && (
        <View style={styles[TIMELINE_STYLE_NAMES[layout]]}>{timeline}</View>
      )}
      {!isDragging && (
        <LayoutHandle layout={layout} dividerOffset={LIST_WIDTH} onChange={onLayoutChange} />
      )}
    </View>
  );
}

const LIST_WIDTH = "47%";
const TIMELINE_STYLE_NAMES = {
  list: "overlay",
  split: "narrowTimeline",
  timeline: "fullTimeline",
} as const;

const useStyles = createThemedStyles(({ colors }) => ({
  columns: {
    flex: 1,
    flexDirection: "row",
    borderTopWidth: sizes.hairline,
    borderColor: colors.separator,
  },
  fill: { flex: 1 },
  narrowList: {
    width: LIST_WIDTH,
    borderRightWidth: sizes.hairline,
    borderColor: colors.separator,
  },
  // The padding keeps the hour labels clear of LayoutHandle.
  narrowTimeline: { flex: 1, paddingLeft: spacing.xs },
  fullTimeline: { flex: 1, paddingLeft: spacing.md },
  overlay: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    left: LIST_WIDTH,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
}));
