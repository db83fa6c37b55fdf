import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { MAX_COMPACT_FONT_SCALE, radius, sizes, spacing, typography } from "@/theme";

import { type ItemAppearance, ItemSurface, ItemTitle } from "./ItemSurface";

type BlockContentProps = {
  title: string;
  detail: string;
  appearance: ItemAppearance;
  width: number;
  height: number;
};

/** Below this width a time range does not fit on one line. */
export const NARROW_BLOCK_WIDTH = 92;
/** Below this width a wrapped title would have one or two letters per line. */
const MIN_WRAPPING_WIDTH = 32;
const MIN_PADDED_HEIGHT = 28;
const VERTICAL_PADDING = spacing.xs;

/** Shows as much of the title and the detail line as fits in `width` by `height`. */
export function BlockContent({
  title,
  detail,
  appearance,
  width,
  height,
}: BlockContentProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_COMPACT_FONT_SCALE);
  const isNarrow = width < NARROW_BLOCK_WIDTH;
  const isShort = height < MIN_PADDED_HEIGHT;
  const titleVariant = isNarrow || isShort ? "micro" : "label";

  const textHeight = (height - 2 * VERTICAL_PADDING) / fontScale;
  const titleLineHeight = typography[titleVariant].lineHeight;
  const hasDetail = !isNarrow && textHeight >= titleLineHeight + typography.micro.lineHeight;
  const titleHeight = hasDetail ? textHeight - typography.micro.lineHeight : textHeight;
  const canWrap = width >= MIN_WRAPPING_WIDTH;

  return (
    <ItemSurface
      appearance={appearance}
      style={[styles.block, isNarrow && styles.narrow, isShort && styles.short]}
    >
      <View style={styles.titleRow}>
        {appearance.isDone && !isNarrow && (
          <Icon
            name="checkmark"
            size={sizes.iconTiny}
            color={appearance.textColor}
            style={{ lineHeight: titleLineHeight }}
          />
        )}
        <ItemTitle
          appearance={appearance}
          variant={titleVariant}
          numberOfLines={canWrap ? Math.max(1, Math.floor(titleHeight / titleLineHeight)) : 1}
          style={canWrap ? styles.wrappedTitle : styles.clippedTitle}
        >
          {title}
        </ItemTitle>
      </View>
      {hasDetail && (
        <Text
          variant="micro"
          color={appearance.textColor}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {detail}
        </Text>
      )}
    </ItemSurface>
  );
}

const styles = StyleSheet.create({
  block: {
    paddingHorizontal: spacing.sm,
    paddingTop: VERTICAL_PADDING,
    borderRadius: radius.block,
  },
  narrow: {
    paddingLeft: spacing.xs - 1,
    paddingRight: 1,
    borderRadius: radius.block - spacing.xxs,
  },
  short: { justifyContent: "center", paddingTop: 0, borderRadius: radius.block / 2 },
  titleRow: { flexDirection: "row", gap: spacing.xxs },
  wrappedTitle: { flex: 1 },
  // Wider than the block, which cuts it off without spending its few letters on an ellipsis.
  clippedTitle: { minWidth: NARROW_BLOCK_WIDTH },
});
