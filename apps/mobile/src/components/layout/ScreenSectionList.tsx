import type { ReactElement } from "react";
import { SectionList, type SectionListProps } from "react-native";

import { useHeaderHairline } from "./use-header-hairline";

/** The sectioned list that scrolls under a screen's header. */
export function ScreenSectionList<Item, Section>(
  props: Omit<SectionListProps<Item, Section>, "style" | "onScroll">,
): ReactElement {
  const hairlineProps = useHeaderHairline();
  return <SectionList {...props} {...hairlineProps} />;
}
