import { useDiscardGuard } from "@/components/dialogs/use-discard-guard";
import { useToast } from "@/components/toasts/use-toast";
import { navigateBack } from "@/platform/navigation";

/** Blocks navigation while `isDirty`. Returns a function that closes the form after a save. */
export function useCloseForm(isDirty: boolean): (successMessage: string) => void {
  const { allowLeaving } = useDiscardGuard(isDirty);
  const { showToast } = useToast();

  return function closeForm(successMessage) {
    allowLeaving();
    navigateBack();
    showToast({ message: successMessage });
  };
}
