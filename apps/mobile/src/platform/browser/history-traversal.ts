/** The used part of the Navigation API's `NavigateEvent`, which TypeScript's DOM types omit. */
type NavigateEvent = Event & { navigationType?: string; userInitiated?: boolean };

/**
 * Calls `listener` before the browser's Back or Forward takes effect, but not for the router's own
 * `history.go`. The event is cancelable once per user interaction with the page.
 */
export function subscribeToHistoryTraversal(listener: (event: Event) => void): () => void {
  const { navigation } = window as { navigation?: EventTarget };

  function handleNavigate(event: NavigateEvent): void {
    if (event.navigationType === "traverse" && event.userInitiated) {
      listener(event);
    }
  }

  navigation?.addEventListener("navigate", handleNavigate);
  return () => navigation?.removeEventListener("navigate", handleNavigate);
}
