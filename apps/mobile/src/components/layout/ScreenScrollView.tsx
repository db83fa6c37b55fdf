import type { ReactElement, Ref } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

import { useHeaderHairline } from "@/components/lists/use-header-hairline";

type ScreenScrollViewProps = Omit<ScrollViewProps, "style" | "onScroll"> & {
  ref?: Ref<ScrollView>;
};

/** The content that scrolls under a screen's header. */
export function ScreenScrollView(props: ScreenScrollViewProps): ReactElement {
  const hairlineProps = useHeaderHairline();
  return <ScrollView {...props} {...hairlineProps} />;
}
