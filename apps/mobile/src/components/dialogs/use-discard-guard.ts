import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";

import { useConfirmDiscard } from "./use-confirm-discard";

/** Asks before the screen closes while `isDirty`. Call `allowLeaving` once the input is saved. */
export function useDiscardGuard(
  isDirty: boolean,
  onLeave?: () => void,
): { allowLeaving: () => void } {
  const confirmDiscard = useConfirmDiscard();
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);

  function allowLeaving(): void {
    isLeavingAllowedRef.current = true;
  }

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave = isLeavingAllowedRef.current || (await confirmDiscard());
    if (!canLeave) {
      return;
    }
    onLeave?.();
    navigation.dispatch(data.action);
  });

  return { allowLeaving };
}
