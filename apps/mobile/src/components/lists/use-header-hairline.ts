import { useState } from "react";
import { Platform, type ScrollViewProps } from "react-native";

import { createThemedStyles, sizes } from "@/theme";

const SCROLL_THROTTLE_MS = 16;

/** Returns the props that give a scroll view a hairline at its top while it is scrolled. */
export function useHeaderHairline(): Pick<
  ScrollViewProps,
  "style" | "onScroll" | "scrollEventThrottle"
> {
  const styles = useStyles();
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    style: [styles.edge, isScrolled && styles.scrolled],
    onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0),
    scrollEventThrottle: SCROLL_THROTTLE_MS,
  };
}

const useStyles = createThemedStyles(({ colors }) => ({
  edge: {
    borderTopWidth: sizes.hairline,
    borderTopColor: "transparent",
    // react-native-web repeats the style on a `refreshControl`. The margin joins the two borders.
    marginTop: Platform.OS === "web" ? -sizes.hairline : 0,
  },
  scrolled: { borderTopColor: colors.separator },
}));
