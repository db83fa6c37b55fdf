/** The props of a list without a row limit. It mounts one screenful above and below the view. */
export const LONG_LIST_PROPS = {
  maxToRenderPerBatch: 5,
  windowSize: 3,
  // Memoizes `renderItem`, so that a render of the list skips the cells whose item is unchanged.
  strictMode: true,
};
