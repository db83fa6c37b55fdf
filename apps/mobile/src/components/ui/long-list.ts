/** The props of a `FlatList` with many rows that are costly to mount. */
export const LONG_LIST_PROPS = {
  maxToRenderPerBatch: 5,
  windowSize: 5,
  // Memoizes `renderItem`, so that a render of the list skips the cells whose item is unchanged.
  strictMode: true,
};
