import type { ReactElement } from "react";

import { AnimatedList, type AnimatedListProps } from "@/components/lists/AnimatedList";
import { useHeaderHairline } from "@/components/lists/use-header-hairline";

type ScreenFlatListProps<Item> = Omit<AnimatedListProps<Item>, "style" | "onScroll">;

/** The list that scrolls under a screen's header. */
export function ScreenFlatList<Item>(props: ScreenFlatListProps<Item>): ReactElement {
  const hairlineProps = useHeaderHairline();
  return <AnimatedList {...props} {...hairlineProps} />;
}
