import { type RefObject, useEffect, useRef } from "react";
import type { FlatList } from "react-native";
import { create } from "zustand";

const RETRY_INTERVAL_MS = 100;

const useRevealRequest = create<{ commentId?: string }>(() => ({}));

/** Scrolls the thread that contains `commentId` to it, as soon as that thread is shown. */
export function revealComment(commentId: string | undefined): void {
  useRevealRequest.setState({ commentId });
}

/** Serves `revealComment` for a list of `items`, and returns the props that the list needs. */
export function useCommentReveal<Item extends { id: string }>(
  listRef: RefObject<FlatList<Item> | null>,
  items: readonly Item[],
): { onScrollToIndexFailed: () => void } {
  const index = useRevealRequest(({ commentId }) => items.findIndex(({ id }) => id === commentId));
  const hasFailedRef = useRef(false);

  useEffect(() => {
    if (index === -1) {
      return;
    }
    // The list can scroll to an item only once it has laid that item out.
    const interval = setInterval(() => {
      hasFailedRef.current = false;
      listRef.current?.scrollToIndex({ index });
      if (!hasFailedRef.current) {
        revealComment(undefined);
      }
    }, RETRY_INTERVAL_MS);
    return (): void => clearInterval(interval);
  }, [index, listRef]);

  return {
    onScrollToIndexFailed: (): void => {
      hasFailedRef.current = true;
      listRef.current?.scrollToEnd({ animated: false });
    },
  };
}
