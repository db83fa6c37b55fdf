import { useConfirmDiscard } from "./use-confirm-discard";

/** Returns the `onClose` of a sheet with a form, which asks for confirmation while `isDirty`. */
export function useGuardedClose(isDirty: boolean, onClose: () => void): () => Promise<void> {
  const confirmDiscard = useConfirmDiscard();
  return async () => {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  };
}
