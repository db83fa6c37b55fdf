import type { ReactElement } from "react";

import { Text, type TextProps } from "@/components/ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "@/theme";

import type { ItemAppearance } from "./ItemSurface";

type ItemTitleProps = TextProps & { appearance: ItemAppearance };

export function ItemTitle({ appearance, ...textProps }: ItemTitleProps): ReactElement {
  const { textColor, isDone } = appearance;
  return (
    <Text
      weight="semibold"
      color={textColor}
      isStruck={isDone}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      {...textProps}
    />
  );
}
