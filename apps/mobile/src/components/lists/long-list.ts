/** The props of a list without a row limit. It mounts one screenful above and below the view. */
export const LONG_LIST_PROPS = {
  maxToRenderPerBatch: 5,
  windowSize: 3,
  // Memoizes `renderItem`, so that a render of the list skips the cells whose item is unchanged.
  strictMode: true,
};

/** Returns a `windowSize` that keeps a dragged row mounted `screenCount` screenfuls from its index. */
export function getDragWindowSize(screenCount: number): number {
  return LONG_LIST_PROPS.windowSize + 2 * screenCount;
}
