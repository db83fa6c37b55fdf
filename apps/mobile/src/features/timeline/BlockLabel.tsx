import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/primitives/Text";
import { getTitleStyle, type ItemAppearance } from "@/features/schedule/item-appearance";
import { LineBox } from "@/features/time-grid/LineBox";
import {
  BLOCK_MARGIN,
  BLOCK_PADDING,
  NARROW_BLOCK_WIDTH,
  SHORT_BLOCK_HEIGHT,
} from "@/features/time-grid/timeline-metrics";
import { MAX_COMPACT_FONT_SCALE, spacing, typography } from "@/theme";

import { wrapWords } from "./wrap-words";

type BlockLabelProps = {
  title: string;
  detail: string;
  appearance: ItemAppearance;
  width: number;
  height: number;
  fontScale: number;
};

/** Below this width an ellipsis would leave one letter of a word, so one line is clipped instead. */
const MIN_ELLIPSIS_WIDTH = 34;
/** Below this width not even one letter fits. */
const MIN_TITLE_WIDTH = 12;
/** The margins, the top padding and the resize grip. */
const RESERVED_HEIGHT = BLOCK_PADDING + spacing.sm;
/** Slightly above the average character width of the `micro` font, so that wrapped lines fit. */
const LETTER_WIDTH = 7;

/** Shows as much of the title and the detail line as fits in a block of `width` by `height`. */
export function BlockLabel(props: BlockLabelProps): ReactNode {
  const { width, height } = props;
  if (width >= NARROW_BLOCK_WIDTH) {
    return <TitleAndDetail {...props} />;
  }
  if (width < MIN_TITLE_WIDTH) {
    return null;
  }
  return hasVerticalTitle(width, height) ? (
    <VerticalTitle {...props} />
  ) : (
    <NarrowTitle {...props} />
  );
}

/** Returns whether a block is too narrow for a word, and has more room along its height. */
export function hasVerticalTitle(width: number, height: number): boolean {
  return width < MIN_ELLIPSIS_WIDTH && height > width;
}

function countLines(blockHeight: number, lineHeight: number): number {
  return Math.floor((blockHeight - RESERVED_HEIGHT) / lineHeight);
}

function TitleAndDetail({
  title,
  detail,
  appearance,
  height,
  fontScale,
}: BlockLabelProps): ReactElement {
  const { textColor, isDone } = appearance;
  const variant = height < SHORT_BLOCK_HEIGHT ? "micro" : "label";
  const lineHeight = typography[variant].lineHeight * fontScale;
  const lineCount = countLines(height - typography.micro.lineHeight * fontScale, lineHeight);
  const hasDetail = lineCount >= 1;

  return (
    <>
      <Text
        variant={variant}
        weight="semibold"
        color={textColor}
        isStruck={isDone}
        numberOfLines={Math.max(1, lineCount)}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {title}
      </Text>
      {hasDetail && (
        <Text
          variant="micro"
          color={textColor}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {detail}
        </Text>
      )}
    </>
  );
}

/** Renders each line separately, so that a long word is truncated instead of wrapped. */
function NarrowTitle({ title, appearance, width, height, fontScale }: BlockLabelProps): ReactNode {
  const lineHeight = typography.micro.lineHeight * fontScale;
  const hasEllipsis = width >= MIN_ELLIPSIS_WIDTH * fontScale;
  const lineCount = hasEllipsis ? Math.max(1, countLines(height, lineHeight)) : 1;
  const lines = wrapWords(title, (width - BLOCK_PADDING) / (LETTER_WIDTH * fontScale));

  return lines.slice(0, lineCount).map((line, index) => (
    <LineBox
      key={index}
      color={appearance.textColor}
      height={lineHeight}
      fontScale={fontScale}
      numberOfLines={hasEllipsis ? 1 : undefined}
      style={getTitleStyle(appearance)}
    >
      {line}
    </LineBox>
  ));
}

/** Renders one line from top to bottom. It is centered in a block without horizontal padding. */
function VerticalTitle({
  title,
  appearance,
  width,
  height,
  fontScale,
}: BlockLabelProps): ReactElement {
  const lineHeight = width - 2 * BLOCK_MARGIN;
  const lineLength = height - 2 * BLOCK_MARGIN - BLOCK_PADDING;
  const maxFontScale = Math.max(1, lineHeight / typography.micro.lineHeight);
  const hasEllipsis = lineLength >= MIN_ELLIPSIS_WIDTH * fontScale;

  return (
    <View
      style={{
        width: lineLength,
        transformOrigin: "top left",
        transform: [{ translateX: lineHeight }, { rotate: "90deg" }],
      }}
    >
      <LineBox
        color={appearance.textColor}
        height={lineHeight}
        fontScale={Math.min(fontScale, maxFontScale)}
        numberOfLines={hasEllipsis ? 1 : undefined}
        style={getTitleStyle(appearance)}
      >
        {title}
      </LineBox>
    </View>
  );
}
