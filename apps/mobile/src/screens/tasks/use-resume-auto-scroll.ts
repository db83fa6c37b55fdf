import type { RefObject } from "react";
import type { FlatList } from "react-native";
import { useAnimatedScrollHandler, useSharedValue } from "react-native-reanimated";

type ResumeAutoScroll = {
  handleScroll: ReturnType<typeof useAnimatedScrollHandler>;
  /** For a drag during which the list's content has grown. */
  resumeAutoScroll: () => void;
};

/**
 * `ReorderableList` starts each step of its auto-scroll from the previous step's scroll event, so
 * it stops for good at the last mounted row. A scroll by one point emits the missing event.
 */
export function useResumeAutoScroll(listRef: RefObject<FlatList | null>): ResumeAutoScroll {
  /** The scroll offset if the last scroll reached the end of the content, or else null. */
  const endOffset = useSharedValue<number | null>(null);

  const handleScroll = useAnimatedScrollHandler(
    ({ contentOffset, contentSize, layoutMeasurement }) => {
      const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
      endOffset.set(distanceToEnd < 1 ? contentOffset.y : null);
    },
  );

  function resumeAutoScroll(): void {
    const offset = endOffset.get();
    if (offset !== null) {
      listRef.current?.scrollToOffset({ offset: offset + 1, animated: false });
    }
  }

  return { handleScroll, resumeAutoScroll };
}
