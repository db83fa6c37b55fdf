import { useRef } from "react";

export const DOUBLE_TAP_INTERVAL_MS = 500;

type PressHandler<Event> = (event: Event) => void;

/**
 * Returns `onPress`, which then ignores a second press within `DOUBLE_TAP_INTERVAL_MS`.
 * `disabled` cannot do this: it applies a render later, and a fast request ends between two taps.
 * A button whose `label` has changed is another action, and accepts the press.
 */
export function useDoubleTapGuard<Event>(
  label: string,
  onPress?: PressHandler<Event> | null,
): PressHandler<Event> {
  const blockedLabelsRef = useRef(new Set<string>());

  return function handlePress(event) {
    const blockedLabels = blockedLabelsRef.current;
    if (!blockedLabels.has(label)) {
      blockedLabels.add(label);
      setTimeout(() => blockedLabels.delete(label), DOUBLE_TAP_INTERVAL_MS);
      onPress?.(event);
    }
  };
}
