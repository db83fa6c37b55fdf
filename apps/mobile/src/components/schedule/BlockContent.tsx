import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { MAX_COMPACT_FONT_SCALE, radius, sizes, spacing, typography } from "@/theme";

import { type ItemAppearance, ItemSurface } from "./ItemSurface";
import { ItemTitle } from "./ItemTitle";
import { StickyLabel } from "./StickyLabel";

type BlockContentProps = {
  title: string;
  detail: string;
  appearance: ItemAppearance;
  width: number;
  height: number;
  top: number;
  scrollY: SharedValue<number>;
};

/** Below this width a time range does not fit on one line. */
export const NARROW_BLOCK_WIDTH = 92;
/** Below this width an ellipsis would leave one letter of a word. */
const MIN_ELLIPSIS_WIDTH = 44;
/** Below this width a horizontal line holds three letters at most. */
const MIN_HORIZONTAL_TITLE_WIDTH = 30;
const MIN_PADDED_HEIGHT = 28;
const MIN_STICKY_HEIGHT = 2 * sizes.hour;
const VERTICAL_PADDING = spacing.xs;
const NARROW_PADDING = spacing.xs - sizes.hairline;

/** Shows as much of the title and the detail line as fits in `width` by `height`. */
export function BlockContent(props: BlockContentProps): ReactElement {
  const { appearance, width, height, top, scrollY } = props;
  const isNarrow = width < NARROW_BLOCK_WIDTH;
  const isShort = height < MIN_PADDED_HEIGHT;
  const label = <BlockLabel {...props} />;
  return (
    <ItemSurface
      appearance={appearance}
      style={[styles.block, isNarrow && styles.narrow, isShort && styles.short]}
    >
      {height >= MIN_STICKY_HEIGHT ? (
        <StickyLabel top={top} height={height} scrollY={scrollY}>
          {label}
        </StickyLabel>
      ) : (
        label
      )}
    </ItemSurface>
  );
}

function BlockLabel(props: BlockContentProps): ReactElement {
  const { width, height } = props;
  if (width >= NARROW_BLOCK_WIDTH) {
    return <TitleAndDetail {...props} />;
  }
  if (width < MIN_HORIZONTAL_TITLE_WIDTH && height >= MIN_PADDED_HEIGHT) {
    return <VerticalTitle {...props} />;
  }
  return <NarrowTitle {...props} />;
}

function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_COMPACT_FONT_SCALE);
}

function countLines(blockHeight: number, lineHeight: number): number {
  return Math.floor((blockHeight - 2 * VERTICAL_PADDING) / lineHeight);
}

function TitleAndDetail({ title, detail, appearance, height }: BlockContentProps): ReactElement {
  const fontScale = useFontScale();
  const variant = height < MIN_PADDED_HEIGHT ? "micro" : "label";
  const lineHeight = typography[variant].lineHeight * fontScale;
  const lineCount = countLines(height - typography.micro.lineHeight * fontScale, lineHeight);
  const hasDetail = lineCount >= 1;

  return (
    <>
      <View style={styles.titleRow}>
        {appearance.isDone && (
          <Icon
            name="checkmark"
            size={sizes.iconTiny}
            color={appearance.textColor}
            style={{ lineHeight }}
          />
        )}
        <ItemTitle
          appearance={appearance}
          variant={variant}
          numberOfLines={Math.max(1, lineCount)}
          style={styles.title}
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
    </>
  );
}

/** Sets each word on its own, so that a long word is truncated instead of broken across lines. */
function NarrowTitle({ title, appearance, width, height }: BlockContentProps): ReactElement {
  const lineHeight = typography.micro.lineHeight * useFontScale();
  const lineCount = Math.max(1, countLines(height, lineHeight));
  const maxHeight = lineCount * lineHeight;
  const words = title.match(/[^\s-]*-\s*|[^\s-]+\s*/g) ?? [];
  const isClipped = width < MIN_ELLIPSIS_WIDTH;
  // A clipped word fills its line, so the words after the last line need no view.
  const visibleWords = isClipped ? words.slice(0, Math.max(1, lineCount)) : words;

  return (
    <View style={[styles.words, { maxHeight }]}>
      {visibleWords.map((word, index) => (
        <ItemTitle
          key={index}
          appearance={appearance}
          variant="micro"
          numberOfLines={1}
          style={isClipped ? styles.clippedWord : styles.word}
        >
          {word}
        </ItemTitle>
      ))}
    </View>
  );
}

/** Rotates the title to read downward, centered in the width of the block. */
function VerticalTitle({ title, appearance, width, height }: BlockContentProps): ReactElement {
  const length = height - VERTICAL_PADDING - spacing.sm;
  const thickness = width - 2 * sizes.hairline;
  return (
    <View style={[styles.vertical, { width: length, height: thickness, top: -thickness }]}>
      <ItemTitle appearance={appearance} variant="micro" numberOfLines={1}>
        {title}
      </ItemTitle>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    paddingTop: VERTICAL_PADDING,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    borderRadius: radius.block,
  },
  narrow: {
    paddingLeft: NARROW_PADDING,
    paddingRight: 0,
    borderRadius: radius.block - spacing.xxs,
  },
  short: { justifyContent: "center", paddingTop: 0, borderRadius: radius.block / 2 },
  titleRow: { flexDirection: "row", gap: spacing.xxs },
  title: { flex: 1 },
  words: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.xs - sizes.hairline,
    overflow: "hidden",
  },
  vertical: {
    left: -NARROW_PADDING,
    justifyContent: "center",
    transformOrigin: "left bottom",
    transform: [{ rotate: "90deg" }],
  },
  word: { maxWidth: "100%" },
  // Wider than the block, which cuts the word off without an ellipsis.
  clippedWord: { minWidth: NARROW_BLOCK_WIDTH },
});
